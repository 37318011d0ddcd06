import type { Paper } from '../../core/pdf/paper';
import type { RouteTable } from '../route';

export type LabelOrder = { itemIds: readonly string[]; paper: Paper; withPhotos: boolean };

export type UpkeepRoutes = {
  MoveItem: { itemId: string; containerId?: string };
  EarlierPlaces: { itemId: string };
  Contents: { itemId: string };
  WalkThrough: undefined;
  /** `none` is "No room". */
  CheckRoom: { roomId: string };
  Reminders: undefined;
  EditReminder: { itemId: string };
  AddToCalendar: { itemId: string };
  Labels: { itemId?: string } | undefined;
  LabelSheet: LabelOrder | undefined;
};

export const upkeepRoutes: RouteTable<UpkeepRoutes> = {
  MoveItem: {
    path: 'item/:itemId/move',
    load: async () => (await import('./MoveScreen')).MoveScreen,
  },
  EarlierPlaces: {
    path: 'item/:itemId/earlier',
    load: async () => (await import('./EarlierPlacesScreen')).EarlierPlacesScreen,
  },
  Contents: {
    path: 'item/:itemId/contents',
    load: async () => (await import('./ContentsScreen')).ContentsScreen,
  },
  WalkThrough: {
    path: 'walk',
    load: async () => (await import('./WalkThroughScreen')).WalkThroughScreen,
  },
  CheckRoom: {
    path: 'walk/:roomId',
    load: async () => (await import('./WalkThroughScreen')).CheckRoomScreen,
  },
  Reminders: {
    path: 'reminders',
    load: async () => (await import('./RemindersScreen')).RemindersScreen,
  },
  EditReminder: {
    path: 'item/:itemId/reminder',
    load: async () => (await import('./ReminderScreen')).ReminderScreen,
  },
  AddToCalendar: {
    path: 'item/:itemId/calendar',
    load: async () => (await import('./CalendarScreen')).CalendarScreen,
  },
  Labels: { path: 'labels', load: async () => (await import('./LabelsScreen')).LabelsScreen },
  LabelSheet: {
    path: 'labels/sheet',
    load: async () => (await import('./LabelSheetScreen')).LabelSheetScreen,
  },
};
