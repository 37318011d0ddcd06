import type { Edit } from '../home/edit';
import { saveItem, type ItemInput, type ItemProblem } from '../home/items';
import { containersOf } from '../home/places';
import { removePin } from '../home/roomViews';
import type { Home, Item, Photo, Pin } from '../home/types';
import { refuse, type Outcome } from '../outcome';
import { tidyText } from '../text';
import { endedLoan, leftPlace } from './earlierPlaces';

export type NewPlace = Pick<Item, 'whereText' | 'roomId' | 'containerId'> & {
  newPhotos: readonly Photo[];
};

export type Move = NewPlace & {
  /** The old photos that the person agreed to lose. */
  removedPhotoIds: readonly string[];
  /** The item's new code, where one was moved out of a where text. */
  code?: ItemInput['code'];
};

/** A move must say something, or it would only erase the place that was known. */
export function tellsNewPlace(item: Item, place: NewPlace): boolean {
  return (
    tidyText(place.whereText) !== '' ||
    place.newPhotos.length > 0 ||
    place.containerId !== null ||
    (place.roomId !== null && (place.roomId !== item.roomId || item.containerId !== null))
  );
}

/** The pins that a move makes wrong, even within one room: the item's and its contents'. */
export function pinsLeftBehind(home: Pick<Home, 'items' | 'pins'>, itemId: string): Pin[] {
  return [...home.pins.values()].filter((pin) => {
    const item = home.items.get(pin.itemId);
    return item && [item, ...containersOf(home, item)].some(({ id }) => id === itemId);
  });
}

/** Records a new place and keeps the old one. It also ends a loan, and counts as a check. */
export function moveItem(
  edit: Edit,
  itemId: string,
  move: Move,
): Outcome<void, ItemProblem | 'placeMissing'> {
  const item = edit.home.items.get(itemId);
  if (!item) return refuse('itemGone');
  if (!tellsNewPlace(item, move)) return refuse('placeMissing');

  for (const pin of pinsLeftBehind(edit.home, itemId)) removePin(edit, pin);
  const { whereText, containerId, code } = move;
  const container = edit.home.items.get(containerId ?? '');
  const roomId = container ? container.roomId : move.roomId;
  const keptPhotos = item.photos.filter(({ id }) => !move.removedPhotoIds.includes(id));
  return saveItem(edit, {
    id: itemId,
    whereText,
    roomId,
    containerId,
    code,
    photos: [...move.newPhotos, ...keptPhotos],
    lentTo: '',
    earlierPlaces: [
      ...endedLoan(edit, item),
      ...leftPlace(edit, item, roomId),
      ...item.earlierPlaces,
    ],
    checkedAt: edit.now,
  });
}

/** Whether an item has words, photos or pins that a move could contradict. */
export function hasPlaceToLeave(home: Pick<Home, 'items' | 'pins'>, item: Item): boolean {
  return (
    item.whereText !== '' || item.photos.length > 0 || pinsLeftBehind(home, item.id).length > 0
  );
}
