import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import {
  addItem,
  backUp,
  backupBytes,
  contentsOf,
  deviceWithWords,
  filesUnder,
  furnish,
  pass,
  pickedBytes,
  restoreBytes,
} from '../../platform/test/testBackup';
import { must, openStore } from '../../platform/test/testDevice';
import { startNewSecret } from '../codes/recovery';
import { newSecret } from '../codes/secret';
import { limits } from '../limits';
import { NoSpaceError } from '../outcome';
import { openBackupFile, writeBackupFile } from './backupFile';
import { unwatchedJob } from './job';
import { readRecords } from './readRecords';
import { recordsOf } from './records';
import { stageRestore } from './restore';

let home: Awaited<ReturnType<typeof deviceWithWords>>;
let zip: Uint8Array;

beforeAll(async () => {
  home = await deviceWithWords();
  await furnish(home.store);
  await backUp(home.store);
  zip = await backupBytes(home.store);
});

function withSnapshot(change: (bytes: Buffer) => void) {
  const entries = unzipSync(zip);
  const name = Object.keys(entries).find((path) => path.endsWith('.snapshot'))!;
  const bytes = Buffer.from(entries[name]!);
  change(bytes);
  return zipSync({ ...entries, [name]: bytes });
}

test('no name, note, code or JPEG header can be read in a file or a folder', () => {
  const paths = filesUnder(home.folder);
  const all = Buffer.concat([zip, Buffer.from(paths.join()), ...paths.map((p) => readFileSync(p))]);
  for (const plain of ['Stopcock', 'Basement', 'clockwise', 'hunter2', 'JFIF', '.jpg', 'walls']) {
    expect(all.includes(plain)).toBe(false);
  }
});

test('any flipped byte is caught or harmless', async () => {
  const whole = await contentsOf(home.store);
  const fates = new Set<string>();
  const flip = fc.asyncProperty(fc.noBias(fc.nat(zip.length - 1)), fc.nat(7), async (at, bit) => {
    const altered = zip.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte));
    const store = await openStore();
    const backups = await openBackupFile(pickedBytes(altered));
    const staged = backups.ok
      ? await stageRestore(store, backups.value[0]!, home.secret, unwatchedJob)
      : backups;
    if (!staged.ok) return void fates.add('refused');
    if (staged.value.lostFiles > 0) return void fates.add('named');
    must(await staged.value.swapIn(pass));
    expect(await contentsOf(store)).toEqual(whole);
    fates.add('harmless');
  });
  await fc.assert(flip, { seed: 6, numRuns: 100 });
  expect([...fates].sort()).toEqual(['harmless', 'named', 'refused']);
});

test.each<[string, () => Uint8Array]>([
  ['notABackup', () => new Uint8Array()],
  ['notABackup', () => Buffer.from('name,room\nStopcock,Basement')],
  ['notABackup', () => zipSync({ 'photo.jpg': new Uint8Array(9) })],
  ['brokenZip', () => zip.subarray(0, zip.length - 30)],
  ['damaged', () => withSnapshot((bytes) => bytes.fill(0, bytes.length - 8))],
  ['newerFormat', () => withSnapshot((bytes) => bytes.write('Home Guide backup 2'))],
  ['unsafeNames', () => zipSync({ ...unzipSync(zip), '../../evil': new Uint8Array(1) })],
  ['expandsHugely', () => zipSync({ ...unzipSync(zip), zeros: new Uint8Array(3_000_000) })],
])('a bad file is refused as %s, and the home is untouched', async (reason, bytes) => {
  const { store, world } = await deviceWithWords();
  await addItem(store, 'Mine');
  world.beforeWrite = jest.fn();
  expect(await restoreBytes(store, bytes(), home.secret)).toEqual({ ok: false, reason });
  expect(world.beforeWrite).not.toHaveBeenCalled();
});

test('another secret opens nothing', async () => {
  const opened = await restoreBytes(await openStore(), zip, await newSecret());
  expect(opened).toEqual({ ok: false, reason: 'damaged' });
});

test('a backup folder that was zipped by something else opens as a file', async () => {
  const entries = filesUnder(home.folder).map((path) => [
    `Drive/${relative(home.folder, path)}`,
    readFileSync(path),
  ]);
  const store = await openStore();
  must(await restoreBytes(store, zipSync(Object.fromEntries(entries)), home.secret));
  expect(await contentsOf(store)).toEqual(await contentsOf(home.store));
});

test('no file is left by an empty home, a full disk, Cancel or words not yet on paper', async () => {
  const { store, world } = await deviceWithWords();
  const write = (job = unwatchedJob) => writeBackupFile(store, pass, 'backup', job);
  expect(await write()).toMatchObject({ reason: 'emptyHome' });
  await addItem(store, 'Safe');
  const cancelled = { ...unwatchedJob, isCancelled: () => true };
  expect(await write(cancelled)).toMatchObject({ reason: 'cancelled' });
  world.beforeWrite = (what) => {
    if (what.startsWith('append')) throw new NoSpaceError();
  };
  expect(await write()).toMatchObject({ reason: 'noSpace' });
  must(await startNewSecret(store));
  expect(await write()).toMatchObject({ reason: 'wordsNotConfirmed' });
  expect(filesUnder(world.folder)).toEqual([]);
});

describe('records that the app could not have saved are refused', () => {
  async function read(change: (records: ReturnType<typeof JSON.parse>) => unknown) {
    const records = JSON.parse(JSON.stringify(await recordsOf(home.store, home.store.home)));
    change(records);
    return readRecords(Buffer.from(JSON.stringify(records)));
  }
  const withItems = (count: number) =>
    read(({ items }) => {
      while (items.length < count) items.push({ ...items[1], id: String(items.length) });
    });

  test('up to the limit on items, and not over it', async () => {
    expect((await withItems(limits.items))?.items).toHaveLength(limits.items);
    expect(await withItems(limits.items + 1)).toBeNull();
  });

  test.each<[string, Parameters<typeof read>[0]]>([
    ['a file id that climbs', ({ items }) => (items[0].photos[0].id = '../../home')],
    ['a container loop', ({ items }) => (items[0].containerId = items[1].id)],
    ['a loop in Recently deleted', ({ deleted: [{ id, items }] }) => (items[0].containerId = id)],
    ['a room that is not there', ({ items }) => (items[0].roomId = 'gone')],
    ['a pin on nothing', ({ pins }) => (pins[0].viewId = 'gone')],
    ['one id twice', ({ items }) => items.push(items[0])],
    ['a note over its limit', ({ items }) => (items[0].note = 'x'.repeat(limits.note + 1))],
    ['no real date', ({ items }) => (items[0].createdAt = '2027-13-45T00:00:00Z')],
    ["a device's setting", ({ settings }) => (settings[0].scope = 'device')],
    ['a setting of the wrong shape', ({ settings }) => (settings[0].id = 'aboutHome')],
  ])('%s', async (_, change) => {
    expect(await read(change)).toBeNull();
  });
});
