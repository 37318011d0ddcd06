import { buildTree, type Tree } from './bsp';
import { toWorld, type Element, type RoomScan } from './elements';
import { faceOf, type Face } from './faces';
import { furnitureFaces } from './furnitureFaces';
import { convexHull, normalOf } from './polygons';
import { slabsOf, type Slab } from './slabs';
import { distance, rangeOf, type Vec } from './vectors';
import { wallFaces } from './wallFaces';

/** A scan made ready to draw. Building it is the slow part, and is done once. */
export type Model = {
  scan: RoomScan;
  slabs: readonly Slab[];
  /** Floors that nothing is under, which are painted before the tree. */
  ground: readonly Face[];
  tree: Tree | null;
  /** The corners of a prism around everything. */
  bounds: readonly Vec[];
  centre: Vec;
  radius: number;
};

const mostDetailedFurniture = 150;

export function buildModel(scan: RoomScan): Model {
  const slabs = slabsOf(scan);
  const floors = scan.floors.flatMap((outline) => {
    const corners = (normalOf(outline)?.y ?? 0) > 0 ? outline : [...outline].reverse();
    return faceOf({ element: null, wall: null, whenCut: false }, 'floor', [corners]);
  });
  const ground = floors.filter(({ offset }) => offset < (floors[0]?.offset ?? 0) + 0.05);
  const detailed = scan.furniture.length <= mostDetailedFurniture;
  const tree = buildTree([
    ...floors.slice(ground.length),
    ...slabs.flatMap(wallFaces),
    ...scan.furniture.flatMap((element) => furnitureFaces(element, detailed)),
  ]);

  const points = [...[...scan.walls, ...scan.furniture].flatMap(boxCorners), ...scan.floors.flat()];
  const span = (axis: keyof Vec): { min: number; max: number } =>
    rangeOf(points.map((point) => point[axis]));
  const middle = (axis: keyof Vec): number => (span(axis).min + span(axis).max) / 2;
  const centre = { x: middle('x'), y: middle('y'), z: middle('z') };
  const heights = Object.values(span('y'));
  const bounds = convexHull(points).flatMap((point) => heights.map((y) => ({ ...point, y })));
  const radius = rangeOf(bounds.map((point) => distance(point, centre))).max;
  return { scan, slabs, ground, tree, bounds, centre, radius };
}

function boxCorners(element: Element): Vec[] {
  const { width, height, depth } = element;
  const halves = [-0.5, 0.5];
  return halves.flatMap((x) =>
    halves.flatMap((y) => halves.map((z) => toWorld(element, x * width, y * height, z * depth))),
  );
}
