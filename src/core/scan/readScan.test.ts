import fc from 'fast-check';
import { must } from '../../platform/test/testDevice';
import { anyMotion, boxPlan, describeRealScans, realScan } from '../../platform/test/testScans';
import { limits } from '../limits';
import { refuse } from '../outcome';
import { floorArea } from './elements';
import { readScanFile, scanOf } from './readScan';
import { stillDrawing } from './stillDrawing';
import { readPickedScan } from './storedScans';
import { kitchenPlan, syntheticScan } from './syntheticScan';

const kitchen = syntheticScan(kitchenPlan);
const text = JSON.stringify(kitchen);
const read = (json: unknown) => readScanFile(JSON.stringify(json));
const draw = (file: typeof kitchen) => stillDrawing(scanOf(file), [], (kind) => kind);

test('keeps the geometry and drops the rest', () => {
  expect(must(read({ ...kitchen, version: 2, coreModel: 'AAAA' }))).toEqual(JSON.parse(text));
  expect(floorArea(scanOf(kitchen))).toBeCloseTo(20.72);
});

test('a category that RoomPlan adds later is plain furniture', () => {
  const objects = [{ ...kitchen.objects[0], category: { piano: {} } }];
  expect(scanOf(must(read({ ...kitchen, objects }))).furniture[0]?.kind).toBe('furniture');
});

test.each([
  ['a cut-off file', text.slice(0, 900), 'scanCutOff'],
  ['an empty file', '', 'notAScan'],
  ['a list', 'name,room\nKey,Hall', 'notAScan'],
  ['other JSON', '{"items":[]}', 'notAScan'],
  ['another program’s walls', '{"walls":[{"from":[0,0],"to":[1,0]}]}', 'notAScan'],
  ['an infinite number', text.replace('2.45', '1e999'), 'scanDamaged'],
  ['NaN as text', text.replace('2.45', '"NaN"'), 'scanDamaged'],
  ['a missing number', text.replace('2.45', 'null'), 'scanDamaged'],
  ['a negative size', text.replace('2.45', '-2'), 'scanDamaged'],
  ['no walls', JSON.stringify({ ...kitchen, walls: [] }), 'scanHasNoWalls'],
  ['walls of no height', text.replaceAll('2.45', '0'), 'scanHasNoWalls'],
])('refuses %s', (_, input, reason) => {
  expect(readScanFile(input)).toEqual(refuse(reason));
});

test('takes 2,000 elements and refuses one more', () => {
  const walls = (length: number) => ({ walls: Array(length).fill(kitchen.walls[0]) });
  expect(draw(must(read(walls(limits.scanElements)))).shapes.length).toBeGreaterThan(0);
  expect(read(walls(limits.scanElements + 1))).toEqual(refuse('scanTooLarge'));
});

test('takes 20 MB and refuses more without reading it', async () => {
  const picked = (size: number) => ({
    name: 'room.json',
    size,
    read: jest.fn(async () => new TextEncoder().encode(text.padEnd(size))),
    release: async () => {},
  });
  const tooLarge = picked(limits.scanBytes + 1);
  expect((await readPickedScan(picked(limits.scanBytes))).ok).toBe(true);
  expect(await readPickedScan(tooLarge)).toEqual(refuse('scanTooLarge'));
  expect(tooLarge.read).not.toHaveBeenCalled();
});

test('a file with values changed at random is refused or drawn', () => {
  const small = syntheticScan({ ...kitchenPlan, furniture: kitchenPlan.furniture?.slice(-3) });
  const pieces = JSON.stringify(small).split(/(?<=[[,:])(-?\d[\d.e-]*)/);
  const value = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom('0', '1', '0.001', '3', '999', '1e-300', '-1') },
    { weight: 1, arbitrary: fc.json({ maxDepth: 1 }) },
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat((pieces.length - 3) / 2), value)), (changes) => {
      const changed = [...pieces];
      for (const [index, to] of changes) changed[index * 2 + 1] = to;
      const file = readScanFile(changed.join(''));
      if (file.ok) expect(JSON.stringify(draw(file.value))).not.toMatch(/NaN|null|undefined/);
      else expect(['scanDamaged', 'scanHasNoWalls']).toContain(file.reason);
    }),
    { seed: 1, numRuns: 80 },
  );
});

describe('a version 1 file, which has no floor', () => {
  const areaOf = ({ floors, ...file }: typeof kitchen) => floorArea(scanOf(must(read(file))));

  test('gets the floor inside its walls, wherever the room lies', () => {
    const plan = {
      ...kitchenPlan,
      partitions: [
        [
          [2, 0],
          [2, 3],
        ],
      ] as const,
    };
    fc.assert(
      fc.property(anyMotion, (motion) => {
        expect(areaOf(syntheticScan(plan, motion))).toBeCloseTo(20.72);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('is closed straight across a missing wall', () => {
    const room = syntheticScan(boxPlan(4, 3));
    expect(areaOf({ ...room, walls: room.walls.slice(1) })).toBeCloseTo(12);
    expect(areaOf({ ...room, walls: room.walls.slice(3) })).toBe(0);
  });

  test('has its doors and windows put in their walls by position', () => {
    const unnamed = JSON.parse(text.replace(/,"parentIdentifier":"[^"]*"/g, ''));
    expect(draw(unnamed).shapes).toEqual(draw(kitchen).shapes);
  });
});

describeRealScans('reading real scans', () => {
  test.each([
    ['heyday-five-walls', [5, 1, 0, 0, 2], 7.17],
    ['heyday-living', [7, 2, 0, 0, 7], 30.04],
    ['heyday-open-plan', [22, 7, 0, 0, 20], 54.84],
    ['heyday-partial', [2, 1, 0, 0, 0], 1.59],
    ['lodge-room', [4, 2, 2, 0, 5], 15.37],
  ])('%s', (name, counts, area) => {
    const file = realScan(name);
    const { walls, doors, windows, openings, objects } = file;
    expect([walls, doors, windows, openings, objects].map(({ length }) => length)).toEqual(counts);
    expect(floorArea(scanOf(file))).toBeCloseTo(area);
  });

  test.each(['heyday-open-plan', 'lodge-room'])('the walls of %s alone give its area', (name) => {
    const file = realScan(name);
    expect(floorArea(scanOf({ ...file, floors: [] }))).toBeCloseTo(floorArea(scanOf(file)), 0);
  });
});
