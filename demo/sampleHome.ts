import { sealCodes } from '../src/core/codes/codes';
import { choosePin } from '../src/core/codes/gate';
import { aboutHomeSetting } from '../src/core/guide/aboutHome';
import { saveItem } from '../src/core/home/items';
import { storePhoto } from '../src/core/home/photos';
import { savePin } from '../src/core/home/pins';
import { saveRoom } from '../src/core/home/rooms';
import { writeSetting } from '../src/core/home/settings';
import type { HomeStore } from '../src/core/home/store';
import type { Photo } from '../src/core/home/types';
import { ok, valueOf } from '../src/core/outcome';
import { addScan } from '../src/core/scan/addScan';
import { kitchenPlan, syntheticScan } from '../src/core/scan/syntheticScan';
import { basementView, closeUp } from './pictures';
import { sampleAbout, samplePin, sampleRooms } from './sampleItems';

/** Readable ids, so that a test or a screenshot can go to `item/water-shutoff`. */
const idOf = (name: string): string => name.toLowerCase().replace(/\W+/g, '-');

async function photoOf(store: HomeStore, svg: string): Promise<Photo> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const file = await canvas.convertToBlob({ type: 'image/jpeg' });
  const picked = await store.device.photos.fromBytes(new Uint8Array(await file.arrayBuffer()));
  return valueOf(await storePhoto(store, picked));
}

/** Fills an empty home. The items go in last and together, so a reload part-way starts again. */
export async function fillSampleHome(store: HomeStore): Promise<void> {
  const items = Object.entries(sampleRooms).flatMap(([room, things]) =>
    things.map((thing) => ({ ...thing, id: idOf(thing.name), roomId: idOf(room) })),
  );
  const photos = await Promise.all(
    items.map(async ({ picture }) => (picture ? [await photoOf(store, closeUp(...picture))] : [])),
  );
  const basement = await photoOf(store, basementView);
  const codes = new Map(items.flatMap(({ id, code }) => (code ? [[id, code] as const] : [])));
  const sealed = valueOf(await sealCodes(store, codes));
  await choosePin(store, samplePin);

  const rooms = await store.change((edit) => {
    for (const name of Object.keys(sampleRooms)) valueOf(saveRoom(edit, { id: idOf(name), name }));
    return saveRoom(edit, { id: 'basement', photos: [basement] });
  });
  valueOf(rooms);
  valueOf(await addScan(store, { id: 'kitchen' }, { file: syntheticScan(kitchenPlan) }));

  const filled = await store.change((edit) => {
    items.forEach(({ where, inside, pin, picture, code, ...item }, index) => {
      const { id, roomId } = item;
      const containerId = inside ? idOf(inside) : null;
      const rest = { whereText: where, containerId, photos: photos[index], code: sealed.get(id) };
      valueOf(saveItem(edit, { ...item, ...rest, codeInGuide: id === 'wi-fi-router' }));
      if (!pin) return;
      const [x, y, z = null] = pin;
      const viewId = edit.home.rooms.get(roomId)?.scans[0]?.id ?? basement.id;
      const pinId = `pin-${String(index).padStart(2, '0')}`;
      valueOf(savePin(edit, { id: pinId, roomId, itemId: id, viewId, x, y, z, label: '' }));
    });
    return ok(writeSetting(edit, aboutHomeSetting, sampleAbout));
  });
  valueOf(filled);
}
