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
const smallWords = new Set([...joiners, ...tailStarters, ...placeWords, ...fillers]);
const holders = wordSet(
  'box bag tin jar folder file binder case tub bin basket bottle drawer roll blisterpack carton pouch sack crate tote caddy',
);
const utilities: readonly Category[] = ['water', 'gas', 'electric'];

export function tokensOf(text: string): Token[] {
  return splitWords(text).map((word) => ({ text: word, stem: singular(word) }));
}

function link(links: Link[], senses: readonly Sense[], role: Link['role'], share: number): void {
  for (let at = 0; at < senses.length; at++) {
    const { concept, weight } = senses[at] as Sense;
    links.push({ concept, weight: weight * share, role });
  }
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
    compounds.some((compound) => compound.concept.ancestors.includes(concept)) ||
    others.some(
      (other) =>
        other.senses.some(
          (sense) =>
            sense.concept.ancestors.includes(concept) || concept.ancestors.includes(sense.concept),
        ) || subjectOf(other).some((subject) => concept.ancestors.includes(subject.concept)),
    );
  const agreed = head.senses.filter(({ concept }) => agrees(concept));
  return agreed.length > 0 ? agreed.map(({ concept }) => ({ concept, weight: 1 })) : head.senses;
}

function isKindOfHead(other: Phrase, head: Phrase): boolean {
  return other.senses.some(({ concept }) =>
    head.senses.some((sense) => concept.ancestors.includes(sense.concept)),
  );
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
  if (thing.length === 1 && tail.length === 0) return readHead(links, head, category);
  const others = thing.concat(tail);
  others.splice(headAt, 1);
  const isOnlyAdjective = headAt < thing.length - 1 && describers.has(head.key);
  let compounds: readonly Sense[] = [];
  for (let at = 0; at < others.length; at++) {
    const senses = compoundOf(others[at] as Phrase, head);
    if (senses.length > 0) compounds = compounds.concat(senses);
  }
  if (compounds.length > 0) link(links, compounds, 'is', 0.95);
  if (!isOnlyAdjective) link(links, inContext(head, others, compounds, category), 'is', share);
  if (headAt < thing.length - 1) link(links, subjectOf(head), 'belongs', 0.9);

  const isHolder = holders.has(head.key) || head.senses[0]?.concept.fromWordNet;
  for (let at = 0; at < others.length; at++) {
    const other = others[at] as Phrase;
    if (describers.has(other.key)) continue;
    link(links, subjectOf(other), 'belongs', 0.8);
    // A "Battery box" is where the batteries are, and "Nurofen tablets" are Nurofen.
    if (other.senses.length === 0) continue;
    if (isKindOfHead(other, head)) link(links, other.senses, 'is', 0.95);
    else if (isHolder && other.end === head.start) link(links, other.senses, 'is', 0.78);
    else link(links, other.senses, 'mentions', 1);
  }
  readUtility(links, head, category);
}

function readHead(links: Link[], head: Phrase, category: Category): void {
  link(links, inContext(head, [], [], category), 'is', 1);
  readUtility(links, head, category);
}

function readUtility(links: Link[], head: Phrase, category: Category): void {
  if (utilities.includes(category)) {
    // A "Main valve" filed under gas is the gas valve.
    const senses = sensesOf(category + (head.senses[0]?.concept.label ?? ''));
    if (head.senses[0]?.concept.category === 'other') link(links, senses, 'is', 0.9);
  }
}

function readPart(links: Link[], tokens: readonly Token[], category: Category): void {
  const phrases = phrasesIn(tokens);
  let thing: Phrase[] = [];
  let tail: Phrase[] = [];
  let inTail = false;
  for (let at = 0; at < phrases.length; at++) {
    const phrase = phrases[at] as Phrase;
    const word = phrase.end - phrase.start === 1 ? (tokens[phrase.start] as Token).text : '';
    if (tokens.length === 1 || !smallWords.has(word)) (inTail ? tail : thing).push(phrase);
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
  if (partBreak.test(name)) readParts(links, name, category, tokenize);
  else readPart(links, tokens, category);
  // A list that grew keeps spare room, which adds up over a home.
  return links.slice();
}

function readParts(
  links: Link[],
  name: string,
  category: Category,
  tokenize: (text: string) => readonly Token[],
): void {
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
}
