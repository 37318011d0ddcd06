// Chooses what goes on page one, which anyone in the kitchen can read.
import type { Category, Item } from '../home/types';
import { guessCategory, isKindOf, shutoffOf, type Utility } from '../search/meaning';
import { meaningOfName } from '../search/nameMeaning';
import { byName } from '../text';
import type { Entry } from './selection';

export const utilities = ['water', 'electric', 'gas'] as const satisfies readonly Utility[];

export type Essentials = {
  shutoffs: ReadonlyMap<Utility, Entry>;
  /** The most urgent first. */
  others: readonly Entry[];
};

const otherKinds = [
  'epipen',
  'naloxone',
  'defibrillator',
  'fire extinguisher',
  'first aid kit',
  'inhaler',
  'flashlight',
  'oil shutoff',
  'outside stopcock',
  'solar shutoff',
  'fire blanket',
  'escape ladder',
  'emergency kit',
  'sump pump',
  'boiler',
  'furnace',
  'water heater',
];

const mostOthers = 6;
const privateCategories: readonly Category[] = ['keys', 'safe', 'documents'];

/** What a burglar would look for. The name counts too, since a category can be left unset. */
export function isPrivate({ name, category }: Pick<Item, 'name' | 'category'>): boolean {
  return privateCategories.includes(category) || privateCategories.includes(guessCategory(name));
}

/** The supply that a thing turns off. For a name in words we do not know, its category decides. */
export function supplyOf(item: Pick<Item, 'name' | 'alsoCalled' | 'category'>): Utility | null {
  const filedUnder = utilities.find((utility) => utility === item.category);
  return (
    shutoffOf(item) ?? (filedUnder && meaningOfName(item.name).length === 0 ? filedUnder : null)
  );
}

/** Of several shutoffs for one supply, the one at hand, called "main" and described comes first. */
function shutoffRank(entry: Entry): number {
  const isMain = /\bmains?\b/i.test(entry.name);
  const isOutside = isKindOf(entry.name, 'outside stopcock');
  const isGuess = shutoffOf(entry) === null;
  return (
    Number(isGuess) * 8 + Number(isOutside) * 4 + Number(!isMain) * 2 + Number(!entry.whereText)
  );
}

export async function findEssentials(
  entries: readonly Entry[],
  pause: () => Promise<void>,
): Promise<Essentials> {
  const found: { entry: Entry; utility: Utility | null; rank: number }[] = [];
  for (const entry of entries) {
    await pause();
    if (entry.isPlaceWithheld || entry.lentTo) continue;
    const utility = supplyOf(entry);
    if (!utility && entry.category === 'filters') continue;
    const rank = utility
      ? shutoffRank(entry)
      : otherKinds.findIndex((kind) => isKindOf(entry.name, kind));
    if (rank < 0 || [entry, ...entry.containers].some(isPrivate)) continue;
    found.push({ entry, utility, rank });
  }
  found.sort((a, b) => a.rank - b.rank || byName(a.entry, b.entry));

  const shutoffs = new Map<Utility, Entry>();
  const first: Entry[] = [];
  const repeats: Entry[] = [];
  const ranksSeen = new Set<number>();
  for (const { entry, utility, rank } of found) {
    if (utility && !shutoffs.has(utility)) shutoffs.set(utility, entry);
    else (utility || ranksSeen.has(rank) ? repeats : first).push(entry);
    if (!utility) ranksSeen.add(rank);
  }
  return { shutoffs, others: [...first, ...repeats].slice(0, mostOthers) };
}
