// All the files of one photo or scan travel as one sealed bundle, for a third of the uploads.
import { concatBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import type { CloudProblem } from '../capabilities/cloud';
import type { Bytes, Files } from '../capabilities/files';
import { seal, unseal } from '../codes/secret';
import { pathsOf, storedFolders } from '../home/storedFiles';
import { ok, refuse, type Outcome } from '../outcome';
import { filePath } from './names';
import { readJson } from './readRecords';
import { count } from './recordSchemas';
import { largestPart } from './snapshot';
import { fetchPart, type Backup } from './source';

export type Part = { path: string; bytes: Bytes };

const contentsSchema = v.array(v.tuple([v.string(), count]));

/** More than the list of contents, the nonce and the tag take. */
const overhead = 1024;
const lineFeed = 10;

const binding = (id: string): string => filePath('', id);

export function sizeOf(parts: readonly Part[]): number {
  return parts.reduce((size, { bytes }) => size + bytes.length, 0);
}

/** Lists the device's files once, and then tells which of them belong to an id. */
export async function storedPaths(files: Files): Promise<(id: string) => string[]> {
  const paths = new Set<string>();
  for (const folder of storedFolders) {
    for (const name of await files.list(folder)) paths.add(`${folder}/${name}`);
  }
  return (id) => pathsOf(id).filter((path) => paths.has(path));
}

export function sealBundle(key: CryptoKey, id: string, parts: readonly Part[]): Promise<Bytes> {
  const contents = JSON.stringify(parts.map(({ path, bytes }) => [path, bytes.length]));
  const line = new TextEncoder().encode(`${contents}\n`);
  return seal(key, concatBytes(line, ...parts.map(({ bytes }) => bytes)), binding(id));
}

/** `size` is what the snapshot's summary gives, and the parts never come to more. */
export async function openBundle(
  { source, name }: Backup,
  key: CryptoKey,
  [id, size]: readonly [string, number],
): Promise<Outcome<Part[], CloudProblem | 'damaged'>> {
  const maxBytes = Math.min(largestPart, size + overhead);
  const sealed = await fetchPart(source, filePath(name.prefix, id), maxBytes);
  if (!sealed.ok) return sealed;
  const plain = await unseal(key, sealed.value, binding(id));
  let at = (plain?.indexOf(lineFeed) ?? -1) + 1;
  const contents = plain && readJson(contentsSchema, plain.subarray(0, at));
  const allowed = pathsOf(id);
  if (!contents?.length || !plain || contents.some(([path]) => !allowed.includes(path))) {
    return refuse('damaged');
  }
  const parts = contents.map(([path, length]) => ({
    path,
    bytes: plain.subarray(at, (at += length)),
  }));
  return at === plain.length && sizeOf(parts) <= size ? ok(parts) : refuse('damaged');
}
