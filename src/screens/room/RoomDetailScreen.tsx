import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '../../core/groupBy';
import { roomKind } from '../../core/home/rooms';
import { viewsOf } from '../../core/home/roomViews';
import type { Item, Room } from '../../core/home/types';
import { useItemsInRoom, useRoom } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GoneScreen } from '../app/GoneScreen';
import { ItemRow } from '../item/ItemRow';
import { useNavigator, type PropsOf } from '../routes';
import { ChangePinButton } from './ChangePinButton';
import { RoomTools } from './RoomTools';
import { pinName, useRoomPins, type NumberedPin } from './useRoomPins';
import { PinTag } from './viewer/PinTag';
import { RoomViewer } from './viewer/RoomViewer';

/** Under a longer list nobody would find the room's own buttons, so they go above it. */
const shortList = 12;

export function RoomDetailScreen({ route }: PropsOf<'RoomDetail'>): ReactNode {
  const { roomId, pinId } = route.params;
  const room = useRoom(roomId);
  if (!room && roomId !== 'none') return <GoneScreen />;
  return <RoomDetail key={`${roomId} ${pinId}`} room={room} roomId={roomId} pinId={pinId} />;
}

type Props = { room: Room | undefined; roomId: string; pinId: string | undefined };

function RoomDetail({ room, roomId, pinId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const items = useItemsInRoom(room?.id ?? null);
  const pins = useRoomPins(roomId);
  const shownPin = pins.find(({ id }) => id === pinId);
  const [viewId, setViewId] = useState(shownPin?.viewId);
  const [isHeld, setHeld] = useState(false);

  const views = room ? viewsOf(room, pins) : [];
  const view = views.find(({ id }) => id === viewId) ?? views[0];
  const waiting = pins.filter((pin) =>
    views.some(({ id, kind }) => id === pin.viewId && kind === 'oldScan'),
  );
  const pinsByItem = groupBy(pins, ({ itemId }) => itemId);
  const firstPin = ({ id }: Item): number => pinsByItem.get(id)?.[0]?.number ?? pins.length + 1;
  const count = t('common.itemCount', { count: items.length });
  const isLong = items.length > shortList;

  const tools = (
    <>
      {items.length > 1 ? (
        <Button
          kind="quiet"
          icon={ListChecks}
          label={t('room.selectItems')}
          onPress={() => navigation.navigate('SelectItems', { roomId })}
        />
      ) : null}
      <ChangePinButton pins={pins} />
      {room ? <RoomTools room={room} itemCount={items.length} pinCount={pins.length} /> : null}
    </>
  );

  return (
    <ListScreen
      title={room?.name ?? t('common.noRoom')}
      scrollEnabled={!isHeld}
      entries={[...items].sort((a, b) => firstPin(a) - firstPin(b))}
      keyOf={({ id }) => id}
      renderEntry={(item) => (
        <PinnedItem item={item} pins={pinsByItem.get(item.id) ?? []} waiting={waiting} />
      )}
      after={isLong ? undefined : tools}
    >
      <Text tone="inkSoft">
        {room ? t('room.summary', { kind: t(`room.kind.${roomKind(room)}`), items: count }) : count}
      </Text>
      {waiting[0] ? (
        <Notice kind="info" message={t('room.pin.waiting', { count: waiting.length })}>
          <PlaceAgain pin={waiting[0]} />
        </Notice>
      ) : null}
      {room && view ? (
        <RoomViewer
          roomName={room.name}
          {...{ views, view, pins, shownPin }}
          onView={setViewId}
          onHold={setHeld}
          onOpenPin={({ itemId }) => navigation.navigate('ItemDetail', { itemId })}
        />
      ) : null}
      <ButtonRow>
        <Button
          kind="filled"
          icon={Plus}
          label={t('room.addItem')}
          onPress={() => navigation.navigate('ItemEditor', { roomId: room?.id ?? null })}
        />
        {view ? (
          <Button
            icon={MapPin}
            label={t('room.pin.place')}
            onPress={() => navigation.navigate('PinPlacer', { roomId, viewId: view.id })}
          />
        ) : null}
      </ButtonRow>
      {isLong ? tools : null}
      {items.length > 0 ? (
        <Text kind="heading">{t('room.items')}</Text>
      ) : (
        <Text>{t(room ? 'room.empty' : 'room.noRoomEmpty')}</Text>
      )}
    </ListScreen>
  );
}

type ItemProps = { item: Item; pins: readonly NumberedPin[]; waiting: readonly NumberedPin[] };

function PinnedItem({ item, pins, waiting }: ItemProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ItemRow item={item} hidesRoom remark={pins.map((pin) => pinName(t, pin)).join(', ')} />
      {pins[0] ? (
        <View style={styles.badge}>
          <PinTag number={pins[0].number} size={38} />
        </View>
      ) : null}
      {pins
        .filter((pin) => waiting.includes(pin))
        .map((pin) => (
          <PlaceAgain key={pin.id} pin={pin} />
        ))}
    </>
  );
}

function PlaceAgain({ pin }: { pin: NumberedPin }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  return (
    <Button
      kind="quiet"
      label={t('room.pin.placeAgain', { number: pin.number })}
      onPress={() => navigation.navigate('ChangePin', { pinId: pin.id })}
    />
  );
}

const styles = StyleSheet.create({
  // Over the row but outside it, so that the row's spoken name matches its visible words.
  badge: { position: 'absolute', top: 5, start: 5, pointerEvents: 'none' },
});
