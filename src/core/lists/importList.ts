// Carries out a plan in one commit.
import { revealCodes, sealCodes } from '../codes/codes';
import { gateKind, relyOnScreenLock, type GatePass } from '../codes/gate';
import type { SecretProblem } from '../codes/keyring';
import type { Edit } from '../home/edit';
import { saveItems, type ItemInput, type ItemProblem } from '../home/items';
import { storePhoto, type PhotoProblem } from '../home/photos';
import { saveRoom, type RoomProblem } from '../home/rooms';
import type { HomeStore } from '../home/store';
import type { Photo, SealedCode } from '../home/types';
import { ok, refuse, writeProblem, type Outcome } from '../outcome';
import { inBatches, letScreenDraw, pacedForEach, stretch, type OnProgress } from '../pace';
import { mayReplaceCode, rowEffect, type Plan } from './plan';
import { recordImport } from './undoImport';

export type ImportProblem =
  | NonNullable<Plan['obstacle']>
  | 'homeChanged'
  | 'gateClosed'
  | 'codeTooLong'
  | 'photoDamaged'
  | ItemProblem
  | RoomProblem
  | PhotoProblem
  | SecretProblem;

export type Imported = { added: number; changed: number };

const batchSize = 250;

/** Replacing a stored code passes the gate. A new code only needs there to be a gate. */
export function gateNeed({ rows }: Plan): 'pass' | 'setUp' | null {
  if (rows.some(mayReplaceCode)) return 'pass';
  return rows.some(({ entry }) => entry.code) ? 'setUp' : null;
}

export async function importList(
  store: HomeStore,
  plan: Plan,
  { pass, onProgress }: { pass?: GatePass; onProgress?: OnProgress } = {},
): Promise<Outcome<Imported, ImportProblem>> {
  if (plan.obstacle) return refuse(plan.obstacle);
  const undoFileId = crypto.randomUUID();
  const photos = new Map<string, Photo[]>();
  const photosEnd = plan.rows.some(({ photoFiles }) => photoFiles.length > 0) ? 0.8 : 0.2;
  store.holdFile(undoFileId);
  try {
    const codes = await sealNewCodes(store, plan, pass, stretch(onProgress, 0, 0.2));
    if (!codes.ok) return codes;
    const stored = await storePhotos(store, plan, photos, stretch(onProgress, 0.2, photosEnd));
    if (!stored.ok) return stored;
    const inputs = plan.rows
      .filter((row) => rowEffect(row) !== 'same' || codes.value.has(row.id))
      .map(({ id, fields }): ItemInput => {
        const itemPhotos = photos.get(id);
        return {
          id,
          ...fields,
          code: codes.value.get(id),
          ...(itemPhotos && { photos: itemPhotos }),
        };
      });

    return await store.change<Imported, ImportProblem>(async (edit) => {
      const { items, rooms } = edit.home;
      if (items !== plan.home.items || rooms !== plan.home.rooms) return refuse('homeChanged');
      // An import that does nothing leaves the one before it to be undone.
      if (inputs.length === 0) return ok({ added: 0, changed: 0 });
      const saved = await save(edit, plan, inputs, stretch(onProgress, photosEnd, 0.95));
      if (!saved.ok) return saved;
      await recordImport(store, edit, undoFileId);
      await letScreenDraw();
      const added = edit.home.items.size - items.size;
      return ok({ added, changed: inputs.length - added });
    });
  } catch (error) {
    return writeProblem(error);
  } finally {
    await store.releaseFiles([undoFileId, ...[...photos.values()].flat().map(({ id }) => id)]);
  }
}

async function sealNewCodes(
  store: HomeStore,
  plan: Plan,
  pass: GatePass | undefined,
  onProgress: OnProgress,
): Promise<Outcome<Map<string, SealedCode>, ImportProblem>> {
  const sealed = new Map<string, SealedCode>();
  const need = gateNeed(plan);
  if (!need) return ok(sealed);
  const gate = await gateKind(store);
  if (gate === 'choosePin' || gate === 'lockRemoved' || (need === 'pass' && !pass)) {
    return refuse('gateClosed');
  }
  const noted = gate === 'screenLock' ? await relyOnScreenLock(store) : ok();
  if (!noted.ok) return noted;

  const batches = inBatches(
    plan.rows.filter(({ entry }) => entry.code),
    batchSize,
  );
  for (const [index, rows] of batches.entries()) {
    const storedIds = rows.filter(mayReplaceCode).map(({ id }) => id);
    const stored = pass ? await revealCodes(store, pass, storedIds) : ok(new Map<string, string>());
    if (!stored.ok) return stored;
    const changed = rows.filter(({ id, entry }) => stored.value.get(id) !== entry.code);
    const batch = await sealCodes(store, new Map(changed.map(({ id, entry }) => [id, entry.code])));
    if (!batch.ok) return batch;
    for (const [id, code] of batch.value) sealed.set(id, code);
    onProgress((index + 1) / batches.length);
    await letScreenDraw();
  }
  return ok(sealed);
}

/** Fills `photos` as it goes, so that the caller can erase them whatever happens. */
async function storePhotos(
  store: HomeStore,
  plan: Plan,
  photos: Map<string, Photo[]>,
  onProgress: OnProgress,
): Promise<Outcome<void, ImportProblem>> {
  const files = plan.rows.flatMap(({ id, photoFiles }) => photoFiles.map((name) => ({ id, name })));
  for (const [index, { id, name }] of files.entries()) {
    const bytes = await plan.photos?.read(name);
    if (!bytes) return refuse('photoDamaged');
    const photo = await storePhoto(store, await store.device.photos.fromBytes(bytes));
    if (!photo.ok) return photo.reason === 'notAPicture' ? refuse('photoDamaged') : photo;
    photos.set(id, [...(photos.get(id) ?? []), photo.value]);
    onProgress((index + 1) / files.length);
  }
  return ok();
}

async function save(
  edit: Edit,
  plan: Plan,
  inputs: readonly ItemInput[],
  onProgress: OnProgress,
): Promise<Outcome<void, ItemProblem | RoomProblem>> {
  // Containers and favourites come second, when every item is there and old favourites have gone.
  const first = inputs.map(({ containerId, favourite, ...input }) => ({
    ...input,
    ...(containerId !== undefined && { containerId: null }),
    ...(favourite === false && { favourite }),
  }));
  const second = inputs.flatMap(({ id, containerId, favourite }) =>
    containerId || favourite
      ? { id, ...(containerId && { containerId }), ...(favourite && { favourite }) }
      : [],
  );
  const steps = [
    ...plan.newRooms.map((room) => () => saveRoom(edit, room)),
    ...inBatches([...first, ...second], batchSize).map((batch) => () => saveItems(edit, batch)),
  ];
  let outcome: Outcome<void, ItemProblem | RoomProblem> = ok();
  await pacedForEach(steps, onProgress, (step) => {
    if (outcome.ok) outcome = step();
  });
  return outcome;
}
