// A whole backup as one zip.
import type { ExportedFile, PickedFile } from '../capabilities/files';
import type { GatePass } from '../codes/gate';
import { newExport, removeExport } from '../home/exports';
import type { HomeStore } from '../home/store';
import { ok, refuse, writeProblem, type Outcome } from '../outcome';
import { listZip, readZipEntry, type ZipEntry, type ZipProblem } from '../zip/readZip';
import { writeZip } from '../zip/writeZip';
import type { Job } from './job';
import { rootFolder } from './names';
import { findBackups, type Backup, type Source } from './source';
import { secretForBackup, writeBackup, type WriteBackupProblem, type Written } from './writeBackup';

export type BackupFile = Written & { file: ExportedFile };

export async function writeBackupFile(
  store: HomeStore,
  _pass: GatePass,
  fileName: string,
  job: Job,
): Promise<Outcome<BackupFile, WriteBackupProblem>> {
  const secret = await secretForBackup(store);
  if (!secret.ok) return secret;
  const file = newExport(fileName, 'zip', 'application/zip');
  const written = await writeZip(store.device.files, file.path, (add) =>
    writeBackup<never>(
      store,
      secret.value,
      {
        prefix: `${rootFolder}/`,
        number: 1,
        sizes: new Map(),
        put: async (path, bytes) => ok(await add(path, bytes)),
      },
      job,
    ),
  ).catch(writeProblem);
  if (written.ok) return ok({ ...written.value, file });
  await removeExport(store.device, file);
  return written;
}

export type BackupFileProblem = Exclude<ZipProblem, 'notAZip'> | 'notABackup' | 'expandsHugely';

/** Encrypted data does not shrink. Small files, such as a file manager adds, may. */
function expandsHugely({ size, packedSize }: ZipEntry): boolean {
  return size > 2 * packedSize + 1024 * 1024;
}

/** The backups in a file: one, or several if it is a backup folder that someone zipped. */
export async function openBackupFile(
  file: PickedFile,
): Promise<Outcome<Backup[], BackupFileProblem>> {
  const listed = await listZip(file);
  if (!listed.ok) return refuse(listed.reason === 'notAZip' ? 'notABackup' : listed.reason);
  const entries = listed.value;
  if ([...entries.values()].some(expandsHugely)) return refuse('expandsHugely');

  const source: Source = {
    listBackups: async (folder) =>
      ok([...entries.keys()].filter((name) => name.startsWith(folder))),
    async download(name, maxBytes) {
      const entry = entries.get(name);
      if (!entry) return refuse('missing');
      if (entry.size > maxBytes || entry.packedSize > 2 * maxBytes) return refuse('tooLarge');
      const bytes = await readZipEntry(file, entry);
      return bytes ? ok(bytes) : refuse('missing');
    },
  };
  const backups = await findBackups(source);
  return backups.ok && backups.value.length > 0 ? backups : refuse('notABackup');
}
