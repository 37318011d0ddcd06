import type { Image, PDFDocument } from 'pdfkit';
import type { Size } from '../capabilities/photos';
import type { Mark, Tag } from './blocks';

/** A picture that is already in the file. It can be placed any number of times. */
export type Picture = Image;

/** Writes the picture out at once, so that its bytes are not held until its page is reached. */
export function embedPicture(document: PDFDocument, bytes: Uint8Array): Picture {
  const image = document.openImage(bytes);
  image.embed(document);
  return image;
}

/** The largest size of the same shape that fits in a box. */
export function fitted({ width, height }: Size, box: Size): Size {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: width * scale, height: height * scale };
}

/** A picture as large as fits in a box, uncropped. */
export function pictureIn(picture: Picture, box: Size, tag: Tag | null): Mark {
  const size = fitted(picture, box);
  return { ...size, tag, paint: (document, x, y) => document.image(picture, x, y, size) };
}

const marker = { start: 0xd8, end: 0xd9, scan: 0xda } as const;
const isFrame = (code: number): boolean => code >= 0xc0 && code <= 0xc2;
const isInsideScan = (code: number): boolean => code === 0 || (code >= 0xd0 && code <= 0xd7);

/** A JPEG is copied without decoding, so its markers are walked to catch a cut or garbled file. */
export function isWholeJpeg(bytes: Uint8Array): boolean {
  const pair = (index: number): number => ((bytes[index] ?? 0) << 8) | (bytes[index + 1] ?? 0);
  if (pair(0) !== (0xff00 | marker.start)) return false;
  let hasFrame = false;
  let hasScan = false;
  let index = 2;
  while (bytes[index] === 0xff) {
    const code = bytes[index + 1] ?? 0;
    if (code === marker.end) return hasScan && index + 2 === bytes.length;
    if (code < 0xc0 || (code === marker.scan && !hasFrame)) return false;
    if (isFrame(code)) {
      hasFrame = pair(index + 5) > 0 && pair(index + 7) > 0 && bytes[index + 4] === 8;
      if (![1, 3].includes(bytes[index + 9] ?? 0)) return false;
    }
    index += 2 + pair(index + 2);
    if (code !== marker.scan) continue;
    hasScan = true;
    index = bytes.indexOf(0xff, index);
    while (index >= 0 && isInsideScan(bytes[index + 1] ?? 0))
      index = bytes.indexOf(0xff, index + 2);
  }
  return false;
}
