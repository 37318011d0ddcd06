// Page one, made to fit: shutoffs and contacts first, then as many other essentials as there is room for.
import { at, framed, group, padded, rule, stack, type Block, type Tag } from '../../pdf/blocks';
import { dialable, type AboutHome, type Contact } from '../aboutHome';
import { utilities, type Essentials } from '../essentials';
import { maskCodes } from '../maskCodes';
import type { Entry } from '../selection';
import { essentialCell, safetyLine, shutoffRow, type Allowance } from './emergencyRows';
import type { Target } from './listings';
import { leaderRow, ruledRow, underlinedHeading } from './parts';
import { columnGap, hairline, unlimited, type Sheet } from './sheet';

export type Front = {
  about: AboutHome;
  madeOn: Date;
  hasCodes: boolean;
  essentials: Essentials;
  targetOf(entry: Entry): Target;
};

/** From roomy to tight. A shortened place is whole on the thing's own page. */
const allowances: readonly Allowance[] = [
  { photo: 126, characters: 600 },
  { photo: 102, characters: 600 },
  { photo: 84, characters: 600 },
  { photo: 84, characters: 240 },
  { photo: 66, characters: 150 },
  { photo: 54, characters: 70 },
];
/** Photos shrink this far, and no further, to make room for other essentials. */
const lastRoomyEnough = 2;
const partGap = 12;
const linesToFillIn = 3;

/** Only the last contacts of a very full "About this home" can overflow the page. */
export async function frontPage(
  sheet: Sheet,
  front: Front,
): Promise<{ head: Block; parts: Block[] }> {
  const parent: Tag = { role: 'Sect' };
  const head = await masthead(sheet, front, parent);
  const calls = await whoToCall(sheet, front.about.contacts, parent);
  const otherRows = await otherEssentials(sheet, front, parent);
  const fits = (parts: Block[]): boolean => stack([head, ...parts]).height <= sheet.height;

  let parts: Block[] = [];
  for (const [index, allowance] of allowances.entries()) {
    const main = await shutoffs(sheet, front, allowance, parent);
    const withRows = (count: number): Block[] => [...main, ...otherRows.slice(0, count), ...calls];
    let count = otherRows.length;
    while (count > 0 && !fits(withRows(count))) count--;
    parts = withRows(count);
    if (fits(parts) && (count === otherRows.length || index >= lastRoomyEnough)) break;
  }
  return { head, parts };
}

async function masthead(sheet: Sheet, front: Front, parent: Tag): Promise<Block> {
  const { name, address } = front.about;
  const line = (
    text: string,
    type: 'answer' | 'body' | 'strong',
    width = sheet.width,
  ): Promise<Block> => sheet.text(text, type, width, { role: 'P', parent });
  const title = await sheet.text(maskCodes(name) || sheet.say('title'), 'title', sheet.width, {
    role: 'H1',
    parent,
  });
  const lines = [
    title,
    await line(maskCodes(address).replace(/,?\s*\n\s*/g, ', '), 'answer'),
    await line(sheet.say('madeOn', { date: front.madeOn }), 'body'),
  ];
  if (front.hasCodes) {
    const warning = await line(sheet.say('codeWarning'), 'strong', sheet.width - 14);
    lines.push(padded(framed(warning, sheet.width, { x: 7, y: 3 }), 5, 0));
  }
  return stack(lines);
}

async function shutoffs(
  sheet: Sheet,
  front: Front,
  allowance: Allowance,
  parent: Tag,
): Promise<Block[]> {
  const blocks = [await underlinedHeading(sheet, sheet.say('emergency'), { role: 'H2', parent })];
  const loneLines: (Block | null)[] = [];
  for (const utility of utilities) {
    const entry = front.essentials.shutoffs.get(utility);
    if (entry) {
      blocks.push(
        await shutoffRow(
          sheet,
          utility,
          { entry, target: front.targetOf(entry), parent },
          allowance,
        ),
      );
    } else loneLines.push(await safetyLine(sheet, utility, sheet.width, parent));
  }
  const lone = stack(loneLines, 6);
  if (lone.height > 0) blocks.push(ruledRow(lone, sheet.width));
  return [padded(stack(blocks.slice(0, 2)), partGap, 0), ...blocks.slice(2)];
}

async function otherEssentials(sheet: Sheet, front: Front, parent: Tag): Promise<Block[]> {
  const { others } = front.essentials;
  const rows: Block[] = [];
  for (let index = 0; index < others.length; index += 2) {
    const cells = [];
    for (const [column, entry] of others.slice(index, index + 2).entries()) {
      const cell = await essentialCell(sheet, { entry, target: front.targetOf(entry), parent });
      cells.push(at(column * (sheet.columnWidth + columnGap), 0, cell));
    }
    rows.push(ruledRow(group(cells), sheet.width, 5));
  }
  return rows;
}

async function whoToCall(
  sheet: Sheet,
  contacts: readonly Contact[],
  parent: Tag,
): Promise<Block[]> {
  const rows = [
    padded(await underlinedHeading(sheet, sheet.say('whoToCall'), { role: 'H2', parent }), 0, 3),
  ];
  for (const { name, role, phone } of contacts) {
    const who = maskCodes(name && role ? sheet.say('contact', { name, role }) : name || role);
    const number = dialable(phone);
    const paragraph: Tag = { role: 'P', parent };
    const tag: Tag = number ? { role: 'Link', parent: paragraph } : paragraph;
    const digits = await sheet.text(maskCodes(phone), 'name', unlimited, tag);
    const label = await sheet.text(
      `${who} `,
      'body',
      Math.max(120, sheet.width - digits.width - 12),
      tag,
    );
    const link = {
      tag,
      to: { uri: `tel:${number.replaceAll('#', '%23')}` },
      label: sheet.say('call', { name: who }),
    };
    rows.push(padded(leaderRow(label, digits, sheet.width, number ? link : null), 1, 0));
  }
  // With nobody saved, there are lines for a pen.
  for (let line = 0; contacts.length === 0 && line < linesToFillIn; line++) {
    rows.push(padded(rule(sheet.width, 0.5, hairline), 22, 0));
  }
  return [padded(stack(rows.slice(0, 2)), partGap, 0), ...rows.slice(2)];
}
