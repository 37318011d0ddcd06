import { join, relative } from 'node:path';

const project = join(__dirname, '..');

/** Builds the app with another entry, by default in a store of its own, and returns its folder. */
export async function buildWithEntry(entry: string, name: string, store = name): Promise<string> {
  const { build } = await import('vite');
  const outDir = join(project, '.cache', name);
  const source = relative(join(project, 'web'), entry).replaceAll('\\', '/');
  await build({
    configFile: join(project, 'vite.config.mts'),
    logLevel: 'error',
    define: { 'import.meta.env.VITE_STORE': JSON.stringify(store) },
    build: { outDir },
    plugins: [
      {
        name: 'other-entry',
        transformIndexHtml: {
          order: 'pre',
          handler: (page) => page.replace('../index.web.ts', source),
        },
      },
    ],
  });
  return outDir;
}
