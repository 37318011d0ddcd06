import type { Edit } from '../home/edit';
import type { EarlierPlace, Item } from '../home/types';
import type { Outcome } from '../outcome';
import { markItem } from './marks';

const nowhere = { whereText: '', roomName: '', containerName: '', lentTo: '' };

/** The entry for a loan that ends now. None if the item is not lent. */
export function endedLoan({ now }: Edit, { lentTo }: Item): EarlierPlace[] {
  return lentTo ? [{ ...nowhere, lentTo, until: now }] : [];
}

/** The entry for the place that an item leaves now. None if that says nothing new. */
export function leftPlace(
  { home, now }: Edit,
  item: Item,
  newRoomId: string | null,
): EarlierPlace[] {
  const leavesRoom = item.roomId !== null && item.roomId !== newRoomId;
  if (!item.whereText && !item.containerId && !leavesRoom) return [];
  const place = {
    ...nowhere,
    whereText: item.whereText,
    roomName: home.rooms.get(item.roomId ?? '')?.name ?? '',
    containerName: home.items.get(item.containerId ?? '')?.name ?? '',
    until: now,
  };
  return [place];
}

export function forgetEarlierPlaces(edit: Edit, itemId: string): Outcome<void, 'itemGone'> {
  return markItem(edit, itemId, { earlierPlaces: [] });
}

/** Shorter ones are more likely a shelf's number. */
const shortestCode = 3;

/** Takes codes that have gone into the code field out of an item's earlier places. */
export function hideCodesInEarlierPlaces(
  edit: Edit,
  itemId: string,
  codes: readonly string[],
): void {
  const places = edit.home.items.get(itemId)?.earlierPlaces ?? [];
  const escaped = codes
    .filter((code) => code.length >= shortestCode)
    .sort((a, b) => b.length - a.length)
    .map((code) => code.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&'));
  if (places.length === 0 || escaped.length === 0) return;
  const pattern = new RegExp(`(?<![A-Za-z\\d])(?:${escaped.join('|')})(?![A-Za-z\\d])`, 'g');
  const hide = (text: string): string => text.replace(pattern, '…');
  const earlierPlaces = places.map((place) => ({
    ...place,
    whereText: hide(place.whereText),
    containerName: hide(place.containerName),
    lentTo: hide(place.lentTo),
  }));
  markItem(edit, itemId, { earlierPlaces });
}
