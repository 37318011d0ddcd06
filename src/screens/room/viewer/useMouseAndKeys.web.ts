import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { clamp } from '../../../core/clamp';
import { zoomStep, type Gestures } from './gestures';

const arrowStep = 30;

export function useMouseAndKeys(surface: RefObject<HostInstance | null>, gestures: Gestures): void {
  const onWheel = useEffectEvent((event: WheelEvent) => {
    // With nothing left to zoom out of, the wheel scrolls the page.
    if (event.deltaY >= 0 && !gestures.isZoomed && !event.ctrlKey) return;
    event.preventDefault();
    const at = { x: event.offsetX, y: event.offsetY };
    const factor = Math.exp(-clamp(event.deltaY, -30, 30) / 130);
    gestures.onPinch({ factor, from: at, to: at });
  });

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const drag = (x: number, y: number) => (): void => {
      const by = { x: x * arrowStep, y: y * arrowStep };
      if (event.shiftKey) gestures.onPinch({ factor: 1, from: { x: 0, y: 0 }, to: by });
      else gestures.onDrag(by);
    };
    const actions: Record<string, () => void> = {
      ...(gestures.takesDrags && {
        ArrowLeft: drag(1, 0),
        ArrowRight: drag(-1, 0),
        ArrowUp: drag(0, 1),
        ArrowDown: drag(0, -1),
      }),
      '+': () => gestures.onZoom(zoomStep),
      '=': () => gestures.onZoom(zoomStep),
      '-': () => gestures.onZoom(1 / zoomStep),
      '0': gestures.onReset,
    };
    const action = actions[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  });

  const { takesDrags } = gestures;
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    element.addEventListener('wheel', (event) => onWheel(event), options);
    element.addEventListener('keydown', (event) => onKey(event), options);
    element.tabIndex = 0;
    Object.assign(element.style, {
      touchAction: takesDrags ? 'none' : 'pan-y',
      cursor: takesDrags ? 'grab' : 'pointer',
      userSelect: 'none',
      outlineOffset: '-4px',
    });
    return () => listening.abort();
  }, [surface, takesDrags]);
}
