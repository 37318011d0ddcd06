import { dot, sum, type Flat, type Vec } from './vectors';

/** Each corner with the one after it, the last with the first. */
export function edgesOf<Point>(corners: readonly Point[]): [Point, Point][] {
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length] as Point]);
}

export function flatArea(corners: readonly Flat[]): number {
  return Math.abs(sum(edgesOf(corners), ([a, b]) => a.x * b.z - b.x * a.z)) / 2;
}

/** The unit normal on the side from which the corners run anticlockwise. Null without an area. */
export function normalOf(corners: readonly Vec[]): Vec | null {
  const normal = { x: 0, y: 0, z: 0 };
  for (const [a, b] of edgesOf(corners)) {
    normal.x += (a.y - b.y) * (a.z + b.z);
    normal.y += (a.z - b.z) * (a.x + b.x);
    normal.z += (a.x - b.x) * (a.y + b.y);
  }
  const length = Math.sqrt(dot(normal, normal));
  if (length < 1e-6) return null;
  return { x: normal.x / length, y: normal.y / length, z: normal.z / length };
}

/** Whether a point is inside a polygon, looking along the axis nearest to `normal`. */
export function contains(corners: readonly Vec[], normal: Vec, point: Vec): boolean {
  const isLevel = Math.abs(normal.y) > 0.5;
  const u = isLevel || Math.abs(normal.z) > Math.abs(normal.x) ? 'x' : 'z';
  const v = isLevel ? 'z' : 'y';
  let inside = false;
  let a = corners[corners.length - 1] as Vec;
  for (const b of corners) {
    const crosses = a[v] > point[v] !== b[v] > point[v];
    if (crosses && point[u] < a[u] + ((b[u] - a[u]) * (point[v] - a[v])) / (b[v] - a[v])) {
      inside = !inside;
    }
    a = b;
  }
  return inside;
}

/** Andrew's monotone chain. */
export function convexHull<Point extends Flat>(points: readonly Point[]): Point[] {
  const half = (ordered: Point[]): Point[] => {
    const chain: Point[] = [];
    for (const point of ordered) {
      while (chain.length > 1) {
        const [a, b] = chain.slice(-2) as [Point, Point];
        if ((b.x - a.x) * (point.z - a.z) - (b.z - a.z) * (point.x - a.x) > 1e-9) break;
        chain.pop();
      }
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  const sorted = [...points].sort((a, b) => a.x - b.x || a.z - b.z);
  return [...half(sorted), ...half(sorted.reverse())];
}
