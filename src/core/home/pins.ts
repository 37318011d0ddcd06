import { limits } from '../limits';
import { ok, refuse, type Outcome } from '../outcome';
import { isLongerThan, tidyLine } from '../text';
import type { Edit } from './edit';
import { saveItem, type ItemProblem } from './items';
import type { Home, Pin, Room } from './types';

export type PinInput = Omit<Pin, 'createdAt'>;

export type PinProblem = 'pinLabelTooLong' | 'viewGone' | 'spotOutside' | ItemProblem;

/** Places or changes a pin. An item pinned in another room than its own moves there. */
export function savePin(edit: Edit, input: PinInput): Outcome<void, PinProblem> {
  const room = edit.home.rooms.get(input.roomId);
  const item = edit.home.items.get(input.itemId);
  if (!room) return refuse('roomGone');
  if (!item) return refuse('itemGone');
  const label = tidyLine(input.label);
  if (isLongerThan(label, limits.pinLabel)) return refuse('pinLabelTooLong');
  const problem = spotProblem(room, input);
  if (problem) return refuse(problem);

  const saved = saveItem(edit, { id: item.id, roomId: room.id });
  if (!saved.ok) return saved;
  const createdAt = edit.home.pins.get(input.id)?.createdAt ?? edit.now;
  edit.put('pins', { ...input, label, createdAt });
  return ok();
}

function spotProblem(room: Room, { viewId, x, y, z }: PinInput): PinProblem | null {
  if (room.photos.some(({ id }) => id === viewId)) {
    return z === null && [x, y].every((value) => value >= 0 && value <= 1) ? null : 'spotOutside';
  }
  if (room.scans.some(({ id }) => id === viewId)) {
    return [x, y, z].every(Number.isFinite) ? null : 'spotOutside';
  }
  return 'viewGone';
}

/** A room's pins in the order that numbers them, from 1: oldest first. */
export function pinsInRoom(home: Pick<Home, 'pins'>, roomId: string): Pin[] {
  const order = (pin: Pin): string => pin.createdAt + pin.id;
  return [...home.pins.values()]
    .filter((pin) => pin.roomId === roomId)
    .sort((a, b) => (order(a) < order(b) ? -1 : 1));
}
