// What to do about photos and scans that a backup has lost.
import { pinHasPlace } from '../home/places';
import type { Item, Room } from '../home/types';
import { homeOf, type Records } from './records';

/** An item or room, by name, and how many of its photos or scans are lost. */
export type Loss = { name: string; files: number };

export function lossesIn(records: Records, lostIds: ReadonlySet<string>): Loss[] {
  const owners = [
    ...records.items,
    ...records.rooms,
    ...records.deleted.flatMap(({ room, items }) => [...(room ? [room] : []), ...items]),
  ];
  return owners.flatMap((owner) => {
    const views = [...owner.photos, ...('scans' in owner ? owner.scans : [])];
    const files = views.filter(({ id }) => lostIds.has(id)).length;
    return files > 0 ? [{ name: owner.name, files }] : [];
  });
}

/** The same home without the lost photos and scans, or the pins that stood on them. */
export function withoutFiles(records: Records, lostIds: ReadonlySet<string>): Records {
  if (lostIds.size === 0) return records;
  const isKept = ({ id }: { id: string }): boolean => !lostIds.has(id);
  const item = (record: Item): Item => ({ ...record, photos: record.photos.filter(isKept) });
  const room = (record: Room): Room => ({
    ...record,
    photos: record.photos.filter(isKept),
    scans: record.scans.filter(isKept),
  });
  const rest: Records = {
    ...records,
    items: records.items.map(item),
    rooms: records.rooms.map(room),
    deleted: records.deleted.map((entry) => ({
      ...entry,
      room: entry.room && room(entry.room),
      items: entry.items.map(item),
    })),
  };
  const home = homeOf(rest);
  return { ...rest, pins: rest.pins.filter((pin) => pinHasPlace(home, pin)) };
}
