import fc from 'fast-check';
import { must, openStore, testDevice, testPhoto } from '../../platform/test/testDevice';
import { saveItems } from '../home/items';
import { storePhoto } from '../home/photos';
import { savePin } from '../home/pins';
import { containersOf } from '../home/places';
import { deleteItems, deleteRoom, putBack } from '../home/recentlyDeleted';
import { saveRoom } from '../home/rooms';
import type { Rule } from '../home/store';
import { photoPath } from '../home/storedFiles';
import { NoSpaceError, ok } from '../outcome';
import { hideCodesInEarlierPlaces } from './earlierPlaces';
import { getItemBack, lendItem } from './loans';
import { markChecked, setFavourite } from './marks';
import { moveItem, type Move } from './move';
import { saveReminder } from './reminders';
import { stopsToCheck } from './walkThrough';

const day = 24 * 60 * 60 * 1000;

/** Passports in a safe in the study, each with a pin, beside a ladder. */
async function study() {
  const device = testDevice();
  const store = await openStore(device);
  const run = async (rule: Rule<void, string>) => must(await store.change(rule));
  const photo = async () => must(await storePhoto(store, testPhoto()));
  const [view, wide, serial] = [await photo(), await photo(), await photo()];
  await run((edit) => {
    saveRoom(edit, { id: 'study', name: 'Study', photos: [view] });
    saveRoom(edit, { id: 'attic', name: 'Attic' });
    const roomId = 'study';
    saveItems(edit, [
      { id: 'safe', name: 'Safe', roomId, whereText: 'Behind the desk', photos: [wide, serial] },
      { id: 'passports', name: 'Passports', containerId: 'safe', whereText: 'Top shelf' },
      { id: 'ladder', name: 'Ladder', roomId, whereText: 'By the door' },
    ]);
    for (const id of ['safe', 'passports', 'ladder']) {
      must(
        savePin(edit, { id, itemId: id, roomId, viewId: view.id, x: 0, y: 0, z: null, label: '' }),
      );
    }
    return ok();
  });
  device.world.advance(day);
  const nowhere = { whereText: '', containerId: null, newPhotos: [], removedPhotoIds: [] };
  const move = (id: string, to: Partial<Move>) =>
    store.change((edit) => moveItem(edit, id, { ...nowhere, roomId: 'study', ...to }));
  const item = (id: string) => store.home.items.get(id)!;
  return { device, store, run, photo, move, item, wide, serial };
}

test('a move keeps the old place, and drops the pins of the thing and its contents', async () => {
  const { store, move, item } = await study();
  must(await move('safe', { whereText: 'Under the window' }));

  const until = '2027-01-07T12:00:00.000Z';
  expect(item('safe')).toMatchObject({
    whereText: 'Under the window',
    checkedAt: until,
    earlierPlaces: [{ whereText: 'Behind the desk', roomName: 'Study', until }],
  });
  expect([...store.home.pins.keys()]).toEqual(['ladder']);
});

test('contents go along to another room, and one taken out remembers its container', async () => {
  const { move, item } = await study();
  must(await move('safe', { roomId: 'attic' }));
  expect(item('safe').whereText).toBe('');
  expect(item('passports')).toMatchObject({ roomId: 'attic', whereText: 'Top shelf' });

  must(await move('passports', { roomId: 'attic' }));
  expect(item('passports')).toMatchObject({
    containerId: null,
    earlierPlaces: [{ whereText: 'Top shelf', containerName: 'Safe', roomName: 'Attic' }],
  });
});

test('a room that was all that was known is an earlier place only once it is left', async () => {
  const { move, item } = await study();
  must(await move('ladder', { roomId: 'attic' }));
  must(await move('ladder', { roomId: 'study' }));
  must(await move('ladder', { whereText: 'Behind the sofa' }));
  expect(item('ladder').earlierPlaces.map(({ roomName }) => roomName)).toEqual(['Attic', 'Study']);
});

test('only the photos that were given up are erased, and the new one comes first', async () => {
  const { device, move, item, photo, wide, serial } = await study();
  const fresh = await photo();
  must(await move('safe', { newPhotos: [fresh], removedPhotoIds: [wide.id] }));
  expect(item('safe').photos).toEqual([fresh, serial]);
  expect(await device.files.size(photoPath(wide.id, 'full'))).toBeNull();
  expect(await device.files.size(photoPath(serial.id, 'full'))).toBeGreaterThan(0);
});

test('a move that is refused or cannot be written changes nothing', async () => {
  const { device, store, move, wide } = await study();
  const before = store.home;
  const reasonOf = async (to: Partial<Move>) => {
    const moved = await move('safe', to);
    return moved.ok || moved.reason;
  };
  expect(await reasonOf({ whereText: ' ' })).toBe('placeMissing');
  expect(await reasonOf({ containerId: 'passports' })).toBe('containerLoop');
  expect(await reasonOf({ whereText: 'x'.repeat(501) })).toBe('textTooLong');
  expect(await reasonOf({ newPhotos: Array(4).fill(wide) })).toBe('tooManyPhotos');
  device.world.beforeWrite = () => {
    throw new NoSpaceError();
  };
  expect(await reasonOf({ whereText: 'Shed', removedPhotoIds: [wide.id] })).toBe('noSpace');
  expect(store.home).toBe(before);
});

