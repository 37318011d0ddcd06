// Short ways to read and import lists in tests.
import { revealCodes } from '../../core/codes/codes';
import { passScreenLock } from '../../core/codes/gate';
import type { HomeStore } from '../../core/home/store';
import { importList } from '../../core/lists/importList';
import { planImport, type PlanChoices } from '../../core/lists/plan';
import { fileOf, openList } from '../../core/lists/read/openList';
import { must, openStore } from './testDevice';

type Content = string | Uint8Array;

export function listFile(content: Content) {
  return fileOf(
    'list',
    new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content),
  );
}

export async function planOf(store: HomeStore, content: Content, choices?: PlanChoices) {
  return planImport(store.home, must(await openList(listFile(content))), choices);
}

export async function passOf(store: HomeStore) {
  return must(await passScreenLock(store, 'Test'));
}

export async function importInto(store: HomeStore, content: Content, choices?: PlanChoices) {
  const plan = await planOf(store, content, choices);
  return must(await importList(store, plan, { pass: await passOf(store) }));
}

export async function codesOf(store: HomeStore) {
  return must(await revealCodes(store, await passOf(store), [...store.home.items.keys()]));
}

let emptyStore: Promise<HomeStore> | undefined;

/** Each item as `[name, room, where, note, code]`, and each problem as "kind" or "kind row". */
export async function readRows(content: Content, choices?: PlanChoices) {
  const plan = await planOf(await (emptyStore ??= openStore()), content, choices);
  return {
    rows: plan.rows.map(({ entry, fields }) => [
      fields.name,
      entry.room ?? '',
      fields.whereText,
      fields.note,
      entry.code,
    ]),
    problems: plan.problems.map(({ kind, row }) => (row ? `${kind} ${row}` : kind)),
  };
}
