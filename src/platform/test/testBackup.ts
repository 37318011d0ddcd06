// Homes to back up, and the steps of a backup and a restore, for tests.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openBackupFile, writeBackupFile } from '../../core/backup/backupFile';
import { backUpToCloud, prune } from '../../core/backup/cloudBackup';
import { unwatchedJob } from '../../core/backup/job';
import { recordsOf } from '../../core/backup/records';
import { stageRestore } from '../../core/backup/restore';
import { findBackups, type Backup } from '../../core/backup/source';
import type { PickedFile } from '../../core/capabilities/files';
import { revealCodes, sealCodes } from '../../core/codes/codes';
import type { GatePass } from '../../core/codes/gate';
import { homeSecret } from '../../core/codes/keyring';
import { confirmedSecretSetting } from '../../core/codes/recovery';
import type { Secret } from '../../core/codes/secret';
import { saveItem, type ItemFields } from '../../core/home/items';
import { savePin } from '../../core/home/pins';
import { deleteItems } from '../../core/home/recentlyDeleted';
import { saveRoom } from '../../core/home/rooms';
import type { HomeStore } from '../../core/home/store';
import { fileIdsIn, pathsOf, photoPath, scanPath } from '../../core/home/storedFiles';
import { folderCloud } from '../node/cloud';
import { must, openStore, temporaryFolder, testDevice } from './testDevice';

export const pass = {} as GatePass;

const jpegStart = '\xff\xd8\xff\xe0\0\x10JFIF\0';

export async function addPhoto(store: HomeStore) {
  const id = crypto.randomUUID();
  store.holdFile(id);
  for (const size of ['full', 'guide', 'thumbnail'] as const) {
    const bytes = Buffer.from(`${jpegStart}${size} ${id}`, 'latin1');
    await store.device.files.write(photoPath(id, size), bytes);
  }
  return { id, width: 4, height: 3 };
}

export async function addItem(
  store: HomeStore,
  name: string,
  { code, ...fields }: Partial<ItemFields> & { code?: string } = {},
) {
  const id = crypto.randomUUID();
  const sealed = code ? must(await sealCodes(store, new Map([[id, code]]))).get(id) : undefined;
  must(await store.change((edit) => saveItem(edit, { id, name, code: sealed, ...fields })));
  return id;
}

/** A device whose recovery words are on paper. Its cloud is `folder`, whose writes can be broken. */
export async function deviceWithWords(folder = temporaryFolder()) {
  const real = folderCloud(folder);
  const cloud: typeof real = {
    ...real,
    upload: (name, bytes) => (device.world.beforeWrite(`upload ${name}`), real.upload(name, bytes)),
    remove: (name) => (device.world.beforeWrite(`prune ${name}`), real.remove(name)),
  };
  const device = testDevice({ cloud });
  const store = await openStore(device);
  const secret = must(await homeSecret(store));
  must(await store.set(confirmedSecretSetting, secret.id));
  return { device, world: device.world, store, secret, cloud, folder };
}

/** Something of every kind: a room with a photo and scan, a pin, a container, a code, a deletion. */
export async function furnish(store: HomeStore, code = 'hunter2-4471') {
  const [roomId, scanId, view] = [crypto.randomUUID(), crypto.randomUUID(), await addPhoto(store)];
  await store.device.files.write(scanPath(scanId, 'json'), Buffer.from('{"walls":[]}'));
  await store.device.files.write(scanPath(scanId, 'usdz'), Buffer.from('model'));
  const scans = [{ id: scanId, hasModel: true }];
  const room = { id: roomId, name: 'Basement', photos: [view], scans };
  must(await store.change((edit) => saveRoom(edit, room)));
  const photo = await addPhoto(store);
  const note = 'Turn it clockwise';
  const itemId = await addItem(store, 'Stopcock', { roomId, note, code, photos: [photo] });
  await addItem(store, 'Wrench', { containerId: itemId });
  const pin = { id: crypto.randomUUID(), roomId, itemId, viewId: view.id, label: 'Here' };
  must(await store.change((edit) => savePin(edit, { ...pin, x: 0.25, y: 0.1, z: null })));
  const deletedId = await addItem(store, 'Old router', { code: '9999' });
  must(await store.change((edit) => deleteItems(edit, [deletedId])));
  return { itemId, photo, view };
}

/** All that a backup must bring back: records, the bytes of their files, and codes in the clear. */
export async function contentsOf(store: HomeStore) {
  const { codes, ...records } = await recordsOf(store, store.home);
  const files: Record<string, string> = {};
  for (const path of [...fileIdsIn({ ...store.home, settings: new Map() })].flatMap(pathsOf)) {
    if ((await store.device.files.size(path)) === null) continue;
    files[path] = Buffer.from(await store.device.files.read(path)).toString('latin1');
  }
  const itemIds = codes.map(({ itemId }) => itemId);
  const tables = Object.entries(records).map(([table, rows]) => [
    table,
    Object.fromEntries(rows.map((row) => [row.id, row])),
  ]);
  const opened = Object.fromEntries(must(await revealCodes(store, pass, itemIds)));
  return JSON.parse(JSON.stringify({ ...Object.fromEntries(tables), files, codes: opened }));
}

export async function backUp(store: HomeStore) {
  const { name } = must(await backUpToCloud(store, store.device.cloud!, unwatchedJob));
  await prune(store, store.device.cloud!, name);
  return name;
}

export async function backupsIn(folder: string) {
  return must(await findBackups(folderCloud(folder)));
}

export async function backupBytes(store: HomeStore) {
  const { file } = must(await writeBackupFile(store, pass, 'backup', unwatchedJob));
  return store.device.files.read(file.path);
}

export function pickedBytes(bytes: Uint8Array): PickedFile {
  const read = async (start: number, end: number) => new Uint8Array(bytes.subarray(start, end));
  return { name: 'backup.zip', size: bytes.length, read, async release() {} };
}

export async function restore(store: HomeStore, backup: Backup, secret: Secret) {
  const staged = await stageRestore(store, backup, secret, unwatchedJob);
  return staged.ok ? staged.value.swapIn(pass) : staged;
}

export async function restoreBytes(store: HomeStore, bytes: Uint8Array, secret: Secret) {
  const backups = await openBackupFile(pickedBytes(bytes));
  return backups.ok ? restore(store, backups.value[0]!, secret) : backups;
}

export function filesUnder(folder: string) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}
