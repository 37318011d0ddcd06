import { useWindowDimensions } from 'react-native';

const usualFontSize = 16;

/** react-native-web always reports 1, so read the browser's font size, or `?textScale=`. */
export function useSystemTextScale(): number {
  // No event tells of a new font size, so look again whenever the window changes.
  useWindowDimensions();
  return (
    Number(new URLSearchParams(location.search).get('textScale')) ||
    parseFloat(getComputedStyle(document.documentElement).fontSize) / usualFontSize
  );
}
