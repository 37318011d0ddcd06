import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { planOf, readRows } from '../../platform/test/lists';
import { openStore } from '../../platform/test/testDevice';

test.each<[string, string, string[][], string[]?]>([
  [
    'Location alone is the room',
    'title,description,category,location\nDrill,Cordless,Tools,Shed',
    [['Drill', 'Shed', '', 'Cordless\nCategory: Tools', '']],
  ],
  [
    'Homebox',
    'HB.location\tHB.tags\tHB.name\tHB.notes\tHB.model_number\tHB.insured\tHB.field.Name\tHB.field.Door PIN\n' +
      'Shed /Rack/ Top\tA ; B\tSaw\tSharp\tS-1\tfalse\tBob\t0012',
    [['Saw', 'Shed', 'Rack / Top', 'Sharp\nTags: A, B\nModel number: S-1\nName: Bob', '0012']],
  ],
  [
    'old Homebox',
    'Import Ref,Location,Labels,Quantity,Name,Description\nx1,Shed / Rack,A;B,2,Saw,Sharp',
    [['Saw', 'Shed', 'Rack', 'Sharp\nLabels: A, B\nQuantity: 2', '']],
  ],
  [
    'Sortly',
    '\uFEFFEntry Name,Entry Type,SID,Notes,Primary Folder,Subfolder-level1,Subfolder-level2,Barcode/QR1-Data\n' +
      'Rack,Folder,S1,,Shed,,,\nSaw,Item,S2,Sharp,Shed,Rack,Top,00123',
    [['Saw', 'Shed', 'Rack / Top', 'Sharp\nBarcode/QR1-data: 00123', '']],
    ['notAnItem 2'],
  ],
  [
    'a Markdown table copied from a chat',
    '```\n| Item | Room |\n|---|:--|\n| Saw | Shed |\n```',
    [['Saw', 'Shed', '', '', '']],
  ],
  [
    'semicolons inside the cells of a comma file',
    'Gadget,ROOM,MY_TAGS\nSaw,Shed,a;b\nAxe,Shed,c;d',
    [
      ['Saw', 'Shed', '', 'My tags: a;b', ''],
      ['Axe', 'Shed', '', 'My tags: c;d', ''],
    ],
    ['nameColumnGuessed'],
  ],
  ['numbered rows', 'Item,Description,Room\n1,Saw,Shed', [['Saw', 'Shed', '', 'Item: 1', '']]],
  [
    'a column for each room',
    'Kitchen,Loft\nFoil,Tree\n,Cases',
    [
      ['Foil', 'Kitchen', '', '', ''],
      ['Tree', 'Loft', '', '', ''],
      ['Cases', 'Loft', '', '', ''],
    ],
  ],
  [
    'headings in a household’s own words',
    'What,Where it lives,Where bought\nSaw,Rack,Market',
    [['Saw', '', 'Rack', 'Where bought: Market', '']],
  ],
  [
    'codes under a heading that does not say so',
    'Item,Details\nAlarm code,4471\nWifi password,Summer 2020',
    [
      ['Alarm code', '', '', '', '4471'],
      ['Wifi password', '', '', 'Summer 2020', ''],
    ],
    ['codeInText 3'],
  ],
  [
    'no headings',
    'Key safe,Porch,By the mat,0042\nSaw,Shed,Rack,',
    [
      ['Key safe', 'Porch', 'By the mat', '', '0042'],
      ['Saw', 'Shed', 'Rack', '', ''],
    ],
    ['noHeadings'],
  ],
  [
    'an unknown heading for the name',
    'Gadget,Room\nSaw,Shed',
    [['Saw', 'Shed', '', '', '']],
    ['nameColumnGuessed'],
  ],
  [
    'rooms as headings, and ditto marks',
    'Item,Where\nKITCHEN,\nFoil,Top drawer\nString,ditto',
    [
      ['Foil', 'KITCHEN', 'Top drawer', '', ''],
      ['String', 'KITCHEN', 'Top drawer', '', ''],
    ],
    ['roomHeading 2'],
  ],
  [
    'two tables with different columns',
    'Item,Room\nSaw,Shed\n\nPIN,Item\n0042,Safe',
    [
      ['Saw', 'Shed', '', '', ''],
      ['Safe', '', '', '', '0042'],
    ],
  ],
  [
    'a row one cell short, one too long, and one with no name',
    'Item,Room,Where\nSaw,Shed\nFoil,Kitchen,Drawer,left\n,Hall,Hook',
    [
      ['Saw', 'Shed', '', '', ''],
      ['Foil', 'Kitchen', 'Drawer', 'left', ''],
    ],
    ['tooFewCells 2', 'tooManyCells 3', 'noName 4'],
  ],
])('%s', async (_, content, rows, problems = []) => {
  expect(await readRows(content)).toEqual({ rows, problems });
});

