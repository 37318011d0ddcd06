// Decides what each column of a table is for.
import {
  asksWhere,
  headingKey,
  isHomeboxHeading,
  knownHeading,
  labelOf,
  speaksOfCodes,
  type Meaning,
  type Role,
} from './headings';
import { maxColumns } from './read/sheet';
import { isRoomWord } from './roomWords';
import { usualWidth, type Table } from './tables';

export type Column = {
  /** Names the column in the person's choices. Like headings on several sheets share one. */
  key: string;
  index: number;
  /** Empty if it has no heading. */
  label: string;
  role: Role;
  /** A note column under a heading such as "Notes" needs no label in the note. */
  isProse: boolean;
  /** One of its cells, to know it by. Null if it holds codes, or seemed to before it was changed. */
  sample: string | null;
};

export type Layout = {
  columns: Column[];
  /** Homebox writes a place as a path, and "false" or "0" for nothing. */
  isHomebox: boolean;
  nameIsGuessed: boolean;
};

export type ColumnChoices = Readonly<Record<string, Role>>;

/** Heads the column that we add to hold a worksheet's name. */
export const sheetHeading = 'Sheet';

const sampleRows = 50;
/** Several columns can share these roles; any other goes to one column only. */
const sharedRoles: readonly Meaning[] = ['where', 'note', 'code', 'description', 'location'];

type Draft = {
  index: number;
  heading: string;
  values: string[];
  meaning: Meaning | undefined;
  rank: number;
};

const mostly = (values: readonly string[], test: (value: string) => boolean): boolean =>
  values.filter(test).length > values.length / 2;

/** Digits as on a keypad or a dial, but no year or date. */
function looksLikePin(text: string): boolean {
  return /^(?!(19|20)\d\d(-|$))([#*]?\d{3,8}[#*]?|\d\d?(-\d\d?){2,3})$/.test(text);
}

function draftsOf(table: Table): Draft[] {
  const { headings } = table;
  const usual = usualWidth(table);
  const rows = table.rows.filter(({ cells }) => cells.length <= usual);
  const width = headings?.length ?? rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  return Array.from({ length: Math.min(width, maxColumns) }, (_, index): Draft => {
    const top = headings?.[index]?.trim() ?? '';
    const heading = looksLikePin(top) ? '' : top;
    const values: string[] = [];
    for (const { cells } of rows) {
      const value = cells[index]?.trim();
      if (value && values.push(value) === sampleRows) break;
    }
    const known = knownHeading(heading);
    const isCode = heading
      ? known?.meaning !== 'codeInGuide' && speaksOfCodes(heading)
      : mostly(values, looksLikePin);
    const said = known?.meaning ?? (asksWhere(heading) ? 'where' : undefined);
    const meaning = isCode && said !== 'name' ? 'code' : said;
    return { index, heading, values, meaning, rank: known?.rank ?? 0 };
  }).filter(({ heading, values }) => heading || values.length > 0);
}

function settleMeanings(drafts: Draft[], hasHeadings: boolean): { nameIsGuessed: boolean } {
  const find = (meaning: Meaning): Draft | undefined => drafts.find((d) => d.meaning === meaning);
  const hasWords = ({ values }: Draft): boolean => mostly(values, (value) => /\p{L}/u.test(value));
  const nextFree = (): Draft | undefined =>
    drafts.find((d) => !d.meaning && d.heading !== sheetHeading && hasWords(d));
  const give = (draft: Draft | undefined, meaning: Meaning): void => {
    if (draft) draft.meaning = meaning;
  };

  // "Item" over 1, 2, 3 only numbers the rows.
  const named = drafts.filter(({ meaning }) => meaning === 'name' || meaning === 'description');
  if (!find('id') && named.some(hasWords)) {
    for (const draft of named) {
      if (draft.meaning === 'name' && !hasWords(draft)) draft.meaning = undefined;
    }
  }
  const taken = new Set<Meaning>();
  for (const draft of [...drafts].sort((a, b) => a.rank - b.rank)) {
    if (!draft.meaning || sharedRoles.includes(draft.meaning)) continue;
    if (taken.has(draft.meaning)) give(draft, draft.meaning === 'room' ? 'where' : 'note');
    taken.add(draft.meaning);
  }

  const sheetColumn = drafts.find(({ heading }) => heading === sheetHeading);
  if (!find('room') && sheetColumn && mostly(sheetColumn.values, isRoomWord))
    give(sheetColumn, 'room');
  if (!find('room') && !find('location')) {
    const holdsRooms = ({ meaning, values }: Draft): boolean =>
      !meaning && mostly(values, isRoomWord);
    give(drafts.find(holdsRooms), 'room');
  }
  if (!find('name')) give(find('description'), 'name');
  const nameIsGuessed = !find('name');
  if (nameIsGuessed) give(nextFree(), 'name');
  if (!hasHeadings) give(nextFree(), 'where');
  if (!find('room')) give(find('location'), 'room');
  return { nameIsGuessed: nameIsGuessed && hasHeadings };
}

function roleOf(meaning: Meaning | undefined): Role {
  if (meaning === 'location') return 'where';
  return !meaning || meaning === 'description' ? 'note' : meaning;
}

export function layOut(table: Table, choices: ColumnChoices): Layout {
  const drafts = draftsOf(table);
  const { nameIsGuessed } = settleMeanings(drafts, table.headings !== null);
  const keys = new Set<string>();
  const columns = drafts.map(({ index, heading, meaning, values }): Column => {
    const plainKey = `:${headingKey(heading)}`;
    const key = plainKey === ':' || keys.has(plainKey) ? `${index}${plainKey}` : plainKey;
    keys.add(key);
    const said = knownHeading(heading)?.meaning;
    const role = choices[key] ?? roleOf(meaning);
    return {
      key,
      index,
      label: labelOf(heading),
      role,
      isProse: said === 'note' || said === 'description',
      sample: meaning === 'code' || role === 'code' ? null : (values[0] ?? ''),
    };
  });
  return {
    columns,
    isHomebox: table.headings?.some(isHomeboxHeading) ?? false,
    nameIsGuessed: nameIsGuessed && !Object.values(choices).includes('name'),
  };
}

/** The choices that give a column a role. An item has one name and room, so their old column gives way. */
export function withRole(columns: readonly Column[], column: Column, role: Role): ColumnChoices {
  const displaced =
    role === 'name' || role === 'room' ? columns.filter((other) => other.role === role) : [];
  const fallback: Role = role === 'room' ? 'where' : 'note';
  return { ...Object.fromEntries(displaced.map(({ key }) => [key, fallback])), [column.key]: role };
}
