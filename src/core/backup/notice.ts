// Whether Home should say anything about backups.
import { secretIdSetting } from '../codes/keyring';
import { readSetting, revisionSetting, type Setting } from '../home/settings';
import type { Home } from '../home/types';
import {
  lastBackupFileSetting,
  lastCloudBackupSetting,
  type BackupStatus,
  type SavedBackup,
} from './state';

export type Notice = 'failing' | 'none' | 'noneInBrowser' | 'stale' | 'storageNotKept';

export type Storage = 'lasting' | 'erasable' | 'erasableUnasked';

const itemsWorthABackup = 5;
const staleAfter = 7 * 24 * 60 * 60 * 1000;

/** Null if it was a backup of another home, from before a restore, or under words since lost. */
export function lastBackup(home: Home, kind: Setting<SavedBackup | null>): SavedBackup | null {
  const saved = readSetting(home, kind);
  return saved?.secretId === readSetting(home, secretIdSetting) ? saved : null;
}

/** A browser's storage is `erasable` by the person, and `erasableUnasked` if it refused to keep it. */
export function backupNotice(
  home: Home,
  status: BackupStatus,
  storage: Storage,
  now: Date,
): Notice | null {
  if (status.kind === 'failed') return 'failing';
  if (status.kind !== 'off' || home.items.size === 0) return null;
  const [last] = [lastCloudBackupSetting, lastBackupFileSetting]
    .flatMap((kind) => lastBackup(home, kind) ?? [])
    .sort((a, b) => b.revision - a.revision);
  if (storage === 'lasting') return !last && home.items.size >= itemsWorthABackup ? 'none' : null;
  if (!last) return storage === 'erasable' ? 'noneInBrowser' : 'storageNotKept';
  const hasChanged = last.revision !== readSetting(home, revisionSetting);
  return hasChanged && Math.abs(now.getTime() - Date.parse(last.at)) > staleAfter ? 'stale' : null;
}
