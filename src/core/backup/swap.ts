// Puts one home in place of another, in a single commit, and keeps the one that it replaces.
import type { GatePass } from '../codes/gate';
import { secretIdSetting } from '../codes/keyring';
import { confirmedSecretSetting } from '../codes/recovery';
import type { Edit } from '../home/edit';
import { readSetting, writeSetting } from '../home/settings';
import type { HomeStore } from '../home/store';
import { fileIdsIn, keptPath } from '../home/storedFiles';
import { ok, refuse, writeProblem, type Outcome, type WriteProblem } from '../outcome';
import { readRecords } from './readRecords';
import { homeOf, recordsOf, replaceRecords, type Records } from './records';
import { replacedHomeSetting } from './replacedHomes';

function isWorthKeeping({ rooms, items, deleted, settings }: Records): boolean {
  const secretIds = [secretIdSetting.id, confirmedSecretSetting.id];
  return (
    rooms.length + items.length + deleted.length > 0 ||
    settings.some(({ id }) => !secretIds.includes(id))
  );
}

/** `finish` runs in the same commit, after the records are in place. */
export async function swapHome<Reason extends string = never>(
  store: HomeStore,
  next: Records,
  finish: (edit: Edit) => Promise<Outcome<void, Reason>>,
): Promise<Outcome<void, Reason | WriteProblem>> {
  const id = crypto.randomUUID();
  store.holdFile(id);
  const swapped = await store
    .change(async (edit) => {
      const current = await recordsOf(store, edit.home);
      if (isWorthKeeping(current)) {
        const json = new TextEncoder().encode(JSON.stringify(current));
        await store.device.files.write(keptPath(id), json);
        writeSetting(edit, replacedHomeSetting(id, [...fileIdsIn(homeOf(current))]), {
          id,
          replacedAt: edit.now,
          items: current.items.length,
          rooms: current.rooms.length,
        });
      }
      replaceRecords(edit, current, next);
      return finish(edit);
    })
    .catch(writeProblem);
  await store.releaseFiles([id]);
  return swapped;
}

/** Brings back a replaced home. If its secret was set aside meanwhile, its codes need its words. */
export async function undoRestore(
  store: HomeStore,
  _pass: GatePass,
  id: string,
): Promise<Outcome<void, 'replacedHomeGone' | WriteProblem>> {
  const json = await store.device.files.read(keptPath(id)).catch(() => null);
  const records = json && readRecords(json);
  if (!records) return refuse('replacedHomeGone');
  return swapHome<'replacedHomeGone' | WriteProblem>(store, records, async (edit) => {
    const setting = replacedHomeSetting(id);
    if (!readSetting(edit.home, setting)) return refuse('replacedHomeGone');
    edit.remove('settings', setting.id);
    return ok();
  });
}
