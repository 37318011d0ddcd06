// Answers a typed question from the index.
import type { Item } from '../home/types';
import { Corrections } from './corrections';
import { TextMatcher, weights } from './matchText';
import { readingOf, type Reading } from './question';
import { Ranking } from './rank';
import { Scores, type Reason } from './scores';
import type { Entry, SearchIndex } from './searchIndex';
import { splitWords } from './words';

export type Hit = { item: Item; reason: Reason | null };

export type Results = {
  hits: Hit[];
  /** How many items match, which may be more than were asked for. */
  total: number;
  /** The home's words that matched as text, in the form that `splitWords` gives. */
  matchedWords: ReadonlySet<string>;
};

export type SearchOptions = { limit?: number; accepts?: (item: Item) => boolean };

/** Words past this many are ignored, so that a pasted page cannot freeze the screen. */
export const mostWords = 24;

/** The best few, by score and then by latest update, without sorting all the rest. */
function bestOf(
  slots: readonly number[],
  { values }: Scores,
  index: SearchIndex,
  limit: number,
): number[] {
  let finalists = slots;
  if (slots.length > limit) {
    const sorted = new Float32Array(slots.length);
    for (let at = 0; at < slots.length; at++) sorted[at] = values[slots[at] as number] as number;
    const least = sorted.sort()[slots.length - limit] as number;
    finalists = slots.filter((slot) => (values[slot] as number) >= least);
  }
  const newestFirst = (a: number, b: number): number => {
    const first = (index.entries[a] as Entry).item;
    const second = (index.entries[b] as Entry).item;
    if (first.updatedAt === second.updatedAt) return first.id < second.id ? -1 : 1;
    return first.updatedAt > second.updatedAt ? -1 : 1;
  };
  return [...finalists]
    .sort((a, b) => (values[b] as number) - (values[a] as number) || newestFirst(a, b))
    .slice(0, limit);
}

/** Each step is tried only while nothing has matched well. */
function scoreAll(index: SearchIndex, text: TextMatcher, asTyped: Reading): Scores {
  const scores = new Scores(index.entries.length);
  if (asTyped.terms.length === 0) return scores;
  const rank = (reading: Reading): Ranking => {
    const ranking = new Ranking(index, text, reading, scores);
    ranking.addMatches();
    return ranking;
  };
  const rankings = [rank(asTyped)];
  if (scores.best >= weights.name) return scores;

  const corrections = new Corrections(asTyped, index.words);
  const corrected = corrections.likelyReadings();
  rankings.push(...corrected.map(rank));
  if (scores.slots.length === 0) corrections.lastTryReadings().forEach(rank);
  if (scores.best < weights.category * (corrected[0]?.trust ?? 1)) {
    for (const ranking of rankings.slice(0, 2)) ranking.addNearMisses();
  }
  return scores;
}

export function search(
  index: SearchIndex,
  question: string,
  { limit = Infinity, accepts }: SearchOptions = {},
): Results {
  const words = splitWords(question).slice(0, mostWords);
  const text = new TextMatcher(index);
  const scores = scoreAll(index, text, readingOf(words, !/[\s?.!]$/.test(question)));
  const itemAt = (slot: number): Item => (index.entries[slot] as Entry).item;
  const slots = accepts ? scores.slots.filter((slot) => accepts(itemAt(slot))) : scores.slots;
  return {
    hits: bestOf(slots, scores, index, limit).map((slot) => ({
      item: itemAt(slot),
      reason: scores.reasons.get(slot) ?? null,
    })),
    total: slots.length,
    matchedWords: text.matched,
  };
}
