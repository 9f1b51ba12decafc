import { fileURLToPath } from 'node:url';

/** A file that the build made. The path holds from both `src/` and the bundle in `dist/`. */
export function assetPath(name: string): string {
  return fileURLToPath(new URL(`../dist/assets/${name}`, import.meta.url));
}
