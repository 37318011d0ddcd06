/** Metres, with y up. */
export type Vec = { x: number; y: number; z: number };

/** A point or direction seen from above. */
export type Flat = { x: number; z: number };

export const up: Vec = { x: 0, y: 1, z: 0 };

export function dot(a: Vec, b: Vec): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function minus(a: Vec, b: Vec): Vec {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function moved(from: Vec, direction: Vec, distance: number): Vec {
  return {
    x: from.x + direction.x * distance,
    y: from.y + direction.y * distance,
    z: from.z + direction.z * distance,
  };
}

export function between(a: Vec, b: Vec, share: number): Vec {
  return moved(a, minus(b, a), share);
}

export function distance(a: Vec, b: Vec): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

export function flatDistance(a: Flat, b: Flat): number {
  return Math.hypot(a.x - b.x, a.z - b.z);
}

export function sum<Value>(values: readonly Value[], amount: (value: Value) => number): number {
  return values.reduce((total, value) => total + amount(value), 0);
}

export function middleOf(points: readonly Vec[]): Vec {
  const mean = (axis: keyof Vec): number => sum(points, (point) => point[axis]) / points.length;
  return { x: mean('x'), y: mean('y'), z: mean('z') };
}

export function rangeOf(values: readonly number[]): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

/** The value with the lowest cost, or undefined if there are none. */
export function least<Value>(
  values: Iterable<Value>,
  costOf: (value: Value) => number,
): Value | undefined {
  let best: Value | undefined;
  let lowest = Infinity;
  for (const value of values) {
    const cost = costOf(value);
    if (cost < lowest) [best, lowest] = [value, cost];
  }
  return best;
}
