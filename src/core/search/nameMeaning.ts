// Works out what an item is from its name: "Spare torch batteries" are batteries, for a torch.
import type { Category } from '../home/types';
import { amounts, describers, fillers, placeWords, vagueNouns } from './grammar';
import { sensesOf, type Concept, type Sense } from './lexicon';
import { compoundOf, phrasesIn, subjectOf, type Phrase, type Token } from './phrases';
import { hasDigit, singular, splitWords, wordSet } from './words';

/** `is`: the thing itself. `belongs`: its subject. `mentions`: another thing that its name has. */
export type Link = Sense & { role: 'is' | 'belongs' | 'mentions' };

const partBreak = /[,;:+&()]|\s[-–—/]\s/;
const joiners = wordSet('and or plus n');
const tailStarters = wordSet('for with w from to');
const holders = wordSet(
  'box bag tin jar folder file binder case tub bin basket bottle drawer roll',
);
const utilities: readonly Category[] = ['water', 'gas', 'electric'];

export function tokensOf(text: string): Token[] {
  return splitWords(text).map((word) => ({ text: word, stem: singular(word) }));
}

function link(links: Link[], senses: readonly Sense[], role: Link['role'], share: number): void {
  for (const { concept, weight } of senses) links.push({ concept, weight: weight * share, role });
}

/** Keeps the senses of an unclear word that the rest of the item agrees with, if it does with any. */
function inContext(
  head: Phrase,
  others: readonly Phrase[],
  compounds: readonly Sense[],
  category: Category,
): readonly Sense[] {
  if (head.senses.length < 2) return head.senses;
  const agrees = (concept: Concept): boolean =>
    (category !== 'other' && concept.category === category) ||
    compounds.some((compound) => compound.concept.ancestors.has(concept)) ||
    others.some(
      (other) =>
        other.senses.some(
          (sense) => sense.concept.ancestors.has(concept) || concept.ancestors.has(sense.concept),
        ) || subjectOf(other).some((subject) => concept.ancestors.has(subject.concept)),
    );
  const agreed = head.senses.filter(({ concept }) => agrees(concept));
  return agreed.length > 0 ? agreed.map(({ concept }) => ({ concept, weight: 1 })) : head.senses;
}

function readThing(links: Link[], thing: Phrase[], tail: Phrase[], category: Category): void {
  let share = 1;
  let headAt = thing.length - 1;
  for (; headAt > 0; headAt--) {
    const { key, senses } = thing[headAt] as Phrase;
    if (amounts.has(key) || vagueNouns.has(key) || describers.has(key)) continue;
    if (senses.length > 0) break;
    if (hasDigit(key)) continue;
    // An unknown last word may be a model's name, or the thing itself.
    share = 0.85;
  }
  const head = thing[headAt];
  if (!head) return;
  const others = thing.filter((phrase) => phrase !== head).concat(tail);
  const isOnlyAdjective = headAt < thing.length - 1 && describers.has(head.key);
  const compounds = others.flatMap((other) => compoundOf(other, head));
  link(links, compounds, 'is', 0.95);
  if (!isOnlyAdjective) link(links, inContext(head, others, compounds, category), 'is', share);
  if (headAt < thing.length - 1) link(links, subjectOf(head), 'belongs', 0.9);

  const isHolder = holders.has(head.key) || head.senses[0]?.concept.fromWordNet;
  for (const other of others) {
    if (describers.has(other.key)) continue;
    link(links, subjectOf(other), 'belongs', 0.8);
    // A "Battery box" is where the batteries are, and "Nurofen tablets" are Nurofen.
    const isKind = other.senses.some(({ concept }) =>
      head.senses.some((sense) => concept.ancestors.has(sense.concept)),
    );
    if (isKind) link(links, other.senses, 'is', 0.95);
    else if (isHolder && other.end === head.start) link(links, other.senses, 'is', 0.78);
    else link(links, other.senses, 'mentions', 1);
  }
  if (utilities.includes(category)) {
    // A "Main valve" filed under gas is the gas valve.
    const senses = sensesOf(category + (head.senses[0]?.concept.label ?? ''));
    if (head.senses[0]?.concept.category === 'other') link(links, senses, 'is', 0.9);
  }
}

function readPart(links: Link[], tokens: readonly Token[], category: Category): void {
  let thing: Phrase[] = [];
  let tail: Phrase[] = [];
  let inTail = false;
  for (const phrase of phrasesIn(tokens)) {
    const word = phrase.end - phrase.start === 1 ? (tokens[phrase.start]?.text ?? '') : '';
    if (tokens.length === 1) thing.push(phrase);
    else if (joiners.has(word) && !inTail) {
      readThing(links, thing, tail, category);
      [thing, tail] = [[], []];
    } else if (word === 'of' && thing.length > 0 && !inTail) {
      // A "Box of matches" is matches, but a "Photo of the car" is no car.
      const key = thing[thing.length - 1]?.key ?? '';
      if (holders.has(key) || amounts.has(key) || sensesOf(key).length === 0) thing = [];
      else inTail = true;
    } else if (tailStarters.has(word) || placeWords.has(word)) inTail = thing.length > 0;
    else if (!fillers.has(word)) (inTail ? tail : thing).push(phrase);
  }
  readThing(links, thing, tail, category);
}

/** An index passes its own `tokenize`, which remembers the words that it has seen. */
export function meaningOfName(
  name: string,
  category: Category = 'other',
  tokenize: (text: string) => readonly Token[] = tokensOf,
  tokens = tokenize(name),
): Link[] {
  const links: Link[] = [];
  if (!partBreak.test(name)) {
    readPart(links, tokens, category);
    return links;
  }
  // "Shutoff (water)" and "Salt & pepper" may each be one name.
  const phrases = phrasesIn(tokenize(name.replace('&', ' and ')));
  for (const { start, end, senses } of phrases) if (end - start > 1) link(links, senses, 'is', 0.9);
  const [first, second] = phrases;
  if (first && second) link(links, compoundOf(second, first), 'is', 0.95);
  name.split(partBreak).forEach((part, index) => {
    const earlier = links.length;
    readPart(links, tokenize(part), category);
    // A "First aid kit (car)" is no car.
    const isAside = earlier > 0 && name.includes(`(${part}`);
    for (const later of index > 0 ? links.slice(earlier) : []) {
      if (isAside && later.role === 'is') later.role = 'mentions';
      else later.weight *= 0.92;
    }
  });
  return links;
}
