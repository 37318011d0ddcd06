import type { Bytes } from './files';

/** The files in `assets/fonts`, without `.ttf`. Each is also the font's PostScript name. */
export type FontName =
  | 'AtkinsonHyperlegibleNext-Regular'
  | 'AtkinsonHyperlegibleNext-Bold'
  | 'AtkinsonHyperlegibleMono-Bold'
  | 'NotoSans-Regular'
  | 'NotoSans-Bold';

/** Sizes are in points. */
export type Paragraph = { text: string; fontSize: number; bold: boolean; width: number };

/** One line of a paragraph as black text on white, sharp enough to print. Sizes are in points. */
export type DrawnLine = { text: string; png: Bytes; width: number; height: number };

export type Typesetter = {
  readFont(name: FontName): Promise<Bytes>;
  /**
   * Wraps and draws a paragraph with the system's fonts, for scripts that ours lack. The lines'
   * texts, joined, are the paragraph, which holds no line break.
   */
  drawParagraph(paragraph: Paragraph): Promise<DrawnLine[]>;
};
