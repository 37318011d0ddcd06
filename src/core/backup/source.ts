import type { Cloud, CloudProblem } from '../capabilities/cloud';
import type { Bytes } from '../capabilities/files';
import { ok, refuse, type Outcome } from '../outcome';
import { rootFolder, snapshotsIn, type SnapshotName } from './names';

/** Where backups are read from: the cloud or an opened backup file. */
export type Source = Pick<Cloud, 'listBackups' | 'download'>;

export type Backup = { source: Source; name: SnapshotName };

/** Every install's backups, each folder's newest first. */
export async function findBackups(source: Source): Promise<Outcome<Backup[], CloudProblem>> {
  // The person may have chosen our own folder, or one inside it, in place of the one above.
  for (const folder of [rootFolder, '']) {
    const paths = await source.listBackups(folder);
    if (!paths.ok) return paths;
    const names = snapshotsIn(paths.value);
    if (names.length > 0) return ok(names.map((name) => ({ source, name })));
  }
  return ok([]);
}

/** A file that is missing or too large is damage. A cloud that cannot be reached is not. */
export async function fetchPart(
  source: Source,
  path: string,
  maxBytes: number,
): Promise<Outcome<Bytes, CloudProblem | 'damaged'>> {
  const part = await source.download(path, maxBytes);
  if (part.ok) return part;
  return refuse(part.reason === 'missing' || part.reason === 'tooLarge' ? 'damaged' : part.reason);
}
