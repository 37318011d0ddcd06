// Finds the item that a row already is, so that importing a list again doubles nothing.
import type { Home, Item } from '../home/types';
import { nameKey } from '../text';
import type { Entry } from './entry';
import { pacedForEach, stretch, type OnProgress } from '../pace';

/** An entry with the fingerprint of what its row says, codes apart. */
export type Candidate = { entry: Entry; fingerprint: string };

export type Match = { item: Item; by: 'id' | 'fingerprint' | 'name' };

/** Two 32-bit multiplicative hashes. SHA-256 would take seconds for a long list on a phone. */
export function fingerprintOf({ fields, room, container }: Entry): string {
  const text = JSON.stringify([fields, room, container]);
  let [low, high] = [0x811c9dc5, 0x9e3779b9];
  for (let index = 0; index < text.length; index++) {
    low = Math.imul(low ^ text.charCodeAt(index), 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ text.charCodeAt(index), 0x5bd1e995);
  }
  return `${(low >>> 0).toString(36)}.${(high >>> 0).toString(36)}`;
}

export const idOf = (entry: Entry): string => entry.ownId || entry.ref;

/** `Item.importRef` is the fingerprint of the item's row, a space, and the row's id if it has one. */
export function importRefOf({ entry, fingerprint }: Candidate): string {
  return `${fingerprint} ${idOf(entry)}`;
}

export function readImportRef({ importRef }: Item): { fingerprint: string; id: string } {
  const [fingerprint = '', ...id] = importRef?.split(' ') ?? [];
  return { fingerprint, id: id.join(' ') };
}

type Rule = {
  by: Match['by'];
  /** A row and an item match if they share a key. Null or empty takes no part. */
  ofItem(item: Item): string | null;
  ofRow(candidate: Candidate): string | null;
};

const joined = (...parts: (string | undefined)[]): string =>
  nameKey(parts.map((part) => part ?? '').join('\0'));

/** From surest to least sure. Without an id, a row never matches an item that is somewhere else. */
function rules(home: Home): Rule[] {
  const room = (item: Item): string | undefined => home.rooms.get(item.roomId ?? '')?.name;
  const nameAndRoom = ({ fields, room }: Entry): string => joined(fields.name, room);
  const idRules = (ofItem: (item: Item) => string, ofEntry: (entry: Entry) => string): Rule[] => [
    // A row copied in a spreadsheet shares its id with the first; the name tells them apart.
    {
      by: 'id',
      ofItem: (item) => ofItem(item) && joined(ofItem(item), item.name),
      ofRow: ({ entry }) => ofEntry(entry) && joined(ofEntry(entry), entry.fields.name),
    },
    { by: 'id', ofItem, ofRow: ({ entry }) => ofEntry(entry) },
  ];
  const byName = (ofItem: Rule['ofItem'], ofEntry: (entry: Entry) => string | null): Rule => ({
    by: 'name',
    ofItem,
    ofRow: ({ entry }) => ofEntry(entry),
  });
  return [
    {
      by: 'fingerprint',
      ofItem: (item) => item.importRef,
      ofRow: (row) => (row.entry.ownId ? null : importRefOf(row)),
    },
    ...idRules(
      (item) => item.id,
      (entry) => entry.ownId,
    ),
    ...idRules((item) => readImportRef(item).id, idOf),
    byName(
      (item) => joined(item.name, room(item), item.whereText),
      ({ fields, room }) => joined(fields.name, room, fields.whereText),
    ),
    byName((item) => (item.whereText ? null : joined(item.name, room(item))), nameAndRoom),
    byName(
      (item) => joined(item.name, room(item)),
      (entry) => (entry.fields.whereText ? null : nameAndRoom(entry)),
    ),
    byName(
      (item) => joined(item.name),
      ({ fields, room }) => (room || fields.whereText ? null : joined(fields.name)),
    ),
  ];
}

/** Each item matches one row at most, so two smoke alarms in a list stay two. */
export async function matchEntries(
  home: Home,
  candidates: readonly Candidate[],
  onProgress?: OnProgress,
): Promise<Map<Entry, Match>> {
  const matches = new Map<Entry, Match>();
  const free = new Set(home.items.values());
  const all = rules(home);
  for (const [index, { by, ofItem, ofRow }] of all.entries()) {
    if (free.size === 0 || matches.size === candidates.length) break;
    // Filled backwards, so that `pop` hands out like items in their first order.
    const waiting = new Map<string, Item[]>();
    await pacedForEach([...free].reverse(), undefined, (item) => {
      const key = ofItem(item);
      if (key && !waiting.get(key)?.push(item)) waiting.set(key, [item]);
    });
    const progress = stretch(onProgress, index / all.length, (index + 1) / all.length);
    await pacedForEach(candidates, progress, (candidate) => {
      const item = matches.has(candidate.entry)
        ? undefined
        : waiting.get(ofRow(candidate) ?? '')?.pop();
      if (!item) return;
      matches.set(candidate.entry, { item, by });
      free.delete(item);
    });
  }
  return matches;
}
