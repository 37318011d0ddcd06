import type { Cloud } from './capabilities/cloud';
import type { Database } from './capabilities/database';
import type { Documents, Files, Share } from './capabilities/files';
import type { Photos } from './capabilities/photos';
import type { Scanner } from './capabilities/scanner';
import type { Clipboard, ScreenLock, Secrets } from './capabilities/secrets';
import type { Clock, Connection, ErasableStorage, Links, Locale } from './capabilities/system';
import type { TipStore } from './capabilities/tipStore';
import type { Typesetter } from './capabilities/typesetter';

/** All that the app asks of a platform. A capability that a device lacks is `null`. */
export type Device = {
  /** Opens or creates the database. Rejects rather than replace one that will not open. */
  openDatabase(): Promise<Database>;
  /** A random id for this install, which no backup or phone transfer carries over. */
  installId(): Promise<string>;
  files: Files;
  photos: Photos;
  documents: Documents;
  share: Share;
  secrets: Secrets;
  screenLock: ScreenLock | null;
  clipboard: Clipboard;
  typesetter: Typesetter;
  cloud: Cloud | null;
  connection: Connection;
  scanner: Scanner | null;
  tipStore: TipStore | null;
  erasableStorage: ErasableStorage | null;
  links: Links;
  locale: Locale;
  clock: Clock;
};
