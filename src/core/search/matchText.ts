// Scores the items whose own text has a word.
import { fillers } from './grammar';
import { placeField, slotOf, fieldCount, type Word } from './homeWords';
import { conceptAt, isPlace, sensesOf, type Concept } from './lexicon';
import type { Term } from './question';
import type { Reason, Scores } from './scores';
import type { Entry, SearchIndex } from './searchIndex';
import { hasDigit, isUnspaced, root, singular, splitWords } from './words';

/** A word in a name counts in full only when it is what the item is, which meaning tells. */
export const weights = { name: 5, inName: 3.3, category: 3, place: 2, note: 1, earlier: 0.5 };
const fieldWeights = [weights.place, weights.note, weights.earlier];
/** After "in" or "under", a place counts for more than a name. */
const placeFirstWeights = [weights.name, weights.note, weights.earlier];

export class TextMatcher {
  /** The home's words that were matched as typed, for highlighting. */
  readonly matched = new Set<string>();

  constructor(private readonly index: SearchIndex) {}

  /** The word itself, then longer words and other forms of it. */
  matchTerm(term: Term, scores: Scores, isThing: boolean): void {
    const { words } = this.index;
    const { text, stem } = term;
    const isSmall = fillers.has(text);
    for (const word of words.withStem(stem)) {
      this.matchWord(word, term, scores, word.text === text ? 1 : 0.98, isSmall);
    }
    const isOpen = term.isOpen || (!isThing && text.length > 2 && scores.slots.length === 0);
    if (isOpen && !(hasDigit(text) && scores.slots.length > 0)) {
      const isWhole = isUnspaced(text);
      if (isWhole) this.matched.add(text.charAt(0));
      const namesOnly = !isWhole && (isThing || isSmall || text.length < 3 || hasDigit(text));
      for (const word of words.startingWith(text)) {
        const share = (isThing ? 0.5 : 0.75) + (0.15 * text.length) / word.text.length;
        if (word.stem !== stem) this.matchWord(word, term, scores, isWhole ? 1 : share, namesOnly);
      }
    }
    if (isSmall || (text.length < 3 && !hasDigit(text))) return;
    if ((!isThing || text.endsWith('ing')) && !hasDigit(text)) {
      for (const word of this.familyOf(text)) this.matchWord(word, term, scores, 0.8, isThing);
    }
    if (scores.best < weights.inName) this.matchSplit(term, scores);
  }

  /** "Check book" finds "checkbook". */
  matchJoined(terms: readonly Term[], scores: readonly Scores[]): void {
    const stem = singular(terms.map(({ text }) => text).join(''));
    for (const word of this.index.words.withStem(stem)) {
      terms.forEach((term, at) => this.matchWord(word, term, scores[at] as Scores, 1));
    }
  }

  /** Words that stand side by side in an item, as they do in the question, count for more. */
  matchSideBySide(terms: readonly Term[], scores: readonly Scores[]): void {
    const stems = terms.map(({ stem }) => stem);
    const byField = terms.at(-1)?.isPlace ? placeFirstWeights : fieldWeights;
    this.forRun(stems, (slot, field) => {
      const weight = field === undefined ? weights.inName : (byField[field] as number);
      for (const each of scores) each.raise(slot, weight * 1.15);
    });
  }

  /** Looks for a concept's other names in places and notes: "loft" finds what is in the attic. */
  matchOtherNames(concept: Concept, term: Term, scores: readonly Scores[], share: number): void {
    const byField = term.isPlace ? placeFirstWeights : fieldWeights;
    for (const { stems, name, namesPlace } of textNamesOf(concept)) {
      const reason: Reason = { kind: 'related', term: name };
      this.forRun(stems, (slot, field) => {
        if (field === undefined || (namesPlace && field !== placeField)) return;
        for (const each of scores) each.raise(slot, (byField[field] as number) * share, reason);
      });
    }
  }

