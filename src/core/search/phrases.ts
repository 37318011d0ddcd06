// Finds the vocabulary's names in a run of words, for item names and questions alike.
import { fillers } from './grammar';
import { sensesOf, type Concept, type Sense } from './lexicon';
import { phraseKey, singular } from './words';

export type Token = { text: string; stem: string };

/** The words from `start` up to `end`, with their meanings if they have any. */
export type Phrase = { start: number; end: number; key: string; senses: readonly Sense[] };

const longestName = 5;

export function phraseAt(tokens: readonly Token[], start: number, end: number): Phrase {
  let key = '';
  for (let index = start; index < end; index++) key += tokens[index]?.stem;
  const last = tokens[end - 1];
  return { start, end, key, senses: sensesOf(key, last?.text !== last?.stem) };
}

/** "A corn" and "to ad" are not "acorn" and "toad". */
function joinsByChance(tokens: readonly Token[], { start, key, senses }: Phrase): boolean {
  const first = tokens[start]?.text ?? '';
  return fillers.has(first) && senses.some(({ concept }) => concept.names.includes(key));
}

/** Cuts words into the longest names, from the right, where English puts the thing itself. */
export function phrasesIn(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let end = tokens.length; end > 0;) {
    const last = tokens[end - 1] as Token;
    const isPlural = last.text !== last.stem;
    let key = last.stem;
    let longest: Phrase | undefined;
    for (let start = end - 2; start >= 0 && start >= end - longestName; start--) {
      key = (tokens[start] as Token).stem + key;
      const senses = sensesOf(key, isPlural);
      if (senses.length === 0) continue;
      const phrase = { start, end, key, senses };
      if (!joinsByChance(tokens, phrase)) longest = phrase;
    }
    longest ??= { start: end - 1, end, key: last.stem, senses: sensesOf(last.stem, isPlural) };
    phrases.push(longest);
    end = longest.start;
  }
  return phrases.reverse();
}

const nameKeys = new Map<Concept, readonly string[]>();
const betweenWords = /[ /-]/;
const keyOfName = (name: string): string =>
  betweenWords.test(name) ? phraseKey(name.split(betweenWords)) : singular(name);

function keysOf(concept: Concept): readonly string[] {
  let keys = nameKeys.get(concept);
  if (!keys) nameKeys.set(concept, (keys = concept.names.slice(0, 5).map(keyOfName)));
  return keys;
}

function sharesAncestor(a: Concept, b: Concept): boolean {
  return a.ancestors.some((ancestor) => b.ancestors.includes(ancestor));
}

/** What two parts name together when one is put in other words: "dog meds" is "dog medicine". */
export function compoundOf(
  modifier: Pick<Phrase, 'key' | 'senses'>,
  head: Phrase,
): readonly Sense[] {
  const direct = sensesOf(modifier.key + head.key);
  if (direct.length > 0) return direct;
  for (let order = 0; order < head.senses.length; order++) {
    const { concept } = head.senses[order] as Sense;
    const keys = keysOf(concept);
    for (let at = 0; at < keys.length; at++) {
      if (keys[at] === head.key) continue;
      const senses = sensesOf(modifier.key + keys[at]);
      if (senses.length > 0 && sharesAncestor((senses[0] as Sense).concept, concept)) return senses;
    }
  }
  if (modifier.senses.length === 0) return direct;
  const keys = keysOf((modifier.senses[0] as Sense).concept);
  for (let at = 0; at < keys.length; at++) {
    if (keys[at] === modifier.key) continue;
    const senses = sensesOf(keys[at] + head.key);
    if (senses.length > 0 && !(senses[0] as Sense).concept.fromWordNet) return senses;
  }
  return direct;
}

/** The whole subject that a word stands for: "camping" for camping gear, "dog" for dog supplies. */
export function subjectOf({ key }: Phrase): readonly Sense[] {
  return sensesOf(`${key}stuff`);
}
