// What a row changes in an item that is already there.
import type { ItemFields } from '../home/items';
import type { Item } from '../home/types';
import { limits } from '../limits';
import { isLongerThan, nameKey } from '../text';
import { importRefOf, type Candidate, type Match } from './matching';
import type { PlannedRooms } from './plannedRooms';
import type { Problem } from './problems';

function withLines(note: string, lines: string): string {
  const has = new Set(note.split('\n').map(nameKey));
  const added = lines.split('\n').filter((line) => !has.has(nameKey(line)));
  return [note, ...added].join('\n').trim();
}

/** With an id, the row is right. Matched only by name, it fills gaps and overwrites no text. */
export function changesFor(
  candidate: Candidate,
  { item, by }: Match,
  rooms: PlannedRooms,
  problems: Problem[],
): Partial<ItemFields> {
  const { entry } = candidate;
  if (by === 'fingerprint') return {};
  const wanted: Partial<ItemFields> = { ...entry.fields };
  if (by === 'id' && entry.room !== undefined) wanted.roomId = rooms.idFor(entry, item.roomId);
  const addLines: string[] = [];
  if (by === 'name') {
    for (const field of ['name', 'whereText', 'alsoCalled', 'lentTo'] as const) {
      const text = wanted[field];
      if (!item[field] || text === undefined) continue;
      if (text && nameKey(text) !== nameKey(item[field])) addLines.push(text);
      wanted[field] = item[field];
    }
    wanted.reminder ??= item.reminder;
    wanted.checkedAt ??= item.checkedAt;
  }
  if (by === 'name' || !entry.hasWholeNote) {
    const note = withLines(item.note, [wanted.note ?? '', ...addLines].join('\n').trim());
    const fits = !isLongerThan(note, limits.note);
    if (!fits) problems.push({ ...entry.place, kind: 'noteCut' });
    wanted.note = fits ? note : item.note;
  }
  const changed = Object.entries(wanted).filter(
    ([field, value]) => !isSame(value, item[field as keyof Item]),
  );
  const remembersRow = changed.length > 0 && entry.ownId !== item.id;
  return {
    ...Object.fromEntries(changed),
    ...(remembersRow && { importRef: importRefOf(candidate) }),
  };
}

function isSame(a: unknown, b: unknown): boolean {
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return a === b;
  return Object.entries(a).every(([key, value]) => value === b[key as keyof typeof b]);
}
