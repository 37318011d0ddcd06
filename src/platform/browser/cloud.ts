// A folder that the person chose, through the File System Access API.
import { get, set } from 'idb-keyval';
import type { Cloud, CloudProblem } from '../../core/capabilities/cloud';
import { ok, refuse, type Outcome } from '../../core/outcome';
import { keyValues } from './keyValues';

type Access = { mode: 'readwrite'; id?: string };

type Folder = FileSystemDirectoryHandle & {
  queryPermission(access: Access): Promise<PermissionState>;
  requestPermission(access: Access): Promise<PermissionState>;
};

declare global {
  interface Window {
    showDirectoryPicker?: (access: Access) => Promise<Folder>;
  }
}

const access: Access = { mode: 'readwrite', id: 'backups' };
const folderKey = 'backupFolder';

const problems: Record<string, CloudProblem> = {
  NotAllowedError: 'folderRevoked',
  NotFoundError: 'folderRevoked',
  QuotaExceededError: 'noSpace',
};

const chosenFolder = (): Promise<Folder | undefined> => get<Folder>(folderKey, keyValues);

async function inFolder<Value, Reason extends string = never>(
  work: (root: Folder) => Promise<Outcome<Value, Reason>>,
): Promise<Outcome<Value, Reason | CloudProblem>> {
  try {
    const root = await chosenFolder();
    if (!root) return refuse('noFolder');
    if ((await root.queryPermission(access)) !== 'granted') return refuse('folderRevoked');
    return await work(root);
  } catch (error) {
    return refuse(problems[(error as Error).name] ?? 'cloudFailed');
  }
}

function nullIfMissing(error: Error): null {
  if (error.name === 'NotFoundError') return null;
  throw error;
}

/** The folder that holds a name, and the name's last part. */
async function placeOf(
  root: FileSystemDirectoryHandle,
  name: string,
  create = false,
): Promise<[FileSystemDirectoryHandle, string]> {
  const parts = name.split('/');
  const last = parts.pop() ?? '';
  let folder = root;
  for (const part of parts) folder = await folder.getDirectoryHandle(part, { create });
  return [folder, last];
}

/** A write appears whole when it closes. Until then its file is empty, so those are left out. */
async function namesIn(folder: FileSystemDirectoryHandle, prefix: string): Promise<string[]> {
  const names: Promise<string[]>[] = [];
  for await (const entry of folder.values()) {
    const name = prefix + entry.name;
    const found =
      entry.kind === 'directory'
        ? namesIn(entry, `${name}/`)
        : entry.getFile().then(({ size }) => (size > 0 ? [name] : []));
    names.push(found.catch((error: Error) => nullIfMissing(error) ?? []));
  }
  return (await Promise.all(names)).flat();
}

async function choose(): Promise<Outcome<void, 'cancelled' | 'cloudFailed'>> {
  try {
    return ok(await set(folderKey, await window.showDirectoryPicker?.(access), keyValues));
  } catch (error) {
    return refuse((error as Error).name === 'AbortError' ? 'cancelled' : 'cloudFailed');
  }
}

async function reconnect(): Promise<boolean> {
  const answer = await (await chosenFolder())?.requestPermission(access).catch(() => 'denied');
  return answer === 'granted';
}

const folderCloud: Cloud = {
  folder: { choose, name: async () => (await chosenFolder())?.name ?? null, reconnect },
  // Reading the first name fails if the folder has been deleted or its drive unplugged.
  isAvailable: () => inFolder(async (root) => ok(void (await root.keys().next()))),
  upload: (name, bytes) =>
    inFolder(async (root) => {
      const [folder, last] = await placeOf(root, name, true);
      const writable = await (await folder.getFileHandle(last, { create: true })).createWritable();
      await writable.write(bytes);
      return ok(await writable.close());
    }),
  listBackups: (name) =>
    inFolder(async (root) => {
      const prefix = name && `${name}/`;
      const place = await placeOf(root, prefix).catch(nullIfMissing);
      return ok(place ? await namesIn(place[0], prefix) : []);
    }),
  download: (name, maxBytes) =>
    inFolder(async (root) => {
      const file = await placeOf(root, name)
        .then(async ([folder, last]) => (await folder.getFileHandle(last)).getFile())
        .catch(nullIfMissing);
      if (!file) return refuse('missing');
      if (file.size > maxBytes) return refuse('tooLarge');
      return ok(new Uint8Array(await file.arrayBuffer()));
    }),
  status: () => inFolder(async () => ok('stored' as const)),
  remove: (name) =>
    inFolder(async (root) => {
      await placeOf(root, name)
        .then(([folder, last]) => folder.removeEntry(last))
        .catch(nullIfMissing);
      return ok();
    }),
};

/** Safari and Firefox cannot keep a folder. A backup file works there. */
export const cloud: Cloud | null = window.showDirectoryPicker ? folderCloud : null;
