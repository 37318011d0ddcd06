import { Linking } from 'react-native';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { NoSpaceError, ok, refuse } from '../../core/outcome';
import { deviceContract } from '../contract/deviceContract';
import {
  coded,
  eraseLeftovers,
  fakePhone,
  filesOn,
  isAndroid,
  phoneDevice,
  world,
} from '../test/phone/fakePhone';
import { must, openStore, testPhoto } from '../test/testDevice';

const text = (words: string) => new Uint8Array(Buffer.from(words));

let phone;
let jpeg;
beforeAll(async () => void (jpeg = (await testPhoto().encode([320]))![0]!.bytes));
beforeEach(() => void (phone = fakePhone()));

test.each(deviceContract)('$name', async ({ observe, expected }) => {
  expect(await observe(phone)).toEqual(expected);
});

test.each([true, false])('there is a tip jar only where there is a store: %s', async (hasStore) => {
  world.hasStore = hasStore;
  const device = phoneDevice();
  await openStore(device);
  expect(device.tipStore !== null).toBe(hasStore);
  expect(world.store.visits).toBe(0);
});

describe('storage', () => {
  test('a full disk is named, and the old file stays whole', async () => {
    await phone.files.write('photos/a', text('old'));
    world.freeSpace = 2;
    await expect(phone.files.write('photos/a', text('newer'))).rejects.toThrow(NoSpaceError);
    expect(await phone.files.read('photos/a')).toEqual(text('old'));
    expect(filesOn()).toEqual(['documents/photos/a']);

    const writer = await phone.files.openWriter('cache/guide.pdf');
    await expect(writer.write(text('page'))).rejects.toThrow(NoSpaceError);
  });

  test('another failed write is not blamed on space', async () => {
    world.failsWrites = true;
    const error = await phone.files.write('a', text('x')).catch((error) => error);
    expect(error.code).toBe('EUNSPECIFIED');
  });

  test('a shown file keeps the characters of its name', async () => {
    await phone.files.write('cache/exports/Flat #2, 50% é?.pdf', text('guide'));
    const { uri } = await phone.files.show('cache/exports/Flat #2, 50% é?.pdf');
    expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('guide');
  });

  test('the database names a full disk, however SQLite words it', async () => {
    const { query, transaction } = await phone.openDatabase();
    await transaction([]);
    await transaction([['CREATE TABLE t (a)']]);
    await query('PRAGMA max_page_count = 2');
    const grow = () => transaction([['INSERT INTO t VALUES (?)', ['x'.repeat(50_000)]]]);
    await expect(grow()).rejects.toThrow(NoSpaceError);

    world.failsWrites = true;
    await expect(grow()).rejects.not.toThrow(NoSpaceError);
    world.freeSpace = 0;
    await expect(grow()).rejects.toThrow(NoSpaceError);
  });
});

describe('photos', () => {
  test('no copy of an original is left once it is released', async () => {
    world.answer = [jpeg, jpeg];
    const picked = must(await phone.photos.pick('library', 500));
    expect(await picked[1].encode([100])).toMatchObject([{ width: 100, height: 75 }]);
    await Promise.all(picked.map((photo) => photo.release()));
    expect(filesOn()).toEqual([]);
  });

  test('the next start erases what a crash left, and nothing else', async () => {
    world.answer = [jpeg];
    await phone.photos.pick('camera', 1);
    await phone.files.write('photos/kept', jpeg);
    await eraseLeftovers();
    expect(filesOn()).toEqual(['documents/photos/kept']);
  });

  test.each([
    ['library', null, 'cancelled'],
    ['library', [], 'cancelled'],
    ['library', { errorCode: 'others' }, 'notAPicture'],
    ['camera', { errorCode: 'camera_unavailable' }, 'noCamera'],
  ])('the %s resolving with %j is %s', async (source, answer, reason) => {
    world.answer = answer;
    expect(await phone.photos.pick(source, 5)).toEqual(refuse(reason));
  });

  test('a denied camera is never opened, and the library still is', async () => {
    world.cameraAllowed = false;
    expect(await phone.photos.pick('camera', 1)).toEqual(refuse('cameraDenied'));
    expect(world.received).toEqual([]);
    world.answer = [jpeg];
    expect(must(await phone.photos.pick('library', 1))).toHaveLength(1);
  });

  test('a full disk that looks like success is named', async () => {
    Object.assign(world, { answer: [jpeg], freeSpace: 100 });
    expect(await phone.photos.pick('camera', 1)).toEqual(refuse('noSpace'));
    expect(filesOn()).toEqual([]);
  });
});

