import { create, type Font as FontFile } from 'fontkit';
import type { PDFDocument } from 'pdfkit';
import type { FontName, Typesetter } from '../capabilities/typesetter';

export type Face = 'regular' | 'bold' | 'code';

export type Font = { name: FontName; has(text: string): boolean };

/** Atkinson is Latin only. Noto adds Greek, Cyrillic and more accents. */
const fontsOf: Record<Face, readonly [FontName, FontName]> = {
  regular: ['AtkinsonHyperlegibleNext-Regular', 'NotoSans-Regular'],
  bold: ['AtkinsonHyperlegibleNext-Bold', 'NotoSans-Bold'],
  code: ['AtkinsonHyperlegibleMono-Bold', 'NotoSans-Bold'],
};

export const plainAscii = /^[ -~]*$/;
/** Joiners, direction marks and emoji selectors, which only the system's text engine obeys. */
const steersLayout = /\p{Cf}|\ufe0f/u;

/** The bundled fonts of one document, each read when first needed. */
export class Fonts {
  private readonly loaded = new Map<FontName, Promise<Font>>();

  constructor(
    private readonly document: PDFDocument,
    private readonly typesetter: Typesetter,
  ) {}

  /** One font for a whole paragraph, so that no word changes its look halfway. */
  async choose(face: Face, paragraph: string): Promise<Font> {
    const [first, second] = fontsOf[face];
    const font = await this.load(first);
    if (plainAscii.test(paragraph)) return font;
    return font.has(paragraph.replace(/\P{L}/gu, '')) ? font : this.load(second);
  }

  private load(name: FontName): Promise<Font> {
    const font = this.loaded.get(name) ?? this.read(name);
    this.loaded.set(name, font);
    return font;
  }

  private async read(name: FontName): Promise<Font> {
    const file = create(await this.typesetter.readFont(name));
    if (!('hasGlyphForCodePoint' in file)) throw new Error(`${name} is not a single font.`);
    this.document.registerFont(name, withQuickLayout(file));
    return {
      name,
      has: (text) =>
        !steersLayout.test(text) &&
        [...text].every((character) => file.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)),
    };
  }
}

/**
 * Shaping each word took a third of a guide's time, and for plain English letters it only adds
 * kerning and ligatures. Those are set one after another instead, as a word processor does.
 */
function withQuickLayout(file: FontFile): object {
  const shape = file.layout.bind(file);
  const layout = (text: string): object => {
    if (!plainAscii.test(text)) return shape(text);
    const glyphs = [...text].map((letter) => file.glyphForCodePoint(letter.charCodeAt(0)));
    const positions = glyphs.map(({ advanceWidth }) => ({
      xAdvance: advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    const width = glyphs.reduce((sum, glyph) => sum + glyph.advanceWidth, 0);
    // pdfkit scales the positions itself, but reads the total in thousandths of the font's size.
    return { glyphs, positions, advanceWidth: (width * 1000) / file.unitsPerEm };
  };
  return Object.assign(file, { layout });
}
