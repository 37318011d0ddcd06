import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { codesOf, importInto, passOf, planOf } from '../../platform/test/lists';
import { must, openStore, testDevice } from '../../platform/test/testDevice';
import { choosePin } from '../codes/gate';
import { saveItem } from '../home/items';
import { limits } from '../limits';
import { NoSpaceError, refuse } from '../outcome';
import { importList } from './importList';
import { forgetOldImport, lastImportSetting } from './lastImport';
import { undoImport } from './undoImport';

const list = `Item,Room,Where,Note,PIN
Key safe,Porch,By the mat,,0042
Smoke alarm,Hall,Ceiling,,
Smoke alarm,Hall,Ceiling,,
Saw,Shed,Rack,Sharp,`;

const named = (store, name) => [...store.home.items.values()].find((item) => item.name === name);
const contents = ({ home }) => [home.items, home.rooms, home.pins, home.deleted];

async function imported(content = list) {
  const device = testDevice();
  const store = await openStore(device);
  await importInto(store, content);
  device.world.advance(1000);
  return { device, store };
}

test('a list becomes rooms, items with a guessed category, and sealed codes', async () => {
  const { device, store } = await imported();
  expect([store.home.items.size, store.home.rooms.size]).toEqual([4, 3]);
  expect(named(store, 'Smoke alarm').category).toBe('safety');
  expect([...(await codesOf(store)).values()]).toEqual(['0042']);
  expect(Buffer.from((await device.world.database).toFile()).includes('"0042"')).toBe(false);
});

test('importing it again changes nothing, even after the items were edited', async () => {
  const { store } = await imported();
  must(
    await store.change((edit) =>
      saveItem(edit, { id: named(store, 'Saw').id, name: 'Bow saw', roomId: null }),
    ),
  );
  const before = store.home;
  expect(await importInto(store, list)).toEqual({ added: 0, changed: 0 });
  expect(store.home).toBe(before);
});

test('without an id, a row adds to an item but never overwrites its place or note', async () => {
  const { store } = await imported();
  const later = 'Item,Room,Where,Note\nSAW,shed,,Oil it\nKey safe,Porch,On the wall,';
  expect((await planOf(store, later)).problems).toMatchObject([{ kind: 'mayBeDouble', row: 3 }]);
  expect(await importInto(store, later)).toEqual({ added: 1, changed: 1 });
  expect(named(store, 'Saw')).toMatchObject({ whereText: 'Rack', note: 'Sharp\nOil it' });
  expect(await importInto(store, later)).toEqual({ added: 0, changed: 0 });
});

test('with Homebox’s id, a row renames and moves its item, and can name its container', async () => {
  const headings = 'HB.import_ref,HB.parent_import_ref,HB.name,HB.location\n';
  const { store } = await imported(`${headings}a,,Saw,Shed`);
  expect(await importInto(store, `${headings}a,b,Bow saw,Loft\nb,,Chest,Loft`)).toEqual({
    added: 1,
    changed: 1,
  });
  expect(named(store, 'Bow saw').containerId).toBe(named(store, 'Chest').id);
});

test('loops, unknown containers and a seventh favourite are named, and the rest comes in', async () => {
  const rows = ['A,B', 'B,A', 'C,Nothing', 'D,', 'E,', 'F,', 'G,'].map((row) => `${row},yes`);
  const content = ['Item,Kept in,Favourite', ...rows].join('\n');
  const store = await openStore();
  expect((await planOf(store, content)).problems.map(({ kind, row }) => `${kind} ${row}`)).toEqual([
    'containerNotFound 3',
    'containerNotFound 4',
    'tooManyFavourites 8',
  ]);
  expect((await importInto(store, content)).added).toBe(7);
  expect(named(store, 'C').note).toBe('Kept in: Nothing');
});

test.each(['commit', 'write kept'])('a failed %s leaves nothing behind', async (failing) => {
  const { device, store } = await imported('Item\nTorch');
  const before = contents(store);
  const keptFiles = await device.files.list('kept');
  const plan = await planOf(store, 'Item,Room\nSaw,Shed');
  device.world.beforeWrite = (what) => {
    if (what.startsWith(failing)) throw new NoSpaceError();
  };
  expect(await importList(store, plan)).toEqual(refuse('noSpace'));
  expect(contents(await openStore(device))).toEqual(before);
  expect(await device.files.list('kept')).toEqual(keptFiles);
});

