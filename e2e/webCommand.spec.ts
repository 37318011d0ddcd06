// The `home-guide` command as it is packed: two things in a folder, with no other package nearby.
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from '../cli/serve';
import { version } from '../package.json';
import { builtApp, projectFolder } from './support/build';
import { expect, test } from './support/test';

let installed: string;
let command: string;

const run = (args: string[], env = {}, input = '') =>
  spawnSync(process.execPath, [command, ...args], {
    env: { ...process.env, ...env },
    input,
    encoding: 'utf8',
    timeout: 30_000,
  });

test.describe.configure({ mode: 'default' });

test.beforeAll(() => {
  installed = mkdtempSync(join(tmpdir(), 'home-guide-'));
  command = join(installed, 'dist/homeGuide.js');
  cpSync(builtApp, join(installed, 'dist/web'), { recursive: true });
  const build = ['run', '-s', 'build:command', '--', `--outfile=${command}`];
  execFileSync('npm', build, { cwd: projectFolder });
});

test.afterAll(() => rmSync(installed, { recursive: true }));

test('home-guide gives its help and version, and refuses what it does not know', () => {
  expect(run(['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect(run(['--help'])).toMatchObject({ status: 0, stdout: expect.stringContaining('Usage:') });

  const refusal = (words: string) => ({ status: 1, stderr: expect.stringContaining(words) });
  expect(run(['sevre'])).toMatchObject(refusal('Unknown command: sevre'));
  for (const PORT of ['0', '65536', '80x']) {
    expect(run([], { PORT })).toMatchObject(refusal('PORT must be a number'));
  }
});

test('home-guide serves only the app, and a busy port is an error', async () => {
  const occupier = await serve(builtApp, 0);
  const PORT = new URL(occupier.address).port;
  expect(run([], { PORT })).toMatchObject({ status: 1, stderr: expect.stringContaining('busy') });
  await occupier.stop();

  const server = spawn(process.execPath, [command], { env: { ...process.env, PORT } });
  try {
    expect(String(await once(server.stdout, 'data'))).toContain(occupier.address);
    const page = await fetch(occupier.address);
    expect(await page.text()).toContain('<title>Home Guide</title>');
    expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
    expect((await fetch(`${occupier.address}..%2fhomeGuide.js`)).status).toBe(404);
  } finally {
    server.kill();
  }
});

test('home-guide open turns a backup into plain files', () => {
  const [home, backup, out] = ['set.json', 'backup.zip', 'out'].map((name) =>
    join(installed, name),
  );
  writeFileSync(home!, JSON.stringify({ items: [{ id: 'a', name: 'Stopcock' }], queries: [] }));
  const makeBackup = ['run', '-s', 'try', '--', 'backup', home!, backup!];
  const words = execFileSync('npm', makeBackup, { cwd: projectFolder, encoding: 'utf8' });

  expect(run(['open', backup!, out!], {}, 'wrong words')).toMatchObject({ status: 1 });
  expect(run(['open', backup!, out!], {}, words)).toMatchObject({ status: 0, stderr: '' });
  expect(readFileSync(join(out!, 'home.json'), 'utf8')).toContain('Stopcock');
});
