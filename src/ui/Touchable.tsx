import { use, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { LastPressedContext } from './focus';
import { target } from './theme';
import { UnexpectedErrorContext } from './unexpectedError';

export type OnPress = () => unknown;

type Props = Omit<PressableProps, 'onPress' | 'style'> & {
  /** While a promise that this returns is pending, further taps do nothing. */
  onPress: OnPress;
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped. */
export function Touchable({ onPress, style, role = 'button', ...props }: Props): ReactNode {
  const element = useRef<HostInstance>(null);
  const lastPressed = use(LastPressedContext);
  const reportError = use(UnexpectedErrorContext);
  const working = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press(): Promise<void> {
    if (working.current) return;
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
      onPress={() => void press()}
      style={({ pressed }) => [smallest, style, pressed && pressedLook]}
    />
  );
}

const smallest: ViewStyle = { minHeight: target.least, minWidth: target.least };
const pressedLook: ViewStyle = { opacity: 0.7 };
