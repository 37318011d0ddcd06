import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openStore } from '../../platform/test/testDevice';
import { revisionSetting } from '../home/settings';
import { giveTip, tipsSetting } from './tips';

const src = join(__dirname, '../..');

const sources = readdirSync(src, { recursive: true, encoding: 'utf8' })
  .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
  .map((path) => ({ path, text: readFileSync(join(src, path), 'utf8') }));

const filesThatSay = (pattern: RegExp) =>
  sources.flatMap(({ path, text }) => (pattern.test(text) ? path : [])).sort();

test('nothing but the tip jar can read the record of tips, so a tip can unlock nothing', () => {
  expect(filesThatSay(/\btipsSetting\b/)).toEqual([
    'core/tips/tips.ts',
    'screens/tips/TipsScreen.tsx',
  ]);
  // Nor by its id, nor by asking the store.
  expect(filesThatSay(/(id: |\.(get|has)\()'tips'/)).toEqual(['core/tips/tips.ts']);
  expect(filesThatSay(/\.(buy|finishPending)\(/)).toEqual(['core/tips/tips.ts']);
  expect(filesThatSay(/'react-native-iap'/)).toEqual(['platform/phone/tipStore.ts']);
});

test('a tip changes nothing in the home, and nothing that a backup holds', async () => {
  const store = await openStore();
  const before = store.home;
  await giveTip(store, { buy: async () => 'paid' }, 'large');
  expect(store.setting(tipsSetting).paid).toHaveLength(1);
  expect([...store.home.settings.values()]).toMatchObject([{ id: 'tips', scope: 'device' }]);
  expect({ ...store.home, settings: before.settings }).toEqual(before);
  expect(store.setting(revisionSetting)).toBe(0);
});
