import initSqlite, { type Database as Sqlite } from '@sqlite.org/sqlite-wasm';
import type { Database, SqlValue } from '../../core/capabilities/database';

export type MemoryDatabase = Database & {
  /** The database as the bytes of an SQLite file. */
  toFile(): Uint8Array;
};

let sqlite: ReturnType<typeof initSqlite> | undefined;

/** The browser's own SQLite build, in memory, empty or loaded from a file's bytes. */
export async function openMemoryDatabase(file?: Uint8Array): Promise<MemoryDatabase> {
  const { oo1, capi, wasm } = await (sqlite ??= initSqlite());
  const database: Sqlite = new oo1.DB(':memory:');
  if (file) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const bytes = wasm.allocFromTypedArray(file);
    capi.sqlite3_deserialize(database, 'main', bytes, file.length, file.length, flags);
  }
  const run = (sql: string, parameters: readonly SqlValue[] = []): Record<string, SqlValue>[] =>
    database
      .selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined)
      .map((row) => ({ ...row }) as Record<string, SqlValue>);
  return {
    query: async (sql, parameters) => run(sql, parameters),
    async transaction(statements) {
      database.transaction(() => statements.forEach(([sql, parameters]) => run(sql, parameters)));
    },
    toFile: () => capi.sqlite3_js_db_export(database),
  };
}
