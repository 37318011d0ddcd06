import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moveRoom } from '../../core/home/rooms';
import { roomsInOrderAtom, useStore } from '../../state/home';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useProblem } from '../app/useProblem';
import { MoveButtons } from './MoveButtons';

export function ReorderRoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const rooms = useAtomValue(roomsInOrderAtom);
  const [problem, succeeded] = useProblem();
  return (
    <ListScreen
      title={t('room.order.title')}
      footer={problem ? <Notice message={problem} /> : undefined}
      entries={rooms}
      keyOf={({ id }) => id}
      renderEntry={({ id, name }, index) => (
        <Card>
          <Text face="bold">{name}</Text>
          <MoveButtons
            {...{ name, index }}
            total={rooms.length}
            onMove={async (step) =>
              succeeded(await store.change((edit) => moveRoom(edit, id, step)))
            }
          />
        </Card>
      )}
    >
      <Text tone="inkSoft">{t('room.order.why')}</Text>
    </ListScreen>
  );
}
