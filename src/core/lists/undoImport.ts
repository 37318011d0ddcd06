// Takes the last import back. What is needed for that waits in a kept file, so it survives a restart.
import type { GatePass } from '../codes/gate';
import { groupBy } from '../groupBy';
import type { Edit } from '../home/edit';
import { canHold, hasRoomForFavourite, saveItems } from '../home/items';
import { containersOf, pinHasPlace } from '../home/places';
import { deleteItems, deleteNow } from '../home/recentlyDeleted';
import { readSetting, writeSetting } from '../home/settings';
import type { HomeStore } from '../home/store';
import { keptPath } from '../home/storedFiles';
import type { Item, Pin, SealedCode, Timestamp } from '../home/types';
import { ok, refuse, type Outcome, type WriteProblem } from '../outcome';
import { lastImportSetting, type LastImport } from './lastImport';

type UndoRecord = {
  addedIds: string[];
  addedRoomIds: readonly string[];
  /** Items as they were before the import changed them. */
  earlierItems: Item[];
  lostPins: Pin[];
  /** Earlier items that were given a code, and what they had, still sealed. */
  recodedIds: string[];
  earlierCodes: SealedCode[];
};

/** Writes the record of an import that is about to be committed, and points to it in that commit. */
export async function recordImport(store: HomeStore, edit: Edit, fileId: string): Promise<void> {
  const { before, after, touched, codes } = edit.toChange();
  const recodedIds = codes.put.map(({ itemId }) => itemId).filter((id) => before.items.has(id));
  const record: UndoRecord = {
    addedIds: touched.items.filter((id) => !before.items.has(id)),
    addedRoomIds: touched.rooms,
    earlierItems: touched.items.flatMap((id) => before.items.get(id) ?? []),
    lostPins: touched.pins.flatMap((id) => (after.pins.has(id) ? [] : (before.pins.get(id) ?? []))),
    recodedIds,
    earlierCodes: await store.readCodes(recodedIds),
  };
  await store.device.files.write(
    keptPath(fileId),
    new TextEncoder().encode(JSON.stringify(record)),
  );
  writeSetting(edit, lastImportSetting, {
    fileId,
    at: edit.now,
    added: record.addedIds.length,
    changed: record.earlierItems.length,
    changedCodes: recodedIds.length > 0,
  });
}

export type UndoProblem = 'nothingToUndo' | 'gateClosed' | 'undoFailed' | WriteProblem;

/** What the person has changed since is theirs and stays; the result counts those items. */
export function undoImport(
  store: HomeStore,
  pass?: GatePass,
): Promise<Outcome<{ kept: number }, UndoProblem>> {
  return store.change<{ kept: number }, UndoProblem>(async (edit) => {
    const last = readSetting(edit.home, lastImportSetting);
    if (!last) return refuse('nothingToUndo');
    if (last.changedCodes && !pass) return refuse('gateClosed');
    const record = await readRecord(store, last);
    if (!record) return refuse('undoFailed');

    const restored = restoreEarlier(edit, record, last.at);
    if (!restored.ok) return restored;
    const keptAdded = removeAdded(edit, record, last.at);
    // Only now have the import's own favourites made room.
    for (const { id, favourite } of restored.value) {
      const item = favourite && edit.home.items.get(id);
      if (item && hasRoomForFavourite(edit.home)) edit.put('items', { ...item, favourite });
    }
    writeSetting(edit, lastImportSetting, null);
    const earlierLeft = record.earlierItems.filter(({ id }) => edit.home.items.has(id));
    return ok({ kept: earlierLeft.length - restored.value.length + keptAdded });
  });
}

async function readRecord(store: HomeStore, { fileId }: LastImport): Promise<UndoRecord | null> {
  try {
    return JSON.parse(new TextDecoder().decode(await store.device.files.read(keptPath(fileId))));
  } catch {
    return null;
  }
}

function restoreEarlier(
  edit: Edit,
  record: UndoRecord,
  at: Timestamp,
): Outcome<Item[], 'undoFailed'> {
  const untouched = record.earlierItems.filter(
    ({ id }) => edit.home.items.get(id)?.updatedAt === at,
  );
  const loose = untouched.map(({ hasCode, createdAt, updatedAt, ...item }) => ({
    ...item,
    roomId: item.roomId && edit.home.rooms.has(item.roomId) ? item.roomId : null,
    containerId: null,
    favourite: false,
  }));
  if (!saveItems(edit, loose).ok) return refuse('undoFailed');

  const recoded = new Set(record.recodedIds);
  const codes = groupBy(record.earlierCodes, ({ itemId }) => itemId);
  for (const earlier of untouched) {
    const { id } = earlier;
    const item = edit.home.items.get(id) ?? earlier;
    const container = edit.home.items.get(earlier.containerId ?? '');
    const fits = container?.roomId === item.roomId && canHold(edit.home, container, id);
    edit.put('items', {
      ...earlier,
      roomId: item.roomId,
      containerId: fits ? container.id : null,
      favourite: false,
    });
    if (!recoded.has(id)) continue;
    edit.clearCodes(id);
    for (const code of codes.get(id) ?? []) edit.putCode(code);
  }
  for (const pin of record.lostPins) if (pinHasPlace(edit.home, pin)) edit.put('pins', pin);
  return ok(untouched);
}

function removeAdded(edit: Edit, { addedIds, addedRoomIds }: UndoRecord, at: Timestamp): number {
  const pinned = new Set([...edit.home.pins.values()].map(({ itemId }) => itemId));
  const present = addedIds.flatMap((id) => edit.home.items.get(id) ?? []);
  const going = new Set(
    present.filter(({ id, updatedAt }) => updatedAt === at && !pinned.has(id)).map(({ id }) => id),
  );
  // A box stays if something that stays is kept in it.
  for (const item of edit.home.items.values()) {
    if (going.has(item.id)) continue;
    for (const { id } of containersOf(edit.home, item)) going.delete(id);
  }
  deleteItems(edit, [...going]);
  deleteNow(edit, [...going]);

  const inUse = new Set([...edit.home.items.values()].map(({ roomId }) => roomId));
  for (const id of addedRoomIds) {
    if (!inUse.has(id) && edit.home.rooms.get(id)?.updatedAt === at) edit.remove('rooms', id);
  }
  return present.length - going.size;
}
