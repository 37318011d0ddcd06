import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { drawIcons, icons } from './web/icons.mts';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

const rolldownOptions = {
  // The HEIC decoder and the zip library name these for when they run in Node.
  external: ['fs', 'path', 'crypto', 'url'],
  // The page imports Home early on purpose, and a slow machine is no fault of the build.
  checks: { ineffectiveDynamicImport: false, bundlerTimings: false },
};

export default defineConfig({
  root: join(import.meta.dirname, 'web'),
  // Relative addresses let the same files work from any folder of any static host.
  base: './',
  plugins: [
    react(),
    drawIcons(),
    VitePWA({
      injectRegister: false,
      manifest: {
        name: 'Home Guide',
        short_name: 'Home Guide',
        description: 'Remembers where things are in your home.',
        background_color: '#FAF4E8',
        theme_color: '#FAF4E8',
        icons: icons.map(({ src, side, purpose }) => ({
          src,
          sizes: `${side}x${side}`,
          type: 'image/png',
          purpose,
        })),
      },
      workbox: {
        globPatterns: ['**/*'],
        maximumFileSizeToCacheInBytes: 20_000_000,
        ignoreURLParametersMatching: [/./],
        navigateFallback: null,
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
    }),
  ],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions, '.json'],
  },
  define: { __DEV__: 'false', global: 'globalThis' },
  worker: { format: 'es', rolldownOptions },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    rolldownOptions,
    reportCompressedSize: false,
    // What loads at start-up has its own budget, in the browser tests.
    chunkSizeWarningLimit: Infinity,
  },
});
