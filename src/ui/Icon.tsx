import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

type Props = { icon: LucideIcon; colour?: string; size?: number };

/** Always beside a word, so the screen reader skips it. It grows less than text does. */
export function Icon({ icon: Drawing, colour, size = 24 }: Props): ReactNode {
  const { colours, scale } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colour ?? colours.ink} size={Math.round(size * Math.min(scale, 1.5))} />
    </View>
  );
}
