// Bundled by Metro and run by engine.ts: each job that leans on a library made for browsers or Node.
import '../../src/platform/phone/webStandards';
import { openBackupFile, writeBackupFile } from '../../src/core/backup/backupFile';
import { unwatchedJob } from '../../src/core/backup/job';
import { stageRestore } from '../../src/core/backup/restore';
import type { PickedFile } from '../../src/core/capabilities/files';
import { sealCodes } from '../../src/core/codes/codes';
import { passScreenLock } from '../../src/core/codes/gate';
import { homeSecret } from '../../src/core/codes/keyring';
import { confirmedSecretSetting } from '../../src/core/codes/recovery';
import type { Device } from '../../src/core/device';
import { writeGuide } from '../../src/core/guide/writeGuide';
import { saveItems } from '../../src/core/home/items';
import { HomeStore } from '../../src/core/home/store';
import { exportList } from '../../src/core/lists/exportList';
import { planImport } from '../../src/core/lists/plan';
import { fileOf, openList } from '../../src/core/lists/read/openList';
import type { Outcome } from '../../src/core/outcome';
import { search } from '../../src/core/search/search';
import { SearchIndex } from '../../src/core/search/searchIndex';
import { guideWording } from '../../src/strings/guidePaper';
import { createStrings } from '../../src/strings/i18n';

function must<Value>(outcome: Outcome<Value, string>): Value {
  if (!outcome.ok) throw new Error(`Refused: ${outcome.reason}`);
  return outcome.value;
}

async function picked({ files }: Device, path: string): Promise<PickedFile> {
  return fileOf(path, await files.read(path));
}

async function runJobs(device: Device): Promise<void> {
  const { t } = createStrings('en-GB');
  const store = must(await HomeStore.open(device));
  const id = crypto.randomUUID();
  const code = must(await sealCodes(store, new Map([[id, '4471']]))).get(id);
  const item = { id, name: 'Stopcock', whereText: 'Кухня, 邮箱', code, codeInGuide: true };
  must(await store.change((edit) => saveItems(edit, [item])));
  const pass = must(await passScreenLock(store, ''));

  if (search(new SearchIndex(store.home), 'water').hits.length !== 1) throw new Error('No match.');

  const guide = { wording: guideWording(t), codesPass: pass, password: 'open sesame' };
  must(await writeGuide(store, 'cache/guide.pdf', guide));

  const exported = must(await exportList(store, { name: 'Things', withPhotos: true, pass }));
  const latin1 = Uint8Array.from('Name,Where\nClé,Derrière la chaudière', (letter) =>
    letter.charCodeAt(0),
  );
  for (const list of [await picked(device, exported.file.path), fileOf('a.csv', latin1)]) {
    const { rows } = await planImport(store.home, must(await openList(list)));
    if (rows.length !== 1) throw new Error(`${list.name} was misread.`);
  }

  const secret = must(await homeSecret(store));
  must(await store.set(confirmedSecretSetting, secret.id));
  const { file } = must(await writeBackupFile(store, pass, 'backup', unwatchedJob));
  for (const backup of must(await openBackupFile(await picked(device, file.path)))) {
    must(await stageRestore(store, backup, secret, unwatchedJob));
  }
}

Object.assign(globalThis, { runJobs });
