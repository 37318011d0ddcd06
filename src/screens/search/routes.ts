import type { RouteTable } from '../route';

export type SearchRoutes = {
  Search: undefined;
  QuickFind: { subject: 'water' | 'gas' | 'electric' | 'keys' | 'codes' };
};

export const searchRoutes: Partial<RouteTable<SearchRoutes>> = {};
