import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';
import { saveRoom } from '../../core/home/rooms';
import type { Photo } from '../../core/home/types';
import { limits } from '../../core/limits';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLeaveQuestion } from '../app/useLeaveQuestion';
import { useProblem } from '../app/useProblem';
import { PhotoButtons } from '../item/PhotoButtons';
import { useNavigator } from '../routes';
import { PhotoCard } from './PhotoCard';
import { useNewRoom } from './useNewRoom';
import { useScanning } from './useScanning';

type Kind = 'plain' | 'photo' | 'scan3d';

export function AddRoomScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { scanner } = store.device;
  const navigation = useNavigator();
  const { room, nameField, checkName } = useNewRoom();
  const { scanRoom, hasUnsaved, notice } = useScanning();
  const [kind, setKind] = useState<Kind>('plain');
  const [photos, setPhotos] = useState<readonly Photo[]>([]);
  const [triedToSave, setTriedToSave] = useState(false);
  const [problem, succeeded] = useProblem();
  const page = useRef<ScrollViewInstance>(null);
  // Save waits for photos that are still being added, and so needs the list as it is by then.
  const added = useRef({ photos, work: Promise.resolve() });
  const changePhotos = (change: (photos: readonly Photo[]) => readonly Photo[]): void =>
    setPhotos((added.current.photos = change(added.current.photos)));
  const releasePhotos = (): Promise<void> =>
    store.releaseFiles(added.current.photos.map(({ id }) => id));
  const allowLeaving = useLeaveQuestion(
    room.name.trim() !== '' || photos.length > 0 || hasUnsaved,
    releasePhotos,
  );

  async function saveAsKind(): Promise<boolean> {
    if (kind === 'scan3d' && scanner) return (await scanRoom(scanner, room)) !== null;
    const kept = kind === 'photo' ? added.current.photos : [];
    if (kind === 'photo' && kept.length === 0) return false;
    return succeeded(await store.change((edit) => saveRoom(edit, { ...room, photos: kept })));
  }

  async function save(): Promise<void> {
    if (!checkName()) return page.current?.scrollTo({ y: 0 });
    await added.current.work;
    setTriedToSave(true);
    if (!(await saveAsKind())) return;
    allowLeaving();
    void releasePhotos();
    navigation.replace('RoomDetail', { roomId: room.id });
    if (kind === 'scan3d') navigation.navigate('PinPlacer', { roomId: room.id });
  }

  const kinds: Kind[] = scanner ? ['plain', 'photo', 'scan3d'] : ['plain', 'photo'];
  const lacksPhoto = triedToSave && kind === 'photo' && photos.length === 0;
  return (
    <Screen
      title={t('room.add.title')}
      scrollRef={page}
      footer={
        <>
          {kind === 'scan3d' ? (
            notice
          ) : (
            <Notice message={lacksPhoto ? t('room.add.needsPhoto') : problem} />
          )}
          <Button
            kind="filled"
            label={t(kind === 'scan3d' && !hasUnsaved ? 'room.add.startScan' : 'common.save')}
            onPress={save}
          />
        </>
      }
    >
      {nameField}
      <Choice
        label={t('room.add.kindQuestion')}
        options={kinds.map((value) => ({
          value,
          label: t(`room.kind.${value}`),
          detail: t(`room.add.${value}`),
        }))}
        value={kind}
        onChange={(chosen) => (setKind(chosen), setTriedToSave(false))}
      />
      {kind === 'photo' ? (
        <>
          <PhotoButtons
            room={limits.roomPhotos - photos.length}
            tooMany={t('problems.tooManyRoomPhotos')}
            onAdding={(work) => (added.current.work = work)}
            onPhoto={(photo) => changePhotos((now) => [...now, photo])}
          />
          {photos.length === 0 ? (
            <Text tone="inkSoft">{t('room.photos.hint', { count: limits.roomPhotos })}</Text>
          ) : null}
          {photos.map((photo, index) => (
            <PhotoCard
              key={photo.id}
              photo={photo}
              number={index + 1}
              onRemove={() => {
                changePhotos((now) => now.filter((each) => each !== photo));
                return store.releaseFiles([photo.id]);
              }}
            />
          ))}
        </>
      ) : null}
    </Screen>
  );
}
