// Reads a list's tables row by row.
import { layOut, sheetHeading, type Column, type ColumnChoices, type Layout } from './columns';
import { readEntry, type Entry } from './entry';
import { pacedForEach, type OnProgress } from '../pace';
import type { Problem, RowPlace } from './problems';
import type { List } from './read/openList';
import { filledCells } from './read/sheet';
import { isRoomWord } from './roomWords';
import { findTables, usualWidth, type Row, type Table } from './tables';

export type ListChoices = { columns: ColumnChoices; hasHeadings?: boolean };

export type ListEntries = {
  entries: Entry[];
  /** Each heading once, however many sheets have it. */
  columns: Column[];
  /** Undefined if there is no doubt whether the first row holds headings. */
  hasHeadings: boolean | undefined;
  problems: Problem[];
};

const dittoMark = /^\s*(["”〃]|''|ditto|same as above)\s*$/i;
const unnamedSheet = /^(sheet|tabelle|feuil|hoja|foglio|blad|planilha|лист)\s*\d*$/i;

/** Makes the sheet's name one more column, since people keep a sheet for each room. */
function withSheetColumn(table: Table): Table {
  const { sheet, headings, rows } = table;
  if (!sheet || !headings || unnamedSheet.test(sheet)) return table;
  return {
    sheet,
    headings: [sheetHeading, ...headings],
    rows: rows.map(({ number, cells }) => ({ number, cells: [sheet, ...cells] })),
  };
}

/** Reads one table's rows in order, since a row can lean on those above it. */
function rowReader(table: Table, layout: Layout, problems: Problem[]): (row: Row) => Entry | null {
  const { sheet, headings } = table;
  const hasRole = (wanted: string): boolean => layout.columns.some(({ role }) => role === wanted);
  const placeColumns = layout.columns.filter(({ role }) => role === 'room' || role === 'where');
  const headedWidth = headings
    ? headings.map((cell) => cell.trim() !== '').lastIndexOf(true) + 1
    : 0;
  const width = usualWidth(table);
  const codeIndex = layout.columns.find(({ role }) => role === 'code')?.index ?? Infinity;
  let above: readonly string[] = [];
  let roomAbove: string | undefined;

  return ({ number, cells: typed }) => {
    const place: RowPlace = { sheet, row: number };
    const cells = [...typed];
    const surplus = headings ? filledCells(cells.slice(headings.length)) : [];
    if (surplus.length > 0 || cells.length > width) {
      // A stray comma moves every later cell, which could put a code in the note.
      const mayLeak = filledCells(cells.slice(codeIndex + 1)).length > 0;
      problems.push({ ...place, kind: mayLeak ? 'tooManyCellsNearCode' : 'tooManyCells' });
      if (mayLeak) return null;
    }
    if (!hasRole('id')) {
      for (const { index } of placeColumns) {
        if (dittoMark.test(cells[index] ?? '')) cells[index] = above[index] ?? '';
      }
      above = cells;
      const heading = roomHeading(cells, layout);
      if (heading) {
        roomAbove = heading;
        problems.push({ ...place, kind: 'roomHeading', subject: heading });
        return null;
      }
    }
    if (cells.length < headedWidth) problems.push({ ...place, kind: 'tooFewCells' });
    const entry = readEntry(cells, surplus, layout, place, problems);
    if (entry && roomAbove) entry.room ??= roomAbove;
    return entry;
  };
}

/** A row with nothing but "Kitchen" or "Boat:" names the room of the rows under it. */
function roomHeading(cells: readonly string[], { columns }: Layout): string | undefined {
  const filled = columns.filter(
    ({ index, label }) => label !== sheetHeading && cells[index]?.trim(),
  );
  const [column] = filled;
  if (!column || filled.length > 1 || !['name', 'room'].includes(column.role)) return undefined;
  const text = cells[column.index]?.trim() ?? '';
  const name = text.replace(/\s*:$/, '');
  return isRoomWord(name) || /^[^\d\n]{1,40}:$/.test(text) ? name : undefined;
}

export async function readEntries(
  list: List,
  choices: ListChoices,
  onProgress?: OnProgress,
): Promise<ListEntries> {
  const found = findTables(list.sheets, choices.hasHeadings);
  const problems = [...list.problems, ...found.problems];
  const columns = new Map<string, Column>();
  const steps: [Row, (row: Row) => Entry | null][] = [];
  let hasHeadings = choices.hasHeadings;

  await pacedForEach(found.tables.map(withSheetColumn), undefined, (table) => {
    const layout = layOut(table, choices.columns);
    if (!table.headings) hasHeadings ??= false;
    if (layout.nameIsGuessed) {
      hasHeadings ??= true;
      const subject = layout.columns.find(({ role }) => role === 'name')?.label;
      if (subject) problems.push({ kind: 'nameColumnGuessed', sheet: table.sheet, subject });
    }
    for (const column of layout.columns) {
      if (!columns.has(column.key)) columns.set(column.key, column);
    }
    const read = rowReader(table, layout, problems);
    for (const row of table.rows) steps.push([row, read]);
  });

  const entries: Entry[] = [];
  await pacedForEach(steps, onProgress, ([row, read]) => {
    const entry = read(row);
    if (entry) entries.push(entry);
  });
  return { entries, columns: [...columns.values()], hasHeadings, problems };
}
