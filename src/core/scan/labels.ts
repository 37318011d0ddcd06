import { toWorld, type Element, type FurnitureKind } from './elements';
import { surfaceAt } from './pick';
import { project, type ScreenPoint, type View } from './view';

/** Text centred on a place in the picture. */
export type Label = ScreenPoint & { text: string };

export type Box = ScreenPoint & { width: number; height: number };

export type Lettering = { nameOf(kind: FurnitureKind): string; fontSize: number };

const mostTried = 60;
/** A letter's width as a share of the font size, on average. */
const letterWidth = 0.56;

/** Names the furniture that shows, largest first, clear of other names and of `taken` boxes. */
export function labelsOf(
  view: View,
  { nameOf, fontSize }: Lettering,
  taken: readonly Box[] = [],
): Label[] {
  const boxes = [...taken];
  const isFree = ({ x, y, width, height }: Box): boolean =>
    Math.min(x, view.size.width - x) > width / 2 &&
    Math.min(y, view.size.height - y) > height / 2 &&
    boxes.every(
      (box) =>
        Math.abs(box.x - x) * 2 > box.width + width ||
        Math.abs(box.y - y) * 2 > box.height + height,
    );

  const labels: Label[] = [];
  // One "Cabinet" does for a row of them.
  const isRepeat = (text: string, { x, y }: ScreenPoint): boolean =>
    labels.some(
      (label) => label.text === text && Math.hypot(label.x - x, label.y - y) < fontSize * 7,
    );
  const largestFirst = [...view.model.scan.furniture].sort((a, b) => prominence(b) - prominence(a));
  for (const element of largestFirst.slice(0, mostTried)) {
    const text = nameOf(element.kind);
    const size = { width: (text.length * letterWidth + 0.6) * fontSize, height: fontSize * 1.5 };
    for (const share of [0.15, 0.45, -0.2]) {
      const at = project(view, toWorld(element, 0, element.height * share, 0));
      const box = { x: at.x, y: at.y, width: size.width, height: size.height };
      if (!isFree(box) || isRepeat(text, at) || surfaceAt(view, at)?.element !== element) continue;
      boxes.push(box);
      labels.push({ ...at, text });
      break;
    }
  }
  return labels;
}

/** A home has many cupboards and chairs, so their names help least in finding one's way. */
function prominence({ kind, width, height, depth }: Element): number {
  return width * Math.max(height, depth) * (kind === 'storage' || kind === 'chair' ? 0.2 : 1);
}
