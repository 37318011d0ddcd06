import type { Element } from './elements';
import type { Material } from './palette';
import { edgesOf, normalOf } from './polygons';
import { between, dot, type Vec } from './vectors';

export type Plane = { normal: Vec; offset: number };
export type Line = readonly [Vec, Vec];

/** What a face belongs to, and when it shows. */
export type Owner = {
  /** Null for a floor. */
  element: Element | null;
  /** The wall, by its index, that must be standing (or else cut away) for the face to show. */
  wall: number | null;
  whenCut: boolean;
};

/** A flat surface that is seen only from the side its normal points to. */
export type Face = Plane & {
  owner: Owner;
  material: Material;
  pieces: readonly (readonly Vec[])[];
  /** What is inked. Null for the outline of the one piece, which takes a single path to draw. */
  lines: readonly Line[] | null;
};

/** Points this near a plane, in metres, lie in it. */
const inPlane = 0.001;

/** A face from pieces whose corners run anticlockwise, or nothing if they have no area. */
export function faceOf(
  owner: Owner,
  material: Material,
  pieces: Face['pieces'],
  lines: Face['lines'] = null,
): Face[] {
  for (const piece of pieces) {
    const normal = normalOf(piece);
    if (normal) {
      return [{ normal, offset: dot(normal, piece[0] as Vec), owner, material, pieces, lines }];
    }
  }
  return [];
}

export function heightAbove({ normal, offset }: Plane, point: Vec): number {
  return normal.x * point.x + normal.y * point.y + normal.z * point.z - offset;
}

export function sideOf({ normal, offset }: Plane, face: Face): 'on' | 'front' | 'back' | 'both' {
  let front = false;
  let back = false;
  for (const piece of face.pieces) {
    for (const { x, y, z } of piece) {
      const height = normal.x * x + normal.y * y + normal.z * z - offset;
      if (height > inPlane) front = true;
      else if (height < -inPlane) back = true;
    }
  }
  if (front) return back ? 'both' : 'front';
  return back ? 'back' : 'on';
}

/** The part of a face in front of a plane (1) or behind it (-1). The cut is not inked. */
export function clipped(face: Face, plane: Plane, side: 1 | -1): Face {
  const clip = ([a, b]: Line): Line[] => {
    const heightA = heightAbove(plane, a) * side;
    const heightB = heightAbove(plane, b) * side;
    if (heightA >= -inPlane && heightB >= -inPlane) return [[a, b]];
    if (heightA <= inPlane && heightB <= inPlane) return [];
    const crossing = between(a, b, heightA / (heightA - heightB));
    return [heightA > 0 ? [a, crossing] : [crossing, b]];
  };
  const pieces = face.pieces.map((piece) => [...new Set(edgesOf(piece).flatMap(clip).flat())]);
  return {
    ...face,
    pieces: pieces.filter((piece) => piece.length > 2),
    lines: (face.lines ?? face.pieces.flatMap(edgesOf)).flatMap(clip),
  };
}
