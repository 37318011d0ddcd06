import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { aboutHomeSetting } from '../../core/guide/aboutHome';
import { itemsByRoomAtom, roomsInOrderAtom, useSetting } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackupNotice } from '../backup/BackupNotice';
import { useNavigator } from '../routes';
import { ChecklistOffer } from '../setup/ChecklistOffer';
import { DueNotice } from '../upkeep/DueNotice';
import { EmptyHome } from './EmptyHome';
import { QuickFinds } from './QuickFinds';
import { SearchButton } from './SearchButton';
import { UnfinishedItem } from './UnfinishedItem';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const rooms = useAtomValue(roomsInOrderAtom);
  const itemsByRoom = useAtomValue(itemsByRoomAtom);
  const about = useSetting(aboutHomeSetting);
  const title = about.name || t('home.title');
  if (itemsByRoom.size === 0 && rooms.length === 0) return <EmptyHome title={title} />;

  const countIn = (roomId: string | null): number => itemsByRoom.get(roomId)?.length ?? 0;
  const rows = rooms.map(({ id, name }) => ({ id, name, count: countIn(id) }));
  if (countIn(null) > 0) rows.push({ id: 'none', name: t('common.noRoom'), count: countIn(null) });

  return (
    <ListScreen
      title={title}
      entries={rows}
      firstEntries={3}
      keyOf={({ id }) => id}
      renderEntry={({ id, name, count }) => (
        <Row
          title={name}
          detail={t('common.itemCount', { count })}
          onPress={() => navigation.navigate('RoomDetail', { roomId: id })}
        />
      )}
      after={
        <>
          <ChecklistOffer />
          <Button
            kind="quiet"
            label={t('home.addMany')}
            onPress={() => navigation.navigate('AddMany')}
          />
          {rooms.length > 1 ? (
            <Button
              kind="quiet"
              label={t('home.reorderRooms')}
              onPress={() => navigation.navigate('ReorderRooms')}
            />
          ) : null}
        </>
      }
    >
      <SearchButton />
      <QuickFinds />
      <ButtonRow>
        <Button
          kind="filled"
          icon={Plus}
          label={t('home.addItem')}
          onPress={() => navigation.navigate('ItemEditor')}
        />
        <Button label={t('home.addRoom')} onPress={() => navigation.navigate('AddRoom')} />
      </ButtonRow>
      <UnfinishedItem />
      <DueNotice />
      <BackupNotice />
      <Text kind="heading">{t('home.rooms')}</Text>
    </ListScreen>
  );
}
