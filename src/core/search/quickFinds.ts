// The lists behind the Water, Gas, Electric, Keys and Codes buttons.
import type { Home, Item } from '../home/types';
import { byName } from '../text';
import { conceptNamed, type Concept } from './lexicon';
import { forKinds } from './matchMeaning';
import type { Entry, SearchIndex } from './searchIndex';

export const quickSubjects = ['water', 'gas', 'electric', 'keys', 'codes'] as const;
export type QuickSubject = (typeof quickSubjects)[number];

/** Vocabulary keys: what someone in a hurry is after, what comes next, and the whole subject. */
const keysBySubject = {
  water: { main: ['water shutoff'], next: ['stopcock key', 'isolation valve'], all: 'plumbing' },
  gas: { main: ['gas shutoff'], next: ['gas wrench', 'gas meter'], all: 'gas supply' },
  electric: { main: ['main power switch', 'breaker panel'], next: ['gfci'], all: 'electrical' },
  keys: { main: ['house key', 'spare key'], next: ['key safe'], all: 'key' },
};

export type QuickFind = { items: Item[]; lacksMain: boolean };

export function quickFind(home: Home, index: SearchIndex, subject: QuickSubject): QuickFind {
  const all = [...home.items.values()];
  if (subject === 'codes') {
    return { items: all.filter(({ hasCode }) => hasCode).sort(byName), lacksMain: false };
  }
  const { main, next } = keysBySubject[subject];
  const leading = [...main, ...next];
  const ranks = new Map<Item, number>();
  for (const item of all) if (item.category === subject) ranks.set(item, leading.length);
  [...leading, keysBySubject[subject].all].forEach((key, order) => {
    forKinds(index, conceptNamed(key) as Concept, (slot, { role, weight }, steps) => {
      const { item } = index.entries[slot] as Entry;
      const isFiledElsewhere = item.category !== 'other' && item.category !== subject;
      if (role !== 'is' || weight < 0.85 || (isFiledElsewhere && order >= main.length)) return;
      // The main stopcock comes before the one in the street.
      const rank = order < leading.length ? order + Math.min(steps, 9) / 10 : order;
      ranks.set(item, Math.min(rank, ranks.get(item) ?? rank));
    });
  });
  const ranked = [...ranks].sort(([a, first], [b, second]) => first - second || byName(a, b));
  return {
    items: ranked.map(([item]) => item),
    lacksMain: (ranked[0]?.[1] ?? Infinity) >= main.length,
  };
}
