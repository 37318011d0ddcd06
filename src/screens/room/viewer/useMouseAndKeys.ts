import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { Gestures } from './gestures';

/** A phone has no wheel, and its keyboard reaches the picture's buttons. */
export function useMouseAndKeys(
  _surface: RefObject<HostInstance | null>,
  _gestures: Gestures,
): void {}
