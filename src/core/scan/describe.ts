// Puts a spot in a room into the parts of a sentence, for someone who cannot see the model.
import {
  flatGap,
  floorBeside,
  floorLevel,
  frontOf,
  gapTo,
  isSolid,
  longestWalls,
  toLocal,
  toWorld,
  type Element,
  type FurnitureKind,
  type GapKind,
  type RoomScan,
} from './elements';
import { between, least, middleOf, moved, type Vec } from './vectors';

export type LandmarkKind = FurnitureKind | GapKind;

export type Description = {
  /** `air` is a spot on nothing, as when the furniture that it was on has gone. */
  place:
    | { on: 'floor' }
    | { on: 'wall' | 'air'; height: 'low' | 'middle' | 'high' }
    | { on: 'top' | 'side'; of: LandmarkKind };
  neighbour: { relation: 'above' | 'below' | 'nextTo' | 'near'; kind: LandmarkKind } | null;
};

/** Distances in metres. */
const touching = 0.14;
const nextTo = 0.7;
const near = 2.5;

export function describeSpot(scan: RoomScan, spot: Vec): Description {
  const partitions = scan.walls.filter(
    (wall) => flatGap(wall, spot) < near && Object.values(floorBeside(scan, wall)).every(Boolean),
  );
  const landmarks = [...scan.furniture, ...scan.gaps].filter(
    (landmark) =>
      flatGap(landmark, spot) < near &&
      !partitions.some((wall) => isBetween(wall, spot, landmark.centre)),
  );
  const height = spot.y - floorLevel(scan);
  const wallGap = Math.min(...scan.walls.map((wall) => gapTo(wall, spot)));
  const floorGap = Math.min(
    Math.abs(height),
    ...scan.floors.map(([corner]) => Math.abs(spot.y - (corner?.y ?? 0))),
  );
  // A door lies in its wall, so it wins over the wall; furniture must be as near as the wall is.
  const holder = least(landmarks, (landmark) => {
    const gap = landmark.depth === 0 ? gapInWall(landmark, spot) : gapTo(landmark, spot);
    return gap < touching && gap <= wallGap + 0.001 && floorGap > 0.02 ? gap : Infinity;
  });

  const band = height < 0.75 ? 'low' : height < 1.6 ? 'middle' : 'high';
  let place: Description['place'] = { on: wallGap < touching ? 'wall' : 'air', height: band };
  if (holder) {
    const isTop = holder.depth > 0 && toLocal(holder, spot).y > holder.height / 2 - 0.03;
    place = { on: isTop ? 'top' : 'side', of: holder.kind };
  } else if (floorGap < Math.min(touching, wallGap + 0.02)) place = { on: 'floor' };
  return {
    place,
    neighbour: neighbourOf(
      spot,
      landmarks.filter(({ kind }) => kind !== holder?.kind),
    ),
  };
}

/** The bed in the next room is no help in finding a spot in this one. */
function isBetween(wall: Element, spot: Vec, thing: Vec): boolean {
  const [a, b] = [toLocal(wall, spot), toLocal(wall, thing)];
  // A door, or a spot on one, belongs to both sides.
  if (a.z * b.z >= 0 || Math.min(Math.abs(a.z), Math.abs(b.z)) < 0.03) return false;
  return Math.abs(between(a, b, a.z / (a.z - b.z)).x) < wall.width / 2;
}

function gapInWall(gap: Element, spot: Vec): number {
  const { x, y, z } = toLocal(gap, spot);
  const isWithin = Math.abs(x) <= gap.width / 2 && Math.abs(y) <= gap.height / 2;
  return isWithin && Math.abs(z) < touching ? 0 : Infinity;
}

function neighbourOf(
  spot: Vec,
  landmarks: readonly Element<LandmarkKind>[],
): Description['neighbour'] {
  const nearest = least(landmarks, (landmark) => flatGap(landmark, spot) + gapTo(landmark, spot));
  if (!nearest || gapTo(nearest, spot) > near) return null;
  const { kind, centre, height } = nearest;
  const isInLine = flatGap(nearest, spot) < touching;
  if (isInLine && spot.y > centre.y + height / 2) return { relation: 'above', kind };
  if (isInLine && spot.y < centre.y - height / 2 + 0.02) return { relation: 'below', kind };
  return { relation: gapTo(nearest, spot) < nextTo ? 'nextTo' : 'near', kind };
}

const mostPlaces = 40;

/** Spots to start a pin from without pointing: on the furniture, doors, windows, walls and floor. */
export function startingSpots(scan: RoomScan): Vec[] {
  const floor = scan.floors[0];
  const onFurniture = scan.furniture.map((each) =>
    each.centre.y + each.height / 2 - floorLevel(scan) > 1.3
      ? moved(each.centre, frontOf(each), each.depth / 2)
      : toWorld(each, 0, each.height / 2, 0),
  );
  const onWalls = longestWalls(scan, 8).flatMap((wall) => {
    const spots = [0, -0.3, 0.3].map((x) => toWorld(wall, x * wall.width, 0, 0));
    return spots.find((spot) => describeSpot(scan, spot).place.on === 'wall') ?? [];
  });
  const spots = [...onFurniture, ...scan.gaps.filter(isSolid).map(({ centre }) => centre)];
  return [...spots.slice(0, mostPlaces), ...onWalls, ...(floor ? [middleOf(floor)] : [])];
}
