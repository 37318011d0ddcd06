import type { Outcome } from '../outcome';
import type { Bytes } from './files';

export type CloudProblem =
  'noAccount' | 'cloudFull' | 'offline' | 'noFolder' | 'folderRevoked' | 'noSpace' | 'cloudFailed';

/**
 * Where backups go: the app's iCloud container, or a folder that the person chose.
 * Names are relative paths that use `/`.
 */
export type Cloud = {
  /** Null where the place is fixed, as iCloud is. */
  folder: {
    choose(): Promise<Outcome<void, 'cancelled' | 'cloudFailed'>>;
    name(): Promise<string | null>;
    /** Asks again for access to the chosen folder, where that needs a tap. */
    reconnect: (() => Promise<boolean>) | null;
  } | null;
  isAvailable(): Promise<Outcome<void, CloudProblem>>;
  /** Creates missing folders. A file that is cut off never appears under its name. */
  upload(name: string, bytes: Bytes): Promise<Outcome<void, CloudProblem>>;
  /** The files at any depth below a folder (`''` for all), downloaded or not, by full name. */
  listBackups(folder: string): Promise<Outcome<string[], CloudProblem>>;
  download(
    name: string,
    maxBytes: number,
  ): Promise<Outcome<Bytes, CloudProblem | 'missing' | 'tooLarge'>>;
  /** Whether all that was written below a folder has left the device. */
  status(folder: string): Promise<Outcome<'stored' | 'uploading', CloudProblem>>;
  remove(name: string): Promise<Outcome<void, CloudProblem>>;
};
