// Everything that changes a home, each beside what it does to a much simpler model of one.
import { openBackupFile, writeBackupFile } from '../../core/backup/backupFile';
import { unwatchedJob } from '../../core/backup/job';
import { forgetExpiredHomes, replacedHomes } from '../../core/backup/replacedHomes';
import { stageRestore } from '../../core/backup/restore';
import { undoRestore } from '../../core/backup/swap';
import { sealCodes } from '../../core/codes/codes';
import type { GatePass } from '../../core/codes/gate';
import { homeSecret } from '../../core/codes/keyring';
import { draftsSetting, keepDraft } from '../../core/home/drafts';
import { saveItem } from '../../core/home/items';
import { storePhoto } from '../../core/home/photos';
import {
  deleteExpired,
  deleteItems,
  deleteNow,
  deleteRoom,
  putBack,
} from '../../core/home/recentlyDeleted';
import { moveRoom, saveRoom } from '../../core/home/rooms';
import { changePhotos, placePin, removePin } from '../../core/home/roomViews';
import type { HomeStore } from '../../core/home/store';
import { importList } from '../../core/lists/importList';
import { planImport } from '../../core/lists/plan';
import { fileOf, openTypedList } from '../../core/lists/read/openList';
import { undoImport } from '../../core/lists/undoImport';
import { ok, valueOf } from '../../core/outcome';
import { addScan } from '../../core/scan/addScan';
import { kitchenPlan, syntheticScan } from '../../core/scan/syntheticScan';
import { moveItems, setInGuide } from '../../core/setup/severalItems';
import { getItemBack, lendItem } from '../../core/upkeep/loans';
import { markChecked, setFavourite } from '../../core/upkeep/marks';
import { moveItem } from '../../core/upkeep/move';
import { markDone, saveReminder } from '../../core/upkeep/reminders';
import { testPhoto, type TestDevice } from './testDevice';

export type Thing = { name: string; whereText: string; code?: string; photoIds: string[] };

export type Model = {
  things: Record<string, Thing>;
  rooms: Record<string, string>;
  deleted: Record<string, Pick<Model, 'things' | 'rooms'>>;
};

export type Run = {
  device: TestDevice;
  store: HomeStore;
  pass: GatePass;
  /** A copy, which becomes the model only if the operation succeeds. */
  model: Model;
  backups: { bytes: Uint8Array<ArrayBuffer>; model: Model }[];
  replacedModels: Map<string, Model>;
  /** One of the values, or undefined if there are none. */
  pick<Value>(values: Iterable<Value>): Value;
  /** A word not used before. */
  fresh(): string;
};

type Operation = (run: Run) => Promise<{ ok: boolean }>;

const month = 31 * 24 * 60 * 60 * 1000;

const anItem = ({ pick, model }: Run) => pick(Object.keys(model.things)) ?? 'missing';
const aRoom = ({ pick, model }: Run) => pick(Object.keys(model.rooms)) ?? 'missing';
const change = ({ store }: Run, rule, ...args) => store.change((edit) => rule(edit, ...args));
const onAnItem =
  (rule, ...args): Operation =>
  async (run) =>
    run.model.things[anItem(run)] ? change(run, rule, anItem(run), ...args) : ok();

function moveToDeleted({ model }: Run, id: string, itemIds: string[], roomIds: string[] = []) {
  const taken = (table, ids) => Object.fromEntries(ids.map((key) => [key, table[key]]));
  model.deleted[id] = { things: taken(model.things, itemIds), rooms: taken(model.rooms, roomIds) };
  for (const key of itemIds) Reflect.deleteProperty(model.things, key);
  for (const key of roomIds) Reflect.deleteProperty(model.rooms, key);
}

/** Notes the home that a restore or an undo put aside. */
async function replacing(run: Run, next: Model, swap: () => Promise<{ ok: boolean }>) {
  const swapped = await swap();
  for (const { id } of replacedHomes(run.store.home)) {
    if (!run.replacedModels.has(id)) run.replacedModels.set(id, run.model);
  }
  run.model = structuredClone(next);
  return swapped;
}

