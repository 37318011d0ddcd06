import jsQR from 'jsqr';
import type { ReadPdf } from './readPdf';

const margin = 36;
const pixelsPerPoint = 2;
/** The decoder finds one code at a time, so it is given the corner of the label that has it. */
const cornerSide = 100;

/** Each label of a sheet, as if cut out: its words, and its QR code read from the drawn page. */
export async function readLabels(pdf: ReadPdf) {
  const labels = [];
  for (const [index, page] of pdf.pages.entries()) {
    const image = await pdf.pixels(index + 1, pixelsPerPoint);
    const width = (page.width - 2 * margin) / 2;
    const height = (page.height - 2 * margin) / 4;
    for (let slot = 0; slot < 8; slot++) {
      const left = margin + (slot % 2) * width;
      const top = margin + Math.floor(slot / 2) * height;
      const runs = page.runs
        .map((run) => ({ ...run, x: run.x - left, y: run.y - top }))
        .filter(({ x, y }) => x >= 0 && x < width && y >= 0 && y < height);
      if (runs.length === 0) continue;

      const corner = squareOf(image, left + width - cornerSide, top + height - cornerSide);
      const side = cornerSide * pixelsPerPoint;
      const link = jsQR(corner, side, side, { inversionAttempts: 'dontInvert' })?.data;
      labels.push({ width, height, runs, link });
    }
  }
  return labels;
}

function squareOf(
  { data, width }: Awaited<ReturnType<ReadPdf['pixels']>>,
  left: number,
  top: number,
) {
  const side = cornerSide * pixelsPerPoint;
  const pixels = new Uint8ClampedArray(4 * side * side);
  const first = Math.round(top * pixelsPerPoint) * width + Math.round(left * pixelsPerPoint);
  for (let row = 0; row < side; row++) {
    const start = 4 * (first + row * width);
    pixels.set(data.subarray(start, start + 4 * side), 4 * row * side);
  }
  return pixels;
}
