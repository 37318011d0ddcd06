// Scores every item against one reading of a question. docs/search.md explains the steps.
import { describers, negations, placeWords, troubleWords, vagueNouns } from './grammar';
import { isPerson, isPlace, sensesStartingWith } from './lexicon';
import { forKinds, isPlainly, matchNearMisses, matchSenses, matchThingsFor } from './matchMeaning';
import { weights, type TextMatcher } from './matchText';
import { compoundOf, phraseAt, subjectOf, type Phrase } from './phrases';
import { isSentence, maskOf, problemsIn } from './problems';
import type { Reading, Term } from './question';
import { Scores, type Reason } from './scores';
import type { Entry, SearchIndex } from './searchIndex';
import { hasDigit, isUnspaced } from './words';

const helps: Reason = { kind: 'helps', term: '' };
const mostCompletions = 60;
/** Only an item that is the thing asked for, or a kind of it, scores more. */
const sameThingScore = 4;

export class Ranking {
  /** For each word of the question, how well each item has it as text, and by meaning. */
  private readonly typed: Scores[];
  private readonly meant: Scores[];
  private readonly needed: number[];
  private readonly things: Phrase[];

  constructor(
    private readonly index: SearchIndex,
    private readonly text: TextMatcher,
    private readonly reading: Reading,
    private readonly result: Scores,
  ) {
    const { terms, phrases } = reading;
    this.typed = terms.map(() => new Scores(index.entries.length));
    this.meant = terms.map(() => new Scores(index.entries.length));
    this.needed = terms.flatMap(({ isNeeded }, at) => (isNeeded ? at : []));
    this.things = phrases.filter(({ start, end }) =>
      this.needed.some((at) => at >= start && at < end),
    );
  }

  /** Items that account for every needed word, and those that help with a problem. */
  addMatches(): void {
    this.matchText();
    this.matchMeaning();
    this.addCovering(this.needed, 1);
    const explained = this.addHelpers();
    if (this.things.length < 2 || !(explained || isSentence(this.reading))) return;
    // "The printer is jammed" is at least about the printer.
    for (const thing of this.things) {
      const { text, isPlace: saysWhere } = this.reading.terms[thing.start] as Term;
      const isAside =
        (saysWhere && thing !== this.things[0]) || troubleWords.has(text) || negations.has(text);
      const isWho = thing.senses.some(({ concept }) => isPerson(concept));
      if (!isAside && !isWho && !(maskOf(thing) & explained))
        this.addNamedBy(thing, 0.8, () => true);
    }
  }

  /** For when nothing matched well: near misses, and the thing without its describing words. */
  addNearMisses(): void {
    const { terms, trust } = this.reading;
    const {
      slots: { length: found },
      best: bestSoFar,
    } = this.result;
    const plain = this.needed.filter(
      (at) => !this.things.some(({ start, key }) => start === at && describers.has(key)),
    );
    if (plain.length > 0 && plain.length < this.needed.length) this.addCovering(plain, 0.6);
    const head = this.things.filter(({ start }) => !terms[start]?.isPlace).at(-1);
    if (!head) return;
    const dropped = this.things.filter((thing) => thing !== head && !terms[thing.start]?.isPlace);
    const names = dropped.some(({ key, senses }) => senses.length > 0 && !describers.has(key));

    const isSameThing = (slot: number): boolean =>
      head.senses.some(({ concept }) => isPlainly(this.index, slot, concept));
    const mayDrop = this.things.length > 1 && bestSoFar < weights.place * 0.75;
    if (mayDrop && !dropped.some(({ key }) => hasDigit(key) || isUnspaced(key))) {
      this.addNamedBy(head, 0.6, names ? isSameThing : () => true);
    }
    if (names || (this.result.slots.length > found && this.result.best >= weights.place)) return;
    matchNearMisses(this.index, head.senses, trust, this.result);
    matchThingsFor(this.index, head, this.textOf(head), trust, this.result);
  }

