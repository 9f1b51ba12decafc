import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import { roundLocation, type Coordinates } from '@aside/contract';
import type { Place } from '@aside/models';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { assetPath } from '../assets';
import { areaOf, ATLAS_FILE, settlementAt, type Atlas, type Settlement } from './atlas';
import { countryAt } from './borders';

/** The borders are simplified, and leave some border towns on the wrong side. */
const BORDER_TOWN_KM = 2;
/** Past this the asker is in a wilderness, and no town is named. */
const FARTHEST_TOWN_KM = 100;
/** Past this they are on the open sea, which the borders of island states take in. */
const FARTHEST_COUNTRY_KM = 400;

interface World {
  atlas: Atlas;
  tree: KDBush;
}

let loading: Promise<World> | undefined;

async function loadWorld(): Promise<World> {
  try {
    const atlas = deserialize(await readFile(assetPath(ATLAS_FILE))) as Atlas;
    return { atlas, tree: KDBush.from(atlas.tree) };
  } catch (error) {
    loading = undefined;
    throw error;
  }
}

function nearest(
  { atlas, tree }: World,
  { lng, lat }: Coordinates,
  withinKm: number,
  country?: string
): Settlement | undefined {
  // geokdbush compares distances only for points that pass, so with none near it would scan the
  // whole world. Passing those out of range lets it stop at the first of them.
  const fits = (id: number): boolean =>
    !country ||
    areaOf(atlas, id).country === country ||
    distance(lng, lat, atlas.lngs[id] as number, atlas.lats[id] as number) > withinKm + 1;
  const [id] = around(tree, lng, lat, 1, withinKm, fits);
  return id === undefined ? undefined : settlementAt(atlas, id);
}

/** The drawn border decides, unless it puts the asker's own town on the wrong side too. */
function findCountry(world: World, here: Coordinates): string | undefined {
  const { territories } = world.atlas;
  const drawn = countryAt(territories, here.lng, here.lat);
  const close = nearest(world, here, BORDER_TOWN_KM);
  return close && countryAt(territories, close.lng, close.lat) === drawn ? close.country : drawn;
}

/** Rounds the coordinates and names the place, offline. The first call reads the packed atlas. */
export async function locate(coordinates: Coordinates): Promise<Place> {
  const world = await (loading ??= loadWorld());
  const here = roundLocation(coordinates);
  const country = findCountry(world, here);
  const closest = country && nearest(world, here, FARTHEST_COUNTRY_KM, country);
  if (!closest) return here;
  const isNear = distance(here.lng, here.lat, closest.lng, closest.lat) <= FARTHEST_TOWN_KM;
  return isNear
    ? { ...here, city: closest.town, region: closest.region, country }
    : { ...here, country };
}