export const operations: Record<string, Operation> = {
  addItem(run) {
    const [id, name] = [crypto.randomUUID(), run.fresh()];
    run.model.things[id] = { name, whereText: '', photoIds: [] };
    return change(run, saveItem, {
      id,
      name,
      roomId: run.pick([null, ...Object.keys(run.model.rooms)]),
    });
  },
  async editItem(run) {
    const [id, whereText, code] = [anItem(run), run.fresh(), run.pick([undefined, run.fresh()])];
    const sealed = await sealCodes(run.store, new Map(code ? [[id, code]] : []));
    if (!sealed.ok || !run.model.things[id]) return sealed;
    Object.assign(run.model.things[id], { whereText, code });
    return change(run, saveItem, { id, whereText, code: sealed.value.get(id) ?? null });
  },
  async replacePhoto(run) {
    const item = run.store.home.items.get(anItem(run));
    const photo = await storePhoto(run.store, testPhoto('teal', 8, 8));
    if (!photo.ok || !item) return photo;
    const photos = [photo.value, ...item.photos.slice(0, 1)];
    run.model.things[item.id].photoIds = photos.map(({ id }) => id);
    return change(run, saveItem, { id: item.id, photos });
  },
  async draftWithPhoto(run) {
    const photo = await storePhoto(run.store, testPhoto('pink', 8, 8));
    if (!photo.ok) return photo;
    const draft = { itemId: 'draft', isNew: true, fields: { photos: [photo.value] } };
    return change(run, keepDraft, 'draft', run.store.setting(draftsSetting).length ? null : draft);
  },
  move(run) {
    const [id, whereText] = [anItem(run), run.fresh()];
    const thing = run.model.things[id] ?? { photoIds: [] };
    const removedPhotoIds = thing.photoIds.splice(1);
    thing.whereText = whereText;
    const containerId = run.pick([null, anItem(run)]);
    return change(run, moveItem, id, {
      whereText,
      roomId: aRoom(run),
      containerId,
      newPhotos: [],
      removedPhotoIds,
    });
  },
  moveSeveral: async (run) =>
    Object.keys(run.model.things).length
      ? change(run, moveItems, [anItem(run), anItem(run)], aRoom(run))
      : ok(),
  leaveOutOfGuide: onAnItem((edit, id) => setInGuide(edit, [id], false)),
  lend: onAnItem(lendItem, 'Sam'),
  getBack: onAnItem(getItemBack),
  check: onAnItem(markChecked),
  favourite: onAnItem(setFavourite, true),
  remind: onAnItem(saveReminder, { task: '', every: 3, unit: 'month', firstDue: 'afterInterval' }),
  reminderDone: onAnItem(markDone),
  saveRoom(run) {
    const [id, name] = [run.pick([crypto.randomUUID(), aRoom(run)]), run.fresh()];
    run.model.rooms[id] = name;
    return change(run, saveRoom, { id, name });
  },
  reorderRooms: (run) => change(run, moveRoom, aRoom(run), run.pick([-1, 1])),
  async replaceRoomPhoto(run) {
    const photo = await storePhoto(run.store, testPhoto('gray', 8, 8));
    return photo.ok
      ? change(run, changePhotos, aRoom(run), (old) => [photo.value, ...old.slice(0, 1)])
      : photo;
  },
  scan(run) {
    const square = {
      corners: [
        [0, 0],
        [3, 0],
        [3, 3],
        [0, 3],
      ],
    };
    return addScan(
      run.store,
      { id: aRoom(run) },
      { file: syntheticScan(run.pick([kitchenPlan, square])) },
    );
  },
  pin(run) {
    const room = run.store.home.rooms.get(aRoom(run));
    const view = run.pick([...(room?.photos ?? []), ...(room?.scans ?? [])]);
    const spot = { viewId: view?.id, x: 0.5, y: 0.5, z: view && 'hasModel' in view ? 0.5 : null };
    return change(run, placePin, {
      id: crypto.randomUUID(),
      roomId: room?.id,
      itemId: anItem(run),
      label: '',
      ...spot,
    });
  },
  async removePin(run) {
    const pin = run.pick(run.store.home.pins.values());
    return pin ? change(run, removePin, pin) : ok();
  },
  deleteItems(run) {
    const ids = [...new Set([anItem(run), anItem(run)])].filter((id) => run.model.things[id]);
    for (const id of ids) moveToDeleted(run, id, [id]);
    return change(run, deleteItems, ids);
  },
  deleteRoom(run) {
    const [id, fate] = [aRoom(run), run.pick(['delete', 'move'])];
    const inside = [...run.store.home.items.values()].filter(({ roomId }) => roomId === id);
    moveToDeleted(run, id, fate === 'delete' ? inside.map((item) => item.id) : [], [id]);
    return change(run, deleteRoom, id, fate);
  },
  putBack(run) {
    const id = run.pick(Object.keys(run.model.deleted));
    Object.assign(run.model.things, run.model.deleted[id]?.things);
    Object.assign(run.model.rooms, run.model.deleted[id]?.rooms);
    Reflect.deleteProperty(run.model.deleted, id);
    return change(run, putBack, id);
  },
  deleteNow(run) {
    const id = run.pick(Object.keys(run.model.deleted));
    Reflect.deleteProperty(run.model.deleted, id);
    return change(run, deleteNow, [id]);
  },
  waitAMonth(run) {
    run.device.world.advance(month);
    run.model.deleted = {};
    return change(run, (edit) => forgetExpiredHomes(edit) && deleteExpired(edit));
  },
  async importAndMaybeUndo(run) {
    const [name, code] = [run.fresh(), run.fresh()];
    const list = valueOf(await openTypedList(`Item,Code\n${name},${code}`));
    const plan = await planImport(run.store.home, list);
    const imported = await importList(run.store, plan, { pass: run.pass });
    if (!imported.ok) return imported;
    const undone = run.pick([true, false]) && (await undoImport(run.store, run.pass)).ok;
    if (!undone) run.model.things[plan.rows[0].id] = { name, whereText: '', code, photoIds: [] };
    return imported;
  },
  async backUp(run) {
    const written = await writeBackupFile(run.store, run.pass, 'Backup', unwatchedJob);
    if (!written.ok) return written;
    run.backups.push({
      bytes: await run.device.files.read(written.value.file.path),
      model: run.model,
    });
    return written;
  },
  async restore(run) {
    const saved = run.pick(run.backups);
    if (!saved) return ok();
    const [backup] = valueOf(await openBackupFile(fileOf('backup.zip', saved.bytes)));
    const staged = await stageRestore(
      run.store,
      backup,
      valueOf(await homeSecret(run.store)),
      unwatchedJob,
    );
    return staged.ok ? replacing(run, saved.model, () => staged.value.swapIn(run.pass)) : staged;
  },
  async undoRestore(run) {
    const id = run.pick(replacedHomes(run.store.home))?.id;
    if (!id) return ok();
    return replacing(run, run.replacedModels.get(id)!, () => undoRestore(run.store, run.pass, id));
  },
};
