import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { darkAccents, darkColours, lightAccents, lightColours, type Colours } from './colours';
import { useSystemTextScale } from './systemTextScale';

export const space = { hair: 4, tight: 8, snug: 12, gap: 16, section: 24, wide: 32 } as const;

export const radius = 14;

export const columnWidth = 600;

/** The least heights of things to tap. */
export const target = { least: 48, button: 56, large: 64, row: 72 } as const;

/** iOS scales text by up to 3.571, which unchecked would make a title 107 pt. */
const textSizes = {
  title: { base: 30, ceiling: 60 },
  answer: { base: 26, ceiling: 58 },
  heading: { base: 22, ceiling: 56 },
  body: { base: 19, ceiling: 54 },
  small: { base: 17, ceiling: 53 },
} as const;

export type TextKind = keyof typeof textSizes;

/** The one function that decides every text size. */
export function fontSizeOf(kind: TextKind, scale: number): number {
  const { base, ceiling } = textSizes[kind];
  return Math.round(Math.min(ceiling, base * Math.max(1, scale)));
}

export type Theme = {
  dark: boolean;
  colours: Colours;
  accents: typeof lightAccents;
  /** The system's text scale times the one chosen in Settings. */
  scale: number;
  /** From this scale on, what stood side by side goes one under the other. */
  stacked: boolean;
  boldText: boolean;
  reducedMotion: boolean;
};

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('No ThemeProvider is above this component.');
  return theme;
}

/** The width that a screen's contents have. */
export function useColumnWidth(): number {
  return Math.min(columnWidth, useWindowDimensions().width) - 2 * space.gap;
}

const systemSwitches = {
  boldTextChanged: () => AccessibilityInfo.isBoldTextEnabled(),
  reduceMotionChanged: () => AccessibilityInfo.isReduceMotionEnabled(),
};

function useSystemSwitch(event: keyof typeof systemSwitches): boolean {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    void systemSwitches[event]().then((on) => on && setOn(true));
    const subscription = AccessibilityInfo.addEventListener(event, setOn);
    return () => subscription.remove();
  }, [event]);
  return isOn;
}

type Props = { enlargement?: number; children: ReactNode };

export function ThemeProvider({ enlargement = 1, children }: Props): ReactNode {
  const dark = useColorScheme() === 'dark';
  const scale = Math.max(1, useSystemTextScale()) * enlargement;
  const boldText = useSystemSwitch('boldTextChanged');
  const reducedMotion = useSystemSwitch('reduceMotionChanged');
  const theme = useMemo(
    () => ({
      dark,
      colours: dark ? darkColours : lightColours,
      accents: dark ? darkAccents : lightAccents,
      scale,
      stacked: scale >= 1.5,
      boldText,
      reducedMotion,
    }),
    [dark, scale, boldText, reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
