// Where things are on the phone's disk, by absolute path.
import NativeFiles from 'home-guide-native/src/NativeFiles';
import BlobUtil from 'react-native-blob-util';
import { NoSpaceError } from '../../core/outcome';

const { fs } = BlobUtil;

/** Systems stop an app's writes some way before the last byte. */
const reservedBytes = 16 * 1024 * 1024;

export function absolutePath(path: string): string {
  const isScratch = path.split('/')[0] === 'cache';
  return isScratch ? `${fs.dirs.CacheDir}/${path}` : `${fs.dirs.DocumentDir}/${path}`;
}

export function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function pathOf(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function sizeOf(path: string): Promise<number | null> {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
}

/** Android's `unlink` rejects for a missing file. */
export async function erase(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** For a copy that the next start erases anyway. */
export function discard(path: string): Promise<void> {
  return erase(path).catch(() => undefined);
}

export async function lacksSpaceFor(byteCount: number): Promise<boolean> {
  return (await NativeFiles.freeSpace()) < byteCount + reservedBytes;
}

/** The libraries have no code for a full disk, so a failed write asks how much is left. */
export async function writing(byteCount: number, write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    throw (await lacksSpaceFor(byteCount)) ? new NoSpaceError(String(error)) : error;
  }
}

/** What was picked or shared may hold a code or a GPS position, so it is all kept in one place. */
export const copiesFolder = (): string => absolutePath('cache/copies');

export const newCopyPath = (): string => `${copiesFolder()}/${crypto.randomUUID()}`;

/** Moves a file that a library made in among our copies. */
export async function adoptCopy(uri: string): Promise<string> {
  const path = newCopyPath();
  await NativeFiles.replaceFile(pathOf(uri), path);
  return path;
}

/**
 * On Android the photo picker leaves a second copy of each original, which it never reports. The
 * file picker leaves a folder named by a UUID, with part of the file if copying failed.
 */
export async function eraseLibraryCopies(): Promise<void> {
  const names = await fs.ls(fs.dirs.CacheDir).catch(() => []);
  for (const name of names) {
    const isCopy = /^rn_image_picker_lib_temp_|^[\da-f-]{36}$/i.test(name);
    if (isCopy) await discard(`${fs.dirs.CacheDir}/${name}`);
  }
}
