import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, target, useTheme } from './theme';
import { Touchable, type OnPress } from './Touchable';

export type ButtonKind = 'filled' | 'outlined' | 'danger' | 'quiet';

type Props = {
  label: string;
  onPress: OnPress;
  /** One `filled` button per screen. There is no disabled one: say what is missing instead. */
  kind?: ButtonKind;
  icon?: LucideIcon;
  /** For the one thing to do on an empty screen. */
  large?: boolean;
  /** What the screen reader says where the label alone is unclear. It must hold the label. */
  spoken?: string;
};

export function Button(props: Props): ReactNode {
  const { label, onPress, kind = 'outlined', icon, large, spoken } = props;
  const { colours, scale } = useTheme();
  const { ink, ground, edge } = {
    filled: { ink: colours.onPrimary, ground: colours.primary, edge: colours.primary },
    outlined: { ink: colours.primary, ground: colours.card, edge: colours.primary },
    danger: { ink: colours.danger, ground: colours.card, edge: colours.danger },
    quiet: { ink: colours.primary, ground: undefined, edge: undefined },
  }[kind];
  return (
    <Touchable
      aria-label={spoken ?? label}
      onPress={onPress}
      style={[
        styles.button,
        kind === 'quiet' ? styles.quiet : styles.boxed,
        large && { minHeight: target.row },
        { backgroundColor: ground, borderColor: edge },
      ]}
    >
      {/* The largest text needs the whole width. */}
      {icon && scale < 2.5 ? <Icon icon={icon} colour={ink} /> : null}
      <Text face="bold" colour={ink} style={kind === 'quiet' ? styles.underlined : styles.centred}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, wrapping when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { stacked } = useTheme();
  return (
    <View style={stacked ? styles.stack : styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={stacked ? undefined : styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    borderRadius: radius,
  },
  boxed: {
    minHeight: target.button,
    justifyContent: 'center',
    borderWidth: 2,
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
  },
  quiet: { alignSelf: 'flex-start', paddingVertical: space.hair },
  centred: { textAlign: 'center' },
  underlined: { textDecorationLine: 'underline' },
  stack: { gap: space.snug },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
