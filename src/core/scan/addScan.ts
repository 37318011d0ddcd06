import { dropSpentScans, pinsOnView, spotOf } from '../home/roomViews';
import { saveRoom, type RoomProblem } from '../home/rooms';
import type { Edit } from '../home/edit';
import type { HomeStore } from '../home/store';
import { scanPath } from '../home/storedFiles';
import type { Pin } from '../home/types';
import { ok, refuse, writeProblem, type Outcome, type WriteProblem } from '../outcome';
import { alignScans } from './align';
import { carried } from './motion';
import { scanOf, type ScanFile } from './readScan';
import { loadScan } from './storedScans';

export type NewScan = {
  file: ScanFile;
  /** The scanner's USDZ model, which is moved into the home. */
  modelPath?: string;
};

/** How many pins were carried over to the new scan, and how many wait on an older one. */
export type ScanAdded = { carriedPins: number; waitingPins: number };

/** Gives a room a new scan. With a `name`, the room is made. */
export async function addScan(
  store: HomeStore,
  room: { id: string; name?: string },
  { file, modelPath }: NewScan,
): Promise<Outcome<ScanAdded, RoomProblem | WriteProblem>> {
  const { files } = store.device;
  const id = crypto.randomUUID();
  store.holdFile(id);
  try {
    await files.write(scanPath(id, 'json'), new TextEncoder().encode(JSON.stringify(file)));
    // After a failed try the model is gone, but the geometry is still worth saving.
    const hasModel = modelPath !== undefined && (await files.size(modelPath)) !== null;
    if (hasModel) await files.move(modelPath, scanPath(id, 'usdz'));
    return await store.change(async (edit): Promise<Outcome<ScanAdded, RoomProblem>> => {
      const earlier = edit.home.rooms.get(room.id)?.scans;
      if (!earlier && room.name === undefined) return refuse('roomGone');
      const scans = [{ id, hasModel }, ...(earlier ?? [])];
      const saved = saveRoom(edit, { ...room, scans });
      if (!saved.ok) return saved;

      for (const older of earlier ?? []) {
        const scan = await loadScan(files, older.id);
        const aligned = scan.ok ? alignScans(scan.value, scanOf(file)) : scan;
        if (!aligned.ok) continue;
        changePins(edit, older.id, (pin) => ({
          ...pin,
          ...carried(aligned.value, spotOf(pin)),
          viewId: id,
        }));
      }
      dropSpentScans(edit, room.id);
      const pinsOn = (scan: { id: string }): Pin[] => pinsOnView(edit.home, scan.id);
      return ok({
        carriedPins: pinsOn({ id }).length,
        waitingPins: (earlier ?? []).flatMap(pinsOn).length,
      });
    });
  } catch (error) {
    return writeProblem(error);
  } finally {
    await store.releaseFiles([id]);
  }
}

/** Changes every pin on a scan, including those of items in Recently deleted. */
function changePins(edit: Edit, scanId: string, change: (pin: Pin) => Pin): void {
  for (const pin of pinsOnView(edit.home, scanId)) edit.put('pins', change(pin));
  for (const entry of [...edit.home.deleted.values()]) {
    if (!entry.pins.some(({ viewId }) => viewId === scanId)) continue;
    const pins = entry.pins.map((pin) => (pin.viewId === scanId ? change(pin) : pin));
    edit.put('deleted', { ...entry, pins });
  }
}
