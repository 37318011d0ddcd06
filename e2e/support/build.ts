import { join } from 'node:path';

export const projectFolder = join(__dirname, '../..');

/** Apart from `dist`, so that tests never disturb a running `npm run web`. */
export const builtApp = join(projectFolder, '.cache/web');

export default async function buildApp() {
  const { build } = await import('vite');
  await build({
    configFile: join(projectFolder, 'vite.config.mts'),
    logLevel: 'warn',
    build: { outDir: builtApp },
  });
}
