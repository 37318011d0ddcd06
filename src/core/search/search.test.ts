import fc from 'fast-check';
import { must, openStore, type TestDevice } from '../../platform/test/testDevice';
import { sealCodes } from '../codes/codes';
import { saveItem, saveItems, type ItemInput } from '../home/items';
import { savePin } from '../home/pins';
import { deleteItems, putBack } from '../home/recentlyDeleted';
import { saveRoom } from '../home/rooms';
import type { HomeStore } from '../home/store';
import { hiddenMatchIn, piecesOf } from './highlight';
import { nameAskedFor } from './question';
import { quickFind } from './quickFinds';
import { mostWords, search } from './search';
import { SearchIndex } from './searchIndex';

type Thing = string | Omit<ItemInput, 'id'>;

/** A stored home whose index follows it. Each item's id is its first name. */
async function homeWith(...things: Thing[]) {
  const store = await openStore();
  const index = new SearchIndex(store.home);
  store.subscribe((change) => index.apply(change));
  const inputs = things.map((thing) => (typeof thing === 'string' ? { name: thing } : thing));
  must(await store.change((edit) => saveRoom(edit, { id: 'attic', name: 'Attic' })));
  must(
    await store.change((edit) =>
      saveItems(
        edit,
        inputs.map((input) => ({ id: input.name!, ...input })),
      ),
    ),
  );
  const find = (question: string) => search(index, question).hits.map(({ item }) => item.name);
  return { store, index, find };
}

const save = async (store: HomeStore, input: ItemInput) =>
  must(await store.change((edit) => saveItem(edit, input)));

describe('a question finds its thing first', () => {
  const cases = [
    ['Étagère blanche', 'etagere', 'ÉTAGÈRE'],
    ['Тест', 'тест', 'ТЕСТ'],
    ['文件目录', '目录 文件', '件', '文件目录'],
    ['चाबी', 'चाबी'],
    ['spring onion', 'spring onions', 'scallions'],
    ['USB type B cable', 'usb cable'],
    ['Wi-Fi password', 'wifi', 'wi fi', 'internet code'],
    ['Band-Aids', 'bandaids', 'plasters', 'I cut my finger'],
    ['Checkbook', 'check book', 'chequebook'],
    ['Maglite', 'torch', 'flashl', 'flashlite', 'the big flashlight'],
    ['Ibuprofen', 'medicine', 'advil', 'ibuprofin', 'something for a headache'],
    ['Sandals', 'shoes'],
    ['Reading specs', 'where did I put my glasses?'],
    ['Toro mower', 'mowing', 'the mower will not start'],
    ['Heartgard', 'dog meds'],
    ['Scissors', 'sissors', 'scisors'],
    ['Window AC', 'a/c', 'aircon'],
    ['W-2s', 'w2'],
  ];
  let find: (question: string) => string[];
  beforeAll(async () => ({ find } = await homeWith(...cases.map(([name]) => name!))));

  test.each(
    cases.flatMap(([name, ...questions]) => questions.map((question) => [question, name!])),
  )('%s', (question, name) => expect(find(question)[0]).toBe(name));

  test.each([
    'kayak',
    'golf clubs',
    'where is the trampoline',
    'fruit',
    'चोबा',
    '目文',
    '',
    ' ?! ',
  ])('"%s" finds nothing', (question) => expect(find(question)).toEqual([]));
});

test('words that only look plural stay whole', async () => {
  const { find } = await homeWith('Gas meter', 'Glass', 'Glasses', 'GA tags');
  expect(find('gas ')).toEqual(['Gas meter']);
  expect(find('glass')[0]).toBe('Glass');
  expect(find('spectacles')).toEqual(['Glasses']);
});

test('the general finds the specific, which never finds its siblings', async () => {
  const { find } = await homeWith(
    'Hammer',
    'Saw',
    'Mallet',
    'Scrabble',
    'Apple charger',
    'Mop',
    'Dyson',
  );
  expect(find('tools').sort()).toEqual(['Hammer', 'Mallet', 'Saw']);
  expect(find('hammer')).toEqual(['Hammer']);
  expect(find('vacuum')).toEqual(['Dyson']);
  expect(find('monopoly')).toEqual([]);
  expect(find('fruit')).toEqual([]);
});

