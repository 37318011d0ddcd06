import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  PanResponder,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type HostInstance,
} from 'react-native';
import type { ScreenPoint } from '../../../core/scan/view';
import { radius, useTheme } from '../../../ui/theme';
import { useNavigator } from '../../routes';
import type { Gestures } from './gestures';
import type { ViewerProps } from './types';
import { useMouseAndKeys } from './useMouseAndKeys';

type Props = Pick<ViewerProps, 'size' | 'label' | 'onHold'> &
  Gestures & {
    picture: ReactNode;
    /** Drawn over the picture, where it can be tapped by itself. */
    children?: ReactNode;
  };

/** A finger that wanders less than this, in points, has tapped. It allows for a shaky hand. */
const tapSlop = 12;

/** The middle of the fingers, and how far apart they are. */
type Grip = ScreenPoint & { spread: number; fingers: number };

/** A frame whose picture is tapped, dragged and pinched. */
export function Stage(props: Props): ReactNode {
  const { size, label, picture, children } = props;
  const { colours } = useTheme();
  const surface = useRef<HostInstance>(null);
  const latest = useRef(props);
  latest.current = props;
  const [{ panHandlers }] = useState(() => responderFor(() => latest.current));
  useMouseAndKeys(surface, props);
  const navigation = useNavigator();
  // From iOS 26 a swipe anywhere goes back, which would take over a drag to the right.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <View style={[styles.stage, size, { backgroundColor: colours.sunken }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {picture}
      </View>
      <View
        ref={surface}
        accessible
        role="img"
        aria-label={label}
        style={[StyleSheet.absoluteFill, styles.surface]}
        {...panHandlers}
      />
      {children}
    </View>
  );
}

function responderFor(current: () => Props): ReturnType<typeof PanResponder.create> {
  let corner = { x: 0, y: 0 };
  let grip: Grip = { x: 0, y: 0, spread: 0, fingers: 1 };
  let isTap = false;

  function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
    const [a = nativeEvent, b = a] = nativeEvent.touches;
    return {
      x: (a.pageX + b.pageX) / 2 - corner.x,
      y: (a.pageY + b.pageY) / 2 - corner.y,
      spread: Math.max(1, Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY)),
      fingers: a === b ? 1 : 2,
    };
  }

  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onShouldBlockNativeResponder: () => current().takesDrags,
    onPanResponderTerminationRequest: () => !current().takesDrags && grip.fingers === 1,
    onPanResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      corner = { x: pageX - locationX, y: pageY - locationY };
      grip = gripOf(event);
      isTap = grip.fingers === 1;
      current().onHold?.(current().takesDrags);
    },
    onPanResponderMove(event) {
      const next = gripOf(event);
      const by = { x: next.x - grip.x, y: next.y - grip.y };
      if (isTap && next.fingers === 1 && Math.hypot(by.x, by.y) < tapSlop) return;
      isTap = false;
      if (next.fingers !== grip.fingers) current().onHold?.(true);
      else if (next.fingers === 1) current().onDrag(by);
      else current().onPinch({ factor: next.spread / grip.spread, from: grip, to: next });
      grip = next;
    },
    onPanResponderRelease() {
      current().onHold?.(false);
      if (isTap) current().onTap({ x: grip.x, y: grip.y });
    },
    onPanResponderTerminate: () => current().onHold?.(false),
  });
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius },
  surface: { borderRadius: radius },
});
