// Usage: try list FILE
import { planImport } from '../../src/core/lists/plan';
import { openList } from '../../src/core/lists/read/openList';
import { fileFromDisk } from '../../src/platform/node/files';
import { describeListProblem } from '../../src/strings/describeListProblem';
import { createStrings } from '../../src/strings/i18n';
import { withTemporaryHome } from '../homeSet';

export async function run([path]: string[]): Promise<void> {
  if (!path) throw new Error('Name a list file.');
  const { t } = createStrings('en-US');
  const list = await openList(await fileFromDisk(path));
  if (!list.ok) throw new Error(t(`lists.refusals.${list.reason}`, { row: list.row ?? 1 }));

  const plan = await withTemporaryHome((store) => planImport(store.home, list.value));
  const problems = plan.problems.map((problem) => describeListProblem(t, problem));
  if (plan.obstacle) {
    throw new Error([t(`lists.refusals.${plan.obstacle}`), ...problems.slice(0, 10)].join('\n'));
  }
  const roomNames = new Map(plan.newRooms.map(({ id, name }) => [id, name]));
  const items = plan.rows.map(({ entry, fields }) => ({
    name: fields.name,
    room: roomNames.get(fields.roomId ?? '') ?? '',
    whereText: fields.whereText,
    note: fields.note,
    code: entry.code,
    category: fields.category,
  }));
  console.log(JSON.stringify({ items, problems }, null, 2));
}
