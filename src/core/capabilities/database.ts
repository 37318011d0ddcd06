/** No blobs: each SQLite build hands them over in a different type. */
export type SqlValue = string | number | null;

export type Statement = readonly [sql: string, parameters?: readonly SqlValue[]];

export type Database = {
  query(sql: string, parameters?: readonly SqlValue[]): Promise<Record<string, SqlValue>[]>;
  /** Runs all the statements or none. Rejects with `NoSpaceError` on a full disk. */
  transaction(statements: readonly Statement[]): Promise<void>;
};
