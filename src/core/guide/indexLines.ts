import { groupBy } from '../groupBy';
import { otherNames } from '../search/meaning';
import { byName, nameKey } from '../text';
import type { Entry } from './selection';

/** `name` is the entry's own, or another name that leads to it. */
export type IndexLine = { name: string; entry: Entry; isOtherName: boolean; needsRoom: boolean };

/** The vocabulary is all in lower case. */
const initials = /\b(?:[b-df-hj-np-tv-xz]{2,4}|ac|aed|co|gfci|hvac|id|ups|usb)\b/g;

const capitalised = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);

/** Two names that start alike stand together anyway, so one line serves for both. */
function startsAlike(a: string, b: string): boolean {
  const length = Math.min(4, a.length, b.length);
  return length > 0 && nameKey(a).slice(0, length) === nameKey(b).slice(0, length);
}

/** Other names are for things that a stranger needs in a hurry. For all, they double the paper. */
function commonNames({ name, category }: Entry, isShutoff: boolean): string[] {
  if (category === 'other' && !isShutoff) return [];
  return otherNames(name)
    .filter((other) => !startsAlike(other, name))
    .slice(0, isShutoff ? 3 : 1)
    .map((other) => other.replace(initials, (letters) => letters.toUpperCase()));
}

/** Every entry under its name and its other names, and each shutoff under its supply, A to Z. */
export async function indexLines(
  entries: readonly Entry[],
  supplies: ReadonlyMap<Entry, string>,
  pause: () => Promise<void>,
): Promise<IndexLine[]> {
  const namesakes = groupBy(entries, (entry) => nameKey(entry.name));
  const lines: IndexLine[] = [];
  for (const entry of entries) {
    await pause();
    const needsRoom = (namesakes.get(nameKey(entry.name))?.length ?? 0) > 1;
    lines.push({ name: entry.name, entry, isOtherName: false, needsRoom });

    const supply = supplies.get(entry);
    const names = [
      ...entry.alsoCalled.split(/[,;，、]/).map((name) => name.trim()),
      ...commonNames(entry, supply !== undefined).filter((name) => !namesakes.has(nameKey(name))),
    ];
    if (supply && ![entry.name, ...names].some((name) => startsAlike(name, supply))) {
      names.push(supply);
    }
    const seen = new Set(['', nameKey(entry.name)]);
    for (const name of names) {
      if (seen.has(nameKey(name))) continue;
      seen.add(nameKey(name));
      lines.push({ name: capitalised(name), entry, isOtherName: true, needsRoom });
    }
  }
  return lines.sort(byName);
}
