import { forgetExpiredHomes } from '../backup/replacedHomes';
import { forgetOldImport } from '../lists/lastImport';
import { pruneDrafts } from './drafts';
import { deleteExpired } from './recentlyDeleted';
import type { HomeStore } from './store';

/** Erases what has waited long enough, and what a crash left. What fails is tried at the next start. */
export async function tidyUp(store: HomeStore): Promise<void> {
  await store.change(deleteExpired);
  await store.change(pruneDrafts);
  await store.change(forgetExpiredHomes);
  await forgetOldImport(store);
  await store.sweepFiles().catch(() => undefined);
}
