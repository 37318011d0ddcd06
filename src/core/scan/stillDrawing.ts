import type { Size } from '../capabilities/photos';
import { startCamera } from './camera';
import type { FurnitureKind, RoomScan } from './elements';
import { labelsOf, type Label } from './labels';
import { buildModel } from './model';
import { paint, type Shape } from './paint';
import { palettes } from './palette';
import { isOnShow } from './pick';
import type { Vec } from './vectors';
import { project, viewOf, type ScreenPoint } from './view';

/** A picture of a room for paper. Every length is in the units of `width` and `height`. */
export type StillDrawing = Size & {
  shapes: Shape[];
  lineWidth: number;
  labels: Label[];
  fontSize: number;
  /** Where each pin stands, in the order given. */
  pins: ScreenPoint[];
};

const size = { width: 2400, height: 1700 };
const fontSize = 58;
const pinSize = 130;

/** Draws a room from the side that hides the fewest of its pins. */
export function stillDrawing(
  scan: RoomScan,
  pins: readonly Vec[],
  nameOf: (kind: FurnitureKind) => string,
): StillDrawing {
  const model = buildModel(scan);
  const start = startCamera(model);
  const view = [0, 1, 3, 2]
    .map((quarter) => viewOf(model, { ...start, turn: start.turn + (quarter * Math.PI) / 2 }, size))
    .map((view) => ({ view, hidden: pins.filter((pin) => !isOnShow(view, pin)).length }))
    .reduce((best, next) => (next.hidden < best.hidden ? next : best)).view;
  const placed = pins.map((pin) => project(view, pin));
  const taken = placed.map((at) => ({ ...at, width: pinSize, height: pinSize }));
  return {
    ...size,
    shapes: paint(view, palettes.light),
    lineWidth: 3,
    labels: labelsOf(view, { nameOf, fontSize }, taken),
    fontSize,
    pins: placed,
  };
}