test('a utility word or a problem puts the shutoff first, and only its own', async () => {
  const { find } = await homeWith(
    'Water filter',
    'Stopcock',
    'Gas valve',
    'Fuse box',
    'Power drill',
    'Fire extinguisher',
  );
  expect(find('water')).toEqual(['Stopcock', 'Water filter']);
  expect(find('turn off the water')).toEqual(['Stopcock']);
  expect(find('I smell gas')).toEqual(['Gas valve']);
  expect(find('power')[0]).toBe('Fuse box');
  expect(find('the power is out')[0]).toBe('Fuse box');
  expect(find('fire pit')).toEqual([]);
});

test('a problem in a room is still the problem', async () => {
  const { find } = await homeWith(
    'Stopcock',
    'Fuse box',
    { name: 'Flood light', roomId: 'attic' },
    { name: 'Extension cord', roomId: 'attic' },
  );
  expect(find('flood in the attic')[0]).toBe('Stopcock');
  expect(find('the power is out in the attic')[0]).toBe('Fuse box');
});

test('name, category, place and note count in that order, and ties go to the latest', async () => {
  const { store, find } = await homeWith(
    { name: 'Dee', note: 'documents' },
    { name: 'Cee', whereText: 'documents' },
    { name: 'Bee', category: 'documents' },
    'Documents',
    'Torch',
    'Flashlight',
    { name: 'Old', whereText: 'porch' },
    { name: 'New', whereText: 'porch' },
  );
  expect(find('documents')).toEqual(['Documents', 'Bee', 'Cee', 'Dee']);
  expect(find('torch')).toEqual(['Torch', 'Flashlight']);
  for (const id of ['Old', 'New']) {
    (store.device as TestDevice).world.advance(1000);
    await save(store, { id, note: 'changed' });
    expect(find('porch')[0]).toBe(id);
  }
});

test('a word with a digit never matches loosely, and a code never at all', async () => {
  const { store, find } = await homeWith({ name: 'Filter', note: 'part 20x25 or EDR1' }, 'Alarm');
  const sealed = must(await sealCodes(store, new Map([['Alarm', 'otter 4471']])));
  await save(store, { id: 'Alarm', code: sealed.get('Alarm') });
  expect(find('edr1')).toEqual(['Filter']);
  for (const question of ['edr2', '20x26', '4471', 'otter']) expect(find(question)).toEqual([]);
});

test('every other field is searched, and says where it matched', async () => {
  const reminder = {
    task: 'Descale it',
    every: 1,
    unit: 'month',
    startDay: '2027-01-01',
    dueDay: '2027-02-01',
  } as const;
  const { store, index, find } = await homeWith(
    { name: 'Blue tote', roomId: 'attic' },
    { name: 'Widget', alsoCalled: 'doohickey, torch', containerId: 'Blue tote', reminder },
    {
      name: 'Gizmo',
      lentTo: 'Priya',
      earlierPlaces: [
        {
          whereText: 'Behind the piano',
          roomName: '',
          containerName: '',
          lentTo: '',
          until: '2026-01-01T00:00:00Z',
        },
      ],
    },
  );
  const photos = [{ id: 'view', width: 1, height: 1 }];
  must(await store.change((edit) => saveRoom(edit, { id: 'attic', name: 'Attic', photos })));
  const pin = {
    id: 'pin',
    roomId: 'attic',
    itemId: 'Widget',
    viewId: 'view',
    x: 0,
    y: 0,
    z: null,
    label: 'Left rafter',
  };
  must(await store.change((edit) => savePin(edit, pin)));

  expect(find('attic').sort()).toEqual(['Blue tote', 'Widget']);
  expect(find('loft').sort()).toEqual(['Blue tote', 'Widget']);
  expect(find('blue tote')).toEqual(['Blue tote', 'Widget']);
  expect(find('flashlight')).toEqual(['Widget']);
  expect(find('priya')).toEqual(['Gizmo']);
  const fieldOf = (question: string) => {
    const { hits, matchedWords } = search(index, question);
    return hiddenMatchIn(store.home, hits[0]!.item, matchedWords)?.field;
  };
  expect(['doohickey', 'rafter', 'descale', 'piano', 'priya'].map(fieldOf)).toEqual([
    'alsoCalled',
    'pin',
    'reminder',
    'earlierPlace',
    undefined,
  ]);
});

test('a result found by meaning says why', async () => {
  const { index } = await homeWith('Torch');
  const kinds = ['torch', 'flashlight', 'lighting', 'power cut', 'torhc'].map(
    (question) => search(index, question).hits[0]!.reason?.kind,
  );
  expect(kinds).toEqual([undefined, 'otherName', 'kindOf', 'helps', 'spelling']);
});

