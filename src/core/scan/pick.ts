// From a place in the picture to the surface that shows there.
import { firstAlong } from './bsp';
import { camerasAround, startCamera, type Camera } from './camera';
import type { Element } from './elements';
import { heightAbove, type Face } from './faces';
import type { Model } from './model';
import { contains } from './polygons';
import { distance, dot, minus, moved, up, type Vec } from './vectors';
import { isShown, project, unproject, viewOf, type ScreenPoint, type View } from './view';

export type Hit = { point: Vec; normal: Vec; element: Element | null };

export type Direction = 'left' | 'right' | 'up' | 'down';

/**
 * A rescan moves surfaces a little, so a pin may float or sink by this many metres and still be
 * on one. It must sink less than a partition is thick, or it would show on both sides.
 */
const mostFloat = 0.25;
const mostSunk = 0.06;
const nudgeMetres = 0.1;

export function surfaceAt(view: View, at: ScreenPoint): Hit | null {
  const { model, toEye } = view;
  const start = unproject(view, at);
  const hit = (face: Face): Hit | null => {
    if (!isShown(view, face)) return null;
    const { normal, pieces, owner } = face;
    const point = moved(start, toEye, -heightAbove(face, start) / dot(normal, toEye));
    const isInside = pieces.some((piece) => contains(piece, normal, point));
    return isInside ? { point, normal, element: owner.element } : null;
  };
  const reach = model.radius * 2 + 1;
  const found = firstAlong(
    model.tree,
    moved(start, toEye, reach),
    moved(start, toEye, -reach),
    hit,
  );
  return found ?? model.ground.map(hit).find(Boolean) ?? null;
}

/** Whether the surface that a point stands on shows: it is neither covered nor cut away. */
export function isOnShow(view: View, point: Vec): boolean {
  return sightOf(view, point).surface !== null;
}

function sightOf(view: View, point: Vec): { surface: Hit | null; isCovered: boolean } {
  const hit = surfaceAt(view, project(view, point));
  if (!hit) return { surface: null, isCovered: false };
  const isCovered = dot(minus(hit.point, point), hit.normal) > mostSunk;
  return { surface: !isCovered && distance(hit.point, point) < mostFloat ? hit : null, isCovered };
}

/** A close view of a point, squarely on its surface if it has one, with nothing in the way. */
export function cameraShowing(model: Model, point: Vec): Camera {
  const cameras = camerasAround(model, point).map((camera) => {
    const view = viewOf(model, camera, { width: 1, height: 1 });
    const { surface, isCovered } = sightOf(view, point);
    const isFacing =
      surface &&
      distance(surface.point, point) < 2 * mostSunk &&
      dot(surface.normal, view.toEye) > 0.5;
    return { camera, isFacing, isCovered };
  });
  const best =
    cameras.find(({ isFacing }) => isFacing) ?? cameras.find(({ isCovered }) => !isCovered);
  return best?.camera ?? { ...startCamera(model), focus: point };
}

/** A small step along the surface under a point, onto whatever shows there. Null off the edge. */
export function nudged(view: View, point: Vec, direction: Direction): Vec | null {
  const { right } = view;
  const normal = surfaceAt(view, project(view, point))?.normal ?? up;
  const isLevel = normal.y > 0.5;
  const across = isLevel ? right : { x: normal.z, y: 0, z: -normal.x };
  const upwards = isLevel ? { x: right.z, y: 0, z: -right.x } : up;
  const axis = direction === 'left' || direction === 'right' ? across : upwards;
  const step = direction === 'left' || direction === 'down' ? -nudgeMetres : nudgeMetres;
  return surfaceAt(view, project(view, moved(point, axis, step)))?.point ?? null;
}
