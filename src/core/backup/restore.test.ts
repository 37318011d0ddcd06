import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  addItem,
  addPhoto,
  backUp,
  backupBytes,
  backupsIn,
  contentsOf,
  deviceWithWords,
  filesUnder,
  furnish,
  pass,
  restore,
  restoreBytes,
} from '../../platform/test/testBackup';
import { must, openStore, testDevice } from '../../platform/test/testDevice';
import { revealCodes } from '../codes/codes';
import { gateSetting } from '../codes/gate';
import { startNewSecret } from '../codes/recovery';
import { saveItem } from '../home/items';
import { deleteItems, deleteRoom } from '../home/recentlyDeleted';
import { saveRoom } from '../home/rooms';
import { photoPath } from '../home/storedFiles';
import { unwatchedJob } from './job';
import { forgetExpiredHomes, replacedHomes } from './replacedHomes';
import { stageRestore } from './restore';
import { undoRestore } from './swap';

const day = 24 * 60 * 60 * 1000;

async function backedUpHome() {
  const old = await deviceWithWords();
  const things = await furnish(old.store);
  await backUp(old.store);
  return { ...old, ...things, backup: (await backupsIn(old.folder))[0]! };
}

test('a replacement phone gets back every item, photo, scan, pin and code', async () => {
  const old = await backedUpHome();
  const device = testDevice();
  must(await restore(await openStore(device), old.backup, old.secret));
  const restarted = await openStore(device);
  expect(await contentsOf(restarted)).toEqual(await contentsOf(old.store));
  expect((await contentsOf(restarted)).codes[old.itemId]).toBe('hunter2-4471');
  expect(replacedHomes(restarted.home)).toEqual([]);
});

test('a home with its own secret is kept for undo, and undo keeps what it replaces', async () => {
  const old = await backedUpHome();
  const { store } = await deviceWithWords();
  await furnish(store, 'my own code');
  const [own, theirs] = [await contentsOf(store), await contentsOf(old.store)];

  must(await restore(store, old.backup, old.secret));
  await store.sweepFiles();
  expect(await contentsOf(store)).toEqual(theirs);
  for (const expected of [own, theirs]) {
    const [replaced, ...others] = replacedHomes(store.home);
    expect(others).toEqual([]);
    must(await undoRestore(store, pass, replaced!.id));
    await store.sweepFiles();
    expect(await contentsOf(store)).toEqual(expected);
    expect(await undoRestore(store, pass, replaced!.id)).toMatchObject({ ok: false });
  }
});

test('a replaced home and its photos go after 30 days', async () => {
  const old = await backedUpHome();
  const { store, world, device } = await deviceWithWords();
  const { photo } = await furnish(store);
  must(await restore(store, old.backup, old.secret));
  world.advance(30 * day - 1);
  await store.change(forgetExpiredHomes);
  expect(await device.files.size(photoPath(photo.id, 'full'))).not.toBeNull();
  world.advance(1);
  await store.change(forgetExpiredHomes);
  expect(await device.files.size(photoPath(photo.id, 'full'))).toBeNull();
  expect(await device.files.list('kept')).toEqual([]);
});

test('undo is no way round a forgotten PIN', async () => {
  const old = await backedUpHome();
  const { store } = await deviceWithWords();
  const { itemId } = await furnish(store);
  must(await restore(store, old.backup, old.secret));
  must(await startNewSecret(store));
  must(await undoRestore(store, pass, replacedHomes(store.home)[0]!.id));
  expect(await revealCodes(store, pass, [itemId])).toEqual({ ok: false, reason: 'secretMissing' });
});

test("a backup cannot replace this device's gate", async () => {
  const old = await deviceWithWords();
  await furnish(old.store);
  must(await old.store.set({ ...gateSetting, scope: 'home' }, null));
  const { store } = await deviceWithWords();
  must(await store.set(gateSetting, { kind: 'screenLock' }));
  must(await restoreBytes(store, await backupBytes(old.store), old.secret));
  expect(store.setting(gateSetting)).toEqual({ kind: 'screenLock' });
});

test('damaged and missing photos are named, and the rest is restored', async () => {
  const old = await backedUpHome();
  const bundle = (id: string) => filesUnder(old.folder).find((path) => path.includes(id))!;
  writeFileSync(bundle(old.photo.id), readFileSync(bundle(old.photo.id)).subarray(1));
  rmSync(bundle(old.view.id));
  const store = await openStore();
  const staged = must(await stageRestore(store, old.backup, old.secret, unwatchedJob));
  expect(staged.losses).toEqual([
    { name: 'Stopcock', files: 1 },
    { name: 'Basement', files: 1 },
  ]);
  must(await staged.swapIn(pass));
  expect(store.home.items.get(old.itemId)).toMatchObject({ photos: [], hasCode: true });
  expect(store.home.pins.size).toBe(0);
  expect(await store.device.files.list('scans')).toHaveLength(2);
});

test('restoring over the same home mends photos that the device lost', async () => {
  const { store, device, photo, backup, secret } = await backedUpHome();
  const whole = await contentsOf(store);
  await device.files.remove(photoPath(photo.id, 'guide'));
  must(await restore(store, backup, secret));
  expect(await contentsOf(store)).toEqual(whole);
});