test('text at its limit stays, and longer text is kept whole in the note', async () => {
  const [name, where, room] = ['n'.repeat(80), 'w'.repeat(500), 'r'.repeat(60)];
  const { rows, problems } = await readRows(
    `Item,Room,Where\n${name},${room},${where}\n${name}n,Hall,${where}w\nSaw,${room}r,Rack`,
  );
  expect(rows).toEqual([
    [name, room, where, '', ''],
    [`${name.slice(1)}…`, 'Hall', `${where.slice(1)}…`, `${name}n\n${where}w`, ''],
    ['Saw', '', `${room}r, Rack`, '', ''],
  ]);
  expect(problems).toEqual(['movedToNote 3', 'movedToNote 3', 'roomTooLong 4']);
});

test('a note that cannot fit is named', async () => {
  const { rows, problems } = await readRows(
    `Item,Note\nA,${'x'.repeat(4000)}\nB,${'x'.repeat(4001)}`,
  );
  expect(rows.map((row) => row[3]!.length)).toEqual([4000, 4000]);
  expect(problems).toEqual(['noteCut 3']);
});

describe('codes', () => {
  test.each([
    'Code',
    'PIN #',
    'Pins',
    'Wi-Fi Password',
    'Lock combo',
    'alarmPIN',
    'Keycode',
    'Combination (if any)',
    'WiFi key',
    'pass_word',
    'Code for this room',
    'Zugangscode',
    'Pin code or password',
  ])('under "%s" are sealed', async (heading) => {
    expect((await readRows(`Item,${heading}\nSafe,0042`)).rows).toEqual([
      ['Safe', '', '', '', '0042'],
    ]);
  });

  test.each(['Barcode', 'Bar code', 'QR code', 'Zip code', 'Postcode', 'Shipping', 'Passport'])(
    '"%s" holds none',
    async (heading) => {
      const { rows } = await readRows(`Item,${heading}\nTin,0042`);
      expect(rows).toEqual([['Tin', '', '', `${heading}: 0042`, '']]);
    },
  );

  test('in two columns are both kept', async () => {
    const { rows } = await readRows('Item,PIN,Password\nRouter,0042,hunter2');
    expect(rows).toEqual([['Router', '', '', '', 'PIN: 0042; Password: hunter2']]);
  });

  test('reach no note, problem or sample, even when they are too long or their row has slipped', async () => {
    const plan = await planOf(
      await openStore(),
      `Item,Where,Code,Note\nA,Hall,${'7'.repeat(201)},\nB,Hall, left,7777,\nC,Hall,7777,`,
    );
    expect(plan.problems.map(({ kind }) => kind)).toEqual(['codeTooLong', 'tooManyCellsNearCode']);
    const shown = [
      plan.problems,
      plan.columns,
      plan.rows.map(({ fields }) => [fields.note, fields.whereText]),
    ];
    expect(JSON.stringify(shown)).not.toContain('7777');
  });

  test('in a note are pointed out, and moved if the person agrees', async () => {
    const content = 'Item,Note\nGate,Stiff. PIN 4471';
    expect((await readRows(content)).problems).toEqual(['codeInText 2']);
    const { rows } = await readRows(content, { columns: {}, moveCodes: true });
    expect(rows).toEqual([['Gate', '', '', 'Stiff. PIN', '4471']]);
  });

  test('that a spreadsheet has mangled are pointed out', async () => {
    const { problems } = await readRows('Item,Code\nA,1.23457E+11\nB,12/10/2044\nC,12-10-44');
    expect(problems).toEqual(['codeLooksChanged 2', 'codeLooksChanged 3']);
  });
});

test('a column can be given another role', async () => {
  const content = 'Item,Location,Size\nSaw,On the rack,Big';
  const [, location, size] = (await planOf(await openStore(), content)).columns;
  const { rows } = await readRows(content, {
    columns: { [location.key]: 'where', [size.key]: 'skip' },
  });
  expect(rows).toEqual([['Saw', '', 'On the rack', '', '']]);
});

const samples = join(__dirname, '../../../../shared/samples/lists');
if (!existsSync(samples))
  console.warn('Skipping Homebox’s own files: ../shared/samples is absent.');

(existsSync(samples) ? test : test.skip).each([
  ['minimal', 3, ['Item 1', 'loc', '', 'Description 1\nQuantity: 1', '']],
  ['fields', 3, ['Item 1', 'loc', '', expect.stringContaining('Custom field 3: Value 1[3]'), '']],
  ['types', 3, ['Item 1', 'Path', 'To / Location 1', 'Asset ID: 1\nTags: L1, L2, L3', '']],
  [
    'demo',
    6,
    [expect.any(String), 'Garage', '', expect.stringContaining('Awnings, Garage Doors,'), ''],
  ],
])('Homebox’s %s file', async (name, count, first) => {
  const { rows, problems } = await readRows(readFileSync(join(samples, `homebox-${name}.csv`)));
  expect([rows.length, rows[0], problems]).toEqual([count, first, []]);
});
