// Finds the tables in a file's sheets: a row of headings, and the rows under it.
import { headingKey, knownHeading, ownHeadings } from './headings';
import type { Problem } from './problems';
import { filledCells, headingScore, headingSearchRows, type Sheet } from './read/sheet';
import { isRoomWord } from './roomWords';

export type Row = { number: number; cells: readonly string[] };

export type Table = {
  /** The worksheet's name, if the file has several. */
  sheet: string | null;
  /** Null if the table has none. */
  headings: readonly string[] | null;
  rows: Row[];
};

/** A row with more cells than this has slipped. Some programs end every row with a delimiter. */
export function usualWidth({ headings, rows }: Table): number {
  const narrowest = rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  return headings ? Math.max(headings.length, narrowest) : Infinity;
}

/** A ruled line, such as the one under a Markdown table's headings, is as good as empty. */
function filledRows({ rows }: Sheet): Row[] {
  return rows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => /[^\s\u200B\uFEFF:=_-]/.test(cell)));
}

const widthOf = (row: Row): number => filledCells(row.cells).length;

/** The index of the row of headings, or -1. */
function findHeadings(rows: readonly Row[]): number {
  const top = rows.slice(0, headingSearchRows);
  const scores = top.map(({ cells }) => headingScore(cells));
  const certain = top.findIndex(({ cells }) => isHeadingRow(cells));
  if (certain >= 0) return certain;
  if (Math.max(...scores) >= 2) return scores.indexOf(Math.max(...scores));
  // One known word may be a thing's name, so it counts only where headings would stand.
  const firstWide = Math.max(
    0,
    top.findIndex((row) => widthOf(row) > 1),
  );
  return scores[firstWide] === 1 ? firstWide : scores[0] === 1 ? 0 : -1;
}

/** Whether a row is surely headings: one for the name, and most of the others known too. */
function isHeadingRow(cells: readonly string[]): boolean {
  const filled = filledCells(cells);
  // Looking at the first cell alone keeps this quick for the thousands of rows that are not.
  if (!knownHeading(filled[0] ?? '')) return false;
  const meanings = filled.flatMap((cell) => knownHeading(cell)?.meaning ?? []);
  return meanings.includes('name') && new Set(meanings).size >= Math.max(2, filled.length * 0.6);
}

/** Headings that come again, as in two lists joined, start a table of their own. */
function splitAtHeadings(sheet: string | null, [first, ...rows]: Row[]): Table[] {
  let table: Table = { sheet, headings: first?.cells ?? [], rows: [] };
  const tables = [table];
  const firstHeadings = first?.cells.map(headingKey).join();
  const lead = filledCells(first?.cells ?? [])[0];
  const isOwn = first?.cells.some((cell) => knownHeading(cell)?.meaning === 'id');
  for (const row of rows) {
    const repeats =
      row.cells.includes(lead ?? '') && row.cells.map(headingKey).join() === firstHeadings;
    if (repeats || (!isOwn && isHeadingRow(row.cells))) {
      table = { sheet, headings: row.cells, rows: [] };
      tables.push(table);
    } else table.rows.push(row);
  }
  return tables;
}

/** A sheet with a column for each room, as a table with a row for each thing. */
function fromRoomColumns(sheet: string | null, [first, ...rows]: Row[]): Table | null {
  const rooms = first?.cells.map((cell) => cell.trim()) ?? [];
  const named = filledCells(rooms);
  const known = named.filter(isRoomWord).length;
  if (known < 2 || known <= named.length / 2 || !isRoomWord(named[0] ?? '')) return null;
  return {
    sheet,
    headings: [ownHeadings.name, ownHeadings.room],
    rows: rows.flatMap(({ number, cells }) =>
      cells.flatMap((name, index) =>
        name.trim() ? { number, cells: [name, rooms[index] ?? ''] } : [],
      ),
    ),
  };
}

/** `hasHeadings` is the person's answer, when we had to guess. */
export function findTables(
  sheets: readonly Sheet[],
  hasHeadings?: boolean,
): { tables: Table[]; problems: Problem[] } {
  const filled = sheets
    .map((sheet) => ({ sheet, rows: filledRows(sheet) }))
    .filter(({ rows }) => rows.length > 0)
    .map((found) => ({ ...found, start: found.sheet.headings ? -1 : findHeadings(found.rows) }));
  const someHaveHeadings = filled.some(({ sheet, start }) => start >= 0 && !sheet.hidden);
  const tables: Table[] = [];
  const problems: Problem[] = [];

  for (const { sheet, rows, start: found } of filled) {
    const name = filled.length > 1 ? sheet.name : null;
    const start = hasHeadings === undefined ? found : hasHeadings ? Math.max(0, found) : -1;
    if (sheet.headings) {
      tables.push({ sheet: name, headings: sheet.headings, rows });
    } else if (sheet.hidden || (someHaveHeadings && found < 0)) {
      problems.push({ kind: 'sheetSkipped', subject: sheet.name });
    } else if (start < 0) {
      const byRoom = fromRoomColumns(name, rows);
      if (!byRoom && hasHeadings === undefined) problems.push({ kind: 'noHeadings', sheet: name });
      tables.push(byRoom ?? { sheet: name, headings: null, rows });
    } else {
      for (const { number } of rows.slice(0, start)) {
        problems.push({ kind: 'title', sheet: name, row: number });
      }
      for (const table of splitAtHeadings(name, rows.slice(start))) tables.push(table);
    }
  }
  return { tables: tables.filter(({ rows }) => rows.length > 0), problems };
}
