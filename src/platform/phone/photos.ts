import NativePictures from 'home-guide-native/src/NativePictures';
import NativeSystem from 'home-guide-native/src/NativeSystem';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { Photos, PickedPhoto } from '../../core/capabilities/photos';
import { limits } from '../../core/limits';
import { ok, refuse } from '../../core/outcome';
import { fromBase64, toBase64 } from './base64';
import {
  adoptCopy,
  discard,
  eraseLibraryCopies,
  lacksSpaceFor,
  newCopyPath,
  sizeOf,
  writing,
} from './disk';

const { fs } = BlobUtil;

const jpegQuality = 0.82;

/** Android's picker crashes the app if it is asked for more. */
const mostAtOnce = 100;

/** The original as it is: the picker's own resizing can fail silently, and keeps GPS positions. */
const untouched = { mediaType: 'photo', assetRepresentationMode: 'current' } as const;

function photoAt(path: string, byteSize: number): PickedPhoto {
  return {
    byteSize,
    measure: () => NativePictures.measurePhoto(path).catch(() => null),
    encode: (longSides) =>
      NativePictures.encodePhoto(path, [...longSides], jpegQuality).then(
        (jpegs) => jpegs.map(({ base64, ...size }) => ({ ...size, bytes: fromBase64(base64) })),
        () => null,
      ),
    release: () => discard(path),
  };
}

/** A picture that the picker failed to copy comes back empty, and is later named as no picture. */
async function adopt({ uri = '' }: Asset): Promise<PickedPhoto> {
  const path = await adoptCopy(uri).catch(newCopyPath);
  return photoAt(path, (await sizeOf(path)) ?? 0);
}

export const photos: Photos = {
  async pick(source, limit) {
    // Denied, iOS shows a black viewfinder and reports nothing.
    if (source === 'camera' && !(await NativeSystem.askForCamera())) return refuse('cameraDenied');
    const reply = await (source === 'camera'
      ? launchCamera(untouched)
      : launchImageLibrary({ ...untouched, selectionLimit: Math.min(limit, mostAtOnce) }));
    const picked = await Promise.all((reply.assets ?? []).map(adopt));

    // A full disk looks like success, with a file that is missing or cut off.
    const isIncomplete = picked.length === 0 || picked.some(({ byteSize }) => byteSize === 0);
    const isFull = await lacksSpaceFor(isIncomplete ? limits.photoBytes : 0);
    await eraseLibraryCopies();

    if (reply.didCancel) return refuse('cancelled');
    if (isFull) {
      await Promise.all(picked.map((photo) => photo.release()));
      return refuse('noSpace');
    }
    if (reply.errorCode) return refuse(source === 'camera' ? 'noCamera' : 'notAPicture');
    return picked.length > 0 ? ok(picked) : refuse('cancelled');
  },

  async fromBytes(bytes) {
    const path = newCopyPath();
    await writing(bytes.length, fs.writeFile(path, toBase64(bytes), 'base64'));
    return photoAt(path, bytes.length);
  },

  onDropped: null,
};