test('a limit keeps the best, and the total counts them all', async () => {
  const { index } = await homeWith(...Array.from({ length: 30 }, (_, at) => `Key ${at}`), 'Key');
  const all = search(index, 'key');
  expect(search(index, 'key', { limit: 5 })).toMatchObject({
    hits: all.hits.slice(0, 5),
    total: 31,
  });
  expect(search(index, 'key', { accepts: ({ name }) => name === 'Key 7' }).total).toBe(1);
});

test('words past the limit are ignored', async () => {
  const { find } = await homeWith('Hammer');
  expect(find(`${'the '.repeat(mostWords - 1)}hammer`)).toEqual(['Hammer']);
  expect(find(`${'the '.repeat(mostWords)}hammer`)).toEqual([]);
});

test('after any edits, the index answers as a new one would', async () => {
  const id = fc.constantFrom('a', 'b', 'c', 'd');
  const name = fc.constantFrom('Torch', 'Stopcock', 'Blue tote', 'Hammer', 'Shed', 'Loft');
  const step = fc.oneof(
    fc
      .record({ id, name, whereText: name, roomId: fc.constantFrom('attic', null) })
      .map((input) => (edit) => saveItem(edit, input)),
    fc.record({ id, containerId: fc.option(id) }).map((input) => (edit) => saveItem(edit, input)),
    name.map((roomName) => (edit) => saveRoom(edit, { id: 'attic', name: roomName })),
    id.map((itemId) => (edit) => deleteItems(edit, [itemId])),
    id.map((itemId) => (edit) => putBack(edit, itemId)),
  );
  const { store, index } = await homeWith();
  await fc.assert(
    fc.asyncProperty(step, async (rule) => {
      await store.change(rule);
      const fresh = new SearchIndex(store.home);
      for (const question of ['flashlight', 'water', 'tote', 'hamer', 'shed', 'attic', 's']) {
        expect(search(index, question).hits).toEqual(search(fresh, question).hits);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('any text can be saved, asked for and highlighted without damage', async () => {
  const { store, index } = await homeWith('Stopcock', 'Torch');
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 20 }),
    fc.string({ maxLength: 60 }),
    fc
      .array(
        fc.constantFrom(
          'the',
          'in',
          'of',
          'and',
          'water',
          'constructor',
          '__proto__',
          'for',
          '(',
          'stuff',
          'x'.repeat(30),
        ),
        { maxLength: 6 },
      )
      .map((words) => words.join(' ')),
  );
  await fc.assert(
    fc.asyncProperty(text, async (typed) => {
      await store.change((edit) => saveItem(edit, { id: 'any', name: `Thing ${typed}` }));
      const { hits, matchedWords } = search(index, typed);
      expect(new Set(hits.map(({ item }) => item.id)).size).toBe(hits.length);
      expect(
        piecesOf(typed, matchedWords)
          .map((piece) => piece.text)
          .join(''),
      ).toBe(typed);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('typed words are highlighted in the item’s own spelling', async () => {
  const { index } = await homeWith('Étagère for Mum’s keys', '文件目录');
  const marked = (text: string, question: string) =>
    piecesOf(text, search(index, question).matchedWords)
      .filter(({ isMatch }) => isMatch)
      .map((piece) => piece.text);
  expect(marked('Étagère for Mum’s keys', 'etagere mum')).toEqual(['Étagère', 'Mum’s']);
  expect(marked('文件目录', '目录')).toEqual(['目录']);
});

test('a question becomes a name for a new item', () => {
  expect(['where is my kayak?', 'WD-40', 'can'].map(nameAskedFor)).toEqual([
    'Kayak',
    'WD-40',
    'Can',
  ]);
});

test('quick finds list their own subject, with the shutoff or house key first', async () => {
  const { store, index } = await homeWith(
    'Plunger',
    'Curb stop',
    'Stopcock',
    'Stopcock key',
    { name: 'Main valve', category: 'gas' },
    { name: 'Bayonet fitting', category: 'gas' },
    'Car key',
    'Front door key',
    'Allen key',
    'AA batteries',
  );
  const names = (subject) => quickFind(store.home, index, subject).items.map(({ name }) => name);
  expect(names('water')).toEqual(['Stopcock', 'Curb stop', 'Stopcock key', 'Plunger']);
  expect(names('gas')).toEqual(['Main valve', 'Bayonet fitting']);
  expect(names('keys')).toEqual(['Front door key', 'Car key']);
  expect(names('codes')).toEqual([]);
  expect(quickFind(store.home, index, 'electric').lacksMain).toBe(true);
});
