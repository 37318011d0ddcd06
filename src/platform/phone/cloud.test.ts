import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { ok, refuse } from '../../core/outcome';
import { fakePhone, filesOn, isAndroid, phoneDevice, world } from '../test/phone/fakePhone';
import { must } from '../test/testDevice';

const bytes = (...values: number[]) => new Uint8Array(values);

async function choose(cloud, name: string) {
  const uri = join(world.root, name);
  mkdirSync(uri);
  world.answer = { uri };
  must(await cloud.folder.choose());
  return uri;
}

async function connected() {
  const { cloud } = fakePhone();
  return { cloud, folder: isAndroid ? await choose(cloud, 'Drive') : '' };
}

test('any run of uploads and removals, even all at once, leaves what a map would hold', async () => {
  const name = fc.constantFrom('top', 'a/one', 'a/photos/two', 'a/photos/three', 'ab/one');
  const steps = fc.array(fc.tuple(name, fc.option(fc.uint8Array({ maxLength: 4 }), { freq: 3 })));
  const holds = fc.asyncProperty(steps, async (steps) => {
    const { cloud } = await connected();
    const model = new Map([...new Map(steps)].filter(([, data]) => data));
    const results = steps.map(([name, data]) =>
      data ? cloud.upload(name, data) : cloud.remove(name),
    );
    (await Promise.all(results)).forEach(must);

    const names = [...model.keys()].sort();
    expect(must(await cloud.listBackups('')).sort()).toEqual(names);
    expect(must(await cloud.listBackups('a')).sort()).toEqual(
      names.filter((name) => name.startsWith('a/')),
    );
    for (const [name, data] of model) expect(await cloud.download(name, 4)).toEqual(ok(data));
  });
  await fc.assert(holds, { seed: 7, numRuns: 40 });
});

test('a download is refused when missing, or one byte over its limit', async () => {
  const { cloud } = await connected();
  await cloud.upload('a/one', bytes(1, 2, 3));
  expect(await cloud.download('a/one', 2)).toEqual(refuse('tooLarge'));
  expect(await cloud.download('a/two', 9)).toEqual(refuse('missing'));
  expect(await cloud.download('a/one/below', 9)).toEqual(refuse('missing'));
});

if (isAndroid) {
  test('the chosen folder is remembered, and the one before it let go', async () => {
    const { cloud } = fakePhone();
    expect(await cloud.isAvailable()).toEqual(refuse('noFolder'));
    expect(await cloud.folder.choose()).toEqual(refuse('cancelled'));
    const first = await choose(cloud, 'First');
    await cloud.upload('one', bytes(1));
    const second = await choose(cloud, 'Second');
    await cloud.upload('two', bytes(2));

    expect([filesOn(first), filesOn(second)]).toEqual([['one'], ['two']]);
    expect(world.folder.released).toEqual([first]);
    expect(await phoneDevice().cloud.folder.name()).toBe('Second');
  });

  test('a folder without a lasting grant is refused, and the old one kept', async () => {
    const { cloud } = await connected();
    world.answer = { uri: world.cache, bookmarkStatus: 'error' };
    expect(await cloud.folder.choose()).toEqual(refuse('cloudFailed'));
    expect(await cloud.folder.name()).toBe('Drive');
  });

  test('a revoked or deleted folder is named', async () => {
    const { cloud, folder } = await connected();
    world.folder.isGranted = false;
    expect(await cloud.upload('a/one', bytes(1))).toEqual(refuse('folderRevoked'));
    world.folder.isGranted = true;
    expect(await cloud.status('a')).toEqual(ok('stored'));
    rmSync(folder, { recursive: true });
    expect(await cloud.isAvailable()).toEqual(refuse('folderRevoked'));
  });

  test('a file that is cut off never takes its name', async () => {
    const { cloud, folder } = await connected();
    await cloud.upload('one', bytes(1));
    world.freeSpace = 1;
    expect(await cloud.upload('one', bytes(2, 2))).toEqual(refuse('noSpace'));
    expect(await cloud.download('one', 9)).toEqual(ok(bytes(1)));

    writeFileSync(join(folder, 'two.part'), 'left by a crash');
    expect(await cloud.listBackups('')).toEqual(ok(['one']));
    must(await cloud.upload('two', bytes(3)));
    expect(filesOn(folder).sort()).toEqual(['one', 'two']);
  });

  test('a folder of photos is listed once, not once a photo', async () => {
    const { cloud } = await connected();
    const names = Array.from({ length: 100 }, (_, index) => `a/photos/${index}`);
    for (const name of names) await cloud.upload(name, bytes(1));
    await cloud.listBackups('');
    for (const name of names) must(await cloud.download(name, 1));
    expect(world.folder.rowsListed).toBeLessThan(2 * names.length);
  });
} else {
  test.each([
    ['noAccount', 'noAccount'],
    ['cloudFull', 'cloudFull'],
    ['offline', 'offline'],
    ['noSpace', 'noSpace'],
    ['failed', 'cloudFailed'],
  ])('every iCloud call that rejects with %s gives %s', async (code, reason) => {
    const { cloud } = await connected();
    world.iCloud.fails = code;
    const results = await Promise.all([
      cloud.isAvailable(),
      cloud.upload('one', bytes(1)),
      cloud.listBackups(''),
      cloud.download('one', 1),
      cloud.status(''),
      cloud.remove('one'),
    ]);
    expect(results).toEqual(Array(6).fill(refuse(reason)));
  });

  test('a file in the container is not yet stored', async () => {
    const { cloud } = await connected();
    world.answer = 'uploading';
    expect(await cloud.status('a')).toEqual(ok('uploading'));
  });
}
