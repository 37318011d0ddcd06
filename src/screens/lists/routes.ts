import type { RouteTable } from '../route';

export type ListsRoutes = { ImportList: undefined; ExportList: undefined };

export const listsRoutes: RouteTable<ListsRoutes> = {
  ImportList: {
    path: 'import',
    load: async () => (await import('./ImportListScreen')).ImportListScreen,
  },
  ExportList: {
    path: 'export',
    load: async () => (await import('./ExportListScreen')).ExportListScreen,
  },
};
