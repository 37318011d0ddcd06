import type { Page } from '@playwright/test';
import { deviceContract } from '../src/platform/contract/deviceContract';
import { test } from './support/deviceTest';
import { catchDownload } from './support/files';
import { limitStorage, onDisk } from './support/storage';
import { expect } from './support/test';

const countRows = (page: Page) =>
  page.evaluate(async () => {
    const database = await window.device.openDatabase();
    return (await database.query('SELECT count(*) AS n FROM t'))[0]!.n;
  });

const storeOneRow = (page: Page) =>
  page.evaluate(async () => {
    const database = await window.device.openDatabase();
    await database.transaction([['CREATE TABLE t (a)'], ['INSERT INTO t VALUES (1)']]);
  });

test('the browser device keeps the device contract', async ({ page }) => {
  for (const [index, { name, expected }] of deviceContract.entries()) {
    await page.goto(`/?store=case-${index}`);
    const observed = page.evaluate((i) => window.deviceContract[i]!.observe(window.device), index);
    expect.soft(await observed, name).toEqual(expected);
  }
});

test('a home survives a reload, and a separate store sees none of it', async ({ page }) => {
  const look = () =>
    page.evaluate(async ({ device } = window) => ({
      tables: (await (await device.openDatabase()).query('SELECT * FROM sqlite_schema')).length,
      files: await device.files.list('photos'),
      secret: (await device.secrets.read('id'))?.[0],
      installId: await device.installId(),
    }));
  await page.goto('/');
  await storeOneRow(page);
  const installId = await page.evaluate(async ({ device } = window) => {
    await device.files.write('photos/a', new Uint8Array(1));
    await device.secrets.add('id', new Uint8Array([7]));
    return device.installId();
  });

  for (const store of ['demo', '../home-guide']) {
    await page.goto(`/?store=${store}&textScale=2#/somewhere`);
    const separate = await look();
    expect(separate).toMatchObject({ tables: 0, files: [], secret: undefined });
    expect(separate.installId).not.toBe(installId);
  }
  await page.goto('/');
  expect(await look()).toEqual({ tables: 1, files: ['a'], secret: 7, installId });
});

test('links open the same store, without other settings', async ({ page, baseURL }) => {
  await page.goto('/?store=demo&textScale=2#/somewhere');
  const link = await page.evaluate(() => window.device.links.toApp('item/42'));
  expect(link).toBe(`${baseURL}?store=demo#/item/42`);
});

test('a secret is stored wrapped, by a key that cannot be exported', async ({ page }) => {
  await page.goto('/');
  const stored = await page.evaluate(async () => {
    await window.device.secrets.add('id', new TextEncoder().encode('sixteen-byte-key'));
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('home-guide'));
    const [{ key, sealed }] = await result(
      database.transaction('values').objectStore('values').getAll(),
    );
    return { extractable: key.extractable, text: new TextDecoder().decode(sealed) };
  });
  expect(stored.extractable).toBe(false);
  expect(stored.text).not.toContain('sixteen');
});

test('a download is whole even if its file is removed at once', async ({ page }) => {
  await page.goto('/');
  const file = await catchDownload(page, () =>
    page.evaluate(async ({ device } = window) => {
      await device.files.write('cache/Home guide.pdf', new Uint8Array(20_000_000).fill(7));
      await device.share.save({ path: 'cache/Home guide.pdf', mimeType: 'application/pdf' });
      await device.files.remove('cache');
    }),
  );
  expect(file.name).toBe('Home guide.pdf');
  expect(file.buffer.equals(Buffer.alloc(20_000_000, 7))).toBe(true);
});

const diskTest = onDisk(test);

diskTest('a database that fails to open is still there afterwards', async ({ page, context }) => {
  await page.goto('/');
  await storeOneRow(page);

  await context.route('**/database.worker-*.js', async (route) => {
    const fault = `const open = FileSystemFileHandle.prototype.createSyncAccessHandle;
      FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
        return this.name.startsWith('.') ? open.call(this) : Promise.reject(new Error('Bad disk'));
      };`;
    const response = await route.fetch();
    await route.fulfill({ response, body: `{${fault}}${await response.text()}` });
  });
  await page.reload();
  await expect(countRows(page)).rejects.toThrow('Bad disk');

  await context.unrouteAll();
  await page.reload();
  expect(await countRows(page)).toBe(1);
});

diskTest('a reload in the middle of a write keeps all of it or none', async ({ page }) => {
  const rows = 10_000;
  await page.goto('/');
  await storeOneRow(page);
  for (const pause of [0, 40, 120]) {
    await page.evaluate(async (rows) => {
      const database = await window.device.openDatabase();
      // A small cache makes SQLite write to the file long before it commits.
      await database.query('PRAGMA cache_size = 10');
      const insert = ['INSERT INTO t VALUES (randomblob(500))'] as const;
      void (async () => {
        for (;;) await database.transaction(Array(rows).fill(insert));
      })();
    }, rows);
    await page.waitForTimeout(pause);
    await page.reload();
    expect(Number(await countRows(page)) % rows).toBe(1);
  }
  const check = page.evaluate(async () =>
    (await window.device.openDatabase()).query('PRAGMA integrity_check'),
  );
  expect(await check).toEqual([{ integrity_check: 'ok' }]);
});

diskTest('a full disk is reported, loses nothing, and the home still opens', async ({ page }) => {
  await page.goto('/');
  await storeOneRow(page);
  await page.reload();
  const writeALot = () =>
    page.evaluate(async ({ device, NoSpaceError } = window) => {
      const database = await device.openDatabase();
      const ending = (work: Promise<void>) =>
        work.then(
          () => 'written',
          (error) => (error instanceof NoSpaceError ? 'no space' : String(error)),
        );
      return [
        await ending(database.transaction([['INSERT INTO t VALUES (randomblob(8000000))']])),
        await ending(device.files.write('photos/a', new Uint8Array(8_000_000))),
      ];
    });

  await limitStorage(page, 2_000_000);
  expect(await writeALot()).toEqual(['no space', 'no space']);
  expect(await countRows(page)).toBe(1);

  await limitStorage(page, 1);
  await page.reload();
  expect(await countRows(page)).toBe(1);
  expect(await writeALot()).toEqual(['no space', 'no space']);

  await limitStorage(page, 100_000_000);
  expect(await writeALot()).toEqual(['written', 'written']);
  expect(await countRows(page)).toBe(2);
});
