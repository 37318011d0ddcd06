import { must, openStore, testDevice, testPhoto } from '../../platform/test/testDevice';
import { setup } from '../../strings/setup';
import { blankItem, saveItem, saveItems } from '../home/items';
import { storePhoto } from '../home/photos';
import { saveRoom } from '../home/rooms';
import { checklist, findTicks } from './checklist';
import { moveItems } from './severalItems';
import { addPhotoToItem, queuePhoto, unnamedPhotosSetting, unqueuePhoto } from './unnamedPhotos';

const ticked = async (fields) => [...(await findTicks([{ ...blankItem, ...fields }])).keys()];

test.each(checklist)(
  'the item that $id opens ticks it, and nothing else',
  async ({ id, category }) => {
    expect(await ticked({ name: setup.checklist.entries[id].name, category })).toEqual([id]);
  },
);

test.each([
  ['Stopcock', 'water'],
  ['Gas tap', 'gas'],
  ['Consumer unit', 'electric'],
  ['Combi boiler', 'heating'],
  ['Smoke detectors', 'smokeAlarm'],
  ['Paracetamol', 'medicines'],
  ['Torch', 'flashlight'],
  ['Key safe', 'spareKey'],
  ['Wi-Fi password', 'wifi'],
  ['Passports', 'papers'],
  ['Dog food', 'pets'],
  ['Wheelie bins', 'bins'],
])('%s ticks %s', async (name, id) => {
  expect(await ticked({ name })).toEqual([id]);
});

test.each([
  'Water filter',
  'Gas grill',
  'Car key',
  'Alarm clock',
  'Furnace filter',
  'Bin bags',
  'Toilet paper',
])('%s ticks nothing', async (name) => expect(await ticked({ name })).toEqual([]));

test('another name of an item ticks too', async () => {
  expect(await ticked({ name: 'The red thing', alsoCalled: 'tap, stopcock' })).toEqual(['water']);
});

test('unnamed photos survive a restart, and one that is removed is erased', async () => {
  const device = testDevice();
  const store = await openStore(device);
  const photos = [];
  for (const colour of ['red', 'blue']) {
    const photo = must(await storePhoto(store, testPhoto(colour)));
    must(await store.change((edit) => queuePhoto(edit, photo)));
    photos.push(photo);
  }

  const reopened = await openStore(device);
  await reopened.sweepFiles();
  expect(reopened.setting(unnamedPhotosSetting)).toEqual(photos);
  must(await reopened.change((edit) => saveItem(edit, { id: 'a', name: 'Tap' })));
  must(await reopened.change((edit) => addPhotoToItem(edit, photos[0], 'a')));
  must(await reopened.change((edit) => unqueuePhoto(edit, photos[1])));
  expect(reopened.setting(unnamedPhotosSetting)).toEqual([]);
  expect((await device.files.list('photos')).map((name) => name.split('.')[0])).toEqual(
    Array(3).fill(photos[0].id),
  );
});

test('moved together, a thing stays in its box; moved alone, it leaves it', async () => {
  const store = await openStore();
  must(await store.change((edit) => saveRoom(edit, { id: 'loft', name: 'Loft' })));
  const things = [
    { id: 'box', name: 'Box' },
    { id: 'saw', name: 'Saw', containerId: 'box' },
  ];
  must(await store.change((edit) => saveItems(edit, things)));
  must(await store.change((edit) => moveItems(edit, ['saw', 'box'], 'loft')));
  expect(store.home.items.get('saw')).toMatchObject({ roomId: 'loft', containerId: 'box' });
  must(await store.change((edit) => moveItems(edit, ['saw'], null)));
  expect(store.home.items.get('saw')).toMatchObject({ roomId: null, containerId: null });
});
