import { inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { addItem, addRoom, makeGuide, photo } from '../../platform/test/guideHome';
import { must, openStore } from '../../platform/test/testDevice';
import { savePin } from '../home/pins';
import { deleteItems } from '../home/recentlyDeleted';
import { noRoomInGuideSetting } from '../home/rooms';
import { photoPath } from '../home/storedFiles';

/** All that the file says: page text, and every string of its tags, links, bookmarks and metadata. */
function everythingIn({ text, bytes }: { text: string; bytes: Uint8Array }) {
  const raw = Buffer.from(bytes).toString('latin1');
  const streams = [...raw.matchAll(/\/FlateDecode[^]*?stream\n([^]*?)\nendstream/g)].map(
    ([, data]) => inflateSync(Buffer.from(data!, 'latin1')).toString('latin1'),
  );
  return [text, raw, ...streams].join(' ').replaceAll('\0', '').toLowerCase();
}

const mostlyTrue = fc.constantFrom(true, true, false);

const plannedItem = fc.record({
  kind: fc.constantFrom('Water shutoff', 'Fuse box', 'Spare key', 'Box'),
  room: fc.integer({ min: -1, max: 1 }),
  isInEarlierItem: fc.boolean(),
  inGuide: mostlyTrue,
  codeInGuide: fc.boolean(),
  isDeleted: fc.constantFrom(false, false, false, false, true),
});

const plannedHome = fc.record({
  rooms: fc.tuple(mostlyTrue, mostlyTrue),
  noRoom: mostlyTrue,
  includeCodes: fc.boolean(),
  items: fc.array(plannedItem, { minLength: 3, maxLength: 7 }),
});

test('exactly what is chosen appears: no excluded text, photo or code, anywhere in the file', async () => {
  const property = fc.asyncProperty(plannedHome, async (plan) => {
    const store = await openStore();
    await store.set(noRoomInGuideSetting, plan.noRoom);
    for (const [index, inGuide] of plan.rooms.entries()) {
      await addRoom(store, `room${index}q`, {
        inGuide,
        photos: [await photo(store, `rgb(9,${index * 99},9)`)],
      });
    }
    await addRoom(store, 'Hall');
    await addItem(store, 'Doormat', { roomId: 'Hall' });
    for (const [index, item] of plan.items.entries()) {
      const id = `${index}`;
      await addItem(store, `${item.kind} name${id}q`, {
        id,
        roomId: item.room < 0 ? null : `room${item.room}q`,
        containerId: item.isInEarlierItem && index > 0 ? `${index - 1}` : null,
        alsoCalled: `alias${id}q`,
        whereText: `where${id}q`,
        note: `note${id}q`,
        lentTo: index % 3 === 2 ? `lent${id}q` : '',
        earlierPlaces: [
          { whereText: 'earlierq', roomName: 'earlierq', containerName: '', lentTo: '', until: '' },
        ],
        code: `secret${id}q`,
        inGuide: item.inGuide,
        codeInGuide: item.codeInGuide,
        photos: [await photo(store, `rgb(${index * 30},9,200)`)],
      });
      const room = store.home.rooms.get(store.home.items.get(id)!.roomId ?? '');
      if (!room) continue;
      const pin = {
        id,
        itemId: id,
        roomId: room.id,
        viewId: room.photos[0]!.id,
        x: 0.5,
        y: 0.5,
        z: null,
      };
      must(await store.change((edit) => savePin(edit, { ...pin, label: `label${id}q` })));
    }
    const saved = new Map(store.home.items);
    const deletedIds = plan.items.flatMap(({ isDeleted }, index) => (isDeleted ? `${index}` : []));
    must(await store.change((edit) => deleteItems(edit, deletedIds)));

    const guide = await makeGuide(store, { codes: plan.includeCodes });
    const said = everythingIn(guide);
    const shows = async ({ id }: { id: string }) =>
      Buffer.from(guide.bytes).includes(
        Buffer.from(await store.device.files.read(photoPath(id, 'guide'))),
      );
    const isPathOpen = (id: string | null): boolean =>
      id === null ||
      (store.home.items.get(id)!.inGuide && isPathOpen(store.home.items.get(id)!.containerId));
    const toldRooms = new Set<string | null>();
    let printsCode = false;

    for (const [index, planned] of plan.items.entries()) {
      const id = `${index}`;
      const item = store.home.items.get(id);
      const isListed =
        !!item?.inGuide && (item.roomId ? store.home.rooms.get(item.roomId)!.inGuide : plan.noRoom);
      const isLocated = isListed && isPathOpen(id);
      const hasCode = isListed && plan.includeCodes && planned.codeInGuide;
      printsCode ||= hasCode;
      if (isLocated) toldRooms.add(item.roomId);
      const has = (field: string) => said.includes(`${field}${id}q`);
      expect([has('name'), has('alias'), has('note')]).toEqual([isListed, isListed, isListed]);
      expect([has('where'), await shows(saved.get(id)!.photos[0]!)]).toEqual([
        isLocated,
        isLocated,
      ]);
      expect(has('label')).toBe(isLocated && item.roomId !== null);
      expect(has('secret')).toBe(hasCode);
      if (!isListed) expect(has('lent')).toBe(false);
    }
    for (const id of ['room0q', 'room1q']) {
      const isTold = toldRooms.has(id);
      expect([said.includes(id), await shows(store.home.rooms.get(id)!.photos[0]!)]).toEqual([
        isTold,
        isTold,
      ]);
    }
    expect(said).not.toContain('earlierq');
    expect(guide.pages[0]!.text).not.toMatch(/secret|Spare key/);
    expect(guide.text.includes('This guide contains codes')).toBe(printsCode);
  });
  await fc.assert(property, { seed: 5, numRuns: 20 });
});

test('pins are numbered without a gap where an excluded item was', async () => {
  const store = await openStore();
  const view = await photo(store);
  await addRoom(store, 'Study', { photos: [view] });
  for (const name of ['Atlas', 'Diary', 'Stapler']) {
    await addItem(store, name, { roomId: 'Study', inGuide: name !== 'Diary' });
    const pin = {
      id: name,
      itemId: name,
      roomId: 'Study',
      viewId: view.id,
      x: 0.5,
      y: 0.5,
      z: null,
      label: '',
    };
    must(await store.change((edit) => savePin(edit, pin)));
  }
  expect((await makeGuide(store)).text).toContain('Study 1 2 1 Atlas 2 Stapler');
});
