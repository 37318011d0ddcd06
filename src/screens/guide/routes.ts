import type { RouteTable } from '../route';

export type GuideRoutes = {
  AboutHome: undefined;
};

export const guideRoutes: Partial<RouteTable<GuideRoutes>> = {};
