import type { Change } from './edit';
import { tableNames } from './tables';
import type { Home, Item, Room, TableName, Tables } from './types';

/** Each photo is stored at three sizes, by its long side in pixels. */
export const photoSizes = { full: 2048, guide: 800, thumbnail: 240 } as const;

export type PhotoSize = keyof typeof photoSizes;

export function photoPath(id: string, size: PhotoSize): string {
  return `photos/${id}.${size}.jpg`;
}

export function scanPath(id: string, part: 'json' | 'usdz'): string {
  return `scans/${id}.${part}`;
}

/** For data too large for a setting. It stays for as long as a setting lists its id. */
export function keptPath(id: string): string {
  return `kept/${id}.json`;
}

export const storedFolders = ['photos', 'scans', 'kept'] as const;

export function fileIdOf(fileName: string): string {
  return fileName.split('.')[0] ?? '';
}

/** Every path that a file with this id could have. */
export function pathsOf(id: string): string[] {
  const sizes = Object.keys(photoSizes) as PhotoSize[];
  return [
    ...sizes.map((size) => photoPath(id, size)),
    scanPath(id, 'json'),
    scanPath(id, 'usdz'),
    keptPath(id),
  ];
}

const itemFiles = (item: Item): string[] => item.photos.map(({ id }) => id);
const roomFiles = (room: Room): string[] => [...room.photos, ...room.scans].map(({ id }) => id);

const filesOf: { [Name in TableName]: (record: Tables[Name]) => readonly string[] } = {
  rooms: roomFiles,
  items: itemFiles,
  pins: () => [],
  deleted: ({ room, items }) => [...(room ? roomFiles(room) : []), ...items.flatMap(itemFiles)],
  settings: ({ fileIds }) => fileIds,
};

function recordFiles<Name extends TableName>(
  home: Home,
  table: Name,
  id: string,
): readonly string[] {
  const record = home[table].get(id);
  return record ? filesOf[table](record) : [];
}

/** The ids of the files that the home needs, or that some of its records do. */
export function fileIdsIn(home: Home, only?: Change['touched']): Set<string> {
  const fileIds = new Set<string>();
  for (const table of tableNames) {
    for (const id of only?.[table] ?? home[table].keys()) {
      for (const fileId of recordFiles(home, table, id)) fileIds.add(fileId);
    }
  }
  return fileIds;
}

/** The files that were needed before a change and are not after it. */
export function droppedFileIds({ before, after, touched }: Change): string[] {
  const stillInTouched = fileIdsIn(after, touched);
  const candidates = [...fileIdsIn(before, touched)].filter((id) => !stillInTouched.has(id));
  if (candidates.length === 0) return [];
  const needed = fileIdsIn(after);
  return candidates.filter((id) => !needed.has(id));
}
