// A home as plain lists: what a backup holds, and what a restore puts in place.
import type { Edit } from '../home/edit';
import type { HomeStore } from '../home/store';
import { tableNames } from '../home/tables';
import type { Home, SealedCode, TableName, Tables } from '../home/types';

export type Records = { [Name in TableName]: readonly Tables[Name][] } & {
  codes: readonly SealedCode[];
};

/** Call it inside a change, so that the codes belong to the same moment as the rest. */
export async function recordsOf(store: HomeStore, home: Home): Promise<Records> {
  return {
    rooms: [...home.rooms.values()],
    items: [...home.items.values()],
    pins: [...home.pins.values()],
    deleted: [...home.deleted.values()],
    settings: [...home.settings.values()].filter(({ scope }) => scope === 'home'),
    codes: await store.readCodes(),
  };
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function homeOf({ rooms, items, pins, deleted, settings }: Records): Home {
  return {
    rooms: byId(rooms),
    items: byId(items),
    pins: byId(pins),
    deleted: byId(deleted),
    settings: byId(settings),
  };
}

/** Replaces the home's records. This device's own settings stay, whatever `next` holds. */
export function replaceRecords(edit: Edit, current: Records, next: Records): void {
  for (const table of tableNames) for (const { id } of current[table]) edit.remove(table, id);
  for (const { itemId } of current.codes) edit.clearCodes(itemId);
  for (const table of tableNames) {
    for (const record of next[table]) {
      if (!edit.home[table].has(record.id)) edit.put(table, record);
    }
  }
  for (const code of next.codes) edit.putCode(code);
}
