import type { TextStyle } from 'react-native';
import type { Face } from './faces';

export const faces: Record<Face, TextStyle> = {
  regular: { fontFamily: 'AtkinsonHyperlegibleNext-Regular, system-ui, sans-serif' },
  bold: { fontFamily: 'AtkinsonHyperlegibleNext-Bold, system-ui, sans-serif' },
  code: { fontFamily: 'AtkinsonHyperlegibleMono-Bold, monospace' },
};

export const growsWithText = { fieldSizing: 'content' } as TextStyle;
