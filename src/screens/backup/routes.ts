import type { RouteTable } from '../route';

export type BackupRoutes = {
  Backup: undefined;
  BackupFile: undefined;
  Restore: undefined;
};

export const backupRoutes: RouteTable<BackupRoutes> = {
  Backup: { path: 'backup', load: async () => (await import('./BackupScreen')).BackupScreen },
  BackupFile: {
    path: 'backup/file',
    load: async () => (await import('./BackupFileScreen')).BackupFileScreen,
  },
  Restore: { path: 'restore', load: async () => (await import('./RestoreScreen')).RestoreScreen },
};
