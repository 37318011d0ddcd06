import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { maskCodes } from '../../core/guide/maskCodes';
import { newExport } from '../../core/home/exports';
import { writeCalendar } from '../../core/upkeep/calendar';
import { hasReminder, type RemindedItem } from '../../core/upkeep/due';
import { useDevice, useItem } from '../../state/home';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GoneScreen } from '../app/GoneScreen';
import { HandOverButtons } from '../guide/HandOverButtons';
import type { PropsOf } from '../routes';
import { useMadeFile } from './useMadeFile';

export function CalendarScreen({ route }: PropsOf<'AddToCalendar'>): ReactNode {
  const item = useItem(route.params.itemId);
  return item && hasReminder(item) ? <CalendarEntry key={item.id} item={item} /> : <GoneScreen />;
}

function CalendarEntry({ item }: { item: RemindedItem }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { task, every, unit } = item.reminder;
  const name = maskCodes(item.name);
  const title = t('upkeep.calendar.eventTitle', {
    name,
    task: maskCodes(task) || t('upkeep.reminder.defaultTask'),
  });
  const link = device.links.toApp(`item/${item.id}`);
  const description = t('upkeep.calendar.eventDescription', { link });
  const [file] = useState(() =>
    newExport(t('upkeep.calendar.fileName', { name }), 'ics', 'text/calendar'),
  );
  const made = useMadeFile(file, () => writeCalendar(device, file, item, { title, description }));

  return (
    <Screen title={t('upkeep.calendar.add')}>
      <Card>
        <Text face="bold">{title}</Text>
        <Text>{t(`upkeep.reminder.every.${unit}`, { count: every })}</Text>
      </Card>
      <Text>{t('upkeep.calendar.explanation')}</Text>
      {made?.ok ? <HandOverButtons file={file} /> : null}
      {made && !made.ok && made.reason !== 'cancelled' ? (
        <Notice message={t(`problems.${made.reason}`)} />
      ) : null}
    </Screen>
  );
}
