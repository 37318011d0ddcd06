// Where the room is seen from. There is no perspective, as in an architect's axonometric drawing.
import { clamp } from '../clamp';
import { frontOf, longestWalls } from './elements';
import type { Model } from './model';
import { between, distance, dot, least, sum, type Vec } from './vectors';

export type Camera = {
  /** Radians round the room. At 0 the eye is on the +z side. */
  turn: number;
  /** Radians above level. */
  tilt: number;
  /** At 1 the whole room fits. */
  zoom: number;
  /** The point in the middle of the picture. Partitions in front of it are cut away. */
  focus: Vec;
};

const degrees = Math.PI / 180;
export const fromAbove = 90 * degrees;
const lowestTilt = 10 * degrees;
const startTilt = 38 * degrees;
const mostZoom = 8;

export function towardsEye({ turn, tilt }: Pick<Camera, 'turn' | 'tilt'>): Vec {
  return {
    x: Math.sin(turn) * Math.cos(tilt),
    y: Math.sin(tilt),
    z: Math.cos(turn) * Math.cos(tilt),
  };
}

/** The four turns at which the longest wall runs straight across or up the picture. */
function squareTurns(model: Model): number[] {
  const [wall] = longestWalls(model.scan, 1);
  const first = wall ? Math.atan2(-wall.along.z, wall.along.x) : 0;
  return [0, 90, 180, 270].map((angle) => first + angle * degrees);
}

/** From the corner that shows the most of the walls' insides and the furniture's fronts. */
export function startCamera(model: Model): Camera {
  const turns = squareTurns(model).flatMap((turn) => [turn + 32 * degrees, turn - 32 * degrees]);
  const turn = least(turns, (turn) => {
    const eye = towardsEye({ turn, tilt: 0 });
    const walls = sum(model.slabs, ({ wall, hasFloor, gaps }) => {
      const facing = dot(frontOf(wall), eye) * (Number(hasFloor.front) - Number(hasFloor.back));
      return Math.max(0, facing) * (wall.width + gaps.length);
    });
    const fronts = sum(
      model.scan.furniture,
      (each) => dot(frontOf(each), eye) * each.width * each.height,
    );
    return -walls - fronts;
  });
  return { turn: turn ?? 0, tilt: startTilt, zoom: 1, focus: model.centre };
}

/** A floor plan, squared up with the least turning. */
export function planCamera(model: Model, from: Camera): Camera {
  const turn = least(squareTurns(model), (turn) => -Math.cos(turn - from.turn)) ?? 0;
  return { turn, tilt: fromAbove, zoom: 1, focus: model.centre };
}

export function turned(camera: Camera, turn: number, tilt: number): Camera {
  return {
    ...camera,
    turn: camera.turn + turn,
    tilt: clamp(camera.tilt + tilt, lowestTilt, fromAbove),
  };
}

/** Zooms towards a point, which stays where it is in the picture. Zooming out recentres. */
export function zoomed(
  model: Model,
  camera: Camera,
  factor: number,
  towards = camera.focus,
): Camera {
  const zoom = clamp(camera.zoom * factor, 1, mostZoom);
  if (zoom > camera.zoom) {
    return refocused(
      model,
      { ...camera, zoom },
      between(towards, camera.focus, camera.zoom / zoom),
    );
  }
  const share = camera.zoom === 1 ? 0 : (1 - 1 / zoom) / (1 - 1 / camera.zoom);
  return { ...camera, zoom, focus: between(model.centre, camera.focus, share) };
}

/** Keeps the focus within the room, so that the room cannot be lost off the edge. */
export function refocused({ centre, radius }: Model, camera: Camera, focus: Vec): Camera {
  return {
    ...camera,
    focus: between(centre, focus, Math.min(1, radius / distance(centre, focus))),
  };
}

/** Directions to try for a clear look at a point, best first. */
export function camerasAround(model: Model, focus: Vec): Camera[] {
  const start = startCamera(model);
  const zoom = clamp(model.radius / 2.4, 1.3, mostZoom);
  return [startTilt, 20 * degrees, 65 * degrees].flatMap((tilt) =>
    [0, 45, -45, 90, -90, 135, -135, 180].map((angle) => ({
      turn: start.turn + angle * degrees,
      tilt,
      zoom,
      focus,
    })),
  );
}
