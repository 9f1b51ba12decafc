import type { Territory } from './atlas';

// Outlines stop at the antimeridian and the poles, and a point on an outline is outside it.
const EDGE_MARGIN = 1e-4;

function clamp(degrees: number, limit: number): number {
  return Math.max(EDGE_MARGIN - limit, Math.min(limit - EDGE_MARGIN, degrees));
}

/** The even-odd rule: a ray going east leaves an outline once more than it enters. */
function contains({ box, rings }: Territory, lng: number, lat: number): boolean {
  if (lng < box[0] || lat < box[1] || lng > box[2] || lat > box[3]) return false;
  let isInside = false;
  for (const ring of rings) {
    for (let at = 2; at < ring.length; at += 2) {
      const fromLat = ring[at - 1] as number;
      const toLat = ring[at + 1] as number;
      if (fromLat > lat === toLat > lat) continue;
      const fromLng = ring[at - 2] as number;
      const toLng = ring[at] as number;
      if (lng < fromLng + ((toLng - fromLng) * (lat - fromLat)) / (toLat - fromLat)) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

export function countryAt(territories: Territory[], lng: number, lat: number): string | undefined {
  const [x, y] = [clamp(lng, 180), clamp(lat, 90)];
  return territories.find(territory => contains(territory, x, y))?.country;
}
