import { mkdirSync, rmSync } from 'node:fs';
import {
  addItem,
  addPhoto,
  backUp,
  backupsIn,
  contentsOf,
  deviceWithWords,
  filesUnder,
  furnish,
  restore,
} from '../../platform/test/testBackup';
import { must, openStore } from '../../platform/test/testDevice';
import { startNewSecret } from '../codes/recovery';
import { saveItem } from '../home/items';
import { deleteItems, deleteNow } from '../home/recentlyDeleted';
import { photoPath } from '../home/storedFiles';
import { ok, refuse } from '../outcome';
import type { SnapshotName } from './names';
import { backupNotice } from './notice';
import { snapshotsToKeep } from './retention';
import { BackupScheduler } from './scheduler';
import { lastCloudBackupSetting } from './state';

const minute = 60_000;
const day = 24 * 60 * minute;

async function running(folder?: string) {
  const home = await deviceWithWords(folder);
  const scheduler = new BackupScheduler(home.store, home.cloud);
  const stop = scheduler.start();
  const uploads: string[] = [];
  home.world.beforeWrite = (what) => what.startsWith('upload') && uploads.push(what);
  /** Waits for what the scheduler started by itself, without prompting it. */
  const reaches = (kind: string, action: () => unknown) =>
    new Promise((resolve) => {
      scheduler.subscribe((status) => status.kind === kind && resolve(status));
      action();
    });
  const status = async () => (await scheduler.check(), scheduler.status);
  const turnOn = async () => (await scheduler.turn(true), status());
  const numbers = async () => (await backupsIn(home.folder)).map(({ name }) => name.number);
  return { ...home, scheduler, stop, uploads, reaches, status, turnOn, numbers };
}

test('nothing is written while backup is off or the home is empty', async () => {
  const { store, status, turnOn, folder, scheduler } = await running();
  expect(await turnOn()).toEqual({ kind: 'empty' });
  await scheduler.turn(false);
  await addItem(store, 'Safe');
  expect(await status()).toEqual({ kind: 'off' });
  expect(filesUnder(folder)).toEqual([]);
});

test('a change inside the window is backed up when it ends, without the photos', async () => {
  const { store, world, reaches, status, turnOn, uploads, numbers } = await running();
  await furnish(store);
  expect(await turnOn()).toEqual({ kind: 'done' });
  uploads.length = 0;
  await reaches('waiting', () => addItem(store, 'Safe'));
  world.advance(10 * minute - 1000);
  expect(await status()).toEqual({ kind: 'waiting' });
  await reaches('done', () => world.advance(1000));
  expect(uploads).toEqual([expect.stringMatching(/\.snapshot$/)]);
  expect(await numbers()).toEqual([2, 1]);
});

test('a change that was waiting is backed up at the next start', async () => {
  const { store, device, cloud, turnOn, stop, status, numbers } = await running();
  await addItem(store, 'Safe');
  await turnOn();
  await addItem(store, 'Key');
  await status();
  stop();
  await new BackupScheduler(await openStore(device), cloud).check();
  expect(await numbers()).toEqual([2, 1]);
});

test('without a connection it fails at once, writes its copy, and recovers by itself', async () => {
  const { store, world, reaches, status, turnOn, numbers } = await running();
  await addItem(store, 'Safe');
  world.online = false;
  expect(await turnOn()).toEqual({ kind: 'failed', problem: 'offline' });
  expect(await numbers()).toEqual([1]);
  expect(store.setting(lastCloudBackupSetting)).toBeNull();
  world.online = true;
  await reaches('done', () => world.advance(minute));

  world.online = false;
  await addItem(store, 'Inside the window');
  expect(await status()).toEqual({ kind: 'failed', problem: 'offline' });
});

test.each(['noAccount', 'cloudFull', 'noSpace'] as const)('%s is retried', async (problem) => {
  const { store, cloud, reaches, turnOn } = await running();
  await addItem(store, 'Safe');
  const upload = jest.spyOn(cloud, 'upload').mockResolvedValue(refuse(problem));
  expect(await turnOn()).toEqual({ kind: 'failed', problem });
  upload.mockRestore();
  await reaches('done', () => addItem(store, 'Key'));
});

test('a lost folder is reported, and "Back up now" fills it again', async () => {
  const { store, folder, scheduler, turnOn } = await running();
  await furnish(store);
  await turnOn();
  rmSync(folder, { recursive: true });
  await scheduler.backUpNow();
  expect(scheduler.status).toEqual({ kind: 'failed', problem: 'folderRevoked' });
  mkdirSync(folder);
  await scheduler.backUpNow();
  expect(filesUnder(folder)).toHaveLength(4);
});

test('it is done, and prunes, only once the upload has finished', async () => {
  const { store, cloud, world, scheduler, reaches, turnOn, numbers } = await running();
  await addItem(store, 'Safe');
  const upload = jest.spyOn(cloud, 'status').mockResolvedValue(ok('uploading'));
  expect(await turnOn()).toEqual({ kind: 'uploading' });
  for (let round = 0; round < 3; round++) await scheduler.backUpNow();
  expect(await numbers()).toEqual([4, 3, 2, 1]);
  upload.mockResolvedValue(refuse('cloudFull'));
  expect(await reaches('failed', () => world.advance(minute))).toHaveProperty(
    'problem',
    'cloudFull',
  );
  upload.mockRestore();
  await reaches('done', () => world.advance(minute));
  expect(await numbers()).toEqual([4, 3, 2]);
});