  private matchText(): void {
    const { terms } = this.reading;
    terms.forEach((term, at) => {
      const isThing = phraseAt(terms, at, at + 1).senses.some(({ weight }) => weight > 0.9);
      if (term.isNeeded) this.text.matchTerm(term, this.typed[at] as Scores, isThing);
      for (const start of [at - 1, at - 2]) {
        if (start < 0 || !term.isNeeded) continue;
        const [run, scores] = [terms.slice(start, at + 1), this.typed.slice(start, at + 1)];
        this.text.matchJoined(run, scores);
        const saysWhere = placeWords.has(run[0]?.text ?? '');
        if (saysWhere || (run.length === 2 && run[0]?.isNeeded))
          this.text.matchSideBySide(run, scores);
      }
    });
  }

  private matchMeaning(): void {
    const { terms } = this.reading;
    const head = this.things.at(-1);
    const isVague = terms.some(({ stem }) => vagueNouns.has(stem));
    for (const thing of this.things) {
      const scores = this.scoresOf(thing);
      const term = terms[thing.start] as Term;
      this.matchPhrase(thing, term.isPlace ? 0.7 : 1);
      matchSenses(this.index, subjectOf(thing), '', isVague ? 1.1 : 0.85, scores);
      for (const { concept, weight } of thing.senses) {
        this.text.matchOtherNames(concept, term, scores, weight * 0.85);
      }
      if (thing.end - thing.start > 1 && !thing.senses.some(({ concept }) => isPlace(concept))) {
        for (let at = thing.start; at < thing.end; at++)
          this.matchPhrase(phraseAt(terms, at, at + 1), 0.6);
      }
      for (const other of thing === head ? [] : [head as Phrase]) {
        const both = [...scores, ...this.scoresOf(other)];
        matchSenses(this.index, compoundOf(thing, other), '', 0.98, both);
        // "Key for the shed" and "filter furnace" put the thing first.
        matchSenses(this.index, compoundOf(other, thing), '', 0.9, both);
      }
    }
    if (head && head.end === terms.length && terms.at(-1)?.isOpen) this.matchUnfinished(head);
  }

  private matchPhrase(phrase: Phrase, share: number): void {
    matchSenses(this.index, phrase.senses, this.textOf(phrase), share, this.scoresOf(phrase));
  }

  private textOf({ start, end }: Phrase): string {
    return this.reading.terms
      .slice(start, end)
      .map(({ text }) => text)
      .join(' ');
  }

  /** "Flashl" and "fuse b" are on the way to a name. */
  private matchUnfinished(head: Phrase): void {
    const { terms } = this.reading;
    const isWhole = head.senses.some(({ concept }) => !concept.fromWordNet);
    for (const start of [terms.length - 1, terms.length - 2, terms.length - 3]) {
      if (start < 0 || (isWhole && start >= head.start) || !terms[start]?.isNeeded) continue;
      const key = phraseAt(terms, start, terms.length - 1).key + terms.at(-1)?.text;
      if (key.length < 3 || hasDigit(key)) continue;
      const senses = sensesStartingWith(key, mostCompletions).filter(
        ({ concept }) => !concept.fromWordNet,
      );
      matchSenses(this.index, senses, '', 0.56, this.meant.slice(start));
    }
  }

  private scoresOf({ start, end }: Phrase): Scores[] {
    return this.meant.slice(start, end);
  }

