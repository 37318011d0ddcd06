// Homes that a restore or an undo replaced. Each is kept whole for 30 days.
import type { Edit } from '../home/edit';
import { daysLeft } from '../home/recentlyDeleted';
import type { Setting } from '../home/settings';
import type { Home, Timestamp } from '../home/types';
import { ok, type Outcome } from '../outcome';

/** Its records are in the kept file of this id. */
export type ReplacedHome = { id: string; replacedAt: Timestamp; items: number; rooms: number };

const prefix = 'replacedHome/';

export function replacedHomeSetting(
  id: string,
  fileIds: readonly string[] = [],
): Setting<ReplacedHome | null> {
  return { id: prefix + id, scope: 'device', fallback: null, fileIds: () => [id, ...fileIds] };
}

/** Newest first. */
export function replacedHomes(home: Pick<Home, 'settings'>): ReplacedHome[] {
  return [...home.settings.values()]
    .filter(({ id, scope }) => scope === 'device' && id.startsWith(prefix))
    .map(({ value }) => value as ReplacedHome)
    .reverse()
    .sort((a, b) => Date.parse(b.replacedAt) - Date.parse(a.replacedAt));
}

/** The store then erases the files that only those homes needed. */
export function forgetExpiredHomes(edit: Edit): Outcome<void, never> {
  for (const { id, replacedAt } of replacedHomes(edit.home)) {
    if (daysLeft(replacedAt, edit.now) <= 0) edit.remove('settings', replacedHomeSetting(id).id);
  }
  return ok();
}
