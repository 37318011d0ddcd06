import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  blankItem,
  itemTextLimits,
  overlongFields,
  type ItemFields,
  type ItemTextField,
} from '../../core/home/items';
import type { Spot } from '../../core/home/roomViews';
import type { Item, Photo } from '../../core/home/types';
import { limits } from '../../core/limits';
import { useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Toggle } from '../../ui/Choice';
import { Field, type FieldHandle } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { lazyScreen } from '../app/lazyScreen';
import { useDiscardQuestion, useLeaveQuestion } from '../app/useLeaveQuestion';
import { CategoryPicker, categoryFor } from './CategoryPicker';
import { CodeField } from './CodeField';
import { EditorPhotos } from './EditorPhotos';
import { PhotoButtons } from './PhotoButtons';
import { RoomPicker } from './RoomPicker';
import { useItemDraft } from './useItemDraft';
import { useSaveItem, type SaveProblem } from './useSaveItem';
import { WhereSuggestions } from './WhereSuggestions';

// It needs the vocabulary, which the form does not wait for.
const SameThingHint = lazyScreen(async () => (await import('./SameThingHint')).SameThingHint);

type Props = {
  itemId: string;
  /** Absent for a new item. */
  item?: Item;
  /** What a new item starts with. */
  start: Partial<ItemFields>;
  pin?: Spot & { roomId: string };
  onSaved(): void;
  onSavedForAnother?(fields: ItemFields): void;
  onStartAgain(): void;
};

type TextBinding = { value: string; limit: number; onChangeText(text: string): void };

