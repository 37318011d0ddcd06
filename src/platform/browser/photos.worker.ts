import { expose } from 'comlink';
import { imageDimensionsFromData, type ImageType } from 'image-dimensions';
import type { Jpeg, Size } from '../../core/capabilities/photos';

const quality = 0.82;

async function identify(file: Blob): Promise<(Size & { type: ImageType }) | null> {
  try {
    return imageDimensionsFromData(new Uint8Array(await file.arrayBuffer())) ?? null;
  } catch {
    return null;
  }
}

async function decode(file: Blob): Promise<ImageBitmap | null> {
  try {
    return await createImageBitmap(file);
  } catch {
    // Only Safari decodes HEIC by itself.
    if ((await identify(file))?.type !== 'heic') return null;
    const { decodeHeic } = await import('./heic');
    return decodeHeic(new Uint8Array(await file.arrayBuffer()));
  }
}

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
  measure: (file: Blob): Promise<Size | null> => identify(file),
  async encode(file: Blob, longSides: readonly number[]): Promise<Jpeg[] | null> {
    const picture = await decode(file);
    if (!picture) return null;
    // Each size is drawn from the one before it, which is far quicker than from the original.
    let source: ImageBitmap | OffscreenCanvas = picture;
    const canvases = longSides.map((side) => (source = shrink(source, fitted(picture, side))));
    return Promise.all(canvases.map(toJpeg)).finally(() => picture.close());
  },
};

export type PhotosWorker = typeof api;

expose(api);
