import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../core/home/types';
import { isLongerThan } from '../../core/text';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { OnPress } from '../../ui/Touchable';
import { useNavigator } from '../routes';
import { categoryLook } from './categoryLook';
import { StoredPhoto } from './StoredPhoto';
import { useBorrower, usePlace } from './usePlace';

type Props = {
  item: Item;
  /** For a list that is already about the item's room. */
  hidesRoom?: boolean;
  /** One more line, such as why a search found it or its pin's number. */
  remark?: string;
  /** Draws a piece of the item's own text, to highlight words in it. */
  mark?(text: string): ReactNode;
  /** Opens the item unless given. */
  onPress?: OnPress;
};

const snippetLength = 160;

/** An ordinary where text is whole. A very long one would make its row taller than the screen. */
function snippet(text: string): string {
  if (!isLongerThan(text, snippetLength)) return text;
  return `${[...text]
    .slice(0, snippetLength)
    .join('')
    .replace(/\s+\S{0,20}$/, '')}…`;
}

/** An item in a list: its picture, name, where text and room. */
export function ItemRow(props: Props): ReactNode {
  const { item, hidesRoom, remark, mark = (text: string) => text, onPress } = props;
  const { t } = useTranslation();
  const navigation = useNavigator();
  const wholePlace = usePlace(item);
  const place = (hidesRoom && item.roomId ? wholePlace.slice(0, -1) : wholePlace).join(', ');
  const borrower = useBorrower(item);
  const where = borrower ? t('item.lentTo', { name: borrower }) : snippet(item.whereText);

  return (
    <Row
      title={item.name}
      detail={[where, place, remark].filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.navigate('ItemDetail', { itemId: item.id }))}
      leading={<Thumbnail item={item} />}
    >
      <Text face="bold">{mark(item.name)}</Text>
      {where ? <Text>{mark(where)}</Text> : null}
      {place ? (
        <Text kind="small" tone="inkSoft">
          {mark(place)}
        </Text>
      ) : null}
      {remark ? (
        <Text kind="small" tone="primary">
          {remark}
        </Text>
      ) : null}
    </Row>
  );
}

function Thumbnail({ item }: { item: Item }): ReactNode {
  const { accents } = useTheme();
  const [photo] = item.photos;
  if (photo) return <StoredPhoto photo={photo} size="thumbnail" style={styles.thumbnail} />;
  const { icon, accent } = categoryLook[item.category];
  return (
    <View style={[styles.thumbnail, { backgroundColor: accents[accent].tint }]}>
      <Icon icon={icon} colour={accents[accent].ink} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
