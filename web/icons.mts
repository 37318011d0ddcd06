import { join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Plugin } from 'vite';

const iconGround = '#17503F';

/** A maskable icon may be cut to a circle, so its drawing keeps further from the edge. */
export const icons = [
  { src: 'icon-192.png', side: 192, scale: 1, purpose: 'any' },
  { src: 'icon-512.png', side: 512, scale: 1, purpose: 'any' },
  { src: 'icon-maskable.png', side: 512, scale: 0.84, purpose: 'maskable' },
];

/** Draws the installed app's icons from the one that the phones use. */
export function drawIcons(): Plugin {
  return {
    name: 'draw-icons',
    async generateBundle() {
      const drawing = await loadImage(join(import.meta.dirname, '../assets/icon.svg'));
      for (const { src, side, scale } of icons) {
        const canvas = createCanvas(side, side);
        const context = canvas.getContext('2d');
        const margin = Math.round((side * (1 - scale)) / 2);
        context.fillStyle = iconGround;
        context.fillRect(0, 0, side, side);
        context.imageSmoothingQuality = 'high';
        context.drawImage(drawing, margin, margin, side - 2 * margin, side - 2 * margin);
        this.emitFile({ type: 'asset', fileName: src, source: await canvas.encode('png') });
      }
    },
  };
}
