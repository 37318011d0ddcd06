import { ERR_UNSAFE_FILENAME, Reader, ZipReader } from '@zip.js/zip.js/index-native.js';
import type { Bytes, PickedFile } from '../capabilities/files';
import { ok, refuse, type Outcome } from '../outcome';
import { inflateExactly } from './inflate';

export type ZipEntry = { offset: number; packedSize: number; size: number; isDeflated: boolean };

export type ZipProblem = 'notAZip' | 'brokenZip' | 'unsafeNames';

const headerLength = 30;
/** Room for half a million names. The library reads the whole list of names at once. */
const longestRead = 128 * 1024 * 1024;

class ZipInput extends Reader<PickedFile> {
  constructor(private readonly file: PickedFile) {
    super(file);
    this.size = file.size;
  }

  override async readUint8Array(start: number, length: number): Promise<Bytes> {
    if (length > longestRead) throw new RangeError('The list of names is too long.');
    return readWithin(this.file, start, length);
  }
}

async function readWithin(file: PickedFile, start: number, length: number): Promise<Bytes> {
  const end = Math.min(file.size, start + length);
  return start >= 0 && start < end ? file.read(start, end) : new Uint8Array();
}

/** The files of a zip, by name. The library's own entries take 8 KB each, so they are not kept. */
export async function listZip(
  file: PickedFile,
): Promise<Outcome<Map<string, ZipEntry>, ZipProblem>> {
  const entries = new Map<string, ZipEntry>();
  try {
    const zip = new ZipReader(new ZipInput(file), { useWebWorkers: false });
    for await (const entry of zip.getEntriesGenerator()) {
      if (entry.directory) continue;
      entries.set(entry.filename, {
        offset: entry.offset,
        packedSize: entry.compressedSize,
        size: entry.uncompressedSize,
        isDeflated: entry.compressionMethod !== 0,
      });
    }
    return ok(entries);
  } catch (error) {
    if ((error as Error).message === ERR_UNSAFE_FILENAME) return refuse('unsafeNames');
    const start = await readWithin(file, 0, 2).catch(() => null);
    return refuse(!start || String.fromCharCode(...start) === 'PK' ? 'brokenZip' : 'notAZip');
  }
}

/** Null if the entry cannot be read. Its checksum is not tested: the caller must verify the bytes. */
export async function readZipEntry(file: PickedFile, entry: ZipEntry): Promise<Bytes | null> {
  try {
    const header = await readWithin(file, entry.offset, headerLength);
    const view = new DataView(header.buffer, header.byteOffset, header.length);
    const nameAndExtraLength = view.getUint16(26, true) + view.getUint16(28, true);
    const start = entry.offset + headerLength + nameAndExtraLength;
    const packed = await readWithin(file, start, entry.packedSize);
    return entry.isDeflated ? inflateExactly(packed, entry.size) : packed;
  } catch {
    return null;
  }
}
