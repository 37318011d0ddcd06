import type { RouteTable } from '../route';

export type RoomRoutes = {
  AddRoom: undefined;
  /** The room `none` is "No room". With a `pinId`, it opens turned or zoomed to that pin. */
  RoomDetail: { roomId: string; pinId?: string };
  RoomPhotos: { roomId: string };
  PinPlacer: { roomId: string; viewId?: string };
  ChangePin: { pinId: string };
  ReorderRooms: undefined;
  OpenScan: { roomId: string } | undefined;
  PhotoViewer: { photoId: string };
};

export const roomRoutes: RouteTable<RoomRoutes> = {
  AddRoom: { path: 'add-room', load: async () => (await import('./AddRoomScreen')).AddRoomScreen },
  RoomDetail: {
    path: 'room/:roomId',
    load: async () => (await import('./RoomDetailScreen')).RoomDetailScreen,
  },
  RoomPhotos: {
    path: 'room/:roomId/photos',
    load: async () => (await import('./RoomPhotosScreen')).RoomPhotosScreen,
  },
  PinPlacer: {
    path: 'room/:roomId/place-pin',
    load: async () => (await import('./PinPlacerScreen')).PinPlacerScreen,
  },
  ChangePin: {
    path: 'pin/:pinId',
    load: async () => (await import('./ChangePinScreen')).ChangePinScreen,
  },
  ReorderRooms: {
    path: 'reorder-rooms',
    load: async () => (await import('./ReorderRoomsScreen')).ReorderRoomsScreen,
  },
  OpenScan: {
    path: 'open-scan',
    load: async () => (await import('./OpenScanScreen')).OpenScanScreen,
  },
  PhotoViewer: {
    path: 'photo/:photoId',
    load: async () => (await import('./PhotoViewerScreen')).PhotoViewerScreen,
  },
};
