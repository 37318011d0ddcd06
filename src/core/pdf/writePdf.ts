// A tagged PDF, streamed to its file. Heavy: start-up code reaches it only by `import()`.
import { PDFDocument, type Outline } from 'pdfkit';
import type { Size } from '../capabilities/photos';
import type { Device } from '../device';
import { ok, refuse, writeProblem, type Outcome, type WriteProblem } from '../outcome';
import type { Block, Group, Tag } from './blocks';
import { Cancelled, Output } from './output';
import { PageWriter } from './pageWriter';
import { paperSizes, type Paper } from './paper';
import { embedPicture, isWholeJpeg, type Picture } from './pictures';
import { TextSetter, type TextStyle } from './text';

export type PdfOptions = {
  title: string;
  /** The BCP 47 tag of the wording. */
  language: string;
  paper: Paper;
  /** Encrypts the file with AES-256. */
  password?: string;
  signal?: { readonly aborted: boolean };
  /** Called with the share of pages written, from 0 to 1. */
  onProgress?(share: number): void;
};

/** What pages are made with. */
export type Pdf = {
  page: Size;
  /** Wraps text in any script. The block's parts are its lines; its width is the longest's. */
  text(text: string, style: TextStyle, width: number, tag: Tag | null): Promise<Group>;
  /** Puts a stored JPEG in the file. Null if it is missing or damaged. */
  photo(path: string): Promise<Picture | null>;
  /** Call it often in long work: it writes what is ready, frees the screen and obeys Cancel. */
  pause(): Promise<void>;
};

export type Bookmark = { title: string; page: number; y: number; children?: readonly Bookmark[] };

/** Each page is a block placed at the paper's top left corner. Bookmarks count pages from 0. */
export type Composition = { pages: readonly Block[]; bookmarks?: readonly Bookmark[] };

export type PdfProblem = WriteProblem | 'cancelled';

type PdfDevice = Pick<Device, 'files' | 'typesetter' | 'clock'>;

/** A file that could not be finished is removed. */
export async function writePdf(
  device: PdfDevice,
  path: string,
  options: PdfOptions,
  compose: (pdf: Pdf) => Promise<Composition>,
): Promise<Outcome<{ pageCount: number }, PdfProblem>> {
  try {
    const document = newDocument(options, device.clock.now());
    const file = await device.files.openWriter(path);
    try {
      const output = new Output(document, file, options.signal);
      const { pages, bookmarks = [] } = await compose(tools(device, document, output, options));
      const writer = new PageWriter(document, pages);
      for (const [index, page] of pages.entries()) {
        writer.write(page, index);
        options.onProgress?.((index + 1) / pages.length);
        await output.pause();
      }
      addBookmarks(document.outline, bookmarks);
      await output.finish();
      return ok({ pageCount: pages.length });
    } finally {
      await file.close();
    }
  } catch (error) {
    await device.files.remove(path).catch(() => undefined);
    return error instanceof Cancelled ? refuse('cancelled') : writeProblem(error);
  }
}

function newDocument({ title, language, paper, password }: PdfOptions, now: Date): PDFDocument {
  const { width, height } = paperSizes[paper];
  return new PDFDocument({
    size: [width, height],
    margin: 0,
    autoFirstPage: false,
    font: null,
    // With any other version, a password gives weaker encryption.
    pdfVersion: password ? '1.7ext8' : '1.7',
    userPassword: password,
    permissions: { printing: 'highResolution', copying: true, contentAccessibility: true },
    subset: 'PDF/UA',
    tagged: true,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Home Guide', CreationDate: now },
  });
}

function tools(device: PdfDevice, document: PDFDocument, output: Output, options: PdfOptions): Pdf {
  const pause = (): Promise<void> => output.pause();
  const setter = new TextSetter(document, device.typesetter, pause);
  return {
    page: paperSizes[options.paper],
    text: (text, style, width, tag) => setter.set(text, style, width, tag),
    async photo(path) {
      try {
        const bytes = await device.files.read(path);
        return isWholeJpeg(bytes) ? embedPicture(document, bytes) : null;
      } catch {
        return null;
      }
    },
    pause,
  };
}

function addBookmarks(outline: Outline, bookmarks: readonly Bookmark[]): void {
  for (const { title, page, y, children = [] } of bookmarks) {
    addBookmarks(outline.addItem(title, { pageNumber: page, top: y, fit: false }), children);
  }
}
