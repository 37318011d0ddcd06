import type { RouteTable } from '../route';

export type ListsRoutes = {
  ImportList: undefined;
  ExportList: undefined;
};

export const listsRoutes: Partial<RouteTable<ListsRoutes>> = {};
