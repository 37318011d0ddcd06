// Takes a typed question apart.
import { tidyLine } from '../text';
import { fillers, placeWords, vagueNouns } from './grammar';
import { phrasesIn, type Phrase, type Token } from './phrases';
import { isUnspaced, singular, splitWords, wordSet } from './words';

export type Term = Token & {
  /** An item must account for every needed word. */
  isNeeded: boolean;
  /** It follows "in", "under" or the like. */
  isPlace: boolean;
  /** It may be only the start of a word. */
  isOpen: boolean;
};

/** One way to read a question. `trust` is 1 as typed, and less with each correction. */
export type Reading = { terms: Term[]; phrases: Phrase[]; trust: number; corrected: string | null };

const directions = wordSet('out up down away');
const neverNeeded = wordSet('a an the of and to for my');

export function readingOf(words: readonly string[], isTyping: boolean): Reading {
  let isPlace = false;
  const terms = words.map((text, index): Term => {
    const stem = singular(text);
    // "Out in the yard" and "up in the attic" say only where.
    const leadsToPlace =
      directions.has(text) &&
      words.slice(0, index).every((word) => fillers.has(word)) &&
      placeWords.has(words[index + 1] ?? '');
    const isSmall =
      leadsToPlace || fillers.has(text) || placeWords.has(text) || vagueNouns.has(stem);
    const isOpen = (isTyping && index === words.length - 1) || isUnspaced(text);
    const term = { text, stem, isNeeded: !isSmall, isPlace, isOpen };
    isPlace ||= placeWords.has(text);
    return term;
  });
  const phrases = phrasesIn(terms);
  for (const { start, end, key } of phrases) {
    for (const term of end - start > 1 ? terms.slice(start, end) : []) {
      // The first letter of "a/c" is no article.
      term.isNeeded =
        key.length < 3 ||
        (!neverNeeded.has(term.text) && !(vagueNouns.has(term.stem) && term === terms[end - 1]));
    }
  }
  // "Can" may be a can, and "the" may become "thermometer".
  const last = terms.at(-1);
  if (last && !terms.some((term) => term.isNeeded)) last.isNeeded = true;
  return { terms, phrases, trust: 1, corrected: null };
}

/** The thing in a question, as a name for a new item: "where is my kayak?" gives "Kayak". */
export function nameAskedFor(question: string): string {
  const words = tidyLine(question)
    .replace(/[?!.]+$/, '')
    .split(/\s+/);
  const start = words.findIndex((word) => !splitWords(word).every((part) => fillers.has(part)));
  const name = words.slice(Math.max(0, start)).join(' ');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
