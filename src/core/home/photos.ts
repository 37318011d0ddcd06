import type { Jpeg, PickedPhoto } from '../capabilities/photos';
import { limits } from '../limits';
import { ok, refuse, writeProblem, type Outcome } from '../outcome';
import type { HomeStore } from './store';
import { photoPath, photoSizes, type PhotoSize } from './storedFiles';
import type { Photo } from './types';

export type PhotoProblem = 'notAPicture' | 'photoTooLarge' | 'noSpaceForPhoto' | 'writeFailed';

const sizes = Object.keys(photoSizes) as PhotoSize[];

/**
 * Re-encodes a picture and writes its files under a new id. They are swept at the next start
 * unless a record comes to need them, so a crash never leaves a record without its photo.
 */
export async function storePhoto(
  store: HomeStore,
  picked: PickedPhoto,
): Promise<Outcome<Photo, PhotoProblem>> {
  const id = crypto.randomUUID();
  try {
    const encoded = await encode(picked);
    if (!encoded.ok) return encoded;
    store.holdFile(id);
    for (const [index, size] of sizes.entries()) {
      await store.device.files.write(photoPath(id, size), (encoded.value[index] as Jpeg).bytes);
    }
    const [{ width, height }] = encoded.value as [Jpeg];
    return ok({ id, width, height });
  } catch (error) {
    await store.releaseFiles([id]);
    return refuse(writeProblem(error).reason === 'noSpace' ? 'noSpaceForPhoto' : 'writeFailed');
  } finally {
    await picked.release();
  }
}

async function encode(picked: PickedPhoto): Promise<Outcome<Jpeg[], PhotoProblem>> {
  if (picked.byteSize > limits.photoBytes) return refuse('photoTooLarge');
  const size = await picked.measure();
  if (!size) return refuse('notAPicture');
  if (size.width * size.height > limits.photoPixels) return refuse('photoTooLarge');
  const jpegs = await picked.encode(Object.values(photoSizes));
  return jpegs ? ok(jpegs) : refuse('notAPicture');
}
