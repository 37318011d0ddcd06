// Works out what the misspelt and half-typed words of a question might have been.
import { fillers, negations, troubleWords } from './grammar';
import type { HomeWords, Word } from './homeWords';
import { isEnglish, sensesOf, spellingsStartingWith, vocabularySpellings } from './lexicon';
import { readingOf, type Reading, type Term } from './question';
import {
  longestSpelling,
  Spelling,
  SpellingList,
  unfinishedDistance,
  type Correction,
} from './spelling';
import { hasDigit, isUnspaced, singular } from './words';

/** A word in an item's name is likelier than one elsewhere, or one that only the vocabulary has. */
const extraCost = { elsewhere: 0.1, vocabulary: 0.3 };
const nearlyAsGood = 0.6;
const lastTryReach = 0.6;

let knownSpellings: SpellingList<Spelling> | undefined;

function nearInVocabulary(typed: Spelling, limit: number): Correction[] {
  if (!knownSpellings) {
    knownSpellings = new SpellingList();
    for (const word of vocabularySpellings) knownSpellings.add(new Spelling(word));
  }
  return knownSpellings.near(
    typed,
    limit,
    Math.min(4, Math.max(2, typed.text.length - 3)),
    () => true,
  );
}

function canBeMisspelt(text: string): boolean {
  if (text.length < 3 || text.length > longestSpelling || hasDigit(text) || isUnspaced(text))
    return false;
  return !fillers.has(text) && !negations.has(text) && !troubleWords.has(text);
}

function isRealWord({ text, stem }: Term): boolean {
  const bare = text.replace(/(...)(ing|ed)$/, '$1');
  return isEnglish(stem) || (bare !== text && (isEnglish(bare) || isEnglish(`${bare}e`)));
}

const limitFor = ({ text }: Term): number => Math.min(2.7, text.length * 0.33 - 0.15);
const reachFor = ({ text }: Term): number => Math.min(6, Math.max(2, text.length - 1));
const isInAName = (word: Word): boolean => word.inNames.length > 0;

function cheapest(found: Correction[], margin: number): Correction[] {
  found.sort((a, b) => a.cost - b.cost || (a.text < b.text ? -1 : 1));
  const least = found[0]?.cost ?? 0;
  return found.filter(({ cost }) => cost <= least + margin).slice(0, 5);
}

/** For a word that is no word at all: the nearest in the home or the vocabulary. */
function likelyCorrections(term: Term, words: HomeWords): Correction[] {
  const typed = new Spelling(term.text);
  const limit = limitFor(term);
  const found = words.spellings.near(typed, limit, reachFor(term), (word) => word.isInHome);
  for (const each of found) {
    if (!words.withStem(singular(each.text)).some(isInAName)) each.cost += extraCost.elsewhere;
  }
  if (term.isOpen && term.text.length > 4 && found.every(({ cost }) => cost > 1)) {
    for (const word of words.startingWith(term.text.slice(0, 2)).filter(isInAName)) {
      const cost =
        word.text.length > longestSpelling ? Infinity : unfinishedDistance(typed, word, 0.9);
      if (cost <= Math.min(limit, 1.3)) found.push({ text: word.text, cost });
    }
  }
  const best = Math.min(limit, ...found.map(({ cost }) => cost));
  for (const { text, cost } of best > 0.6
    ? nearInVocabulary(typed, Math.min(best, limit - 0.2, 1.7))
    : []) {
    if (!found.some((other) => other.text === text))
      found.push({ text, cost: cost + extraCost.vocabulary });
  }
  return cheapest(found, nearlyAsGood);
}

/** A real word is seldom a slip, and the name of a thing that the home lacks hardly ever is. */
function realWordLimit(term: Term, { terms }: Reading): number {
  const sense = sensesOf(term.stem)[0];
  if (!sense) return Math.min(limitFor(term), 1.2);
  const standsAlone = terms.filter(({ isNeeded }) => isNeeded).length === 1;
  return standsAlone && !sense.concept.fromWordNet ? 0 : 0.6;
}

/** What the doubtful words of one question might be, looked for in two rounds. */
export class Corrections {
  /** By word; undefined where the word is not in doubt. */
  private readonly likely: (Correction[] | undefined)[];

  constructor(
    private readonly asTyped: Reading,
    private readonly words: HomeWords,
  ) {
    this.likely = asTyped.terms.map((term, at) => {
      if (!this.isDoubtful(term, at)) return undefined;
      if (isRealWord(term) || (term.isOpen && words.startingWith(term.text).length > 0)) return [];
      const endings = term.isOpen ? spellingsStartingWith(term.text) : [];
      if (endings.length === 0) return likelyCorrections(term, words);
      // "The basement is floodi" needs no mending, only an ending.
      return at > 0 && endings.length <= 3 ? endings.map((text) => ({ text, cost: 0.3 })) : [];
    });
  }

  /** Readings with the words that are not words corrected. */
  likelyReadings(): Reading[] {
    return this.readingsOf(this.likely.map((corrections = []) => corrections));
  }

  /** For a question that found nothing: wilder spellings, and real words, as in "brake box". */
  lastTryReadings(): Reading[] {
    const options = this.asTyped.terms.map((term, at) => {
      const likely = this.likely[at];
      if (!likely) return [];
      const isReal = isRealWord(term);
      const nearest = likely[0]?.cost ?? Infinity;
      const isUnfinished = term.isOpen && spellingsStartingWith(term.text).length > 0;
      const limit = isReal
        ? realWordLimit(term, this.asTyped)
        : Math.min(
            limitFor(term) + (isUnfinished ? 0 : lastTryReach),
            isUnfinished ? 1.3 : nearest * 2,
          );
      if (limit === 0) return [];
      const reach = reachFor(term) + (isReal || isUnfinished ? 0 : 2);
      return cheapest(
        this.words.spellings.near(new Spelling(term.text), limit, reach, isInAName),
        1,
      );
    });
    // Of several real words, most likely only one is wrong.
    const oneAtATime = options.flatMap(([first], at) =>
      first
        ? this.read(options.map((_, other) => (other === at ? first : this.likely[other]?.[0])))
        : [],
    );
    return [...this.readingsOf(options), ...(oneAtATime.length > 1 ? oneAtATime.slice(0, 4) : [])];
  }

  private isDoubtful(term: Term, at: number): boolean {
    return (
      canBeMisspelt(term.text) &&
      this.words.withStem(term.stem).length === 0 &&
      !this.asTyped.phrases.some(({ start, end }) => end - start > 1 && start <= at && at < end)
    );
  }

  /** The likeliest correction of every word, then each runner-up in turn. */
  private readingsOf(options: readonly Correction[][]): Reading[] {
    const likeliest = options.map(([first]) => first);
    if (!likeliest.some(Boolean)) return [];
    const runnersUp = options.flatMap((corrections, at) =>
      corrections
        .slice(1)
        .map((other) => likeliest.map((first, word) => (word === at ? other : first))),
    );
    return [likeliest, ...runnersUp].slice(0, 6).map((choices) => this.read(choices));
  }

  private read(choices: readonly (Correction | undefined)[]): Reading {
    const { terms } = this.asTyped;
    const texts = terms.map(({ text }, at) => choices[at]?.text ?? text);
    const cost = choices.reduce((sum, choice) => sum + (choice?.cost ?? 0), 0);
    const isTyping = Boolean(terms.at(-1)?.isOpen) && !choices.at(-1);
    return {
      ...readingOf(texts, isTyping),
      trust: 0.85 / (1 + cost * 0.6),
      corrected: texts.join(' '),
    };
  }
}
