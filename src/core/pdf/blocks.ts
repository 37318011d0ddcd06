// What goes on a page, as values that can be measured and moved before anything is written.
// Sizes are in points, and y runs down the page.
import type { PDFDocument } from 'pdfkit';
import type { Size } from '../capabilities/photos';

/** An element of the structure that a screen reader follows, in the order of first appearance. */
export type Tag = {
  role: 'Sect' | 'H1' | 'H2' | 'H3' | 'P' | 'Span' | 'Figure' | 'Link' | ListRole;
  parent?: Tag;
  /** Describes a figure. */
  alt?: string;
  /** The text that a picture of text stands for. */
  actual?: string;
};

type ListRole = 'L' | 'LI' | 'Lbl' | 'LBody' | 'TOC' | 'TOCI';

export type Paint = (document: PDFDocument, x: number, y: number) => void;

/** One thing that is never split. Without a tag it is decoration, which screen readers skip. */
export type Mark = Size & { tag: Tag | null; paint: Paint };

/** An area that leads to an anchor or an address. Its tag has the role `Link`. */
export type Link = Size & { tag: Tag; to: { anchor: number } | { uri: string }; label: string };

/** A place that links lead to. */
export type Anchor = Size & { anchor: number };

export type Placed<Part = Block> = { block: Part; x: number; y: number };

export type Group = Size & { parts: readonly Placed[] };

export type Leaf = Mark | Link | Anchor;

export type Block = Leaf | Group;

export function at(x: number, y: number, block: Block): Placed {
  return { block, x, y };
}

/** Parts are painted, and read aloud, in the order given. */
export function group(parts: readonly Placed[], least?: Partial<Size>): Group {
  let { width = 0, height = 0 } = least ?? {};
  for (const { block, x, y } of parts) {
    width = Math.max(width, x + block.width);
    height = Math.max(height, y + block.height);
  }
  return { width, height, parts };
}

/** Blocks one under another. Those that are null or have no height are left out. */
export function stack(blocks: readonly (Block | null)[], gap = 0): Group {
  const parts: Placed[] = [];
  let y = 0;
  for (const block of blocks) {
    if (!block?.height) continue;
    parts.push(at(0, y, block));
    y += block.height + gap;
  }
  return group(parts);
}

/** Blocks side by side, level at the top. */
export function row(blocks: readonly Block[], gap = 0): Group {
  let x = 0;
  return group(
    blocks.map((block) => {
      const placed = at(x, 0, block);
      x += block.width + gap;
      return placed;
    }),
  );
}

export function padded(block: Block, above: number, below: number): Group {
  return group([at(0, above, block)], { height: above + block.height + below });
}

/** Free drawing, with the block's top left corner as the origin. */
export function shape(size: Size, tag: Tag | null, draw: (document: PDFDocument) => void): Mark {
  return {
    width: size.width,
    height: size.height,
    tag,
    paint(document, x, y) {
      draw(document.save().translate(x, y));
      document.restore();
    },
  };
}

export function rule(width: number, height: number, colour = 'black'): Mark {
  return shape({ width, height }, null, (document) => {
    document.rect(0, 0, width, height).fill(colour);
  });
}

/** A block inside a rounded outline of the given width. */
export function framed(block: Block, width: number, padding: { x: number; y: number }): Group {
  const height = block.height + 2 * padding.y;
  const outline = shape({ width, height }, null, (document) => {
    document.roundedRect(0, 0, width, height, 5).lineWidth(1.25).stroke('black');
  });
  return group([at(padding.x, padding.y, block), at(0, 0, outline)]);
}

export function linked(block: Block, link: Omit<Link, keyof Size>): Group {
  const { width, height } = block;
  return group([at(0, 0, block), at(0, 0, { ...link, width, height })]);
}

export function leavesOf(block: Block, x = 0, y = 0, found: Placed<Leaf>[] = []): Placed<Leaf>[] {
  if (!('parts' in block)) found.push({ block, x, y });
  else for (const part of block.parts) leavesOf(part.block, x + part.x, y + part.y, found);
  return found;
}
