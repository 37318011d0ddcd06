// A home described in a JSON file, as the `try` commands and the benchmarks take it.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as v from 'valibot';
import { sealCodes } from '../src/core/codes/codes';
import { saveItems } from '../src/core/home/items';
import { findRoomByName, saveRoom } from '../src/core/home/rooms';
import { HomeStore } from '../src/core/home/store';
import { categories } from '../src/core/home/types';
import { valueOf } from '../src/core/outcome';
import { nodeDevice } from '../src/platform/node/device';

const text = v.nullish(v.string(), '');

const setSchema = v.object({
  items: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      alsoCalled: text,
      room: text,
      whereText: text,
      note: text,
      code: text,
      category: v.nullish(v.picklist(categories), 'other'),
    }),
  ),
  queries: v.optional(v.array(v.object({ q: v.string() })), []),
});

export type HomeSet = v.InferOutput<typeof setSchema>;

export async function readHomeSet(path: string | undefined): Promise<HomeSet> {
  if (!path) throw new Error('Name a SET.json file.');
  const parsed = v.safeParse(setSchema, JSON.parse(await readFile(path, 'utf8')));
  if (!parsed.success) throw new Error(`${path} is not a home set.\n${v.summarize(parsed.issues)}`);
  return parsed.output;
}

/** Saves a set's items under their own ids, each code marked for the guide. */
export async function saveHomeSet(store: HomeStore, { items }: HomeSet): Promise<void> {
  const codes = new Map(items.filter(({ code }) => code).map(({ id, code }) => [id, code]));
  const sealed = valueOf(await sealCodes(store, codes));
  const saved = await store.change((edit) => {
    const roomIds = new Map<string, string>();
    for (const name of new Set(items.map(({ room }) => room.trim()).filter(Boolean))) {
      const id = findRoomByName(edit.home, name)?.id ?? crypto.randomUUID();
      if (!edit.home.rooms.has(id)) valueOf(saveRoom(edit, { id, name }));
      roomIds.set(name, id);
    }
    return saveItems(
      edit,
      items.map(({ room, code, ...item }) => ({
        ...item,
        roomId: roomIds.get(room.trim()) ?? null,
        code: sealed.get(item.id),
        codeInGuide: code !== '',
      })),
    );
  });
  valueOf(saved);
}

/** Runs `work` on an empty home that is removed afterwards. */
export async function withTemporaryHome<Result>(
  work: (store: HomeStore) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'home-guide-'));
  try {
    return await work(valueOf(await HomeStore.open(nodeDevice(folder))));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
