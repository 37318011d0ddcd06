import { groupBy } from '../groupBy';
import { limits } from '../limits';
import { ok, refuse, type Outcome } from '../outcome';
import type { Edit } from './edit';
import { canHold, hasRoomForFavourite } from './items';
import { containersOf, pinHasPlace } from './places';
import type { Deleted, Item, Room, Timestamp } from './types';

const daysKept = 30;
const dayInMilliseconds = 24 * 60 * 60 * 1000;

/** How many more days something put aside at `since` is kept. */
export function daysLeft(since: Timestamp, now: Timestamp): number {
  const days = (Date.parse(now) - Date.parse(since)) / dayInMilliseconds;
  return Math.min(daysKept, Math.ceil(daysKept - days));
}

/** Moves items to Recently deleted, with their pins. What was kept in them stays. */
export function deleteItems(edit: Edit, ids: readonly string[]): Outcome<void, never> {
  const deleting = new Set(ids);
  const items = [...deleting].flatMap((id) => edit.home.items.get(id) ?? []);
  const pins = groupBy(edit.home.pins.values(), (pin) => pin.itemId);
  const contents = groupBy(edit.home.items.values(), (item) => item.containerId);

  for (const { id } of items) {
    const outer = (item: Item): string | null =>
      containersOf(edit.home, item).find((container) => !deleting.has(container.id))?.id ?? null;
    for (const item of contents.get(id) ?? []) {
      if (!deleting.has(item.id)) edit.put('items', { ...item, containerId: outer(item) });
    }
  }
  for (const item of items) {
    moveToDeleted(edit, {
      id: item.id,
      room: null,
      items: [item],
      pins: pins.get(item.id) ?? [],
      contentIds: (contents.get(item.id) ?? []).map(({ id }) => id),
    });
  }
  return ok();
}

/** Moves a room to Recently deleted. If its items move to "No room", its pins go for good. */
export function deleteRoom(
  edit: Edit,
  id: string,
  itemsFate: 'delete' | 'move',
): Outcome<void, 'roomGone'> {
  const room = edit.home.rooms.get(id);
  if (!room) return refuse('roomGone');
  const items = [...edit.home.items.values()].filter((item) => item.roomId === id);
  const pins = [...edit.home.pins.values()].filter((pin) => pin.roomId === id);

  for (const entry of [...edit.home.deleted.values()]) {
    if (entry.room || room.inGuide || entry.items[0]?.roomId !== id) continue;
    edit.put('deleted', { ...entry, items: entry.items.map((item) => outside(room, item)) });
  }
  if (itemsFate === 'delete') {
    moveToDeleted(edit, { id, room, items, pins, contentIds: [] });
  } else {
    for (const item of items) {
      edit.put('items', { ...outside(room, item), roomId: null, updatedAt: edit.now });
    }
    for (const pin of pins) edit.remove('pins', pin.id);
    moveToDeleted(edit, { id, room, items: [], pins: [], contentIds: [] });
  }
  return ok();
}

/** What a room kept out of the guide stays out when the room is gone. */
function outside(room: Room, item: Item): Item {
  return { ...item, inGuide: item.inGuide && room.inGuide };
}

function moveToDeleted(edit: Edit, entry: Omit<Deleted, 'deletedAt'>): void {
  if (entry.room) edit.remove('rooms', entry.room.id);
  for (const item of entry.items) edit.remove('items', item.id);
  for (const pin of entry.pins) edit.remove('pins', pin.id);
  edit.put('deleted', { ...entry, deletedAt: edit.now });
}

/** Brings an entry back, as near to its old place as the home still allows. */
export function putBack(
  edit: Edit,
  id: string,
): Outcome<void, 'itemGone' | 'tooManyItems' | 'tooManyRooms'> {
  const entry = edit.home.deleted.get(id);
  if (!entry) return refuse('itemGone');
  if (edit.home.items.size + entry.items.length > limits.items) return refuse('tooManyItems');
  if (entry.room && edit.home.rooms.size >= limits.rooms) return refuse('tooManyRooms');

  edit.remove('deleted', id);
  if (entry.room) edit.put('rooms', entry.room);
  for (const item of entry.items) {
    const favourite = item.favourite && hasRoomForFavourite(edit.home);
    // A room's items come back together, so their places still hold.
    const place = entry.room ? {} : survivingPlace(edit, item);
    edit.put('items', { ...item, ...place, favourite });
  }
  for (const pin of entry.pins) if (pinHasPlace(edit.home, pin)) edit.put('pins', pin);
  refill(edit, entry);
  return ok();
}

function survivingPlace({ home }: Edit, item: Item): Pick<Item, 'roomId' | 'containerId'> {
  const container = item.containerId ? home.items.get(item.containerId) : undefined;
  if (container) return { roomId: container.roomId, containerId: container.id };
  return {
    roomId: item.roomId && home.rooms.has(item.roomId) ? item.roomId : null,
    containerId: null,
  };
}

/** Puts a container's old contents back in it, unless they have since gone somewhere else. */
function refill(edit: Edit, { id, contentIds }: Deleted): void {
  const container = edit.home.items.get(id);
  if (!container) return;
  for (const contentId of contentIds) {
    const item = edit.home.items.get(contentId);
    const stayed = item?.roomId === container.roomId && item.containerId === container.containerId;
    if (stayed && canHold(edit.home, container, item.id)) {
      edit.put('items', { ...item, containerId: id });
    }
  }
}

/** Erases entries for good, with their codes. The store then erases their files. */
export function deleteNow(edit: Edit, ids: readonly string[]): Outcome<void, never> {
  for (const id of ids) {
    for (const item of edit.home.deleted.get(id)?.items ?? []) edit.clearCodes(item.id);
    edit.remove('deleted', id);
  }
  return ok();
}

export function deleteExpired(edit: Edit): Outcome<void, never> {
  const expired = [...edit.home.deleted.values()].filter(
    ({ deletedAt }) => daysLeft(deletedAt, edit.now) <= 0,
  );
  return deleteNow(
    edit,
    expired.map(({ id }) => id),
  );
}
