// Writes go through a worker because Safari before version 26 allows them nowhere else.
import { expose } from 'comlink';
import type { Bytes } from '../../core/capabilities/files';
import { fileAt } from './folders';

type AccessHandle = {
  write(bytes: Bytes): number;
  truncate(size: number): void;
  flush(): void;
  close(): void;
};

type WorkerFileHandle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<AccessHandle> };

const openFiles = new Map<string, AccessHandle>();

const api = {
  async open(path: string): Promise<void> {
    const file = await ((await fileAt(path, true)) as WorkerFileHandle).createSyncAccessHandle();
    file.truncate(0);
    openFiles.set(path, file);
  },
  append(path: string, bytes: Bytes): void {
    const file = openFiles.get(path);
    if (!file) throw new Error(`${path} is not open.`);
    if (file.write(bytes) !== bytes.length) {
      throw new DOMException('The write was cut short.', 'QuotaExceededError');
    }
  },
  close(path: string): void {
    const file = openFiles.get(path);
    openFiles.delete(path);
    try {
      file?.flush();
    } finally {
      file?.close();
    }
  },
};

export type FilesWorker = typeof api;

expose(api);
