import type { Refusal } from '../outcome';

/** Where a row stands, numbered as a spreadsheet shows it. `sheet` is set if there are several. */
export type RowPlace = { sheet: string | null; row: number };

/** These mean that something in the file is not brought in. */
const losses = [
  'noName',
  'tooManyCellsNearCode',
  'codeTooLong',
  'noteCut',
  'sheetSkipped',
  'photoMissing',
  'photosNotIncluded',
] as const;

export type ProblemKind =
  | (typeof losses)[number]
  | 'lettersGuessed'
  | 'lettersDamaged'
  | 'noHeadings'
  | 'nameColumnGuessed'
  | 'title'
  | 'notAnItem'
  | 'roomHeading'
  | 'tooManyCells'
  | 'tooFewCells'
  | 'movedToNote'
  | 'roomTooLong'
  | 'notUnderstood'
  | 'codeLooksChanged'
  | 'codeInText'
  | 'containerNotFound'
  | 'tooManyFavourites'
  | 'mayBeDouble';

/** `subject` is a heading, a sheet or a room. It never quotes a cell that could hold a code. */
export type Problem = Partial<RowPlace> & { kind: ProblemKind; subject?: string };

export function isLoss({ kind }: Problem): boolean {
  return losses.some((loss) => loss === kind);
}

export type FileProblem =
  | 'listTooLarge'
  | 'listEmpty'
  | 'notAList'
  | 'otherSpreadsheet'
  | 'lockedOrOldExcel'
  | 'damagedFile'
  | 'openQuote'
  | 'tooManyRows'
  | 'tooManyColumns';

/** The result of reading a file. A refusal names the row at fault, if one is. */
export type Reading<Value> = { ok: true; value: Value } | (Refusal<FileProblem> & { row?: number });
