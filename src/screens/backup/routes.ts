import type { RouteTable } from '../route';

export type BackupRoutes = {
  Backup: undefined;
  Restore: undefined;
};

export const backupRoutes: Partial<RouteTable<BackupRoutes>> = {};
