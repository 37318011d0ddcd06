import * as v from 'valibot';
import type { Bytes } from '../capabilities/files';
import { pinHasPlace } from '../home/places';
import { tableNames } from '../home/tables';
import type { Item } from '../home/types';
import { byId, homeOf, type Records } from './records';
import { recordsSchema } from './recordSchemas';

/** Null unless the bytes are JSON of that shape. */
export function readJson<Value>(schema: v.GenericSchema<Value>, bytes: Bytes): Value | null {
  try {
    return v.parse(schema, JSON.parse(new TextDecoder().decode(bytes)), { abortEarly: true });
  } catch {
    return null;
  }
}

/** Null unless the bytes are a home that the app could have saved. */
export function readRecords(json: Bytes): Records | null {
  const parsed = readJson(recordsSchema, json);
  const records = parsed && withoutRepeatedItems(parsed);
  return records && holdsTogether(records) ? records : null;
}

/** An item of a deleted room can be saved again under its id. The copy in use is the one to keep. */
function withoutRepeatedItems(records: Records): Records {
  const seen = new Set(records.items.map(({ id }) => id));
  const isFirst = ({ id }: Item): boolean => seen.size < seen.add(id).size;
  const deleted = records.deleted
    .map((entry) => ({ ...entry, items: entry.items.filter(isFirst) }))
    .filter(({ room, items }) => room || items.length > 0);
  return { ...records, deleted };
}

function holdsTogether(records: Records): boolean {
  const home = homeOf(records);
  const hasPlace = ({ roomId, containerId }: Item): boolean =>
    (roomId === null || home.rooms.has(roomId)) &&
    (containerId === null || home.items.get(containerId)?.roomId === roomId);
  return (
    tableNames.every((table) => home[table].size === records[table].length) &&
    records.items.every(hasPlace) &&
    records.pins.every((pin) => pinHasPlace(home, pin)) &&
    !hasContainerLoop(byId([...records.items, ...records.deleted.flatMap(({ items }) => items)]))
  );
}

/** Walks outwards from each item, and stops at any that an earlier walk reached. */
function hasContainerLoop(items: ReadonlyMap<string, Item>): boolean {
  const reachedFrom = new Map<string, string>();
  for (const start of items.keys()) {
    let id: string | null = start;
    while (id !== null && !reachedFrom.has(id)) {
      reachedFrom.set(id, start);
      id = items.get(id)?.containerId ?? null;
    }
    if (id !== null && reachedFrom.get(id) === start) return true;
  }
  return false;
}
