// Backs up to this install's own folder in the cloud, and prunes only there.
import { hex } from '@scure/base';
import type { Cloud, CloudProblem } from '../capabilities/cloud';
import { knownSecret } from '../codes/keyring';
import { deriveBytes } from '../codes/secret';
import type { HomeStore } from '../home/store';
import { fileIdsIn } from '../home/storedFiles';
import type { Outcome } from '../outcome';
import { storedPaths } from './bundle';
import type { Job } from './job';
import {
  filePath,
  folderOf,
  rootFolder,
  snapshotPath,
  snapshotsIn,
  storedFileIds,
  type SnapshotName,
} from './names';
import { snapshotsToKeep } from './retention';
import { openSnapshot } from './snapshot';
import {
  backupKey,
  secretForBackup,
  writeBackup,
  type WriteBackupProblem,
  type Written,
} from './writeBackup';

export async function backUpToCloud(
  store: HomeStore,
  cloud: Cloud,
  job: Job,
): Promise<Outcome<Written, CloudProblem | WriteBackupProblem>> {
  const secret = await secretForBackup(store);
  if (!secret.ok) return secret;
  const purpose = `folder/${await store.device.installId()}`;
  const folder = `${rootFolder}/${hex.encode(await deriveBytes(secret.value.bytes, purpose, 8))}`;
  const paths = await cloud.listBackups(folder);
  if (!paths.ok) return paths;

  const prefix = `${folder}/`;
  const [latest] = ownSnapshots(paths.value, prefix);
  const key = await backupKey(secret.value);
  const earlier = latest && (await openSnapshot({ source: cloud, name: latest }, key));
  const sizes = await sizesOf(
    store,
    storedFileIds(paths.value, prefix),
    new Map(earlier?.ok ? earlier.value.summary.files : []),
  );
  const number = (latest?.number ?? 0) + 1;
  return writeBackup(store, secret.value, { prefix, number, sizes, put: cloud.upload }, job);
}

function ownSnapshots(paths: readonly string[], prefix: string): SnapshotName[] {
  return snapshotsIn(paths).filter((name) => name.prefix === prefix);
}

/** Files that an interrupted backup sent are in no summary yet, so they are measured here. */
async function sizesOf(
  { device: { files }, home }: HomeStore,
  sentIds: ReadonlySet<string>,
  known: ReadonlyMap<string, number>,
): Promise<Map<string, number>> {
  const sizes = new Map([...known].filter(([id]) => sentIds.has(id)));
  const unmeasured = [...fileIdsIn(home)].filter((id) => sentIds.has(id) && !sizes.has(id));
  if (unmeasured.length === 0) return sizes;
  const pathsFor = await storedPaths(files);
  for (const id of unmeasured) {
    let size = 0;
    for (const path of pathsFor(id)) size += (await files.size(path)) ?? 0;
    if (size > 0) sizes.set(id, size);
  }
  return sizes;
}

/**
 * Removes old snapshots, and the files that no kept one needs, once `stored` is safe and reads
 * back. In any doubt it removes nothing more: the next backup prunes again.
 */
export async function prune(store: HomeStore, cloud: Cloud, stored: SnapshotName): Promise<void> {
  const secret = await knownSecret(store, stored.secretId);
  const paths = await cloud.listBackups(folderOf(stored));
  if (!secret || !paths.ok) return;
  const snapshots = ownSnapshots(paths.value, stored.prefix);
  if (!snapshots[0] || snapshotPath(snapshots[0]) !== snapshotPath(stored)) return;

  const key = await backupKey(secret);
  const kept = snapshotsToKeep(snapshots);
  const unneeded = storedFileIds(paths.value, stored.prefix);
  for (const name of kept) {
    const snapshot = await openSnapshot({ source: cloud, name }, key);
    if (snapshot.ok) for (const [id] of snapshot.value.summary.files) unneeded.delete(id);
    else if (name === snapshots[0]) return;
    else unneeded.clear();
    if (unneeded.size === 0) break;
  }
  // Snapshots go first, so that none is ever left without its photos.
  const removing = [
    ...snapshots.filter((name) => !kept.has(name)).map(snapshotPath),
    ...[...unneeded].map((id) => filePath(stored.prefix, id)),
  ];
  for (const path of removing) if (!(await cloud.remove(path)).ok) return;
}
