import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: join(import.meta.dirname, 'web'),
  // Relative addresses let the same files work from any folder of any static host.
  base: './',
  plugins: [react()],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions, '.json'],
  },
  define: { __DEV__: 'false', global: 'globalThis' },
  worker: { format: 'es' },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    // What loads at start-up has its own budget, in the browser tests.
    chunkSizeWarningLimit: Infinity,
  },
});
