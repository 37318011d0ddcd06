// Finds the vocabulary's names in a run of words, for item names and questions alike.
import { fillers } from './grammar';
import { sensesOf, type Concept, type Sense } from './lexicon';
import { phraseKey } from './words';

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
    let start = Math.max(0, end - longestName);
    let phrase = phraseAt(tokens, start, end);
    while (start < end - 1 && (phrase.senses.length === 0 || joinsByChance(tokens, phrase))) {
      phrase = phraseAt(tokens, ++start, end);
    }
    phrases.unshift(phrase);
    end = start;
  }
  return phrases;
}

const nameKeys = new Map<Concept, readonly string[]>();

function keysOf(concept: Concept): readonly string[] {
  let keys = nameKeys.get(concept);
  if (!keys) {
    keys = concept.names.slice(0, 5).map((name) => phraseKey(name.split(/[ /-]/)));
    nameKeys.set(concept, keys);
  }
  return keys;
}

function sharesAncestor(a: Concept, b: Concept): boolean {
  for (const ancestor of a.ancestors.keys()) if (b.ancestors.has(ancestor)) return true;
  return false;
}

/** What two parts name together when one is put in other words: "dog meds" is "dog medicine". */
export function compoundOf(
  modifier: Pick<Phrase, 'key' | 'senses'>,
  head: Phrase,
): readonly Sense[] {
  const direct = sensesOf(modifier.key + head.key);
  if (direct.length > 0) return direct;
  for (const { concept } of head.senses) {
    for (const key of keysOf(concept)) {
      const senses = sensesOf(modifier.key + key);
      if (senses[0] && sharesAncestor(senses[0].concept, concept)) return senses;
    }
  }
  const modifierConcept = modifier.senses[0]?.concept;
  for (const key of modifierConcept ? keysOf(modifierConcept) : []) {
    const senses = sensesOf(key + head.key);
    if (senses[0] && !senses[0].concept.fromWordNet) return senses;
  }
  return direct;
}

/** The whole subject that a word stands for: "camping" for camping gear, "dog" for dog supplies. */
export function subjectOf({ key }: Phrase): readonly Sense[] {
  return sensesOf(`${key}stuff`);
}
