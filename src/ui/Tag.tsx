import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from './theme';

const corner = 44;

/** The manila tag with a punched hole that always holds the answer to "where is it?". */
export function Tag({ children }: { children: ReactNode }): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colours.tag }]}>
      <View style={[styles.cut, { borderTopColor: colours.page }]} />
      <View style={[styles.hole, { backgroundColor: colours.page, borderColor: colours.edge }]} />
      {children}
    </View>
  );
}

/** Keeps a tag's first line clear of its hole. */
export const clearOfHole = { marginEnd: 28 } as const;

/** The same, for a line that needs the whole width. */
export const belowHole = { marginTop: space.section } as const;

const styles = StyleSheet.create({
  tag: { gap: space.hair, padding: space.gap, borderRadius: radius, borderTopEndRadius: 0 },
  cut: {
    position: 'absolute',
    top: -1,
    end: -1,
    borderTopWidth: corner,
    borderStartWidth: corner,
    borderStartColor: 'transparent',
  },
  hole: {
    position: 'absolute',
    top: 22,
    end: 22,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: 8,
  },
});
