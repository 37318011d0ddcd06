import type { Files, FileWriter } from '../../core/capabilities/files';
import type { FilesWorker } from './files.worker';
import { fileAt, folderAt, placeOf } from './folders';
import { storeName } from './storeName';
import { lazyWorker, rethrowNoSpace } from './worker';

type MovableFile = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const call = lazyWorker<FilesWorker>(
  () => new Worker(new URL('./files.worker.ts', import.meta.url), { type: 'module' }),
);

const inStore = (path: string): string => `${storeName}/files/${path}`.replace(/\/$/, '');

function ifMissing<Value>(value: Value): (error: Error) => Value {
  return (error) => {
    if (error.name === 'NotFoundError') return value;
    throw error;
  };
}

/** A view of a stored file. It stops working once that file is changed or removed. */
export async function storedFile(path: string): Promise<File> {
  return (await fileAt(inStore(path))).getFile();
}

async function openWriter(path: string): Promise<FileWriter> {
  await call((worker) => worker.open(inStore(path)));
  return {
    write: (bytes) => call((worker) => worker.append(inStore(path), bytes)),
    close: () => call((worker) => worker.close(inStore(path))),
  };
}

async function fileNamesIn(folder: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const { kind, name } of folder.values()) if (kind === 'file') names.push(name);
  return names;
}

export const files: Files = {
  read: async (path) => new Uint8Array(await (await storedFile(path)).arrayBuffer()),
  async write(path, bytes) {
    const writer = await openWriter(path);
    await writer.write(bytes).finally(writer.close);
  },
  openWriter,
  async move(from, to) {
    const file = (await fileAt(inStore(from))) as MovableFile;
    await placeOf(inStore(to), true)
      .then(({ folder, name }) => file.move(folder, name))
      .catch(rethrowNoSpace);
  },
  remove: (path) =>
    placeOf(inStore(path))
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined)),
  list: (folder) => folderAt(inStore(folder)).then(fileNamesIn, ifMissing([])),
  size: (path) => storedFile(path).then(({ size }) => size, ifMissing(null)),
  async freeSpace() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return Math.max(0, quota - usage);
  },
  async show(path) {
    const uri = URL.createObjectURL(await storedFile(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
