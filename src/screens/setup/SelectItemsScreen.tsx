import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemProblem } from '../../core/home/items';
import { deleteItems } from '../../core/home/recentlyDeleted';
import type { Rule } from '../../core/home/store';
import { moveItems, setInGuide } from '../../core/setup/severalItems';
import { useItemsInRoom, useRoom, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { TickBox } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { GoneScreen } from '../app/GoneScreen';
import { useProblem } from '../app/useProblem';
import { useChooseRoom } from '../item/RoomPicker';
import { useMoveQuestion } from '../item/useMoveQuestion';
import type { ScreenProps } from '../route';
import type { SetupRoutes } from './routes';

const actions = ['move', 'intoGuide', 'outOfGuide', 'delete'] as const;

export function SelectItemsScreen({ route }: ScreenProps<SetupRoutes['SelectItems']>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useAsk();
  const toast = useToast();
  const chooseRoom = useChooseRoom();
  const confirmMove = useMoveQuestion();
  const [problem, succeeded] = useProblem();
  const roomId = route.params.roomId === 'none' ? null : route.params.roomId;
  const room = useRoom(roomId);
  const items = useItemsInRoom(roomId);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [triedEmpty, setTriedEmpty] = useState(false);
  if (roomId && !room) return <GoneScreen />;

  const ids = items.filter(({ id }) => ticked.has(id)).map(({ id }) => id);
  const count = ids.length;

  /** Asks whatever the action still needs to know. Null if the person backs out. */
  async function ruleFor(
    action: (typeof actions)[number],
  ): Promise<Rule<void, ItemProblem> | null> {
    if (action === 'move') {
      const chosen = await chooseRoom(roomId);
      if (!chosen || chosen.roomId === roomId) return null;
      return (await confirmMove(ids, chosen.roomId))
        ? (edit) => moveItems(edit, ids, chosen.roomId)
        : null;
    }
    if (action !== 'delete') return (edit) => setInGuide(edit, ids, action === 'intoGuide');
    const sure = await ask({
      title: t('setup.select.deleteQuestion', { count }),
      message: t('setup.select.deleteDetail'),
      answers: [{ value: true, label: t('common.delete'), kind: 'danger' }],
    });
    return sure && ((edit) => deleteItems(edit, ids));
  }

  async function act(): Promise<void> {
    setTriedEmpty(count === 0);
    if (count === 0) return;
    const action = await ask({
      title: t('setup.select.question', { count }),
      answers: actions.map((value) => ({
        value,
        label: t(`setup.select.actions.${value}`),
        kind: value === 'delete' ? 'danger' : 'outlined',
      })),
    });
    const rule = action && (await ruleFor(action));
    if (!rule || !succeeded(await store.change(rule))) return;
    toast(t(`setup.select.done.${action}`, { count }));
    setTicked(new Set());
  }

  const footer = (
    <>
      <Notice message={triedEmpty && count === 0 ? t('setup.select.noneChosen') : problem} />
      <Button kind="filled" label={t('setup.select.act', { count })} onPress={act} />
    </>
  );
  return (
    <ListScreen
      title={t('setup.select.title')}
      entries={items}
      keyOf={({ id }) => id}
      renderEntry={({ id, name, whereText, inGuide }) => (
        <TickBox
          label={name}
          detail={[whereText, !inGuide && t('setup.select.notInGuide')].filter(Boolean).join(' · ')}
          value={ticked.has(id)}
          onChange={(isOn) =>
            setTicked(new Set(isOn ? [...ids, id] : ids.filter((other) => other !== id)))
          }
        />
      )}
      footer={items.length > 0 ? footer : null}
    >
      <Text tone="inkSoft">{room?.name ?? t('common.noRoom')}</Text>
      {items.length === 0 ? <Text>{t('setup.select.empty')}</Text> : null}
      {items.length > 1 ? (
        <Button
          kind="quiet"
          label={
            count === items.length
              ? t('setup.select.none')
              : t('setup.select.all', { count: items.length })
          }
          onPress={() =>
            setTicked(new Set(count === items.length ? [] : items.map(({ id }) => id)))
          }
        />
      ) : null}
    </ListScreen>
  );
}
