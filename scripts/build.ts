import { mkdir, rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { build as buildPreview } from 'vite';
import { bundle } from '../apps/server/build/bundle';
import { buildCardAssets } from '../apps/server/build/cards';
import { buildPlaces } from '../apps/server/build/places';

const DIST = 'apps/server/dist';
const ASSETS = `${DIST}/assets`;

const { values } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });

if (!values['server-only']) {
  await rm(DIST, { recursive: true, force: true });
  await mkdir(ASSETS, { recursive: true });
  await Promise.all([
    buildPreview({ configFile: 'apps/preview/vite.config.ts', logLevel: 'error' }),
    buildCardAssets(ASSETS),
    buildPlaces(ASSETS),
  ]);
}
await bundle({ aside: 'apps/server/src/cli.ts' }, DIST);
