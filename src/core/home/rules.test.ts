import { must, openStore, testDevice, testPhoto } from '../../platform/test/testDevice';
import { limits } from '../limits';
import { NoSpaceError, ok, refuse } from '../outcome';
import { resumedFields } from './drafts';
import { itemTextLimits, saveItem } from './items';
import { storePhoto } from './photos';
import { savePin } from './pins';
import { deleteExpired, deleteItems, deleteRoom, putBack } from './recentlyDeleted';
import { moveRoom, roomsInOrder, saveRoom } from './rooms';
import { photoPath } from './storedFiles';

const day = 24 * 60 * 60 * 1000;

/** Passports in the safe in the study, both pinned on the study's photo; and an empty hall. */
async function study() {
  const device = testDevice();
  const store = await openStore(device);
  const run = (rule, ...args) => store.change((edit) => rule(edit, ...args));
  const photo = must(await storePhoto(store, testPhoto()));
  must(await run(saveRoom, { id: 'study', name: 'Study', photos: [photo] }));
  must(await run(saveRoom, { id: 'hall', name: 'Hall' }));
  must(await run(saveItem, { id: 'safe', name: 'Safe', roomId: 'study' }));
  must(await run(saveItem, { id: 'passports', name: 'Passports', containerId: 'safe' }));
  for (const itemId of ['safe', 'passports']) {
    const spot = { viewId: photo.id, x: 0.1 + 0.2, y: 1 / 3, z: null, label: '' };
    must(await run(savePin, { id: `pin-${itemId}`, roomId: 'study', itemId, ...spot }));
  }
  return { device, store, run, photo, item: (id) => store.home.items.get(id) };
}

test('a pin is on exactly the same spot after a restart', async () => {
  const { device, store } = await study();
  expect((await openStore(device)).home.pins).toEqual(store.home.pins);
});

test('a container takes its contents along, and their pins stay behind', async () => {
  const { store, run, item } = await study();
  must(await run(saveItem, { id: 'safe', roomId: 'hall' }));
  expect(item('passports')).toMatchObject({ roomId: 'hall', containerId: 'safe' });
  expect(store.home.pins.size).toBe(0);
});

test('an item moved to another room leaves its container', async () => {
  const { run, item } = await study();
  must(await run(saveItem, { id: 'passports', roomId: 'hall' }));
  expect(item('passports')).toMatchObject({ roomId: 'hall', containerId: null });
});

test('nothing can be kept inside itself', async () => {
  const { run } = await study();
  for (const containerId of ['safe', 'passports']) {
    expect(await run(saveItem, { id: 'safe', containerId })).toEqual(refuse('containerLoop'));
  }
});

test('deleting a container keeps its contents, and putting it back refills it', async () => {
  const { store, run, item } = await study();
  const before = store.home;
  must(await run(deleteItems, ['safe']));
  expect(item('passports')).toMatchObject({ roomId: 'study', containerId: null });
  expect([...store.home.pins.keys()]).toEqual(['pin-passports']);

  must(await run(putBack, 'safe'));
  expect([store.home.items, store.home.pins]).toEqual([before.items, before.pins]);
});

test('a room deleted with its items returns with them and their pins', async () => {
  const { store, run } = await study();
  const { rooms, items, pins } = store.home;
  must(await run(deleteRoom, 'study', 'delete'));
  expect([store.home.items.size, store.home.pins.size]).toEqual([0, 0]);
  must(await run(putBack, 'study'));
  expect(store.home).toMatchObject({ rooms, items, pins });
});

test('after "Move items" the pins are gone for good', async () => {
  const { store, run, item } = await study();
  must(await run(deleteRoom, 'study', 'move'));
  must(await run(putBack, 'study'));
  expect([item('safe').roomId, item('passports').roomId]).toEqual([null, null]);
  expect(store.home.pins.size).toBe(0);
});

test('deleted things keep their photos for 30 days', async () => {
  const { device, store, run, photo } = await study();
  const isThere = async () => (await device.files.size(photoPath(photo.id, 'full'))) !== null;
  must(await run(deleteRoom, 'study', 'delete'));
  device.world.advance(30 * day - 1000);
  must(await run(deleteExpired));
  expect([store.home.deleted.size, await isThere()]).toEqual([1, true]);
  device.world.advance(1000);
  must(await run(deleteExpired));
  expect([store.home.deleted.size, await isThere()]).toEqual([0, false]);
});

test('rooms are reordered, and two cannot share a name', async () => {
  const { store, run } = await study();
  must(await run(moveRoom, 'hall', -1));
  must(await run(moveRoom, 'hall', -1));
  expect(roomsInOrder(store.home).map(({ name }) => name)).toEqual(['Hall', 'Study']);
  expect(await run(saveRoom, { id: 'new', name: ' HALL' })).toEqual(refuse('roomNameTaken'));
});

test.each(Object.entries(itemTextLimits))(
  '%s takes %i characters, and no more',
  async (field, limit) => {
    const store = await openStore();
    const save = (text) =>
      store.change((edit) => saveItem(edit, { id: 'a', name: 'a', [field]: text }));
    expect(await save('🔑'.repeat(limit))).toEqual(ok());
    expect(await save('a'.repeat(limit + 1))).toEqual(refuse('textTooLong'));
  },
);

test('a picture over a limit is refused before it is decoded', async () => {
  const store = await openStore();
  const tried = async (byteSize, width) => {
    const picked = testPhoto();
    const encode = jest.fn(picked.encode);
    const measure = async () => ({ width, height: 10_000 });
    const stored = await storePhoto(store, { ...picked, byteSize, measure, encode });
    return [stored.reason, encode.mock.calls.length];
  };
  expect(await tried(limits.photoBytes, 10_000)).toEqual([undefined, 1]);
  expect(await tried(limits.photoBytes + 1, 10_000)).toEqual(['photoTooLarge', 0]);
  expect(await tried(1, 10_001)).toEqual(['photoTooLarge', 0]);
});

test('a disk that fills part-way through a photo leaves none of it', async () => {
  const device = testDevice();
  const store = await openStore(device);
  device.world.beforeWrite = (what) => {
    if (/^write .*thumbnail/.test(what)) throw new NoSpaceError();
  };
  expect(await storePhoto(store, testPhoto())).toEqual(refuse('noSpaceForPhoto'));
  expect(await device.files.list('photos')).toEqual([]);
});

test('what an excluded room held stays out of the guide when the room is deleted', async () => {
  const { run, item } = await study();
  must(await run(saveRoom, { id: 'study', inGuide: false }));
  must(await run(deleteItems, ['passports']));
  must(await run(deleteRoom, 'study', 'move'));
  must(await run(putBack, 'passports'));
  expect([item('safe').inGuide, item('passports').inGuide]).toEqual([false, false]);
});

test('a resumed draft keeps the photos that its item gained meanwhile', () => {
  const [old, lost, drafted, gained] = ['old', 'lost', 'drafted', 'gained'].map((id) => ({ id }));
  const home = { items: new Map([['a', { photos: [gained, old] }]]) };
  const draft = {
    itemId: 'a',
    fields: { photos: [old, lost, drafted] },
    photoIdsThen: ['old', 'lost'],
  };
  expect(resumedFields(home, draft).photos).toEqual([gained, old, drafted]);
});
