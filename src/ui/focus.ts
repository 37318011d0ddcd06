import { createContext, type RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Moves the screen reader, and in a browser the keyboard, to an element. */
export function moveFocusTo(element: HostInstance | null): void {
  if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

/** The control last pressed on this screen, where focus goes on coming back. */
export const LastPressedContext = createContext<RefObject<HostInstance | null> | null>(null);

/** Lets a heading take focus in a browser, without becoming a stop for the Tab key. */
export const focusableByScript = { tabIndex: -1 } as const;
