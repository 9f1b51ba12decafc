import { PALETTES, type Palette } from '@aside/contract';

/** Makes each of the app's colours a CSS variable that follows the system, such as `--accent`. */
export function applyPalettes(root: HTMLElement): void {
  for (const name of Object.keys(PALETTES.light) as (keyof Palette)[]) {
    root.style.setProperty(
      `--${name}`,
      `light-dark(${PALETTES.light[name]}, ${PALETTES.dark[name]})`
    );
  }
}
