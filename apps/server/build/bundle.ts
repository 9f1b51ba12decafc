import { build } from 'esbuild';
import { dependencies } from '../../../package.json';

/** Bundles everything but the native addons, which are the published package's only dependencies. */
export async function bundle(entryPoints: Record<string, string>, outdir: string): Promise<void> {
  await build({
    entryPoints,
    outdir,
    bundle: true,
    // Each provider's SDK, the stores and the demo then load only when they are first needed.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: [...Object.keys(dependencies), 'pg-native'],
    // The CommonJS libraries in the bundle load Node's own modules with `require`.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
