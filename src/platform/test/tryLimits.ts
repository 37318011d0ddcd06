// Tries each limit at its edge and just past it, and prints what came of each as JSON.
// limits.test.ts runs it in a Node of its own, to cap its memory.
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { openBackupFile, writeBackupFile } from '../../core/backup/backupFile';
import { unwatchedJob } from '../../core/backup/job';
import { readSummary, stageRestore } from '../../core/backup/restore';
import { passScreenLock } from '../../core/codes/gate';
import { recoverSecret } from '../../core/codes/recovery';
import { secretFrom } from '../../core/codes/secret';
import { saveItems } from '../../core/home/items';
import { saveRoom } from '../../core/home/rooms';
import { HomeStore } from '../../core/home/store';
import { limits } from '../../core/limits';
import { fileOf, openList } from '../../core/lists/read/openList';
import { ok, valueOf, type Outcome } from '../../core/outcome';
import { buildModel } from '../../core/scan/model';
import { scanOf } from '../../core/scan/readScan';
import { readPickedScan } from '../../core/scan/storedScans';
import { kitchenPlan, syntheticScan } from '../../core/scan/syntheticScan';
import { nodeDevice } from '../node/device';
import { fileFromDisk } from '../node/files';

type Tried = Outcome<unknown, string>;

const textFile = (text: string) => fileOf('file', new TextEncoder().encode(text));
const named = (count: number) =>
  Array.from({ length: count }, (_, n) => ({ id: `${n}`, name: `${n}` }));

async function tryScan(text: string): Promise<Tried> {
  const file = await readPickedScan(textFile(text));
  return file.ok ? ok(buildModel(scanOf(file.value))) : file;
}

async function tryLimits(scratch: string): Promise<Record<string, string[]>> {
  const results: Record<string, string[]> = {};
  const edge = async (name: string, attempt: (excess: number) => Promise<Tried>) => {
    const outcomes = [await attempt(0), await attempt(1)];
    results[name] = outcomes.map((outcome) => (outcome.ok ? 'ok' : outcome.reason));
  };
  const folder = mkdtempSync(join(scratch, 'home-'));
  const store = valueOf(await HomeStore.open(nodeDevice(folder)));

  await edge('items', (excess) =>
    store.change((edit) => saveItems(edit, named(limits.items + excess))),
  );
  await edge('rooms', (excess) =>
    store.change((edit) => {
      const saved = named(limits.rooms + excess).map((room) => saveRoom(edit, room));
      return saved.find((outcome) => !outcome.ok) ?? ok();
    }),
  );

  const row = `Torch,Hall,${'Keep it dry. '.repeat(42)}\n`;
  const list = `Item,Room,Notes\n${row.repeat(limits.items)}`;
  await edge('listBytes', (excess) => openList(textFile(list.slice(0, limits.listBytes + excess))));

  const kitchen = syntheticScan(kitchenPlan);
  await edge('scanBytes', (excess) =>
    tryScan(JSON.stringify(kitchen).padEnd(limits.scanBytes + excess)),
  );
  await edge('scanElements', (excess) =>
    tryScan(JSON.stringify({ walls: Array(limits.scanElements + excess).fill(kitchen.walls[0]) })),
  );

  const secret = await secretFrom(new Uint8Array(16).fill(7));
  valueOf(await recoverSecret(store, secret));
  const pass = valueOf(await passScreenLock(store, ''));
  const { file } = valueOf(await writeBackupFile(store, pass, 'backup', unwatchedJob));
  const [backup] = valueOf(await openBackupFile(await fileFromDisk(join(folder, file.path))));
  if (!backup) throw new Error('No backup was found.');
  // A restore asks for room for three copies of the records.
  const needed = 3 * valueOf(await readSummary(backup, secret)).recordBytes;
  await edge('freeSpace', async (excess) => {
    const device = nodeDevice(mkdtempSync(join(scratch, 'restored-')));
    const files = { ...device.files, freeSpace: async () => needed - excess };
    const empty = valueOf(await HomeStore.open({ ...device, files }));
    const staged = await stageRestore(empty, backup, secret, unwatchedJob);
    return staged.ok ? staged.value.swapIn(pass) : staged;
  });
  return results;
}

void tryLimits(process.argv[2] ?? '').then((results) => console.log(JSON.stringify(results)));
