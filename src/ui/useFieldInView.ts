import { useEffect, useEffectEvent } from 'react';
import { Keyboard, TextInput, type ScrollViewInstance } from 'react-native';

/** Room for the field's label and hint above it. */
const headroom = 96;

/** Scrolls the focused field above a phone's keyboard. iOS does not, for a field that wraps. */
export function useFieldInView(findScroller: () => ScrollViewInstance | null | undefined): void {
  const scroller = useEffectEvent(findScroller);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const page = scroller()?.getInnerViewRef();
      if (!page) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        page,
        (_x, y) => scroller()?.scrollTo({ y: Math.max(0, y - headroom) }),
        // The field is on another screen.
        () => {},
      );
    });
    return () => subscription.remove();
  }, []);
}
