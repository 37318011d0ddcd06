import type { ScreenPoint } from '../../../core/scan/view';

/** What a finger, mouse or keyboard can ask of a picture. */
export type Gestures = {
  /** Whether one finger moves the picture. If not, it scrolls the page. */
  takesDrags: boolean;
  isZoomed: boolean;
  onTap(at: ScreenPoint): void;
  onDrag(by: ScreenPoint): void;
  /** Zooms by `factor`, and moves what showed at `from` to `to`. */
  onPinch(pinch: { factor: number; from: ScreenPoint; to: ScreenPoint }): void;
  onZoom(factor: number): void;
  onReset(): void;
};

/** What one press of a button or key zooms by. */
export const zoomStep = 1.5;
