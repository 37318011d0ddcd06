import { daysLeft } from '../home/recentlyDeleted';
import type { Setting } from '../home/settings';
import type { HomeStore } from '../home/store';
import type { Timestamp } from '../home/types';

export type LastImport = {
  /** The kept file that holds what undoing it needs. */
  fileId: string;
  at: Timestamp;
  added: number;
  changed: number;
  /** Undoing it would replace stored codes, so it passes the gate. */
  changedCodes: boolean;
};

export const lastImportSetting: Setting<LastImport | null> = {
  id: 'lastImport',
  scope: 'device',
  fallback: null,
  fileIds: (last) => (last ? [last.fileId] : []),
};

/** Forgets an import once it is too old to undo. */
export async function forgetOldImport(store: HomeStore): Promise<void> {
  const last = store.setting(lastImportSetting);
  if (last && daysLeft(last.at, store.device.clock.now().toISOString()) <= 0) {
    await store.set(lastImportSetting, null);
  }
}
