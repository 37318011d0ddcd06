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
  /** Itself, then everything that it is a kind of. */
  ancestors: readonly Concept[];
  /** The number of steps up to each of them. */
  steps: readonly number[];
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

const concepts = new Array<Concept | undefined>(groupLines.length);
const decodedSenses = new Array<readonly Sense[] | undefined>(keys.length * 2);
const noSenses: readonly Sense[] = [];
const noIds: readonly number[] = [];
const parseId = (id: string): number => parseInt(id, 36);

export function idsIn(list = ''): readonly number[] {
  if (list === '') return noIds;
  return list.includes(',') ? list.split(',').map(parseId) : [parseInt(list, 36)];
}

export function conceptAt(id: number): Concept {
  return (concepts[id] ??= decodeConcept(id));
}

function decodeConcept(id: number): Concept {
  const parts = (groupLines[id] as string).split('|');
  const names = (parts[0] as string).split(',');
  const ancestors: Concept[] = [];
  const steps = [0];
  const concept: Concept = {
    names,
    label: names[0] as string,
    category: (parts[2] && categories[Number(parts[2])]) || 'other',
    ancestors,
    steps,
    secondBestIds: parts[3] ? idsIn(parts[3]) : noIds,
    placeKindIds: parts[4] ? idsIn(parts[4]) : noIds,
    fromWordNet: id >= compiled.firstFromWordNet,
  };
  ancestors.push(concept);
  const parentIds = idsIn(parts[1]);
  for (let order = 0; order < parentIds.length; order++) {
    const parent = conceptAt(parentIds[order] as number);
    for (let at = 0; at < parent.ancestors.length; at++) {
      const ancestor = parent.ancestors[at] as Concept;
      const distance = (parent.steps[at] as number) + (order === 0 ? 1 : sideStep);
      const known = order === 0 ? -1 : ancestors.indexOf(ancestor);
      if (known < 0) steps[ancestors.push(ancestor) - 1] = distance;
      else if (distance < (steps[known] as number)) steps[known] = distance;
    }
  }
  return concept;
}

function senseOf(code: number, weight: number, share: number): Sense {
  const concept = conceptAt(Math.floor(code / senseBits.count));
  const isDoubtful = code & senseBits.doubtful || concept.fromWordNet;
  return { concept, weight: (isDoubtful && weight > 0.86 ? 0.86 : weight) * share };
}

function decodeSenses(position: number, isPlural: boolean): Sense[] {
  const all = idsIn(senseLines[position]);
  if (all.length > 1) return rankSenses(all, isPlural);
  const code = all[0] as number;
  return [senseOf(code, 1, code & senseBits.plural && !isPlural ? 0.8 : 1)];
}

function rankSenses(all: readonly number[], isPlural: boolean): Sense[] {
  // "Glasses" are first of all spectacles, and a "glass" never is.
  const fits = (code: number): boolean => Boolean(code & senseBits.plural) === isPlural;
  const fitting = all.filter(fits);
  const hasKey = fitting.some((code) => code & senseBits.key);
  const codes = isPlural || fitting.length === 0 ? all : fitting;
  return codes
    .map((code) => {
      const weight = code & senseBits.key || codes.length === 1 ? 1 : hasKey ? 0.8 : 0.92;
      return senseOf(code, weight, !fits(code) && (hasKey || !isPlural) ? 0.8 : 1);
    })
    .sort((a, b) => b.weight - a.weight);
}

function sensesAt(position: number, isPlural: boolean): readonly Sense[] {
  return (decodedSenses[position * 2 + (isPlural ? 1 : 0)] ??= decodeSenses(position, isPlural));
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
  return concept.ancestors.includes(anyPerson);
}

export function isPlace(concept: Concept): boolean {
  return concept.ancestors.includes(anyPlace);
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
