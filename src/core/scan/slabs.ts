// Scanned walls have no thickness. This gives them one, and mitres their corners.
import { clamp } from '../clamp';
import { groupBy } from '../groupBy';
import {
  endsOf,
  flatGap,
  floorBeside,
  isSolid,
  toWorld,
  type Element,
  type GapKind,
  type RoomScan,
} from './elements';
import { flatDistance, least, type Flat } from './vectors';

export type Side = 'front' | 'back';

export type Slab = {
  wall: Element<'wall'>;
  gaps: readonly Element<GapKind>[];
  hasFloor: Record<Side, boolean>;
  /** Where each side stands on the wall's own z axis. */
  z: Record<Side, number>;
  /** Where each side starts and ends on the wall's own x axis. */
  reach: Record<Side, [number, number]>;
};

const thickness = 0.12;
const partitionThickness = 0.08;
const joined = 0.08;

export function slabsOf(scan: RoomScan): Slab[] {
  const walls = scan.walls.filter(isSolid);
  const gaps = groupBy(scan.gaps.filter(isSolid), (gap) => wallOf(gap, walls));
  const slabs = walls.map((wall) => slabOf(wall, gaps.get(wall) ?? [], scan));

  const ends = slabs.flatMap((slab) => endsOf(slab.wall).map((at, end) => ({ slab, end, at })));
  const cell = ({ x, z }: Flat, dx = 0, dz = 0): string =>
    `${Math.floor(x + dx)},${Math.floor(z + dz)}`;
  const cells = groupBy(ends, ({ at }) => cell(at));
  for (const { slab, end, at } of ends) {
    const steps = [-joined, joined];
    const nearby = new Set(steps.flatMap((dx) => steps.map((dz) => cell(at, dx, dz))));
    const other = [...nearby]
      .flatMap((key) => cells.get(key) ?? [])
      .find((other) => other.slab !== slab && flatDistance(other.at, at) < joined);
    if (other) mitre(slab, end, other.slab, other.end);
  }
  return slabs;
}

/** Version 1 files do not say which wall a door or window is in. */
function wallOf(gap: Element, walls: readonly Element[]): Element | undefined {
  const isParallel = ({ along }: Element): boolean =>
    Math.abs(along.x * gap.along.x + along.z * gap.along.z) > 0.95;
  return least(walls, (wall) => {
    const apart = flatGap(wall, gap.centre);
    if (apart > 0.3 || !isParallel(wall)) return Infinity;
    return wall.id === gap.parentId ? -1 : apart;
  });
}

function slabOf(wall: Element<'wall'>, gaps: Slab['gaps'], scan: RoomScan): Slab {
  const hasFloor = floorBeside(scan, wall);
  // An outside wall grows outwards, so that its inner face stays where it was measured.
  const z =
    hasFloor.front === hasFloor.back
      ? { front: partitionThickness / 2, back: -partitionThickness / 2 }
      : { front: hasFloor.front ? 0 : thickness, back: hasFloor.front ? -thickness : 0 };
  const half = wall.width / 2;
  return { wall, gaps, hasFloor, z, reach: { front: [-half, half], back: [-half, half] } };
}

function mitre(slab: Slab, end: number, other: Slab, otherEnd: number): void {
  const [a, b] = [slab.wall.along, other.wall.along];
  const sine = a.x * b.z - a.z * b.x;
  if (Math.abs(sine) < 0.2) return;
  const limit = Math.min(thickness * 2, slab.wall.width / 2);
  for (const side of ['front', 'back'] as const) {
    const opposite = side === 'front' ? 'back' : 'front';
    const from = toWorld(slab.wall, 0, 0, slab.z[side]);
    const to = toWorld(other.wall, 0, 0, other.z[end === otherEnd ? opposite : side]);
    const meeting = ((to.x - from.x) * b.z - (to.z - from.z) * b.x) / sine;
    const measured = (end - 0.5) * slab.wall.width;
    slab.reach[side][end] = clamp(meeting, measured - limit, measured + limit);
  }
}
