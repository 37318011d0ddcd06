import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from './theme';

type Props = {
  icon: LucideIcon;
  colour?: string;
  size?: number; /** For an arrow, which turns round in a right-to-left language. */
  points?: boolean;
};

/** Always beside a word, so the screen reader skips it. It grows less than text does. */
export function Icon({ icon: Drawing, colour, size = 24, points }: Props): ReactNode {
  const { colours, scale } = useTheme();
  const { t } = useTranslation();
  const turnsRound = points && t('common.direction') !== 'ltr';
  return (
    <View aria-hidden style={turnsRound && { transform: [{ scaleX: -1 }] }}>
      <Drawing color={colour ?? colours.ink} size={Math.round(size * Math.min(scale, 1.5))} />
    </View>
  );
}
