import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { noonOf } from '../../core/upkeep/days';
import { isDue, type RemindedItem } from '../../core/upkeep/due';
import { markDone } from '../../core/upkeep/reminders';
import { dueAfterDoing } from '../../core/upkeep/schedule';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useProblem } from '../app/useProblem';
import { useNavigator } from '../routes';
import { useToday } from './useToday';

type Props = {
  item: RemindedItem;
  /** Stands first, to say which item it is. */
  children?: ReactNode;
};

export function ReminderCard({ item, children }: Props): ReactNode {
  const { id: itemId, name, reminder } = item;
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const toast = useToast();
  const today = useToday();
  const [problem, succeeded] = useProblem();
  const due = isDue(reminder, today);
  const nextDay = dueAfterDoing(reminder, today);
  const when = noonOf(reminder.dueDay);
  const named = (label: string): { label: string; spoken: string } => ({
    label,
    spoken: t('upkeep.forItem', { label, name }),
  });

  async function finish(): Promise<void> {
    if (succeeded(await store.change((edit) => markDone(edit, itemId)))) {
      toast(t('upkeep.reminder.done', { when: noonOf(nextDay) }));
    }
  }

  return (
    <Card>
      {children}
      <View>
        <Text face="bold">{reminder.task || t('upkeep.reminder.defaultTask')}</Text>
        <Text>{t(`upkeep.reminder.every.${reminder.unit}`, { count: reminder.every })}</Text>
        <Text face={due ? 'bold' : 'regular'} tone={due ? 'danger' : 'ink'}>
          {reminder.dueDay === today
            ? t('upkeep.reminder.dueToday')
            : t(due ? 'upkeep.reminder.dueSince' : 'upkeep.reminder.dueOn', { when })}
        </Text>
      </View>
      <Notice message={problem} />
      {nextDay === reminder.dueDay ? null : (
        <Button {...named(t('common.done'))} icon={Check} onPress={finish} />
      )}
      <View>
        <Button
          {...named(t('upkeep.calendar.add'))}
          kind="quiet"
          icon={CalendarPlus}
          onPress={() => navigation.navigate('AddToCalendar', { itemId })}
        />
        <Button
          {...named(t('upkeep.reminder.change'))}
          kind="quiet"
          icon={Pencil}
          onPress={() => navigation.navigate('EditReminder', { itemId })}
        />
      </View>
    </Card>
  );
}
