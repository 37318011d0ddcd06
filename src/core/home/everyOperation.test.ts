// Long random runs of every operation, with failing writes, crashes and restarts.
import fc from 'fast-check';
import { operations, type Model, type Run } from '../../platform/test/operations';
import { openStore, testDevice } from '../../platform/test/testDevice';
import { revealCodes } from '../codes/codes';
import { passScreenLock } from '../codes/gate';
import { homeSecret } from '../codes/keyring';
import { confirmedSecretSetting } from '../codes/recovery';
import { NoSpaceError, valueOf } from '../outcome';
import { saveItem } from './items';
import { containersOf, pinHasPlace } from './places';
import { fileIdOf, fileIdsIn, storedFolders } from './storedFiles';

async function modelOf({ store, pass }: Run): Promise<Model> {
  const { items, rooms, deleted } = store.home;
  const sealed = await store.readCodes();
  const codes = valueOf(
    await revealCodes(
      store,
      pass,
      sealed.map(({ itemId }) => itemId),
    ),
  );
  const described = (someItems, someRooms) => ({
    things: Object.fromEntries(
      [...someItems].map(({ id, name, whereText, photos, hasCode }) => {
        const code = codes.get(id);
        expect(hasCode).toBe(codes.delete(id));
        return [id, { name, whereText, code, photoIds: photos.map((photo) => photo.id) }];
      }),
    ),
    rooms: Object.fromEntries([...someRooms].map(({ id, name }) => [id, name])),
  });
  const entries = [...deleted.values()].map(({ id, items, room }) => [
    id,
    described(items, room ? [room] : []),
  ]);
  const model = {
    ...described(items.values(), rooms.values()),
    deleted: Object.fromEntries(entries),
  };
  expect({ codesOfNoItem: codes.size }).toEqual({ codesOfNoItem: 0 });
  return model;
}

async function storedFileIds({ device }: Run) {
  const names = await Promise.all(storedFolders.map((folder) => device.files.list(folder)));
  return names.flat().map(fileIdOf);
}

async function expectNothingDangling(run: Run) {
  const { home } = run.store;
  expect([...home.pins.values()].filter((pin) => !pinHasPlace(home, pin))).toEqual([]);
  for (const item of home.items.values()) {
    for (const { roomId } of containersOf(home, item)) expect(roomId).toBe(item.roomId);
  }
  const stored = await storedFileIds(run);
  expect([...fileIdsIn(home)].filter((id) => !stored.includes(id))).toEqual([]);
  for (const { id } of [...home.items.values(), ...home.rooms.values()].flatMap(
    ({ photos }) => photos,
  )) {
    expect(stored.filter((each) => each === id)).toHaveLength(3);
  }
}

async function restart(run: Run) {
  const before = run.store.home;
  run.store = await openStore(run.device);
  expect(run.store.home).toEqual(before);
  await run.store.sweepFiles();
  expect(new Set(await storedFileIds(run))).toEqual(fileIdsIn(run.store.home));
}

async function start(pick: Run['pick']): Promise<Run> {
  const device = testDevice();
  const store = await openStore(device);
  valueOf(await store.set(confirmedSecretSetting, valueOf(await homeSecret(store)).id));
  valueOf(await store.change((edit) => saveItem(edit, { id: 'first', name: 'First' })));
  const model = {
    things: { first: { name: 'First', whereText: '', photoIds: [] } },
    rooms: {},
    deleted: {},
  };
  const pass = valueOf(await passScreenLock(store, ''));
  let count = 0;
  const fresh = () => `Word${count++}`;
  return { device, store, pass, model, pick, fresh, backups: [], replacedModels: new Map() };
}

const names = Object.keys(operations);
const building = ['addItem', 'addItem', 'addItem', 'saveRoom', 'pin', 'pin', 'move', 'putBack'];
const steps = 300;

test.each([1, 2, 3])('nothing saved is lost and nothing dangles, with seed %i', async (seed) => {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: steps * 20 });
  const pick: Run['pick'] = (values) => {
    const all = [...values];
    return all[numbers.pop()! % all.length];
  };
  const run = await start(pick);
  const succeeded = new Set<string>();

  for (let step = 0; step < steps; step++) {
    const name = pick([...names, ...building]);
    const fault = pick(['none', 'none', 'none', 'none', 'oneWrite', 'crash']);
    let writesLeft = pick([0, 0, 1, 2, 3, 5]);
    run.device.world.beforeWrite = () => {
      const left = writesLeft--;
      if (fault === 'oneWrite' && left === 0) throw new NoSpaceError();
      if (fault === 'crash' && left <= 0) throw new Error('The app has stopped.');
    };
    const before = run.model;
    run.model = structuredClone(before);
    if ((await operations[name](run)).ok) succeeded.add(name);
    else run.model = before;
    run.device.world.beforeWrite = () => {};
    run.device.world.advance(1000);

    if (fault === 'crash') await restart(run);
    expect({ step, name, ...(await modelOf(run)) }).toEqual({ step, name, ...run.model });
    await expectNothingDangling(run);
  }
  await restart(run);
  expect(names.filter((name) => !succeeded.has(name))).toEqual([]);
});
