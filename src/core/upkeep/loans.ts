// A lent item keeps its place, pins and photos, since that is where it goes back to.
import type { Edit } from '../home/edit';
import { saveItem, type ItemProblem } from '../home/items';
import { ok, refuse, type Outcome } from '../outcome';
import { tidyLine } from '../text';
import { endedLoan } from './earlierPlaces';

function setBorrower(edit: Edit, itemId: string, lentTo: string): Outcome<void, ItemProblem> {
  const item = edit.home.items.get(itemId);
  if (!item) return refuse('itemGone');
  if (item.lentTo === lentTo) return ok();
  const earlierPlaces = [...endedLoan(edit, item), ...item.earlierPlaces];
  return saveItem(edit, { id: itemId, lentTo, earlierPlaces, checkedAt: edit.now });
}

export function lendItem(
  edit: Edit,
  itemId: string,
  borrower: string,
): Outcome<void, ItemProblem | 'borrowerMissing'> {
  const lentTo = tidyLine(borrower);
  return lentTo ? setBorrower(edit, itemId, lentTo) : refuse('borrowerMissing');
}

export function getItemBack(edit: Edit, itemId: string): Outcome<void, ItemProblem> {
  return setBorrower(edit, itemId, '');
}
