// The things on page one. It goes on the fridge, so nothing here may be or show a code.
import { at, framed, group, linked, stack, type Block, type Tag } from '../../pdf/blocks';
import { clustersOf } from '../../pdf/wrap';
import type { Utility } from '../../search/meaning';
import { maskCodes } from '../maskCodes';
import type { Entry } from '../selection';
import { utilityIcon } from './icons';
import type { Target } from './listings';
import { containerPath, ruledRow } from './parts';
import { unlimited, type Sheet } from './sheet';

/** How much space a thing gets: its photo's height, and the characters of its place. */
export type Allowance = { photo: number; characters: number };

export type Essential = { entry: Entry; target: Target; parent: Tag };

const gap = 10;
const labelColumn = 74;
const pageColumn = 62;

export function shortened(text: string, characters: number): string {
  const clusters = clustersOf(text.replace(/\s*\n\s*/g, ' '));
  if (clusters.length <= characters) return clusters.join('');
  return `${clusters
    .slice(0, characters)
    .join('')
    .replace(/\s+\S{0,15}$/, '')}…`;
}

export async function safetyLine(
  sheet: Sheet,
  utility: Utility,
  width: number,
  parent: Tag,
): Promise<Block | null> {
  if (utility === 'water') return null;
  const text = await sheet.text(sheet.say(`${utility}Safety`), 'strong', width - 14, {
    role: 'P',
    parent,
  });
  return framed(text, width, { x: 7, y: 3 });
}

function placeOf(sheet: Sheet, entry: Entry, characters: number): string {
  const where = [containerPath(sheet, entry), entry.whereText].filter(Boolean).join('. ');
  const room = entry.roomName;
  const repeatsRoom = where.toLowerCase().startsWith(room.toLowerCase());
  const place = where && !repeatsRoom ? sheet.say('inRoom', { room, where }) : where || room;
  return shortened(maskCodes(place), characters);
}

async function photoOf(
  sheet: Sheet,
  { entry, parent }: Essential,
  height: number,
): Promise<Block | null> {
  const [photo] = entry.photos;
  // The photo of a thing with a code may show it.
  if (!photo || !sheet.choices.photos || entry.hasCode) return null;
  const tag: Tag = {
    role: 'Figure',
    parent,
    alt: sheet.say('photoOf', { name: maskCodes(entry.name) }),
  };
  return sheet.photo(photo, entry.name, { width: (height * 4) / 3, height }, tag);
}

async function pageLink(sheet: Sheet, { entry, target, parent }: Essential): Promise<Block> {
  const tag: Tag = { role: 'Link', parent: { role: 'P', parent } };
  const { anchor, page } = target;
  const words = await sheet.text(sheet.say('page', { page }), 'body', unlimited, tag);
  const label = sheet.say('goTo', { name: maskCodes(entry.name), page });
  return linked(words, { tag, to: { anchor }, label });
}

export async function shutoffRow(
  sheet: Sheet,
  utility: Utility,
  essential: Essential,
  allowance: Allowance,
): Promise<Block> {
  const { entry, parent } = essential;
  const left = labelColumn * sheet.scale + gap;
  const photo = await photoOf(sheet, essential, allowance.photo);
  const fullWidth = sheet.width - left;
  const width = fullWidth - (photo ? (allowance.photo * 4) / 3 + gap : 0);

  const label = await sheet.text(sheet.say(utility), 'name', left, { role: 'H3', parent });
  const nameWidth = width - pageColumn * sheet.scale;
  const name = await sheet.text(maskCodes(entry.name), 'lead', nameWidth, { role: 'P', parent });
  const place = await sheet.text(placeOf(sheet, entry, allowance.characters), 'answer', width, {
    role: 'P',
    parent,
  });
  const page = await pageLink(sheet, essential);
  const text = group([
    at(0, 0, stack([name, place], 1)),
    at(width - page.width, 3 * sheet.scale, page),
  ]);
  const beside = (words: Block): Block =>
    group([at(0, 0, words), ...(photo ? [at(fullWidth - photo.width, 0, photo)] : [])]);
  // The safety line goes beside the photo or under it, whichever takes less of the page.
  const narrow = beside(stack([text, await safetyLine(sheet, utility, width, parent)], 4));
  const wide = stack([beside(text), await safetyLine(sheet, utility, fullWidth, parent)], 4);
  return ruledRow(
    group([
      at(0, 2 * sheet.scale, stack([label, utilityIcon(utility, 34)], 2)),
      at(left, 0, wide.height < narrow.height ? wide : narrow),
    ]),
    sheet.width,
  );
}

/** Half a row, for an essential that is not a shutoff. */
export async function essentialCell(sheet: Sheet, essential: Essential): Promise<Block> {
  const { entry, parent } = essential;
  const photoHeight = 54;
  const photo = await photoOf(sheet, essential, photoHeight);
  const side = Math.max((photoHeight * 4) / 3, pageColumn * sheet.scale);
  const width = sheet.columnWidth - (photo ? side + 6 : 0);
  const page = await pageLink(sheet, essential);
  const nameWidth = sheet.columnWidth - side - 6;
  const name = await sheet.text(maskCodes(entry.name), 'strong', nameWidth, { role: 'H3', parent });
  const place = await sheet.text(placeOf(sheet, entry, 110), 'body', width, { role: 'P', parent });
  return group([
    at(0, 0, stack([name, place])),
    at(sheet.columnWidth - page.width, 0, page),
    ...(photo ? [at(sheet.columnWidth - photo.width, page.height + 1, photo)] : []),
  ]);
}
