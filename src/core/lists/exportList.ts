// Writes the home as an Excel workbook, alone or in a zip with its photos.
import { writeXlsx } from 'hucre/xlsx';
import type { Bytes, ExportedFile } from '../capabilities/files';
import { revealCodes } from '../codes/codes';
import type { GatePass } from '../codes/gate';
import type { SecretProblem } from '../codes/keyring';
import { groupBy } from '../groupBy';
import { newExport, removeExport, safeFileName } from '../home/exports';
import { roomsInOrder } from '../home/rooms';
import type { HomeStore } from '../home/store';
import { photoPath } from '../home/storedFiles';
import type { Home, Item } from '../home/types';
import { ok, writeProblem, type Outcome } from '../outcome';
import { byName, nameKey } from '../text';
import { repeatText } from './cellValues';
import { ownHeadings, type OwnField } from './headings';
import { letScreenDraw, pacedForEach, stretch, type OnProgress } from '../pace';

export type ExportOptions = {
  /** The file's name, without its ending. */
  name: string;
  withPhotos: boolean;
  /** Codes are included only with a pass. */
  pass?: GatePass;
  onProgress?: OnProgress;
};

/** `codesMissing` counts codes that this device's secret cannot open. */
export type Exported = { file: ExportedFile; codesMissing: number; photosMissing: number };

const workbookType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const widths: Partial<Record<OwnField, number>> = {
  name: 30,
  where: 44,
  note: 50,
  photos: 40,
  id: 38,
};
const yesNo = (value: boolean): string => (value ? 'yes' : 'no');

function itemsInOrder(home: Home): Item[] {
  const byRoom = groupBy(home.items.values(), (item) => item.roomId);
  const roomIds = [...roomsInOrder(home).map(({ id }) => id), null];
  return roomIds.flatMap((id) => byRoom.get(id)?.sort(byName) ?? []);
}

/** Names a container, with its id if another thing in the room has its name. */
function containerNamer(home: Home): (item: Item) => string {
  const placeOf = ({ roomId, name }: Item): string => `${roomId} ${nameKey(name)}`;
  const namesakes = groupBy(home.items.values(), placeOf);
  return ({ containerId }) => {
    const container = home.items.get(containerId ?? '');
    if (!container) return '';
    const isClear = namesakes.get(placeOf(container))?.length === 1;
    return isClear ? container.name : `${container.name} #${container.id}`;
  };
}

function cellsOf(
  home: Home,
  item: Item,
): Record<Exclude<OwnField, 'code' | 'container' | 'photos'>, string> {
  const room = home.rooms.get(item.roomId ?? '');
  const { reminder } = item;
  return {
    name: item.name,
    room: room?.name ?? '',
    where: item.whereText,
    note: item.note,
    category: item.category,
    alsoCalled: item.alsoCalled,
    lentTo: item.lentTo,
    favourite: yesNo(item.favourite),
    inGuide: yesNo(item.inGuide),
    codeInGuide: yesNo(item.codeInGuide),
    roomInGuide: room ? yesNo(room.inGuide) : '',
    task: reminder?.task ?? '',
    repeat: reminder ? repeatText(reminder) : '',
    dueDay: reminder?.dueDay ?? '',
    startDay: reminder?.startDay ?? '',
    checkedAt: item.checkedAt ?? '',
    id: item.id,
  };
}

/** In a workbook, "_x000D_" stands for a character, and the library does not guard such text. */
const escaped = (text: string): string => text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_');

/** Every cell is typed as text, so Excel neither runs "=..." nor drops a leading zero, even on edit. */
async function workbookOf(
  fields: readonly OwnField[],
  rows: Record<OwnField, string>[],
): Promise<Bytes> {
  const style = { numFmt: '@', alignment: { wrapText: true, vertical: 'top' as const } };
  const heading = { ...style, font: { bold: true } };
  const bytes = await writeXlsx({
    sheets: [
      {
        name: 'Home Guide',
        columns: fields.map((field) => ({ width: widths[field] ?? 18, style })),
        rows: [
          fields.map((field) => ownHeadings[field]),
          ...rows.map((row) => fields.map((field) => escaped(row[field]))),
        ],
        cells: new Map(fields.map((_, column) => [`0,${column}`, { style: heading }])),
        freezePane: { rows: 1, columns: 1 },
      },
    ],
  });
  return new Uint8Array(bytes);
}

export async function exportList(
  store: HomeStore,
  { name, withPhotos, pass, onProgress }: ExportOptions,
): Promise<Outcome<Exported, SecretProblem>> {
  const { home, device } = store;
  const items = itemsInOrder(home);
  const codeIds = pass ? items.filter((item) => item.hasCode).map(({ id }) => id) : [];
  const codes = pass ? await revealCodes(store, pass, codeIds) : ok(new Map<string, string>());
  if (!codes.ok) return codes;

  const containerName = containerNamer(home);
  const photos: { name: string; path: string }[] = [];
  const rows: Record<OwnField, string>[] = [];
  let photosMissing = 0;
  await pacedForEach(items, stretch(onProgress, 0, 0.2), async (item) => {
    const first = photos.length;
    for (const { id } of withPhotos ? item.photos : []) {
      const path = photoPath(id, 'full');
      if ((await device.files.size(path)) === null) photosMissing++;
      else
        photos.push({ name: `photos/${safeFileName(item.name)} ${photos.length + 1}.jpg`, path });
    }
    rows.push({
      ...cellsOf(home, item),
      code: codes.value.get(item.id) ?? '',
      container: containerName(item),
      photos: photos
        .slice(first)
        .map((photo) => photo.name)
        .join('\n'),
    });
  });
  await letScreenDraw();

  const fields = (Object.keys(ownHeadings) as OwnField[]).filter(
    (field) => (field !== 'code' || pass) && (field !== 'photos' || withPhotos),
  );
  const file = withPhotos
    ? newExport(name, 'zip', 'application/zip')
    : newExport(name, 'xlsx', workbookType);
  try {
    const workbook = await workbookOf(fields, rows);
    if (withPhotos) {
      const { writeZip } = await import('../zip/writeZip');
      await writeZip(device.files, file.path, async (add) => {
        await add(`${safeFileName(name)}.xlsx`, workbook);
        await pacedForEach(photos, stretch(onProgress, 0.3, 1), async (photo) =>
          add(photo.name, await device.files.read(photo.path)),
        );
      });
    } else await device.files.write(file.path, workbook);
  } catch (error) {
    await removeExport(device, file);
    return writeProblem(error);
  }
  return ok({ file, codesMissing: codeIds.length - codes.value.size, photosMissing });
}
