// Reads one row of a table as an item.
import { itemTextLimits, type ItemFields } from '../home/items';
import { limits } from '../limits';
import { isLongerThan, tidyLine, tidyText } from '../text';
import {
  looksChangedByExcel,
  readCategory,
  readMoment,
  readReminder,
  readYesNo,
} from './cellValues';
import type { Column, Layout } from './columns';
import type { Role } from './headings';
import type { Problem, ProblemKind, RowPlace } from './problems';

export type Entry = {
  place: RowPlace;
  /** Set in a row of our own spreadsheet, where an empty cell means "nothing". */
  ownId: string;
  /** The row's id in another app. */
  ref: string;
  /** Only what the row speaks of. */
  fields: Partial<ItemFields> & { name: string };
  /** Whether the note is the item's whole note, and not only lines to add to it. */
  hasWholeNote: boolean;
  room?: string;
  roomInGuide?: boolean;
  code: string;
  /** A name, or "Name #id", or "#id". */
  container?: string;
  photoFiles: string[];
};

type Cell = { column: Column; text: string };

const homeboxNothing = /^(false|0|0\.0+|0001-01-01.*|000-000)$/;
const reminderRoles = ['task', 'repeat', 'dueDay', 'startDay'] as const;

function labelled({ column, text }: Cell): string {
  return column.label && !column.isProse ? `${column.label}: ${text}` : text;
}

/** Cuts at the end of a word where that loses little. */
export function shortened(text: string, limit: number): string {
  const start = [...text.slice(0, limit * 2)].slice(0, limit - 1).join('');
  return `${start.replace(/\s+\S{0,20}$/, '')}…`;
}

/** One row's cells by role. Whatever fits nowhere else ends in `noteLines`. */
class RowReader {
  readonly noteLines: string[] = [];
  private readonly cells = new Map<Role, Cell[]>();
  readonly isOwn: boolean;

  constructor(
    cells: readonly string[],
    readonly layout: Layout,
    private readonly place: RowPlace,
    private readonly problems: Problem[],
  ) {
    for (const column of layout.columns) {
      const text = cells[column.index] ? tidyText(cells[column.index] ?? '') : '';
      const ofRole = this.cells.get(column.role) ?? [];
      this.cells.set(column.role, ofRole);
      if (text) ofRole.push({ column, text });
    }
    this.isOwn = this.text('id') !== undefined;
  }

  all(role: Role): Cell[] {
    return this.cells.get(role) ?? [];
  }

  /** Undefined if the row says nothing about it. */
  text(role: Role, separator = ' '): string | undefined {
    const cells = this.cells.get(role);
    if (!cells || (cells.length === 0 && !this.isOwn)) return undefined;
    return cells.map(({ text }) => text).join(separator);
  }

  report(kind: ProblemKind, role?: Role): void {
    this.problems.push({ ...this.place, kind, subject: role && this.all(role)[0]?.column.label });
  }

  moveToNote(role: Role): void {
    this.noteLines.push(...this.all(role).map(labelled));
  }

  /** Text over its limit is shortened, and kept whole in the note. */
  fitted(role: Role, text: string, limit: number): string {
    if (!isLongerThan(text, limit)) return text;
    this.report('movedToNote', role);
    this.noteLines.push(text);
    return shortened(text, limit);
  }

  parsed<Value>(role: Role, parse: (text: string) => Value | undefined): Value | undefined {
    const text = this.text(role);
    const value = text ? parse(text) : undefined;
    if (text && value === undefined) {
      this.report('notUnderstood', role);
      this.moveToNote(role);
    }
    return value;
  }
}

function readPlace(row: RowReader): { room?: string; whereText?: string } {
  const { isHomebox, columns } = row.layout;
  const isSortly = columns.some(({ role }) => role === 'entryType');
  let room = row.text('room');
  let where = row.text('where', isSortly ? ' / ' : ', ');
  let inner = '';
  if (room && (isHomebox || isSortly)) {
    const path = room
      .split('/')
      .map(tidyLine)
      .filter((part) => part && part !== 'All Items');
    room = path[0];
    inner = path.slice(1).join(' / ');
  }
  room &&= tidyLine(room);
  if (room && !row.isOwn && /^([-–—?]+|n\/a|none|no room)$/i.test(room)) room = undefined;
  if (room && isLongerThan(room, limits.roomName)) {
    row.report('roomTooLong', 'room');
    [inner, room] = [[room, inner].filter(Boolean).join(' / '), undefined];
  }
  if (inner) where = where ? `${inner}, ${where}` : inner;
  return { room, whereText: where && row.fitted('where', where, limits.whereText) };
}

