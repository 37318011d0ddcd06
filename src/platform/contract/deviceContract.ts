// What every device must do. Each case only observes, so that Jest and Playwright can both judge it.
import type { Bytes } from '../../core/capabilities/files';
import type { Device } from '../../core/device';

export type ContractCase = {
  name: string;
  /** Gets a device that has stored nothing yet. */
  observe(device: Device): Promise<unknown>;
  expected: unknown;
};

const bytes = (...values: number[]): Bytes => new Uint8Array(values);

const rejects = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => false,
    () => true,
  );

const awkwardText = `'); DROP TABLE t; -- "邮箱" \u{1F511} \u202Eé\n`;

const databaseCases: ContractCase[] = [
  {
    name: 'the database returns values as they were stored',
    async observe(device) {
      const database = await device.openDatabase();
      const row = [awkwardText, Number.MAX_SAFE_INTEGER, 0.1, null, ''];
      await database.transaction([
        ['CREATE TABLE t (a, b, c, d, e)'],
        ['INSERT INTO t VALUES (?, ?, ?, ?, ?)', row],
      ]);
      return database.query('SELECT * FROM t WHERE a = ?', [awkwardText]);
    },
    expected: [{ a: awkwardText, b: Number.MAX_SAFE_INTEGER, c: 0.1, d: null, e: '' }],
  },
  {
    name: 'a failed transaction leaves nothing, and the next one works',
    async observe(device) {
      const { query, transaction } = await device.openDatabase();
      await transaction([['CREATE TABLE t (id PRIMARY KEY)']]);
      const insert = (...ids: number[]): Promise<void> =>
        transaction(ids.map((id) => ['INSERT INTO t VALUES (?)', [id]]));
      const refused = await Promise.all([insert(1), insert(2, 1), insert(3)].map(rejects));
      return { refused, rows: await query('SELECT id FROM t ORDER BY id') };
    },
    expected: { refused: [false, true, false], rows: [{ id: 1 }, { id: 3 }] },
  },
  {
    name: 'the schema version commits with its transaction',
    async observe(device) {
      const { query, transaction } = await device.openDatabase();
      await transaction([['PRAGMA user_version = 2']]);
      await rejects(transaction([['PRAGMA user_version = 3'], ['nonsense']]));
      return query('PRAGMA user_version');
    },
    expected: [{ user_version: 2 }],
  },
];

const fileCases: ContractCase[] = [
  {
    name: 'a write makes its folders and replaces the whole file',
    async observe({ files }) {
      await files.write('a/b/Étagère 邮箱.bin', bytes(1, 2, 3, 4));
      await files.write('a/b/Étagère 邮箱.bin', bytes(0, 255));
      await files.write('a/empty', bytes());
      return {
        read: [...(await files.read('a/b/Étagère 邮箱.bin'))],
        sizes: [await files.size('a/b/Étagère 邮箱.bin'), await files.size('a/empty')],
        listed: [await files.list('a'), await files.list('a/b')],
      };
    },
    expected: { read: [0, 255], sizes: [2, 0], listed: [['empty'], ['Étagère 邮箱.bin']] },
  },
  {
    name: 'a write takes only the bytes in view, and leaves them usable',
    async observe({ files }) {
      const whole = bytes(1, 2, 3, 4);
      await files.write('part', whole.subarray(1, 3));
      return [[...(await files.read('part'))], [...whole]];
    },
    expected: [
      [2, 3],
      [1, 2, 3, 4],
    ],
  },
  {
    name: 'a writer appends in order',
    async observe({ files }) {
      await files.write('cache/big', bytes(9, 9, 9, 9, 9));
      const writer = await files.openWriter('cache/big');
      await writer.write(bytes(1, 2));
      await writer.write(bytes(3));
      await writer.close();
      return [...(await files.read('cache/big'))];
    },
    expected: [1, 2, 3],
  },
  {
    name: 'a missing file or folder is no error, except to read or move',
    observe: async ({ files }) => ({
      size: await files.size('no/file'),
      list: await files.list('no'),
      refused: await Promise.all(
        [files.remove('no/file'), files.read('no/file'), files.move('no/file', 'to')].map(rejects),
      ),
    }),
    expected: { size: null, list: [], refused: [false, true, true] },
  },
  {
    name: 'a move makes its folders and replaces what is there',
    async observe({ files }) {
      await files.write('cache/old', bytes(1, 1));
      await files.write('cache/new', bytes(2));
      await files.move('cache/old', 'photos/deep/file');
      await files.move('cache/new', 'photos/deep/file');
      return { left: await files.list('cache'), read: [...(await files.read('photos/deep/file'))] };
    },
    expected: { left: [], read: [2] },
  },
  {
    name: 'removing a folder takes its contents and nothing else',
    async observe({ files }) {
      const paths = ['cache/a', 'cache/deep/b', 'cached/c'];
      await Promise.all(paths.map((path) => files.write(path, bytes(1))));
      await files.remove('cache');
      return {
        sizes: await Promise.all(paths.map((path) => files.size(path))),
        hasSpace: (await files.freeSpace()) > 0,
      };
    },
    expected: { sizes: [null, null, 1], hasSpace: true },
  },
];

