import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { PickedPhoto } from '../../core/capabilities/photos';

/** A picture's bytes, as if the person had picked it. */
export function photoFromBytes(bytes: Uint8Array): PickedPhoto {
  const decoded = loadImage(Buffer.from(bytes)).catch(() => null);
  return {
    byteSize: bytes.length,
    measure: () => decoded,
    async encode(longSides) {
      const image = await decoded;
      if (!image) return null;
      return longSides.map((longSide) => {
        const scale = Math.min(1, longSide / Math.max(image.width, image.height));
        const width = Math.max(1, Math.round(image.width * scale));
        const height = Math.max(1, Math.round(image.height * scale));
        const canvas = createCanvas(width, height);
        const context = canvas.getContext('2d');
        context.fillStyle = 'white';
        context.fillRect(0, 0, width, height);
        context.drawImage(image, 0, 0, width, height);
        return { width, height, bytes: new Uint8Array(canvas.encodeSync('jpeg', 80)) };
      });
    },
    async release() {},
  };
}
