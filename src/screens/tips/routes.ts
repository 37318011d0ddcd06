import type { RouteTable } from '../route';

export type TipsRoutes = {
  Tips: undefined;
};

export const tipsRoutes: Partial<RouteTable<TipsRoutes>> = {};
