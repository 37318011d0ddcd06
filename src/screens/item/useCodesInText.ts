import { useTranslation } from 'react-i18next';
import { findCodeInText, type CodeInText } from '../../core/codes/codeInText';
import { joinCodes, openCodes, resealCode, sealCodes } from '../../core/codes/codes';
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
    if (!typed) return code ? resealCode(store, code) : ok(code);
    const sealed = await sealCodes(store, new Map([[itemId, typed]]));
    return sealed.ok ? ok(sealed.value.get(itemId)) : sealed;
  }

  return async (itemId, typedTexts, typedChange = {}) => {
    let texts = typedTexts;
    let change = typedChange;
    const moved = new Set<string>();
    const left = new Set<string>();
    for (const field of Object.keys(texts)) {
      const nextCode = (): CodeInText | null => findCodeInText(texts[field] ?? '', left);
      for (let found = nextCode(); found; found = nextCode()) {
        const answer = moved.has(found.code) ? 'move' : await askToMove(found.code);
        if (answer === null) return refuse('cancelled');
        if (answer === 'leave') {
          left.add(found.code);
          continue;
        }
        const present = await presentCode(itemId, change);
        if (present === null) return refuse('cancelled');
        change = { typedCode: joinCodes(present, found.code) };
        texts = { ...texts, [field]: found.rest };
        moved.add(found.code);
      }
    }
    const code = await codeToStore(itemId, change);
    const newCodes = [...(typedChange.typedCode ? [typedChange.typedCode.trim()] : []), ...moved];
    return code.ok ? ok({ texts, code: code.value, newCodes }) : code;
  };
}
