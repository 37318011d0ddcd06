import type { Size } from '../../../core/capabilities/photos';
import type { ScreenPoint } from '../../../core/scan/view';

export const markerSize = 48;

/** A pin's exact place, and the middle of its numbered tag. Null where no tag fits nearby. */
export type Marker<Pin> = { pin: Pin; at: ScreenPoint; tag: ScreenPoint | null };

/** Places for a tag, best first: just above its pin, then in widening rings. */
const offsets = [
  { x: 0, y: -markerSize / 2 },
  ...[1, 1.6, 2.3].flatMap((ring) =>
    [1, -1, 2, -2, 0, 3, -3, 4, -4, 5, -5, 6].map((hour) => ({
      x: Math.sin((hour * Math.PI) / 6) * markerSize * ring,
      y: -Math.cos((hour * Math.PI) / 6) * markerSize * ring,
    })),
  ),
];

/** A phone's frame holds about this many tags. The list below it holds every pin. */
const mostTried = 80;

export function isInFrame({ x, y }: ScreenPoint, frame: Size, margin = 0): boolean {
  return Math.min(x, y, frame.width - x, frame.height - y) >= margin;
}

/** Gives the pins in the frame tags that never overlap. Earlier pins get the better places. */
export function spreadMarkers<Pin>(
  pins: readonly Pin[],
  placeOf: (pin: Pin) => ScreenPoint,
  frame: Size,
): Marker<Pin>[] {
  const tags: ScreenPoint[] = [];
  const isFree = (tag: ScreenPoint): boolean =>
    isInFrame(tag, frame, markerSize / 2) &&
    tags.every(({ x, y }) => Math.max(Math.abs(x - tag.x), Math.abs(y - tag.y)) >= markerSize);
  return pins
    .map((pin) => ({ pin, at: placeOf(pin) }))
    .filter(({ at }) => isInFrame(at, frame, -1))
    .map(({ pin, at }, index) => {
      const tagAt = ({ x, y }: ScreenPoint): ScreenPoint => ({ x: at.x + x, y: at.y + y });
      const offset = index < mostTried ? offsets.find((each) => isFree(tagAt(each))) : undefined;
      if (offset) tags.push(tagAt(offset));
      return { pin, at, tag: offset ? tagAt(offset) : null };
    });
}

/** Puts the pin that was asked for first, so that it always gets a tag. */
export function shownFirst<Pin extends { id: string }>(
  pins: readonly Pin[],
  shown?: Pin,
): readonly Pin[] {
  return shown ? [shown, ...pins.filter(({ id }) => id !== shown.id)] : pins;
}
