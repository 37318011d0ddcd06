// Turns "Kept in" cells into links between items.
import { groupBy } from '../groupBy';
import type { Home } from '../home/types';
import { limits } from '../limits';
import { isLongerThan, nameKey } from '../text';
import { ownHeadings } from './headings';
import { idOf, readImportRef } from './matching';
import { pacedForEach } from '../pace';
import type { PlannedRow } from './plan';
import type { Problem } from './problems';

type Thing = { id: string; name: string; roomId: string | null; containerId: string | null };

/** Deeper than any real home, and it keeps the search for loops short. */
const deepest = 50;

/** Every item as the plan would leave it, by id and by its id in a list. */
function thingsAfter(home: Home, rows: readonly PlannedRow[]): Map<string, Thing> {
  const things = new Map<string, Thing>();
  const add = (listId: string, { id, name, roomId, containerId }: Thing): void => {
    const thing = { id, name, roomId, containerId };
    things.set(id, thing);
    if (listId) things.set(`#${listId}`, thing);
  };
  for (const item of home.items.values()) add(readImportRef(item).id, item);
  for (const { id, entry, earlier, fields } of rows) {
    add(idOf(entry), { id, name: '', roomId: null, containerId: null, ...earlier, ...fields });
  }
  return things;
}

/** Sets `containerId` in the rows that name a container, or that took theirs away. */
export async function linkContainers(
  home: Home,
  allRows: readonly PlannedRow[],
  rows: readonly PlannedRow[],
  problems: Problem[],
): Promise<void> {
  const speaking = rows.filter(({ entry, earlier }) =>
    entry.container === '' ? earlier?.containerId : entry.container,
  );
  if (speaking.length === 0) return;
  const things = thingsAfter(home, allRows);
  const byId = (id: string | null): Thing | undefined => things.get(id ?? '');
  const all = [...things].flatMap(([key, thing]) => (key === thing.id ? thing : []));
  const byName = groupBy(all, ({ name }) => nameKey(name));
  const byPlace = groupBy(all, ({ name, roomId }) => `${roomId} ${nameKey(name)}`);

  const find = (text: string, thing: Thing, anyRoom: boolean): Thing | undefined => {
    const id = /(?:^| )#([^#]+)$/.exec(text)?.[1] ?? '';
    const named = anyRoom
      ? byName.get(nameKey(text))
      : byPlace.get(`${thing.roomId} ${nameKey(text)}`);
    const found = named?.length === 1 ? named[0] : (things.get(`#${id}`) ?? things.get(id));
    return found && (anyRoom || found.roomId === thing.roomId) ? byId(found.id) : undefined;
  };
  const canHold = (container: Thing, thing: Thing): boolean => {
    let outer: Thing | undefined = container;
    for (let depth = 0; outer && depth < deepest; depth++) {
      if (outer === thing) return false;
      outer = byId(outer.containerId);
    }
    return !outer;
  };

  for (const { id } of speaking) Object.assign(byId(id) ?? {}, { containerId: null });
  await pacedForEach(speaking, undefined, ({ id, entry, earlier, fields }) => {
    const thing = byId(id);
    if (!thing) return;
    const container = entry.container
      ? find(entry.container, thing, entry.room === undefined)
      : undefined;
    if (container && canHold(container, thing)) thing.containerId = container.id;
    else if (entry.container) {
      problems.push({ ...entry.place, kind: 'containerNotFound' });
      const note = fields.note ?? earlier?.note ?? '';
      const line = `${ownHeadings.container}: ${entry.container}`;
      const longer = `${note}\n${line}`.trim();
      if (!note.includes(line) && !isLongerThan(longer, limits.note)) fields.note = longer;
    }
    if (thing.containerId !== (earlier?.containerId ?? null) || 'roomId' in fields) {
      fields.containerId = thing.containerId;
    }
  });
}
