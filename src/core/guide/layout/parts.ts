// Small things that several parts of the guide draw.
import {
  at,
  group,
  linked,
  padded,
  rule,
  shape,
  stack,
  type Block,
  type Group,
  type Link,
  type Tag,
} from '../../pdf/blocks';
import type { Entry } from '../selection';
import type { Section } from './paginator';
import { hairline, unlimited, type Sheet } from './sheet';

export async function underlinedHeading(sheet: Sheet, title: string, tag: Tag): Promise<Block> {
  return stack([await sheet.text(title, 'heading', sheet.width, tag), rule(sheet.width, 2)], 2);
}

export async function section(
  sheet: Sheet,
  title: string,
  anchor: number,
  parent: Tag,
  spaceBelow = 0,
): Promise<Section> {
  const heading = await underlinedHeading(sheet, title, { role: 'H2', parent });
  const again = await sheet.text(sheet.say('continued', { title }), 'strong', sheet.width, null);
  return {
    heading: { block: padded(heading, 0, spaceBelow), anchor },
    continued: padded(stack([again, rule(sheet.width, 1)], 2), 0, spaceBelow),
  };
}

/** A row of a table, with air around it and a line under it. */
export function ruledRow(block: Block, width: number, air = 6): Block {
  return stack([padded(block, air, air), rule(width, 0.5, hairline)]);
}

/** A white number on a black disc: the same on a picture as beside the thing that it marks. */
export async function pinBadge(sheet: Sheet, number: number, tag: Tag | null): Promise<Block> {
  const style = { size: 13 * sheet.scale, face: 'bold', colour: 'white' } as const;
  const digits = await sheet.pdf.text(String(number), style, unlimited, tag);
  const height = 20 * sheet.scale;
  const width = Math.max(height, digits.width + 7);
  const disc = shape({ width, height }, null, (document) => {
    document.roundedRect(-1, -1, width + 2, height + 2, height / 2 + 1).fill('white');
    document.roundedRect(0, 0, width, height, height / 2).fill('black');
  });
  return group([
    at(0, 0, disc),
    at((width - digits.width) / 2, (height - digits.height) / 2, digits),
  ]);
}

/** A label, a dotted line and a number at the right edge, all of it a link. */
export function leaderRow(
  label: Group,
  end: Block,
  width: number,
  link: Pick<Link, 'tag' | 'to' | 'label'> | null,
): Block {
  const y = Math.max(0, label.height - end.height);
  const last = label.parts.at(-1);
  const from = (last ? last.x + last.block.width : 0) + 5;
  const length = Math.max(0, width - end.width - 4 - from);
  const dots = shape({ width: length, height: end.height }, null, (document) => {
    const baseline = end.height * 0.75;
    document.moveTo(length, baseline).lineTo(0, baseline).lineWidth(1).lineCap('round');
    document.dash(0.01, { space: 4 }).stroke('black');
  });
  const parts = [at(0, 0, label), at(width - end.width, y, end)];
  const block = group(length > 8 ? [...parts, at(from, y, dots)] : parts);
  return link ? linked(block, link) : block;
}

/** "In Safe, in Desk": the containers of a thing, from the inside out. */
export function containerPath(sheet: Sheet, { containers }: Entry): string {
  return containers.reduce(
    (path, { name }) =>
      path ? sheet.say('inOuterContainer', { path, name }) : sheet.say('inContainer', { name }),
    '',
  );
}
