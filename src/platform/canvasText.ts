// Draws a paragraph with the system's fonts on a canvas, in a browser and in Node.
import type { Bytes } from '../core/capabilities/files';
import type { DrawnLine, Paragraph } from '../core/capabilities/typesetter';

type Context = Pick<CanvasRenderingContext2D, 'font' | 'direction' | 'fillRect' | 'fillText'> & {
  fillStyle: unknown;
  textAlign: string;
  measureText(text: string): { width: number };
};

type NewCanvas = (width: number, height: number) => { context: Context; toPng(): Promise<Bytes> };

const pixelsPerPoint = 4;
const lineHeight = 1.4;
const startsRightToLeft = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/u;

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
      const { context, toPng } = newCanvas(across, down);
      context.fillStyle = 'white';
      context.fillRect(0, 0, across, down);
      context.font = font;
      context.direction = startsRightToLeft.test(text) ? 'rtl' : 'ltr';
      context.textAlign = 'left';
      context.fillStyle = 'black';
      context.fillText(line.trimEnd(), 0, fontSize * pixelsPerPoint * 1.05);
      return {
        text: line,
        png: await toPng(),
        width: across / pixelsPerPoint,
        height: down / pixelsPerPoint,
      };
    }),
  );
}
