// try backup SET.json OUT.zip
import { copyFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { writeBackupFile } from '../../src/core/backup/backupFile';
import { unwatchedJob } from '../../src/core/backup/job';
import { passScreenLock } from '../../src/core/codes/gate';
import { homeSecret } from '../../src/core/codes/keyring';
import { confirmedSecretSetting } from '../../src/core/codes/recovery';
import { wordsOf } from '../../src/core/codes/words';
import { readHomeSet, saveHomeSet, withTemporaryHome } from '../homeSet';
import { valueOf } from '../../src/core/outcome';

export async function run([setPath, outPath]: string[]): Promise<void> {
  if (!outPath) throw new Error('Usage: try backup SET.json OUT.zip');
  const set = await readHomeSet(setPath);
  await withTemporaryHome(async (store) => {
    await saveHomeSet(store, set);
    const secret = valueOf(await homeSecret(store));
    valueOf(await store.set(confirmedSecretSetting, secret.id));
    const pass = valueOf(await passScreenLock(store, ''));
    const { file } = valueOf(await writeBackupFile(store, pass, 'backup', unwatchedJob));
    await copyFile(fileURLToPath((await store.device.files.show(file.path)).uri), outPath);
    console.log(wordsOf(secret).join(' '));
  });
}
