import { useTranslation } from 'react-i18next';
import { findCodeInText } from '../../core/codes/codeInText';
import { openCodes, sealCodes } from '../../core/codes/codes';
import { keepDraft } from '../../core/home/drafts';
import { saveItem, type ItemFields, type ItemInput } from '../../core/home/items';
import { savePin } from '../../core/home/pins';
import type { Spot } from '../../core/home/roomViews';
import { ok, refuse, type Outcome } from '../../core/outcome';
import { useStore } from '../../state/home';
import type { problems } from '../../strings/common';
import { useAsk } from '../../ui/sheets';
import { useGate } from '../codes/useGate';
import type { Changes } from './useItemDraft';
import { useMoveQuestion } from './useMoveQuestion';

export type SaveProblem = keyof typeof problems | 'cancelled';

type Saving = { itemId: string; changes: Changes; pin?: Spot & { roomId: string } };

const textFields = ['name', 'whereText', 'note', 'alsoCalled'] as const;

/** Saves the editor's changes, after the questions that they raise. */
export function useSaveItem(): (saving: Saving) => Promise<Outcome<void, SaveProblem>> {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useAsk();
  const gate = useGate();
  const confirmMove = useMoveQuestion();

  /** The code that the item would have, opened if need be. Null if the gate was not passed. */
  async function presentCode(itemId: string, changes: Changes): Promise<string | null> {
    if (changes.typedCode !== undefined) return changes.typedCode;
    if (changes.code === null) return '';
    const sealed = changes.code ? [changes.code] : await store.readCodes([itemId]);
    if (sealed.length === 0) return '';
    const pass = await gate.pass();
    const opened = pass && (await openCodes(store, pass, sealed));
    return opened?.ok ? (opened.value.get(itemId) ?? '') : null;
  }

  /** Offers to move each code found in newly typed text. It joins a code already there. */
  async function withCodesMoved(itemId: string, changes: Changes): Promise<Changes | null> {
    for (const field of textFields) {
      const found = findCodeInText(changes.fields[field] ?? '');
      if (!found) continue;
      const answer = await ask({
        title: t('item.editor.codeInTextQuestion'),
        message: t('item.editor.codeInTextDetail', { code: found.code }),
        answers: [
          { value: 'move', label: t('item.editor.codeInTextMove'), kind: 'filled' },
          { value: 'leave', label: t('item.editor.codeInTextLeave') },
        ],
      });
      if (answer === null) return null;
      if (answer === 'leave') continue;
      const present = await presentCode(itemId, changes);
      if (present === null) return null;
      return withCodesMoved(itemId, {
        fields: { ...changes.fields, [field]: found.rest },
        typedCode: [...new Set([present, found.code])].filter(Boolean).join('; '),
      });
    }
    return changes;
  }

  async function codeToStore(
    itemId: string,
    { code, typedCode }: Changes,
  ): Promise<Outcome<ItemInput['code'], SaveProblem>> {
    const typed = typedCode?.trim();
    if (typed === '') return ok(null);
    if (!typed && !code) return ok(code);
    if (!(await gate.prepare())) return refuse('cancelled');
    if (!typed) return ok(code);
    const sealed = await sealCodes(store, new Map([[itemId, typed]]));
    return sealed.ok ? ok(sealed.value.get(itemId)) : sealed;
  }

  return async ({ itemId, changes: typed, pin }) => {
    if (!(await confirmMove([itemId], typed.fields.roomId))) return refuse('cancelled');
    const changes = await withCodesMoved(itemId, typed);
    if (!changes) return refuse('cancelled');
    const code = await codeToStore(itemId, changes);
    if (!code.ok) return code;

    const fields: Partial<ItemFields> = changes.fields;
    return store.change<void, SaveProblem>((edit) => {
      keepDraft(edit, itemId, null);
      const saved = saveItem(edit, { id: itemId, ...fields, code: code.value });
      if (!saved.ok || !pin || pin.roomId !== fields.roomId) return saved;
      return savePin(edit, { ...pin, id: crypto.randomUUID(), itemId, label: '' });
    });
  };
}