  private matchWord(
    word: Word,
    term: Term,
    scores: Scores,
    share: number,
    namesOnly = false,
  ): void {
    const { inNames, elsewhere } = word;
    this.matched.add(word.text);
    const { entries } = this.index;
    const nameScore = weights.inName * share;
    for (let at = 0; at < inNames.length; at++) {
      const slot = inNames[at] as number;
      const { names, nameLength } = entries[slot] as Entry;
      scores.raise(slot, names[nameLength - 1] === word ? nameScore * 1.04 : nameScore);
    }
    if (namesOnly) return;
    const byField = term.isPlace ? placeFirstWeights : fieldWeights;
    for (let at = 0; at < elsewhere.length; at++) {
      const posting = elsewhere[at] as number;
      scores.raise(slotOf(posting), (byField[posting % fieldCount] as number) * share);
    }
  }

  /** "Mowing" finds the mower, and "sew" the sewing kit. */
  private familyOf(text: string): Word[] {
    const base = root(text);
    if (base.length < 3) return [];
    return this.index.words
      .startingWith(base)
      .filter(
        ({ text: other, stem }) => other !== text && root(stem.replace(/er$/, 'ing')) === base,
      );
  }

  /** "Bandaids" finds "Band-Aids". */
  private matchSplit({ stem }: Term, scores: Scores): void {
    for (let cut = 1; cut < Math.min(stem.length, 12); cut++) {
      const stems = [singular(stem.slice(0, cut)), stem.slice(cut)];
      this.forRun(stems, (slot, field) => {
        scores.raise(slot, field === undefined ? weights.inName : (fieldWeights[field] as number));
        for (const part of stems)
          for (const { text } of this.index.words.withStem(part)) this.matched.add(text);
      });
    }
  }

  /** Visits each item that has these words in a row. The field is undefined for a name. */
  private forRun(stems: readonly string[], visit: (slot: number, field?: number) => void): void {
    const { entries, words } = this.index;
    let rarest: Word[] = [];
    let fewest = Infinity;
    for (const stem of stems) {
      const forms = words.withStem(stem);
      if (forms.length === 0) return;
      const count = forms.reduce(
        (sum, word) => sum + word.inNames.length + word.elsewhere.length,
        0,
      );
      if (count < fewest) [rarest, fewest] = [forms, count];
    }
    for (const { inNames, elsewhere } of rarest) {
      for (const slot of inNames) if (hasRun((entries[slot] as Entry).names, stems)) visit(slot);
      for (const posting of elsewhere) {
        const [slot, field] = [slotOf(posting), posting % fieldCount];
        if (hasRun((entries[slot] as Entry).fields[field] ?? [], stems)) visit(slot, field);
      }
    }
  }
}

function hasRun(words: readonly Word[], stems: readonly string[]): boolean {
  if (stems.length === 1) return true;
  for (let start = 0; start + stems.length <= words.length; start++) {
    let length = 0;
    while (length < stems.length && (words[start + length] as Word).stem === stems[length])
      length++;
    if (length === stems.length) return true;
  }
  return false;
}

type TextName = { name: string; stems: string[]; namesPlace: boolean };
const textNames = new Map<Concept, TextName[]>();

/** The names that are safe to look for in free text, where "stick" is seldom a walking stick. */
function textNamesOf(concept: Concept): TextName[] {
  let names = textNames.get(concept);
  if (!names) {
    const namesPlace = isPlace(concept);
    names = [concept, ...concept.placeKindIds.map(conceptAt)].flatMap((kind) =>
      kind.names.flatMap((name, order) => {
        const stems = splitWords(name).map(singular);
        const sense = sensesOf(stems.join(''))[0];
        const isClear =
          sense?.concept === concept && sense.weight === 1 && (order < 3 || stems.length > 1);
        if (!namesPlace && !isClear) return [];
        const spacings = stems.length > 1 ? [stems, [stems.join('')]] : [stems];
        return spacings.map((spaced) => ({ name, stems: spaced, namesPlace }));
      }),
    );
    textNames.set(concept, names);
  }
  return names;
}
