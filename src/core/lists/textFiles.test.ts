import fc from 'fast-check';
import { encode } from 'iconv-lite';
import { listFile, readRows } from '../../platform/test/lists';
import { must, openStore } from '../../platform/test/testDevice';
import { limits } from '../limits';
import { planImport } from './plan';
import { openList, openTypedList } from './read/openList';

const table = [
  ['Item', 'Room', 'Location', 'Notes', 'PIN'],
  ['Étagère blanche', 'Salle à manger', 'Derrière le canapé, à gauche', '', ''],
  ['Key safe', 'Porch', 'Left; low down', 'Say "hello"\nthen wait', '0042'],
];
const expected = table.slice(1);

const quoted = (cell: string) => (/[",;\n]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell);
const csv = (rows = table, delimiter = ',', end = '\n') =>
  rows.map((row) => row.map(quoted).join(delimiter) + end).join('');
const headed = (...headings: string[]) => csv([headings, ...expected]);
const blank = ['', '', '', '', ''];

describe('a list reads the same however it was saved', () => {
  test.each<[string, string | Uint8Array, string[]?]>([
    ['commas', csv()],
    ['semicolons', csv(table, ';')],
    ['tabs', csv(table, '\t')],
    ['bars', csv(table, '|')],
    ['a space after each comma', csv(table, ', ')],
    ['a sep= line', `sep=;\n${csv(table, ';')}`],
    ['Windows line ends', csv(table, ',', '\r\n')],
    ['old Mac line ends', csv(table, ',', '\r')],
    ['mixed line ends', csv().replace('\n', '\r\n')],
    ['no last line end', csv().trimEnd()],
    ['a byte order mark', `\uFEFF${csv()}`],
    ['Excel’s Unicode text', encode(`\uFEFF${csv(table, '\t', '\r\n')}`, 'utf-16le')],
    ['Windows-1252', encode(csv(), 'cp1252'), ['lettersGuessed']],
    ['Mac Roman', encode(csv(), 'macroman'), ['lettersGuessed']],
    ['title rows', `Our house, 2027\n\nItems\n${csv(table, ';')}`, ['title 1', 'title 3']],
    ['empty rows', `\n${csv([table[0], blank, table[1], [], table[2], blank])}`],
    ['empty columns', csv(table.map((row) => ['', ...row, '', '']))],
    ['columns in another order', csv(table.map((row) => [...row].reverse()))],
    ['heading case and spacing', headed(' ITEM_NAME ', 'room:', 'Lo cation*', 'NOTE', 'pinCode')],
    ['German headings', headed('Gegenstand', 'Raum', 'Ort', 'Notizen', 'Passwort')],
    ['headings repeated', csv([table[0], table[1], table[0], table[2]])],
    ['zeros kept by a formula', csv().replace('0042', '"=""0042"""')],
    ['a total row', csv([...table, ['Total', '', '', '2', '']]), ['notAnItem 4']],
  ])('%s', async (_, content, problems = []) => {
    expect(await readRows(content)).toEqual({ rows: expected, problems });
  });
});

test.each([
  ['cp1250', 'Łazienka'],
  ['cp850', 'Küche'],
] as const)('a guess at %s letters is pointed out, and can be changed', async (encoding, room) => {
  const file = listFile(encode(`Item,Room\nSpare key,${room}\nWater shutoff,Basement`, encoding));
  expect(must(await openList(file)).problems).toEqual([{ kind: 'lettersGuessed' }]);
  const list = must(await openList(file, { encoding }));
  expect(list.sheets[0].rows[1]).toEqual(['Spare key', room]);
});

test('typed lines are cut into name, room and place', async () => {
  const text = `- Spare key, Kitchen, top drawer, at the back
    2. Torch (red, small) - under the stairs
    [x] Oars: Boat house - on the rack
    ----
    Garage:
    • 2 ladders
    Wi-Fi password: hunter2`;
  const list = must(await openTypedList(text, { roomNames: ['Boat house'] }));
  const { rows } = await planImport((await openStore()).home, list);
  expect(
    rows.map(({ entry, fields }) => [fields.name, entry.room, fields.whereText, entry.code]),
  ).toEqual([
    ['Spare key', 'Kitchen', 'top drawer, at the back', ''],
    ['Torch (red, small)', undefined, 'under the stairs', ''],
    ['Oars', 'Boat house', 'on the rack', ''],
    ['2 ladders', 'Garage', '', ''],
    ['Wi-Fi password', 'Garage', '', 'hunter2'],
  ]);
});

test('cells pasted from a spreadsheet are a table', async () => {
  const list = must(await openTypedList(csv(table, '\t')));
  expect(list.sheets[0].rows.slice(0, 3)).toEqual(table);
});

test.each([
  ['', 'listEmpty'],
  [' \n,,\n', 'listEmpty'],
  ['%PDF-1.7\n1 0 obj', 'notAList'],
  ['{"items": []}', 'notAList'],
  [
    Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1),
    'notAList',
  ],
  [Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), 'lockedOrOldExcel'],
  ['PK\x03\x04 cut short', 'damagedFile'],
  [`Item${',x'.repeat(200)}`, 'tooManyColumns'],
])('%j is refused as %s', async (content, reason) => {
  expect(await openList(listFile(content))).toMatchObject({ ok: false, reason });
});

test('a quote left open is refused with its row', async () => {
  const opened = await openList(listFile('Item,Room\nTorch,Hall\n"Pipe,Garage\nKey,Hall\n'));
  expect(opened).toEqual({ ok: false, reason: 'openQuote', row: 3 });
});

test('a file over the limit is refused unread, and one at the limit is read', async () => {
  const file = listFile('Item,Room\nTorch,Hall\n');
  const read = jest.fn(file.read);
  expect(await openList({ ...file, read, size: limits.listBytes + 1 })).toMatchObject({
    reason: 'listTooLarge',
  });
  expect(read.mock.calls).toEqual([[0, 4]]);
  expect((await openList({ ...file, size: limits.listBytes })).ok).toBe(true);
});

test('any mangled text gives a plan or a refusal', async () => {
  const { home } = await openStore();
  const piece = fc.oneof(
    fc.constantFrom(
      ...table.flat(),
      ',',
      ';',
      '\t',
      '\n',
      '\n',
      '"',
      'Kept in',
      'Home Guide id',
      '\uFEFF',
      ':',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { size: 'medium' }), async (pieces) => {
      const list = await openList(listFile(pieces.join('')));
      if (!list.ok) return;
      const { rows } = await planImport(home, list.value);
      expect(rows.every(({ fields }) => fields.name)).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});
