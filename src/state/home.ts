import { atom, createStore, useAtomValue, useStore as useAtoms, type Atom } from 'jotai';
import { useCallback, useMemo } from 'react';
import type { Device } from '../core/device';
import { groupBy } from '../core/groupBy';
import { containersOf } from '../core/home/places';
import { roomsInOrder } from '../core/home/rooms';
import { readSetting, type Setting } from '../core/home/settings';
import type { HomeStore } from '../core/home/store';
import type { Home, Item, Room } from '../core/home/types';
import { byName } from '../core/text';

export type Atoms = ReturnType<typeof createStore>;

const noItems: readonly Item[] = [];

const openHomeAtom = atom<{ store: HomeStore; home: Home } | null>(null);

/** The atoms for an open home. They follow every commit. */
export function atomsFor(store: HomeStore): Atoms {
  const atoms = createStore();
  const follow = (): void => atoms.set(openHomeAtom, { store, home: store.home });
  follow();
  store.subscribe(follow);
  return atoms;
}

const openedAtom = atom((get) => {
  const opened = get(openHomeAtom);
  if (!opened) throw new Error('No home is open.');
  return opened;
});

export const storeAtom = atom((get) => get(openedAtom).store);
export const homeAtom = atom((get) => get(openedAtom).home);

// Derive from these rather than from the whole home, which changes with every setting.
export const itemsAtom = atom((get) => get(homeAtom).items);
export const roomsAtom = atom((get) => get(homeAtom).rooms);
export const pinsAtom = atom((get) => get(homeAtom).pins);
export const deletedAtom = atom((get) => get(homeAtom).deleted);
const settingsAtom = atom((get) => get(homeAtom).settings);

export const roomsInOrderAtom = atom((get) => roomsInOrder({ rooms: get(roomsAtom) }));

/** Items by room id, unsorted. Those in "No room" are under null. */
export const itemsByRoomAtom = atom((get) =>
  groupBy(get(itemsAtom).values(), (item) => item.roomId),
);

export const favouritesAtom = atom((get) =>
  [...get(itemsAtom).values()].filter((item) => item.favourite).sort(byName),
);

/** Each different where text, newest first, with its words ready to be searched. */
export const earlierWhereTextsAtom = atom((get) => {
  const texts = new Set([...get(itemsAtom).values()].map((item) => item.whereText).reverse());
  return [...texts].map((text) => ({ text, words: ` ${text.toLowerCase()}` }));
});

/** For changes, and for reading the home inside a handler. */
export function useStore(): HomeStore {
  return useAtoms().get(storeAtom);
}

export function useDevice(): Device {
  return useStore().device;
}

/** Renders again only when what `pick` returns changes. Keep `pick` stable. */
function usePicked<Source, Value>(source: Atom<Source>, pick: (source: Source) => Value): Value {
  return useAtomValue(useMemo(() => atom((get) => pick(get(source))), [source, pick]));
}

export function useItem(id: string | null | undefined): Item | undefined {
  return usePicked(
    itemsAtom,
    useCallback((items: Home['items']) => (id ? items.get(id) : undefined), [id]),
  );
}

export function useRoom(id: string | null | undefined): Room | undefined {
  return usePicked(
    roomsAtom,
    useCallback((rooms: Home['rooms']) => (id ? rooms.get(id) : undefined), [id]),
  );
}

export function useSetting<Value>(setting: Setting<Value>): Value {
  return usePicked(
    settingsAtom,
    useCallback((settings: Home['settings']) => readSetting({ settings }, setting), [setting]),
  );
}

/** A room's items from A to Z; null is "No room". */
export function useItemsInRoom(roomId: string | null): Item[] {
  const items = useAtomValue(itemsByRoomAtom).get(roomId);
  return useMemo(() => [...(items ?? [])].sort(byName), [items]);
}

/** The containers that an item is in, innermost first. */
export function useContainers(item: Item): readonly Item[] {
  return usePicked(
    itemsAtom,
    useCallback(
      (items: Home['items']) => (item.containerId ? containersOf({ items }, item) : noItems),
      [item],
    ),
  );
}
