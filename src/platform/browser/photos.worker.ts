import { expose } from 'comlink';
import { imageDimensionsFromData } from 'image-dimensions';
import type { Jpeg, Size } from '../../core/capabilities/photos';

const quality = 0.82;

function shrink(source: ImageBitmap | OffscreenCanvas, { width, height }: Size): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false }) as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

function fitted({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function toJpeg(canvas: OffscreenCanvas): Promise<Jpeg> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  const { width, height } = canvas;
  return { width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

const api = {
  async measure(file: Blob): Promise<Size | null> {
    return imageDimensionsFromData(new Uint8Array(await file.arrayBuffer())) ?? null;
  },
  async encode(file: Blob, longSides: readonly number[]): Promise<Jpeg[] | null> {
    const picture = await createImageBitmap(file).catch(() => null);
    if (!picture) return null;
    // Each size is drawn from the one before it, which is far quicker than from the original.
    let source: ImageBitmap | OffscreenCanvas = picture;
    const canvases = longSides.map((side) => (source = shrink(source, fitted(picture, side))));
    return Promise.all(canvases.map(toJpeg)).finally(() => picture.close());
  },
};

export type PhotosWorker = typeof api;

expose(api);
