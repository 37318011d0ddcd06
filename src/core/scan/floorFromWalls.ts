import { endsOf, flatGap, longestWalls, type Element } from './elements';
import { convexHull, edgesOf } from './polygons';
import { flatDistance, least, rangeOf, type Vec } from './vectors';

const mostWalls = 150;
/** Wall ends this close, in metres, are one corner. */
const sameCorner = 0.1;
/** A break in the walls up to this wide is taken for a doorway. */
const widestDoorway = 1.3;
/** A step across a doorway costs this many times a step along a wall. */
const doorwayCost = 4;

type Corner = Vec & { walls: Element[] };

/**
 * A floor for a scan that has none. Walls need not close, so it starts from their convex hull
 * and follows each bay in it that walls close off, such as the inside corner of an L.
 */
export function floorFromWalls(allWalls: readonly Element<'wall'>[]): Vec[] {
  const walls = longestWalls({ walls: allWalls }, mostWalls);
  const corners: Corner[] = [];
  for (const end of walls.flatMap(endsOf)) {
    if (corners.some((corner) => flatDistance(corner, end) < sameCorner)) continue;
    corners.push({ ...end, walls: walls.filter((wall) => flatGap(wall, end) < sameCorner * 1.5) });
  }
  const y = rangeOf(corners.map((corner) => corner.y)).min;
  const hull = convexHull(corners);
  const unused = new Set(corners.filter((corner) => !hull.includes(corner)));
  return edgesOf(hull).flatMap(([from, to]) => {
    const bay = cornersBetween(from, to, unused);
    for (const corner of bay) unused.delete(corner);
    return [from, ...bay].map(({ x, z }) => ({ x, y, z }));
  });
}

/** The corners on the shortest way along the walls, by Dijkstra's method. None if there is no way. */
function cornersBetween(from: Corner, to: Corner, through: ReadonlySet<Corner>): Corner[] {
  const waiting = new Set([to, ...through]);
  const ways = new Map([[from, { cost: 0, corners: [] as Corner[] }]]);
  const costTo = (corner: Corner): number => ways.get(corner)?.cost ?? Infinity;
  let here: Corner | undefined = from;
  while (here && here !== to) {
    waiting.delete(here);
    for (const next of waiting) {
      const cost = costTo(here) + stepCost(here, next);
      if (cost < costTo(next)) {
        ways.set(next, { cost, corners: [...(ways.get(here)?.corners ?? []), next] });
      }
    }
    here = least(waiting, costTo);
  }
  return ways.get(to)?.corners.slice(0, -1) ?? [];
}

function stepCost(a: Corner, b: Corner): number {
  const length = flatDistance(a, b);
  if (a.walls.some((wall) => b.walls.includes(wall))) return length;
  return length <= widestDoorway ? length * doorwayCost : Infinity;
}
