import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import type { Typesetter } from '../../core/capabilities/typesetter';
import { drawParagraphOnCanvas } from '../canvasText';

const fonts = join(__dirname, '../../../assets/fonts');

export const nodeTypesetter: Typesetter = {
  readFont: async (name) => new Uint8Array(await readFile(join(fonts, `${name}.ttf`))),
  drawParagraph: (paragraph) =>
    drawParagraphOnCanvas(paragraph, (width, height) => ({
      context: createCanvas(width, height).getContext('2d'),
    })),
};
