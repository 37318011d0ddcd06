import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EarlierPlace, Item } from '../../core/home/types';
import { Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useNavigator } from '../routes';

/** An earlier place in words: the place, and until when. */
export function useEarlierWords(): (place: EarlierPlace) => { title: string; detail: string } {
  const { t } = useTranslation();
  return ({ whereText, containerName, roomName, lentTo, until }) => ({
    title: [
      lentTo && t('item.lentTo', { name: lentTo }),
      whereText,
      containerName && t('item.inside', { name: containerName }),
      roomName,
    ]
      .filter(Boolean)
      .join(', '),
    detail: t('upkeep.earlier.until', { when: new Date(until) }),
  });
}

/** The last place that an item was in, which leads to all of them. */
export function EarlierPlaces({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const wordsFor = useEarlierWords();
  const [latest, ...older] = item.earlierPlaces;
  if (!latest) return null;
  const { title, detail } = wordsFor(latest);
  return (
    <Section title={t('upkeep.earlier.title')}>
      <Row
        title={title}
        detail={
          older.length > 0 ? t('upkeep.earlier.andOlder', { detail, count: older.length }) : detail
        }
        onPress={() => navigation.navigate('EarlierPlaces', { itemId: item.id })}
      />
    </Section>
  );
}
