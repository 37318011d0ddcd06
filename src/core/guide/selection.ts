// Decides what a guide may tell. The layout sees only what leaves this file, never the home.
import { groupBy } from '../groupBy';
import { containersOf } from '../home/places';
import { noRoomInGuideSetting, roomsInOrder } from '../home/rooms';
import { readSetting } from '../home/settings';
import type { Home, Item, Pin, Room } from '../home/types';
import { guideAnswersSetting } from './choices';
import { maskCodes } from './maskCodes';

export type Entry = Pick<
  Item,
  'id' | 'name' | 'alsoCalled' | 'category' | 'whereText' | 'note' | 'lentTo' | 'photos' | 'hasCode'
> & {
  codeInGuide: boolean;
  roomName: string;
  /** Innermost first. */
  containers: readonly Pick<Item, 'name' | 'category'>[];
  pins: readonly Pin[];
  /** It is kept inside something that is left out, so nothing may tell where it is. */
  isPlaceWithheld: boolean;
};

export type Chapter = {
  place: Pick<Room, 'name' | 'photos' | 'scans'> | 'noRoom' | 'withheld';
  entries: readonly Entry[];
};

export function isRoomInGuide(home: Home, roomId: string | null): boolean {
  if (roomId === null) return readSetting(home, noRoomInGuideSetting);
  return home.rooms.get(roomId)?.inGuide ?? false;
}

export function itemsInGuide(home: Home): Item[] {
  return [...home.items.values()].filter(
    (item) => item.inGuide && isRoomInGuide(home, item.roomId),
  );
}

/** The rooms in their order, then "No room", then things whose place is withheld. */
export function selectChapters(home: Home): Chapter[] {
  const entryOf = entryMaker(home);
  const entries = itemsInGuide(home).map((item) => ({ roomId: item.roomId, entry: entryOf(item) }));
  const byPlace = groupBy(entries, ({ roomId, entry }) =>
    entry.isPlaceWithheld ? undefined : roomId,
  );
  const chapter = (place: Chapter['place'], key: string | null | undefined): Chapter => ({
    place,
    entries: (byPlace.get(key) ?? []).map(({ entry }) => entry),
  });
  return [
    ...roomsInOrder(home).map(({ id, name, photos, scans }) =>
      chapter({ name, photos, scans }, id),
    ),
    chapter('noRoom', null),
    chapter('withheld', undefined),
  ].filter(({ entries }) => entries.length > 0);
}

function entryMaker(home: Home): (item: Item) => Entry {
  const answers = readSetting(home, guideAnswersSetting);
  const photosLeftOut = new Set(answers.photosLeftOut);
  const codesMasked = new Set(answers.codesMasked);
  const pinsOf = groupBy(home.pins.values(), (pin) => pin.itemId);
  const printed = (item: Item, text: string): string =>
    codesMasked.has(item.id) ? maskCodes(text) : text;

  return (item) => {
    const path = containersOf(home, item);
    const firstHidden = path.findIndex((container) => !container.inGuide);
    const isPlaceWithheld = firstHidden >= 0;
    const containers = isPlaceWithheld ? path.slice(0, firstHidden) : path;
    const borrowed = [item, ...containers].find(({ lentTo }) => lentTo);
    const entry: Entry = {
      id: item.id,
      name: printed(item, item.name),
      alsoCalled: printed(item, item.alsoCalled),
      category: item.category,
      note: printed(item, item.note),
      hasCode: item.hasCode,
      codeInGuide: item.codeInGuide,
      lentTo: borrowed ? printed(borrowed, borrowed.lentTo) : '',
      containers: containers.map((container) => ({
        name: printed(container, container.name),
        category: container.category,
      })),
      isPlaceWithheld,
      roomName: '',
      whereText: '',
      photos: [],
      pins: [],
    };
    // The room, where text, photos and pins would each give the hidden container's place away.
    if (isPlaceWithheld) return entry;
    return {
      ...entry,
      roomName: (item.roomId && home.rooms.get(item.roomId)?.name) || '',
      whereText: printed(item, item.whereText),
      photos: photosLeftOut.has(item.id) ? [] : item.photos,
      pins: (pinsOf.get(item.id) ?? []).map((pin) => ({ ...pin, label: printed(item, pin.label) })),
    };
  };
}
