import NativeFiles from 'home-guide-native/src/NativeFiles';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../../core/capabilities/files';
import { fromBase64, toBase64 } from './base64';
import { absolutePath, discard, erase, sizeOf, uriOf, writing } from './disk';

const { fs } = BlobUtil;

export const files: Files = {
  read: async (path) => fromBase64(await fs.readFile(absolutePath(path), 'base64')),

  async write(path, bytes) {
    // blob-util neither flushes nor, on Android, replaces a file in one step.
    const draft = `${absolutePath(path)}.${crypto.randomUUID()}.part`;
    const written = fs
      .writeFile(draft, toBase64(bytes), 'base64')
      .then(() => NativeFiles.replaceFile(draft, absolutePath(path)));
    try {
      await writing(bytes.length, written);
    } catch (error) {
      await discard(draft);
      throw error;
    }
  },

  // On iOS, `writeStream` swallows errors.
  async openWriter(path) {
    const file = absolutePath(path);
    await writing(0, fs.writeFile(file, '', 'base64'));
    return {
      write: (bytes) => writing(bytes.length, fs.appendFile(file, toBase64(bytes), 'base64')),
      async close() {},
    };
  },

  move: (from, to) => writing(0, NativeFiles.replaceFile(absolutePath(from), absolutePath(to))),

  remove: (path) => erase(absolutePath(path)),

  async list(folder) {
    if (!(await fs.isDir(absolutePath(folder)))) return [];
    const entries = await fs.lstat(absolutePath(folder));
    // Android lists a file that went in the meantime as null.
    return entries.filter((entry) => entry?.type === 'file').map(({ filename }) => filename);
  },

  size: (path) => sizeOf(absolutePath(path)),

  freeSpace: () => NativeFiles.freeSpace(),

  show: async (path) => ({ uri: uriOf(absolutePath(path)), release() {} }),
};
