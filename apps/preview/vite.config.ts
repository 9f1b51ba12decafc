import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const SUFFIXES = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: here('.'),
  // The server's .env holds keys, and nothing here needs one.
  envDir: false,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    dedupe: ['react', 'react-dom', 'react-native-web'],
    extensions: [...SUFFIXES.map(suffix => `.web${suffix}`), ...SUFFIXES, '.json'],
  },
  // Metro provides these, and React Native's libraries count on them.
  define: { global: 'globalThis', __DEV__: 'false', 'process.env.EXPO_OS': '"web"' },
  build: {
    outDir: here('../server/dist/assets/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      input: ['index.html', 'extension.html', 'app.html'].map(here),
      // React Native's libraries publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // expo-modules-core imports its own types as if they were values.
      shimMissingExports: true,
      // Pages of warnings about the libraries' code would bury those about ours.
      onLog(level, log, report) {
        if (level !== 'warn' || !log.message.includes('node_modules/')) report(level, log);
      },
    },
  },
});
