import fc from 'fast-check';
import { must, openStore, testDevice } from '../../platform/test/testDevice';
import {
  anyMotion,
  boxPlan,
  describeRealScans,
  realScan,
  rescanned,
} from '../../platform/test/testScans';
import { saveItem } from '../home/items';
import { deleteItems, putBack } from '../home/recentlyDeleted';
import { placePin, spotOf, viewsOf } from '../home/roomViews';
import { NoSpaceError, refuse } from '../outcome';
import { addScan } from './addScan';
import { alignScans } from './align';
import { endsOf } from './elements';
import { carried } from './motion';
import { scanOf, type ScanFile } from './readScan';
import { kitchenPlan, syntheticScan, type RoomPlan } from './syntheticScan';
import { distance } from './vectors';

const kitchen = syntheticScan(kitchenPlan);
const elsewhere = { turn: 2, x: 3, y: -1.3, z: -4 };
const door = { kind: 'door', wall: 0, at: 0.7, width: 0.8 } as const;
const sofaAt = (z: number) =>
  [{ kind: 'sofa', at: [2, z], size: [2, 0.8, 0.9], faces: 'south' }] as const;

function checkPinsLand(file: ScanFile, numRuns: number, change = (again: ScanFile) => again) {
  const before = scanOf(file);
  fc.assert(
    fc.property(anyMotion, fc.nat(), (motion, seed) => {
      const found = must(alignScans(before, scanOf(change(rescanned(file, motion, 0.03, seed)))));
      for (const spot of before.walls.flatMap(endsOf)) {
        expect(distance(carried(found, spot), carried(motion, spot))).toBeLessThan(0.1);
      }
    }),
    { seed: 1, numRuns },
  );
}

describe('after a rescan that is moved, turned and noisy, pins land within 10 cm', () => {
  test('in a furnished room', () => checkPinsLand(kitchen, 15));
  test('in a square room with one door', () =>
    checkPinsLand(syntheticScan(boxPlan(4, 4, { gaps: [door] })), 15));
  test('in a bare L-shaped room', () =>
    checkPinsLand(syntheticScan({ corners: kitchenPlan.corners }), 10));
  test('with the furniture gone and a wall missed', () =>
    checkPinsLand(kitchen, 15, (again) => ({
      ...again,
      objects: [],
      walls: again.walls.slice(1),
    })));
});

describeRealScans('rescanning real scans', () => {
  test.each(['heyday-five-walls', 'heyday-living', 'heyday-open-plan', 'lodge-room'])(
    '%s',
    (name) => checkPinsLand(realScan(name), 5),
  );
});

test.each<[string, RoomPlan, RoomPlan, string]>([
  ['a bare square room', boxPlan(4, 4), boxPlan(4, 4), 'ambiguous'],
  ['a bare oblong room', boxPlan(5, 3), boxPlan(5, 3), 'ambiguous'],
  [
    'a room told apart only by a sofa, which moved',
    boxPlan(4, 4, { furniture: sofaAt(0.5) }),
    boxPlan(4, 4, { furniture: sofaAt(3.5) }),
    'ambiguous',
  ],
  ['another room', kitchenPlan, boxPlan(3, 2.5, { gaps: [door] }), 'poorFit'],
  [
    'a room of the same size with its door elsewhere',
    boxPlan(5, 3, { gaps: [door] }),
    boxPlan(5, 3, { gaps: [{ ...door, at: 2.5 }] }),
    'poorFit',
  ],
])('never guesses in %s', (_, before, after, reason) => {
  fc.assert(
    fc.property(anyMotion, fc.nat(), (motion, seed) => {
      const again = scanOf(rescanned(syntheticScan(after), motion, 0.03, seed));
      expect(alignScans(scanOf(syntheticScan(before)), again)).toEqual(refuse(reason));
    }),
    { seed: 1, numRuns: 6 },
  );
});

