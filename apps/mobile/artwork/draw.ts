import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PALETTES, type Palette } from '@aside/contract';
import sharp, { type Sharp } from 'sharp';
import { MARK_SHAPES } from '../../server/src/pages/icon';

const ANDROID = 'android/app/src/main/res';

interface Slot {
  idiom: string;
  size: string;
  scale?: string;
  platform?: 'ios';
}

function slots(idiom: string, size: string, scales: number[], platform?: 'ios'): Slot[] {
  return scales.map(scale => ({ idiom, size, scale: `${scale}x`, platform }));
}

const ICON_SETS: Record<string, Slot[]> = {
  'ios/App/Assets.xcassets/AppIcon.appiconset': [
    { idiom: 'universal', size: '1024x1024', platform: 'ios' },
  ],
  'ios/Messages/Assets.xcassets/iMessage App Icon.stickersiconset': [
    ...slots('iphone', '29x29', [2, 3]),
    ...slots('iphone', '60x45', [2, 3]),
    ...slots('ipad', '29x29', [2]),
    ...slots('ipad', '67x50', [2]),
    ...slots('ipad', '74x55', [2]),
    ...slots('universal', '27x20', [2, 3], 'ios'),
    ...slots('universal', '32x24', [2, 3], 'ios'),
    ...slots('ios-marketing', '1024x1024', [1]),
    ...slots('ios-marketing', '1024x768', [1], 'ios'),
  ],
};

/** The mark's 24 pt square, centred, at `share` of the picture's shorter side. */
function mark(width: number, height: number, share: number): Sharp {
  const side = 24 / share;
  const corner = 12 - side / 2;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${corner} ${corner} ${side} ${side}">
      <style>circle { fill: ${PALETTES.light.onAccent} }</style>
      <g fill="none" stroke="${PALETTES.light.onAccent}" stroke-width="2" stroke-linecap="round">${MARK_SHAPES}</g>
    </svg>`)
  );
}

/** The App Store refuses an icon that has an alpha channel. */
function icon(width: number, height: number): Promise<Buffer> {
  return mark(width, height, 0.75).flatten({ background: PALETTES.light.accent }).png().toBuffer();
}

function write(path: string, content: string | Buffer): void {
  const file = join(__dirname, '..', path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

async function drawIconSet(folder: string, set: Slot[]): Promise<void> {
  const images = [];
  for (const slot of set) {
    const scale = parseInt(slot.scale ?? '1x');
    const [width = 0, height = 0] = slot.size.split('x').map(points => Number(points) * scale);
    const filename = `${slot.idiom}-${width}x${height}.png`;
    write(`${folder}/${filename}`, await icon(width, height));
    images.push({ filename, ...slot });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  write(`${folder}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

function colours({ background, fill, text, muted, accent, onAccent }: Palette): string {
  const launcher = PALETTES.light.accent;
  const named = { background, fill, text, muted, accent, on_accent: onAccent, launcher };
  const lines = Object.entries(named).map(
    ([name, hex]) => `  <color name="${name}">${hex}</color>`
  );
  return ['<!-- Written by artwork/draw.ts. -->', '<resources>', ...lines, '</resources>', ''].join(
    '\n'
  );
}

async function draw(): Promise<void> {
  for (const [folder, set] of Object.entries(ICON_SETS)) await drawIconSet(folder, set);
  write(`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, await icon(192, 192));
  // A launcher shows only the middle two thirds of an adaptive icon.
  write(`${ANDROID}/mipmap-xxxhdpi/ic_mark.png`, await mark(432, 432, 0.48).png().toBuffer());
  write(`${ANDROID}/values/colors.xml`, colours(PALETTES.light));
  write(`${ANDROID}/values-night/colors.xml`, colours(PALETTES.dark));
}

void draw();
