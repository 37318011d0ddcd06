// A room of the guide: its heading, its pictures and its things.
import type { Files } from '../../capabilities/files';
import { padded, stack, type Tag } from '../../pdf/blocks';
import { byName } from '../../text';
import type { Chapter, Entry } from '../selection';
import { entryRow } from './entryRow';
import type { Piece, Section } from './paginator';
import { section } from './parts';
import { roomViews } from './roomViews';
import type { Sheet } from './sheet';

export type LaidChapter = {
  title: string;
  anchor: number;
  section: Section;
  pieces: Piece[];
  entries: Entry[];
};

export type ChapterContext = {
  files: Files;
  /** By item id. Null for one that was asked for and could not be opened. */
  codes: ReadonlyMap<string, string | null>;
  /** They come first in their room. */
  shutoffs: ReadonlyMap<Entry, unknown>;
  isOnlyChapter: boolean;
  anchorOf(part: Entry | Chapter): number;
  onEntryDone(): void;
};

/** Reading a file is mostly waiting, so several are read at once. */
const entriesReadAhead = 8;

export async function layChapter(
  sheet: Sheet,
  chapter: Chapter,
  context: ChapterContext,
): Promise<LaidChapter> {
  const { files, codes, shutoffs, anchorOf } = context;
  const { place } = chapter;
  const parent: Tag = { role: 'Sect' };
  const entries = [...chapter.entries].sort(
    (a, b) => Number(shutoffs.has(b)) - Number(shutoffs.has(a)) || byName(a, b),
  );
  const isRoom = typeof place !== 'string';
  const title = isRoom
    ? place.name
    : sheet.say(place === 'noRoom' && context.isOnlyChapter ? 'onlyChapter' : place);
  const anchor = anchorOf(chapter);
  const laid = await section(sheet, title, anchor, parent);

  const views = isRoom ? await roomViews(sheet, files, place, entries, parent) : null;
  const pieces: Piece[] = views?.blocks.map((block) => ({ block })) ?? [];
  for (const [index, entry] of entries.entries()) {
    const coming = sheet.choices.photos ? entries.slice(index, index + entriesReadAhead) : [];
    for (const photo of coming.flatMap(({ photos }) => photos)) void sheet.load(photo);
    const code = codes.get(entry.id);
    const block = await entryRow(
      sheet,
      entry,
      { pin: views?.pins.get(entry) ?? null, code },
      parent,
    );
    const piece: Piece = { block, anchor: anchorOf(entry), holdsCode: typeof code === 'string' };
    if (block.height > sheet.height - laid.heading.block.height) {
      const name = await sheet.text(
        sheet.say('continued', { title: entry.name }),
        'name',
        sheet.width,
        null,
      );
      piece.continued = stack([laid.continued, padded(name, 6, 2)]);
    }
    pieces.push(piece);
    context.onEntryDone();
    await sheet.pdf.pause();
  }
  return { title, anchor, section: laid, pieces, entries };
}
