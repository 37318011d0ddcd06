// A room's photos and scans, and the pins that stand on them.
import { ok, refuse, type Outcome } from '../outcome';
import type { Edit } from './edit';
import { savePin, type PinInput, type PinProblem } from './pins';
import { saveRoom, type RoomProblem } from './rooms';
import type { Home, Photo, Pin, Room } from './types';

export type RoomView =
  | { kind: 'scan' | 'oldScan'; id: string }
  | { kind: 'photo'; id: string; photo: Photo; number: number };

export type Spot = Pick<Pin, 'viewId' | 'x' | 'y' | 'z'>;

/** The newest scan, the photos, and then any older scan on which some of these pins wait. */
export function viewsOf({ scans, photos }: Room, pins: readonly Pin[]): RoomView[] {
  const waitedOn = scans.slice(1).filter(({ id }) => pins.some(({ viewId }) => viewId === id));
  return [
    ...scans.slice(0, 1).map(({ id }): RoomView => ({ kind: 'scan', id })),
    ...photos.map((photo, index): RoomView => ({
      kind: 'photo',
      id: photo.id,
      photo,
      number: index + 1,
    })),
    ...waitedOn.map(({ id }): RoomView => ({ kind: 'oldScan', id })),
  ];
}

export function pinsOnView(home: Pick<Home, 'pins'>, viewId: string): Pin[] {
  return [...home.pins.values()].filter((pin) => pin.viewId === viewId);
}

/** The place of a pin on a scan, in metres. */
export function spotOf({ x, y, z }: Omit<Spot, 'viewId'>): { x: number; y: number; z: number } {
  return { x, y, z: z ?? 0 };
}

/** Drops the older scans that no pin needs, not even one in Recently deleted. */
export function dropSpentScans(edit: Edit, roomId: string): void {
  const room = edit.home.rooms.get(roomId);
  if (!room || room.scans.length < 2) return;
  const deletedPins = [...edit.home.deleted.values()].flatMap(({ pins }) => pins);
  const needed = new Set([...edit.home.pins.values(), ...deletedPins].map(({ viewId }) => viewId));
  const scans = room.scans.filter(({ id }, index) => index === 0 || needed.has(id));
  if (scans.length < room.scans.length) edit.put('rooms', { ...room, scans });
}

export function placePin(edit: Edit, pin: PinInput): Outcome<void, PinProblem> {
  const saved = savePin(edit, pin);
  dropSpentScans(edit, pin.roomId);
  return saved;
}

export function removePin(edit: Edit, { id, roomId }: Pin): Outcome<void, never> {
  edit.remove('pins', id);
  dropSpentScans(edit, roomId);
  return ok();
}

/** Changes a room's photos as they are when the edit runs, not as a screen last saw them. */
export function changePhotos(
  edit: Edit,
  roomId: string,
  change: (photos: readonly Photo[]) => readonly Photo[],
): Outcome<void, RoomProblem> {
  const room = edit.home.rooms.get(roomId);
  return room ? saveRoom(edit, { id: roomId, photos: change(room.photos) }) : refuse('roomGone');
}
