import type { RouteTable } from '../route';

export type SetupRoutes = {
  AddMany: undefined;
  PhotosFirst: undefined;
  Checklist: undefined;
  /** `none` is "No room". */
  SelectItems: { roomId: string };
};

export const setupRoutes: RouteTable<SetupRoutes> = {
  AddMany: { path: 'add-many', load: async () => (await import('./AddManyScreen')).AddManyScreen },
  PhotosFirst: {
    path: 'photos-first',
    load: async () => (await import('./PhotosFirstScreen')).PhotosFirstScreen,
  },
  Checklist: {
    path: 'checklist',
    load: async () => (await import('./ChecklistScreen')).ChecklistScreen,
  },
  SelectItems: {
    path: 'select/:roomId',
    load: async () => (await import('./SelectItemsScreen')).SelectItemsScreen,
  },
};
