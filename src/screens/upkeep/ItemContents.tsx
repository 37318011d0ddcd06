import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../core/home/types';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ItemRow } from '../item/ItemRow';
import { useNavigator } from '../routes';
import { useContents } from './useContents';

const mostShown = 5;

/** What is kept in an item, for its detail. Nothing for one that holds nothing. */
export function ItemContents({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const contents = useContents(item.id);
  if (contents.length === 0) return null;
  return (
    <Section title={t('upkeep.contents.title')}>
      {contents.slice(0, mostShown).map((inside) => (
        <ContentRow key={inside.id} item={inside} />
      ))}
      {contents.length > mostShown ? (
        <Button
          label={t('upkeep.contents.showAll', { count: contents.length })}
          onPress={() => navigation.navigate('Contents', { itemId: item.id })}
        />
      ) : null}
    </Section>
  );
}

/** Opens over the container, so that Back returns to it. */
export function ContentRow({ item }: { item: Item }): ReactNode {
  const navigation = useNavigator();
  return (
    <ItemRow
      item={item}
      hidesRoom
      onPress={() => navigation.isFocused() && navigation.push('ItemDetail', { itemId: item.id })}
    />
  );
}