test('never guesses when each scan missed a different wall of a bare room', () => {
  const room = syntheticScan(boxPlan(5, 3));
  const without = (missed: number) => ({
    ...room,
    walls: room.walls.filter((_, index) => index !== missed),
  });
  expect(alignScans(scanOf(without(1)), scanOf(rescanned(without(3), elsewhere)))).toEqual(
    refuse('ambiguous'),
  );
});

test('never guesses from parallel walls, along which a scan could slide', () => {
  const hall = syntheticScan(boxPlan(6, 1.5, { gaps: [door] }));
  const sides = { ...hall, walls: [hall.walls[0]!, hall.walls[2]!] };
  expect(alignScans(scanOf(sides), scanOf(rescanned(sides, elsewhere)))).toEqual(
    refuse('ambiguous'),
  );
});

describe('scanning a room again', () => {
  const spot = { x: 1, y: 0.4, z: 0 };

  async function roomWithPins(file: ScanFile) {
    const device = testDevice();
    const store = await openStore(device);
    must(await addScan(store, { id: 'room', name: 'Kitchen' }, { file }));
    const room = () => store.home.rooms.get('room')!;
    const pin = (id: string) =>
      store.change((edit) => {
        must(saveItem(edit, { id, name: id }));
        return placePin(edit, {
          id,
          itemId: id,
          roomId: 'room',
          viewId: room().scans[0]!.id,
          label: '',
          ...spot,
        });
      });
    must(await pin('valve'));
    must(await pin('key'));
    must(await store.change((edit) => deleteItems(edit, ['key'])));
    return { device, store, room, pin, files: () => device.files.list('scans') };
  }

  test('carries pins over, also those in Recently deleted, and drops the old scan', async () => {
    const { device, store, room, files } = await roomWithPins(kitchen);
    await device.files.write('cache/room.usdz', new Uint8Array(4));
    const again = { file: rescanned(kitchen, elsewhere), modelPath: 'cache/room.usdz' };
    expect(must(await addScan(store, { id: 'room' }, again))).toEqual({
      carriedPins: 1,
      waitingPins: 0,
    });
    must(await store.change((edit) => putBack(edit, 'key')));

    const { id } = room().scans[0]!;
    expect((await files()).sort()).toEqual([`${id}.json`, `${id}.usdz`]);
    for (const pinId of ['valve', 'key']) {
      expect(distance(spotOf(store.home.pins.get(pinId)!), carried(elsewhere, spot))).toBeLessThan(
        0.01,
      );
    }
  });

  test('keeps the old scan until its pins are placed again, when it cannot be sure', async () => {
    const square = syntheticScan(boxPlan(4, 4));
    const { store, room, pin, files } = await roomWithPins(square);
    const before = store.home.pins.get('valve');
    const added = await addScan(store, { id: 'room' }, { file: rescanned(square, elsewhere) });
    const kinds = () => viewsOf(room(), [...store.home.pins.values()]).map(({ kind }) => kind);
    expect(must(added)).toEqual({ carriedPins: 0, waitingPins: 1 });
    expect(store.home.pins.get('valve')).toBe(before);

    must(await pin('valve'));
    expect(kinds()).toEqual(['scan']);
    must(await store.change((edit) => putBack(edit, 'key')));
    expect(kinds()).toEqual(['scan', 'oldScan']);
    must(await pin('key'));
    expect(await files()).toHaveLength(1);
  });

  test.each(['write scans/', 'commit'])(
    'changes nothing if the disk fills at "%s"',
    async (step) => {
      const { device, store, files } = await roomWithPins(kitchen);
      const [home, stored] = [store.home, await files()];
      device.world.beforeWrite = (what) => {
        if (what.startsWith(step)) throw new NoSpaceError();
      };
      expect(await addScan(store, { id: 'room' }, { file: kitchen })).toEqual(refuse('noSpace'));
      expect(store.home).toBe(home);
      expect(await files()).toEqual(stored);
    },
  );
});