test('no run of moves makes a loop or parts a thing from its container', async () => {
  const { store, move } = await study();
  const id = fc.constantFrom('safe', 'passports', 'ladder');
  const step = fc.tuple(id, fc.option(id), fc.constantFrom('study', 'attic', null));
  for (const [itemId, containerId, roomId] of fc.sample(step, { seed: 9, numRuns: 150 })) {
    const moved = await move(itemId, { whereText: 'There', containerId, roomId });
    if (moved.ok) expect(store.home.items.get(itemId)!.containerId).toBe(containerId);
    for (const item of store.home.items.values()) {
      for (const outer of containersOf(store.home, item)) expect(outer.roomId).toBe(item.roomId);
    }
  }
});

test('a loan keeps the usual place, and becomes an earlier place when it ends', async () => {
  const { store, run, move, item } = await study();
  await run((edit) => lendItem(edit, 'ladder', 'Sam'));
  await run((edit) => lendItem(edit, 'ladder', ' Sam '));
  await run((edit) => lendItem(edit, 'ladder', 'Priya'));
  await run((edit) => getItemBack(edit, 'ladder'));
  await run((edit) => getItemBack(edit, 'ladder'));
  expect(item('ladder')).toMatchObject({ lentTo: '', whereText: 'By the door' });
  expect(store.home.pins.has('ladder')).toBe(true);

  await run((edit) => lendItem(edit, 'ladder', 'Lee'));
  must(await move('ladder', { whereText: 'On the hooks' }));
  expect(item('ladder').lentTo).toBe('');
  expect(item('ladder').earlierPlaces.map((was) => was.lentTo || was.whereText)).toEqual([
    'Lee',
    'By the door',
    'Priya',
    'Sam',
  ]);
});

test('a code is taken out of every earlier place, and other numbers stay', async () => {
  const { run, move, item } = await study();
  for (const whereText of ['Box 44712, PIN 4471', 'password: a.b(c)* shelf 12', 'Shed']) {
    must(await move('ladder', { whereText }));
  }
  await run((edit) => ok(hideCodesInEarlierPlaces(edit, 'ladder', ['4471', 'a.b(c)*', '12'])));
  expect(item('ladder').earlierPlaces.map((was) => was.whereText)).toEqual([
    'password: … shelf 12',
    'Box 44712, PIN …',
    'By the door',
  ]);
});

test('a check or a favourite is not an edit, and a seventh favourite is refused', async () => {
  const { store, run, item } = await study();
  const { updatedAt } = item('safe');
  await run((edit) => markChecked(edit, 'safe'));
  await run((edit) => setFavourite(edit, 'safe', true));
  expect(item('safe')).toMatchObject({ updatedAt, favourite: true });

  await run((edit) =>
    saveItems(
      edit,
      [...'abcde'].map((id) => ({ id, name: id, favourite: true })),
    ),
  );
  await run((edit) => setFavourite(edit, 'safe', true));
  expect(await store.change((edit) => setFavourite(edit, 'ladder', true))).toEqual({
    ok: false,
    reason: 'tooManyFavourites',
  });
});

test('the walk-through has what nobody has seen for a year, room by room', async () => {
  const { device, store, run, move } = await study();
  const stops = () =>
    stopsToCheck(store.home, device.clock.now()).map(({ room, items }) => [
      room?.name,
      ...items.map(({ name }) => name),
    ]);
  must(await move('ladder', { whereText: 'Outside', roomId: null }));
  device.world.advance(363 * day);
  expect(stops()).toEqual([]);

  await run((edit) => markChecked(edit, 'passports'));
  await run((edit) => saveItems(edit, [{ id: 'safe', note: 'Edited from the sofa' }]));
  device.world.advance(2 * day);
  expect(stops()).toEqual([
    ['Study', 'Safe'],
    [undefined, 'Ladder'],
  ]);
});

test('all of it survives a restart and Recently deleted', async () => {
  const { device, store, run, move } = await study();
  must(await move('safe', { whereText: 'Under the window' }));
  await run((edit) => lendItem(edit, 'safe', 'Sam'));
  await run((edit) => setFavourite(edit, 'safe', true));
  const yearly = {
    task: 'New battery',
    every: 1,
    unit: 'year',
    firstDue: 'afterInterval',
  } as const;
  await run((edit) => saveReminder(edit, 'safe', yearly));
  const { items } = store.home;

  await run((edit) => deleteItems(edit, ['safe']));
  expect(store.home.items.get('passports')).toMatchObject({ roomId: 'study', containerId: null });
  await run((edit) => putBack(edit, 'safe'));
  expect(store.home.items).toEqual(items);

  await run((edit) => deleteRoom(edit, 'study', 'delete'));
  const restarted = await openStore(device);
  must(await restarted.change((edit) => putBack(edit, 'study')));
  expect(restarted.home.items).toEqual(items);
});
