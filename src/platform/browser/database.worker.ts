import initSqlite, { type Database as Sqlite, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue, Statement } from '../../core/capabilities/database';
import { fileAt } from './folders';

const handoverTries = 50;
const handoverPause = 100;

let database: Sqlite;
let opening: Promise<void> | undefined;
let ranOutOfSpace = false;

// SQLite reports every failed write as "disk I/O error"; only its log sees the browser's reason.
function noteFailure(...details: unknown[]): void {
  ranOutOfSpace ||= details.some(
    (detail) =>
      detail instanceof Error &&
      (detail.name === 'QuotaExceededError' || detail.message === 'Unknown write() failure.'),
  );
}

Object.assign(globalThis, {
  sqlite3ApiConfig: {
    error: noteFailure,
    warn: noteFailure,
    disable: { vfs: { kvvfs: true, opfs: true, 'opfs-vfs': true, 'opfs-wl': true } },
  },
});
const sqlite = initSqlite();

/**
 * Before each opening SQLite tries out the browser on a new file, which a full disk refuses, and
 * the home could then not even be read. This hands it the same file every time instead.
 */
function reuseTrialFile(path: string): void {
  const folders = FileSystemDirectoryHandle.prototype;
  const { getFileHandle, removeEntry } = folders;
  const isTrial = (name: string): boolean => name.startsWith('.opfs-sahpool-sync-check-');
  folders.getFileHandle = function (name, options) {
    return isTrial(name) ? fileAt(path, true) : getFileHandle.call(this, name, options);
  };
  folders.removeEntry = async function (name, options) {
    if (!isTrial(name)) await removeEntry.call(this, name, options);
  };
}

async function openPool(storeName: string): Promise<SAHPoolUtil> {
  reuseTrialFile(`${storeName}/.trial`);
  const options = {
    directory: `${storeName}/database`,
    // Without this, a pool that fails to open is deleted with the database inside it.
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  for (let tries = 1; ; tries++) {
    try {
      return await (await sqlite).installOpfsSAHPoolVfs(options);
    } catch (error) {
      // After a reload, the last page's worker can hold the files for a moment longer.
      const isHeld = (error as Error).name === 'NoModificationAllowedError';
      if (!isHeld || tries === handoverTries) throw error;
      await new Promise((resolve) => setTimeout(resolve, handoverPause));
    }
  }
}

function query(sql: string, parameters: readonly SqlValue[] = []): Record<string, SqlValue>[] {
  const rows = database.selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined);
  return rows as Record<string, SqlValue>[];
}

const api = {
  open(storeName: string): Promise<void> {
    opening ??= openPool(storeName)
      .then((pool) => void (database = new pool.OpfsSAHPoolDb('/home.sqlite')))
      .catch((error: unknown) => {
        opening = undefined;
        throw error;
      });
    return opening;
  },
  query,
  transaction(statements: readonly Statement[]): void {
    ranOutOfSpace = false;
    try {
      database.transaction(() => statements.forEach(([sql, parameters]) => query(sql, parameters)));
    } catch (error) {
      throw ranOutOfSpace ? new DOMException('No space is left.', 'QuotaExceededError') : error;
    }
  },
};

export type DatabaseWorker = typeof api;

expose(api);
