import { limits } from '../limits';
import { ok, refuse, type Outcome } from '../outcome';
import { isLongerThan, nameKey, tidyLine } from '../text';
import type { Edit } from './edit';
import { dropStrandedPins } from './places';
import type { Setting } from './settings';
import type { Home, Room } from './types';

/** Fields that are left out keep their value. */
export type RoomInput = { id: string } & Partial<
  Pick<Room, 'name' | 'photos' | 'scans' | 'inGuide'>
>;

export type RoomProblem =
  | 'roomNameMissing'
  | 'roomNameTooLong'
  | 'roomNameTaken'
  | 'tooManyRoomPhotos'
  | 'tooManyRooms'
  | 'roomGone';

/** "No room" is a choice for the guide like any room. */
export const noRoomInGuideSetting: Setting<boolean> = {
  id: 'noRoomInGuide',
  scope: 'home',
  fallback: true,
};

export function roomKind(room: Room): 'plain' | 'photo' | 'scan3d' {
  if (room.scans.length > 0) return 'scan3d';
  return room.photos.length > 0 ? 'photo' : 'plain';
}

export function roomsInOrder(home: Pick<Home, 'rooms'>): Room[] {
  return [...home.rooms.values()].sort((a, b) => a.sortOrder - b.sortOrder);
}

export function findRoomByName(home: Pick<Home, 'rooms'>, name: string): Room | undefined {
  const key = nameKey(name);
  return [...home.rooms.values()].find((room) => nameKey(room.name) === key);
}

/** Adds or changes a room. Pins go with the photo or scan that they stand on. */
export function saveRoom(edit: Edit, input: RoomInput): Outcome<void, RoomProblem> {
  const { home, now } = edit;
  const earlier = home.rooms.get(input.id);
  if (!earlier && home.deleted.has(input.id)) return refuse('roomGone');
  const base = earlier ?? {
    name: '',
    photos: [],
    scans: [],
    inGuide: true,
    sortOrder: Math.max(-1, ...[...home.rooms.values()].map((room) => room.sortOrder)) + 1,
    createdAt: now,
  };
  const room: Room = { ...base, ...input, updatedAt: now };
  room.name = tidyLine(room.name);

  if (!room.name) return refuse('roomNameMissing');
  if (isLongerThan(room.name, limits.roomName)) return refuse('roomNameTooLong');
  if (nameKey(room.name) !== nameKey(base.name) && findRoomByName(home, room.name)) {
    return refuse('roomNameTaken');
  }
  if (room.photos.length > limits.roomPhotos) return refuse('tooManyRoomPhotos');
  if (!earlier && home.rooms.size >= limits.rooms) return refuse('tooManyRooms');

  edit.put('rooms', room);
  if (earlier && (input.photos || input.scans)) dropStrandedPins(edit);
  return ok();
}

/** Moves a room one place up (-1) or down (1) the list. */
export function moveRoom(edit: Edit, id: string, step: -1 | 1): Outcome<void, 'roomGone'> {
  const rooms = roomsInOrder(edit.home);
  const from = rooms.findIndex((room) => room.id === id);
  if (from < 0) return refuse('roomGone');
  rooms.splice(Math.max(0, from + step), 0, ...rooms.splice(from, 1));
  rooms.forEach((room, sortOrder) => {
    if (room.sortOrder !== sortOrder) edit.put('rooms', { ...room, sortOrder });
  });
  return ok();
}
