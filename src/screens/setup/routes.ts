import type { RouteTable } from '../route';

export type SetupRoutes = {
  AddMany: undefined;
  PhotosFirst: undefined;
  Checklist: undefined;
  SelectItems: { roomId: string };
};

export const setupRoutes: Partial<RouteTable<SetupRoutes>> = {};
