// Made-up scans in RoomPlan's format, for the sample home, tests and benchmarks.
import type { FurnitureKind, GapKind } from './elements';
import { carried, type Motion } from './motion';
import { edgesOf } from './polygons';
import type { ScanFile } from './readScan';
import { between, type Vec } from './vectors';

/** Metres east and south, seen from above. */
type Place = readonly [x: number, z: number];

export type RoomPlan = {
  /** Clockwise from above. A wall runs from each corner to the next. */
  corners: readonly Place[];
  partitions?: readonly (readonly [Place, Place])[];
  /** `at` is the distance of its middle from the start of its wall. */
  gaps?: readonly { kind: GapKind; wall: number; at: number; width: number }[];
  furniture?: readonly {
    kind: FurnitureKind;
    at: Place;
    size: readonly [width: number, height: number, depth: number];
    faces: keyof typeof facings;
    /** Its height off the floor. */
    raised?: number;
  }[];
};

const ceiling = 2.45;
const facings = { south: 0, west: Math.PI / 2, north: Math.PI, east: -Math.PI / 2 };
const gapHeights = { door: [0, 2.05], opening: [0, 2.1], window: [1.05, 2.1] } as const;
const unmoved: Motion = { turn: 0, x: 0, y: 0, z: 0 };

/** A kitchen with a dining corner, its floor at y = 0. */
export const kitchenPlan: RoomPlan = {
  corners: [
    [0, 0],
    [5.4, 0],
    [5.4, 2.8],
    [4, 2.8],
    [4, 4.2],
    [0, 4.2],
  ],
  gaps: [
    { kind: 'window', wall: 0, at: 1.75, width: 1.3 },
    { kind: 'door', wall: 1, at: 1.9, width: 0.85 },
    { kind: 'opening', wall: 4, at: 0.9, width: 1 },
    { kind: 'window', wall: 5, at: 1.1, width: 1.4 },
  ],
  furniture: [
    { kind: 'storage', at: [0.65, 0.3], size: [1.3, 0.9, 0.6], faces: 'south' },
    { kind: 'sink', at: [1.75, 0.3], size: [0.9, 0.9, 0.6], faces: 'south' },
    { kind: 'dishwasher', at: [2.5, 0.3], size: [0.6, 0.9, 0.6], faces: 'south' },
    { kind: 'storage', at: [3.45, 0.3], size: [1.3, 0.9, 0.6], faces: 'south' },
    { kind: 'storage', at: [3.45, 0.17], size: [1.3, 0.7, 0.34], faces: 'south', raised: 1.45 },
    { kind: 'refrigerator', at: [4.55, 0.35], size: [0.8, 1.8, 0.7], faces: 'south' },
    { kind: 'stove', at: [0.3, 1], size: [0.8, 0.9, 0.6], faces: 'east' },
    { kind: 'storage', at: [0.3, 1.7], size: [0.6, 0.9, 0.6], faces: 'east' },
    { kind: 'table', at: [1.6, 3.1], size: [1.3, 0.75, 0.85], faces: 'south' },
    { kind: 'chair', at: [0.7, 3.1], size: [0.45, 0.88, 0.45], faces: 'east' },
    { kind: 'chair', at: [1.6, 2.5], size: [0.45, 0.88, 0.45], faces: 'south' },
  ],
};

/** The scan of a plan, with the room turned and shifted by `motion`, as a real scan's would be. */
export function syntheticScan(plan: RoomPlan, motion = unmoved): ScanFile {
  const { corners, partitions = [], gaps = [], furniture = [] } = plan;
  const element = (
    kind: string,
    centre: Vec,
    angle: number,
    dimensions: [number, number, number],
  ): ScanFile['walls'][number] => {
    const { x, y, z } = carried(motion, centre);
    const [cos, sin] = [Math.cos(angle + motion.turn), Math.sin(angle + motion.turn)];
    const transform = [cos, 0, sin, 0, 0, 1, 0, 0, -sin, 0, cos, 0, x, y, z, 1];
    return { category: { [kind]: {} }, dimensions, transform, polygonCorners: [] };
  };
  const runs = [...edgesOf(corners), ...partitions].map(([[x1, z1], [x2, z2]]) => ({
    width: Math.hypot(x2 - x1, z2 - z1),
    angle: Math.atan2(z2 - z1, x2 - x1),
    pointAt: (share: number, y: number) => between({ x: x1, y, z: z1 }, { x: x2, y, z: z2 }, share),
  }));
  const gapsOf = (wanted: GapKind): ScanFile['doors'] =>
    gaps.flatMap(({ kind, wall, at, width }) => {
      const run = runs[wall];
      if (!run || kind !== wanted) return [];
      const [bottom, top] = gapHeights[kind];
      const centre = run.pointAt(at / run.width, (bottom + top) / 2);
      return {
        ...element(kind, centre, run.angle, [width, top - bottom, 0]),
        parentIdentifier: `wall-${wall}`,
      };
    });

  return {
    walls: runs.map(({ width, angle, pointAt }, index) => ({
      ...element('wall', pointAt(0.5, ceiling / 2), angle, [width, ceiling, 0]),
      identifier: `wall-${index}`,
    })),
    doors: gapsOf('door'),
    windows: gapsOf('window'),
    openings: gapsOf('opening'),
    objects: furniture.map(({ kind, at: [x, z], size, faces, raised = 0 }) =>
      element(kind, { x, y: raised + size[1] / 2, z }, facings[faces], [...size]),
    ),
    floors: [
      {
        ...element('floor', { x: 0, y: 0, z: 0 }, 0, [0, 0, 0]),
        polygonCorners: corners.map(([x, z]) => [x, 0, z]),
      },
    ],
  };
}
