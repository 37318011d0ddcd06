// Pours blocks into pages.
import { at, group, leavesOf, stack, type Block, type Placed } from '../../pdf/blocks';
import { columnGap } from './sheet';

export type Piece = {
  block: Block;
  anchor?: number;
  holdsCode?: boolean;
  /** Heads the rest of it on the next page, if it has to be split. */
  continued?: Block;
};

/** `continued` stands in for the heading at the top of later pages. */
export type Section = { heading: Piece; continued: Block };

export type Page = { parts: Placed[]; holdsCode: boolean };

export type Place = { page: number; y: number };

const spaceAboveHeading = 18;
/** A gap of this share of a page is worth filling with a later piece, out of order. */
const gapWorthFilling = 0.2;
const piecesLookedAhead = 20;
/** A piece taller than a page starts where it is, if at least this much of it fits. */
const leastFirstPart = 170;
const leastRowsUnderHeading = 3;

export class Paginator {
  readonly pages: Page[] = [];
  /** Where each anchor landed. Pages count from 0. */
  readonly places = new Map<number, Place>();
  private page: Page = { parts: [], holdsCode: false };
  private y = 0;

  constructor(private readonly size: { height: number; columnWidth: number }) {}

  get isPageEmpty(): boolean {
    return this.page.parts.length === 0;
  }

  get spaceLeft(): number {
    return this.size.height - this.y;
  }

  endPage(): void {
    if (!this.isPageEmpty) this.pages.push(this.page);
    this.page = { parts: [], holdsCode: false };
    this.y = 0;
  }

  /** Whether a whole section in columns would fit on this page. */
  fitsInColumns({ heading }: Section, rows: readonly Block[]): boolean {
    const space = this.spaceLeft - spaceAboveHeading - heading.block.height;
    return twoColumns(rows, 0, space).end === rows.length;
  }

  /** For pieces that are each shorter than a page. */
  addInOrder(pieces: readonly Piece[]): void {
    for (const piece of pieces) {
      if (piece.block.height > this.spaceLeft) this.endPage();
      this.place(null, piece);
    }
  }

  /** Nothing is split that fits on a page, and a heading never ends one. */
  addPieces({ heading, continued }: Section, pieces: readonly Piece[]): void {
    const waiting = [...pieces].reverse();
    let lead: Piece | null = heading;
    let remainder: Block | null = null;
    for (let next = waiting.at(-1); next; next = waiting.at(-1)) {
      const space = this.spaceUnder(lead);
      const isGapLarge = space > this.size.height * gapWorthFilling;
      const reach = isGapLarge && next.block !== remainder ? piecesLookedAhead : 1;
      const ahead = waiting.slice(-reach).reverse();
      const index = ahead.findIndex(({ block }) => block.height <= space);
      const isOverlong = next.block.height > this.size.height - continued.height;
      const mustSplit = isOverlong ? space >= leastFirstPart : index < 0 && this.isPageEmpty;

      if (index === 0 || (index > 0 && !mustSplit)) {
        this.place(lead, ...waiting.splice(-1 - index, 1));
        lead = null;
        continue;
      }
      if (mustSplit) {
        const [first, rest] = split(next.block, space);
        this.place(lead, { ...next, block: first });
        waiting.pop();
        remainder = rest;
        if (rest.height > 0) waiting.push({ ...next, block: rest, anchor: undefined });
        lead = rest.height > 0 && next.continued ? { block: next.continued } : null;
        if (waiting.length === 0) return;
      }
      this.endPage();
      lead ??= { block: continued };
    }
  }

  /** Rows down one column and then the next. The last page's columns are level. */
  addColumns({ heading, continued }: Section, rows: readonly Block[]): void {
    let lead = heading;
    for (let start = 0; start < rows.length;) {
      let { middle, end } = twoColumns(rows, start, this.spaceUnder(lead));
      if (end === rows.length) middle = levelMiddle(rows, start, middle);
      else if (middle - start < leastRowsUnderHeading && !this.isPageEmpty) {
        this.endPage();
        continue;
      }
      // A row taller than a page still has to go somewhere.
      if (end === start) middle = end = start + 1;
      const block = group([
        at(0, 0, stack(rows.slice(start, middle))),
        at(this.size.columnWidth + columnGap, 0, stack(rows.slice(middle, end))),
      ]);
      this.place(lead, { block });
      start = end;
      lead = { block: continued };
      if (start < rows.length) this.endPage();
    }
  }

  private spaceUnder(lead: Piece | null): number {
    if (!lead) return this.spaceLeft;
    return this.spaceLeft - lead.block.height - (this.isPageEmpty ? 0 : spaceAboveHeading);
  }

  private place(lead: Piece | null, ...pieces: Piece[]): void {
    if (lead && !this.isPageEmpty) this.y += spaceAboveHeading;
    for (const { block, anchor, holdsCode } of lead ? [lead, ...pieces] : pieces) {
      if (anchor !== undefined) {
        this.places.set(anchor, { page: this.pages.length, y: this.y });
        this.page.parts.push(at(0, this.y, { anchor, width: 0, height: 0 }));
      }
      this.page.parts.push(at(0, this.y, block));
      this.page.holdsCode ||= holdsCode ?? false;
      this.y += block.height;
    }
  }
}

/** Parts a block between its lines and pictures. */
function split(block: Block, height: number): [Block, Block] {
  const leaves = leavesOf(block);
  const fits = ({ block, y }: Placed): boolean => y + block.height <= height;
  const rest = leaves.filter((leaf) => !fits(leaf));
  const top = Math.min(...rest.map(({ y }) => y));
  const moved = rest.map((leaf) => ({ ...leaf, y: leaf.y - top }));
  return [group(leaves.filter(fits)), group(moved, { height: block.height - top })];
}

function endOfColumn(rows: readonly Block[], start: number, height: number): number {
  let end = start;
  for (let y = rows[end]?.height ?? Infinity; y <= height; y += rows[end]?.height ?? Infinity)
    end++;
  return end;
}

function twoColumns(
  rows: readonly Block[],
  start: number,
  height: number,
): { middle: number; end: number } {
  const middle = endOfColumn(rows, start, height);
  return { middle, end: endOfColumn(rows, middle, height) };
}

function levelMiddle(rows: readonly Block[], start: number, fullest: number): number {
  const half = stack(rows.slice(start)).height / 2;
  return Math.min(fullest, endOfColumn(rows, start, half - 1) + 1);
}
