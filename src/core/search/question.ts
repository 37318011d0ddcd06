// Takes a typed question apart, and works out what its misspelt words might have been.
import { tidyLine } from '../text';
import { fillers, negations, placeWords, troubleWords, vagueNouns } from './grammar';
import type { HomeWords, Word } from './homeWords';
import { isEnglish, sensesOf, sensesStartingWith } from './lexicon';
import { phraseAt, phrasesIn, type Phrase, type Token } from './phrases';
import {
  longestSpelling,
  Spelling,
  SpellingList,
  unfinishedDistance,
  type Correction,
} from './spelling';
import compiled from './vocabulary.generated.json';
import { hasDigit, isUnspaced, singular, splitWords, wordSet } from './words';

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

const neverNeeded = wordSet('a an the of and to for my');

export function readingOf(words: readonly string[], isTyping: boolean): Reading {
  let isPlace = false;
  const terms = words.map((text, index): Term => {
    const stem = singular(text);
    const isSmall = fillers.has(text) || placeWords.has(text) || vagueNouns.has(stem);
    const isOpen = (isTyping && index === words.length - 1) || isUnspaced(text);
    const term = { text, stem, isNeeded: !isSmall, isPlace, isOpen };
    isPlace ||= placeWords.has(text);
    return term;
  });
  const phrases = phrasesIn(terms);
  for (const { start, end } of phrases) {
    for (const term of end - start > 1 ? terms.slice(start, end) : []) {
      term.isNeeded = !neverNeeded.has(term.text) && !vagueNouns.has(term.stem);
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

let vocabularySpellings: SpellingList<Spelling> | undefined;

function knownSpellings(): SpellingList<Spelling> {
  if (!vocabularySpellings) {
    vocabularySpellings = new SpellingList();
    for (const word of compiled.spellings.split(' ')) vocabularySpellings.add(new Spelling(word));
  }
  return vocabularySpellings;
}

const canBeMisspelt = (text: string): boolean =>
  text.length > 2 &&
  text.length <= longestSpelling &&
  !hasDigit(text) &&
  !isUnspaced(text) &&
  !fillers.has(text) &&
  !negations.has(text) &&
  !troubleWords.has(text);

export function isRealWord({ text, stem }: Token): boolean {
  const bare = text.replace(/(ing|ed)$/, '');
  return (
    isEnglish(stem) ||
    (bare !== text && bare.length > 2 && (isEnglish(bare) || isEnglish(`${bare}e`)))
  );
}

/** A word that the home has is likelier than one that only the vocabulary has. */
const [elsewhereCost, vocabularyCost, nearlyAsGood, lastTryExtra] = [0.1, 0.3, 0.6, 0.6];

function correctionsOf(
  term: Term,
  words: HomeWords,
  limit: number,
  isReal: boolean,
  isLastTry: boolean,
): Correction[] {
  const typed = new Spelling(term.text);
  const reach = Math.min(6, Math.max(2, term.text.length - 1)) + (isLastTry && !isReal ? 2 : 0);
  const accepts = (word: Word): boolean => (isReal ? word.inNames.length > 0 : word.isInHome);
  const found = words.spellings.near(typed, limit, reach, accepts);
  for (const correction of found) {
    const isName = words
      .withStem(singular(correction.text))
      .some((word) => word.inNames.length > 0);
    if (!isName) correction.cost += elsewhereCost;
  }
  if (term.isOpen && term.text.length > 4 && !isReal && found.every(({ cost }) => cost > 1)) {
    for (const word of words.startingWith(term.text.slice(0, 2))) {
      if (word.inNames.length === 0 || word.text.length > longestSpelling) continue;
      const cost = unfinishedDistance(typed, word, 0.9);
      if (cost <= Math.min(limit, 1.3)) found.push({ text: word.text, cost });
    }
  }
  const best = Math.min(limit, ...found.map(({ cost }) => cost));
  if (!isReal && best > 0.6) {
    const known = knownSpellings().near(
      typed,
      Math.min(best, limit - 0.2),
      Math.min(4, reach),
      () => true,
    );
    for (const { text, cost } of known) {
      if (!found.some((other) => other.text === text))
        found.push({ text, cost: cost + vocabularyCost });
    }
  }
  found.sort((a, b) => a.cost - b.cost || (a.text < b.text ? -1 : 1));
  const least = found[0]?.cost ?? 0;
  const worst = least + nearlyAsGood + (isLastTry ? Math.max(0, least - 0.7) : 0);
  return found.filter(({ cost }) => cost <= worst).slice(0, 5);
}

function limitFor(term: Term, reading: Reading, isReal: boolean): number {
  const limit = Math.min(2.7, term.text.length * 0.33 - 0.15);
  if (!isReal) return limit;
  // A real word is seldom a slip, and the name of a thing that the home lacks hardly ever is.
  const sense = sensesOf(term.stem)[0];
  if (!sense) return Math.min(limit, 1.2);
  const standsAlone = reading.terms.filter(({ isNeeded }) => isNeeded).length === 1;
  return standsAlone && !sense.concept.fromWordNet ? 0 : 0.6;
}

/**
 * Readings with the unknown words corrected. `isLastTry` is for a question that found
 * nothing: it reaches further, and also corrects real words such as "brake" in "brake box".
 */
export function correctedReadings(
  asTyped: Reading,
  words: HomeWords,
  isLastTry: boolean,
): Reading[] {
  const { terms, phrases } = asTyped;
  const options = terms.map((term, index): Correction[] => {
    if (!canBeMisspelt(term.text) || words.withStem(term.stem).length > 0) return [];
    if (phrases.some(({ start, end }) => end - start > 1 && start <= index && index < end))
      return [];
    const isReal = isRealWord(term);
    const isUnfinished =
      term.isOpen &&
      !isReal &&
      (words.startingWith(term.text).length > 0 ||
        sensesStartingWith(phraseAt(terms, index, index + 1).key, Infinity).length > 0);
    const isSurelyWrong = !isReal && !isUnfinished;
    if (!isSurelyWrong && !isLastTry) return [];
    const limit = limitFor(term, asTyped, isReal) + (isSurelyWrong && isLastTry ? lastTryExtra : 0);
    return limit > 0 ? correctionsOf(term, words, limit, isReal, isLastTry) : [];
  });

  const read = (choices: readonly (Correction | undefined)[]): Reading => {
    const texts = terms.map(({ text }, index) => choices[index]?.text ?? text);
    const cost = choices.reduce((sum, choice) => sum + (choice?.cost ?? 0), 0);
    const isTyping = Boolean(terms.at(-1)?.isOpen) && !choices.at(-1);
    return {
      ...readingOf(texts, isTyping),
      trust: 0.85 / (1 + cost * 0.6),
      corrected: texts.join(' '),
    };
  };
  const likeliest = options.map(([first]) => first);
  const readings = likeliest.some(Boolean) ? [read(likeliest)] : [];
  options.forEach((corrections, index) => {
    for (const correction of corrections.filter((other) => other !== likeliest[index])) {
      readings.push(read(likeliest.map((first, at) => (at === index ? correction : first))));
    }
    // Of several real words, most likely only one is wrong.
    if (isLastTry && corrections[0] && likeliest.filter(Boolean).length > 1) {
      readings.push(read(likeliest.map((first, at) => (at === index ? first : undefined))));
    }
  });
  return readings.slice(0, 8);
}
