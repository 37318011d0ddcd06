import type { RouteTable } from '../route';

export type UpkeepRoutes = {
  WalkThrough: undefined;
  Reminders: undefined;
  Labels: undefined;
};

export const upkeepRoutes: Partial<RouteTable<UpkeepRoutes>> = {};
