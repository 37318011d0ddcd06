import type { RouteTable } from '../route';

export type RoomRoutes = {
  AddRoom: undefined;
  RoomDetail: { roomId: string; pinId?: string };
  ReorderRooms: undefined;
  OpenScan: undefined;
  PhotoViewer: { photoId: string };
};

export const roomRoutes: Partial<RouteTable<RoomRoutes>> = {};
