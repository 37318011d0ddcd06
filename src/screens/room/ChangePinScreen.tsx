import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { placePin, removePin, viewsOf, type Spot } from '../../core/home/roomViews';
import type { Room } from '../../core/home/types';
import { limits } from '../../core/limits';
import { pinsAtom, useRoom, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { GoneScreen } from '../app/GoneScreen';
import { useLeaveQuestion } from '../app/useLeaveQuestion';
import { useProblem } from '../app/useProblem';
import { useNavigator, type PropsOf } from '../routes';
import { useRoomPins, type NumberedPin } from './useRoomPins';
import { RoomViewer } from './viewer/RoomViewer';

export function ChangePinScreen({ route }: PropsOf<'ChangePin'>): ReactNode {
  const { pinId } = route.params;
  const room = useRoom(useAtomValue(pinsAtom).get(pinId)?.roomId);
  const pins = useRoomPins(room?.id ?? '');
  const pin = pins.find(({ id }) => id === pinId);
  return room && pin ? <ChangePin key={pinId} {...{ room, pin, pins }} /> : <GoneScreen />;
}

type Props = { room: Room; pin: NumberedPin; pins: readonly NumberedPin[] };

function ChangePin({ room, pin, pins }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const ask = useAsk();
  const toast = useToast();
  const views = viewsOf(room, [pin]);
  const isWaiting = views.some(({ id, kind }) => id === pin.viewId && kind === 'oldScan');
  const [viewId, setViewId] = useState(isWaiting ? undefined : pin.viewId);
  const [moved, setMoved] = useState<Spot | null>(null);
  const [label, setLabel] = useState(pin.label);
  const [triedToSave, setTriedToSave] = useState(false);
  const [isHeld, setHeld] = useState(false);
  const [problem, succeeded] = useProblem();
  const allowLeaving = useLeaveQuestion(moved !== null || label !== pin.label);
  const view = views.find(({ id }) => id === viewId) ?? views[0];
  const spot = moved ?? (isWaiting ? null : pin);
  const { id, itemId, roomId, number, itemName: name } = pin;

  function leave(message: string): void {
    allowLeaving();
    navigation.goBack();
    toast(message);
  }

  async function save(): Promise<void> {
    setTriedToSave(true);
    if (!spot) return;
    const { viewId, x, y, z } = spot;
    const changed = { id, itemId, roomId, label, viewId, x, y, z };
    if (succeeded(await store.change((edit) => placePin(edit, changed))))
      leave(t('room.pin.saved'));
  }

  async function remove(): Promise<void> {
    const sure = await ask({
      title: t('room.pin.removeQuestion', { number }),
      message: t('room.pin.removeDetail', { name }),
      answers: [{ value: true, label: t('room.pin.remove'), kind: 'danger' }],
    });
    if (sure && succeeded(await store.change((edit) => removePin(edit, pin))))
      leave(t('room.pin.removed'));
  }

  return (
    <Screen
      title={t(isWaiting ? 'room.pin.placeAgain' : 'room.pin.change', { number })}
      scrollEnabled={!isHeld}
      footer={
        <>
          <Notice message={triedToSave && !spot ? t('room.pin.needsSpot') : problem} />
          <Button kind="filled" label={t('common.save')} onPress={save} />
        </>
      }
    >
      <Text>{t('room.pin.moveHint', { name })}</Text>
      {view ? (
        <RoomViewer
          roomName={room.name}
          {...{ views, view }}
          pins={isWaiting ? pins : pins.filter((each) => each !== pin)}
          shownPin={isWaiting ? pin : undefined}
          onView={setViewId}
          onHold={setHeld}
          placing={{ spot, onSpot: setMoved }}
        />
      ) : null}
      <Field
        label={t('room.pin.label')}
        hint={t('room.pin.labelHint')}
        value={label}
        limit={limits.pinLabel}
        onChangeText={setLabel}
      />
      <Button kind="danger" icon={Trash} label={t('room.pin.remove')} onPress={remove} />
    </Screen>
  );
}
