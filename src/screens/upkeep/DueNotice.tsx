import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isDue } from '../../core/upkeep/due';
import { Button } from '../../ui/Button';
import { useNavigator } from '../routes';
import { useRemindedItems } from './useRemindedItems';
import { useToday } from './useToday';

/** Home's quiet line about what is due, if anything is. */
export function DueNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const today = useToday();
  const due = useRemindedItems().filter(({ reminder }) => isDue(reminder, today));
  const [first] = due;
  if (!first) return null;
  return (
    <Button
      kind="quiet"
      icon={CalendarClock}
      label={t('upkeep.reminder.dueLine', { count: due.length, name: first.name })}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
