import { must, openStore, testDevice } from '../../platform/test/testDevice';
import { saveItem } from '../home/items';
import { limits } from '../limits';
import { refuse } from '../outcome';
import { openCodes, resealCode, revealCodes, sealCodes } from './codes';
import {
  choosePin,
  gateKind,
  passPin,
  passScreenLock,
  removePin,
  secondsUntilNextTry,
} from './gate';
import { homeSecret, knownSecret, secretIdSetting } from './keyring';
import {
  recoverOldCodes,
  recoverSecret,
  resetPin,
  setAsideSecretIds,
  startNewSecret,
} from './recovery';
import { newSecret } from './secret';

async function saveCode(store, id, code) {
  const sealed = must(await sealCodes(store, new Map([[id, code]])));
  must(await store.change((edit) => saveItem(edit, { id, name: id, code: sealed.get(id) })));
}

async function homeWithCode({ hasScreenLock = true } = {}) {
  const device = testDevice();
  device.world.hasScreenLock = hasScreenLock;
  const store = await openStore(device);
  const pass = must(await (hasScreenLock ? passScreenLock(store, '') : choosePin(store, '2580')));
  await saveCode(store, 'alarm', 'maple!Otter42');
  const reveal = async (...ids) => Object.fromEntries(must(await revealCodes(store, pass, ids)));
  return { world: device.world, store, pass, reveal };
}

test('a code is sealed at rest, and opens only for its own item', async () => {
  const { world, store, pass, reveal } = await homeWithCode();
  expect(Buffer.from((await world.database).toFile()).includes('maple')).toBe(false);
  expect(await reveal('alarm')).toEqual({ alarm: 'maple!Otter42' });

  const [sealed] = await store.readCodes();
  expect(must(await openCodes(store, pass, [{ ...sealed, itemId: 'other' }])).size).toBe(0);
});

test('a code at its limit is kept whole, and a longer one is refused', async () => {
  const { store, reveal } = await homeWithCode();
  const longest = '🔑'.repeat(limits.code);
  await saveCode(store, 'long', longest);
  expect(await reveal('long')).toEqual({ long: longest });
  expect(await sealCodes(store, new Map([['a', `${longest}0`]]))).toEqual(refuse('codeTooLong'));
});

test('a keychain that reports nothing never causes a new secret', async () => {
  const { world, store, pass, reveal } = await homeWithCode();
  const secretId = store.setting(secretIdSetting);
  world.keychainForgets = true;
  expect(await revealCodes(store, pass, ['alarm'])).toEqual(refuse('secretMissing'));
  expect(await sealCodes(store, new Map([['a', '1']]))).toEqual(refuse('secretMissing'));
  must(await store.change((edit) => saveItem(edit, { id: 'alarm', note: 'Still usable' })));

  world.keychainForgets = false;
  expect(store.setting(secretIdSetting)).toBe(secretId);
  expect(await reveal('alarm')).toEqual({ alarm: 'maple!Otter42' });
});

test('a database that arrives without its key is mended by the words', async () => {
  const { world, store, pass } = await homeWithCode();
  const secret = must(await homeSecret(store));
  const moved = await openStore(testDevice({}, (await world.database).toFile()));
  expect(await revealCodes(moved, pass, ['alarm'])).toEqual(refuse('secretMissing'));

  must(await recoverSecret(moved, secret));
  expect(must(await revealCodes(moved, pass, ['alarm'])).get('alarm')).toBe('maple!Otter42');
});

test('removing the screen lock does not open the gate', async () => {
  const { world, store } = await homeWithCode();
  world.hasScreenLock = false;
  expect(await gateKind(store)).toBe('lockRemoved');
  expect(await passScreenLock(store, '')).toEqual(refuse('lockFailed'));
  expect(await choosePin(store, '1111')).toEqual(refuse('gateClosed'));
});

test('a PIN stays the gate until it is removed with that PIN', async () => {
  const { world, store, pass } = await homeWithCode({ hasScreenLock: false });
  expect(await choosePin(store, '1111')).toEqual(refuse('gateClosed'));
  expect(await removePin(store, pass)).toEqual(refuse('noScreenLock'));
  world.hasScreenLock = true;
  expect(await passScreenLock(store, '')).toEqual(refuse('lockFailed'));

  must(await removePin(store, must(await passPin(store, '2580'))));
  expect(await gateKind(store)).toBe('screenLock');
});

test('wrong PINs bring growing delays, which a restart does not end', async () => {
  const { world, store } = await homeWithCode({ hasScreenLock: false });
  const delays = [];
  for (let tries = 0; tries < 5; tries++) {
    world.advance(secondsUntilNextTry(store) * 1000);
    expect(await passPin(store, '0000')).toEqual(refuse('wrongPin'));
    delays.push(secondsUntilNextTry(store));
  }
  expect(delays).toEqual([0, 0, 15, 30, 60]);

  const restarted = await openStore(store.device);
  expect(await passPin(restarted, '2580')).toEqual(refuse('mustWait'));
  world.advance(60_000);
  must(await passPin(restarted, '2580'));
  expect(secondsUntilNextTry(restarted)).toBe(0);
});

test('starting again sets old codes aside until the old words are typed', async () => {
  const { store, reveal } = await homeWithCode({ hasScreenLock: false });
  await saveCode(store, 'safe', 'old');
  const old = must(await homeSecret(store));

  must(await resetPin(store, '1357', null));
  expect(await passPin(store, '2580')).toEqual(refuse('wrongPin'));
  must(await passPin(store, '1357'));
  expect(await reveal('alarm', 'safe')).toEqual({});
  expect(await knownSecret(store, old.id)).toBeNull();
  expect(await setAsideSecretIds(store)).toEqual([old.id]);

  await saveCode(store, 'safe', 'new');
  must(await recoverOldCodes(store, old));
  expect(await reveal('alarm', 'safe')).toEqual({ alarm: 'maple!Otter42', safe: 'new; old' });
  expect(await setAsideSecretIds(store)).toEqual([]);
});

test('a new secret for a missing one leaves the PIN as the gate', async () => {
  const { store } = await homeWithCode({ hasScreenLock: false });
  must(await startNewSecret(store));
  must(await passPin(store, '2580'));
});

test("a draft's code follows the home to a restored secret, but not past a new start", async () => {
  const { store, pass } = await homeWithCode();
  const [drafted] = await store.readCodes();
  must(await recoverSecret(store, await newSecret()));
  const resealed = must(await resealCode(store, drafted));
  expect(must(await openCodes(store, pass, [resealed])).get('alarm')).toBe('maple!Otter42');

  must(await startNewSecret(store));
  expect(await resealCode(store, drafted)).toEqual(refuse('codeUnreadable'));
});
