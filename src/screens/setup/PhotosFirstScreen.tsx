import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewInstance } from 'react-native';
import type { ItemProblem } from '../../core/home/items';
import type { Rule } from '../../core/home/store';
import type { Photo } from '../../core/home/types';
import { limits } from '../../core/limits';
import { refuse } from '../../core/outcome';
import { guessCategory } from '../../core/search/meaning';
import {
  addPhotoToItem,
  mostUnnamedPhotos,
  queuePhoto,
  unnamedPhotosSetting,
  unqueuePhoto,
} from '../../core/setup/unnamedPhotos';
import { useItem, useRoom, useSetting, useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Field, type FieldHandle } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { useToast } from '../../ui/toasts';
import { useLeaveQuestion } from '../app/useLeaveQuestion';
import { useProblem } from '../app/useProblem';
import { PhotoButtons } from '../item/PhotoButtons';
import { RoomPicker } from '../item/RoomPicker';
import { StoredPhoto } from '../item/StoredPhoto';
import { useSaveItem } from '../item/useSaveItem';

export function PhotosFirstScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useAsk();
  const toast = useToast();
  const saveItem = useSaveItem();
  const waiting = useSetting(unnamedPhotosSetting);
  const [problem, succeeded] = useProblem();
  const [name, setName] = useState('');
  const [whereText, setWhereText] = useState('');
  const [chosenRoomId, setRoomId] = useState<string | null>(null);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const roomId = useRoom(chosenRoomId)?.id ?? null;
  const previous = useItem(savedIds.at(-1));
  const page = useRef<ScrollViewInstance>(null);
  const nameField = useRef<FieldHandle>(null);
  const whereField = useRef<FieldHandle>(null);
  const [photo] = waiting;
  useLeaveQuestion(photo !== undefined && (name + whereText).trim() !== '');

  function showNext(): void {
    setName('');
    setWhereText('');
    page.current?.scrollTo({ y: 0, animated: false });
  }

  async function save(shown: Photo): Promise<void> {
    if (!name.trim()) {
      succeeded(refuse('nameMissing'));
      return nameField.current?.focus();
    }
    const fields = { name, whereText, roomId, category: guessCategory(name), photos: [shown] };
    // With the photo's id, saving twice makes one item, even across a crash.
    if (!succeeded(await saveItem({ itemId: shown.id, changes: { fields } }))) return;
    if (!succeeded(await store.change((edit) => unqueuePhoto(edit, shown)))) return;
    setSavedIds((ids) => [...new Set([...ids, shown.id])]);
    toast(t('setup.photos.saved', { name: store.home.items.get(shown.id)?.name ?? '' }));
    showNext();
    nameField.current?.focus();
  }

  async function moveOn(rule: Rule<void, ItemProblem>): Promise<void> {
    if (succeeded(await store.change(rule))) showNext();
  }

  async function remove(shown: Photo): Promise<void> {
    const sure = await ask({
      title: t('setup.photos.removeQuestion'),
      message: t('setup.photos.removeDetail'),
      answers: [{ value: true, label: t('setup.photos.remove'), kind: 'danger' }],
    });
    if (sure) await moveOn((edit) => unqueuePhoto(edit, shown));
  }

  const footer = (
    <>
      <Notice message={problem} />
      {photo ? (
        <Button
          kind="filled"
          label={t(waiting.length > 1 ? 'setup.photos.saveNext' : 'common.save')}
          onPress={() => save(photo)}
        />
      ) : null}
    </>
  );
  return (
    <Screen
      title={t('setup.photos.title')}
      scrollRef={page}
      footer={photo || problem ? footer : null}
    >
      {photo ? null : (
        <>
          {savedIds.length > 0 ? (
            <Notice kind="done" message={t('setup.photos.allNamed', { count: savedIds.length })} />
          ) : null}
          <Text>{t('setup.photos.intro')}</Text>
          {store.device.photos.onDropped ? (
            <Text tone="inkSoft">{t('setup.photos.dropHint')}</Text>
          ) : null}
        </>
      )}
      <PhotoButtons
        room={mostUnnamedPhotos - waiting.length}
        tooMany={t('setup.photos.tooMany')}
        onPhoto={async (added) => succeeded(await store.change((edit) => queuePhoto(edit, added)))}
      />
      {photo ? (
        <>
          <Text tone="inkSoft">{t('setup.photos.waiting', { count: waiting.length })}</Text>
          <StoredPhoto
            photo={photo}
            size="guide"
            label={t('setup.photos.picture')}
            style={styles.photo}
          />
          <Field
            ref={nameField}
            label={t('item.editor.name')}
            value={name}
            limit={limits.itemName}
            returnKeyType="next"
            onChangeText={setName}
            onSubmitEditing={() => whereField.current?.focus()}
          />
          <Field
            ref={whereField}
            label={t('item.editor.where')}
            value={whereText}
            limit={limits.whereText}
            returnKeyType="done"
            onChangeText={setWhereText}
            onSubmitEditing={() => void save(photo)}
          />
          <RoomPicker roomId={roomId} onChange={setRoomId} />
          {previous && previous.photos.length < limits.itemPhotos ? (
            <Button
              kind="quiet"
              label={t('setup.photos.sameThing', { name: previous.name })}
              onPress={() => moveOn((edit) => addPhotoToItem(edit, photo, previous.id))}
            />
          ) : null}
          <ButtonRow>
            {waiting.length > 1 ? (
              <Button
                kind="quiet"
                label={t('setup.photos.later')}
                onPress={() => moveOn((edit) => queuePhoto(edit, photo))}
              />
            ) : null}
            <Button kind="quiet" label={t('setup.photos.remove')} onPress={() => remove(photo)} />
          </ButtonRow>
        </>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { height: 200, borderRadius: radius } });
