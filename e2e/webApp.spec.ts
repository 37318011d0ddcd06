import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { builtApp } from './support/build';
import { addItem, button, field, heading, open, text } from './support/home';
import { limitStorage, onDisk } from './support/storage';
import { expect, test } from './support/test';

const otherTab = 'Home Guide is open in another tab';

test('a second tab is told so, and takes over when the first closes', async ({ page, context }) => {
  await addItem(page, { name: 'Stopcock', where: 'Under the sink' });
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(heading(second, otherTab)).toBeVisible();

  await page.close();
  await expect(text(second, 'Under the sink')).toBeVisible();
});

test('"Use it here" moves the home to this tab, with the draft', async ({ page, context }) => {
  await open(page, 'add');
  await field(page, 'Name').fill('Spare key');
  const second = await context.newPage();
  await second.goto(page.url());
  await button(second, 'Use it here').click();

  await expect(field(second, 'Name')).toHaveValue('Spare key');
  await expect(heading(page, otherTab)).toBeVisible();
});

test('a separate store opens beside the real one, and shares nothing', async ({
  page,
  context,
}) => {
  await addItem(page, { name: 'Stopcock' });
  const demo = await context.newPage();
  await demo.goto('/?store=demo');
  await expect(button(demo, 'Add item')).toBeVisible();
  await expect(button(demo, /^No room/)).toBeHidden();
  await open(page, '');
  await expect(button(page, /^No room/)).toBeVisible();
});

const unfitBrowsers = {
  'This window cannot save your things': () => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  },
  'This browser is too old for Home Guide': () => {
    Object.assign(window, { FileSystemFileHandle: undefined, OffscreenCanvas: undefined });
  },
  'This address is not secure': () => {
    Object.defineProperty(window, 'isSecureContext', { value: false });
    for (const name of ['storage', 'locks', 'serviceWorker', 'clipboard']) {
      Object.defineProperty(navigator, name, { value: undefined });
    }
  },
};

for (const [notice, makeUnfit] of Object.entries(unfitBrowsers)) {
  test(`"${notice}" comes before any field`, async ({ page }) => {
    await page.addInitScript(makeUnfit);
    await open(page, 'add');
    await expect(heading(page, notice)).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  });
}

test('the page cannot send anything to another origin', async ({ page, faults, baseURL }) => {
  await page.goto('/');
  // The test's own server, under another name.
  const elsewhere = baseURL!.replace('localhost', '127.0.0.1');
  const sending = page.evaluate((to) => fetch(to, { mode: 'no-cors' }), elsewhere);
  await expect(sending).rejects.toThrow('Failed to fetch');
  expect(faults.splice(0).join()).toContain('Content Security Policy');
});

onDisk(test)('a save on a full disk says so, and works later', async ({ page }) => {
  await addItem(page, { name: 'Stopcock' });
  await limitStorage(page, 1);
  await page.reload();
  await expect(heading(page, 'Stopcock')).toBeVisible();
  await open(page, 'add');
  await field(page, 'Name').fill('Spare key');
  await button(page, 'Save').click();
  await expect(text(page, /space|full/)).toBeVisible();

  await limitStorage(page, 100_000_000);
  await button(page, 'Save').click();
  await expect(heading(page, 'Spare key')).toBeVisible();
});

/** Text that survives minifying, and is found only in that code. */
const heavyCode = {
  'PDF writing': 'StructTreeRoot',
  'PDF preview': 'InvalidPDFException',
  spreadsheet: 'sharedStrings',
  '3D': 'polygonCorners',
  HEIC: 'heif_context_alloc',
};

test('the first screen loads at most 450 kB of JavaScript, and no heavy code', async ({
  page,
  context,
}) => {
  const requested = new Set<string>();
  context.on('request', (request) => requested.add(new URL(request.url()).pathname));
  await page.goto('/');
  await expect(button(page, 'Add item')).toBeVisible();

  const isScript = (path: string) => /\.m?js$/.test(path);
  const read = (path: string) => readFileSync(join(builtApp, path), 'utf8');
  const loaded = [...requested].filter(isScript);
  expect(loaded.join()).toContain('database.worker');
  const size = loaded.reduce((sum, path) => sum + gzipSync(read(path)).length, 0);
  expect(size, loaded.join('\n')).toBeLessThanOrEqual(450_000);

  const built = readdirSync(builtApp, { recursive: true, encoding: 'utf8' }).filter(isScript);
  for (const [name, marker] of Object.entries(heavyCode)) {
    const holding = (paths: string[]) => paths.filter((path) => read(path).includes(marker));
    expect.soft(holding(built), `${name} code is recognized`).not.toEqual([]);
    expect.soft(holding(loaded), `${name} code at start-up`).toEqual([]);
  }
});
