import type { Outcome } from '../outcome';

export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * The app's own files. Paths are relative and use `/`, since the iOS app folder moves on update.
 * Those under `cache/` are scratch files that the system may share or erase.
 * Writes create missing folders, and reject with `NoSpaceError` on a full disk.
 */
export type Files = {
  /** Rejects if the file is missing. */
  read(path: string): Promise<Bytes>;
  write(path: string, bytes: Bytes): Promise<void>;
  /** For files too large to hold in memory. Close the writer after a failure too. */
  openWriter(path: string): Promise<FileWriter>;
  /** Replaces any file at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with its contents. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names of the files in a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** Null if the file is missing. */
  size(path: string): Promise<number | null>;
  freeSpace(): Promise<number>;
  /** An address that an image or the PDF preview can show, until it is released. */
  show(path: string): Promise<ShownFile>;
};

export type FileWriter = { write(bytes: Bytes): Promise<void>; close(): Promise<void> };

export type ShownFile = { uri: string; release(): void };

export type PickedFile = {
  name: string;
  size: number;
  /** The bytes from `start` up to, but not including, `end`. */
  read(start: number, end: number): Promise<Bytes>;
  /** Drops any copy that picking made. */
  release(): Promise<void>;
};

export type Documents = {
  pick(
    kind: 'list' | 'scan' | 'backup',
  ): Promise<Outcome<PickedFile, 'cancelled' | 'noSpace' | 'unreadable'>>;
};

/** A file under `cache/`. The last part of its path is the name that people see. */
export type ExportedFile = { path: string; mimeType: string };

export type HandOver = (file: ExportedFile) => Promise<Outcome<void, 'cancelled' | 'shareFailed'>>;

export type Share = {
  /** The system's share sheet. */
  send: HandOver | null;
  /** A download, or the system's "save as". */
  save: HandOver;
  /** Prints a PDF. */
  print: HandOver | null;
};
