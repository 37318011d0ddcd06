// Puts the guide together: page one, contents, rooms and the A to Z.
import type { Files } from '../../capabilities/files';
import { at, group, type Block, type Tag } from '../../pdf/blocks';
import type { Bookmark, Composition } from '../../pdf/writePdf';
import { byName } from '../../text';
import type { AboutHome } from '../aboutHome';
import { findEssentials } from '../essentials';
import { indexLines } from '../indexLines';
import type { Chapter, Entry } from '../selection';
import { shortened } from './emergencyRows';
import { entryRow } from './entryRow';
import { frontPage } from './frontPage';
import { contentsRows, indexRows, type Target } from './listings';
import { Paginator, type Page, type Piece, type Place, type Section } from './paginator';
import { section } from './parts';
import { roomViews } from './roomViews';
import { margins, unlimited, type Sheet } from './sheet';

export type GuideContent = {
  title: string;
  about: AboutHome;
  madeOn: Date;
  chapters: readonly Chapter[];
  /** By item id. Null for one that was asked for and could not be opened. */
  codes: ReadonlyMap<string, string | null>;
};

type LaidChapter = {
  title: string;
  anchor: number;
  section: Section;
  pieces: Piece[];
  entries: Entry[];
};

const fixedAnchors = { front: 0, contents: 1, index: 2, firstFree: 3 } as const;

export async function composeGuide(
  sheet: Sheet,
  files: Files,
  content: GuideContent,
  onEntryDone: () => void,
): Promise<Composition> {
  const { pause } = sheet.pdf;
  const entries = content.chapters.flatMap((chapter) => chapter.entries);
  const anchors = new Map<Entry | Chapter, number>();
  for (const part of [...content.chapters, ...entries]) {
    anchors.set(part, fixedAnchors.firstFree + anchors.size);
  }
  const anchorOf = (part: Entry | Chapter): number => anchors.get(part) ?? fixedAnchors.front;
  const essentials = await findEssentials(entries, pause);
  const shutoffs = new Set(essentials.shutoffs.values());

  const chapters: LaidChapter[] = [];
  for (const chapter of content.chapters) {
    const parent: Tag = { role: 'Sect' };
    const title = titleOf(sheet, chapter, content.chapters.length);
    const anchor = anchorOf(chapter);
    const sorted = [...chapter.entries].sort(
      (a, b) => Number(shutoffs.has(b)) - Number(shutoffs.has(a)) || byName(a, b),
    );
    const views =
      typeof chapter.place === 'string'
        ? null
        : await roomViews(sheet, files, chapter.place, sorted, parent);
    const pieces: Piece[] = views?.blocks.map((block) => ({ block })) ?? [];
    for (const entry of sorted) {
      const code = content.codes.get(entry.id);
      const block = await entryRow(
        sheet,
        entry,
        { pin: views?.pins.get(entry) ?? null, code },
        parent,
      );
      pieces.push({ block, anchor: anchorOf(entry), holdsCode: typeof code === 'string' });
      onEntryDone();
      await pause();
    }
    chapters.push({
      title,
      anchor,
      section: await section(sheet, title, anchor, parent),
      pieces,
      entries: sorted,
    });
  }

  // Page one and the contents tell page numbers that depend on their own length. That length does
  // not depend on the numbers, so they are laid out once with blanks and once for real.
  let places: ReadonlyMap<number, Place> = new Map();
  const targetOf = (anchor: number): Target => ({
    anchor,
    page: (places.get(anchor)?.page ?? 0) + 1,
  });
  const hasCodes = [...content.codes.values()].some((code) => code !== null);
  const listed = [...chapters, { title: sheet.say('index'), anchor: fixedAnchors.index }];
  const pourRooms = async (): Promise<Paginator> => {
    const paginator = new Paginator(sheet);
    const [head = group([]), ...front] = await frontPage(sheet, {
      ...content,
      hasCodes,
      essentials,
      targetOf: (entry) => targetOf(anchorOf(entry)),
    });
    paginator.addPieces(
      { heading: { block: head, anchor: fixedAnchors.front }, continued: group([]) },
      front.map((block) => ({ block })),
    );
    const parent: Tag = { role: 'Sect' };
    const contents = await section(sheet, sheet.say('contents'), fixedAnchors.contents, parent, 4);
    const rows = await contentsRows(
      sheet,
      listed.map(({ title, anchor }) => ({ title, ...targetOf(anchor) })),
      parent,
    );
    const endPageOne = (): void => {
      if (paginator.pages.length === 0) paginator.endPage();
    };
    if (!paginator.fitsInColumns(contents, rows)) endPageOne();
    paginator.addColumns(contents, rows);
    endPageOne();
    for (const chapter of chapters) paginator.addPieces(chapter.section, chapter.pieces);
    return paginator;
  };

  const draft = await pourRooms();
  places = draft.places;
  const indexTag: Tag = { role: 'Sect' };
  const index = await section(sheet, sheet.say('index'), fixedAnchors.index, indexTag, 4);
  const lines = (await indexLines(entries, pause)).map((line) => ({
    ...line,
    ...targetOf(anchorOf(line.entry)),
  }));
  const rows = await indexRows(sheet, lines, indexTag);
  draft.addColumns(index, rows);

  const final = await pourRooms();
  final.addColumns(index, rows);
  final.endPage();

  const bookmark = (title: string, anchor: number, children?: Bookmark[]): Bookmark => {
    const { page, y } = final.places.get(anchor) ?? { page: 0, y: 0 };
    return { title, page, y: y + margins.top, children };
  };
  const pages: Block[] = [];
  for (const [number, page] of final.pages.entries()) {
    const foot = await footer(sheet, content.title, page, number + 1, final.pages.length);
    pages.push(
      group([
        at(margins.side, margins.top, group([...page.parts, at(0, sheet.height + 12, foot)])),
      ]),
    );
  }
  return {
    pages,
    bookmarks: [
      bookmark(sheet.say('emergency'), fixedAnchors.front),
      bookmark(sheet.say('contents'), fixedAnchors.contents),
      ...chapters.map(({ title, anchor, entries }) =>
        bookmark(
          title,
          anchor,
          entries.map((entry) => bookmark(entry.name, anchorOf(entry))),
        ),
      ),
      bookmark(sheet.say('index'), fixedAnchors.index),
    ],
  };
}

function titleOf(sheet: Sheet, { place }: Chapter, chapterCount: number): string {
  if (typeof place !== 'string') return place.name;
  return sheet.say(place === 'noRoom' && chapterCount === 1 ? 'onlyChapter' : place);
}

/** Pages come apart, so each says whose it is, or that it holds a code. */
async function footer(
  sheet: Sheet,
  title: string,
  { holdsCode }: Page,
  page: number,
  pages: number,
): Promise<Block> {
  const number = await sheet.text(
    sheet.say('pageOf', { page, pages }),
    'footerStrong',
    unlimited,
    null,
  );
  const width = sheet.width - 130 * sheet.scale;
  const { parts } = holdsCode
    ? await sheet.text(sheet.say('codeWarning'), 'footerStrong', width, null)
    : await sheet.text(shortened(title, 50), 'footer', width, null);
  return group([...parts.slice(0, 1), at(sheet.width - number.width, 0, number)]);
}
