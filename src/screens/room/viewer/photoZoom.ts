// Where a photo lies in its frame. Spots run from 0 to 1, so they hold at any size or zoom.
import type { Size } from '../../../core/capabilities/photos';
import { clamp } from '../../../core/clamp';
import type { ScreenPoint } from '../../../core/scan/view';

/** How far in it is, and the spot that is wanted in the middle of the frame. */
export type Zoom = { level: number; x: number; y: number };

export type PhotoBox = Size & { left: number; top: number };

export const wholePhoto: Zoom = { level: 1, x: 0.5, y: 0.5 };

const closest = 8;

/** The photo never leaves an edge of the frame that it could cover. */
export function photoBox(photo: Size, frame: Size, { level, x, y }: Zoom): PhotoBox {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height) * level;
  const start = (length: number, room: number, middle: number): number =>
    length <= room ? (room - length) / 2 : clamp(room / 2 - middle * length, room - length, 0);
  const [width, height] = [photo.width * scale, photo.height * scale];
  return { width, height, left: start(width, frame.width, x), top: start(height, frame.height, y) };
}

export function spotAt(box: PhotoBox, { x, y }: ScreenPoint): ScreenPoint {
  return { x: (x - box.left) / box.width, y: (y - box.top) / box.height };
}

export function placeOf(box: PhotoBox, { x, y }: ScreenPoint): ScreenPoint {
  return { x: box.left + x * box.width, y: box.top + y * box.height };
}

/** Zooms by `factor`, and moves what showed at `from` to `to`. */
export function rezoomed(
  photo: Size,
  frame: Size,
  zoom: Zoom,
  { factor, from, to }: { factor: number; from: ScreenPoint; to: ScreenPoint },
): Zoom {
  const spot = spotAt(photoBox(photo, frame, zoom), from);
  const level = clamp(zoom.level * factor, 1, closest);
  const { width, height } = photoBox(photo, frame, { ...zoom, level });
  return {
    level,
    x: spot.x + (frame.width / 2 - to.x) / width,
    y: spot.y + (frame.height / 2 - to.y) / height,
  };
}
