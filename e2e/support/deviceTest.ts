// Tests of the browser device alone, which is `window.device` on an otherwise empty page.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { serve } from '../../cli/serve';
import { builtApp, projectFolder } from './build';
import type {} from './devicePage/page';
import { test as appTest } from './test';

async function buildDevicePage(outDir: string) {
  const { build } = await import('vite');
  const app = readFileSync(join(builtApp, 'index.html'), 'utf8');
  const [policy] = /<meta\s+http-equiv[^>]+>/.exec(app)!;
  await build({
    configFile: false,
    root: join(__dirname, 'devicePage'),
    logLevel: 'error',
    plugins: [{ name: 'policy', transformIndexHtml: (html) => html.replace('%POLICY%', policy) }],
    worker: { format: 'es' },
    build: { outDir, emptyOutDir: true, assetsInlineLimit: 0, reportCompressedSize: false },
  });
}

export const test = appTest.extend({
  server: [
    async ({ browserName: _ }, provide, { parallelIndex }) => {
      const folder = join(projectFolder, `.cache/device-page-${parallelIndex}`);
      await buildDevicePage(folder);
      const server = await serve(folder, 0);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});
