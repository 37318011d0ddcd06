// Of the library's builds, this one needs no WebAssembly, which Hermes lacks.
import { Uint8ArrayReader, Writer, ZipWriter } from '@zip.js/zip.js/index-native.js';
import type { Bytes, Files, FileWriter } from '../capabilities/files';

/** Adds one file. Wait for it before adding the next. A name may be used once. */
export type AddToZip = (name: string, bytes: Bytes) => Promise<void>;

class ZipOutput extends Writer<void> {
  constructor(private readonly file: FileWriter) {
    super();
  }

  override writeUint8Array(bytes: Bytes): Promise<void> {
    return this.file.write(bytes);
  }
}

/**
 * Streams a zip of any size to `path`. Nothing is compressed, since photos and encrypted data do
 * not shrink. Rejects as `files` does, and then leaves part of a file for the caller to remove.
 */
export async function writeZip<Result>(
  files: Files,
  path: string,
  fill: (add: AddToZip) => Promise<Result>,
): Promise<Result> {
  const file = await files.openWriter(path);
  try {
    const zip = new ZipWriter(new ZipOutput(file), {
      level: 0,
      useWebWorkers: false,
      extendedTimestamp: false,
    });
    const result = await fill(async (name, bytes) => {
      await zip.add(name, new Uint8ArrayReader(bytes));
    });
    await zip.close();
    return result;
  } finally {
    await file.close();
  }
}
