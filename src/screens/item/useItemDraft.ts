import { useCallback, useEffect, useRef, useState } from 'react';
import { codeCipher } from '../../core/codes/codes';
import { homeSecret } from '../../core/codes/keyring';
import { draftsSetting, keepDraft, resumedFields, type Draft } from '../../core/home/drafts';
import type { ItemFields } from '../../core/home/items';
import type { HomeStore } from '../../core/home/store';
import { ok } from '../../core/outcome';
import { useStore } from '../../state/home';
import { useOnLeaving } from '../app/useOnLeaving';

/** What the person has changed so far. */
export type Changes = Pick<Draft, 'fields' | 'code'> & {
  /** A code typed since the editor opened. It is newer than the sealed `code`. */
  typedCode?: string;
};

export type ItemDraft = {
  changes: Changes;
  hasChanges: boolean;
  /** Whether the editor opened on what was typed at an earlier time. */
  wasResumed: boolean;
  /** The changes as they are now, for a handler that has been waiting. */
  latest(): Changes;
  change(fields: Partial<ItemFields>): void;
  typeCode(code: string): void;
  /** Stores the draft now, without waiting for a pause in the typing. */
  keep(): Promise<unknown>;
  /** Stops storing it, because the item was saved or the draft is being dropped. */
  finish(): void;
  discard(): Promise<unknown>;
};

const pauseMilliseconds = 300;

async function sealedDraftCode(
  store: HomeStore,
  itemId: string,
  { code, typedCode }: Changes,
): Promise<Draft['code']> {
  if (typedCode === undefined) return code;
  if (typedCode === '') return null;
  const secret = await homeSecret(store);
  return secret.ok ? (await codeCipher(secret.value)).seal(itemId, typedCode) : code;
}

/** The editor's changes, stored as they are typed so that they survive the app being closed. */
export function useItemDraft(
  itemId: string,
  isNew: boolean,
  start: Partial<ItemFields>,
): ItemDraft {
  const store = useStore();
  const [resumed] = useState(() => store.setting(draftsSetting).find((d) => d.itemId === itemId));
  const [changes, setChanges] = useState<Changes>({
    fields: resumed ? resumedFields(store.home, resumed) : {},
    code: resumed?.code,
  });
  const latest = useRef(changes);
  const stored = useRef(changes);
  const startFields = useRef(start);
  const isFinished = useRef(false);

  const keep = useCallback(async () => {
    const current = latest.current;
    if (isFinished.current || current === stored.current) return;
    const code = await sealedDraftCode(store, itemId, current);
    const fields = { ...startFields.current, ...current.fields };
    const photoIdsThen = store.home.items.get(itemId)?.photos.map(({ id }) => id);
    const kept = await store.change((edit) =>
      isFinished.current
        ? ok()
        : keepDraft(edit, itemId, { itemId, isNew, fields, code, photoIdsThen }),
    );
    if (kept.ok) stored.current = current;
  }, [store, itemId, isNew]);

  useEffect(() => {
    const timer = setTimeout(() => void keep(), pauseMilliseconds);
    return () => clearTimeout(timer);
  }, [changes, keep]);
  useEffect(() => () => void keep(), [keep]);
  useOnLeaving(() => void keep());

  function update(changed: Partial<Changes>): void {
    latest.current = { ...latest.current, ...changed };
    setChanges(latest.current);
  }

  const finish = (): void => void (isFinished.current = true);

  return {
    changes,
    hasChanges:
      Object.keys(changes.fields).length > 0 ||
      changes.code !== undefined ||
      changes.typedCode !== undefined,
    wasResumed: resumed !== undefined,
    latest: () => latest.current,
    change: (fields) => update({ fields: { ...latest.current.fields, ...fields } }),
    typeCode: (typedCode) => update({ typedCode }),
    keep,
    finish,
    discard() {
      finish();
      return store.change((edit) => keepDraft(edit, itemId, null));
    },
  };
}
