import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { must, openStore, testDevice, testPhoto } from '../../platform/test/testDevice';
import { NoSpaceError, refuse } from '../outcome';
import { saveItem } from './items';
import { databaseVersion } from './migrations';
import { storePhoto } from './photos';
import { revisionSetting } from './settings';
import { HomeStore } from './store';

const photoFiles = (device) => readdirSync(join(device.world.folder, 'photos'));

test('what was saved is there after a restart, exactly as typed', async () => {
  const device = testDevice();
  const store = await openStore(device);
  const name = `Bob's "key"); DROP TABLE items; -- 鍵 🔑`;
  must(await store.change((edit) => saveItem(edit, { id: 'a', name, note: '007\n\\n' })));

  const reopened = await openStore(device);
  expect(reopened.home).toEqual(store.home);
  expect(reopened.home.items.get('a')).toMatchObject({ name, note: '007\n\\n', inGuide: true });
});

test('a refused or failed change leaves the home as it was', async () => {
  const device = testDevice();
  const store = await openStore(device);
  const before = store.home;

  const refused = await store.change((edit) => {
    saveItem(edit, { id: 'a', name: 'Torch' });
    return refuse('changedMind');
  });
  device.world.beforeWrite = () => {
    throw new NoSpaceError();
  };
  const failed = await store.change((edit) => saveItem(edit, { id: 'a', name: 'Torch' }));

  expect([refused, failed]).toEqual([refuse('changedMind'), refuse('noSpace')]);
  expect(store.home).toBe(before);
  expect((await openStore(device)).home.items.size).toBe(0);
});

test('a database from a newer version is refused and left untouched', async () => {
  const device = testDevice();
  await openStore(device);
  const database = await device.world.database;
  await database.query(`PRAGMA user_version = ${databaseVersion + 1}`);
  const bytes = database.toFile();

  expect(await HomeStore.open(device)).toEqual(refuse('newerDatabase'));
  expect(database.toFile()).toEqual(bytes);
});

test('a database that will not open is reported, and nothing is written', async () => {
  const device = testDevice({}, new TextEncoder().encode('not a database'.repeat(400)));
  device.world.beforeWrite = jest.fn();
  expect(await HomeStore.open(device)).toEqual(refuse('unreadableDatabase'));
  expect(device.world.beforeWrite).not.toHaveBeenCalled();
});

test('a dropped photo is erased after the commit, and a stray one at the next start', async () => {
  const device = testDevice();
  const store = await openStore(device);
  const [kept, dropped] = [
    must(await storePhoto(store, testPhoto())),
    must(await storePhoto(store, testPhoto())),
  ];
  must(await store.change((e) => saveItem(e, { id: 'a', name: 'Tap', photos: [kept, dropped] })));
  must(await store.change((e) => saveItem(e, { id: 'a', photos: [kept] })));
  expect(photoFiles(device)).toHaveLength(3);

  must(await storePhoto(store, testPhoto()));
  await store.sweepFiles();
  expect(photoFiles(device)).toHaveLength(6);
  await (await openStore(device)).sweepFiles();
  expect(photoFiles(device).map((name) => name.split('.')[0])).toEqual(Array(3).fill(kept.id));
});

test("only the home's own changes count as a new revision", async () => {
  const store = await openStore();
  must(await store.set({ id: 'a', scope: 'device', fallback: 0 }, 1));
  expect(store.setting(revisionSetting)).toBe(0);
  must(await store.set({ id: 'b', scope: 'home', fallback: 0 }, 1));
  expect(store.setting(revisionSetting)).toBe(1);
});
