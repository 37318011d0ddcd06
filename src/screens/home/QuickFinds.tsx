import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { aboutHomeSetting } from '../../core/guide/aboutHome';
import { favouritesAtom, useSetting } from '../../state/home';
import { Section } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useSheet } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { radius, space, target, useTheme } from '../../ui/theme';
import { Touchable, type OnPress } from '../../ui/Touchable';
import { ContactCard } from '../guide/ContactCard';
import { categoryLook, type Look } from '../item/categoryLook';
import { useNavigator } from '../routes';

const subjects = ['water', 'gas', 'electric', 'keys', 'codes'] as const;

/** The most letters that sit well in half the width. */
const shortLabel = 16;

export function QuickFinds(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const favourites = useAtomValue(favouritesAtom);
  return (
    <Section title={t('home.quickFinds')}>
      <View style={styles.grid}>
        {subjects.map((subject) => (
          <Tile
            key={subject}
            label={t(`home.quickFind.${subject}`)}
            {...(subject === 'codes' ? { icon: Lock, accent: 'slate' } : categoryLook[subject])}
            onPress={() => navigation.navigate('QuickFind', { subject })}
          />
        ))}
        <WhoToCall />
        {favourites.map(({ id, name }) => (
          <Tile
            key={id}
            label={name}
            icon={Star}
            accent="sand"
            onPress={() => navigation.navigate('ItemDetail', { itemId: id })}
          />
        ))}
      </View>
    </Section>
  );
}

function WhoToCall(): ReactNode {
  const { t } = useTranslation();
  const show = useSheet();
  const { contacts } = useSetting(aboutHomeSetting);
  if (contacts.length === 0) return null;
  return (
    <Tile
      label={t('home.whoToCall')}
      icon={Phone}
      accent="brick"
      onPress={() =>
        show({
          title: t('home.whoToCall'),
          cancelLabel: t('common.close'),
          content: () =>
            contacts.map((contact) => <ContactCard key={contact.id} contact={contact} />),
        })
      }
    />
  );
}

function Tile({
  label,
  icon,
  accent,
  onPress,
}: Look & { label: string; onPress: OnPress }): ReactNode {
  const { accents, stacked, scale } = useTheme();
  const { ink, tint } = accents[accent];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.tile,
        (stacked || label.length > shortLabel) && styles.wholeLine,
        { backgroundColor: tint, borderColor: ink },
      ]}
    >
      {scale < 2.5 || label.length < 9 ? <Icon icon={icon} colour={ink} /> : null}
      <Text face="bold" colour={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  wholeLine: { flexBasis: '100%' },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: target.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderWidth: 2,
    borderRadius: radius,
  },
});
