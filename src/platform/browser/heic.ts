import startLibheif from 'libheif-js/libheif-wasm/libheif.js';
import wasmAddress from 'libheif-js/libheif-wasm/libheif.wasm?url';

type HeifImage = {
  is_primary(): boolean;
  get_width(): number;
  get_height(): number;
  display(into: ImageData, done: (filled: ImageData | null) => void): void;
};

/** The part of libheif-js that its own types leave out. */
type Libheif = { HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] } };

const metadataBytes = 256 * 1024;
/** The X of the red primary in an ICC profile: 0.515 for P3, 0.436 for sRGB. */
const p3Red = 0.515;

/** libheif hands over the pixels as they were stored, and phones store them as Display P3. */
function colourSpaceOf(bytes: Uint8Array): PredefinedColorSpace {
  const metadata = new TextDecoder('latin1').decode(bytes.subarray(0, metadataBytes));
  // In a colour box with no profile, primaries number 12 is P3.
  if (metadata.includes('colrnclx\0\x0c')) return 'display-p3';

  const box = metadata.indexOf('colrprof');
  const redTag = metadata.indexOf('rXYZ', box);
  if (box < 0 || redTag < 0) return 'srgb';
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const profile = box + 'colrprof'.length;
  const red = view.getInt32(profile + view.getUint32(redTag + 4) + 8) / 0x10000;
  return Math.abs(red - p3Red) < 0.02 ? 'display-p3' : 'srgb';
}

/** The main picture of a HEIC file, upright. Null if it cannot be decoded. */
export async function decodeHeic(bytes: Uint8Array): Promise<ImageBitmap | null> {
  const wasmBinary = await (await fetch(wasmAddress)).arrayBuffer();
  try {
    // A decoder for each picture, since WebAssembly never gives memory back while it lives.
    const { HeifDecoder } = startLibheif({ wasmBinary, printErr() {} }) as unknown as Libheif;
    const image = new HeifDecoder().decode(bytes).find((each) => each.is_primary());
    if (!image) return null;
    const blank = new ImageData(image.get_width(), image.get_height(), {
      colorSpace: colourSpaceOf(bytes),
    });
    const pixels = await new Promise<ImageData | null>((resolve) => {
      // It decodes on a timer, so a crash there would otherwise leave this waiting for ever.
      onunhandledrejection = (event) => {
        event.preventDefault();
        resolve(null);
      };
      image.display(blank, resolve);
    }).finally(() => (onunhandledrejection = null));
    return pixels && (await createImageBitmap(pixels));
  } catch {
    return null;
  }
}
