export const FONT_WEIGHTS = [500, 700] as const;

export function fontFile(weight: number): string {
  return `inter-latin-${weight}-normal.woff2`;
}
