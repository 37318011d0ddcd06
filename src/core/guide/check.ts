// The check before export: what is missing from the guide, and what it may give away.
import { findCodeInText } from '../codes/codeInText';
import type { Edit } from '../home/edit';
import { saveItems, type ItemProblem } from '../home/items';
import { containersOf } from '../home/places';
import type { RoomProblem } from '../home/rooms';
import { readSetting, writeSetting } from '../home/settings';
import type { Home, Item } from '../home/types';
import { ok, type Outcome } from '../outcome';
import type { Utility } from '../search/meaning';
import { takeTurns } from '../takeTurns';
import { guideAnswersSetting, guideChoicesSetting, setRoomInGuide } from './choices';
import { isPrivate, supplyOf, utilities } from './essentials';
import { isRoomInGuide, selectChapters, type Entry } from './selection';

type Named = Pick<Item, 'id' | 'name'>;

export type Point =
  | { kind: 'shutoffMissing'; utility: Utility }
  | { kind: 'shutoffLeftOut'; utility: Utility; items: readonly Named[] }
  | { kind: 'privateThings' | 'codeInText' | 'codeInPhoto'; items: readonly Named[] };

function seemsToHoldCode({ name, alsoCalled, whereText, note, lentTo, pins }: Entry): boolean {
  return [name, alsoCalled, whereText, note, lentTo, ...pins.map(({ label }) => label)].some(
    (text) => text !== '' && findCodeInText(text) !== null,
  );
}

export async function checkGuide(home: Home, includeCodes: boolean): Promise<Point[]> {
  const giveWay = takeTurns();
  const answers = readSetting(home, guideAnswersSetting);
  const masked = new Set(answers.codesMasked);
  const printsPhotos = readSetting(home, guideChoicesSetting).photos;
  const entries = selectChapters(home).flatMap((chapter) => chapter.entries);
  const located = new Set(entries.filter((entry) => !entry.isPlaceWithheld).map(({ id }) => id));

  const found = {
    privateThings: [] as Entry[],
    codeInText: [] as Entry[],
    codeInPhoto: [] as Entry[],
  };
  for (const entry of entries) {
    await giveWay();
    if (located.has(entry.id) && isPrivate(entry)) found.privateThings.push(entry);
    if (!masked.has(entry.id) && seemsToHoldCode(entry)) found.codeInText.push(entry);
    const isWithheld = entry.hasCode && !(includeCodes && entry.codeInGuide);
    if (isWithheld && printsPhotos && entry.photos.length > 0) found.codeInPhoto.push(entry);
  }

  const shutoffs = new Map<Utility, Item>();
  for (const item of home.items.values()) {
    await giveWay();
    const utility = supplyOf(item);
    if (utility && (located.has(item.id) || !shutoffs.has(utility))) shutoffs.set(utility, item);
  }

  const points: Point[] = [];
  for (const utility of utilities) {
    const item = shutoffs.get(utility);
    if (item && !located.has(item.id)) {
      const leftOut = containersOf(home, item).filter((container) => !container.inGuide);
      points.push({ kind: 'shutoffLeftOut', utility, items: [item, ...leftOut] });
    } else if (!item && !answers.absentUtilities.includes(utility)) {
      points.push({ kind: 'shutoffMissing', utility });
    }
  }
  for (const kind of ['privateThings', 'codeInText', 'codeInPhoto'] as const) {
    if (found[kind].length > 0) points.push({ kind, items: found[kind] });
  }
  return points;
}

/** The one-tap fix. For a missing shutoff, it is the answer that the home has no such supply. */
export function fixPoint(edit: Edit, point: Point): Outcome<void, ItemProblem | RoomProblem> {
  const answers = readSetting(edit.home, guideAnswersSetting);
  const answer = (change: Partial<typeof answers>): Outcome<void, never> =>
    ok(writeSetting(edit, guideAnswersSetting, { ...answers, ...change }));
  if (point.kind === 'shutoffMissing') {
    return answer({ absentUtilities: [...answers.absentUtilities, point.utility] });
  }
  const ids = point.items.map(({ id }) => id).filter((id) => edit.home.items.has(id));
  switch (point.kind) {
    case 'privateThings':
      return saveItems(
        edit,
        ids.map((id) => ({ id, inGuide: false })),
      );
    case 'codeInText':
      return answer({ codesMasked: [...answers.codesMasked, ...ids] });
    case 'codeInPhoto':
      return answer({ photosLeftOut: [...answers.photosLeftOut, ...ids] });
    case 'shutoffLeftOut':
      return putIn(edit, ids);
  }
}

/** Brings things into the guide, and their room if need be, but nothing else that is in it. */
function putIn(edit: Edit, ids: readonly string[]): Outcome<void, ItemProblem | RoomProblem> {
  const roomId = edit.home.items.get(ids[0] ?? '')?.roomId;
  if (roomId === undefined) return ok();
  const changes = ids.map((id) => ({ id, inGuide: true }));
  if (isRoomInGuide(edit.home, roomId)) return saveItems(edit, changes);

  const neighbours = [...edit.home.items.values()]
    .filter((item) => item.roomId === roomId && item.inGuide)
    .map(({ id }) => ({ id, inGuide: false }));
  const item = edit.home.items.get(ids[0] ?? '');
  const path = item ? containersOf(edit.home, item).map(({ id }) => ({ id, inGuide: true })) : [];
  const saved = saveItems(edit, [...neighbours, ...path, ...changes]);
  return saved.ok ? setRoomInGuide(edit, roomId, true) : saved;
}
