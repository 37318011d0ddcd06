import { use, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { LastPressedContext } from './focus';
import { isRepeatTap } from './repeatTap';
import { target } from './theme';
import { UnexpectedErrorContext } from './unexpectedError';

export type OnPress = () => unknown;

type Props = Omit<PressableProps, 'onPress' | 'style'> & {
  /** While a promise that this returns is pending, further taps do nothing. */
  onPress: OnPress;
  style?: StyleProp<ViewStyle>;
};

let lastTapped: HostInstance | null = null;

/** The base of everything that can be tapped. */
export function Touchable({ onPress, style, role = 'button', ...props }: Props): ReactNode {
  const element = useRef<HostInstance>(null);
  const lastPressed = use(LastPressedContext);
  const reportError = use(UnexpectedErrorContext);
  const working = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press(event: GestureResponderEvent): Promise<void> {
    // The second tap of a shaky double must not undo a switch, or land on the next screen's button.
    const mayRepeat = role === 'button' && lastTapped === element.current;
    if ((isRepeatTap(event) && !mayRepeat) || working.current) return;
    lastTapped = element.current;
    if (lastPressed) lastPressed.current = element.current;
    try {
      const work = onPress();
      if (!(work instanceof Promise)) return;
      working.current = true;
      setBusy(true);
      await work;
    } catch (error) {
      reportError(error);
    } finally {
      working.current = false;
      setBusy(false);
    }
  }

  return (
    <Pressable
      ref={element}
      role={role}
      aria-busy={busy}
      {...props}
      onPress={(event) => void press(event)}
      style={({ pressed }) => [smallest, style, pressed && pressedLook]}
    />
  );
}

const smallest: ViewStyle = { minHeight: target.least, minWidth: target.least };
const pressedLook: ViewStyle = { opacity: 0.7 };
