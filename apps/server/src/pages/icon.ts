import { PALETTES } from '@aside/contract';

/** The square icon that link previews and browser tabs show. */
export const ICON_FILE = 'apple-touch-icon.png';

/** A pair of parentheses around a dot, on a 24 pt square. */
export const MARK_SHAPES =
  '<path d="M7.5 4.5c-4.3 4.3-4.3 10.7 0 15m9-15c4.3 4.3 4.3 10.7 0 15"/><circle cx="12" cy="12" r=".9"/>';

export const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="180" height="180" viewBox="-3 -3 30 30">
  <rect x="-3" y="-3" width="30" height="30" fill="${PALETTES.light.accent}"/>
  <g fill="none" stroke="${PALETTES.light.onAccent}" stroke-width="2" stroke-linecap="round">${MARK_SHAPES}</g>
</svg>`;
