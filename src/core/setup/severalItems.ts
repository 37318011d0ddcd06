import type { Edit } from '../home/edit';
import { saveItems, type ItemProblem } from '../home/items';
import { containersOf } from '../home/places';
import type { Outcome } from '../outcome';

/** An item whose container moves too stays in it. Any other leaves its container. */
export function moveItems(
  edit: Edit,
  ids: readonly string[],
  roomId: string | null,
): Outcome<void, ItemProblem> {
  const moving = new Set(ids);
  const outermost = ids
    .flatMap((id) => edit.home.items.get(id) ?? [])
    .filter((item) => !containersOf(edit.home, item).some(({ id }) => moving.has(id)));
  return saveItems(
    edit,
    outermost.map(({ id }) => ({ id, roomId })),
  );
}

export function setInGuide(
  edit: Edit,
  ids: readonly string[],
  inGuide: boolean,
): Outcome<void, ItemProblem> {
  const changing = ids.filter((id) => edit.home.items.get(id)?.inGuide === !inGuide);
  return saveItems(
    edit,
    changing.map((id) => ({ id, inGuide })),
  );
}
