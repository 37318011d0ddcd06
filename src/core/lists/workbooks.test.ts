import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx, type WriteSheet } from 'hucre/xlsx';
import { listFile, readRows } from '../../platform/test/lists';
import { openList } from './read/openList';

const workbook = (...sheets: Partial<WriteSheet>[]) =>
  writeXlsx({ sheets: sheets.map((sheet, index) => ({ name: `Sheet${index + 1}`, ...sheet })) });

test('number and date cells read as Excel shows them', async () => {
  const file = await workbook({
    rows: [
      ['Item', 'Code', 'Price', 'Bought'],
      ['Safe', 42, 39.9, new Date('2021-10-13')],
      ['Gate', 123456789012, 0.1 + 0.2, null],
      ['Lock', new Date('2044-12-10'), null, null],
      ['Card', 1234567890123450, null, null],
    ],
    cells: new Map([
      ['1,1', { style: { numFmt: '0000' } }],
      ['1,2', { style: { numFmt: '"$"#,##0.00' } }],
    ]),
  });
  const { rows, problems } = await readRows(file);
  expect(rows.slice(0, 2)).toEqual([
    ['Safe', '', '', 'Price: $39.90\nBought: 2021-10-13', '0042'],
    ['Gate', '', '', 'Price: 0.3', '123456789012'],
  ]);
  expect(problems).toEqual(['codeLooksChanged 4', 'codeLooksChanged 5']);
});

test('every sheet with headings is read, and the others are named', async () => {
  const file = await workbook(
    { name: 'Read me', rows: [['Kept by Sam']] },
    {
      name: 'Kitchen',
      rows: [
        ['Item', 'Location'],
        ['Foil', 'Top drawer'],
      ],
    },
    {
      name: 'Tools',
      rows: [
        ['Room', 'Thing'],
        ['Shed', 'Saw'],
      ],
    },
    {
      name: 'Old',
      hidden: true,
      rows: [
        ['Item', 'Room'],
        ['Fax', 'Study'],
      ],
    },
    { name: 'Blank', rows: [] },
  );
  expect(await readRows(file)).toEqual({
    rows: [
      ['Foil', 'Kitchen', 'Top drawer', '', ''],
      ['Saw', 'Shed', '', 'Sheet: Tools', ''],
    ],
    problems: ['sheetSkipped', 'sheetSkipped'],
  });
});

test('a room in merged cells belongs to each of their rows', async () => {
  const file = await workbook({
    rows: [
      ['Room', 'Item'],
      ['Shed', 'Saw'],
      [null, 'Rake'],
      [null, 'Foil'],
    ],
    merges: [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }],
  });
  expect((await readRows(file)).rows.map(([, room]) => room)).toEqual(['Shed', 'Shed', '']);
});

test('a small workbook that claims to unpack to gigabytes is refused', async () => {
  const bytes = Buffer.from(await workbook({ rows: [['Item'], ['Saw']] }));
  bytes.writeUInt32LE(2 ** 31, bytes.lastIndexOf('PK\x01\x02') + 24);
  expect(await openList(listFile(bytes))).toMatchObject({ reason: 'listTooLarge' });
});

test.each([
  ['content.xml', 'otherSpreadsheet'],
  ['word/document.xml', 'notAList'],
])('a zip with only %s is refused', async (name, reason) => {
  expect(await openList(listFile(zipSync({ [name]: strToU8('<a/>') })))).toMatchObject({ reason });
});

test('a damaged workbook is read or refused, and never crashes', async () => {
  const parts = unzipSync(
    await workbook({
      rows: [
        ['Item', 'Bought'],
        ['Saw', new Date(0)],
      ],
    }),
  );
  const damage = fc.tuple(fc.constantFrom(...Object.keys(parts)), fc.nat(), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(damage, async ([name, at, byte]) => {
      const part = parts[name].slice();
      part[at % part.length] = byte;
      const opened = await openList(listFile(zipSync({ ...parts, [name]: part })));
      expect(
        opened.ok || ['damagedFile', 'listEmpty', 'tooManyColumns'].includes(opened.reason),
      ).toBe(true);
    }),
    { seed: 1, numRuns: 60 },
  );
});
