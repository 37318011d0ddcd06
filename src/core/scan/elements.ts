// A scanned room, and the measurements that all other scan code takes of it.
import { contains, flatArea } from './polygons';
import { rangeOf, sum, up, type Flat, type Vec } from './vectors';

/** RoomPlan's categories, and `furniture` for any that it adds later. */
export const furnitureKinds = [
  'bathtub',
  'bed',
  'chair',
  'dishwasher',
  'fireplace',
  'oven',
  'refrigerator',
  'sink',
  'sofa',
  'stairs',
  'storage',
  'stove',
  'table',
  'television',
  'toilet',
  'washerDryer',
  'furniture',
] as const;

export type FurnitureKind = (typeof furnitureKinds)[number];
export type GapKind = 'door' | 'window' | 'opening';
export type Kind = FurnitureKind | GapKind | 'wall' | 'floor';

/** An upright box. Its own axes are x along its width, y up and z out of its front. */
export type Element<Of extends Kind = Kind> = {
  kind: Of;
  id: string;
  parentId: string | null;
  centre: Vec;
  /** The unit direction of its width. */
  along: Flat;
  width: number;
  height: number;
  depth: number;
  /** In its own axes. Empty unless it is a wall that is no rectangle. */
  outline: readonly Vec[];
};

export type RoomScan = {
  walls: readonly Element<'wall'>[];
  gaps: readonly Element<GapKind>[];
  furniture: readonly Element<FurnitureKind>[];
  /** Level outlines, lowest first. */
  floors: readonly (readonly Vec[])[];
};

export function frontOf({ along }: Element): Vec {
  return { x: -along.z, y: 0, z: along.x };
}

export function toWorld({ centre, along }: Element, x: number, y: number, z: number): Vec {
  return {
    x: centre.x + along.x * x - along.z * z,
    y: centre.y + y,
    z: centre.z + along.z * x + along.x * z,
  };
}

export function toLocal({ centre, along }: Element, point: Vec): Vec {
  const x = point.x - centre.x;
  const z = point.z - centre.z;
  return { x: x * along.x + z * along.z, y: point.y - centre.y, z: z * along.x - x * along.z };
}

/** The two ends of an element's foot. */
export function endsOf(element: Element): [Vec, Vec] {
  const end = (side: number): Vec =>
    toWorld(element, (side * element.width) / 2, -element.height / 2, 0);
  return [end(-1), end(1)];
}

/** How far a point is from an element's box, seen from above. */
export function flatGap({ centre, along, width, depth }: Element, point: Flat): number {
  const x = point.x - centre.x;
  const z = point.z - centre.z;
  const past = Math.max(0, Math.abs(x * along.x + z * along.z) - width / 2);
  const off = Math.max(0, Math.abs(z * along.x - x * along.z) - depth / 2);
  return Math.sqrt(past * past + off * off);
}

export function gapTo(element: Element, point: Vec): number {
  const above = Math.max(0, Math.abs(point.y - element.centre.y) - element.height / 2);
  return Math.hypot(flatGap(element, point), above);
}

/** A sliver says nothing of a room's shape, and cannot be drawn. */
export function isSolid({ width, height }: Element): boolean {
  return width >= 0.01 && height >= 0.01;
}

export function longestWalls({ walls }: Pick<RoomScan, 'walls'>, count: number): Element[] {
  return walls
    .filter(isSolid)
    .sort((a, b) => b.width - a.width)
    .slice(0, count);
}

export function floorLevel(scan: RoomScan): number {
  return scan.floors[0]?.[0]?.y ?? rangeOf(scan.walls.map((wall) => endsOf(wall)[0].y)).min;
}

/** A partition has floor on both sides, and an outside wall on one. */
export function floorBeside(
  { floors }: RoomScan,
  wall: Element,
): { front: boolean; back: boolean } {
  const isFloor = (point: Vec): boolean => floors.some((floor) => contains(floor, up, point));
  const hasFloorAt = (z: number): boolean =>
    [-0.3, 0, 0.3].filter((x) => isFloor(toWorld(wall, x * wall.width, 0, z))).length > 1;
  return { front: hasFloorAt(0.2), back: hasFloorAt(-0.2) };
}

export function floorArea({ floors }: RoomScan): number {
  return sum(floors, flatArea);
}
