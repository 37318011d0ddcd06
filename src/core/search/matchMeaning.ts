// Scores the items that are the thing asked for, or a kind of it, whatever they are called.
import type { Category } from '../home/types';
import { conceptAt, sensesStartingWith, type Concept, type Sense } from './lexicon';
import { weights } from './matchText';
import type { Link } from './nameMeaning';
import type { Phrase } from './phrases';
import type { Reason, Scores } from './scores';
import type { SearchIndex } from './searchIndex';

/** The vocabulary keys that ask for everything filed under a category. */
const categoryKeys = new Map<string, Category>([
  ['plumbing', 'water'],
  ['gas supply', 'gas'],
  ['electrical', 'electric'],
  ['heating', 'heating'],
  ['hvac', 'heating'],
  ['key', 'keys'],
  ['safe', 'safe'],
  ['alarm', 'alarm'],
  ['network', 'network'],
  ['document', 'documents'],
  ['filter', 'filters'],
  ['health supply', 'health'],
  ['safety equipment', 'safety'],
  ['pet supply', 'pets'],
]);

const directness = {
  sameThing: 0.9,
  kind: 0.82,
  eachStepDown: 0.005,
  mention: 0.5,
  nearMiss: 0.5,
  madeFor: 0.42,
};

/** Visits each item that is this concept or a kind of it, with the number of steps between. */
export function forKinds(
  index: SearchIndex,
  concept: Concept,
  visit: (slot: number, link: Link, steps: number) => void,
): void {
  for (const kind of index.kinds.get(concept) ?? []) {
    const { slots = [], links = [] } = index.holders.get(kind) ?? {};
    const steps = kind.steps[kind.ancestors.indexOf(concept)] as number;
    for (let at = 0; at < slots.length; at++) visit(slots[at] as number, links[at] as Link, steps);
  }
}

/** `asked` is what the person typed for these senses. */
export function matchSenses(
  index: SearchIndex,
  senses: readonly Sense[],
  asked: string,
  share: number,
  scores: readonly Scores[],
): void {
  for (const { concept, weight } of senses) {
    const otherName: Reason = { kind: 'otherName', term: asked || concept.label };
    const kindOf: Reason = { kind: 'kindOf', term: asked || concept.label };
    const related: Reason = { kind: 'related', term: asked || concept.label };
    const full = weights.name * weight * share;
    forKinds(index, concept, (slot, link, steps) => {
      let direct =
        steps === 0 ? directness.sameThing : directness.kind - steps * directness.eachStepDown;
      let reason = steps === 0 ? otherName : kindOf;
      if (link.role !== 'is') reason = related;
      if (link.role === 'mentions') {
        // "Torch batteries" have to do with flashlights, but an "Apple charger" is no fruit.
        if (steps > 0) return;
        direct = directness.mention;
      }
      const score = full * direct * link.weight;
      for (let at = 0; at < scores.length; at++) (scores[at] as Scores).raise(slot, score, reason);
    });
    const category = categoryKeys.get(concept.label);
    if (!category) continue;
    const reason: Reason = { kind: 'category', term: category };
    for (const slot of index.byCategory.get(category) ?? []) {
      for (const each of scores) each.raise(slot, weights.category * weight * share, reason);
    }
  }
}

/** For a home without the thing itself: what would do instead, or the wider thing that holds it. */
export function matchNearMisses(
  index: SearchIndex,
  senses: readonly Sense[],
  share: number,
  scores: Scores,
): void {
  for (const { concept, weight } of senses) {
    const reason: Reason = { kind: 'related', term: concept.label };
    const full = weights.name * directness.nearMiss * weight * share;
    for (const other of concept.secondBestIds.map(conceptAt)) {
      forKinds(index, other, (slot, link) => {
        if (link.role === 'is') scores.raise(slot, full * link.weight, reason);
      });
    }
    concept.ancestors.forEach((wider, order) => {
      const steps = concept.steps[order] as number;
      if (steps === 0 || steps > (concept.category === 'health' ? 2 : 1)) return;
      const { slots = [], links = [] } = index.holders.get(wider) ?? {};
      links.forEach((link, at) => {
        const slot = slots[at] as number;
        if (link.weight >= 0.9 && isPlainly(index, slot, wider))
          scores.raise(slot, full * 0.9, reason);
      });
    });
  }
}

/** For a home without the thing itself: "coffee" has to do with whatever is a coffee maker. */
export function matchThingsFor(
  index: SearchIndex,
  { key, senses }: Phrase,
  asked: string,
  share: number,
  scores: Scores,
): void {
  if (senses.length === 0) return;
  const reason: Reason = { kind: 'related', term: asked };
  for (const { concept } of sensesStartingWith(key, Infinity)) {
    if (concept.fromWordNet || !concept.label.startsWith(`${asked} `)) continue;
    forKinds(index, concept, (slot, { role }) => {
      if (role === 'is') scores.raise(slot, weights.name * directness.madeFor * share, reason);
    });
  }
}

/** Whether an item is this concept and nothing narrower: "Old scissors", but not "Nail scissors". */
export function isPlainly(index: SearchIndex, slot: number, concept: Concept): boolean {
  const links = index.entries[slot]?.links ?? [];
  return (
    links.some((link) => link.concept === concept && link.role !== 'mentions') &&
    links.every(
      (link) =>
        link.concept === concept ||
        (link.role === 'is' && !link.concept.ancestors.includes(concept)),
    )
  );
}
