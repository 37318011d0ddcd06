// Restores in two steps. Staging verifies everything and writes only files that nothing uses yet,
// which a crash leaves as strays for the sweep. Then one commit swaps the homes.
import type { GatePass } from '../codes/gate';
import { adoptSecret } from '../codes/keyring';
import type { Secret } from '../codes/secret';
import type { HomeStore } from '../home/store';
import { fileIdsIn } from '../home/storedFiles';
import { ok, refuse, writeProblem, type Outcome, type WriteProblem } from '../outcome';
import { openBundle, storedPaths } from './bundle';
import { lossesIn, withoutFiles, type Loss } from './damage';
import type { Job } from './job';
import { homeOf } from './records';
import { openSnapshot, type SnapshotProblem, type Summary } from './snapshot';
import type { Backup } from './source';
import { swapHome } from './swap';
import { backupKey } from './writeBackup';

export type RestoreProblem =
  SnapshotProblem | WriteProblem | 'expandsHugely' | 'tooLargeForDevice' | 'cancelled';

/** End it with `swapIn` or `discard`. */
export type StagedRestore = {
  /** How many photos and scans are missing or damaged, and whose they are. */
  lostFiles: number;
  losses: Loss[];
  swapIn(pass: GatePass): Promise<Outcome<void, WriteProblem>>;
  discard(): Promise<void>;
};

/** The records take about this many times their size: in SQLite, its journal and the kept home. */
const recordCopies = 3;
const mendingPath = 'cache/mending';

export async function readSummary(
  backup: Backup,
  secret: Secret,
): Promise<Outcome<Summary, SnapshotProblem>> {
  const snapshot = await openSnapshot(backup, await backupKey(secret));
  return snapshot.ok ? ok(snapshot.value.summary) : snapshot;
}

export async function stageRestore(
  store: HomeStore,
  backup: Backup,
  secret: Secret,
  job: Job,
): Promise<Outcome<StagedRestore, RestoreProblem>> {
  const key = await backupKey(secret);
  const snapshot = await openSnapshot(backup, key);
  if (!snapshot.ok) return snapshot;
  const records = await snapshot.value.records();
  if (!records.ok) return records;

  const ids = [...fileIdsIn(homeOf(records.value))];
  ids.forEach((id) => store.holdFile(id));
  const discard = (): Promise<void> => store.releaseFiles(ids);
  const { summary } = snapshot.value;
  const staged = await stageFiles(store, backup, key, summary, ids, job).catch(writeProblem);
  if (!staged.ok) {
    await discard();
    return staged;
  }
  const lostIds = staged.value;
  return ok({
    lostFiles: lostIds.size,
    losses: lossesIn(records.value, lostIds),
    async swapIn() {
      const next = withoutFiles(records.value, lostIds);
      const swapped = await swapHome(store, next, (edit) => adoptSecret(store, edit, secret));
      await discard();
      return swapped;
    },
    discard,
  });
}

/** Returns the ids of the files that are lost. */
async function stageFiles(
  store: HomeStore,
  backup: Backup,
  key: CryptoKey,
  summary: Summary,
  ids: readonly string[],
  job: Job,
): Promise<Outcome<Set<string>, RestoreProblem>> {
  const { files } = store.device;
  const sizes = new Map(summary.files);
  const inUse = fileIdsIn(store.home);
  const pathsFor = await storedPaths(files);
  // Files never change, so those in use here are the same ones, and must not be written over.
  const ownPaths = (id: string): string[] => (inUse.has(id) ? pathsFor(id) : []);

  const bytesToFetch = new Map<string, number>();
  for (const id of ids) {
    let size = sizes.get(id) ?? 0;
    for (const path of ownPaths(id)) size -= (await files.size(path)) ?? 0;
    if (size > 0) bytesToFetch.set(id, size);
  }
  let needed = summary.recordBytes * recordCopies;
  for (const size of bytesToFetch.values()) needed += size;
  if (needed > (await files.freeSpace())) return refuse('tooLargeForDevice');

  const lostIds = new Set(ids.filter((id) => ownPaths(id).length === 0));
  for (const [index, id] of [...bytesToFetch.keys()].entries()) {
    if (job.isCancelled()) return refuse('cancelled');
    job.report(index, bytesToFetch.size);
    const parts = await openBundle(backup, key, [id, sizes.get(id) ?? 0]);
    if (!parts.ok && parts.reason !== 'damaged') return parts;
    if (!parts.ok) continue;
    for (const { path, bytes } of parts.value) {
      if (ownPaths(id).includes(path)) continue;
      // A record already points at this path, so the file must not appear there half written.
      await files.write(inUse.has(id) ? mendingPath : path, bytes);
      if (inUse.has(id)) await files.move(mendingPath, path);
    }
    lostIds.delete(id);
  }
  return job.isCancelled() ? refuse('cancelled') : ok(lostIds);
}
