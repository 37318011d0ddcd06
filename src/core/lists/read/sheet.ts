import { knownHeading } from '../headings';

/** A worksheet or text file as plain text cells. Row n of the file is `rows[n - 1]`. */
export type Sheet = {
  name: string;
  rows: readonly (readonly string[])[];
  hidden?: boolean;
  /** Set when the rows hold no headings of their own, but what each column is for is known. */
  headings?: readonly string[];
};

export const maxColumns = 200;

/** Headings are looked for among this many filled rows. */
export const headingSearchRows = 30;

export function filledCells(cells: readonly string[]): string[] {
  return cells.filter((cell) => cell.trim() !== '');
}

/** How many different things a row's cells name, if they are taken as headings. */
export function headingScore(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => (cell && knownHeading(cell)?.meaning) || [])).size;
}
