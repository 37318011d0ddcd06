// A wall seen face on: its outline less its doors and windows.
import { edgesOf } from './polygons';
import { rangeOf } from './vectors';

export type Point = { x: number; y: number };
export type Hole = { left: number; right: number; bottom: number; top: number };

export type WallShape = {
  /** Convex and anticlockwise. */
  pieces: Point[][];
  /** The edges of the whole, each with the wall on its left. */
  edges: [Point, Point][];
};

/** A stretch of solid wall between two upright cuts, with its top at each. */
type Block = { bottom: number; topLeft: number; topRight: number };

const tiny = 0.005;

export function wallShape(outline: readonly Point[], holes: readonly Hole[]): WallShape {
  const { min, max } = rangeOf(outline.map(({ x }) => x));
  const cuts = [...outline.map(({ x }) => x), ...holes.flatMap(({ left, right }) => [left, right])]
    .filter((x) => x > min + tiny && x < max - tiny)
    .sort((a, b) => a - b)
    .filter((x, index, sorted) => x - (sorted[index - 1] ?? min) > tiny);
  const outlineEdges = edgesOf(outline);
  const upwards = [...holes].sort((a, b) => a.bottom - b.bottom);

  const shape: WallShape = { pieces: [], edges: [] };
  let left = min;
  let before: Block[] = [];
  for (const right of [...cuts, max]) {
    const blocks = blocksBetween(left, right, outlineEdges, upwards);
    for (const { bottom, topLeft, topRight } of blocks) {
      const [a, b, c, d] = [
        { x: left, y: bottom },
        { x: right, y: bottom },
        { x: right, y: topRight },
        { x: left, y: topLeft },
      ] as const;
      shape.pieces.push([a, b, c, d]);
      addEdge(shape, a, b);
      addEdge(shape, c, d);
    }
    shape.edges.push(...uprightEdges(left, before, blocks));
    [left, before] = [right, blocks];
  }
  shape.edges.push(...uprightEdges(max, before, []));
  return shape;
}

function blocksBetween(
  left: number,
  right: number,
  outline: readonly [Point, Point][],
  holes: readonly Hole[],
): Block[] {
  const middle = (left + right) / 2;
  const spanning = outline.filter(([a, b]) => a.x > middle !== b.x > middle);
  const heightsAt = (x: number): { min: number; max: number } =>
    rangeOf(spanning.map(([a, b]) => a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x)));
  const [topLeft, topRight] = [heightsAt(left).max, heightsAt(right).max];

  const blocks: Block[] = [];
  let bottom = heightsAt(middle).min;
  const addUpTo = (top: number): void => {
    const capped = (y: number): number => Math.max(bottom, Math.min(y, top));
    const block = { bottom, topLeft: capped(topLeft), topRight: capped(topRight) };
    if (Math.max(block.topLeft, block.topRight) > bottom + tiny) blocks.push(block);
  };
  for (const hole of holes) {
    if (hole.left > middle || hole.right < middle) continue;
    addUpTo(hole.bottom);
    bottom = Math.max(bottom, hole.top);
  }
  addUpTo(Infinity);
  return blocks;
}

/** Lengthens a level edge that this one continues, so that a wall's top is one face. */
function addEdge({ edges }: WallShape, from: Point, to: Point): void {
  const meets = (a: Point, b: Point): boolean => a.x === b.x && a.y === b.y;
  const isLevel = (a: Point, b: Point): boolean => a.y === b.y;
  const earlier = edges
    .slice(-8)
    .find(([a, b]) => isLevel(a, b) && isLevel(from, to) && (meets(b, from) || meets(a, to)));
  if (!earlier) edges.push([from, to]);
  else if (meets(earlier[1], from)) earlier[1] = to;
  else earlier[0] = from;
}

/** Where there is wall on just one side of the cut at `x`. */
function uprightEdges(x: number, left: Block[], right: Block[]): [Point, Point][] {
  const heights = [
    ...left.flatMap(({ bottom, topRight }) => [bottom, topRight]),
    ...right.flatMap(({ bottom, topLeft }) => [bottom, topLeft]),
  ].sort((a, b) => a - b);
  return edgesOf(heights).flatMap(([low, high]): [Point, Point][] => {
    const y = (low + high) / 2;
    const onLeft = left.some(({ bottom, topRight }) => bottom < y && y < topRight);
    const onRight = right.some(({ bottom, topLeft }) => bottom < y && y < topLeft);
    if (high - low < tiny || onLeft === onRight) return [];
    const [from, to] = onLeft ? [low, high] : [high, low];
    return [
      [
        { x, y: from },
        { x, y: to },
      ],
    ];
  });
}
