import type { GestureResponderEvent } from 'react-native';

/** The browser counts the clicks of a double tap itself. */
export function isRepeatTap(event: GestureResponderEvent | undefined): boolean {
  return (event?.nativeEvent as unknown as UIEvent | undefined)?.detail === 2;
}
