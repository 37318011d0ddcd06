import * as fs from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Files, PickedFile } from '../../core/capabilities/files';
import { NoSpaceError } from '../../core/outcome';

function rethrow(error: NodeJS.ErrnoException): never {
  throw error.code === 'ENOSPC' ? new NoSpaceError(error.message) : error;
}

function ifMissing<Value>(value: Value): (error: NodeJS.ErrnoException) => Value {
  return (error) => (error.code === 'ENOENT' ? value : rethrow(error));
}

export function nodeFiles(root: string): Files {
  const prepared = async (path: string): Promise<string> => {
    await fs.mkdir(dirname(join(root, path)), { recursive: true }).catch(rethrow);
    return join(root, path);
  };
  return {
    read: async (path) => new Uint8Array(await fs.readFile(join(root, path))),
    write: async (path, bytes) => fs.writeFile(await prepared(path), bytes).catch(rethrow),
    async openWriter(path) {
      const file = await fs.open(await prepared(path), 'w').catch(rethrow);
      return { write: (bytes) => file.appendFile(bytes).catch(rethrow), close: () => file.close() };
    },
    move: async (from, to) => fs.rename(join(root, from), await prepared(to)),
    remove: (path) => fs.rm(join(root, path), { recursive: true, force: true }),
    async list(folder) {
      const entries = await fs
        .readdir(join(root, folder), { withFileTypes: true })
        .catch(ifMissing([]));
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    size: (path) => fs.stat(join(root, path)).then(({ size }) => size, ifMissing(null)),
    freeSpace: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
    show: async (path) => ({ uri: pathToFileURL(join(root, path)).href, release() {} }),
  };
}

/** A file on disk, as if the person had picked it. */
export async function fileFromDisk(path: string): Promise<PickedFile> {
  const { size } = await fs.stat(path);
  return {
    name: basename(path),
    size,
    async read(start, end) {
      const file = await fs.open(path);
      try {
        const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
        await file.read(bytes, 0, bytes.length, start);
        return bytes;
      } finally {
        await file.close();
      }
    },
    async release() {},
  };
}
