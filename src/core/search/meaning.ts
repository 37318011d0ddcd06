// What the rest of the app asks of the vocabulary. It is large, so load this with `import()`.
import type { Category, Item } from '../home/types';
import type { Concept } from './lexicon';
import { meaningOfName } from './nameMeaning';
import { phraseKey, splitWords } from './words';

export type Utility = 'water' | 'gas' | 'electric';

/** What a name most likely is, best first. */
function conceptsOf(name: string, category?: Category): Concept[] {
  const links = meaningOfName(name, category).filter(({ role }) => role === 'is');
  const best = Math.max(...links.map(({ weight }) => weight));
  return links
    .filter(({ weight }) => weight >= best * 0.88)
    .sort((a, b) => b.concept.ancestors.length - a.concept.ancestors.length)
    .map(({ concept }) => concept);
}

function isKind(concept: Concept, key: string): boolean {
  return concept.ancestors.some(({ label }) => label === key);
}

export function guessCategory(name: string): Category {
  const subjects = meaningOfName(name).filter(({ role }) => role === 'belongs');
  if (subjects.some(({ concept }) => concept.category === 'pets')) return 'pets';
  return conceptsOf(name).find(({ category }) => category !== 'other')?.category ?? 'other';
}

/** A few common names for the same thing. None when the name could mean several things. */
export function otherNames(name: string): string[] {
  const concepts = conceptsOf(name);
  const [concept] = concepts;
  if (!concept || concepts.some((other) => !concept.ancestors.includes(other))) return [];
  const own = phraseKey(splitWords(name));
  return concept.names.slice(0, 3).filter((other) => !own.includes(phraseKey(splitWords(other))));
}

/** `key` is the first name of a group in the vocabulary files, such as "smoke alarm". */
export function isKindOf(name: string, key: string): boolean {
  return conceptsOf(name).some((concept) => isKind(concept, key));
}

const mainShutoffs: readonly (readonly [string, Utility])[] = [
  ['water shutoff', 'water'],
  ['gas shutoff', 'gas'],
  ['breaker panel', 'electric'],
  ['main power switch', 'electric'],
];

/** The supply that this item turns off for the whole home. */
export function shutoffOf(
  item: Pick<Item, 'name'> & Partial<Pick<Item, 'alsoCalled' | 'category'>>,
): Utility | null {
  const concepts = [item.name, item.alsoCalled ?? ''].flatMap((name) =>
    conceptsOf(name, item.category),
  );
  const found = mainShutoffs.find(([key]) => concepts.some((concept) => isKind(concept, key)));
  return found?.[1] ?? null;
}
