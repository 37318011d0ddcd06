import type { Typesetter } from '../../core/capabilities/typesetter';
import { drawParagraphOnCanvas } from '../canvasText';

export const typesetter: Typesetter = {
  async readFont(name) {
    const response = await fetch(new URL(`../../../assets/fonts/${name}.ttf`, import.meta.url));
    if (!response.ok) throw new Error(`The font ${name} did not load.`);
    return new Uint8Array(await response.arrayBuffer());
  },
  drawParagraph: (paragraph) =>
    drawParagraphOnCanvas(paragraph, (width, height) => ({
      context: new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      }) as OffscreenCanvasRenderingContext2D,
    })),
};
