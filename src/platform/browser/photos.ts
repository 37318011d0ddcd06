import type { Photos, PickedPhoto } from '../../core/capabilities/photos';
import { ok, refuse } from '../../core/outcome';
import { pickFiles } from './filePicker';
import type { PhotosWorker } from './photos.worker';
import { lazyWorker } from './worker';

const call = lazyWorker<PhotosWorker>(
  () => new Worker(new URL('./photos.worker.ts', import.meta.url), { type: 'module' }),
);

function photoFromFile(file: Blob): PickedPhoto {
  return {
    byteSize: file.size,
    measure: () => call((worker) => worker.measure(file)),
    encode: (longSides) => call((worker) => worker.encode(file, longSides)),
    async release() {},
  };
}

export const photos: Photos = {
  async pick(source, limit) {
    const picked = await pickFiles(
      source === 'camera'
        ? { accept: 'image/*', capture: 'environment' }
        : { accept: 'image/*,.heic,.heif', multiple: limit > 1 },
    );
    return picked.length > 0 ? ok(picked.map(photoFromFile)) : refuse('cancelled');
  },

  fromBytes: async (bytes) => photoFromFile(new Blob([bytes])),

  onDropped(listener) {
    const listening = new AbortController();
    const take = (event: Event, data: DataTransfer | null): void => {
      if (!data?.files.length) return;
      event.preventDefault();
      listener([...data.files].map(photoFromFile));
    };
    addEventListener('drop', (event) => take(event, event.dataTransfer), listening);
    addEventListener('paste', (event) => take(event, event.clipboardData), listening);
    return () => listening.abort();
  },
};

/** Left alone, a browser leaves the app to show a file that is dropped on it. */
export function stayOnDrop(): void {
  for (const type of ['dragover', 'drop'] as const) {
    addEventListener(type, (event) => {
      if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
    });
  }
}
