import { keepDraft } from '../../core/home/drafts';
import { saveItem } from '../../core/home/items';
import { savePin } from '../../core/home/pins';
import type { Spot } from '../../core/home/roomViews';
import { refuse, type Outcome } from '../../core/outcome';
import { hideCodesInEarlierPlaces } from '../../core/upkeep/earlierPlaces';
import { useStore } from '../../state/home';
import type { problems } from '../../strings/common';
import { useCodesInText } from './useCodesInText';
import type { Changes } from './useItemDraft';
import { useMoveQuestion } from './useMoveQuestion';

export type SaveProblem = keyof typeof problems | 'cancelled';

type Saving = { itemId: string; changes: Changes; pin?: Spot & { roomId: string } };

const textFields = ['name', 'whereText', 'note', 'alsoCalled'] as const;

/** Saves the editor's changes, after the questions that they raise. */
export function useSaveItem(): (saving: Saving) => Promise<Outcome<void, SaveProblem>> {
  const store = useStore();
  const confirmMove = useMoveQuestion();
  const settleCodes = useCodesInText();

  return async ({ itemId, changes, pin }) => {
    const { fields } = changes;
    if (!(await confirmMove([itemId], fields.roomId))) return refuse('cancelled');
    const typed = textFields.filter((name) => name in fields).map((name) => [name, fields[name]]);
    const settled = await settleCodes(itemId, Object.fromEntries(typed), changes);
    if (!settled.ok) return settled;

    const { texts, code, newCodes } = settled.value;
    return store.change<void, SaveProblem>((edit) => {
      keepDraft(edit, itemId, null);
      const saved = saveItem(edit, { id: itemId, ...fields, ...texts, code });
      hideCodesInEarlierPlaces(edit, itemId, newCodes);
      if (!saved.ok || !pin || pin.roomId !== fields.roomId) return saved;
      return savePin(edit, { ...pin, id: crypto.randomUUID(), itemId, label: '' });
    });
  };
}
