import { subYears } from 'date-fns/subYears';
import { groupBy } from '../groupBy';
import { roomsInOrder } from '../home/rooms';
import type { Home, Item, Room } from '../home/types';

/** A null room is "No room". */
export type Stop = { room: Room | null; items: Item[] };

/** The rooms with things not seen for a year. Editing a record is not seeing the thing. */
export function stopsToCheck(home: Pick<Home, 'items' | 'rooms'>, now: Date): Stop[] {
  const yearAgo = subYears(now, 1).toISOString();
  const unchecked = groupBy(
    [...home.items.values()].filter((item) => (item.checkedAt ?? item.createdAt) <= yearAgo),
    (item) => item.roomId,
  );
  return [...roomsInOrder(home), null].flatMap((room) => {
    const items = unchecked.get(room?.id ?? null);
    return items ? [{ room, items }] : [];
  });
}
