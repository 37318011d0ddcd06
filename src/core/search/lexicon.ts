// Reads the compiled vocabulary. A line is decoded only when a search first needs it.
import { categories, type Category } from '../home/types';
import { senseBits } from './senseBits';
import compiled from './vocabulary.generated.json';
import { phraseKey, splitWords } from './words';

/** One kind of thing, under all its names. */
export type Concept = {
  /** The first is its key in the vocabulary files. */
  names: readonly string[];
  label: string;
  category: Category;
  /** Itself and everything that it is a kind of, each with the number of steps up. */
  ancestors: ReadonlyMap<Concept, number>;
  secondBestIds: readonly number[];
  /** Only places list their kinds, since only they are looked for in free text. */
  placeKindIds: readonly number[];
  fromWordNet: boolean;
};

/** One meaning of a name, and how likely it is, from 0 to 1. */
export type Sense = { concept: Concept; weight: number };

/** A group's first parent is what it mainly is. The others count as this many steps away. */
export const sideStep = 4;

const groupLines = compiled.groups.split('\n');
const senseLines = compiled.senses.split(' ');
/** Sorted, so that names which start alike stand together. */
const keys = compiled.keys.split(' ');
const positions = new Map<string, number>();
keys.forEach((key, position) => positions.set(key, position));

const concepts = new Map<number, Concept>();
const decodedSenses = new Map<number, readonly Sense[]>();
const noSenses: readonly Sense[] = [];

export function idsIn(list = ''): number[] {
  return list ? list.split(',').map((id) => parseInt(id, 36)) : [];
}

export function conceptAt(id: number): Concept {
  const known = concepts.get(id);
  if (known) return known;
  const [nameList = '', parents, category, secondBest, kinds] = (groupLines[id] ?? '').split('|');
  const names = nameList.split(',');
  const ancestors = new Map<Concept, number>();
  const concept: Concept = {
    names,
    label: names[0] ?? '',
    category: (category && categories[Number(category)]) || 'other',
    ancestors,
    secondBestIds: idsIn(secondBest),
    placeKindIds: idsIn(kinds),
    fromWordNet: id >= compiled.firstFromWordNet,
  };
  ancestors.set(concept, 0);
  idsIn(parents).forEach((parent, order) => {
    const step = order === 0 ? 1 : sideStep;
    conceptAt(parent).ancestors.forEach((steps, ancestor) => {
      ancestors.set(ancestor, Math.min(steps + step, ancestors.get(ancestor) ?? Infinity));
    });
  });
  concepts.set(id, concept);
  return concept;
}

function decodeSenses(position: number, isPlural: boolean): Sense[] {
  const all = idsIn(senseLines[position]);
  // "Glasses" are first of all spectacles, and a "glass" never is.
  const fits = (code: number): boolean => Boolean(code & senseBits.plural) === isPlural;
  const fitting = all.filter(fits);
  const hasKey = fitting.some((code) => code & senseBits.key);
  const codes = isPlural || fitting.length === 0 ? all : fitting;
  return codes
    .map((code) => {
      const concept = conceptAt(Math.floor(code / senseBits.count));
      let weight = 1;
      if (!(code & senseBits.key) && codes.length > 1) weight = hasKey ? 0.8 : 0.92;
      if (code & senseBits.doubtful || concept.fromWordNet) weight = Math.min(weight, 0.86);
      if (!fits(code) && (hasKey || !isPlural)) weight *= 0.8;
      return { concept, weight };
    })
    .sort((a, b) => b.weight - a.weight);
}

function sensesAt(position: number, isPlural: boolean): readonly Sense[] {
  const slot = position * 2 + Number(isPlural);
  let senses = decodedSenses.get(slot);
  if (!senses) decodedSenses.set(slot, (senses = decodeSenses(position, isPlural)));
  return senses;
}

/** The meanings of a phrase key, likeliest first. */
export function sensesOf(key: string, isPlural = false): readonly Sense[] {
  const position = positions.get(key);
  return position === undefined ? noSenses : sensesAt(position, isPlural);
}

/** The concept that the vocabulary files list under this key. */
export function conceptNamed(name: string): Concept | undefined {
  const senses = sensesOf(phraseKey(splitWords(name)), true);
  return senses.find(({ concept }) => concept.label === name)?.concept;
}

const anyPerson = conceptNamed('person') as Concept;
const anyPlace = conceptNamed('part of the home') as Concept;

export function isPerson(concept: Concept): boolean {
  return concept.ancestors.has(anyPerson);
}

export function isPlace(concept: Concept): boolean {
  return concept.ancestors.has(anyPlace);
}

function firstAtOrAfter(sorted: readonly string[], text: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The meanings of names that start this way, or none if too many do for it to mean anything. */
export function sensesStartingWith(start: string, most: number): Sense[] {
  const first = firstAtOrAfter(keys, start);
  const end = firstAtOrAfter(keys, `${start}~`);
  const senses: Sense[] = [];
  if (end - first > most) return senses;
  for (let position = first; position < end; position++) senses.push(...sensesAt(position, true));
  return senses;
}

/** The single words of our own names and problems, sorted. */
export const vocabularySpellings = compiled.spellings.split(' ');

export function spellingsStartingWith(start: string): string[] {
  const indexOf = (text: string): number => firstAtOrAfter(vocabularySpellings, text);
  return vocabularySpellings.slice(indexOf(start), indexOf(`${start}~`));
}

const englishWords = compiled.englishWords.split(' ');

/** Whether this singular is a word in its own right, and so probably not a slip. */
export function isEnglish(word: string): boolean {
  return positions.has(word) || englishWords[firstAtOrAfter(englishWords, word)] === word;
}
