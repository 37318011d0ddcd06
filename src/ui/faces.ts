import type { TextStyle } from 'react-native';

export type Face = 'regular' | 'bold' | 'code';

/** Phones fall back to their own fonts for other scripts by themselves. */
export const faces: Record<Face, TextStyle> = {
  regular: { fontFamily: 'AtkinsonHyperlegibleNext-Regular' },
  bold: { fontFamily: 'AtkinsonHyperlegibleNext-Bold' },
  code: { fontFamily: 'AtkinsonHyperlegibleMono-Bold' },
};

/** A phone's multi-line field grows with its text by itself. */
export const growsWithText: TextStyle = {};
