// What this device remembers about its backups. Start-up reads it, so it imports nothing heavy.
import type { CloudProblem } from '../capabilities/cloud';
import type { SecretProblem } from '../codes/keyring';
import type { Setting } from '../home/settings';
import type { Home, Timestamp } from '../home/types';
import type { SnapshotName } from './names';

export type BackupProblem = CloudProblem | SecretProblem | 'wordsNotConfirmed';

export type BackupStatus =
  | { kind: 'off' | 'empty' | 'waiting' | 'uploading' | 'done' }
  | { kind: 'running'; done: number; total: number }
  | { kind: 'failed'; problem: BackupProblem };

/** A backup that is safely stored, of the home as it was at `revision`. */
export type SavedBackup = { at: Timestamp; revision: number; secretId: string };

export const backupOnSetting: Setting<boolean> = {
  id: 'backupOn',
  scope: 'device',
  fallback: false,
};

/** The install is noted because a phone's own transfer copies this database to another. */
export const latestSnapshotSetting: Setting<{
  name: SnapshotName;
  revision: number;
  installId: string;
  isStored: boolean;
} | null> = { id: 'latestSnapshot', scope: 'device', fallback: null };

export const lastCloudBackupSetting: Setting<SavedBackup | null> = {
  id: 'lastCloudBackup',
  scope: 'device',
  fallback: null,
};

export const lastBackupFileSetting: Setting<SavedBackup | null> = {
  id: 'lastBackupFile',
  scope: 'device',
  fallback: null,
};

export function savedBackup(name: SnapshotName, revision: number): SavedBackup {
  return { at: name.madeAt, revision, secretId: name.secretId };
}

export function isEmptyHome(home: Home): boolean {
  return home.items.size === 0 && home.rooms.size === 0;
}
