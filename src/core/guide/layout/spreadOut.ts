import type { Size } from '../../capabilities/photos';

export type Point = { x: number; y: number };

/** Above the spot first, then further round on either side. */
const turns = [0, 1, -1, 2, -2, 3, -3, 4].map((eighths) => (eighths * Math.PI) / 4);
const rings = [0.9, 1.7, 2.5, 3.3];

/** A place near each spot for a disc, inside the picture and clear of other discs and spots. */
export function spreadOut(spots: readonly Point[], picture: Size, diameter: number): Point[] {
  const radius = diameter / 2;
  const within = (value: number, length: number): number =>
    Math.max(radius, Math.min(length - radius, value));
  const clears = (point: Point, others: readonly Point[], distance: number): boolean =>
    others.every(({ x, y }) => Math.hypot(x - point.x, y - point.y) >= distance);

  const centres: Point[] = [];
  for (const spot of spots) {
    const around = (ring: number, turn: number): Point => ({
      x: within(spot.x + Math.sin(turn) * ring * diameter, picture.width),
      y: within(spot.y - Math.cos(turn) * ring * diameter, picture.height),
    });
    const free = rings
      .flatMap((ring) => turns.map((turn) => around(ring, turn)))
      .find((point) => clears(point, centres, diameter) && clears(point, spots, radius + 3));
    centres.push(free ?? around(0, 0));
  }
  return centres;
}