describe('picking a file', () => {
  const list = { name: '../Things.csv', bytes: text('name,where') };

  test.each([
    ['a plain file', {}],
    ['a stream', { isStream: true }],
    ['a file of unknown size', { size: null }],
    ['a file of understated size', { size: 3 }],
  ])('%s is read in ranges and leaves no copy', async (_, quirk) => {
    world.answer = { ...list, ...quirk };
    const file = must(await phone.documents.pick('list'));
    expect(file).toMatchObject({ name: '../Things.csv', size: 10 });
    const parts = [await file.read(5, 99), await file.read(0, 4), await file.read(10, 12)];
    expect(parts).toEqual([text('where'), text('name'), text('')]);
    await file.release();
    expect(filesOn()).toEqual([]);
  });

  test.each([
    [null, 'cancelled'],
    [coded('ASYNC_OP_IN_PROGRESS'), 'cancelled'],
    [coded('UNABLE_TO_OPEN_FILE_TYPE'), 'unreadable'],
  ])('a picker that rejects with %s is %s', async (answer, reason) => {
    world.answer = answer;
    expect(await phone.documents.pick('scan')).toEqual(refuse(reason));
  });

  test('a copy that fails but resolves is refused, and its part erased', async () => {
    Object.assign(world, { answer: { ...list, isStream: true }, freeSpace: 4 });
    expect(await phone.documents.pick('backup')).toEqual(refuse('noSpace'));
    expect(filesOn(world.cache)).toEqual([]);
  });

  if (isAndroid) {
    test('a backup larger than the free space is read where it is', async () => {
      Object.assign(world, { answer: list, freeSpace: 4 });
      expect(await must(await phone.documents.pick('backup')).read(0, 10)).toEqual(list.bytes);
    });
  }
});

describe('handing a file over', () => {
  const guide = { path: 'cache/exports/Our home.pdf', mimeType: 'application/pdf' };
  beforeEach(() => phone.files.write(guide.path, text('%PDF')));

  test('saving copies it under its name', async () => {
    world.answer = {};
    expect(await phone.share.save(guide)).toEqual(ok());
    expect(world.received).toEqual([['Our home.pdf', '%PDF']]);
    expect(await phone.files.size(guide.path)).toBe(4);
  });

  test('a cancel is no failure, and an error that resolves is one', async () => {
    expect(await phone.share.save(guide)).toEqual(refuse('cancelled'));
    expect(await phone.share.print(guide)).toEqual(refuse('cancelled'));
    world.answer = { error: 'No data was copied to the destination file' };
    expect(await phone.share.save(guide)).toEqual(refuse('shareFailed'));
    expect(await phone.share.print(guide)).toEqual(ok());
    await phone.files.write(guide.path, text('locked'));
    expect(await phone.share.print(guide)).toEqual(refuse('shareFailed'));
  });

  if (isAndroid) {
    test('a shared file outlives the call, for half an hour', async () => {
      jest.useFakeTimers();
      expect(await phone.share.send(guide)).toEqual(ok());
      await phone.files.remove('cache/exports');
      expect(world.received[0]).toMatch(/\/Our home\.pdf$/);
      expect(readFileSync(world.received[0], 'utf8')).toBe('%PDF');
      await jest.advanceTimersByTimeAsync(30 * 60 * 1000);
      jest.useRealTimers();
      expect(filesOn()).toEqual([]);
    });
  } else {
    test('the share sheet tells a cancel from a share', async () => {
      expect(await phone.share.send(guide)).toEqual(refuse('cancelled'));
      world.answer = {};
      expect(await phone.share.send(guide)).toEqual(ok());
    });
  }
});

