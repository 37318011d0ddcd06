import { useAtomValue } from 'jotai';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { byName } from '../../core/text';
import { stopsToCheck, type Stop } from '../../core/upkeep/walkThrough';
import { itemsAtom, roomsAtom, useDevice, useItem } from '../../state/home';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ItemRow } from '../item/ItemRow';
import { useNavigator, type PropsOf } from '../routes';
import { CheckButtons } from './CheckButtons';

type NamedStop = Stop & { roomId: string; name: string };

function useStops(): NamedStop[] {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const items = useAtomValue(itemsAtom);
  const rooms = useAtomValue(roomsAtom);
  const stops = useMemo(() => stopsToCheck({ items, rooms }, clock.now()), [items, rooms, clock]);
  return stops.map((stop) => ({
    ...stop,
    roomId: stop.room?.id ?? 'none',
    name: stop.room?.name ?? t('common.noRoom'),
  }));
}

export function WalkThroughScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const stops = useStops();
  return (
    <ListScreen
      title={t('upkeep.walk.title')}
      entries={stops}
      keyOf={({ roomId }) => roomId}
      renderEntry={({ roomId, name, items }) => (
        <Row
          title={name}
          detail={t('upkeep.walk.toCheck', { count: items.length })}
          onPress={() => navigation.navigate('CheckRoom', { roomId })}
        />
      )}
    >
      <Text>{t(stops.length > 0 ? 'upkeep.walk.introduction' : 'upkeep.walk.nothing')}</Text>
    </ListScreen>
  );
}

export function CheckRoomScreen({ route }: PropsOf<'CheckRoom'>): ReactNode {
  return <CheckRoom key={route.params.roomId} roomId={route.params.roomId} />;
}

function CheckRoom({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const stops = useStops();
  // Checked things stay in the list, so that a second tap cannot land on the next one.
  const [{ name, itemIds, laterRoomIds }] = useState(() => {
    const index = stops.findIndex((stop) => stop.roomId === roomId);
    return {
      name: stops[index]?.name,
      itemIds: [...(stops[index]?.items ?? [])].sort(byName).map(({ id }) => id),
      laterRoomIds: stops.slice(index + 1).map((stop) => stop.roomId),
    };
  });
  const isDone = !stops.some((stop) => stop.roomId === roomId);
  const next = stops.find((stop) => laterRoomIds.includes(stop.roomId));

  return (
    <ListScreen
      title={name ?? t('upkeep.walk.title')}
      entries={itemIds}
      keyOf={(id) => id}
      renderEntry={(id) => <ThingToCheck itemId={id} />}
      after={
        <>
          <Notice kind="done" message={isDone ? t('upkeep.walk.roomDone') : null} />
          <Button
            kind="filled"
            label={next ? t('upkeep.walk.nextRoom', { name: next.name }) : t('upkeep.walk.finish')}
            onPress={() =>
              next
                ? navigation.setParams({ roomId: next.roomId })
                : navigation.isFocused() && navigation.goBack()
            }
          />
        </>
      }
    >
      {itemIds.length > 0 ? <Text>{t('upkeep.walk.roomIntroduction')}</Text> : null}
    </ListScreen>
  );
}

function ThingToCheck({ itemId }: { itemId: string }): ReactNode {
  const item = useItem(itemId);
  if (!item) return null;
  return (
    <Card>
      <ItemRow item={item} />
      <CheckButtons item={item} inList />
    </Card>
  );
}
