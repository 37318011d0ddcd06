// What safety bodies and sitters want a home to have written down.
import { groupBy } from '../groupBy';
import type { Category, Item } from '../home/types';
import { pacedForEach } from '../pace';
import { guessCategory, isKindOf, shutoffOf } from '../search/meaning';

/** `kinds` are keys of the search vocabulary. The shutoffs are known by `shutoffOf` instead. */
export const checklist = [
  { id: 'water', category: 'water', kinds: [] },
  { id: 'gas', category: 'gas', kinds: [] },
  { id: 'electric', category: 'electric', kinds: [] },
  { id: 'heating', category: 'heating', kinds: ['boiler', 'furnace', 'heat pump', 'thermostat'] },
  { id: 'extinguisher', category: 'safety', kinds: ['fire extinguisher'] },
  { id: 'smokeAlarm', category: 'safety', kinds: ['smoke alarm'] },
  { id: 'firstAid', category: 'health', kinds: ['first aid kit'] },
  { id: 'medicines', category: 'health', kinds: ['medicine'] },
  { id: 'flashlight', category: 'safety', kinds: ['flashlight'] },
  { id: 'spareKey', category: 'keys', kinds: ['spare key', 'key safe'] },
  { id: 'alarm', category: 'alarm', kinds: ['burglar alarm', 'alarm code'] },
  { id: 'wifi', category: 'network', kinds: ['wifi', 'router', 'modem'] },
  { id: 'papers', category: 'documents', kinds: ['id', 'vital record', 'insurance', 'will'] },
  { id: 'pets', category: 'pets', kinds: ['pet supply'] },
  { id: 'bins', category: 'other', kinds: ['trash can', 'trash schedule'] },
] as const satisfies readonly { id: string; category: Category; kinds: readonly string[] }[];

export type ChecklistEntry = (typeof checklist)[number];
export type ChecklistId = ChecklistEntry['id'];

/** Asking only about the kinds in a name's own category keeps a large home quick. */
const kindsByCategory = groupBy(
  checklist.flatMap(({ id, kinds }) => kinds.map((kind) => ({ id, kind }))),
  ({ kind }) => guessCategory(kind),
);

/** A takeaway menu is a document too, so the general kind counts only by these words. */
const papers = /\b(papers|paperwork|documents)\b/i;

function ticksOf(item: Item): ChecklistId[] {
  const names = [item.name, ...item.alsoCalled.split(',')].filter((name) => name.trim());
  const ids = names.flatMap((name): ChecklistId[] => {
    const category = guessCategory(name);
    if (category === 'documents' && papers.test(name)) return ['papers'];
    const kinds = kindsByCategory.get(category) ?? [];
    return kinds.filter(({ kind }) => isKindOf(name, kind)).map(({ id }) => id);
  });
  const supply = shutoffOf(item);
  return supply ? [supply, ...ids] : ids;
}

const known = new WeakMap<Item, ChecklistId[]>();

/** The first item that ticks each entry. */
export async function findTicks(items: Iterable<Item>): Promise<Map<ChecklistId, Item>> {
  const ticks = new Map<ChecklistId, Item>();
  await pacedForEach([...items], undefined, (item) => {
    const ids = known.get(item) ?? ticksOf(item);
    known.set(item, ids);
    for (const id of ids) if (!ticks.has(id)) ticks.set(id, item);
  });
  return ticks;
}
