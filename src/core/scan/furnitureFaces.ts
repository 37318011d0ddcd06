// A scan knows only each piece's box. These shapes fill that box with something recognisable.
import { toWorld, type Element, type FurnitureKind } from './elements';
import { faceOf, type Face, type Line, type Owner } from './faces';
import type { Material } from './palette';
import { edgesOf } from './polygons';
import { between, type Vec } from './vectors';

/** From and to, as shares of the whole: left to right, foot to top, or back to front. */
type Span = readonly [number, number];
/** A line drawn on a face, through points given as shares across and up it. */
type Stroke = readonly (readonly [number, number])[];
type Part = { material: Material; x: Span; y: Span; z: Span; front?: Stroke[]; top?: Stroke[] };

const all: Span = [0, 1];

const part = (material: Material, x = all, y = all, z = all): Part => ({ material, x, y, z });

const frame = (left: number, bottom: number, right: number, top: number): Stroke => [
  [left, bottom],
  [right, bottom],
  [right, top],
  [left, top],
  [left, bottom],
];

const ring = (x: number, y: number, across: number, upright = across): Stroke =>
  Array.from({ length: 11 }, (_, step) => {
    const angle = (step * Math.PI) / 5;
    return [x + across * Math.cos(angle), y + upright * Math.sin(angle)];
  });

const level = (y: number): Stroke => [
  [0, y],
  [1, y],
];

/** Lines that divide a face into equal doors or cushions. */
const divisions = (count: number): Stroke[] =>
  Array.from({ length: Math.max(0, Math.min(8, Math.round(count)) - 1) }, (_, index) => {
    const x = (index + 1) / Math.min(8, Math.round(count));
    return [
      [x, 0],
      [x, 1],
    ];
  });

function legs({ width, depth }: Element, top: number): Part[] {
  const ends = (length: number): Span[] => {
    const leg = Math.min(0.2, 0.06 / length);
    return [
      [0, leg],
      [1 - leg, 1],
    ];
  };
  return ends(width).flatMap((x) => ends(depth).map((z) => part('wood', x, [0, top], z)));
}

const shapes: Record<FurnitureKind, (element: Element) => Part[]> = {
  bathtub: () => [{ ...part('appliance'), top: [frame(0.07, 0.14, 0.93, 0.86)] }],
  bed: () => [
    part('wood', all, all, [0, 0.04]),
    { ...part('linen', all, [0, 0.62], [0.04, 0.3]), top: [frame(0.12, 0.2, 0.88, 0.85)] },
    part('fabric', all, [0, 0.62], [0.3, 1]),
  ],
  chair: () => [part('fabric', all, [0, 0.52], [0.16, 1]), part('fabric', all, all, [0, 0.16])],
  dishwasher: () => [{ ...part('appliance'), front: [level(0.82)] }],
  fireplace: () => [{ ...part('stone'), front: [frame(0.22, 0, 0.78, 0.66)] }],
  furniture: () => [part('stone')],
  oven: () => [{ ...part('appliance'), front: [level(0.82), frame(0.15, 0.2, 0.85, 0.68)] }],
  refrigerator: () => [{ ...part('appliance'), front: [level(0.64)] }],
  sink: () => [
    { ...part('appliance'), top: [frame(0.14, 0.14, 0.86, 0.78), ring(0.5, 0.46, 0.05)] },
  ],
  sofa: ({ width }) => {
    const arm = Math.min(0.2, 0.18 / width);
    const seat: Span = [arm, 1 - arm];
    const cushions = divisions(width / 0.8);
    return [
      part('fabric', all, all, [0, 0.24]),
      part('fabric', [0, arm], [0, 0.72], [0.24, 1]),
      part('fabric', [1 - arm, 1], [0, 0.72], [0.24, 1]),
      { ...part('fabric', seat, [0, 0.5], [0.24, 1]), top: cushions, front: cushions },
    ];
  },
  // A scan does not say which way stairs climb, so they are a block with treads drawn on.
  stairs: () => [{ ...part('stone'), top: [1, 2, 3, 4, 5].map((step) => level(step / 6)) }],
  storage: ({ width }) => [{ ...part('wood'), front: divisions(width / 0.45) }],
  stove: () => [
    {
      ...part('appliance'),
      top: [0.28, 0.72].flatMap((x) => [ring(x, 0.28, 0.14), ring(x, 0.72, 0.14)]),
    },
  ],
  table: (table) => {
    const top = 1 - Math.min(0.3, 0.05 / table.height);
    return [part('wood', all, [top, 1]), ...legs(table, top)];
  },
  television: () => [part('screen')],
  toilet: () => [
    part('appliance', all, all, [0, 0.3]),
    { ...part('appliance', [0.08, 0.92], [0, 0.55], [0.3, 1]), top: [ring(0.5, 0.5, 0.34, 0.38)] },
  ],
  washerDryer: ({ width, height }) => [
    {
      ...part('appliance'),
      front: [level(0.84), ring(0.5, 0.44, 0.3, Math.min(0.36, (0.3 * width) / height))],
    },
  ],
};

/** Without `detailed`, the piece is just its box. */
export function furnitureFaces(element: Element<FurnitureKind>, detailed: boolean): Face[] {
  const parts = shapes[element.kind](element);
  const shown = detailed ? parts : parts.slice(0, 1).map(({ material }) => part(material));
  return shown.flatMap((each) => partFaces(element, each));
}

function partFaces(element: Element, { material, x, y, z, front, top }: Part): Face[] {
  const owner: Owner = { element, wall: null, whenCut: false };
  const corner = (i: 0 | 1, j: 0 | 1, k: 0 | 1): Vec =>
    toWorld(
      element,
      (x[i] - 0.5) * element.width,
      (y[j] - 0.5) * element.height,
      (z[k] - 0.5) * element.depth,
    );
  const side = (corners: [Vec, Vec, Vec, Vec], strokes: Stroke[] = []): Face[] => {
    const [a, b, c, d] = corners;
    const drawn = strokes.flatMap((stroke): Line[] =>
      edgesOf(stroke.map(([u, v]) => between(between(a, b, u), between(d, c, u), v))).slice(0, -1),
    );
    const lines = drawn.length > 0 ? [...edgesOf(corners), ...drawn] : null;
    return faceOf(owner, material, [corners], lines);
  };
  return [
    ...side([corner(0, 1, 1), corner(1, 1, 1), corner(1, 1, 0), corner(0, 1, 0)], top),
    ...side([corner(0, 0, 1), corner(1, 0, 1), corner(1, 1, 1), corner(0, 1, 1)], front),
    ...side([corner(1, 0, 0), corner(0, 0, 0), corner(0, 1, 0), corner(1, 1, 0)]),
    ...side([corner(1, 0, 1), corner(1, 0, 0), corner(1, 1, 0), corner(1, 1, 1)]),
    ...side([corner(0, 0, 0), corner(0, 0, 1), corner(0, 1, 1), corner(0, 1, 0)]),
  ];
}
