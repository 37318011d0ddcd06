import { groupBy } from '../groupBy';
import { otherNames } from '../search/meaning';
import { byName, nameKey } from '../text';
import type { Entry } from './selection';

/** `name` is the entry's own, or another name that leads to it. */
export type IndexLine = { name: string; entry: Entry; isOtherName: boolean; needsRoom: boolean };

const capitalised = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);
const firstWord = (name: string): string => nameKey(name).split(' ')[0] ?? '';

/** Other names are for things that a stranger needs in a hurry. For all, they double the paper. */
function commonNames({ name, category }: Entry): string[] {
  if (category === 'other') return [];
  const most = ['water', 'gas', 'electric'].includes(category) ? 2 : 1;
  return otherNames(name)
    .filter((other) => firstWord(other) !== firstWord(name))
    .slice(0, most);
}

/** Every entry under its name and its other names, A to Z. */
export async function indexLines(
  entries: readonly Entry[],
  pause: () => Promise<void>,
): Promise<IndexLine[]> {
  const namesakes = groupBy(entries, (entry) => nameKey(entry.name));
  const lines: IndexLine[] = [];
  for (const entry of entries) {
    await pause();
    const needsRoom = (namesakes.get(nameKey(entry.name))?.length ?? 0) > 1;
    lines.push({ name: entry.name, entry, isOtherName: false, needsRoom });
    const own = entry.alsoCalled.split(/[,;，、]/).map((name) => name.trim());
    const common = commonNames(entry).filter((name) => !namesakes.has(nameKey(name)));
    const seen = new Set(['', nameKey(entry.name)]);
    for (const name of [...own, ...common]) {
      if (seen.has(nameKey(name))) continue;
      seen.add(nameKey(name));
      lines.push({ name: capitalised(name), entry, isOtherName: true, needsRoom });
    }
  }
  return lines.sort(byName);
}
