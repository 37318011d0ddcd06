// The shape of each record. Nothing here may be stricter than what the app itself saves.
import * as v from 'valibot';
import { categories } from '../home/types';
import { limits } from '../limits';
import { isLongerThan } from '../text';
import type { Records } from './records';

const text = (limit: number): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.check((value) => !isLongerThan(value, limit)),
  );
const list = <Row>(row: v.GenericSchema<Row>, limit: number): v.GenericSchema<Row[]> =>
  v.pipe(v.array(row), v.maxLength(limit));
const matching = (pattern: RegExp): v.GenericSchema<string> => v.pipe(v.string(), v.regex(pattern));
const date = (pattern: RegExp): v.GenericSchema<string> =>
  v.pipe(
    matching(pattern),
    v.check((value) => !Number.isNaN(Date.parse(value))),
  );

/** It becomes part of a path, so it can hold no dot or slash. */
export const fileId = matching(/^[\w-]{1,64}$/);
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const id = v.string();
const positive = v.pipe(count, v.minValue(1));
const coordinate = v.pipe(v.number(), v.finite());
const timestamp = date(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const day = date(/^\d{4}-\d\d-\d\d$/);

const photo = v.object({ id: fileId, width: positive, height: positive });

const item = v.object({
  id,
  name: text(limits.itemName),
  alsoCalled: text(limits.alsoCalled),
  roomId: v.nullable(id),
  containerId: v.nullable(id),
  whereText: text(limits.whereText),
  note: text(limits.note),
  hasCode: v.boolean(),
  category: v.picklist(categories),
  inGuide: v.boolean(),
  codeInGuide: v.boolean(),
  photos: list(photo, limits.itemPhotos),
  favourite: v.boolean(),
  lentTo: text(limits.lentTo),
  earlierPlaces: v.array(
    v.object({
      whereText: v.string(),
      roomName: v.string(),
      containerName: v.string(),
      lentTo: v.string(),
      until: timestamp,
    }),
  ),
  reminder: v.nullable(
    v.object({
      task: v.string(),
      every: positive,
      unit: v.picklist(['week', 'month', 'year']),
      startDay: day,
      dueDay: day,
    }),
  ),
  checkedAt: v.nullable(timestamp),
  importRef: v.nullable(v.string()),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const room = v.object({
  id,
  name: text(limits.roomName),
  photos: list(photo, limits.roomPhotos),
  scans: v.array(v.object({ id: fileId, hasModel: v.boolean() })),
  inGuide: v.boolean(),
  sortOrder: v.pipe(v.number(), v.safeInteger()),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const pin = v.object({
  id,
  roomId: id,
  itemId: id,
  viewId: fileId,
  x: coordinate,
  y: coordinate,
  z: v.nullable(coordinate),
  label: text(limits.pinLabel),
  createdAt: timestamp,
});

const texts = v.array(v.string());
const contact = v.object({ id, name: v.string(), role: v.string(), phone: v.string() });

/** The settings whose parts the app reads. One that this version does not know is only carried. */
const settingValues = new Map<string, v.GenericSchema>([
  ['aboutHome', v.object({ name: v.string(), address: v.string(), contacts: v.array(contact) })],
  ['guideAnswers', v.object({ photosLeftOut: texts, codesMasked: texts, absentUtilities: texts })],
  ['checklistNotHere', texts],
]);

const setting = v.pipe(
  v.object({ id, scope: v.literal('home'), value: v.unknown(), fileIds: v.array(fileId) }),
  v.check((stored) => v.is(settingValues.get(stored.id) ?? v.unknown(), stored.value)),
);

export const recordsSchema: v.GenericSchema<Records> = v.object({
  rooms: list(room, limits.rooms),
  items: list(item, limits.items),
  pins: v.array(pin),
  deleted: v.array(
    v.object({
      id,
      room: v.nullable(room),
      items: v.array(item),
      pins: v.array(pin),
      contentIds: v.array(id),
      deletedAt: timestamp,
    }),
  ),
  settings: v.array(setting),
  codes: v.array(
    v.object({
      itemId: id,
      secretId: matching(/^[0-9a-f]{16}$/),
      sealed: v.pipe(v.string(), v.base64()),
    }),
  ),
});
