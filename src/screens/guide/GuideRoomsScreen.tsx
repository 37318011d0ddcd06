import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { omissionsIn, putBack, setRoomInGuide, type Omission } from '../../core/guide/choices';
import { isRoomInGuide } from '../../core/guide/selection';
import { homeAtom, itemsByRoomAtom, roomsInOrderAtom, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { TickBox } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useProblem } from '../app/useProblem';

type Place = { id: string | null; name: string };

export function GuideRoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const home = useAtomValue(homeAtom);
  const itemsByRoom = useAtomValue(itemsByRoomAtom);
  const rooms = useAtomValue(roomsInOrderAtom);
  const [problem, succeeded] = useProblem();
  const omissions = useMemo(() => omissionsIn(home), [home]);
  const places: Place[] = [...rooms, { id: null, name: t('common.noRoom') }];

  const renderPlace = ({ id, name }: Place): ReactNode => (
    <TickBox
      label={name}
      detail={t('common.itemCount', { count: itemsByRoom.get(id)?.length ?? 0 })}
      value={isRoomInGuide(home, id)}
      onChange={async (value) =>
        succeeded(await store.change((edit) => setRoomInGuide(edit, id, value)))
      }
    />
  );

  const renderOmission = (omission: Omission): ReactNode => {
    const what = t(`guide.rooms.kinds.${omission.kind}`, { name: omission.item.name });
    return (
      <Section title={omission === omissions[0] ? t('guide.rooms.leftOut') : undefined}>
        <Card>
          <Text>{what}</Text>
          <Button
            kind="quiet"
            label={t('guide.rooms.putBack')}
            spoken={t('guide.rooms.putBackNamed', { what })}
            onPress={async () => succeeded(await store.change((edit) => putBack(edit, omission)))}
          />
        </Card>
      </Section>
    );
  };

  return (
    <ListScreen<Place | Omission>
      title={t('guide.rooms.title')}
      entries={[...places, ...omissions]}
      keyOf={(entry) => ('kind' in entry ? entry.kind + entry.item.id : String(entry.id))}
      renderEntry={(entry) => ('kind' in entry ? renderOmission(entry) : renderPlace(entry))}
      footer={problem ? <Notice message={problem} /> : undefined}
    >
      <Text>{t('guide.rooms.introduction')}</Text>
    </ListScreen>
  );
}
