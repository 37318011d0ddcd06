// Works out what importing a list would do, without doing any of it.
import { blankItem, type ItemFields } from '../home/items';
import type { Home, Item } from '../home/types';
import { limits } from '../limits';
import { guessCategory } from '../search/meaning';
import { nameKey } from '../text';
import { changesFor } from './changes';
import { withCodeMoved } from './codesInRows';
import type { Column } from './columns';
import { linkContainers } from './containers';
import type { Entry } from './entry';
import { fingerprintOf, importRefOf, matchEntries, type Candidate } from './matching';
import { pacedForEach, stretch, type OnProgress } from '../pace';
import { PlannedRooms, type NewRoom } from './plannedRooms';
import type { Problem } from './problems';
import type { List } from './read/openList';
import { readEntries, type ListChoices } from './readEntries';

export type PlanChoices = ListChoices & {
  /** Moves what seems to be a code in a name, where text or note to the code field. */
  moveCodes?: boolean;
};

export type PlannedRow = {
  id: string;
  entry: Entry;
  /** The item that this row already is. */
  earlier: Item | undefined;
  /** All of a new item, or what changes of an earlier one. */
  fields: Partial<ItemFields>;
  photoFiles: readonly string[];
};

export type Plan = {
  /** The home that the plan was made for. */
  home: Home;
  rows: PlannedRow[];
  newRooms: NewRoom[];
  columns: Column[];
  hasHeadings: boolean | undefined;
  problems: Problem[];
  photos: List['photos'];
  /** Why the plan cannot be carried out. */
  obstacle: 'noItems' | 'tooManyItems' | 'tooManyRooms' | null;
};

const uuid = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function rowEffect({
  earlier,
  entry,
  fields,
  photoFiles,
}: PlannedRow): 'add' | 'change' | 'same' {
  if (!earlier) return 'add';
  const gainsCode = entry.code !== '' && !earlier.hasCode;
  return gainsCode || photoFiles.length > 0 || Object.keys(fields).length > 0 ? 'change' : 'same';
}

/** Whether a stored code differs is only found out behind the gate, so the preview cannot tell it. */
export function mayReplaceCode({ earlier, entry }: PlannedRow): boolean {
  return entry.code !== '' && earlier?.hasCode === true;
}

type Counted = ReturnType<typeof rowEffect> | 'rooms' | 'codes' | 'replacedCodes' | 'photos';

export function countPlan({ rows, newRooms }: Plan): Record<Counted, number> {
  const counts = { add: 0, change: 0, same: 0, codes: 0, replacedCodes: 0, photos: 0 };
  for (const row of rows) {
    counts[rowEffect(row)]++;
    if (row.entry.code) counts[mayReplaceCode(row) ? 'replacedCodes' : 'codes']++;
    counts.photos += row.photoFiles.length;
  }
  return { ...counts, rooms: newRooms.length };
}

function usablePhotos(entry: Entry, list: List, problems: Problem[]): string[] {
  const usable = entry.photoFiles
    .filter((name) => list.photos?.has(name))
    .slice(0, limits.itemPhotos);
  if (usable.length === entry.photoFiles.length) return usable;
  if (list.photos) problems.push({ ...entry.place, kind: 'photoMissing' });
  else problems.push({ kind: 'photosNotIncluded' });
  return usable;
}

function limitFavourites(home: Home, rows: readonly PlannedRow[], problems: Problem[]): void {
  let count = [...home.items.values()].filter((item) => item.favourite).length;
  count -= rows.filter(({ earlier, fields }) => earlier && fields.favourite === false).length;
  for (const { entry, fields } of rows) {
    if (!fields.favourite || ++count <= limits.favourites) continue;
    delete fields.favourite;
    problems.push({ ...entry.place, kind: 'tooManyFavourites' });
  }
}

