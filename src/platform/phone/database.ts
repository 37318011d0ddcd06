import { open, type DB, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import type { Database, SqlValue } from '../../core/capabilities/database';
import { NoSpaceError } from '../../core/outcome';
import { lacksSpaceFor } from './disk';

let connection: DB | undefined;

export async function openDatabase(): Promise<Database> {
  // Android keeps this code alive when it rebuilds the screen, and the app then opens it again.
  const database = (connection ??= open({ name: 'home.sqlite' }));
  return {
    async query(sql, parameters = []) {
      const { rows } = await database.execute(sql, [...parameters]);
      return rows as Record<string, SqlValue>[];
    },
    async transaction(statements) {
      // An empty batch is an error to op-sqlite.
      if (statements.length === 0) return;
      try {
        await database.executeBatch(statements as SQLBatchTuple[]);
      } catch (error) {
        // A disk too full for the journal gives "unable to open" or "I/O error" instead.
        const isFull = String(error).includes('disk is full') || (await lacksSpaceFor(0));
        throw isFull ? new NoSpaceError(String(error)) : error;
      }
    },
  };
}
