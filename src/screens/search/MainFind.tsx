import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Item } from '../../core/home/types';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { StoredPhoto } from '../item/StoredPhoto';
import { WhereTag } from '../item/WhereTag';
import { useNavigator } from '../routes';

/** What someone in a hurry came for, such as the shutoff, answered without another tap. */
export function MainFind({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const [photo] = item.photos;
  const label = t('search.openMain');
  return (
    <>
      <Text kind="heading">{item.name}</Text>
      <WhereTag item={item} />
      {item.note ? <Text>{item.note}</Text> : null}
      {photo ? (
        <StoredPhoto
          photo={photo}
          size="guide"
          label={t('search.mainPhoto', { name: item.name })}
          style={styles.photo}
        />
      ) : null}
      <Button
        label={label}
        spoken={`${label}: ${item.name}`}
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 220, borderRadius: radius } });
