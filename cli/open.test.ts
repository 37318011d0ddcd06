import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { wordsOf } from '../src/core/codes/words';
import frozen from '../src/core/backup/frozen/version-1.json';
import { backUp, deviceWithWords, filesUnder, furnish } from '../src/platform/test/testBackup';
import { temporaryFolder } from '../src/platform/test/testDevice';
import { run } from './open';

const zip = join(__dirname, '../src/core/backup/frozen/version-1.zip');
const newFolder = () => join(temporaryFolder(), 'out');
const homeIn = (out: string) => JSON.parse(readFileSync(join(out, 'home.json'), 'utf8'));

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

test('a backup file becomes plain photos and a home.json with its codes', async () => {
  const out = newFolder();
  await run([zip, out], async () => frozen.words.toUpperCase().replaceAll(' ', '\n'));
  const [stopcock, , shelf] = homeIn(out).items;
  expect(stopcock).toMatchObject({ name: 'Stopcock', room: 'Basement', code: 'hunter2-4471' });
  expect(readFileSync(join(out, shelf.photos[0].file), 'latin1')).toMatch(/^\xff\xd8.*\xff\xd9$/s);
  await expect(run([zip, out], async () => frozen.words)).rejects.toThrow('is not empty');
});

test('a wrong word is pointed at, and nothing is written', async () => {
  const out = newFolder();
  const words = frozen.words.replace(/\w+$/, 'zzz');
  await expect(run([zip, out], async () => words)).rejects.toThrow('Word 12, “zzz”');
  expect(existsSync(out)).toBe(false);
});

test('in a folder, a damaged snapshot is passed over and a lost photo is named', async () => {
  const { store, folder, secret } = await deviceWithWords();
  const { photo } = await furnish(store);
  await backUp(store);
  await backUp(store);
  const find = (part: string) => filesUnder(folder).find((path) => path.includes(part))!;
  writeFileSync(find('snapshots/2-'), '');
  rmSync(find(photo.id));
  const out = newFolder();
  const opening = run([folder, out], async () => wordsOf(secret).join(' '));
  await expect(opening).rejects.toThrow('"Stopcock"');
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('Trying an earlier one'));
  expect(homeIn(out).items).toHaveLength(2);
});
