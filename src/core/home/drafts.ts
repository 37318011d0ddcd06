import { ok, type Outcome } from '../outcome';
import type { Edit } from './edit';
import type { ItemFields } from './items';
import { readSetting, writeSetting, type Setting } from './settings';
import type { Home, Photo, SealedCode } from './types';

/** What was typed in the editor and not yet saved. */
export type Draft = {
  itemId: string;
  isNew: boolean;
  /** Only what was changed, so that resuming never undoes a later change to another field. */
  fields: Partial<ItemFields>;
  /** The photos that the item had then, to tell which it has gained or lost since. */
  photoIdsThen?: readonly string[];
  /** Absent if the code was not touched, and null if it was cleared. */
  code?: SealedCode | null;
};

/** Oldest first. */
export const draftsSetting: Setting<readonly Draft[]> = {
  id: 'drafts',
  scope: 'device',
  fallback: [],
  fileIds: (drafts) => drafts.flatMap(({ fields }) => fields.photos ?? []).map(({ id }) => id),
};

/** A draft of a new item that is not saved, or of an item that is still there. */
export function canResume(home: Pick<Home, 'items'>, draft: Draft): boolean {
  return home.items.has(draft.itemId) !== draft.isNew;
}

/** A draft's changes, keeping the photos that its item has gained since and not those it has lost. */
export function resumedFields(home: Pick<Home, 'items'>, draft: Draft): Draft['fields'] {
  const { fields, photoIdsThen = [] } = draft;
  const now = home.items.get(draft.itemId)?.photos;
  if (!fields.photos || !now) return fields;
  const isNew = ({ id }: Photo): boolean => !photoIdsThen.includes(id);
  const kept = fields.photos.filter(
    (photo) => isNew(photo) || now.some(({ id }) => id === photo.id),
  );
  return { ...fields, photos: [...now.filter(isNew), ...kept] };
}

/** Replaces an item's draft, or with null drops it. */
export function keepDraft(edit: Edit, itemId: string, draft: Draft | null): Outcome<void, never> {
  const drafts = readSetting(edit.home, draftsSetting);
  const others = drafts.filter((other) => other.itemId !== itemId);
  if (draft) writeSetting(edit, draftsSetting, [...others, draft]);
  else if (others.length < drafts.length) writeSetting(edit, draftsSetting, others);
  return ok();
}

export function pruneDrafts(edit: Edit): Outcome<void, never> {
  for (const draft of readSetting(edit.home, draftsSetting)) {
    const waitsInDeleted = edit.home.deleted.has(draft.itemId);
    if (!canResume(edit.home, draft) && !waitsInDeleted) keepDraft(edit, draft.itemId, null);
  }
  return ok();
}