test('a cancelled backup resumes without sending a photo twice', async () => {
  const { store, scheduler, turnOn, uploads, folder, secret } = await running();
  await furnish(store);
  const stop = scheduler.subscribe((now) => 'done' in now && now.done === 1 && scheduler.cancel());
  expect(await turnOn()).toEqual({ kind: 'waiting' });
  expect(uploads).toHaveLength(2);
  stop();
  await scheduler.backUpNow();
  expect(uploads).toHaveLength(4);
  const other = await openStore();
  must(await restore(other, (await backupsIn(folder))[0]!, secret));
  expect(await contentsOf(other)).toEqual(await contentsOf(store));
});

test('a clock set back neither stops backups nor prunes the newest', async () => {
  const { store, world, status, turnOn, numbers } = await running();
  await addItem(store, 'Safe');
  await turnOn();
  for (let round = 0; round < 4; round++) {
    world.time -= round === 0 ? 900 * day : minute;
    await addItem(store, 'Key');
    expect(await status()).toEqual({ kind: 'done' });
  }
  expect(await numbers()).toEqual([5, 4, 3, 1]);
});

test('new recovery words must be on paper before they lock a backup', async () => {
  const { store, turnOn } = await running();
  await addItem(store, 'Safe');
  must(await startNewSecret(store));
  expect(await turnOn()).toEqual({ kind: 'failed', problem: 'wordsNotConfirmed' });
});

test('a photo stays until no kept snapshot needs it', async () => {
  const { store, folder } = await deviceWithWords();
  const { itemId, photo } = await furnish(store);
  await backUp(store);
  must(await store.change((edit) => (deleteItems(edit, [itemId]), deleteNow(edit, [itemId]))));
  for (const isKept of [true, true, false]) {
    await backUp(store);
    expect(filesUnder(folder).some((path) => path.includes(photo.id))).toBe(isKept);
  }
});

test('a photo that the device has lost does not stop the backup', async () => {
  const { store, device, folder } = await deviceWithWords();
  const { photo } = await furnish(store);
  for (const size of ['full', 'guide', 'thumbnail'] as const) {
    await device.files.remove(photoPath(photo.id, size));
  }
  await backUp(store);
  expect(filesUnder(folder)).toHaveLength(3);
});

test('a photo added during a backup is in it', async () => {
  const { store, cloud, folder, secret } = await deviceWithWords();
  const { itemId } = await furnish(store);
  const { upload } = cloud;
  jest.spyOn(cloud, 'upload').mockImplementationOnce(async (name, bytes) => {
    const photos = [await addPhoto(store)];
    must(await store.change((edit) => saveItem(edit, { id: itemId, photos })));
    return upload(name, bytes);
  });
  await backUp(store);
  const other = await openStore();
  must(await restore(other, (await backupsIn(folder))[0]!, secret));
  expect(await contentsOf(other)).toEqual(await contentsOf(store));
});

test("a new phone, started fresh or restored, never touches the old one's backup", async () => {
  const old = await deviceWithWords();
  await furnish(old.store);
  await backUp(old.store);
  const oldFiles = filesUnder(old.folder);
  const [backup] = await backupsIn(old.folder);
  const { store } = await deviceWithWords(old.folder);
  await addItem(store, 'One item');
  for (let round = 0; round < 8; round++) {
    if (round === 4) must(await restore(store, backup!, old.secret));
    await backUp(store);
  }
  expect(filesUnder(old.folder)).toEqual(expect.arrayContaining(oldFiles));
  expect(new Set((await backupsIn(old.folder)).map(({ name }) => name.prefix)).size).toBe(3);
});

test('a database carried to a new phone by the system is backed up afresh', async () => {
  const { store, device, status, turnOn, world, numbers } = await running();
  await addItem(store, 'Safe');
  await turnOn();
  device.installId = async () => 'another';
  world.advance(10 * minute);
  await status();
  expect(await numbers()).toEqual([1, 1]);
});

test('two years of backups leave the last three, a week of days and a year of months', () => {
  let kept: SnapshotName[] = [];
  for (let number = 0; number < 730 * 4; number++) {
    const madeAt = new Date(Date.UTC(2027, 0, 1, 6 * number)).toISOString();
    kept = [{ prefix: '', secretId: '', number, madeAt }, ...kept];
    const keeping = snapshotsToKeep(kept);
    kept = kept.filter((name) => keeping.has(name));
  }
  const days = '30T18 30T12 30T06 29T18 28T18 27T18 26T18 25T18 24T18'.split(' ');
  expect(kept.slice(0, 9).map(({ madeAt }) => madeAt.slice(8, 13))).toEqual(days);
  expect(kept.slice(9).map(({ madeAt }) => Number(madeAt.slice(5, 7)))).toEqual([
    11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1,
  ]);
});

test('Home speaks up from five items on a phone, and from one in a browser', async () => {
  const { store, scheduler, turnOn, status, device, world } = await running();
  const notices = () =>
    (['lasting', 'erasable', 'erasableUnasked'] as const).map((storage) =>
      backupNotice(store.home, scheduler.status, storage, device.clock.now()),
    );
  expect(notices()).toEqual([null, null, null]);
  for (let count = 0; count < 4; count++) await addItem(store, 'Key');
  expect(notices()).toEqual([null, 'noneInBrowser', 'storageNotKept']);
  await addItem(store, 'Key');
  expect(notices()[0]).toBe('none');
  await turnOn();
  await scheduler.turn(false);
  await status();
  world.advance(8 * day);
  expect(notices()).toEqual([null, null, null]);
  await addItem(store, 'Key');
  expect(notices()).toEqual([null, 'stale', 'stale']);
});
