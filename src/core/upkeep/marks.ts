// Checks and favourites. Neither changes what the record says, so neither stamps `updatedAt`,
// which orders search results and tells that a guide is out of date.
import type { Edit } from '../home/edit';
import { hasRoomForFavourite } from '../home/items';
import type { Item } from '../home/types';
import { ok, refuse, type Outcome } from '../outcome';

type Marks = Partial<Pick<Item, 'checkedAt' | 'favourite' | 'reminder' | 'earlierPlaces'>>;

export function markItem(edit: Edit, itemId: string, marks: Marks): Outcome<void, 'itemGone'> {
  const item = edit.home.items.get(itemId);
  if (!item) return refuse('itemGone');
  edit.put('items', { ...item, ...marks });
  return ok();
}

export function markChecked(edit: Edit, itemId: string): Outcome<void, 'itemGone'> {
  return markItem(edit, itemId, { checkedAt: edit.now });
}

export function setFavourite(
  edit: Edit,
  itemId: string,
  favourite: boolean,
): Outcome<void, 'itemGone' | 'tooManyFavourites'> {
  const isNew = favourite && edit.home.items.get(itemId)?.favourite === false;
  if (isNew && !hasRoomForFavourite(edit.home)) return refuse('tooManyFavourites');
  return markItem(edit, itemId, { favourite });
}