  private addCovering(
    words: readonly number[],
    share: number,
    accepts?: (slot: number) => boolean,
  ): void {
    const typed = words.map((at) => (this.typed[at] as Scores).values);
    const meant = words.map((at) => this.meant[at] as Scores);
    const sizeOf = (at: number): number =>
      (this.typed[at] as Scores).slots.length + (this.meant[at] as Scores).slots.length;
    const rarest = words.reduce((a, b) => (sizeOf(b) < sizeOf(a) ? b : a));
    const rarestTyped = this.typed[rarest] as Scores;
    const slots = rarestTyped.slots.concat(
      (this.meant[rarest] as Scores).slots.filter((slot) => rarestTyped.values[slot] === 0),
    );
    const { trust, corrected } = this.reading;
    const spelling: Reason | undefined = corrected
      ? { kind: 'spelling', term: corrected }
      : undefined;
    const count = words.length;
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at] as number;
      let sum = 0;
      let inName = 0;
      let reason = spelling;
      let word = 0;
      for (; word < count; word++) {
        const asText = (typed[word] as Float32Array)[slot] as number;
        const byMeaning = (meant[word] as Scores).values[slot] as number;
        if (asText === 0 && byMeaning === 0) break;
        sum += asText > byMeaning ? asText + byMeaning * 0.06 : byMeaning + asText * 0.12;
        if (asText > weights.place * 1.15 && asText < weights.name) inName++;
        else if (byMeaning > asText) reason = (meant[word] as Scores).reasons.get(slot);
      }
      if (word < count || (accepts && !accepts(slot))) continue;
      // The less else that a name says, the more surely it is the thing asked for.
      const { nameLength } = this.index.entries[slot] as Entry;
      const tightness = inName === 0 ? 0 : inName >= nameLength ? 0.9 : (0.2 * inName) / nameLength;
      this.result.raise(slot, (sum / count + tightness) * share * trust, reason);
    }
  }

  /** Items that one phrase of the question names, whatever the rest says. */
  private addNamedBy(thing: Phrase, share: number, accepts: (slot: number) => boolean): void {
    const words = this.needed.filter((at) => at >= thing.start && at < thing.end);
    const isNamed = (slot: number): boolean =>
      words.every(
        (at) =>
          (this.meant[at] as Scores).of(slot) > weights.category ||
          ((this.typed[at] as Scores).of(slot) > weights.category && !describers.has(thing.key)),
      );
    this.addCovering(words, share, (slot) => isNamed(slot) && accepts(slot));
  }

  /** Returns a bit for each word that a problem accounts for. */
  private addHelpers(): number {
    let explained = 0;
    const best = this.result.best / this.reading.trust;
    const isOnlyAName =
      !isSentence(this.reading) && !this.reading.terms.some((term) => term.isPlace);
    const isFound = this.things.length === 1 && best > sameThingScore;
    for (const { helpers, fit, isBareWord, mask } of problemsIn(this.reading)) {
      // "Smoke d" is on its way to a detector, and is no fire.
      if (fit < 0.7 && best > weights.category && isOnlyAName) continue;
      // Someone who asks for the vacuum does not want the mop.
      if (isFound && !isBareWord) continue;
      explained |= mask;
      const top = isBareWord ? 7 : 2.5 + fit * 4;
      const reason: Reason = isBareWord
        ? { kind: 'kindOf', term: this.textOf(this.things[0] as Phrase) }
        : helps;
      let rank = 0;
      for (const helper of helpers) {
        const score = (top - Math.min(rank * 0.2, 1)) * this.reading.trust;
        let isInHome = false;
        forKinds(this.index, helper, (slot, link, steps) => {
          if (link.role !== 'is' || link.weight < 0.7) return;
          isInHome = true;
          const sure = 0.6 + 0.4 * link.weight - steps * 0.01;
          this.result.raise(slot, score * sure + this.agreement(slot), reason);
        });
        if (isInHome) rank++;
      }
    }
    return explained;
  }

  /** Of the things that help with "the furnace is out", the furnace comes first. */
  private agreement(slot: number): number {
    const strengths = this.needed.map((at) => (this.typed[at] as Scores).of(slot));
    const isNamed = this.needed.some(
      (at) => (this.meant[at] as Scores).reasons.get(slot)?.kind === 'otherName',
    );
    return isNamed && this.things.length > 1 ? 0.5 : Math.max(...strengths) * 0.04;
  }
}
