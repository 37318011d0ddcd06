import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { fontSizeOf, radius, space, target, useTheme } from '../../../ui/theme';
import { Touchable, type OnPress } from '../../../ui/Touchable';

export type Tool = { icon: LucideIcon; label: string; spoken?: string; onPress: OnPress };

/** Buttons that move a picture or a pin, four to a row, so that the picture stays in sight. */
export function Tools({ tools }: { tools: readonly Tool[] }): ReactNode {
  const { colours, scale, stacked } = useTheme();
  const fontSize = fontSizeOf('small', scale);
  const longestWord = Math.max(
    ...tools.flatMap(({ label }) => label.split(' ')).map(({ length }) => length),
  );
  // Wide enough that no word breaks, and never wider than the narrowest screen.
  const minWidth = Math.min(250, fontSize * (longestWord * 0.42 + 0.5));
  return (
    <View style={styles.tools}>
      {tools.map(({ icon, label, spoken, onPress }) => (
        <Touchable
          key={label}
          aria-label={spoken ?? label}
          onPress={onPress}
          style={[
            styles.tool,
            { flexBasis: stacked ? '40%' : '21%', minWidth },
            { backgroundColor: colours.card, borderColor: colours.edge },
          ]}
        >
          {scale < 2.5 ? <Icon icon={icon} colour={colours.primary} size={22} /> : null}
          <Text
            kind="small"
            tone="primary"
            style={[styles.label, { lineHeight: Math.round(fontSize * 1.15) }]}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.hair },
  tool: {
    flexGrow: 1,
    minHeight: target.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.hair,
    borderWidth: 1,
    borderRadius: radius,
  },
  label: { textAlign: 'center' },
});
