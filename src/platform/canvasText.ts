// Draws a paragraph with the system's fonts on a canvas, in a browser and in Node.
import type { Bytes } from '../core/capabilities/files';
import type { DrawnLine, Paragraph } from '../core/capabilities/typesetter';
import { startsRightToLeft } from '../core/pdf/hiddenText';

type Pixels = { width: number; height: number; data: Uint8ClampedArray };

type Context = Pick<CanvasRenderingContext2D, 'font' | 'direction' | 'fillRect' | 'fillText'> & {
  fillStyle: unknown;
  textAlign: string;
  measureText(text: string): { width: number };
  getImageData(x: number, y: number, width: number, height: number): Pixels;
};

type NewCanvas = (width: number, height: number) => { context: Context };

const pixelsPerPoint = 4;
const lineHeight = 1.4;
const mayHaveColour = /[\p{Extended_Pictographic}\p{Regional_Indicator}\u20e3]/u;

function segments(text: string, granularity: 'word' | 'grapheme'): string[] {
  return [...new Intl.Segmenter(undefined, { granularity }).segment(text)].map((s) => s.segment);
}

function wrap(text: string, fits: (line: string) => boolean): string[] {
  const pieces = segments(text, 'word').flatMap((word) =>
    fits(word) ? [word] : segments(word, 'grapheme'),
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && !fits((line + piece).trimEnd())) {
      lines.push(line);
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

/** A canvas's own PNG always has an alpha channel, which the PDF would have to decode and split. */
async function opaquePng({ width, height, data }: Pixels, inColour: boolean): Promise<Bytes> {
  const { encode } = await import('fast-png');
  const channels = inColour ? 3 : 1;
  const kept = new Uint8Array(width * height * channels);
  for (let from = 0, to = 0; to < kept.length; from += 4) {
    for (let channel = 0; channel < channels; channel++) kept[to++] = data[from + channel] ?? 0;
  }
  return new Uint8Array(encode({ width, height, data: kept, channels }));
}

export function drawParagraphOnCanvas(
  { text, fontSize, bold, width }: Paragraph,
  newCanvas: NewCanvas,
): Promise<DrawnLine[]> {
  const font = `${bold ? 'bold ' : ''}${fontSize * pixelsPerPoint}px sans-serif`;
  const ruler = newCanvas(1, 1).context;
  ruler.font = font;
  const lines = wrap(text, (line) => ruler.measureText(line).width <= width * pixelsPerPoint);

  return Promise.all(
    lines.map(async (line) => {
      const across = Math.max(1, Math.ceil(ruler.measureText(line.trimEnd()).width));
      const down = Math.ceil(fontSize * lineHeight * pixelsPerPoint);
      const { context } = newCanvas(across, down);
      context.fillStyle = 'white';
      context.fillRect(0, 0, across, down);
      context.font = font;
      context.direction = startsRightToLeft(text) ? 'rtl' : 'ltr';
      context.textAlign = 'left';
      context.fillStyle = 'black';
      context.fillText(line.trimEnd(), 0, fontSize * pixelsPerPoint * 1.05);
      return {
        text: line,
        png: await opaquePng(context.getImageData(0, 0, across, down), mayHaveColour.test(line)),
        width: across / pixelsPerPoint,
        height: down / pixelsPerPoint,
      };
    }),
  );
}
