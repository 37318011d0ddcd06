// Usage: try guide SET.json OUT.pdf [--codes]
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { passScreenLock } from '../../src/core/codes/gate';
import { writeGuide } from '../../src/core/guide/writeGuide';
import { guideWording } from '../../src/strings/guidePaper';
import { createStrings } from '../../src/strings/i18n';
import { readHomeSet, saveHomeSet, withTemporaryHome } from '../homeSet';
import { valueOf } from '../../src/core/outcome';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { codes: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [setPath, outPath] = positionals;
  if (!outPath) throw new Error('Usage: try guide SET.json OUT.pdf [--codes]');
  const set = await readHomeSet(setPath);
  await withTemporaryHome(async (store) => {
    await saveHomeSet(store, set);
    const { t } = createStrings(store.device.locale.languageTag);
    const codesPass = values.codes ? valueOf(await passScreenLock(store, '')) : undefined;
    const path = 'cache/guide.pdf';
    const made = await writeGuide(store, path, { wording: guideWording(t), codesPass });
    if (!made.ok && made.reason === 'nothingSelected') throw new Error(t('guide.noItems'));
    valueOf(made);
    await writeFile(outPath, await store.device.files.read(path));
  });
}
