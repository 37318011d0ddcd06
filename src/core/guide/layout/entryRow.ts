// One thing in its room: name, where it is, note, code and photos.
import { at, group, padded, row, rule, stack, type Block, type Tag } from '../../pdf/blocks';
import type { Entry } from '../selection';
import { containerPath, pinBadge, ruledRow } from './parts';
import type { Sheet } from './sheet';

export type EntryDetails = {
  pin: { number: number; labels: readonly string[] } | null;
  /** `null` for a code that was asked for and could not be opened. */
  code: string | null | undefined;
};

const nameColumn = 150;
const gap = 12;
const photoBox = { width: 136, height: 112 };
const smallPhotoHeight = 92;

export async function entryRow(
  sheet: Sheet,
  entry: Entry,
  { pin, code }: EntryDetails,
  parent: Tag,
): Promise<Block> {
  const { photos, hasMissing } = await photosOf(sheet, entry, parent);
  const [photo, ...morePhotos] = photos;
  // Names have a column of their own, for the eye to run down. Large print has no room for it.
  const left = sheet.choices.largePrint ? 0 : nameColumn + gap;
  const fullWidth = sheet.width - left;
  const width = fullWidth - (photo ? photoBox.width + gap : 0);
  const paragraph = (text: string, type: 'body' | 'strong' = 'body'): Promise<Block> =>
    sheet.text(text, type, width, { role: 'P', parent });

  const name = await nameBlock(sheet, entry.name, pin?.number, left ? nameColumn : width, parent);
  const lines: (Block | null)[] = left ? [] : [name];
  if (entry.lentTo)
    lines.push(await paragraph(sheet.say('lentTo', { name: entry.lentTo }), 'strong'));
  lines.push(await paragraph(containerPath(sheet, entry)), await paragraph(entry.whereText));
  for (const label of pin?.labels ?? []) {
    lines.push(await paragraph(sheet.say('pinLabel', { number: pin?.number ?? 0, label })));
  }
  if (hasMissing) lines.push(await paragraph(sheet.say('photoMissing', { name: entry.name })));

  const details = async (across: number): Promise<Block> =>
    stack(
      [
        await noteBlock(sheet, entry.note, across, parent),
        entry.hasCode ? await codeBlock(sheet, code, across, parent) : null,
      ],
      4,
    );
  const place = stack(lines, 1);
  const beside = stack([place, await details(width)], 4);
  const top = (text: Block): Block =>
    group([
      ...(left ? [at(0, 0, name)] : []),
      at(left, left ? 1 : 0, text),
      ...(photo ? [at(sheet.width - photo.width, 0, photo)] : []),
    ]);
  let body = top(beside);
  // A long note is shorter, and easier to read, across the whole page.
  if (beside.height > 2 * photoBox.height && width < sheet.width) {
    const below = stack([top(place), await details(sheet.width)], 6);
    if (below.height < body.height) body = below;
  }
  const strip = row(morePhotos, 6);
  return ruledRow(stack([body, group([at(sheet.width - strip.width, 0, strip)])], 6), sheet.width);
}

async function photosOf(
  sheet: Sheet,
  { name, photos }: Entry,
  parent: Tag,
): Promise<{ photos: Block[]; hasMissing: boolean }> {
  const wanted = sheet.choices.photos ? photos : [];
  const smallBox = { width: (sheet.width - 18) / 4, height: smallPhotoHeight };
  const found: Block[] = [];
  for (const photo of wanted) {
    const tag: Tag = { role: 'Figure', parent, alt: sheet.say('photoOf', { name }) };
    const block = await sheet.photo(photo, name, found.length === 0 ? photoBox : smallBox, tag);
    if (block) found.push(block);
  }
  return { photos: found, hasMissing: found.length < wanted.length };
}

async function nameBlock(
  sheet: Sheet,
  name: string,
  pinNumber: number | undefined,
  width: number,
  parent: Tag,
): Promise<Block> {
  const tag: Tag = { role: 'H3', parent };
  if (pinNumber === undefined) return sheet.text(name, 'name', width, tag);
  const badge = await pinBadge(sheet, pinNumber, {
    role: 'Span',
    parent: tag,
    actual: `${pinNumber}. `,
  });
  return row([badge, await sheet.text(name, 'name', width - badge.width - 6, tag)], 6);
}

/** A bar down its side sets the note apart from the where text. Each line carries its own part. */
async function noteBlock(sheet: Sheet, note: string, width: number, parent: Tag): Promise<Block> {
  const { parts } = await sheet.text(note, 'body', width - 9, { role: 'P', parent });
  return stack(parts.map(({ block }) => row([rule(2, block.height + 0.01, '#999'), block], 7)));
}

async function codeBlock(
  sheet: Sheet,
  code: EntryDetails['code'],
  width: number,
  parent: Tag,
): Promise<Block> {
  const tag: Tag = { role: 'P', parent };
  if (typeof code !== 'string') {
    return sheet.text(
      sheet.say(code === null ? 'codeUnreadable' : 'codeWithheld'),
      'strong',
      width,
      tag,
    );
  }
  const label = await sheet.text(`${sheet.say('code')} `, 'body', width, tag);
  const value = await sheet.text(code, 'code', width, tag);
  if (value.parts.length === 1 && label.width + 6 + value.width <= width) {
    return row([padded(label, 3 * sheet.scale, 0), value], 6);
  }
  const isWrapped = value.parts.length > code.split('\n').length;
  const hint = isWrapped
    ? await sheet.text(`${sheet.say('codeOnOneLine')} `, 'body', width, tag)
    : label;
  return stack([hint, value]);
}
