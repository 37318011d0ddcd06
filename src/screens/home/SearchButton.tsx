import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, target, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useNavigator } from '../routes';

/** Looks like the field that it opens. */
export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const { colours, scale } = useTheme();
  const navigation = useNavigator();
  return (
    <Touchable
      aria-label={t('home.search')}
      onPress={() => navigation.navigate('Search')}
      style={[styles.field, { backgroundColor: colours.card, borderColor: colours.ink }]}
    >
      {scale < 2.5 ? <Icon icon={Search} /> : null}
      <Text>{t('home.search')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: target.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderWidth: 2,
    borderRadius: radius,
  },
});
