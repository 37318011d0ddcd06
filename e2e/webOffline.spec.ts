import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sirv from 'sirv';
import { builtApp } from './support/build';
import { pickFiles } from './support/files';
import { exportGuide } from './support/guide';
import { addItem, button, field, goHome, heading, open } from './support/home';
import { pdfText } from './support/pdf';
import { onDisk } from './support/storage';
import { expect, test as appTest } from './support/test';

type Host = { address: string; folder: string; stop(): void };

/** A plain static host, with no headers of ours, that has the app in a sub-folder. */
const test = onDisk(appTest).extend<{ host: Host }>({
  host: async ({ browserName: _ }, provide, testInfo) => {
    const folder = testInfo.outputPath('host/family/guide');
    cpSync(builtApp, folder, { recursive: true });
    const server = createServer(sirv(testInfo.outputPath('host'), { dev: true }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const address = `http://localhost:${(server.address() as AddressInfo).port}/family/guide/`;
    const stop = () => server.close().closeAllConnections();
    await provide({ address, folder, stop });
    stop();
  },
  baseURL: ({ host }, provide) => provide(host.address),
});

test.use({ serviceWorkers: 'allow' });

async function firstVisit(page: Page, { address }: Host) {
  await page.goto(address);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test('with the server stopped, it creates, searches and exports', async ({ page, host }) => {
  await firstVisit(page, host);
  const browser = await page.context().newCDPSession(page);
  expect((await browser.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  host.stop();
  await browser.send('Network.clearBrowserCache');
  await page.goto(`${host.address}?textScale=1#/add`);

  await pickFiles(button(page, 'Choose photo'), join(__dirname, 'fixtures/photos/rotated.heic'));
  await addItem(page, { name: 'Stopcock', where: 'Под раковиной' });
  await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', 128);

  await goHome(page);
  await button(page, 'Search your home').click();
  await page.getByRole('textbox', { name: 'Search your home' }).fill('water');
  await expect(button(page, /^Stopcock, Под раковиной/)).toBeVisible();

  expect(await pdfText(await exportGuide(page))).toContain('Под раковиной');
  await expect(page.locator('canvas')).not.toHaveJSProperty('width', 300);
});

test('an update waits for the next start, and keeps the draft', async ({ page, host }) => {
  const change = (file: string, from: RegExp, to: string) => {
    const path = join(host.folder, file);
    expect(readFileSync(path, 'utf8')).toMatch(from);
    writeFileSync(path, readFileSync(path, 'utf8').replace(from, to));
  };
  const newVersion = page.locator('html[data-new]');
  await firstVisit(page, host);
  await open(page, 'add');
  await field(page, 'Name').fill('Spare key');

  change('index.html', /<html/, '<html data-new');
  change('sw.js', /(index\.html\W+revision\W+)\w+/, '$1new');
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update().then(() => {}));
  const isWaiting = async () => (await navigator.serviceWorker.ready).waiting !== null;
  await expect.poll(() => page.evaluate(isWaiting)).toBe(true);
  await expect(heading(page, 'Add item')).toBeVisible();
  await expect(newVersion).toHaveCount(0);

  await page.reload();
  await expect(newVersion).toHaveCount(1);
  await expect(field(page, 'Name')).toHaveValue('Spare key');
});
