import { join } from 'node:path';
import { deflateSync, strToU8, unzipSync, zipSync } from 'fflate';
import { fileFromDisk } from '../../platform/node/files';
import { must, testDevice } from '../../platform/test/testDevice';
import { NoSpaceError } from '../outcome';
import { inflateExactly } from './inflate';
import { listZip, readZipEntry } from './readZip';
import { writeZip } from './writeZip';

const text = (value: string) => new TextEncoder().encode(value);

async function picked(bytes: Uint8Array) {
  const device = testDevice();
  await device.files.write('picked.zip', new Uint8Array(bytes));
  return fileFromDisk(join(device.world.folder, 'picked.zip'));
}

test('another library reads what we write', async () => {
  const { files } = testDevice();
  await writeZip(files, 'cache/a.zip', async (add) => {
    await add('Étagère/邮箱.txt', text('hello'));
    await add('empty', text(''));
  });
  expect(unzipSync(await files.read('cache/a.zip'))).toEqual({
    'Étagère/邮箱.txt': strToU8('hello'),
    empty: new Uint8Array(),
  });
});

test.each([0, 6] as const)('we read what another library writes at level %d', async (level) => {
  const file = await picked(zipSync({ folder: { name: text('hello'.repeat(9)) } }, { level }));
  const entries = must(await listZip(file));
  expect([...entries.keys()]).toEqual(['folder/name']);
  expect(await readZipEntry(file, entries.get('folder/name')!)).toEqual(text('hello'.repeat(9)));
});

test('a full disk is reported as one', async () => {
  const device = testDevice();
  device.world.beforeWrite = (what) => {
    if (what.startsWith('append')) throw new NoSpaceError();
  };
  const writing = writeZip(device.files, 'cache/a.zip', (add) => add('a', text('hello')));
  await expect(writing).rejects.toBeInstanceOf(NoSpaceError);
});

test.each(['../a', 'a/../../b', '/etc/a', '..\\a', 'C:\\a'])('%s is refused', async (name) => {
  const file = await picked(zipSync({ [name]: text('x') }));
  expect(await listZip(file)).toEqual({ ok: false, reason: 'unsafeNames' });
});

test('data that unpacks to another size than it claims is refused', () => {
  const packed = deflateSync(new Uint8Array(100_000));
  expect(inflateExactly(packed, 100_000)).toHaveLength(100_000);
  expect(inflateExactly(packed, 99_999)).toBeNull();
  expect(inflateExactly(packed, 100_001)).toBeNull();
});
