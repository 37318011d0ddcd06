import type { Database } from '../../core/capabilities/database';
import type { DatabaseWorker } from './database.worker';
import { storeName } from './storeName';
import { lazyWorker } from './worker';

const call = lazyWorker<DatabaseWorker>(
  () => new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' }),
);

/**
 * SQLite's own browser build, on the browser's private file system. op-sqlite wraps the same build,
 * but lets it delete a database that fails to open, and hides that the disk is full.
 */
export async function openDatabase(): Promise<Database> {
  await call((worker) => worker.open(storeName));
  return {
    query: (sql, parameters) => call((worker) => worker.query(sql, parameters)),
    transaction: (statements) => call((worker) => worker.transaction(statements)),
  };
}
