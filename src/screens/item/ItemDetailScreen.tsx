import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { deleteItems } from '../../core/home/recentlyDeleted';
import type { Item } from '../../core/home/types';
import { pinsAtom, useItem, useRoom, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { radius, target, useColumnWidth } from '../../ui/theme';
import { useToast } from '../../ui/toasts';
import { Touchable } from '../../ui/Touchable';
import { GoneScreen } from '../app/GoneScreen';
import { useProblem } from '../app/useProblem';
import { ItemCode } from '../codes/ItemCode';
import { useNavigator, type PropsOf } from '../routes';
import { ItemContents } from '../upkeep/ItemContents';
import { ItemUpkeep } from '../upkeep/ItemUpkeep';
import { StoredPhoto } from './StoredPhoto';
import { WhereTag } from './WhereTag';

export function ItemDetailScreen({ route }: PropsOf<'ItemDetail'>): ReactNode {
  const item = useItem(route.params.itemId);
  // Keyed, so that a revealed code never carries over to another item.
  return item ? <ItemDetail key={item.id} item={item} /> : <GoneScreen />;
}

export function ItemDetail({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  return (
    <Screen title={item.name}>
      <WhereTag item={item} />
      <Photos item={item} />
      {item.note ? (
        <Section title={t('item.note')}>
          <Text selectable>{item.note}</Text>
        </Section>
      ) : null}
      {item.hasCode ? <ItemCode itemId={item.id} /> : null}
      <RoomAndPins item={item} />
      <ItemContents item={item} />
      {item.alsoCalled ? (
        <Text tone="inkSoft">{t('item.alsoCalledLine', { names: item.alsoCalled })}</Text>
      ) : null}
      <ItemUpkeep item={item} />
      <Section>
        <Button
          icon={Pencil}
          label={t('item.edit')}
          onPress={() => navigation.navigate('EditItem', { itemId: item.id })}
        />
        <DeleteItem item={item} />
      </Section>
    </Screen>
  );
}

function Photos({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const width = useColumnWidth();
  const tallest = useWindowDimensions().height * 0.7;
  return item.photos.map((photo, index) => (
    <Touchable
      key={photo.id}
      aria-label={t('item.openPhoto', { number: index + 1, name: item.name })}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
    >
      <StoredPhoto
        photo={photo}
        size="full"
        style={{
          height: Math.max(target.least, Math.min(tallest, (width * photo.height) / photo.width)),
          borderRadius: radius,
        }}
      />
    </Touchable>
  ));
}

function RoomAndPins({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const room = useRoom(item.roomId);
  const pins = [...useAtomValue(pinsAtom).values()].filter((pin) => pin.itemId === item.id);
  const roomId = room?.id ?? 'none';
  return (
    <>
      <Row
        title={t('item.room')}
        detail={room?.name ?? t('common.noRoom')}
        onPress={() => navigation.navigate('RoomDetail', { roomId })}
      />
      {pins.map(({ id, label }) => (
        <Button
          key={id}
          icon={MapPin}
          label={label ? t('item.showLabelledPin', { label }) : t('item.showPin')}
          onPress={() => navigation.navigate('RoomDetail', { roomId, pinId: id })}
        />
      ))}
    </>
  );
}

function DeleteItem({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const ask = useAsk();
  const toast = useToast();
  const [problem, succeeded] = useProblem();

  async function confirmAndDelete(): Promise<void> {
    const hasContents = [...store.home.items.values()].some((each) => each.containerId === item.id);
    const sure = await ask({
      title: t('item.deleteQuestion', { name: item.name }),
      message: t(hasContents ? 'item.deleteKeepsContents' : 'item.deleteDetail'),
      answers: [{ value: true, label: t('common.delete'), kind: 'danger' }],
    });
    if (!sure) return;
    if (!succeeded(await store.change((edit) => deleteItems(edit, [item.id])))) return;
    navigation.goBack();
    toast(t('item.deleted'));
  }

  return (
    <>
      <Notice message={problem} />
      <Button kind="danger" icon={Trash} label={t('common.delete')} onPress={confirmAndDelete} />
    </>
  );
}
