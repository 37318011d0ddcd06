import Package from 'lucide-react-native/icons/package';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canHold } from '../../core/home/items';
import type { Item, Photo } from '../../core/home/types';
import { limits } from '../../core/limits';
import type { NewPlace } from '../../core/upkeep/move';
import { useItem, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { GoneScreen } from '../app/GoneScreen';
import { useLeaveQuestion } from '../app/useLeaveQuestion';
import { EditorPhotos } from '../item/EditorPhotos';
import { PhotoButtons } from '../item/PhotoButtons';
import { RoomPicker } from '../item/RoomPicker';
import { useNavigator, type PropsOf } from '../routes';
import { useChooseItem } from './useChooseItem';
import { useContents } from './useContents';
import { useFormProblem } from './useFormProblem';
import { useSaveMove } from './useSaveMove';
import { useWholePlace } from './useWholePlace';

export function MoveScreen({ route }: PropsOf<'MoveItem'>): ReactNode {
  const item = useItem(route.params.itemId);
  const container = useItem(route.params.containerId);
  return item ? <MoveForm key={item.id} item={item} into={container} /> : <GoneScreen />;
}

function MoveForm({ item, into }: { item: Item; into?: Item }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const toast = useToast();
  const chooseItem = useChooseItem();
  const saveMove = useSaveMove(item);
  const oldPlace = useWholePlace(item);
  const hasContents = useContents(item.id).length > 0;
  const [problem, succeeded] = useFormProblem();

  const [start] = useState<NewPlace>({
    whereText: '',
    roomId: (into ?? item).roomId,
    containerId: into?.id ?? null,
    newPhotos: [],
  });
  const [place, setPlace] = useState(start);
  const latest = useRef(start);
  const addingPhotos = useRef<Promise<void>>(undefined);
  const storedPhotoIds = useRef<string[]>([]);
  const allowLeaving = useLeaveQuestion(place !== start);
  const container = useItem(place.containerId);

  // Erases the photos that were taken here and not saved.
  useEffect(() => {
    const ids = storedPhotoIds.current;
    return () => void (ids.length > 0 && store.releaseFiles(ids));
  }, [store]);

  function change(changed: Partial<NewPlace>): void {
    latest.current = { ...latest.current, ...changed };
    setPlace(latest.current);
  }

  function addPhoto(photo: Photo): void {
    storedPhotoIds.current.push(photo.id);
    change({ newPhotos: [...latest.current.newPhotos, photo] });
  }

  async function chooseContainer(): Promise<void> {
    const chosen = await chooseItem(t('upkeep.move.containerTitle'), (other) =>
      canHold(store.home, other, item.id),
    );
    if (chosen) change({ containerId: chosen.id, roomId: chosen.roomId });
  }

  async function save(): Promise<void> {
    await addingPhotos.current;
    if (!succeeded(await saveMove(latest.current))) return;
    allowLeaving();
    navigation.goBack();
    toast(t('upkeep.move.saved'));
  }

  return (
    <Screen
      title={t('upkeep.movedIt')}
      footer={
        <>
          <Notice message={problem} />
          <Button kind="filled" label={t('common.save')} onPress={save} />
        </>
      }
    >
      <Text>
        <Text face="bold">{item.name}</Text>
        {oldPlace ? `\n${t('upkeep.move.was', { place: oldPlace })}` : ''}
      </Text>
      <EditorPhotos
        photos={place.newPhotos}
        onRemove={(photo) => change({ newPhotos: place.newPhotos.filter((p) => p !== photo) })}
      />
      {/* First, since Android may close the app behind the camera. */}
      <PhotoButtons
        room={limits.itemPhotos - place.newPhotos.length}
        tooMany={t('problems.tooManyPhotos')}
        onAdding={(work) => (addingPhotos.current = work)}
        onPhoto={addPhoto}
      />
      <Field
        label={t('upkeep.move.where')}
        hint={t('item.editor.whereHint')}
        lines={2}
        value={place.whereText}
        limit={limits.whereText}
        onChangeText={(whereText) => change({ whereText })}
      />
      <RoomPicker
        roomId={place.roomId}
        onChange={(roomId) => roomId !== place.roomId && change({ roomId, containerId: null })}
      />
      <Row
        icon={Package}
        title={t('upkeep.move.container')}
        detail={container?.name ?? t('upkeep.move.noContainer')}
        onPress={chooseContainer}
      />
      {container ? (
        <Button
          kind="quiet"
          label={t('upkeep.move.takeOut')}
          onPress={() => change({ containerId: null })}
        />
      ) : null}
      {hasContents ? <Text tone="inkSoft">{t('upkeep.move.contentsFollow')}</Text> : null}
    </Screen>
  );
}
