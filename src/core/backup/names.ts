// The names of a backup's files, in a folder or a zip. See docs/backup-format.md.
import type { Timestamp } from '../home/types';

/** Keeps our files together in a chosen folder that holds others too. */
export const rootFolder = 'Home Guide backup';

export type SnapshotName = {
  /** Where `snapshots` and `files` are: empty, or ending in `/`. */
  prefix: string;
  /** Counts up in its folder, so that order never depends on a clock. */
  number: number;
  madeAt: Timestamp;
  secretId: string;
};

const snapshotPattern =
  /^(|.*\/)snapshots\/(\d{1,12})-(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z-([0-9a-f]{16})\.snapshot$/;

export function snapshotPath({ prefix, number, madeAt, secretId }: SnapshotName): string {
  const time = madeAt.replace(/[-:]|\.\d+/g, '');
  return `${prefix}snapshots/${number}-${time}-${secretId}.snapshot`;
}

export function filePath(prefix: string, id: string): string {
  return `${prefix}files/${id}.file`;
}

/** The snapshots among some paths, the highest number first. */
export function snapshotsIn(paths: readonly string[]): SnapshotName[] {
  const snapshots = paths.flatMap((path) => {
    const [, prefix = '', number, year, month, day, hour, minute, second, secretId = ''] =
      snapshotPattern.exec(path) ?? [];
    const madeAt = `${year}-${month}-${day}T${hour}:${minute}:${second}.000Z`;
    const name = { prefix, number: Number(number), madeAt, secretId };
    return snapshotPath(name) === path && !Number.isNaN(Date.parse(madeAt)) ? [name] : [];
  });
  return snapshots.sort((a, b) => b.number - a.number || byNewest(a, b));
}

export function byNewest(a: { madeAt: Timestamp }, b: { madeAt: Timestamp }): number {
  return Date.parse(b.madeAt) - Date.parse(a.madeAt);
}

/** The ids of the photos and scans that one folder holds. */
export function storedFileIds(paths: readonly string[], prefix: string): Set<string> {
  const ids = new Set<string>();
  for (const path of paths) {
    const id = /([\w-]+)\.file$/.exec(path)?.[1];
    if (id && filePath(prefix, id) === path) ids.add(id);
  }
  return ids;
}

export function folderOf({ prefix }: SnapshotName): string {
  return prefix.slice(0, -1);
}
