// Writes a home to a folder or a zip: each photo and scan once, then a snapshot.
import type { Bytes } from '../capabilities/files';
import { homeSecret, secretIdSetting, type SecretProblem } from '../codes/keyring';
import { areWordsConfirmed } from '../codes/recovery';
import { deriveKey, type Secret } from '../codes/secret';
import { readSetting, revisionSetting } from '../home/settings';
import type { HomeStore } from '../home/store';
import { fileIdsIn } from '../home/storedFiles';
import { ok, refuse, type Outcome } from '../outcome';
import { sealBundle, sizeOf, storedPaths, type Part } from './bundle';
import type { Job } from './job';
import { filePath, snapshotPath, type SnapshotName } from './names';
import { homeOf, recordsOf } from './records';
import { sealSnapshot } from './snapshot';
import { isEmptyHome } from './state';

export type Target<Problem extends string> = {
  prefix: string;
  number: number;
  /** The sizes, by id, of the photos and scans that are there already. */
  sizes: Map<string, number>;
  put(path: string, bytes: Bytes): Promise<Outcome<void, Problem>>;
};

export type WriteBackupProblem = 'emptyHome' | 'wordsNotConfirmed' | 'cancelled' | SecretProblem;

export type Written = { name: SnapshotName; revision: number };

export function backupKey(secret: Secret): Promise<CryptoKey> {
  return deriveKey(secret, 'backup');
}

/** The home's secret, if a backup under it could be opened again. */
export async function secretForBackup(
  store: HomeStore,
): Promise<Outcome<Secret, WriteBackupProblem>> {
  if (isEmptyHome(store.home)) return refuse('emptyHome');
  return areWordsConfirmed(store) ? homeSecret(store) : refuse('wordsNotConfirmed');
}

/**
 * The home stays in use meanwhile, so this looks at it again after sending files, and writes the
 * snapshot only once it finds none left to send. Rejects if a file cannot be read.
 */
export async function writeBackup<Problem extends string>(
  store: HomeStore,
  secret: Secret,
  { prefix, number, sizes, put }: Target<Problem>,
  job: Job,
): Promise<Outcome<Written, Problem | WriteBackupProblem>> {
  const key = await backupKey(secret);
  const tried = new Set(sizes.keys());
  for (;;) {
    const captured = await store.change(async ({ home, now }) => {
      if (isEmptyHome(home)) return refuse('emptyHome');
      if (readSetting(home, secretIdSetting) !== secret.id) return refuse('cancelled');
      const revision = readSetting(home, revisionSetting);
      return ok({ records: await recordsOf(store, home), revision, now });
    });
    if (!captured.ok) return captured;
    if (job.isCancelled()) return refuse('cancelled');
    const { records, revision, now } = captured.value;
    const ids = [...fileIdsIn(homeOf(records))];
    const waiting = ids.filter((id) => !tried.has(id));

    if (waiting.length === 0) {
      const madeAt = now.replace(/\.\d+/, '.000');
      const name = { prefix, number, madeAt, secretId: secret.id };
      const files = ids.flatMap((id): [string, number][] => {
        const size = sizes.get(id);
        return size === undefined ? [] : [[id, size]];
      });
      const written = await put(snapshotPath(name), await sealSnapshot(key, name, records, files));
      return written.ok ? ok({ name, revision }) : written;
    }

    const pathsFor = await storedPaths(store.device.files);
    for (const [index, id] of waiting.entries()) {
      if (job.isCancelled()) return refuse('cancelled');
      job.report(index, waiting.length);
      tried.add(id);
      const parts = await readParts(store, id, pathsFor(id));
      // One photo that this device has lost must not keep all the rest from being backed up.
      if (parts.length === 0) continue;
      const sent = await put(filePath(prefix, id), await sealBundle(key, id, parts));
      if (!sent.ok) return sent;
      sizes.set(id, sizeOf(parts));
    }
  }
}

async function readParts(store: HomeStore, id: string, paths: string[]): Promise<Part[]> {
  try {
    return await Promise.all(
      paths.map(async (path) => ({ path, bytes: await store.device.files.read(path) })),
    );
  } catch (error) {
    if (fileIdsIn(store.home).has(id)) throw error;
    return [];
  }
}
