// The contents and the A to Z.
import { at, group, padded, type Block, type Tag } from '../../pdf/blocks';
import type { IndexLine } from '../indexLines';
import { leaderRow } from './parts';
import { unlimited, type Sheet } from './sheet';

/** Where a link leads. Pages count from 1. */
export type Target = { anchor: number; page: number };

const digitWidth = 9.5;
const hangingIndent = 10;
const letterRoom = 18;

async function listingRow(
  sheet: Sheet,
  label: string,
  { anchor, page }: Target,
  { width, digits }: { width: number; digits: number },
  parent: Tag,
): Promise<Block> {
  const tag: Tag = { role: 'Link', parent };
  const across = width - (digits * digitWidth + 4) * sheet.scale - hangingIndent;
  const { parts } = await sheet.text(`${label} `, 'body', across, tag);
  const words = group(parts.map((line, index) => ({ ...line, x: index > 0 ? hangingIndent : 0 })));
  const number = await sheet.text(String(page), 'strong', unlimited, tag);
  const link = { tag, to: { anchor }, label: sheet.say('goTo', { name: label, page }) };
  return leaderRow(words, number, width, link);
}

export async function contentsRows(
  sheet: Sheet,
  lines: readonly (Target & { title: string })[],
  parent: Tag,
): Promise<Block[]> {
  const list: Tag = { role: 'TOC', parent };
  const rows: Block[] = [];
  for (const line of lines) {
    const tag: Tag = { role: 'TOCI', parent: list };
    // Room for any number, so that the row keeps its height once the number is known.
    const space = { width: sheet.columnWidth, digits: 4 };
    rows.push(padded(await listingRow(sheet, line.title, line, space, tag), 1, 1));
  }
  return rows;
}

/** The letter to file a name under, for alphabets whose letters sort plainly. */
function initialOf(name: string): string {
  const letter = name.normalize('NFD').charAt(0).toUpperCase();
  return /^[A-ZΑ-ΩА-Я]$/.test(letter) ? letter : '';
}

export async function indexRows(
  sheet: Sheet,
  lines: readonly (IndexLine & Target)[],
  parent: Tag,
): Promise<Block[]> {
  const list: Tag = { role: 'L', parent };
  const indent = letterRoom * sheet.scale;
  const rows: Block[] = [];
  let initial = '';
  for (const line of lines) {
    await sheet.pdf.pause();
    const { name, roomName } = line.entry;
    const own =
      line.needsRoom && roomName ? sheet.say('nameInRoom', { name, room: roomName }) : name;
    const label = line.isOtherName ? sheet.say('see', { other: line.name, name: own }) : own;
    const tag: Tag = { role: 'LBody', parent: { role: 'LI', parent: list } };
    const space = { width: sheet.columnWidth - indent, digits: String(line.page).length };
    const parts = [at(indent, 0, await listingRow(sheet, label, line, space, tag))];
    const isFirst = initialOf(line.name) !== initial;
    initial = initialOf(line.name);
    if (isFirst) parts.push(at(0, 0, await sheet.text(initial, 'strong', unlimited, null)));
    rows.push(padded(group(parts), isFirst && rows.length > 0 ? 6 : 1, 0));
  }
  return rows;
}