describe('secrets and the gate', () => {
  test('a secret that the keychain did not keep is an error', async () => {
    world.failsWrites = true;
    await expect(phone.secrets.add('id', text('secret'))).rejects.toThrow('did not keep');
  });

  if (isAndroid) {
    test('an entry whose Keystore key is lost can be stored again', async () => {
      await phone.secrets.add('id', text('secret'));
      world.keystoreKey++;
      await expect(phone.secrets.read('id')).rejects.toThrow();
      await phone.secrets.add('id', text('secret'));
      expect(await phone.secrets.read('id')).toEqual(text('secret'));
    });
  } else {
    test('a secret is synced, and survives a keychain that wrongly finds nothing', async () => {
      await phone.secrets.add('id', text('secret'));
      expect([...world.keychain.keys()]).toEqual(['app.homeguide.secret.id true']);
      Object.assign(world, { keychainMisses: 1, failsWrites: true });
      await phone.secrets.add('id', text('secret'));
      expect(await phone.secrets.read('id')).toEqual(text('secret'));
    });
  }

  test.each([
    [{ success: true }, 'passed'],
    [{ success: false }, 'failed'],
    [{}, 'failed'],
    [null, 'cancelled'],
    [coded('BIOMETRY_LOCKOUT'), 'failed'],
  ])('a check that ends in %j is %s', async (answer, result) => {
    world.answer = answer;
    expect(await phone.screenLock.check('Show the code')).toBe(result);
  });

  test.each([
    [true, true],
    [undefined, true],
    [false, false],
  ])('with no biometrics and isDeviceSecure %s, a lock is set: %s', async (secure, isSet) => {
    world.hasScreenLock = secure;
    expect(await phone.screenLock.isSet()).toBe(isSet);
  });

  test('a copy expires, and a failed one is reported', async () => {
    expect(await phone.clipboard.copyPrivately('4471')).toBe(true);
    expect(world.received).toEqual([['4471', 120]]);
    world.failsWrites = true;
    expect(await phone.clipboard.copyPrivately('4471')).toBe(false);
  });
});

test('a call dials only the number, and a tablet that cannot call says so', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error());
  expect(await phone.links.call('+44 (20) 7946-0000?body=x')).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+442079460000');
  expect(await phone.links.call('555 0100')).toBe(false);
});

test('only iOS has a room scanner', () => {
  expect(phone.scanner === null).toBe(isAndroid);
});

if (!isAndroid) {
  describe('scanning', () => {
    const scan = () =>
      phone.scanner.scan({ coaching: 'Slowly', finish: 'Finish', cancel: 'Cancel' });

    test('gives the geometry and a model that can be moved into the home', async () => {
      world.answer = { walls: [] };
      const { geometry, modelPath } = must(await scan());
      expect(geometry).toBe('{"walls":[]}');
      await phone.files.move(modelPath, 'scans/a.usdz');
      expect(filesOn()).toEqual(['documents/scans/a.usdz']);
    });

    test.each([
      ['cancelled', 'cancelled'],
      ['tooHot', 'tooHot'],
      ['roomTooLarge', 'roomTooLarge'],
      ['lostTracking', 'lostTracking'],
      ['failed', 'scanFailed'],
    ])('that ends in %s is %s and leaves nothing', async (code, reason) => {
      world.answer = code;
      expect(await scan()).toEqual(refuse(reason));
      expect(filesOn()).toEqual([]);
    });

    test('asks for the camera first', async () => {
      world.cameraAllowed = false;
      expect(await scan()).toEqual(refuse('cameraDenied'));
    });
  });
}
