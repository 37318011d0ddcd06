// The files in ./frozen were written by released versions. Add to them, and never change them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addItem, addPhoto, contentsOf, restoreBytes } from '../../platform/test/testBackup';
import { must, openStore, testDevice } from '../../platform/test/testDevice';
import { revealCodes } from '../codes/codes';
import { passScreenLock } from '../codes/gate';
import { recoverSecret } from '../codes/recovery';
import { readWords } from '../codes/words';

describe.each(['version-1'])('%s', (version) => {
  const frozen = (extension: string) =>
    readFileSync(join(__dirname, 'frozen', `${version}.${extension}`));
  const { words, files, home } = JSON.parse(frozen('json').toString());
  const secret = async () => must(await readWords(words, [home.settings.secretId.value]));

  test('its backup restores with its photos, and new ones can be added', async () => {
    const store = await openStore();
    must(await restoreBytes(store, frozen('zip'), await secret()));
    expect(await contentsOf(store)).toMatchObject(home);
    expect(Object.keys((await contentsOf(store)).files).sort()).toEqual(files);
    await addItem(store, 'New', { photos: [await addPhoto(store)] });
    expect(Object.keys((await contentsOf(store)).files)).toHaveLength(files.length + 3);
  });

  test('its database opens without its key, and its codes open with the words', async () => {
    const store = await openStore(testDevice({}, new Uint8Array(frozen('sqlite'))));
    expect(Object.fromEntries(store.home.items)).toMatchObject(home.items);
    const pass = must(await passScreenLock(store, ''));
    const hidden = await revealCodes(store, pass, Object.keys(home.codes));
    expect(hidden).toEqual({ ok: false, reason: 'secretMissing' });
    must(await recoverSecret(store, await secret()));
    expect(await contentsOf(store)).toMatchObject(home);
  });
});