export function ItemEditor(props: Props): ReactNode {
  const { itemId, item, start, pin, onSaved, onSavedForAnother, onStartAgain } = props;
  const { t } = useTranslation();
  const store = useStore();
  const { stacked } = useTheme();
  const draft = useItemDraft(itemId, !item, start);
  const saveItem = useSaveItem();
  const allowLeaving = useLeaveQuestion(draft.hasChanges, draft.discard);
  const confirmDiscard = useDiscardQuestion();
  const [problem, setProblem] = useState<Exclude<SaveProblem, 'cancelled'> | null>(null);
  const nameField = useRef<FieldHandle>(null);
  const whereField = useRef<FieldHandle>(null);
  const addingPhotos = useRef<Promise<void>>(undefined);
  const isSaving = useRef(false);

  const base = { ...(item ?? blankItem), ...start };
  const fields: ItemFields = { ...base, ...draft.changes.fields };
  const { code, typedCode } = draft.changes;
  const hasCode = Boolean(typedCode ?? (code === undefined ? item?.hasCode : code));
  const chosenCategory = draft.changes.fields.category ?? start.category ?? item?.category;
  const latestPhotos = (): readonly Photo[] => draft.latest().fields.photos ?? base.photos;
  const isOnlyPhotos = (): boolean => {
    const {
      fields: { photos, ...typed },
      typedCode,
    } = draft.latest();
    return !base.name && typedCode === undefined && Object.keys(typed).length === 0;
  };

  const textField = (name: ItemTextField): TextBinding => ({
    value: fields[name],
    limit: itemTextLimits[name],
    onChangeText(text: string) {
      draft.change({ [name]: text });
      setProblem(null);
    },
  });

  async function trySaving(): Promise<ItemFields | null> {
    await addingPhotos.current;
    const changes = draft.latest();
    const changed = { ...start, ...changes.fields };
    const whole = { ...base, ...changed };
    if (!whole.name.trim()) {
      setProblem('nameMissing');
      nameField.current?.focus();
      return null;
    }
    if (overlongFields(whole).length > 0) return (setProblem('textTooLong'), null);
    if (!item) changed.category ??= await categoryFor(whole.name);

    const saved = await saveItem({ itemId, changes: { ...changes, fields: changed }, pin });
    if (!saved.ok) setProblem(saved.reason === 'cancelled' ? null : saved.reason);
    return saved.ok ? (store.home.items.get(itemId) ?? null) : null;
  }

  async function save(then: (saved: ItemFields) => void): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    const saved = await trySaving();
    isSaving.current = saved !== null;
    if (!saved) return;
    // Also drops a draft that a pause in the typing stored while the item was being saved.
    void draft.discard();
    allowLeaving();
    then(saved);
  }

  const saveAndAdd =
    onSavedForAnother && !pin ? (
      <Button label={t('item.editor.saveAndAdd')} onPress={() => save(onSavedForAnother)} />
    ) : null;

  return (
    <Screen
      title={t(item ? 'item.editor.editTitle' : 'item.editor.addTitle')}
      footer={
        <>
          <Notice
            message={problem && problem !== 'nameMissing' ? t(`problems.${problem}`) : null}
          />
          <ButtonRow>
            <Button kind="filled" label={t('common.save')} onPress={() => save(onSaved)} />
            {stacked ? null : saveAndAdd}
          </ButtonRow>
        </>
      }
    >
      <Notice kind="info" message={draft.wasResumed ? t('item.editor.resumed') : null}>
        <Button
          kind="quiet"
          label={t('item.editor.startAgain')}
          onPress={async () => {
            if (!(await confirmDiscard(t('item.editor.startAgainQuestion')))) return;
            await draft.discard();
            onStartAgain();
          }}
        />
      </Notice>
      <EditorPhotos
        photos={fields.photos}
        onRemove={(photo) => draft.change({ photos: fields.photos.filter((p) => p !== photo) })}
      />
      <PhotoButtons
        room={limits.itemPhotos - fields.photos.length}
        tooMany={t('problems.tooManyPhotos')}
        beforePicking={draft.keep}
        onAdding={(work) => (addingPhotos.current = work)}
        onPhoto={(photo) => {
          draft.change({ photos: [...latestPhotos(), photo] });
          if (isOnlyPhotos()) nameField.current?.focus();
          return draft.keep();
        }}
      />
      <Field
        {...textField('name')}
        ref={nameField}
        label={t('item.editor.name')}
        error={problem === 'nameMissing' ? t('problems.nameMissing') : null}
        enterKeyHint="next"
        onSubmitEditing={() => setTimeout(() => whereField.current?.focus())}
      />
      {!item && draft.changes.fields.name ? <SameThingHint name={fields.name} /> : null}
      <Field
        {...textField('whereText')}
        ref={whereField}
        label={t('item.editor.where')}
        hint={t('item.editor.whereHint')}
        lines={2}
      />
      {draft.changes.fields.whereText?.trim() ? (
        <WhereSuggestions typed={fields.whereText} onChoose={textField('whereText').onChangeText} />
      ) : null}
      <RoomPicker roomId={fields.roomId} onChange={(roomId) => draft.change({ roomId })} />
      <Field {...textField('note')} label={t('item.editor.note')} lines={2} />
      <CodeField itemId={itemId} hasCode={hasCode} draft={draft} />
      <CategoryPicker
        chosen={chosenCategory}
        name={fields.name}
        onChange={(category) => draft.change({ category })}
      />
      <Field
        {...textField('alsoCalled')}
        label={t('item.editor.alsoCalled')}
        hint={t('item.editor.alsoCalledHint')}
      />
      <Toggle
        label={t('item.editor.inGuide')}
        value={fields.inGuide}
        onChange={(inGuide) => draft.change({ inGuide })}
      />
      {hasCode ? (
        <Toggle
          label={t('item.editor.codeInGuide')}
          detail={t('item.editor.codeInGuideDetail')}
          value={fields.codeInGuide}
          onChange={(codeInGuide) => draft.change({ codeInGuide })}
        />
      ) : null}
      {/* At large sizes a second button in the footer would leave no room for the form. */}
      {stacked ? saveAndAdd : null}
    </Screen>
  );
}
