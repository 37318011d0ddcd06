// Puts the guide together: page one, contents, rooms and the A to Z.
import { at, group, type Block, type Tag } from '../../pdf/blocks';
import type { Bookmark, Composition } from '../../pdf/writePdf';
import type { AboutHome } from '../aboutHome';
import { findEssentials } from '../essentials';
import { indexLines } from '../indexLines';
import type { Chapter, Entry } from '../selection';
import { layChapter, type ChapterContext, type LaidChapter } from './chapters';
import { shortened } from './emergencyRows';
import { frontPage, type Front } from './frontPage';
import { contentsRows, indexRows, type Target } from './listings';
import { Paginator, type Page } from './paginator';
import { section } from './parts';
import { margins, unlimited, type Sheet } from './sheet';

export type GuideContent = Pick<ChapterContext, 'files' | 'codes' | 'onEntryDone'> & {
  title: string;
  about: AboutHome;
  madeOn: Date;
  chapters: readonly Chapter[];
};

const fixedAnchors = { front: 0, contents: 1, index: 2, firstFree: 3 } as const;

export async function composeGuide(sheet: Sheet, content: GuideContent): Promise<Composition> {
  const { pause } = sheet.pdf;
  const entries = content.chapters.flatMap((chapter) => chapter.entries);
  const anchors = new Map([...content.chapters, ...entries].map((part, index) => [part, index]));
  const anchorOf = (part: Entry | Chapter): number =>
    fixedAnchors.firstFree + (anchors.get(part) ?? 0);
  const essentials = await findEssentials(entries, pause);
  const shutoffs = new Map(
    [...essentials.shutoffs].map(([utility, entry]) => [entry, sheet.say(utility)]),
  );

  const context = { ...content, shutoffs, anchorOf, isOnlyChapter: content.chapters.length === 1 };
  const chapters: LaidChapter[] = [];
  for (const chapter of content.chapters) chapters.push(await layChapter(sheet, chapter, context));

  // Page one and the contents tell page numbers that depend on their own length. That length does
  // not depend on the numbers, so they are laid out once as a draft and once for real.
  const hasCodes = [...content.codes.values()].some((code) => code !== null);
  const pour = (earlier?: Paginator): Promise<Paginator> => {
    const targetOf = (entry: Entry): Target => targetIn(earlier, anchorOf(entry));
    return pourRooms(sheet, { ...content, hasCodes, essentials, targetOf }, chapters, earlier);
  };
  const draft = await pour();
  const parent: Tag = { role: 'Sect' };
  const index = await section(sheet, sheet.say('index'), fixedAnchors.index, parent, 4);
  const lines = (await indexLines(entries, shutoffs, pause)).map((line) => ({
    ...line,
    ...targetIn(draft, anchorOf(line.entry)),
  }));
  const rows = await indexRows(sheet, lines, parent);
  draft.addColumns(index, rows);
  const final = await pour(draft);
  final.addColumns(index, rows);
  final.endPage();

  const pages: Block[] = [];
  for (const [number, page] of final.pages.entries()) {
    const foot = await footer(sheet, content.title, page, number + 1, final.pages.length);
    const body = group([...page.parts, at(0, sheet.height + 12, foot)]);
    pages.push(group([at(margins.side, margins.top, body)]));
    await pause();
  }
  return { pages, bookmarks: bookmarks(sheet, final, chapters, anchorOf) };
}

function targetIn(paginator: Paginator | undefined, anchor: number): Target {
  return { anchor, page: (paginator?.places.get(anchor)?.page ?? 0) + 1 };
}

/** All but the A to Z. The contents join page one if they fit there; a room never does. */
async function pourRooms(
  sheet: Sheet,
  front: Front,
  chapters: readonly LaidChapter[],
  draft: Paginator | undefined,
): Promise<Paginator> {
  const paginator = new Paginator(sheet);
  const endPageOne = (): void => {
    if (paginator.pages.length === 0) paginator.endPage();
  };
  const { head, parts } = await frontPage(sheet, front);
  paginator.addInOrder([
    { block: head, anchor: fixedAnchors.front },
    ...parts.map((block) => ({ block })),
  ]);

  const parent: Tag = { role: 'Sect' };
  const contents = await section(sheet, sheet.say('contents'), fixedAnchors.contents, parent, 4);
  const listed = [...chapters, { title: sheet.say('index'), anchor: fixedAnchors.index }];
  const lines = listed.map(({ title, anchor }) => ({ title, ...targetIn(draft, anchor) }));
  const rows = await contentsRows(sheet, lines, parent);
  if (!paginator.fitsInColumns(contents, rows)) endPageOne();
  paginator.addColumns(contents, rows);
  endPageOne();

  for (const chapter of chapters) paginator.addPieces(chapter.section, chapter.pieces);
  return paginator;
}

function bookmarks(
  sheet: Sheet,
  { places }: Paginator,
  chapters: readonly LaidChapter[],
  anchorOf: ChapterContext['anchorOf'],
): Bookmark[] {
  const bookmark = (title: string, anchor: number, children?: Bookmark[]): Bookmark => {
    const { page, y } = places.get(anchor) ?? { page: 0, y: 0 };
    return { title, page, y: y + margins.top, children };
  };
  const rooms = chapters.map(({ title, anchor, entries }) => {
    const things = entries.map((entry) => bookmark(entry.name, anchorOf(entry)));
    return bookmark(title, anchor, things);
  });
  return [
    bookmark(sheet.say('emergency'), fixedAnchors.front),
    bookmark(sheet.say('contents'), fixedAnchors.contents),
    ...rooms,
    bookmark(sheet.say('index'), fixedAnchors.index),
  ];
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
