// Writes a backup out as plain files, for someone who no longer has the app.
import type { Files } from '../capabilities/files';
import { codeCipher } from '../codes/codes';
import type { Secret } from '../codes/secret';
import { fileIdsIn, photoPath, scanPath } from '../home/storedFiles';
import type { Item, Photo, Room } from '../home/types';
import { ok, type Outcome } from '../outcome';
import { openBundle } from './bundle';
import { lossesIn, withoutFiles, type Loss } from './damage';
import { homeOf, type Records } from './records';
import { openSnapshot, type SnapshotProblem } from './snapshot';
import type { Backup } from './source';
import { backupKey } from './writeBackup';

type Unpacked = { items: number; lostFiles: number; losses: Loss[] };

const plainPhotoPath = (id: string): string => `photos/${id}.jpg`;

/** Rejects as `out` does. */
export async function unpackBackup(
  backup: Backup,
  secret: Secret,
  out: Pick<Files, 'write'>,
): Promise<Outcome<Unpacked, SnapshotProblem | 'expandsHugely'>> {
  const key = await backupKey(secret);
  const snapshot = await openSnapshot(backup, key);
  if (!snapshot.ok) return snapshot;
  const records = await snapshot.value.records();
  if (!records.ok) return records;

  const lostIds = fileIdsIn(homeOf(records.value));
  for (const [id, size] of snapshot.value.summary.files) {
    if (!lostIds.has(id)) continue;
    const parts = await openBundle(backup, key, [id, size]);
    if (!parts.ok && parts.reason !== 'damaged') return parts;
    if (!parts.ok) continue;
    for (const { path, bytes } of parts.value) {
      if (path === photoPath(id, 'full')) await out.write(plainPhotoPath(id), bytes);
      else if (!path.startsWith('photos/')) await out.write(path, bytes);
    }
    lostIds.delete(id);
  }
  const home = await plainHome(withoutFiles(records.value, lostIds), secret);
  const json = JSON.stringify({ madeAt: backup.name.madeAt, ...home }, null, 2);
  await out.write('home.json', new TextEncoder().encode(`${json}\n`));
  const losses = lossesIn(records.value, lostIds);
  return ok({ items: records.value.items.length, lostFiles: lostIds.size, losses });
}

async function plainHome(records: Records, secret: Secret): Promise<object> {
  const cipher = await codeCipher(secret);
  const codes = new Map<string, string>();
  const setAsideCodes = [];
  for (const sealed of records.codes) {
    const code = await cipher.open(sealed);
    if (code === null) setAsideCodes.push(sealed);
    else codes.set(sealed.itemId, code);
  }
  const { rooms } = homeOf(records);
  const photos = (list: readonly Photo[]): object[] =>
    list.map((photo) => ({ ...photo, file: plainPhotoPath(photo.id) }));
  const plainItem = (item: Item): object => ({
    ...item,
    room: rooms.get(item.roomId ?? '')?.name ?? null,
    code: codes.get(item.id) ?? null,
    photos: photos(item.photos),
  });
  const plainRoom = (room: Room): object => ({
    ...room,
    photos: photos(room.photos),
    scans: room.scans.map((scan) => ({ ...scan, file: scanPath(scan.id, 'json') })),
  });
  return {
    rooms: records.rooms.map(plainRoom),
    items: records.items.map(plainItem),
    pins: records.pins,
    deleted: records.deleted.map((entry) => ({
      ...entry,
      room: entry.room && plainRoom(entry.room),
      items: entry.items.map(plainItem),
    })),
    settings: Object.fromEntries(records.settings.map(({ id, value }) => [id, value])),
    setAsideCodes,
  };
}
