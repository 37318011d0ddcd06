// Keeps rooms, containers and pins in agreement.
import { groupBy } from '../groupBy';
import type { Edit } from './edit';
import type { Home, Item, Pin } from './types';

/** The containers that an item is in, innermost first. */
export function containersOf(home: Pick<Home, 'items'>, item: Item): Item[] {
  const containers: Item[] = [];
  let container = item.containerId ? home.items.get(item.containerId) : undefined;
  while (container) {
    containers.push(container);
    container = container.containerId ? home.items.get(container.containerId) : undefined;
  }
  return containers;
}

/** A pin stands on a photo or scan that its item's room still has. */
export function pinHasPlace(home: Pick<Home, 'items' | 'rooms'>, pin: Pin): boolean {
  const room = home.rooms.get(pin.roomId);
  if (!room || home.items.get(pin.itemId)?.roomId !== room.id) return false;
  return [...room.photos, ...room.scans].some((view) => view.id === pin.viewId);
}

export function dropStrandedPins(edit: Edit): void {
  for (const pin of [...edit.home.pins.values()]) {
    if (!pinHasPlace(edit.home, pin)) edit.remove('pins', pin.id);
  }
}

/** Takes along what is kept in items that changed room, and drops the pins left behind. */
export function followMovedItems(edit: Edit, movedIds: readonly string[]): void {
  if (movedIds.length === 0) return;
  const contents = groupBy(edit.home.items.values(), (item) => item.containerId);
  // A set's loop also visits what is added on the way.
  const containerIds = new Set(movedIds);
  for (const containerId of containerIds) {
    for (const { id } of contents.get(containerId) ?? []) containerIds.add(id);
  }
  for (const id of containerIds) {
    const item = edit.home.items.get(id);
    const outermost = item && containersOf(edit.home, item).at(-1);
    if (outermost && outermost.roomId !== item.roomId) {
      edit.put('items', { ...item, roomId: outermost.roomId, updatedAt: edit.now });
    }
  }
  dropStrandedPins(edit);
}
