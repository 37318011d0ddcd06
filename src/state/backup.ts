import { atom, useAtomValue } from 'jotai';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { BackupScheduler } from '../core/backup/scheduler';
import type { BackupStatus } from '../core/backup/state';
import { storeAtom } from './home';

const off: BackupStatus = { kind: 'off' };

const schedulerAtom = atom((get) => {
  const store = get(storeAtom);
  return store.device.cloud && new BackupScheduler(store, store.device.cloud);
});

/** Null where the device has no place for automatic backups. */
export function useScheduler(): BackupScheduler | null {
  return useAtomValue(schedulerAtom);
}

/** Backs up for as long as the home is open. */
export function useAutomaticBackup(): void {
  const scheduler = useScheduler();
  useEffect(() => scheduler?.start(), [scheduler]);
}

export function useBackupStatus(): BackupStatus {
  const scheduler = useScheduler();
  const subscribe = useCallback(
    (listener: () => void) => scheduler?.subscribe(listener) ?? (() => {}),
    [scheduler],
  );
  return useSyncExternalStore(subscribe, () => scheduler?.status ?? off);
}
