// A binary space partition, which orders faces exactly from any direction. Sorting them by depth
// does not: a long wall is both nearer and farther than the chair beside it.
import { clipped, heightAbove, sideOf, type Face, type Plane } from './faces';
import { between, dot, least, middleOf, type Vec } from './vectors';

export type Tree = Plane & { faces: Face[]; front: Tree | null; back: Tree | null };

const planesTried = 10;
const facesSampled = 120;
/** How many faces out of balance are as bad as one split. */
const splitCost = 12;
/** No room comes near these. They bound the work on a file of thousands of crossing shapes. */
const mostSplits = 30_000;
const deepest = 80;

export function buildTree(allFaces: readonly Face[]): Tree | null {
  let splitsLeft = mostSplits;

  function build(faces: readonly Face[], depth: number): Tree | null {
    const plane = bestPlane(faces);
    if (!plane) return null;
    const sides = { on: [] as Face[], front: [] as Face[], back: [] as Face[] };
    for (const face of faces) {
      const side = depth < deepest && face !== plane ? sideOf(plane, face) : 'on';
      if (side !== 'both') sides[side].push(face);
      else if (splitsLeft-- > 0) {
        sides.front.push(clipped(face, plane, 1));
        sides.back.push(clipped(face, plane, -1));
      } else sides[heightAbove(plane, centreOf(face)) > 0 ? 'front' : 'back'].push(face);
    }
    return {
      normal: plane.normal,
      offset: plane.offset,
      faces: sides.on,
      front: build(sides.front, depth + 1),
      back: build(sides.back, depth + 1),
    };
  }
  return build(allFaces, 0);
}

function centreOf(face: Face): Vec {
  return middleOf(face.pieces[0] ?? []);
}

function spread<Value>(values: readonly Value[], count: number): readonly Value[] {
  if (values.length <= count) return values;
  return Array.from(
    { length: count },
    (_, index) => values[Math.floor((index * values.length) / count)] as Value,
  );
}

function bestPlane(faces: readonly Face[]): Plane | undefined {
  const sample = spread(faces, facesSampled);
  const planes: Plane[] = [...spread(faces, planesTried)];
  // In a round room every wall has all the others on one side, so also try halving the space.
  if (faces.length > facesSampled) {
    const middle = middleOf(sample.map(centreOf));
    planes.push({ normal: { x: 1, y: 0, z: 0 }, offset: middle.x });
    planes.push({ normal: { x: 0, y: 0, z: 1 }, offset: middle.z });
  }
  return least(planes, (plane) => {
    const counts = { on: 0, front: 0, back: 0, both: 0 };
    for (const face of sample) counts[sideOf(plane, face)]++;
    return counts.both * splitCost + Math.abs(counts.front - counts.back) - counts.on;
  });
}

/** Visits every face, each before any that could cover it from a far eye in this direction. */
export function backToFront(tree: Tree | null, toEye: Vec, visit: (face: Face) => void): void {
  if (!tree) return;
  const eyeIsInFront = dot(tree.normal, toEye) > 0;
  backToFront(eyeIsInFront ? tree.back : tree.front, toEye, visit);
  for (const face of tree.faces) visit(face);
  backToFront(eyeIsInFront ? tree.front : tree.back, toEye, visit);
}

/** Offers the faces near a line of sight to `hit`, nearest first, until it gives an answer. */
export function firstAlong<Hit>(
  tree: Tree | null,
  near: Vec,
  far: Vec,
  hit: (face: Face) => Hit | null,
): Hit | null {
  if (!tree) return null;
  const nearHeight = heightAbove(tree, near);
  const farHeight = heightAbove(tree, far);
  const [nearSide, farSide] = nearHeight > 0 ? [tree.front, tree.back] : [tree.back, tree.front];
  if (nearHeight > 0 === farHeight > 0) return firstAlong(nearSide, near, far, hit);
  const crossing = between(near, far, nearHeight / (nearHeight - farHeight));
  let found = firstAlong(nearSide, near, crossing, hit);
  // Of faces in one plane, the last is painted on top.
  for (let index = tree.faces.length - 1; !found && index >= 0; index--) {
    found = hit(tree.faces[index] as Face);
  }
  return found ?? firstAlong(farSide, crossing, far, hit);
}
