import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readXlsx, writeXlsx } from 'hucre/xlsx';
import { codesOf, importInto, passOf, planOf } from '../../platform/test/lists';
import { must, openStore, testDevice, testPhoto } from '../../platform/test/testDevice';
import { sealCodes } from '../codes/codes';
import { saveItem } from '../home/items';
import { storePhoto } from '../home/photos';
import { findRoomByName, saveRoom } from '../home/rooms';
import { categories } from '../home/types';
import { NoSpaceError, ok, refuse } from '../outcome';
import { tidyLine, tidyText } from '../text';
import { exportList, type ExportOptions } from './exportList';
import { undoImport } from './undoImport';

async function exported(store, options: Partial<ExportOptions> = {}) {
  const { file } = must(await exportList(store, { name: 'Home', withPhotos: false, ...options }));
  return store.device.files.read(file.path);
}

const awkward = fc.constantFrom(
  ...[
    '=1+1',
    '+44 1',
    '-x',
    '@a',
    '007',
    '1E5',
    '2027-01-02',
    'TRUE',
    "'q",
    '"',
    'a,b;c',
    '_x000D_',
    '<&>',
  ],
  ...[
    'Name',
    'Room',
    'Total',
    'Kitchen',
    'Boat:',
    'ditto',
    'none',
    'PIN 4471',
    'a\n\nb',
    'a  b',
    'x #y',
    '42',
  ],
);
const text = fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 8 }));
const name = text.filter((value) => tidyLine(value) !== '');
const day = fc.constantFrom('2027-01-31', '2028-02-29');
const anyItem = fc.record({
  id: fc.uuid(),
  name,
  room: fc.option(name),
  whereText: text,
  note: text,
  code: text.map(tidyText),
  alsoCalled: text,
  lentTo: text,
  category: fc.constantFrom(...categories),
  inGuide: fc.boolean(),
  codeInGuide: fc.boolean(),
  favourite: fc.boolean(),
  container: fc.option(fc.nat(), { freq: 2 }),
  checkedAt: fc.constantFrom(null, '2026-05-01T09:30:00.123Z'),
  reminder: fc.option(
    fc.record({
      task: text.map(tidyLine),
      every: fc.integer({ min: 1, max: 99 }),
      unit: fc.constantFrom('week', 'month', 'year'),
      startDay: day,
      dueDay: day,
    }),
  ),
});

async function homeOf(items) {
  const store = await openStore();
  const codes = must(
    await sealCodes(
      store,
      new Map(items.filter(({ code }) => code).map(({ id, code }) => [id, code])),
    ),
  );
  await store.change((edit) => {
    items.forEach(({ room, container, ...item }, index) => {
      const roomId = room
        ? (findRoomByName(edit.home, tidyLine(room))?.id ?? `room${index}`)
        : null;
      if (roomId) must(saveRoom(edit, { id: roomId, name: room, inGuide: index % 2 === 0 }));
      const containerId =
        index > 0 && Number.isInteger(container) ? items[container % index].id : null;
      must(saveItem(edit, { ...item, roomId, containerId, code: codes.get(item.id) }));
    });
    return ok();
  });
  return store;
}

const described = ({ home }) =>
  new Map(
    [...home.items].map(([id, { roomId, ...item }]) => {
      const room = home.rooms.get(roomId);
      return [id, { ...item, room: [room?.name, room?.inGuide] }];
    }),
  );

test('any home imports back unchanged, into a new home and into itself', async () => {
  const items = fc.uniqueArray(anyItem, { minLength: 1, maxLength: 6, selector: ({ id }) => id });
  await fc.assert(
    fc.asyncProperty(items, async (items) => {
      const store = await homeOf(items);
      const file = await exported(store, { pass: await passOf(store) });
      const fresh = await openStore();
      await importInto(fresh, file);
      expect(described(fresh)).toEqual(described(store));
      expect(await codesOf(fresh)).toEqual(await codesOf(store));
      expect(await importInto(store, file)).toEqual({ added: 0, changed: 0 });
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('codes are left out without a pass, and no cell is a formula or a number', async () => {
  const store = await homeOf([
    { id: 'a', name: '=SUM(A1)', note: '-1', whereText: '007', code: 'hunter2' },
  ]);
  const parts = unzipSync(await exported(store));
  expect(
    Object.values(parts)
      .map((part) => strFromU8(part))
      .join(),
  ).not.toContain('hunter2');
  const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']);
  expect(sheet).not.toMatch(/<f[ >]|<c (?![^>]*t="s")[^>]*><v>/);
  expect(sheet).toMatch(/<c r="A2"[^>]*t="s"/);
});

test('rows edited, copied and added in a spreadsheet double nothing, and can be undone', async () => {
  const store = await homeOf([
    { id: 'a', name: 'Saw', room: 'Shed', whereText: 'Rack', note: 'Old', code: '1' },
    { id: 'b', name: 'Blade', container: 0 },
  ]);
  const before = described(store);
  const [headings, blade, saw] = (await readXlsx(await exported(store))).sheets[0].rows;
  const rows = [
    headings,
    ['Rake', ...saw.slice(1)],
    ['Saw', 'Loft', '', '', ...saw.slice(4)],
    ['Blade', 'Loft', ...blade.slice(2)],
    ['Oars'],
  ];
  const file = await writeXlsx({ sheets: [{ name: 'List', rows }] });

  expect(await importInto(store, file)).toEqual({ added: 2, changed: 2 });
  expect(described(store).get('a')).toMatchObject({
    room: ['Loft', true],
    whereText: '',
    note: '',
    hasCode: true,
  });
  expect(described(store).get('b')).toMatchObject({ room: ['Loft', true], containerId: 'a' });
  expect(await importInto(store, file)).toEqual({ added: 0, changed: 0 });
  must(await undoImport(store));
  expect(described(store)).toEqual(before);
});

test('photos travel in a folder beside the spreadsheet, and come back in order', async () => {
  const store = await openStore();
  const photos = [
    must(await storePhoto(store, testPhoto('red', 40, 30))),
    must(await storePhoto(store, testPhoto('blue', 20, 50))),
  ];
  must(await store.change((edit) => saveItem(edit, { id: 'a', name: '../Tap; "main"', photos })));
  const zip = await exported(store, { withPhotos: true });
  const files = unzipSync(zip);
  expect(Object.keys(files)).toEqual([
    'Home.xlsx',
    'photos/Tap main 1.jpg',
    'photos/Tap main 2.jpg',
  ]);

  const fresh = await openStore();
  expect((await planOf(fresh, files['Home.xlsx'])).problems).toEqual([
    { kind: 'photosNotIncluded' },
  ]);
  await importInto(fresh, zip);
  expect([...fresh.home.items.values()][0].photos).toMatchObject([{ width: 40 }, { width: 20 }]);
  expect(await importInto(fresh, zip)).toEqual({ added: 0, changed: 0 });
  must(await undoImport(fresh));
  expect(await fresh.device.files.list('photos')).toEqual([]);
});

test('a full disk is reported', async () => {
  const device = testDevice();
  const store = await openStore(device);
  device.world.beforeWrite = (what) => {
    if (what.startsWith('write')) throw new NoSpaceError();
  };
  expect(await exportList(store, { name: 'Home', withPhotos: false })).toEqual(refuse('noSpace'));
});
