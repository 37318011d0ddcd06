// What the owner chose for the guide. "Include codes" and the password are never stored.
import type { Edit } from '../home/edit';
import { saveItem, type ItemProblem } from '../home/items';
import { noRoomInGuideSetting, saveRoom, type RoomProblem } from '../home/rooms';
import { readSetting, writeSetting, type Setting } from '../home/settings';
import type { Home, Item } from '../home/types';
import { ok, type Outcome } from '../outcome';
import type { Paper } from '../pdf/paper';
import type { Utility } from '../search/meaning';
import { byName } from '../text';

export type GuideChoices = {
  /** Null follows the region. */
  paper: Paper | null;
  largePrint: boolean;
  photos: boolean;
  /** A guide that had a password is not made without one by mistake. */
  asksForPassword: boolean;
};

export const guideChoicesSetting: Setting<GuideChoices> = {
  id: 'guideChoices',
  scope: 'device',
  fallback: { paper: null, largePrint: false, photos: true, asksForPassword: false },
};

/** The answers given to the check before export. */
export type GuideAnswers = {
  /** Items that print without their photos. */
  photosLeftOut: readonly string[];
  /** Items in whose text anything that looks like a code prints as dots. */
  codesMasked: readonly string[];
  /** Supplies that the home does not have. */
  absentUtilities: readonly Utility[];
};

export const guideAnswersSetting: Setting<GuideAnswers> = {
  id: 'guideAnswers',
  scope: 'home',
  fallback: { photosLeftOut: [], codesMasked: [], absentUtilities: [] },
};

/** A null id is "No room". */
export function setRoomInGuide(
  edit: Edit,
  id: string | null,
  inGuide: boolean,
): Outcome<void, RoomProblem> {
  if (id !== null) return saveRoom(edit, { id, inGuide });
  return ok(writeSetting(edit, noRoomInGuideSetting, inGuide));
}

/** A thing, or a part of one, that the owner took out of the guide. */
export type Omission = { kind: 'item' | 'photosLeftOut' | 'codesMasked'; item: Item };

export function omissionsIn(home: Home): Omission[] {
  const answers = readSetting(home, guideAnswersSetting);
  const parts = (['photosLeftOut', 'codesMasked'] as const).flatMap((kind) =>
    answers[kind].flatMap((id) => {
      const item = home.items.get(id);
      return item?.inGuide ? [{ kind, item }] : [];
    }),
  );
  const whole = [...home.items.values()].filter((item) => !item.inGuide);
  return [...whole.map((item) => ({ kind: 'item' as const, item })), ...parts].sort((a, b) =>
    byName(a.item, b.item),
  );
}

export function putBack(edit: Edit, { kind, item }: Omission): Outcome<void, ItemProblem> {
  if (kind === 'item') return saveItem(edit, { id: item.id, inGuide: true });
  const answers = readSetting(edit.home, guideAnswersSetting);
  const rest = answers[kind].filter((id) => id !== item.id);
  return ok(writeSetting(edit, guideAnswersSetting, { ...answers, [kind]: rest }));
}
