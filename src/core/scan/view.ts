import type { Size } from '../capabilities/photos';
import { towardsEye, type Camera } from './camera';
import { frontOf } from './elements';
import type { Face } from './faces';
import type { Model } from './model';
import type { Slab } from './slabs';
import { dot, minus, moved, rangeOf, type Vec } from './vectors';

/** A place in the picture, from its top left. */
export type ScreenPoint = { x: number; y: number };

/** A model seen through a camera in a picture of some size. */
export type View = {
  model: Model;
  size: Size;
  right: Vec;
  down: Vec;
  toEye: Vec;
  /** The point at the picture's top left, and the picture's units to a metre. */
  origin: Vec;
  scale: number;
  /** For each of the model's slabs, whether it is cut away. */
  cut: readonly boolean[];
};

/** The share of the picture that the whole room fills. */
const fill = 0.92;
/** Steeper than this, in radians, all walls are cut, so that doors and windows show as on a plan. */
const planTilt = 1.4;

export function viewOf(model: Model, camera: Camera, size: Size): View {
  const { turn, tilt, zoom, focus } = camera;
  const toEye = towardsEye(camera);
  const right = { x: Math.cos(turn), y: 0, z: -Math.sin(turn) };
  const down = {
    x: Math.sin(turn) * Math.sin(tilt),
    y: -Math.cos(tilt),
    z: Math.cos(turn) * Math.sin(tilt),
  };
  const cut = model.slabs.map((slab) => tilt > planTilt || isInTheWay(slab, toEye, focus));

  const extent = (axis: Vec): { length: number; middle: number } => {
    const { min, max } = rangeOf(
      model.bounds.map((point) => dot(minus(point, model.centre), axis)),
    );
    return { length: Math.max(0.5, max - min), middle: (min + max) / 2 };
  };
  const [across, upright] = [extent(right), extent(down)];
  const scale = Math.min(size.width / across.length, size.height / upright.length) * fill * zoom;
  const left = moved(focus, right, across.middle / zoom - size.width / 2 / scale);
  const origin = moved(left, down, upright.middle / zoom - size.height / 2 / scale);
  return { model, size, right, down, toEye, origin, scale, cut };
}

function isInTheWay({ wall, hasFloor }: Slab, toEye: Vec, focus: Vec): boolean {
  const front = frontOf(wall);
  const facing = dot(front, toEye);
  if (hasFloor.front !== hasFloor.back) return hasFloor.front ? facing < 0 : facing > 0;
  return dot(minus(wall.centre, focus), front) * Math.sign(facing) > 0.15;
}

export function isShown({ toEye, cut }: View, { normal, owner }: Face): boolean {
  if (owner.wall !== null && cut[owner.wall] !== owner.whenCut) return false;
  return normal.x * toEye.x + normal.y * toEye.y + normal.z * toEye.z > 1e-4;
}

export function project({ origin, right, down, scale }: View, point: Vec): ScreenPoint {
  const offset = minus(point, origin);
  return { x: dot(offset, right) * scale, y: dot(offset, down) * scale };
}

/** The point that shows at a place in the picture and is as far from the eye as the focus. */
export function unproject({ origin, right, down, scale }: View, { x, y }: ScreenPoint): Vec {
  return moved(moved(origin, right, x / scale), down, y / scale);
}
