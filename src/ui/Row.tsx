import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, target, useTheme } from './theme';
import { Touchable, type OnPress } from './Touchable';

type Props = {
  title: string;
  detail?: string;
  onPress: OnPress;
  icon?: LucideIcon;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** Drawn in place of the title and detail, which the screen reader still says. */
  children?: ReactNode;
};

/** One row, one target: nothing inside it can be tapped by itself. */
export function Row({ title, detail, onPress, icon, leading, children }: Props): ReactNode {
  const { colours, stacked } = useTheme();
  return (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      style={[
        styles.row,
        stacked && styles.stacked,
        { backgroundColor: colours.card, borderColor: colours.edge },
      ]}
    >
      {leading ?? (icon && !stacked ? <Icon icon={icon} colour={colours.primary} /> : null)}
      <View style={stacked ? styles.fullWidth : styles.words}>
        {children ?? (
          <>
            <Text face="bold">{title}</Text>
            {detail ? (
              <Text kind="small" tone="inkSoft">
                {detail}
              </Text>
            ) : null}
          </>
        )}
      </View>
      {stacked ? null : <Icon points icon={ChevronRight} colour={colours.inkSoft} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    padding: space.snug,
    borderWidth: 1,
    borderRadius: radius,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', justifyContent: 'center' },
  words: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
});
