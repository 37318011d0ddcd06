import { useMemo } from 'react';

const usualFontSize = 16;

/** react-native-web always reports 1, so read the browser's font size, or `?textScale=`. */
export function useSystemTextScale(): number {
  return useMemo(
    () =>
      Number(new URLSearchParams(location.search).get('textScale')) ||
      parseFloat(getComputedStyle(document.documentElement).fontSize) / usualFontSize,
    [],
  );
}
