import type { GestureResponderEvent } from 'react-native';

const doubleTapMilliseconds = 350;
const fingerWidth = 40;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Whether a tap came so soon after the last one, and so near it, that it is a double tap. */
export function isRepeatTap(event: GestureResponderEvent | undefined): boolean {
  // A screen reader's activation has no place on the screen.
  if (event?.nativeEvent?.pageX === undefined) return false;
  const earlier = last;
  const { timestamp, pageX, pageY } = (last = { ...event.nativeEvent });
  const distance = Math.hypot(pageX - earlier.pageX, pageY - earlier.pageY);
  return timestamp - earlier.timestamp < doubleTapMilliseconds && distance < fingerWidth;
}
