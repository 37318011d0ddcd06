// Sets text in any script. Our fonts do what they can, and the system draws the rest as pictures.
import type { PDFDocument } from 'pdfkit';
import type { Size } from '../capabilities/photos';
import type { Typesetter } from '../capabilities/typesetter';
import { at, group, row, stack, type Block, type Group, type Mark, type Tag } from './blocks';
import { Fonts, plainAscii, type Face, type Font } from './fonts';
import { paintHiddenText, startsRightToLeft } from './hiddenText';
import { embedPicture, type Picture } from './pictures';
import { clustersOf, codePiecesOf, wordsOf, wrap, type Piece } from './wrap';

/** `colour` is for our own words and numbers: what the system draws is black on white. */
export type TextStyle = { size: number; face: Face; colour?: string };

type PicturedLine = Size & { text: string; picture: Picture };

export const lineHeight = 1.28;
const baseline = 0.98;
const needsShaping = /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

export class TextSetter {
  private readonly fonts: Fonts;
  private readonly pictured = new Map<string, PicturedLine[]>();

  constructor(
    private readonly document: PDFDocument,
    private readonly typesetter: Typesetter,
    private readonly pause: () => Promise<void>,
  ) {
    this.fonts = new Fonts(document, typesetter);
  }

  /** Wraps text to a width. The block's parts are its lines, and it is as wide as the longest. */
  async set(text: string, style: TextStyle, width: number, tag: Tag | null): Promise<Group> {
    const typed = style.face === 'code' ? text : text.normalize('NFC').replace(/\n{3,}/g, '\n\n');
    const lines: Block[] = [];
    for (const paragraph of typed.replace(/\t/g, ' ').split(/[\n\u2028\u2029]/)) {
      if (paragraph === '') lines.push(group([], { height: text ? style.size / 2 : 0 }));
      else if (plainAscii.test(paragraph) || !needsShaping.test(paragraph)) {
        lines.push(...(await this.inOurFonts(paragraph, style, width, tag)));
      } else lines.push(...(await this.bySystem(paragraph, style, width, tag)));
    }
    return stack(lines);
  }

  private async bySystem(
    paragraph: string,
    style: TextStyle,
    width: number,
    tag: Tag | null,
  ): Promise<Block[]> {
    const lines = await this.picture(paragraph, style, width);
    const marks = lines.map((line) => picturedMark(line, Math.min(1, width / line.width), tag));
    if (!startsRightToLeft(paragraph)) return marks;
    const widest = Math.max(...marks.map((mark) => mark.width));
    return marks.map((mark) => group([at(widest - mark.width, 0, mark)]));
  }

  private async inOurFonts(
    paragraph: string,
    style: TextStyle,
    width: number,
    tag: Tag | null,
  ): Promise<Block[]> {
    const font = await this.fonts.choose(style.face, paragraph);
    const symbols = await this.symbolsIn(paragraph, font, style, tag);
    const widthOf = (text: string): number =>
      this.document.font(font.name, style.size).widthOfString(text);
    const space = widthOf(' ');
    const measure = (text: string): Piece => {
      let total = 0;
      for (const run of runsOf(text, symbols)) total += symbols.get(run)?.().width ?? widthOf(run);
      const spaces = style.face === 'code' ? 0 : text.length - text.trimEnd().length;
      return { text, width: total, inked: total - spaces * space };
    };
    const split = style.face === 'code' ? codePiecesOf : wordsOf;
    const pieces = split(paragraph, (piece) => measure(piece).inked <= width).map(measure);

    return wrap(pieces, width).map(({ text, inked }) => {
      if (symbols.size === 0) return textMark(text, inked, font, style, tag);
      const runs = runsOf(text, symbols).map(
        (run) => symbols.get(run)?.() ?? textMark(run, widthOf(run), font, style, tag),
      );
      return { ...row(runs), width: inked };
    });
  }

  /** Emoji and signs that the font lacks, each as a picture one line high. */
  private async symbolsIn(
    paragraph: string,
    font: Font,
    style: TextStyle,
    tag: Tag | null,
  ): Promise<Map<string, () => Mark>> {
    const symbols = new Map<string, () => Mark>();
    if (plainAscii.test(paragraph)) return symbols;
    for (const cluster of new Set(clustersOf(paragraph))) {
      if (font.has(cluster)) continue;
      const [line] = await this.picture(cluster, style, 20 * style.size);
      if (!line) continue;
      symbols.set(cluster, () => picturedMark(line, (style.size * lineHeight) / line.height, tag));
    }
    return symbols;
  }

  private async picture(text: string, style: TextStyle, width: number): Promise<PicturedLine[]> {
    const paragraph = { text, fontSize: style.size, bold: style.face !== 'regular', width };
    const key = JSON.stringify(paragraph);
    // A text that took one line takes the same line wherever it fits.
    const oneLineKey = JSON.stringify({ ...paragraph, width: 0 });
    const oneLine = this.pictured.get(oneLineKey);
    const lines =
      (oneLine?.every((line) => line.width <= width) ? oneLine : this.pictured.get(key)) ??
      (await this.typesetter.drawParagraph(paragraph)).map(({ png, ...line }) => ({
        ...line,
        picture: embedPicture(this.document, png),
      }));
    this.pictured.set(lines.length === 1 ? oneLineKey : key, lines);
    await this.pause();
    return lines;
  }
}

/** Splits text so that each symbol stands alone. */
function runsOf(text: string, symbols: ReadonlyMap<string, unknown>): string[] {
  if (symbols.size === 0) return [text];
  const runs: string[] = [];
  let isOpen = false;
  for (const cluster of clustersOf(text)) {
    if (isOpen && !symbols.has(cluster)) runs[runs.length - 1] += cluster;
    else runs.push(cluster);
    isOpen = !symbols.has(cluster);
  }
  return runs;
}

function textMark(
  text: string,
  width: number,
  font: Font,
  { size, colour }: TextStyle,
  tag: Tag | null,
): Mark {
  return {
    width,
    height: size * lineHeight,
    tag,
    paint(document, x, y) {
      if (colour) document.save().fillColor(colour);
      document
        .font(font.name, size)
        .text(text, x, y + size * baseline, { lineBreak: false, baseline: 'alphabetic' });
      if (colour) document.restore();
    },
  };
}

function picturedMark(line: PicturedLine, scale: number, parent: Tag | null): Mark {
  const size = { width: line.width * scale, height: line.height * scale };
  return {
    ...size,
    tag: parent && { role: 'Span', parent, actual: line.text },
    paint(document, x, y) {
      document.image(line.picture, x, y, size);
      paintHiddenText(document, line.text, { x, y, ...size });
    },
  };
}
