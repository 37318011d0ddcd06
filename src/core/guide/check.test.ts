import { addItem, addRoom, makeGuide, photo } from '../../platform/test/guideHome';
import { must, openStore } from '../../platform/test/testDevice';
import { saveItem } from '../home/items';
import { deleteItems } from '../home/recentlyDeleted';
import type { HomeStore } from '../home/store';
import { checkGuide, fixPoint } from './check';
import { omissionsIn, putBack } from './choices';
import { changesSince, recordOfGuide } from './lastGuide';
import { maskCodes } from './maskCodes';

async function kinds(store: HomeStore, includeCodes = false) {
  const points = await checkGuide(store.home, includeCodes);
  return points.map((point) =>
    'utility' in point ? `${point.kind} ${point.utility}` : point.kind,
  );
}

test('each point has a fix that changes the paper and clears the point', async () => {
  const store = await openStore();
  await addRoom(store, 'Cellar', { inGuide: false });
  await addItem(store, 'Wine', { roomId: 'Cellar' });
  await addItem(store, 'Cupboard', { roomId: 'Cellar', inGuide: false });
  await addItem(store, 'Stopcock', { containerId: 'Cupboard' });
  await addItem(store, 'Fuse box');
  await addItem(store, 'Spare key', { whereText: 'Under the gnome' });
  await addItem(store, 'Gate', { note: 'Lift it. PIN 8642' });
  await addItem(store, 'Router', {
    code: 'otter',
    codeInGuide: true,
    photos: [await photo(store)],
  });

  const always = ['shutoffLeftOut water', 'shutoffMissing gas', 'privateThings', 'codeInText'];
  expect(await kinds(store, true)).toEqual(always);
  expect(await kinds(store)).toEqual([...always, 'codeInPhoto']);
  for (const point of await checkGuide(store.home, false)) {
    must(await store.change((edit) => fixPoint(edit, point)));
  }
  expect(await kinds(store)).toEqual([]);

  const guide = await makeGuide(store);
  expect(guide.pages[0]!.text).toContain('Stopcock Cellar: In Cupboard');
  expect(guide.text).toContain('Lift it. PIN ••••••');
  expect(guide.text).not.toMatch(/Wine|gnome|8642/);
  expect(Buffer.from(guide.bytes).includes('DCTDecode')).toBe(false);

  for (const omission of omissionsIn(store.home)) {
    must(await store.change((edit) => putBack(edit, omission)));
  }
  expect(await kinds(store)).toEqual(['privateThings', 'codeInText', 'codeInPhoto']);
});

test('every code in a text is masked, and other numbers stay', () => {
  expect(maskCodes('PIN 4471, password: Otter92. Shelf 3. Try 4471 twice')).toBe(
    'PIN ••••••, password: ••••••. Shelf 3. Try •••••• twice',
  );
});

test('only what changes the paper counts as a change', async () => {
  const store = await openStore();
  for (const name of ['Mower', 'Rake', 'Hose']) await addItem(store, name);
  const last = recordOfGuide(store.home, false, new Date());
  await addItem(store, 'Diary', { inGuide: false });
  await store.change((edit) => saveItem(edit, { id: 'Hose', favourite: true }));
  expect(changesSince(store.home, last)).toBe(0);

  await addItem(store, 'Spade');
  await store.change((edit) => saveItem(edit, { id: 'Mower', whereText: 'Shed' }));
  await store.change((edit) => deleteItems(edit, ['Rake']));
  expect(changesSince(store.home, last)).toBe(3);
});
