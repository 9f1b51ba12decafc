import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { FONT_WEIGHTS, fontFile } from '../src/cards/fonts';
import { ICON_FILE, ICON_SVG } from '../src/pages/icon';

/** The typeface of a text card's picture, with its licence, and the pages' icon. */
export async function buildCardAssets(outDir: string): Promise<void> {
  const inter = dirname(createRequire(import.meta.url).resolve('@fontsource/inter/package.json'));
  await mkdir(outDir, { recursive: true });
  await Promise.all([
    ...FONT_WEIGHTS.map(fontFile).map(file =>
      copyFile(join(inter, 'files', file), join(outDir, file))
    ),
    copyFile(join(inter, 'LICENSE'), join(outDir, 'inter-LICENSE.txt')),
    sharp(Buffer.from(ICON_SVG)).removeAlpha().toFile(join(outDir, ICON_FILE)),
  ]);
}
