import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import NativeFiles from 'home-guide-native/src/NativeFiles';
import type { Documents, PickedFile } from '../../core/capabilities/files';
import { ok, refuse } from '../../core/outcome';
import { fromBase64 } from './base64';
import { adoptCopy, discard, eraseLibraryCopies, lacksSpaceFor, sizeOf, uriOf } from './disk';
import { errorCode } from './errorCode';

function fileAt(uri: string, name: string, size: number, copyPath?: string): PickedFile {
  return {
    name,
    size,
    async read(start, end) {
      const length = Math.min(end, size) - start;
      return fromBase64(length > 0 ? await NativeFiles.readRange(uri, start, length) : '');
    },
    release: async () => (copyPath ? discard(copyPath) : undefined),
  };
}

/** Most Android providers let us read any part of a file, which saves copying a large backup. */
async function readsInPlace(uri: string, size: number): Promise<boolean> {
  if (!uri.startsWith('content://') || size === 0) return false;
  // Asked for two bytes, a provider that gave the true size has only one.
  const tail = await NativeFiles.readRange(uri, size - 1, 2).catch(() => '');
  return fromBase64(tail).length === 1;
}

export const documents: Documents = {
  // Any file may be picked: providers give lists and scans all sorts of types, and the readers
  // go by the bytes.
  async pick() {
    let size = 0;
    try {
      const [picked] = await pick();
      const name = picked.name ?? '';
      size = picked.size ?? 0;
      if (await readsInPlace(picked.uri, size)) return ok(fileAt(picked.uri, name, size));

      const [copy] = await keepLocalCopy({
        files: [{ uri: picked.uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(copy.copyError);
      const path = await adoptCopy(copy.localUri);
      return ok(fileAt(uriOf(path), name, (await sizeOf(path)) ?? 0, path));
    } catch (error) {
      if (isPickerClosed(error)) return refuse('cancelled');
      await eraseLibraryCopies();
      return refuse((await lacksSpaceFor(size)) ? 'noSpace' : 'unreadable');
    }
  },
};

/** A cancel rejects, and so does a second tap while a picker is open. */
export function isPickerClosed(error: unknown): boolean {
  const code = errorCode(error);
  return code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS;
}
