import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../core/home/types';
import { hasReminder } from '../../core/upkeep/due';
import { Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useBorrower } from '../item/usePlace';
import { CheckButtons } from './CheckButtons';
import { EarlierPlaces } from './EarlierPlaces';
import { MoreButton } from './MoreButton';
import { ReminderCard } from './ReminderCard';
import { useWholePlace } from './useWholePlace';

/** The part of Item detail that keeps the record true. A new item shows three buttons. */
export function ItemUpkeep({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const isLent = useBorrower(item) !== '';
  const place = useWholePlace(item);
  return (
    <>
      <Section>
        {isLent && place ? <Text>{t('upkeep.usualPlace', { place })}</Text> : null}
        <CheckButtons item={item} />
        <MoreButton item={item} />
      </Section>
      {hasReminder(item) ? (
        <Section title={t('upkeep.reminder.title')}>
          <ReminderCard item={item} />
        </Section>
      ) : null}
      <EarlierPlaces item={item} />
    </>
  );
}