export async function planImport(
  home: Home,
  list: List,
  choices: PlanChoices = { columns: {} },
  onProgress?: OnProgress,
): Promise<Plan> {
  const { entries, problems, ...layout } = await readEntries(
    list,
    choices,
    stretch(onProgress, 0, 0.3),
  );
  const candidates: Candidate[] = [];
  await pacedForEach(entries, stretch(onProgress, 0.3, 0.5), (entry) => {
    const moved = withCodeMoved(entry);
    const isMoved = moved && (moved.isCertain || choices.moveCodes);
    if (moved && !isMoved) problems.push({ ...entry.place, kind: 'codeInText' });
    // A fingerprint of text with a PIN in it would give the PIN away to trial and error.
    const fingerprint = fingerprintOf(moved?.entry ?? entry);
    candidates.push({ entry: isMoved ? moved.entry : entry, fingerprint });
  });
  const matches = await matchEntries(home, candidates, stretch(onProgress, 0.5, 0.7));

  const rooms = new PlannedRooms(home);
  const deletedIds = [...home.deleted.values()].flatMap(({ id, items }) => [
    id,
    ...items.map((item) => item.id),
  ]);
  const usedIds = new Set([...home.items.keys(), ...home.rooms.keys(), ...deletedIds]);
  const matched = new Set([...matches.values()].map(({ item }) => item));
  const namesakes = new Set<string>();
  await pacedForEach([...home.items.values()], undefined, (item) => {
    if (!matched.has(item)) namesakes.add(nameKey(item.name));
  });

  const rows: PlannedRow[] = [];
  await pacedForEach(candidates, stretch(onProgress, 0.7, 1), (candidate) => {
    const { entry } = candidate;
    const match = matches.get(entry);
    const photoFiles = match?.item.photos.length ? [] : usablePhotos(entry, list, problems);
    if (match) {
      const fields = changesFor(candidate, match, rooms, problems);
      rows.push({ id: match.item.id, entry, earlier: match.item, fields, photoFiles });
      return;
    }
    // Keeping our own id keeps printed labels working on a new phone.
    const id =
      uuid.test(entry.ownId) && !usedIds.has(entry.ownId) ? entry.ownId : crypto.randomUUID();
    usedIds.add(id);
    if (namesakes.has(nameKey(entry.fields.name)))
      problems.push({ ...entry.place, kind: 'mayBeDouble' });
    const fields = {
      ...blankItem,
      category: entry.fields.category ?? guessCategory(entry.fields.name),
      ...entry.fields,
      roomId: rooms.idFor(entry),
      importRef: id === entry.ownId ? null : importRefOf(candidate),
    };
    rows.push({ id, entry, earlier: undefined, fields, photoFiles });
  });
  const linked = rows.filter(({ entry }) => matches.get(entry)?.by !== 'fingerprint');
  await linkContainers(home, rows, linked, problems);
  limitFavourites(home, rows, problems);

  const addedCount = rows.length - matches.size;
  let obstacle: Plan['obstacle'] = rows.length === 0 ? 'noItems' : null;
  if (home.rooms.size + rooms.added.length > limits.rooms) obstacle = 'tooManyRooms';
  if (home.items.size + addedCount > limits.items) obstacle = 'tooManyItems';
  return {
    ...layout,
    home,
    rows,
    newRooms: rooms.added,
    problems: inFileOrder(problems),
    photos: list.photos,
    obstacle,
  };
}

/** Those about the whole file come first, each once. */
function inFileOrder(problems: readonly Problem[]): Problem[] {
  const sheets = [...new Set(problems.map(({ sheet }) => sheet))];
  const general = problems
    .filter(({ row }) => !row)
    .map((problem) => [JSON.stringify(problem), problem] as const);
  const byRow = problems
    .filter(({ row }) => row)
    .sort(
      (a, b) => sheets.indexOf(a.sheet) - sheets.indexOf(b.sheet) || (a.row ?? 0) - (b.row ?? 0),
    );
  return [...new Map(general).values(), ...byRow];
}
