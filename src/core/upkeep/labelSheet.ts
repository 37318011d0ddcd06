// Labels to cut out of plain or sticky paper. Heavy: start-up code reaches it only by `import()`.
import type { ExportedFile } from '../capabilities/files';
import type { Size } from '../capabilities/photos';
import type { Device } from '../device';
import { maskCodes } from '../guide/maskCodes';
import { photoPath } from '../home/storedFiles';
import type { Item } from '../home/types';
import type { Outcome } from '../outcome';
import { at, group, shape, type Block, type Placed, type Tag } from '../pdf/blocks';
import { pictureIn } from '../pdf/pictures';
import { writePdf, type Pdf, type PdfOptions, type PdfProblem } from '../pdf/writePdf';
import { qrCode } from './qrCode';

export type LabelOptions = Omit<PdfOptions, 'password'> & {
  withPhotos: boolean;
  /** Printed beside each QR code. */
  caption: string;
  describeCode(name: string): string;
  describePhoto(name: string): string;
};

const columns = 2;
const rows = 4;
/** Half an inch, which home printers can reach. */
const pageMargin = 36;
const padding = 12;
const codeSide = 72;
/** Four modules of the coarsest code that we make. */
const quietZone = 10;
const photoBox = { width: 96, height: codeSide };
const nameSizes = [44, 36, 30, 26, 22, 19, 16, 14, 12, 10, 8, 6];
const smallestUnbrokenWord = 19;

export function writeLabelSheet(
  device: Device,
  file: ExportedFile,
  items: readonly Item[],
  options: LabelOptions,
): Promise<Outcome<{ pageCount: number }, PdfProblem>> {
  // Laying the labels out takes far longer than writing their pages.
  const { onProgress, ...pdfOptions } = options;
  return writePdf(device, file.path, pdfOptions, async (pdf) => {
    const size = {
      width: (pdf.page.width - 2 * pageMargin) / columns,
      height: (pdf.page.height - 2 * pageMargin) / rows,
    };
    const pages: Placed[][] = [];
    for (const [index, item] of items.entries()) {
      const slot = index % (columns * rows);
      if (slot === 0) pages.push([]);
      const x = pageMargin + (slot % columns) * size.width;
      const y = pageMargin + Math.floor(slot / columns) * size.height;
      const link = device.links.toApp(`item/${item.id}`);
      pages.at(-1)?.push(at(x, y, await label(pdf, item, link, size, options)));
      if (slot === 0) onProgress?.(index / items.length);
      await pdf.pause();
    }
    return { pages: pages.map((labels) => group(labels)) };
  });
}

async function label(
  pdf: Pdf,
  item: Item,
  link: string,
  size: Size,
  { withPhotos, caption, describeCode, describePhoto }: LabelOptions,
): Promise<Block> {
  const name = maskCodes(item.name);
  const [photo] = item.photos;
  const parent: Tag = { role: 'Sect' };
  const codeX = size.width - padding - codeSide;
  const codeY = size.height - padding - codeSide;
  const nameBox = { width: size.width - 2 * padding, height: codeY - quietZone - padding / 2 };
  const parts = [
    at(padding, padding / 2, await largestName(pdf, name, nameBox, { role: 'H1', parent })),
  ];

  const picture = withPhotos && photo ? await pdf.photo(photoPath(photo.id, 'guide')) : null;
  const figure =
    picture && pictureIn(picture, photoBox, { role: 'Figure', parent, alt: describePhoto(name) });
  if (figure) parts.push(at(padding, codeY + codeSide - figure.height, figure));

  const captionX = padding + (figure ? figure.width + quietZone : 0);
  const captionWidth = codeX - quietZone - captionX;
  const style = { size: figure ? 11 : 14, face: 'regular' } as const;
  const words = await pdf.text(caption, style, captionWidth, { role: 'P', parent });
  parts.push(
    at(captionX, codeY + codeSide - words.height, words),
    at(codeX, codeY, qrCode(link, codeSide, { role: 'Figure', parent, alt: describeCode(name) })),
    at(0, 0, cutLines(size)),
  );
  return group(parts);
}

/** The whole name, as large as fits. A word is split only if it would otherwise be small. */
async function largestName(pdf: Pdf, name: string, box: Size, tag: Tag): Promise<Block> {
  const set = (text: string, size: number, width: number): Promise<Block> =>
    pdf.text(text, { size, face: 'bold' }, width, tag);
  const smallest = smallestUnbrokenWord;
  const words = await set(name.replaceAll(' ', '\n'), smallest, 2 * box.width);
  const largest = Math.max(smallest, (smallest * box.width) / words.width);

  let block: Block = words;
  for (const size of nameSizes.filter((each) => each <= largest)) {
    block = await set(name, size, box.width);
    if (block.height <= box.height) break;
  }
  return block;
}

function cutLines(size: Size): Block {
  return shape(size, null, (document) => {
    document.rect(0, 0, size.width, size.height).lineWidth(1).stroke('#666');
  });
}
