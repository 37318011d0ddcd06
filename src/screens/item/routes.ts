import type { Spot } from '../../core/home/roomViews';
import type { Category } from '../../core/home/types';
import type { RouteTable } from '../route';

export type NewItemParams = {
  name?: string;
  category?: Category;
  roomId?: string | null;
  /** Saves a pin in that room with the item, then goes back instead of to the item. */
  pin?: Spot;
  /** Set by the editor itself, so that a reload finds the same draft. */
  draftId?: string;
};

export type ItemRoutes = {
  ItemDetail: { itemId: string };
  ItemEditor: NewItemParams | undefined;
  EditItem: { itemId: string };
};

export const itemRoutes: RouteTable<ItemRoutes> = {
  ItemDetail: {
    path: 'item/:itemId',
    load: async () => (await import('./ItemDetailScreen')).ItemDetailScreen,
  },
  ItemEditor: {
    path: 'add',
    load: async () => (await import('./ItemEditorScreen')).NewItemScreen,
  },
  EditItem: {
    path: 'item/:itemId/edit',
    load: async () => (await import('./ItemEditorScreen')).EditItemScreen,
  },
};
