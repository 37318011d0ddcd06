import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { placePin, viewsOf, type Spot } from '../../core/home/roomViews';
import type { Item } from '../../core/home/types';
import { useRoom, useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useSheet } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { GoneScreen } from '../app/GoneScreen';
import { useProblem } from '../app/useProblem';
import { useMoveQuestion } from '../item/useMoveQuestion';
import { useNavigator, type PropsOf } from '../routes';
import { ItemChooser } from '../search/ItemChooser';
import { useRoomPins } from './useRoomPins';
import { RoomViewer } from './viewer/RoomViewer';

export function PinPlacerScreen({ route }: PropsOf<'PinPlacer'>): ReactNode {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const show = useSheet();
  const confirmMove = useMoveQuestion();
  const room = useRoom(roomId);
  const pins = useRoomPins(roomId);
  const [viewId, setViewId] = useState(route.params.viewId);
  // With the pins as they were, so that a pin which the item editor saves there is noticed too.
  const [chosen, setChosen] = useState<{ spot: Spot; pinsBefore: typeof pins } | null>(null);
  const [isHeld, setHeld] = useState(false);
  const [problem, succeeded] = useProblem();

  const views = room ? viewsOf(room, []) : [];
  const view = views.find(({ id }) => id === viewId) ?? views[0];
  if (!room || !view) return <GoneScreen />;

  const placed =
    chosen &&
    pins.find(
      (pin) => !chosen.pinsBefore.some(({ id, viewId }) => id === pin.id && viewId === pin.viewId),
    );
  const spot = !placed && chosen?.spot.viewId === view.id ? chosen.spot : null;

  async function chooseItem(at: Spot): Promise<void> {
    const item = await show<Item>({
      title: t('room.pin.itemQuestion'),
      content: (close) => <ItemChooser onChoose={close} />,
    });
    if (!item || !(await confirmMove([item.id], roomId))) return;
    // A pin that waits on an old scan is the one being placed again.
    const waiting = pins.find(
      (pin) => pin.itemId === item.id && !views.some(({ id }) => id === pin.viewId),
    );
    const pin = { id: waiting?.id ?? crypto.randomUUID(), label: waiting?.label ?? '' };
    succeeded(
      await store.change((edit) => placePin(edit, { ...pin, ...at, roomId, itemId: item.id })),
    );
  }

  return (
    <Screen
      title={t('room.pin.place')}
      scrollEnabled={!isHeld}
      footer={
        <>
          <Notice message={problem} />
          <Notice
            kind="done"
            message={
              placed && t('room.pin.placed', { number: placed.number, name: placed.itemName })
            }
          />
          <ButtonRow>
            {/* One button in both roles, so that it keeps the focus when its sheet closes. */}
            <Button
              kind={spot || placed ? 'filled' : 'outlined'}
              label={t(spot ? 'room.pin.chooseItem' : 'common.done')}
              onPress={() =>
                spot
                  ? chooseItem(spot)
                  : navigation.popTo('RoomDetail', { roomId }, { merge: true })
              }
            />
            {spot ? (
              <Button
                label={t('room.pin.newItem')}
                onPress={() => navigation.navigate('ItemEditor', { roomId, pin: spot })}
              />
            ) : null}
          </ButtonRow>
        </>
      }
    >
      <Text>{t(spot ? 'room.pin.chooseHint' : 'room.pin.tapHint')}</Text>
      <RoomViewer
        roomName={room.name}
        {...{ views, view, pins }}
        onView={setViewId}
        onHold={setHeld}
        placing={{ spot, onSpot: (next) => setChosen({ spot: next, pinsBefore: pins }) }}
      />
    </Screen>
  );
}
