// Photos that were picked and wait for a name. They outlast closing the app.
import type { Edit } from '../home/edit';
import { saveItem, type ItemProblem } from '../home/items';
import { readSetting, writeSetting, type Setting } from '../home/settings';
import type { Photo } from '../home/types';
import { ok, refuse, type Outcome } from '../outcome';

export const mostUnnamedPhotos = 200;

export const unnamedPhotosSetting: Setting<readonly Photo[]> = {
  id: 'unnamedPhotos',
  scope: 'device',
  fallback: [],
  fileIds: (photos) => photos.map(({ id }) => id),
};

function others(edit: Edit, photo: Photo): Photo[] {
  return readSetting(edit.home, unnamedPhotosSetting).filter(({ id }) => id !== photo.id);
}

/** Puts a photo at the back of the line, whether it is new or was waiting. */
export function queuePhoto(edit: Edit, photo: Photo): Outcome<void, never> {
  return ok(writeSetting(edit, unnamedPhotosSetting, [...others(edit, photo), photo]));
}

/** Its files are erased unless an item has it. */
export function unqueuePhoto(edit: Edit, photo: Photo): Outcome<void, never> {
  return ok(writeSetting(edit, unnamedPhotosSetting, others(edit, photo)));
}

export function addPhotoToItem(
  edit: Edit,
  photo: Photo,
  itemId: string,
): Outcome<void, ItemProblem> {
  const item = edit.home.items.get(itemId);
  if (!item) return refuse('itemGone');
  unqueuePhoto(edit, photo);
  const photos = [...item.photos.filter(({ id }) => id !== photo.id), photo];
  return saveItem(edit, { id: itemId, photos });
}
