import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changePhotos } from '../../core/home/roomViews';
import type { Photo } from '../../core/home/types';
import { limits } from '../../core/limits';
import { useRoom, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { GoneScreen } from '../app/GoneScreen';
import { useProblem } from '../app/useProblem';
import { PhotoButtons } from '../item/PhotoButtons';
import { useNavigator, type PropsOf } from '../routes';
import { MoveButtons } from './MoveButtons';
import { PhotoCard } from './PhotoCard';
import { useRoomPins } from './useRoomPins';

export function RoomPhotosScreen({ route }: PropsOf<'RoomPhotos'>): ReactNode {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const ask = useAsk();
  const room = useRoom(roomId);
  const pins = useRoomPins(roomId);
  const [problem, succeeded] = useProblem();
  if (!room) return <GoneScreen />;

  const change = async (how: (photos: readonly Photo[]) => readonly Photo[]): Promise<boolean> =>
    succeeded(await store.change((edit) => changePhotos(edit, roomId, how)));
  const pinCount = ({ id }: Photo): number => pins.filter(({ viewId }) => viewId === id).length;

  async function add(photo: Photo): Promise<void> {
    if (!(await change((photos) => [...photos, photo]))) await store.releaseFiles([photo.id]);
  }

  async function remove(photo: Photo, number: number): Promise<void> {
    const count = pinCount(photo);
    const sure = await ask({
      title: t('room.photos.removeQuestion', { number }),
      message: count > 0 ? t('room.photos.removePins', { count }) : t('room.photos.removeDetail'),
      answers: [{ value: true, label: t('room.photos.remove'), kind: 'danger' }],
    });
    if (sure) await change((photos) => photos.filter(({ id }) => id !== photo.id));
  }

  const move = (index: number, step: number): Promise<boolean> =>
    change(([...photos]) => {
      photos.splice(index + step, 0, ...photos.splice(index, 1));
      return photos;
    });

  const total = room.photos.length;
  return (
    <Screen
      title={t('room.photos.title', { name: room.name })}
      footer={
        <>
          <Notice message={problem} />
          <Button
            kind="filled"
            label={t('common.done')}
            onPress={() => navigation.popTo('RoomDetail', { roomId })}
          />
        </>
      }
    >
      <Text tone="inkSoft">
        {total < limits.roomPhotos
          ? t('room.photos.hint', { count: limits.roomPhotos })
          : t('problems.tooManyRoomPhotos')}
      </Text>
      <PhotoButtons
        room={limits.roomPhotos - total}
        tooMany={t('problems.tooManyRoomPhotos')}
        onPhoto={add}
      />
      {room.photos.map((photo, index) => (
        <PhotoCard
          key={photo.id}
          photo={photo}
          number={index + 1}
          pinCount={pinCount(photo)}
          onRemove={() => remove(photo, index + 1)}
        >
          {total > 1 ? (
            <MoveButtons
              name={t('room.photos.numbered', { number: index + 1 })}
              {...{ index, total }}
              onMove={(step) => move(index, step)}
            />
          ) : null}
        </PhotoCard>
      ))}
    </Screen>
  );
}
