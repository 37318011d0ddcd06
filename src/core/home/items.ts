import { limits } from '../limits';
import { ok, refuse, type Outcome } from '../outcome';
import { isLongerThan, tidyLine, tidyText } from '../text';
import type { Edit } from './edit';
import { containersOf, followMovedItems } from './places';
import type { Home, Item, SealedCode, Timestamp } from './types';

export type ItemFields = Omit<Item, 'id' | 'hasCode' | 'createdAt' | 'updatedAt'>;

/** Fields that are left out keep their value. A null `code` removes the stored one. */
export type ItemInput = { id: string; code?: SealedCode | null } & Partial<ItemFields>;

export type ItemProblem =
  | 'nameMissing'
  | 'textTooLong'
  | 'tooManyPhotos'
  | 'tooManyItems'
  | 'tooManyFavourites'
  | 'itemGone'
  | 'roomGone'
  | 'containerGone'
  | 'containerLoop';

export const blankItem: ItemFields = {
  name: '',
  alsoCalled: '',
  roomId: null,
  containerId: null,
  whereText: '',
  note: '',
  category: 'other',
  inGuide: true,
  codeInGuide: false,
  photos: [],
  favourite: false,
  lentTo: '',
  earlierPlaces: [],
  reminder: null,
  checkedAt: null,
  importRef: null,
};

export const itemTextLimits = {
  name: limits.itemName,
  alsoCalled: limits.alsoCalled,
  whereText: limits.whereText,
  note: limits.note,
  lentTo: limits.lentTo,
} as const;

export type ItemTextField = keyof typeof itemTextLimits;

/** The fields whose text is over its limit. */
export function overlongFields(fields: Partial<Pick<Item, ItemTextField>>): ItemTextField[] {
  return (Object.keys(itemTextLimits) as ItemTextField[]).filter((field) =>
    isLongerThan(fields[field]?.trim() ?? '', itemTextLimits[field]),
  );
}

/** Adds or changes an item. Its contents move with it, and pins in a room that it left go. */
export function saveItem(edit: Edit, input: ItemInput): Outcome<void, ItemProblem> {
  return saveItems(edit, [input]);
}

export function saveItems(edit: Edit, inputs: Iterable<ItemInput>): Outcome<void, ItemProblem> {
  const movedIds: string[] = [];
  for (const { code, ...input } of inputs) {
    const earlier = edit.home.items.get(input.id);
    if (!earlier && edit.home.deleted.has(input.id)) return refuse('itemGone');
    const item = placed(edit.home, merged(earlier, input, edit.now), earlier);
    if (code !== undefined) item.hasCode = code !== null;
    // Leave to print one code is not leave to print the next.
    if (code === null && earlier?.hasCode) item.codeInGuide = false;
    const problem = problemWith(edit.home, item, earlier);
    if (problem) return refuse(problem);

    edit.put('items', item);
    if (code) edit.putCode(code);
    else if (code === null && earlier?.hasCode) edit.clearCodes(item.id);
    if (earlier && earlier.roomId !== item.roomId) movedIds.push(item.id);
  }
  followMovedItems(edit, movedIds);
  return ok();
}

function merged(earlier: Item | undefined, input: ItemInput, now: Timestamp): Item {
  const base = earlier ?? { ...blankItem, hasCode: false, createdAt: now };
  const item = { ...base, ...input, updatedAt: now };
  item.name = tidyLine(item.name);
  item.alsoCalled = tidyLine(item.alsoCalled);
  item.lentTo = tidyLine(item.lentTo);
  item.whereText = tidyText(item.whereText);
  item.note = tidyText(item.note);
  return item;
}

/** An item put in a container joins its room; one moved to another room leaves its container. */
function placed(home: Home, item: Item, earlier: Item | undefined): Item {
  const container = item.containerId ? home.items.get(item.containerId) : undefined;
  if (!container) return item;
  const roomId = (containersOf(home, container).at(-1) ?? container).roomId;
  const movedOut =
    earlier?.containerId === container.id &&
    item.roomId !== earlier.roomId &&
    item.roomId !== roomId;
  return movedOut ? { ...item, containerId: null } : { ...item, roomId };
}

function problemWith(home: Home, item: Item, earlier: Item | undefined): ItemProblem | null {
  if (!item.name) return 'nameMissing';
  if (overlongFields(item).length > 0) return 'textTooLong';
  if (item.photos.length > limits.itemPhotos) return 'tooManyPhotos';
  if (!earlier && home.items.size >= limits.items) return 'tooManyItems';
  if (item.favourite && !earlier?.favourite && !hasRoomForFavourite(home)) {
    return 'tooManyFavourites';
  }
  if (item.roomId && !home.rooms.has(item.roomId)) return 'roomGone';
  if (item.containerId) {
    const container = home.items.get(item.containerId);
    if (!container) return 'containerGone';
    if (!canHold(home, container, item.id)) return 'containerLoop';
  }
  return null;
}

/** Nothing can be kept inside itself, however deeply. */
export function canHold(home: Pick<Home, 'items'>, container: Item, itemId: string): boolean {
  return [container, ...containersOf(home, container)].every(({ id }) => id !== itemId);
}

export function hasRoomForFavourite(home: Home): boolean {
  return [...home.items.values()].filter((item) => item.favourite).length < limits.favourites;
}
