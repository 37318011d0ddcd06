import type { QuickSubject } from '../../core/search/quickFinds';
import type { RouteTable } from '../route';

export type SearchRoutes = {
  Search: undefined;
  QuickFind: { subject: QuickSubject };
};

export const searchRoutes: RouteTable<SearchRoutes> = {
  Search: { path: 'search', load: async () => (await import('./SearchScreen')).SearchScreen },
  QuickFind: {
    path: 'find/:subject',
    load: async () => (await import('./QuickFindScreen')).QuickFindScreen,
  },
};
