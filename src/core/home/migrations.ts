import type { Database, Statement } from '../capabilities/database';
import { ok, refuse, type Outcome } from '../outcome';

/** Migration n takes the database to version n. A released migration is never edited. */
const migrations: readonly (readonly string[])[] = [
  [
    `CREATE TABLE rooms (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      photos TEXT NOT NULL,
      scans TEXT NOT NULL,
      inGuide INTEGER NOT NULL,
      sortOrder INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE items (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      alsoCalled TEXT NOT NULL,
      roomId TEXT REFERENCES rooms DEFERRABLE INITIALLY DEFERRED,
      containerId TEXT REFERENCES items DEFERRABLE INITIALLY DEFERRED,
      whereText TEXT NOT NULL,
      note TEXT NOT NULL,
      hasCode INTEGER NOT NULL,
      category TEXT NOT NULL,
      inGuide INTEGER NOT NULL,
      codeInGuide INTEGER NOT NULL,
      photos TEXT NOT NULL,
      favourite INTEGER NOT NULL,
      lentTo TEXT NOT NULL,
      earlierPlaces TEXT NOT NULL,
      reminder TEXT NOT NULL,
      checkedAt TEXT,
      importRef TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX items_by_room ON items (roomId)',
    'CREATE INDEX items_by_container ON items (containerId)',
    `CREATE TABLE pins (
      id TEXT PRIMARY KEY,
      roomId TEXT NOT NULL REFERENCES rooms DEFERRABLE INITIALLY DEFERRED,
      itemId TEXT NOT NULL REFERENCES items DEFERRABLE INITIALLY DEFERRED,
      viewId TEXT NOT NULL,
      x REAL NOT NULL,
      y REAL NOT NULL,
      z REAL,
      label TEXT NOT NULL,
      createdAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX pins_by_room ON pins (roomId)',
    'CREATE INDEX pins_by_item ON pins (itemId)',
    `CREATE TABLE deleted (
      id TEXT PRIMARY KEY,
      room TEXT NOT NULL,
      items TEXT NOT NULL,
      pins TEXT NOT NULL,
      contentIds TEXT NOT NULL,
      deletedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE settings (
      id TEXT PRIMARY KEY,
      scope TEXT NOT NULL,
      value TEXT NOT NULL,
      fileIds TEXT NOT NULL
    ) STRICT`,
    // An item can also hold a code set aside under an earlier secret, and keeps its codes while
    // it waits in Recently deleted.
    `CREATE TABLE codes (
      itemId TEXT NOT NULL,
      secretId TEXT NOT NULL,
      sealed TEXT NOT NULL,
      PRIMARY KEY (itemId, secretId)
    ) STRICT`,
  ],
];

export const databaseVersion = migrations.length;

/** Brings the database up to date. One from a newer version is left untouched. */
export async function migrate(database: Database): Promise<Outcome<void, 'newerDatabase'>> {
  const [row] = await database.query('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > databaseVersion) return refuse('newerDatabase');

  await database.query('PRAGMA foreign_keys = ON');
  // A code moved out of a note must not linger in the file's free pages.
  await database.query('PRAGMA secure_delete = ON');
  if (version < databaseVersion) {
    const steps = migrations.slice(version).flat();
    await database.transaction(
      [...steps, `PRAGMA user_version = ${databaseVersion}`].map((sql): Statement => [sql]),
    );
  }
  return ok();
}
