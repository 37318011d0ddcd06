import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { tabRole } from '../../ui/tabRole';
import { Text } from '../../ui/Text';
import { columnWidth, fontSizeOf, space, target, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { TabRoutes } from '../routes';

const icons = { Home: House, Guide: Printer, Settings };

/** Three labels share the width, so each may be this share of it tall at most. */
const largestLabelShare = 1 / 15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colours, scale } = useTheme();
  const width = Math.min(useWindowDimensions().width, columnWidth);
  const fontSize = Math.min(fontSizeOf('small', scale), Math.floor(width * largestLabelShare));

  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={[
        styles.bar,
        { backgroundColor: colours.card, borderColor: colours.edge, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const selected = index === state.index;
          const colour = selected ? colours.primary : colours.inkSoft;
          return (
            <Touchable
              key={name}
              role={tabRole}
              aria-selected={selected}
              aria-label={t(`common.tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, { borderColor: selected ? colour : 'transparent' }]}
            >
              <Icon icon={icons[name]} colour={colour} />
              <Text
                face={selected ? 'bold' : 'regular'}
                colour={colour}
                style={[styles.label, { fontSize, lineHeight: Math.round(fontSize * 1.3) }]}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: columnWidth, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: target.large,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.hair,
    borderTopWidth: 4,
  },
  label: { textAlign: 'center' },
});
