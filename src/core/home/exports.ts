import type { ExportedFile } from '../capabilities/files';
import type { Device } from '../device';

/**
 * Names a new file to hand to another app, in a folder of its own. Android's share sheet reads a
 * file after the call returns, so it goes when its screen closes, or else at the next start.
 */
export function newExport(name: string, extension: string, mimeType: string): ExportedFile {
  const folder = `cache/exports/${crypto.randomUUID()}`;
  return { path: `${folder}/${safeFileName(name)}.${extension}`, mimeType };
}

export async function removeExport({ files }: Device, { path }: ExportedFile): Promise<void> {
  await files.remove(path.slice(0, path.lastIndexOf('/'))).catch(() => undefined);
}

/** Keeps only what every system allows in a file's name. */
export function safeFileName(name: string): string {
  const words = name.replace(/[^\p{L}\p{M}\p{N}'()-]+/gu, ' ').trim();
  return [...words].slice(0, 50).join('').trim() || 'Home Guide';
}
