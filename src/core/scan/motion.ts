// Moving one scan onto another. Gravity keeps both upright, so a turn and a shift are enough.
import { flatGap, type Element } from './elements';
import { sum, type Flat, type Vec } from './vectors';

/** A turn about the upright axis through the origin, in radians, and then a shift in metres. */
export type Motion = Vec & { turn: number };

export function carried({ turn, x, y, z }: Motion, point: Vec): Vec {
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  return {
    x: point.x * cos - point.z * sin + x,
    y: point.y + y,
    z: point.x * sin + point.z * cos + z,
  };
}

export function reversed(motion: Motion): Motion {
  const { x, y, z } = carried({ turn: -motion.turn, x: 0, y: 0, z: 0 }, motion);
  return { turn: -motion.turn, x: -x, y: -y, z: -z };
}

/** The motion with this turn that takes one point to another. */
export function motionTaking(from: Vec, to: Vec, turn: number): Motion {
  const { x, y, z } = carried({ turn, x: 0, y: 0, z: 0 }, from);
  return { turn, x: to.x - x, y: to.y - y, z: to.z - z };
}

/** A point on a wall's foot, standing for a stretch of that wall. */
export type Sample = Vec & { along: Flat; length: number };

export type Match = { point: Vec; length: number; wall: Element; apart: number };

/** Pairs each moved sample with the nearest wall that runs the same way, if one is within reach. */
export function matches(
  samples: readonly Sample[],
  motion: Motion,
  walls: readonly Element[],
  reach: number,
): Match[] {
  const [cos, sin] = [Math.cos(motion.turn), Math.sin(motion.turn)];
  const found: Match[] = [];
  for (const sample of samples) {
    const point = carried(motion, sample);
    const alongX = sample.along.x * cos - sample.along.z * sin;
    const alongZ = sample.along.x * sin + sample.along.z * cos;
    let match: Match | undefined;
    for (const wall of walls) {
      if (Math.abs(wall.along.x * alongX + wall.along.z * alongZ) < 0.97) continue;
      const apart = flatGap(wall, point);
      if (apart < (match?.apart ?? reach)) match = { point, length: sample.length, wall, apart };
    }
    if (match) found.push(match);
  }
  return found;
}

type Triple = readonly [number, number, number];

function determinant([a, b, c]: Triple, [d, e, f]: Triple, [g, h, i]: Triple): number {
  return a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
}

/** One least-squares step of iterative closest point, drawing the matched points onto their walls. */
export function tightened(motion: Motion, found: readonly Match[]): Motion {
  const pivot = found[0]?.point;
  if (!pivot) return motion;
  const rows = found.map(({ point, length, wall: { along, centre } }) => ({
    length,
    slopes: [
      -along.z,
      along.x,
      along.x * (point.x - pivot.x) + along.z * (point.z - pivot.z),
    ] as const,
    error: (point.x - centre.x) * along.z - (point.z - centre.z) * along.x,
  }));
  const column = (value: (row: (typeof rows)[number]) => number, damped = -1): Triple => {
    const entry = (index: 0 | 1 | 2): number =>
      sum(rows, (row) => row.length * row.slopes[index] * value(row)) +
      (index === damped ? 1e-3 : 0);
    return [entry(0), entry(1), entry(2)];
  };
  const slopes = (index: 0 | 1 | 2): Triple => column((row) => row.slopes[index], index);
  const [a, b, c, errors] = [slopes(0), slopes(1), slopes(2), column((row) => row.error)];
  // Cramer's rule.
  const whole = determinant(a, b, c);
  const to = {
    x: pivot.x + determinant(errors, b, c) / whole,
    y: pivot.y,
    z: pivot.z + determinant(a, errors, c) / whole,
  };
  return motionTaking(
    carried(reversed(motion), pivot),
    to,
    motion.turn + determinant(a, b, errors) / whole,
  );
}
