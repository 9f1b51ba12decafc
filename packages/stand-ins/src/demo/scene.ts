import { createHash } from 'node:crypto';

export interface Size {
  width: number;
  height: number;
}

type Palette = [zenith: string, horizon: string, sun: string, far: string, near: string];

const PALETTES: [Palette, ...Palette[]] = [
  ['#33246b', '#ff9a76', '#fff1c9', '#c75c8f', '#1d1646'],
  ['#0f6f8f', '#ffe3b3', '#fffaf0', '#45b8ac', '#07354d'],
  ['#101b45', '#6f8fe0', '#f4f6ff', '#4a5fb8', '#0a1030'],
  ['#e2584d', '#ffd98e', '#fffbe8', '#e58a55', '#53203a'],
  ['#2f7f86', '#f3f0c4', '#fffef2', '#79b58c', '#12382f'],
  ['#6a5acd', '#ffc9de', '#fffaf3', '#b58ae0', '#2c2363'],
];

/** DEMO as strokes, so that no font has to be installed. */
const LETTERS =
  'M30 18v28h8a14 14 0 0 0 0-28zM84 18H66v28h18M66 32h15M98 46V18l13 18 13-18v28' +
  'M151 18a14 14 0 0 0 0 28 14 14 0 0 0 0-28z';

/** The same seed gives the same numbers, from 0 up to 1. */
function randomFrom(seed: string): () => number {
  let count = 0;
  return () => createHash('sha256').update(`${count++} ${seed}`).digest().readUInt32BE() / 2 ** 32;
}

function ridge({ width, height }: Size, top: number, random: () => number): string {
  const waves = [1, 2.3, 4.7].map(cycles => ({
    cycles: cycles * (0.6 + random() * 0.7),
    phase: random() * 2 * Math.PI,
    rise: (0.045 * height) / cycles,
  }));
  const points = Array.from({ length: 129 }, (_, step) => {
    const along = step / 128;
    const y = waves.reduce(
      (sum, { cycles, phase, rise }) => sum + rise * Math.sin(phase + along * cycles * 2 * Math.PI),
      top * height
    );
    return `${(along * width).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M0 ${height}L${points.join(' ')}V${height}z`;
}

/** At the side, clear of a caption at the top or the bottom. */
function badge({ width, height }: Size): string {
  const scale = Math.min(width, height) / 1024;
  return `<g transform="translate(${width - 236 * scale} ${height / 2 - 32 * scale}) scale(${scale})">
    <rect width="194" height="64" rx="32" fill="#000" fill-opacity=".55"/>
    <path d="${LETTERS}" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

/** A landscape as SVG. Over a photo the sky is a tint, and the hills keep to the bottom. */
export function drawScene(seed: string, size: Size, isOverPhoto: boolean): string {
  const { width, height } = size;
  const random = randomFrom(seed);
  const [zenith, horizon, sun, far, near] =
    PALETTES[Math.floor(random() * PALETTES.length)] ?? PALETTES[0];

  const stars = Array.from({ length: 70 }, () => {
    const depth = random();
    return `<circle cx="${random() * width}" cy="${depth * height * 0.4}" r="${1 + random() * 2}" fill="${sun}" opacity="${0.8 * (1 - depth)}"/>`;
  });
  const sunX = (0.22 + random() * 0.36) * width;
  const sunY = (isOverPhoto ? 0.14 : 0.32 + random() * 0.1) * height;
  const radius = Math.min(width, height) * (isOverPhoto ? 0.06 : 0.1 + random() * 0.05);
  const halos = [2.6, 2, 1.45, 1].map(
    scale =>
      `<circle cx="${sunX}" cy="${sunY}" r="${radius * scale}" fill="${sun}" opacity="${scale === 1 ? 1 : 0.12}"/>`
  );
  const tops = isOverPhoto ? [0.84, 0.89, 0.94] : [0.55, 0.63, 0.71, 0.8, 0.9];
  const hills = tops.map((top, layer) => {
    const path = ridge(size, top, random);
    return `<path d="${path}" fill="${far}"/><path d="${path}" fill="${near}" opacity="${layer / (tops.length - 1)}"/>`;
  });

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.62">
      <stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)" opacity="${isOverPhoto ? 0.32 : 1}"/>
    ${[...stars, ...halos, ...hills, badge(size)].join('')}
  </svg>`;
}