function readCode(row: RowReader): string {
  const cells = row
    .all('code')
    .filter(({ text }) => row.isOwn || !/^([-–—]|n\/a|none)$/i.test(text));
  const code = cells.length > 1 ? cells.map(labelled).join('; ') : (cells[0]?.text ?? '');
  if (isLongerThan(code, limits.code)) {
    row.report('codeTooLong', 'code');
    return '';
  }
  if (cells.some(({ text }) => looksChangedByExcel(text))) row.report('codeLooksChanged', 'code');
  return code;
}

function readUpkeep(row: RowReader): Partial<ItemFields> {
  const [task, repeat, due, start] = reminderRoles.map((role) => row.text(role));
  let reminder: ItemFields['reminder'] | undefined = repeat === '' ? null : undefined;
  if (task || repeat || due) {
    reminder = readReminder(tidyLine(task ?? ''), repeat ?? '', due ?? '', start ?? '');
    if (!reminder) {
      row.report('notUnderstood', task ? 'task' : repeat ? 'repeat' : 'dueDay');
      for (const role of reminderRoles) row.moveToNote(role);
    }
  }
  return {
    reminder,
    checkedAt: row.text('checkedAt') === '' ? null : row.parsed('checkedAt', readMoment),
    favourite: row.text('favourite') === '' ? false : row.parsed('favourite', readYesNo),
  };
}

function readNote(row: RowReader, surplus: readonly string[]): string {
  const cells = row.all('note').filter(({ column, text }) => {
    const isNothing = row.layout.isHomebox && homeboxNothing.test(text);
    return !isNothing || column.isProse || /^quantity$/i.test(column.label);
  });
  const tidyTags = (cell: Cell): Cell =>
    /^(tags|labels)$/i.test(cell.column.label)
      ? { ...cell, text: cell.text.split(/\s*;\s*/).join(', ') }
      : cell;
  const prose = cells.filter(({ column }) => column.isProse).map(({ text }) => text);
  const others = cells
    .filter(({ column }) => !column.isProse)
    .map(tidyTags)
    .map(labelled);
  const note = [...prose, ...row.noteLines, ...others, ...surplus.map(tidyText)].join('\n');
  if (!isLongerThan(note, limits.note)) return note;
  row.report('noteCut');
  return shortened(note, limits.note);
}

/** Null, with a problem, if the row is no item. `surplus` are cells past the last heading. */
export function readEntry(
  cells: readonly string[],
  surplus: readonly string[],
  layout: Layout,
  place: RowPlace,
  problems: Problem[],
): Entry | null {
  const row = new RowReader(cells, layout, place, problems);
  const line = (role: 'name' | 'alsoCalled' | 'lentTo'): string | undefined => {
    const text = row.text(role);
    return text && row.fitted(role, tidyLine(text), itemTextLimits[role]);
  };
  const isTotal = /^(grand |sub ?)?totals?:?$/i.test(row.text('name') ?? row.text('room') ?? '');
  if (row.text('entryType')?.toLowerCase() === 'folder' || (isTotal && !row.isOwn)) {
    row.report('notAnItem');
    return null;
  }
  const name = line('name');
  if (!name) {
    row.report('noName');
    return null;
  }

  const { room, whereText } = readPlace(row);
  const category = readCategory(row.text('category') ?? '');
  if (!category) row.moveToNote('category');
  const roomInGuide = row.parsed('roomInGuide', readYesNo);
  const fields: Partial<ItemFields> = {
    whereText,
    category,
    alsoCalled: line('alsoCalled'),
    lentTo: line('lentTo'),
    inGuide: row.parsed('inGuide', readYesNo),
    codeInGuide: row.parsed('codeInGuide', readYesNo),
    ...readUpkeep(row),
  };
  const hasWholeNote = row.isOwn && layout.columns.some((c) => c.role === 'note' && c.isProse);
  const note = readNote(row, surplus);
  if (note || hasWholeNote) fields.note = note;
  const parentRef = row.text('parentRef');
  const spoken = Object.entries(fields).filter(([, value]) => value !== undefined);
  return {
    place,
    ownId: row.text('id') ?? '',
    ref: row.text('ref') ?? '',
    fields: { name, ...Object.fromEntries(spoken) },
    hasWholeNote,
    room,
    roomInGuide,
    code: readCode(row),
    container: parentRef ? `#${parentRef}` : row.text('container'),
    photoFiles:
      row
        .text('photos')
        ?.split(/\s*[\n;]\s*/)
        .filter(Boolean) ?? [],
  };
}
