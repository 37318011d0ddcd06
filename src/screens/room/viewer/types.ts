import type { Size } from '../../../core/capabilities/photos';
import type { Spot } from '../../../core/home/roomViews';
import type { NumberedPin } from '../useRoomPins';

/** What a photo's viewer and a scan's viewer have in common. */
export type ViewerProps = {
  size: Size;
  /** What the screen reader calls the picture. */
  label: string;
  pins: readonly NumberedPin[];
  /** Opens turned or zoomed to this pin, and says where it is. */
  shownPin?: NumberedPin;
  /** Without it, pins are only drawn. */
  onOpenPin?(pin: NumberedPin): void;
  /** With it, a tap or the buttons choose a spot. */
  placing?: { spot: Spot | null; onSpot(spot: Spot): void };
  /** Tells the page to stop scrolling while a finger moves the picture. */
  onHold?(isHeld: boolean): void;
};
