export const categories = [
  'water',
  'gas',
  'electric',
  'heating',
  'keys',
  'safe',
  'alarm',
  'network',
  'documents',
  'filters',
  'health',
  'safety',
  'pets',
  'other',
] as const;

export type Category = (typeof categories)[number];

/** An ISO 8601 moment in UTC. */
export type Timestamp = string;

/** A stored picture, with its upright size in pixels. Its files never change. */
export type Photo = { id: string; width: number; height: number };

/** A stored 3D scan. One that was opened from a file has geometry but no USDZ model. */
export type Scan = { id: string; hasModel: boolean };

export type EarlierPlace = {
  whereText: string;
  /** Names as they were then, so that the entry outlives the room or container. */
  roomName: string;
  containerName: string;
  lentTo: string;
  until: Timestamp;
};

/** Days are calendar days, `YYYY-MM-DD`, in no time zone. */
export type Reminder = {
  task: string;
  every: number;
  unit: 'week' | 'month' | 'year';
  /** The day that repeats are counted from, so that the 31st survives February. */
  startDay: string;
  dueDay: string;
};

export type Item = {
  id: string;
  name: string;
  alsoCalled: string;
  roomId: string | null;
  /** The item that this one is kept in. Both are always in the same room. */
  containerId: string | null;
  whereText: string;
  note: string;
  /** The code itself is sealed in its own table and never held here. */
  hasCode: boolean;
  category: Category;
  inGuide: boolean;
  codeInGuide: boolean;
  photos: readonly Photo[];
  favourite: boolean;
  lentTo: string;
  /** Newest first. */
  earlierPlaces: readonly EarlierPlace[];
  reminder: Reminder | null;
  checkedAt: Timestamp | null;
  /** The row's own id in an imported list, so that importing it again doubles nothing. */
  importRef: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

export type Room = {
  id: string;
  name: string;
  photos: readonly Photo[];
  /** Newest first. An older scan stays only while pins on it wait to be placed again. */
  scans: readonly Scan[];
  inGuide: boolean;
  sortOrder: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

/** A spot in the item's own room. */
export type Pin = {
  id: string;
  roomId: string;
  itemId: string;
  /** The id of the room's photo or scan that the pin stands on. */
  viewId: string;
  /** On a photo, x and y run from 0 to 1 and z is null. On a scan, all three are metres. */
  x: number;
  y: number;
  z: number | null;
  label: string;
  createdAt: Timestamp;
};

/** One entry of Recently deleted: an item or a room, with all that went with it. */
export type Deleted = {
  /** The id of the room, or else of the one item. */
  id: string;
  room: Room | null;
  items: readonly Item[];
  pins: readonly Pin[];
  /** Items that were kept in the deleted one, to go back in with it. */
  contentIds: readonly string[];
  deletedAt: Timestamp;
};

export type StoredSetting = {
  id: string;
  /** A home's settings travel in its backups; a device's stay here. */
  scope: 'home' | 'device';
  value: unknown;
  /** Stored files that the value needs, which are therefore not swept. */
  fileIds: readonly string[];
};

export type SealedCode = { itemId: string; secretId: string; sealed: string };

export type Tables = {
  rooms: Room;
  items: Item;
  pins: Pin;
  deleted: Deleted;
  settings: StoredSetting;
};

export type TableName = keyof Tables;

/**
 * A read-only copy of the database, without the codes, by id. Deleted things are only in
 * `deleted`. A table or record that a change did not touch keeps its identity.
 */
export type Home = { readonly [Name in TableName]: ReadonlyMap<string, Tables[Name]> };
