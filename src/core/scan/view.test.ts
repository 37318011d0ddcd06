import fc from 'fast-check';
import { anyBetween, boxPlan, describeRealScans, realScan } from '../../platform/test/testScans';
import { backToFront } from './bsp';
import { fromAbove, startCamera, zoomed } from './camera';
import { describeSpot, startingSpots } from './describe';
import { heightAbove, type Face } from './faces';
import { buildModel, type Model } from './model';
import { cameraShowing, isOnShow, nudged, surfaceAt } from './pick';
import { contains } from './polygons';
import { scanOf } from './readScan';
import { stillDrawing } from './stillDrawing';
import { kitchenPlan, syntheticScan } from './syntheticScan';
import { distance, dot, moved } from './vectors';
import { isShown, project, unproject, viewOf } from './view';

const size = { width: 360, height: 300 };
const kitchen = buildModel(scanOf(syntheticScan(kitchenPlan)));

const anyCamera = fc.record({
  turn: anyBetween(-7, 7),
  tilt: anyBetween(0.18, fromAbove),
  zoom: anyBetween(1, 3),
});
const anyTap = fc.record({ x: anyBetween(0, size.width), y: anyBetween(0, size.height) });

/** Checks painting and picking against testing every face. */
function checkTaps(model: Model) {
  let hits = 0;
  fc.assert(
    fc.property(anyCamera, anyTap, (camera, tap) => {
      const view = viewOf(model, { ...camera, focus: model.centre }, size);
      const painted: Face[] = [...model.ground];
      backToFront(model.tree, view.toEye, (face) => painted.push(face));
      const start = unproject(view, tap);
      const depths = painted
        .filter((face) => isShown(view, face))
        .flatMap((face) => {
          const depth = -heightAbove(face, start) / dot(face.normal, view.toEye);
          const point = moved(start, view.toEye, depth);
          return face.pieces.some((piece) => contains(piece, face.normal, point)) ? [depth] : [];
        });
      const hit = surfaceAt(view, tap);
      expect(hit === null).toBe(depths.length === 0);
      if (!hit) return;
      hits++;
      const nearest = Math.max(...depths);
      expect(nearest - depths.at(-1)!).toBeLessThan(0.02);
      expect(distance(hit.point, moved(start, view.toEye, nearest))).toBeLessThan(0.02);
      expect(project(view, hit.point).x).toBeCloseTo(tap.x, 4);
      expect(project(view, hit.point).y).toBeCloseTo(tap.y, 4);
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(hits).toBeGreaterThan(100);
}

test('the nearest surface is painted last, takes the tap and projects back to it', () => {
  checkTaps(kitchen);
});

test('that holds where furniture passes through walls and other furniture', () => {
  const furniture = [0, 1, 2, 3, 4].map(
    (step) =>
      ({
        kind: 'table',
        at: [step, step / 2],
        size: [2, 0.5 + step / 4, 1],
        faces: 'south',
      }) as const,
  );
  const partitions = [
    [
      [0, 3],
      [4, 0],
    ],
    [
      [1, 0],
      [3, 3],
    ],
  ] as const;
  checkTaps(buildModel(scanOf(syntheticScan(boxPlan(4, 3, { furniture, partitions })))));
});

describeRealScans('drawing real scans', () => {
  test.each(['heyday-living', 'heyday-open-plan', 'lodge-room'])('%s', (name) => {
    checkTaps(buildModel(scanOf(realScan(name))));
  });
});

test('near walls are cut away, and a doorway is a hole', () => {
  const wall = { x: 0.3, y: 2.2, z: 0 };
  const from = (turn: number) =>
    viewOf(kitchen, { ...startCamera(kitchen), turn, tilt: 0.3 }, size);
  const kindAt = (turn: number, point: typeof wall) =>
    surfaceAt(from(turn), project(from(turn), point))?.element?.kind;
  expect(isOnShow(from(0.3), wall)).toBe(true);
  expect(isOnShow(from(Math.PI), wall)).toBe(false);
  expect(kindAt(0.1, { x: 1.75, y: 1.8, z: 0 })).toBe('window');
  expect(kindAt(Math.PI, { x: 3.1, y: 1.8, z: 4.2 })).toBeUndefined();
});

test('any spot that can be tapped can be shown again', () => {
  fc.assert(
    fc.property(anyCamera, anyTap, (camera, tap) => {
      const hit = surfaceAt(viewOf(kitchen, { ...camera, focus: kitchen.centre }, size), tap);
      if (!hit) return;
      const view = viewOf(kitchen, cameraShowing(kitchen, hit.point), size);
      const { x, y } = project(view, hit.point);
      expect(isOnShow(view, hit.point)).toBe(true);
      expect(Math.hypot(x - size.width / 2, y - size.height / 2)).toBeLessThan(50);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each([1, -1])('a pin on side %d of a partition shows only from that side', (side) => {
  const model = buildModel(
    scanOf(
      syntheticScan(
        boxPlan(6, 4, {
          partitions: [
            [
              [0, 2],
              [6, 2],
            ],
          ],
        }),
      ),
    ),
  );
  const spot = { x: 3, y: 1.5, z: 2 + side * 0.04 };
  const camera = cameraShowing(model, spot);
  expect(Math.sign(viewOf(model, camera, size).toEye.z)).toBe(side);
  expect(isOnShow(viewOf(model, { ...camera, turn: camera.turn + Math.PI }, size), spot)).toBe(
    false,
  );
});

test('zooming all the way out shows the whole room again', () => {
  const close = cameraShowing(kitchen, { x: 0, y: 1, z: 1 });
  expect(zoomed(kitchen, close, 0.01)).toMatchObject({ zoom: 1, focus: kitchen.centre });
});

test('a nudge goes 10 cm along the wall, and stops at its edge', () => {
  const spot = { x: 0.5, y: 2, z: 0 };
  const view = viewOf(kitchen, cameraShowing(kitchen, spot), size);
  expect(distance(nudged(view, spot, 'right')!, { ...spot, x: 0.6 })).toBeLessThan(0.001);
  expect(distance(nudged(view, spot, 'down')!, { ...spot, y: 1.9 })).toBeLessThan(0.001);
  expect(nudged(view, { x: 0.5, y: 2.45, z: -0.11 }, 'up')).toBeNull();
});

test('a still drawing turns to the side that shows its pins, and names the furniture', () => {
  const draw = (pins: { x: number; y: number; z: number }[]) =>
    stillDrawing(kitchen.scan, pins, (kind) => kind);
  expect(draw([]).labels.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['sink', 'table']),
  );
  expect(draw([{ x: 0.5, y: 2, z: 0 }]).shapes).toEqual(draw([]).shapes);
  expect(draw([{ x: 1, y: 2, z: 4.2 }]).shapes).not.toEqual(draw([]).shapes);
});

test.each([
  [[5.2, 0.3, 0], { on: 'wall', height: 'low' }, { relation: 'nextTo', kind: 'refrigerator' }],
  [[0, 1.8, 1], { on: 'wall', height: 'high' }, { relation: 'above', kind: 'stove' }],
  [[1.8, 0, 3.2], { on: 'floor' }, { relation: 'below', kind: 'table' }],
  [[2.5, 0.9, 0.5], { on: 'top', of: 'dishwasher' }, { relation: 'nextTo', kind: 'sink' }],
  [[1.9, 0.3, 0.6], { on: 'side', of: 'sink' }, { relation: 'nextTo', kind: 'dishwasher' }],
  [[5.46, 1, 1.9], { on: 'side', of: 'door' }, { relation: 'near', kind: 'refrigerator' }],
] as const)('describes the spot at %j', ([x, y, z], place, neighbour) => {
  expect(describeSpot(kitchen.scan, { x, y, z })).toEqual({ place, neighbour });
});

test('a thing behind a partition is no neighbour', () => {
  const furniture = [{ kind: 'bed', at: [3.1, 1], size: [1, 0.6, 2], faces: 'west' }] as const;
  const scan = scanOf(
    syntheticScan(
      boxPlan(5, 3, {
        furniture,
        partitions: [
          [
            [2, 0],
            [2, 3],
          ],
        ],
      }),
    ),
  );
  expect(describeSpot(scan, { x: 1.96, y: 0.3, z: 1 }).neighbour).toBeNull();
  expect(describeSpot(scan, { x: 2.04, y: 0.3, z: 1 }).neighbour?.kind).toBe('bed');
});

test('even a bare room has spots to start a pin from', () => {
  const bare = scanOf(syntheticScan(boxPlan(3, 3)));
  const places = startingSpots(bare).map((spot) => describeSpot(bare, spot).place.on);
  expect(places).toEqual(['wall', 'wall', 'wall', 'wall', 'floor']);
});
