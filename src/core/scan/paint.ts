import { backToFront } from './bsp';
import type { Face } from './faces';
import { toneCount, type Palette } from './palette';
import { dot, type Vec } from './vectors';
import { isShown, type View } from './view';

/** An SVG path, to be filled (unless `fill` is 'none') and then stroked with a thin line. */
export type Shape = { path: string; fill: string; stroke: string };

/**
 * The shapes of a view, in the order to paint them. Whole numbers are much quicker to write than
 * fractions, so pass a view several times larger than it will be shown.
 */
export function paint(view: View, palette: Palette): Shape[] {
  const { model, right, down, origin, scale } = view;
  const [rightX, rightZ] = [right.x * scale, right.z * scale];
  const [downX, downY, downZ] = [down.x * scale, down.y * scale, down.z * scale];
  const left = dot(origin, right) * scale - 0.5;
  const top = dot(origin, down) * scale - 0.5;
  const place = ({ x, y, z }: Vec): string =>
    `${(x * rightX + z * rightZ - left) | 0} ${(x * downX + y * downY + z * downZ - top) | 0}`;

  const shapes: Shape[] = [];
  const paintFace = (face: Face): void => {
    if (!isShown(view, face)) return;
    const { tones, edge } = palette[face.material];
    const fill = tones[toneOf(face.normal, right)] as string;
    let path = '';
    for (const piece of face.pieces) path += `M${piece.map(place).join(' ')}Z`;
    if (!face.lines) {
      shapes.push({ path, fill, stroke: edge });
      return;
    }
    // Stroking in the fill's colour closes the hairline between the parts of a split face.
    shapes.push({ path, fill, stroke: fill });
    let lines = '';
    let pen: Vec | undefined;
    for (const line of face.lines) {
      lines += line[0] === pen ? ` ${place(line[1])}` : `M${place(line[0])} ${place(line[1])}`;
      pen = line[1];
    }
    if (lines) shapes.push({ path: lines, fill: 'none', stroke: edge });
  };
  model.ground.forEach(paintFace);
  backToFront(model.tree, view.toEye, paintFace);
  return shapes;
}

/** The light is above and to the left of the viewer, wherever they stand. */
function toneOf(normal: Vec, right: Vec): number {
  const shade = (1 - normal.y) * (0.58 + 0.42 * (normal.x * right.x + normal.z * right.z));
  return (shade * (toneCount - 1)) | 0;
}