test('a double tap imports once', async () => {
  const store = await openStore();
  const plan = await planOf(store, 'Item\nSaw');
  const [, second] = await Promise.all([importList(store, plan), importList(store, plan)]);
  expect([second, store.home.items.size]).toEqual([refuse('homeChanged'), 1]);
});

test.each([
  ['tooManyItems', limits.items, (n) => `${n}x,,other`],
  ['tooManyRooms', limits.rooms, (n) => `Box,Room ${n},other`],
])('%s starts one past the limit', async (reason, limit, row) => {
  const store = await openStore();
  const rows = (length) =>
    `Item,Room,Category\n${Array.from({ length }, (_, n) => row(n)).join('\n')}`;
  expect((await planOf(store, rows(limit))).obstacle).toBeNull();
  expect(await importList(store, await planOf(store, rows(limit + 1)))).toEqual(refuse(reason));
});

describe('codes', () => {
  test('a first one needs a gate to exist', async () => {
    const store = await openStore(testDevice({ screenLock: null }));
    const plan = await planOf(store, list);
    expect(await importList(store, plan)).toEqual(refuse('gateClosed'));
    must(await choosePin(store, '2468'));
    expect(must(await importList(store, plan)).added).toBe(4);
  });

  test('a stored one is replaced only with a pass', async () => {
    const { store } = await imported();
    const plan = await planOf(store, list.replace('0042', '0099'));
    expect(await importList(store, plan)).toEqual(refuse('gateClosed'));
    must(await importList(store, plan, { pass: await passOf(store) }));
    expect([...(await codesOf(store)).values()]).toEqual(['0099']);
  });

  test.each(['Item,Room,Note\nKey safe,Porch,Grey', 'Item,Room,Note,PIN\nKey safe,Porch,Grey,'])(
    'an absent or empty column erases none',
    async (content) => {
      const { store } = await imported();
      expect(await importInto(store, content)).toEqual({ added: 0, changed: 1 });
      expect([...(await codesOf(store)).values()]).toEqual(['0042']);
    },
  );
});

describe('undo', () => {
  test('after a restart puts everything back, behind the gate, from a record with no plain code', async () => {
    const { device, store } = await imported(list.replace('0042', 'old secret'));
    const before = contents(store);
    await importInto(
      store,
      'Item,Room,Note,PIN\nKey safe,Porch,Grey,new secret\nSaw,Shed,,x secret\nOars,Boat,,y secret',
    );
    const kept = join(device.world.folder, 'kept');
    expect(readdirSync(kept).map((name) => readFileSync(join(kept, name), 'utf8'))).toEqual([
      expect.not.stringContaining(' secret'),
    ]);

    const reopened = await openStore(device);
    await reopened.sweepFiles();
    expect(await undoImport(reopened)).toEqual(refuse('gateClosed'));
    expect(must(await undoImport(reopened, await passOf(reopened)))).toEqual({ kept: 0 });
    expect(contents(reopened)).toEqual(before);
    expect([...(await codesOf(reopened)).values()]).toEqual(['old secret']);
    expect([(await reopened.readCodes()).length, readdirSync(kept)]).toEqual([1, []]);
    expect(await undoImport(reopened)).toEqual(refuse('nothingToUndo'));
  });

  test('leaves what was changed since, with its room and its container', async () => {
    const { store } = await imported();
    must(
      await store.change((edit) =>
        saveItem(edit, { id: 'own', name: 'Key', containerId: named(store, 'Key safe').id }),
      ),
    );
    must(
      await store.change((edit) => saveItem(edit, { id: named(store, 'Saw').id, note: 'Mine' })),
    );
    expect(must(await undoImport(store))).toEqual({ kept: 2 });
    expect([...store.home.items.values()].map(({ name }) => name)).toEqual([
      'Key safe',
      'Saw',
      'Key',
    ]);
    expect([...store.home.rooms.values()].map(({ name }) => name)).toEqual(['Porch', 'Shed']);
  });

  test('is offered for 30 days', async () => {
    const { device, store } = await imported();
    device.world.advance(29 * 86_400_000);
    await forgetOldImport(store);
    expect(store.setting(lastImportSetting)).toMatchObject({ added: 4 });
    device.world.advance(86_400_000);
    await forgetOldImport(store);
    expect(await device.files.list('kept')).toEqual([]);
  });
});
