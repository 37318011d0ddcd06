import * as v from 'valibot';
import { limits } from '../limits';
import { ok, refuse, type Outcome } from '../outcome';
import { furnitureKinds, isSolid, type Element, type Kind, type RoomScan } from './elements';
import { floorFromWalls } from './floorFromWalls';
import { flatArea } from './polygons';
import { middleOf, sum, type Vec } from './vectors';

export type ReadProblem =
  'scanTooLarge' | 'scanCutOff' | 'notAScan' | 'scanDamaged' | 'scanHasNoWalls';

const farthestMetres = 1000;
const mostCorners = 10_000;
const lists = ['walls', 'doors', 'windows', 'openings', 'objects', 'floors'] as const;

const metres = v.pipe(v.number(), v.minValue(-farthestMetres), v.maxValue(farthestMetres));
const length = v.pipe(metres, v.minValue(0));
const identifier = v.nullish(v.pipe(v.string(), v.maxLength(100)));

const elementSchema = v.object({
  identifier,
  parentIdentifier: identifier,
  category: v.pipe(
    v.nullish(v.record(v.string(), v.unknown()), {}),
    v.transform((category) => ({ [Object.keys(category)[0]?.slice(0, 40) ?? '']: {} })),
  ),
  dimensions: v.tuple([length, length, length]),
  transform: v.pipe(
    v.array(metres),
    v.length(16),
    v.check(([x = 0, , z = 0]) => Math.hypot(x, z) > 0.01),
  ),
  polygonCorners: v.nullish(v.array(v.tuple([metres, metres, metres])), []),
});

const elements = v.nullish(v.array(elementSchema), []);
const fileSchema = v.object(v.entriesFromList(lists, elements));

type FileElement = v.InferOutput<typeof elementSchema>;

/** The part of RoomPlan's JSON that we use, and all that we store of it. */
export type ScanFile = v.InferOutput<typeof fileSchema>;

export function readScanFile(text: string): Outcome<ScanFile, ReadProblem> {
  if (text.length > limits.scanBytes) return refuse('scanTooLarge');
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return refuse(/^\s*\{\s*"/.test(text) ? 'scanCutOff' : 'notAScan');
  }
  if (!v.is(v.looseObject({ walls: v.array(v.unknown()) }), json)) return refuse('notAScan');
  const found = lists.map((name) => json[name]).filter(Array.isArray);
  if (sum(found, (list) => list.length) > limits.scanElements) return refuse('scanTooLarge');
  const cornerCount = sum(found.flat(), (element) => Number(element?.polygonCorners?.length) || 0);
  if (cornerCount > mostCorners) return refuse('scanTooLarge');

  const parsed = v.safeParse(fileSchema, json, { abortEarly: true });
  if (!parsed.success) {
    const isRoomPlan = json.walls.some((wall) => v.is(v.object({ transform: v.unknown() }), wall));
    return refuse(isRoomPlan ? 'scanDamaged' : 'notAScan');
  }
  const hasWall = parsed.output.walls.some((wall) => isSolid(elementOf('wall', wall)));
  return hasWall ? ok(parsed.output) : refuse('scanHasNoWalls');
}

export function scanOf(file: ScanFile): RoomScan {
  const walls = file.walls.map((wall) => elementOf('wall', wall));
  const scanned = file.floors.map(floorOf).filter(hasArea);
  const floors = scanned.length > 0 ? scanned : [floorFromWalls(walls)].filter(hasArea);
  return {
    walls,
    gaps: [
      ...file.doors.map((door) => elementOf('door', door)),
      ...file.windows.map((window) => elementOf('window', window)),
      ...file.openings.map((opening) => elementOf('opening', opening)),
    ],
    furniture: file.objects.map((object) =>
      elementOf(furnitureKinds.find((kind) => kind in object.category) ?? 'furniture', object),
    ),
    floors: floors.sort((a, b) => middleOf(a).y - middleOf(b).y),
  };
}

function hasArea(outline: readonly Vec[]): boolean {
  return flatArea(outline) > 0.01;
}

function elementOf<Of extends Kind>(kind: Of, element: FileElement): Element<Of> {
  const [width, height, depth] = element.dimensions;
  const [x = 0, , z = 0] = element.transform;
  return {
    kind,
    id: element.identifier ?? '',
    parentId: element.parentIdentifier ?? null,
    centre: transformed(element.transform, [0, 0, 0]),
    along: { x: x / Math.hypot(x, z), z: z / Math.hypot(x, z) },
    width,
    height,
    depth,
    outline: element.polygonCorners.map(([x, y, z]) => ({ x, y, z })),
  };
}

function floorOf({ transform, polygonCorners }: FileElement): Vec[] {
  const corners = polygonCorners.map((corner) => transformed(transform, corner));
  const { y } = middleOf(corners);
  return corners.map((corner) => ({ ...corner, y }));
}

/** Applies a column-major 4 by 4 matrix. */
function transformed(matrix: readonly number[], point: readonly number[]): Vec {
  const row = (index: number): number =>
    [...point, 1].reduce(
      (total, value, column) => total + value * (matrix[column * 4 + index] ?? 0),
      0,
    );
  return { x: row(0), y: row(1), z: row(2) };
}
