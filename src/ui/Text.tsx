import type { ReactNode, Ref } from 'react';
import {
  Text as NativeText,
  type HostInstance,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { faces, type Face } from './faces';
import { fontSizeOf, useTheme, type TextKind } from './theme';

type Look = {
  kind?: TextKind;
  /** `code` tells 0 from O, and 1 from l and I. */
  face?: Face;
  tone?: 'ink' | 'inkSoft' | 'primary' | 'danger';
  /** For text on a coloured ground. */
  colour?: string;
};

type Props = Look & TextProps & { ref?: Ref<HostInstance> };

const headingLevels: Partial<Record<TextKind, number>> = { title: 1, heading: 2 };

export function useTextStyle({ kind = 'body', face, tone = 'ink', colour }: Look): TextStyle {
  const { colours, scale, boldText } = useTheme();
  const fontSize = fontSizeOf(kind, scale);
  const isLarge = kind !== 'body' && kind !== 'small';
  const wanted = face ?? (isLarge ? 'bold' : 'regular');
  return {
    ...faces[boldText && wanted === 'regular' ? 'bold' : wanted],
    fontSize,
    lineHeight: Math.round(fontSize * (isLarge || fontSize > 30 ? 1.25 : 1.4)),
    color: colour ?? colours[tone],
  };
}

/** All text. A `title` or `heading` is also a heading for the screen reader. */
export function Text({ kind = 'body', face, tone, colour, style, ...props }: Props): ReactNode {
  const level = headingLevels[kind];
  return (
    <NativeText
      allowFontScaling={false}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[useTextStyle({ kind, face, tone, colour }), wraps, style]}
    />
  );
}

const wraps: TextStyle = { flexShrink: 1, maxWidth: '100%' };
