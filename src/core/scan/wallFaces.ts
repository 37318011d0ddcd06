import { clamp } from '../clamp';
import { toLocal, toWorld, type Element, type GapKind } from './elements';
import { faceOf, type Face, type Line, type Owner } from './faces';
import { edgesOf } from './polygons';
import type { Side, Slab } from './slabs';
import { rangeOf, type Vec } from './vectors';
import { wallShape, type Hole, type Point } from './wallShape';

/** What is left of a wall that is cut away, in metres. */
const stubHeight = 0.16;
/** Real walls have a handful. One with more is drawn as a rectangle, to bound the work. */
const mostCorners = 100;

type GapHole = Hole & { gap: Element<GapKind> };

/** A wall twice over, standing and cut away. Each view shows one of the two. */
export function wallFaces(slab: Slab, index: number): Face[] {
  const { wall } = slab;
  const [x, y] = [wall.width / 2, wall.height / 2];
  const whole = { left: -x, right: x, bottom: -y, top: y };
  const stub = { ...whole, top: Math.min(y, stubHeight - y) };
  const holes = slab.gaps.map((gap) => holeOf(gap, wall));
  const isShaped = wall.outline.length > 2 && wall.outline.length <= mostCorners;
  const outline = isShaped ? wall.outline : cornersOf(whole);
  const standing: Owner = { element: wall, wall: index, whenCut: false };
  const cut: Owner = { ...standing, whenCut: true };
  return [
    ...solidFaces(slab, standing, outline, holes),
    ...holes.flatMap((hole) => paneFaces(slab, { ...standing, element: hole.gap }, hole)),
    ...solidFaces(slab, cut, cornersOf(stub), holes),
    ...holes.flatMap((hole) => {
      if (hole.bottom < stub.top) return markFaces(slab, { ...cut, wall: null }, hole, -y);
      return hole.gap.kind === 'window' ? markFaces(slab, cut, hole, stub.top) : [];
    }),
  ];
}

function cornersOf({ left, right, bottom, top }: Hole): Point[] {
  return [
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
    { x: left, y: top },
  ];
}

function holeOf(gap: Element<GapKind>, wall: Element): GapHole {
  const { x, y } = toLocal(wall, gap.centre);
  const across = (value: number): number => clamp(value, -wall.width / 2, wall.width / 2);
  const upright = (value: number): number => clamp(value, -wall.height / 2, wall.height / 2);
  return {
    gap,
    left: across(x - gap.width / 2),
    right: across(x + gap.width / 2),
    bottom: upright(y - gap.height / 2),
    top: upright(y + gap.height / 2),
  };
}

function solidFaces(
  { wall, z, reach }: Slab,
  owner: Owner,
  outline: readonly Point[],
  holes: readonly Hole[],
): Face[] {
  const { pieces, edges } = wallShape(outline, holes);
  const { min, max } = rangeOf(outline.map(({ x }) => x));
  const on =
    (side: Side) =>
    ({ x, y }: Point): Vec => {
      const [start, end] = reach[side];
      const mitred = x === min ? start : x === max ? end : clamp(x, start, end);
      return toWorld(wall, mitred, y, z[side]);
    };
  const [front, back] = [on('front'), on('back')];
  const linesOn = (side: typeof front): Line[] | null =>
    pieces.length === 1 ? null : edges.map(([a, b]) => [side(a), side(b)]);
  return [
    ...faceOf(
      owner,
      'wall',
      pieces.map((piece) => piece.map(front)),
      linesOn(front),
    ),
    ...faceOf(
      owner,
      'wall',
      pieces.map((piece) => piece.map(back).reverse()),
      linesOn(back),
    ),
    // The eye is always above, so faces that look down are never seen.
    ...edges
      .filter(([a, b]) => b.x <= a.x)
      .flatMap(([a, b]) => {
        const isSill = holes.some(({ bottom }) => bottom === a.y && bottom === b.y);
        const material = b.x < a.x && !isSill ? 'wallTop' : 'wall';
        return faceOf(owner, material, [[front(a), back(a), back(b), front(b)]]);
      }),
  ];
}

/** A door's leaf with its panel, or a window's glass with its bar, midway through the wall. */
function paneFaces({ wall, z }: Slab, owner: Owner, hole: GapHole): Face[] {
  if (hole.gap.kind === 'opening') return [];
  const place = ({ x, y }: Point): Vec => toWorld(wall, x, y, (z.front + z.back) / 2);
  const { left, right, bottom, top } = hole;
  const margin = Math.min(hole.gap.kind === 'door' ? 0.14 : 0.06, (right - left) / 4);
  const inner = {
    left: left + margin,
    right: right - margin,
    bottom: bottom + margin,
    top: top - margin,
  };
  const middle = (left + right) / 2;
  const panels =
    hole.gap.kind === 'door' && right - left < 1.3
      ? [inner]
      : [
          { ...inner, right: middle - margin / 2 },
          { ...inner, left: middle + margin / 2 },
        ];
  const corners = cornersOf(hole).map(place);
  const lines = [hole, ...panels].flatMap((part) => edgesOf(cornersOf(part).map(place)));
  return [corners, [...corners].reverse()].flatMap((piece) =>
    faceOf(owner, hole.gap.kind === 'door' ? 'door' : 'glass', [piece], lines),
  );
}

/** A door's threshold, or a window's place on a cut wall, as a floor plan shows them. */
function markFaces({ wall, z }: Slab, owner: Owner, hole: GapHole, y: number): Face[] {
  const corners = cornersOf({ ...hole, bottom: z.back, top: z.front });
  const material = ({ door: 'door', window: 'glass', opening: 'floor' } as const)[hole.gap.kind];
  return faceOf({ ...owner, element: hole.gap }, material, [
    corners.map((corner) => toWorld(wall, corner.x, y + 0.004, corner.y)).reverse(),
  ]);
}
