import { Inflate } from 'fflate';
import type { Bytes } from '../capabilities/files';

// Deflate expands at most about 1,000 times, so one step cannot make more than 16 MB.
const step = 16 * 1024;

/** Unpacks raw deflate data of a known size. Null, and soon, if it is damaged or of another size. */
export function inflateExactly(packed: Bytes, size: number): Bytes | null {
  const bytes = new Uint8Array(size);
  let length = 0;
  const inflate = new Inflate((chunk) => {
    // Throws when the data outgrows its size.
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += step) {
      inflate.push(packed.subarray(at, at + step), at + step >= packed.length);
    }
  } catch {
    return null;
  }
  return length === size ? bytes : null;
}
