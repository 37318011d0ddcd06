import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

/** A box round things that belong together, such as a line of text and its buttons. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colours.card, borderColor: colours.hairline }]}>
      {children}
    </View>
  );
}

/** A part of a screen, under its own heading if it has one. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      {title ? <Text kind="heading">{title}</Text> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.snug, padding: space.snug, borderWidth: 1, borderRadius: radius },
  section: { gap: space.snug, marginTop: space.tight },
});
