import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { daysLeft, deleteNow, putBack } from '../../core/home/recentlyDeleted';
import type { Deleted } from '../../core/home/types';
import { deletedAtom, useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useProblem } from '../app/useProblem';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = [...useAtomValue(deletedAtom).values()].sort((a, b) =>
    a.deletedAt < b.deletedAt ? 1 : -1,
  );
  return (
    <ListScreen
      title={t('settings.deleted.title')}
      entries={entries}
      keyOf={({ id }) => id}
      renderEntry={(entry) => <DeletedEntry entry={entry} />}
    >
      <Text>{t(entries.length > 0 ? 'settings.deleted.why' : 'settings.deleted.empty')}</Text>
    </ListScreen>
  );
}

function DeletedEntry({ entry: { id, room, items, deletedAt } }: { entry: Deleted }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useAsk();
  const toast = useToast();
  const [problem, succeeded] = useProblem();
  const name = (room ?? items[0])?.name ?? '';
  const days = Math.max(1, daysLeft(deletedAt, store.device.clock.now().toISOString()));
  const kind =
    items.length > 0
      ? t('settings.deleted.roomWithItems', { count: items.length })
      : t('settings.deleted.room');

  async function restore(): Promise<void> {
    const isBack = succeeded(await store.change((edit) => putBack(edit, id)));
    if (isBack) toast(t('settings.deleted.putBackDone', { name }));
  }

  async function erase(): Promise<void> {
    const sure = await ask({
      title: t('settings.deleted.question', { name }),
      message: t('settings.deleted.questionDetail'),
      answers: [{ value: true, label: t('settings.deleted.confirm'), kind: 'danger' }],
    });
    if (sure) succeeded(await store.change((edit) => deleteNow(edit, [id])));
  }

  return (
    <Card>
      <Text face="bold">{name}</Text>
      <Text kind="small" tone="inkSoft">
        {[room && kind, t('settings.deleted.daysLeft', { count: days })].filter(Boolean).join(', ')}
      </Text>
      <ButtonRow>
        <Button
          label={t('settings.deleted.putBack')}
          spoken={t('settings.deleted.putBackSpoken', { name })}
          onPress={restore}
        />
        <Button
          kind="danger"
          label={t('settings.deleted.deleteNow')}
          spoken={t('settings.deleted.deleteNowSpoken', { name })}
          onPress={erase}
        />
      </ButtonRow>
      <Notice message={problem} />
    </Card>
  );
}