test('a cancelled restore, a lost cloud and too little space leave nothing behind', async () => {
  const { backup, secret, folder } = await backedUpHome();
  const device = testDevice();
  const store = await openStore(device);
  let done = 0;
  const job = { report: () => void done++, isCancelled: () => done >= 2 };
  expect(await stageRestore(store, backup, secret, job)).toMatchObject({ reason: 'cancelled' });

  const freeSpace = jest.spyOn(device.files, 'freeSpace').mockResolvedValue(100);
  expect(await restore(store, backup, secret)).toMatchObject({ reason: 'tooLargeForDevice' });
  freeSpace.mockRestore();

  device.world.beforeWrite = () => rmSync(folder, { recursive: true, force: true });
  expect(await restore(store, backup, secret)).toMatchObject({ reason: 'folderRevoked' });
  expect(filesUnder(device.world.folder)).toEqual([]);
});

test('any home makes the round trip, by folder and by file', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 30 });
  const item = fc.record({
    name: text,
    note: text,
    code: fc.string({ unit: 'grapheme', maxLength: 10 }),
    photos: fc.nat(2),
    room: fc.nat(3),
    container: fc.nat(12),
    isDeleted: fc.boolean(),
  });
  const roundTrip = fc.asyncProperty(
    fc.array(item, { maxLength: 8 }),
    fc.boolean(),
    async (items, byFile) => {
      const { store, secret, folder } = await deviceWithWords();
      const rooms = ['a', 'b', 'c'];
      for (const id of rooms) must(await store.change((edit) => saveRoom(edit, { id, name: id })));
      for (const { name, photos, room, container, isDeleted, ...fields } of items) {
        const id = await addItem(store, `x${name}`, {
          ...fields,
          roomId: rooms[room] ?? null,
          containerId: [...store.home.items.keys()][container] ?? null,
          photos: await Promise.all(Array.from({ length: photos }, () => addPhoto(store))),
        });
        if (isDeleted) must(await store.change((edit) => deleteItems(edit, [id])));
      }
      must(await store.change((edit) => deleteRoom(edit, 'c', byFile ? 'delete' : 'move')));
      const other = await openStore();
      if (byFile) must(await restoreBytes(other, await backupBytes(store), secret));
      else {
        await backUp(store);
        must(await restore(other, (await backupsIn(folder))[0]!, secret));
      }
      expect(await contentsOf(other)).toEqual(await contentsOf(store));
    },
  );
  await fc.assert(roundTrip, { seed: 6, numRuns: 16 });
});

describe('stopping at every write in turn leaves the old state or the new one', () => {
  type Home = Awaited<ReturnType<typeof deviceWithWords>>;

  /** From the chosen write on, nothing more is written, as when the app is killed. */
  async function stopAtEachWrite(
    prepare: (home: Home) => Promise<() => Promise<unknown>>,
    check: (home: Home, finished: boolean) => Promise<void>,
  ) {
    for (let allowed = 0; ; allowed++) {
      const home = await deviceWithWords();
      const work = await prepare(home);
      let writes = 0;
      home.world.beforeWrite = (what) => {
        // Most removals are of files that were never there, and would only repeat a case.
        const isEcho = what.startsWith('remove') && !what.endsWith('.full.jpg');
        if ((isEcho ? writes : ++writes) > allowed) throw new Error('Stopped');
      };
      await work().catch(() => undefined);
      home.world.beforeWrite = () => {};
      const store = await openStore(home.device);
      await store.sweepFiles();
      await check({ ...home, store }, writes <= allowed);
      if (writes <= allowed) return expect(allowed).toBeGreaterThan(2);
    }
  }

  test('in a restore', async () => {
    const old = await backedUpHome();
    const after = await contentsOf(old.store);
    let before: unknown;
    await stopAtEachWrite(
      async ({ store }) => {
        await addItem(store, 'Mine', { code: '1', photos: [await addPhoto(store)] });
        before = await contentsOf(store);
        return () => restore(store, old.backup, old.secret);
      },
      async ({ store }, finished) => {
        const [replaced] = replacedHomes(store.home);
        expect(await contentsOf(store)).toEqual(replaced || finished ? after : before);
        if (replaced) must(await undoRestore(store, pass, replaced.id));
        expect(await contentsOf(store)).toEqual(before);
      },
    );
  });

  test('in a backup and its pruning', async () => {
    let states: unknown[] = [];
    await stopAtEachWrite(
      async ({ store }) => {
        const id = await addItem(store, 'Safe', { photos: [await addPhoto(store)] });
        states = [];
        for (let round = 0; round < 3; round++) {
          await backUp(store);
          states.unshift(await contentsOf(store));
          const photos = [await addPhoto(store)];
          must(await store.change((edit) => saveItem(edit, { id, photos })));
        }
        states.unshift(await contentsOf(store));
        return () => backUp(store);
      },
      async ({ folder, secret }, finished) => {
        const backups = await backupsIn(folder);
        if (finished) expect(backups.map(({ name }) => name.number)).toEqual([4, 3, 2]);
        for (const backup of backups) {
          const store = await openStore();
          must(await restore(store, backup, secret));
          expect(await contentsOf(store)).toEqual(states[4 - backup.name.number]);
        }
      },
    );
  });

  test('in saving an item with a new photo', async () => {
    let before: unknown;
    await stopAtEachWrite(
      async ({ store }) => {
        const id = await addItem(store, 'Old', { photos: [await addPhoto(store)] });
        before = await contentsOf(store);
        return async () => {
          const photos = [await addPhoto(store)];
          await store.change((edit) => saveItem(edit, { id, name: 'New', photos }));
        };
      },
      async ({ store }, finished) => {
        const contents = await contentsOf(store);
        const [item] = store.home.items.values();
        if (item!.name === 'Old' && !finished) expect(contents).toEqual(before);
        else expect(item!.name).toBe('New');
        expect(Object.keys(contents.files)).toHaveLength(3);
        expect(await store.device.files.list('photos')).toHaveLength(3);
      },
    );
  });
});
