import { useTranslation } from 'react-i18next';
import { findCodeInText } from '../../core/codes/codeInText';
import { openCodes, sealCodes } from '../../core/codes/codes';
import type { ItemInput } from '../../core/home/items';
import { ok, refuse, type Outcome } from '../../core/outcome';
import { useStore } from '../../state/home';
import { useAsk } from '../../ui/sheets';
import { useGate } from '../codes/useGate';
import type { Changes } from './useItemDraft';
import type { SaveProblem } from './useSaveItem';

type CodeChange = Pick<Changes, 'code' | 'typedCode'>;

export type Settled<Texts> = {
  /** Without the codes that were moved. */
  texts: Texts;
  /** For `saveItem`. Undefined if the item's code stays as it is. */
  code: ItemInput['code'];
  /** What is new in the code field, for `hideCodesInEarlierPlaces`. */
  newCodes: string[];
};

type Settle = <Texts extends Partial<Record<string, string>>>(
  itemId: string,
  texts: Texts,
  change?: CodeChange,
) => Promise<Outcome<Settled<Texts>, SaveProblem>>;

/** Offers to move each code in newly typed text to the code field, and seals the result. */
export function useCodesInText(): Settle {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useAsk();
  const gate = useGate();

  /** The code that the item would have, opened if need be. Null if the gate was not passed. */
  async function presentCode(itemId: string, change: CodeChange): Promise<string | null> {
    if (change.typedCode !== undefined) return change.typedCode;
    if (change.code === null) return '';
    const sealed = change.code ? [change.code] : await store.readCodes([itemId]);
    if (sealed.length === 0) return '';
    const pass = await gate.pass();
    const opened = pass && (await openCodes(store, pass, sealed));
    return opened?.ok ? (opened.value.get(itemId) ?? '') : null;
  }

  const askToMove = (code: string): Promise<'move' | 'leave' | null> =>
    ask({
      title: t('item.editor.codeInTextQuestion'),
      message: t('item.editor.codeInTextDetail', { code }),
      answers: [
        { value: 'move', label: t('item.editor.codeInTextMove'), kind: 'filled' },
        { value: 'leave', label: t('item.editor.codeInTextLeave') },
      ],
    });

  async function codeToStore(
    itemId: string,
    { code, typedCode }: CodeChange,
  ): Promise<Outcome<ItemInput['code'], SaveProblem>> {
    const typed = typedCode?.trim();
    if (typed === '') return ok(null);
    if (!typed && !code) return ok(code);
    if (!(await gate.prepare())) return refuse('cancelled');
    if (!typed) return ok(code);
    const sealed = await sealCodes(store, new Map([[itemId, typed]]));
    return sealed.ok ? ok(sealed.value.get(itemId)) : sealed;
  }

  return async (itemId, typedTexts, typedChange = {}) => {
    let texts = typedTexts;
    let change = typedChange;
    const newCodes = change.typedCode ? [change.typedCode.trim()] : [];
    const answers = new Map<string, 'move' | 'leave'>();
    for (const field of Object.keys(texts)) {
      let found = findCodeInText(texts[field] ?? '');
      for (; found; found = findCodeInText(found.rest)) {
        const answer = answers.get(found.code) ?? (await askToMove(found.code));
        if (answer === null) return refuse('cancelled');
        answers.set(found.code, answer);
        if (answer === 'leave') break;
        const present = await presentCode(itemId, change);
        if (present === null) return refuse('cancelled');
        const codes = new Set([...present.split('; '), found.code]);
        change = { typedCode: [...codes].filter(Boolean).join('; ') };
        texts = { ...texts, [field]: found.rest };
        newCodes.push(found.code);
      }
    }
    const code = await codeToStore(itemId, change);
    return code.ok ? ok({ texts, code: code.value, newCodes }) : code;
  };
}