const otherCases: ContractCase[] = [
  {
    name: 'a secret is never overwritten',
    async observe({ secrets }) {
      const before = await secrets.read('one');
      await secrets.add('one', bytes(1, 2));
      await secrets.add('one', bytes(3));
      await secrets.add('two', bytes(4));
      const stored = [await secrets.read('one'), await secrets.read('two')];
      return [before, ...stored.map((secret) => [...(secret ?? [])])];
    },
    expected: [null, [1, 2], [4]],
  },
  {
    name: 'the install has one id',
    async observe(device) {
      const ids = await Promise.all([device.installId(), device.installId()]);
      return {
        different: new Set([...ids, await device.installId()]).size,
        long: ids[0].length > 15,
      };
    },
    expected: { different: 1, long: true },
  },
  {
    name: 'a picture is shrunk to each size but never enlarged',
    async observe({ photos, typesetter }) {
      const paragraph = { text: 'Stopcock', fontSize: 20, bold: false, width: 500 };
      const [line] = await typesetter.drawParagraph(paragraph);
      const photo = await photos.fromBytes(line?.png ?? bytes());
      const size = await photo.measure();
      const [large, small] = (await photo.encode([2048, 50])) ?? [];
      return {
        unchanged: large?.width === size?.width && large?.height === size?.height,
        smallWidth: small?.width,
        signature: [...(small?.bytes.subarray(0, 3) ?? [])],
      };
    },
    expected: { unchanged: true, smallWidth: 50, signature: [0xff, 0xd8, 0xff] },
  },
  {
    name: 'a file that is no picture has no size and no encoding',
    async observe({ photos }) {
      const photo = await photos.fromBytes(new TextEncoder().encode('Dear plumber'));
      return [photo.byteSize, await photo.measure(), await photo.encode([100])];
    },
    expected: [12, null, null],
  },
  {
    name: 'a drawn paragraph keeps its text and its width, and fonts are TrueType',
    async observe({ typesetter }) {
      const paragraph = { text: 'one two three four', fontSize: 14, bold: true, width: 70 };
      const lines = await typesetter.drawParagraph(paragraph);
      return {
        text: lines.map(({ text }) => text).join(''),
        wrapped: lines.length > 1 && lines.every(({ width }) => width <= paragraph.width),
        font: [...(await typesetter.readFont('NotoSans-Bold')).subarray(0, 4)],
      };
    },
    expected: { text: 'one two three four', wrapped: true, font: [0, 1, 0, 0] },
  },
];

export const deviceContract = [...databaseCases, ...fileCases, ...otherCases];
