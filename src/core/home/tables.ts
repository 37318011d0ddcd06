// Moves records in and out of SQLite. Each table travels as one JSON text, because crossing to a
// worker or to native code costs more per value than SQLite's own work does.
import type { Database, Statement } from '../capabilities/database';
import type { Change, CodeChanges } from './edit';
import type { Home, SealedCode, TableName, Tables } from './types';

type Kind = 'plain' | 'boolean' | 'json';

const columns: { [Name in TableName]: Record<keyof Tables[Name], Kind> } = {
  rooms: {
    id: 'plain',
    name: 'plain',
    photos: 'json',
    scans: 'json',
    inGuide: 'boolean',
    sortOrder: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
  items: {
    id: 'plain',
    name: 'plain',
    alsoCalled: 'plain',
    roomId: 'plain',
    containerId: 'plain',
    whereText: 'plain',
    note: 'plain',
    hasCode: 'boolean',
    category: 'plain',
    inGuide: 'boolean',
    codeInGuide: 'boolean',
    photos: 'json',
    favourite: 'boolean',
    lentTo: 'plain',
    earlierPlaces: 'json',
    reminder: 'json',
    checkedAt: 'plain',
    importRef: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
  pins: {
    id: 'plain',
    roomId: 'plain',
    itemId: 'plain',
    viewId: 'plain',
    x: 'plain',
    y: 'plain',
    z: 'plain',
    label: 'plain',
    createdAt: 'plain',
  },
  deleted: {
    id: 'plain',
    room: 'json',
    items: 'json',
    pins: 'json',
    contentIds: 'json',
    deletedAt: 'plain',
  },
  settings: { id: 'plain', scope: 'plain', value: 'json', fileIds: 'json' },
};

export const tableNames = Object.keys(columns) as TableName[];

const asJson: Record<Kind, (column: string) => string> = {
  plain: (column) => column,
  boolean: (column) => `json(iif(${column}, 'true', 'false'))`,
  json: (column) => `json(${column})`,
};

async function readTable<Name extends TableName>(
  database: Database,
  table: Name,
): Promise<Map<string, Tables[Name]>> {
  const fields = Object.entries<Kind>(columns[table]).map(
    ([column, kind]) => `'${column}', ${asJson[kind](column)}`,
  );
  const [row] = await database.query(
    `SELECT json_group_array(json_object(${fields.join(', ')})) AS records FROM ${table}`,
  );
  const records: Tables[Name][] = JSON.parse(String(row?.records));
  return new Map(records.map((record) => [record.id, record]));
}

export async function readHome(database: Database): Promise<Home> {
  const [rooms, items, pins, deleted, settings] = await Promise.all([
    readTable(database, 'rooms'),
    readTable(database, 'items'),
    readTable(database, 'pins'),
    readTable(database, 'deleted'),
    readTable(database, 'settings'),
  ]);
  return { rooms, items, pins, deleted, settings };
}

const among = 'IN (SELECT value FROM json_each(?))';

export async function readCodes(
  database: Database,
  itemIds?: readonly string[],
): Promise<SealedCode[]> {
  const select = 'SELECT itemId, secretId, sealed FROM codes';
  const rows = itemIds
    ? await database.query(`${select} WHERE itemId ${among}`, [JSON.stringify(itemIds)])
    : await database.query(select);
  return rows as SealedCode[];
}

function upsert(table: TableName, records: readonly object[]): Statement {
  const entries = Object.entries<Kind>(columns[table]);
  const names = entries.map(([column]) => column);
  const values = entries.map(
    ([column, kind]) => `row.value ${kind === 'json' ? '->' : '->>'} '${column}'`,
  );
  const updates = names.slice(1).map((column) => `${column} = excluded.${column}`);
  return [
    `INSERT INTO ${table} (${names.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?) AS row WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`,
    [JSON.stringify(records)],
  ];
}

function codeStatements({ cleared, put }: CodeChanges): Statement[] {
  const statements: Statement[] = [];
  if (cleared.length > 0) {
    statements.push([`DELETE FROM codes WHERE itemId ${among}`, [JSON.stringify(cleared)]]);
  }
  if (put.length > 0) {
    statements.push([
      `INSERT OR REPLACE INTO codes (itemId, secretId, sealed)
       SELECT value ->> 'itemId', value ->> 'secretId', value ->> 'sealed' FROM json_each(?)`,
      [JSON.stringify(put)],
    ]);
  }
  return statements;
}

export function statementsFor({ after, touched, codes }: Change): Statement[] {
  const statements = codeStatements(codes);
  for (const table of tableNames) {
    const removed = touched[table].filter((id) => !after[table].has(id));
    const put = touched[table].flatMap((id): object | [] => after[table].get(id) ?? []);
    if (removed.length > 0) {
      statements.push([`DELETE FROM ${table} WHERE id ${among}`, [JSON.stringify(removed)]]);
    }
    if (put.length > 0) statements.push(upsert(table, put));
  }
  return statements;
}
