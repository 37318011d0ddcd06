// A snapshot file: a version line, a sealed summary and the sealed records.
import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate } from 'fflate';
import * as v from 'valibot';
import type { CloudProblem } from '../capabilities/cloud';
import type { Bytes } from '../capabilities/files';
import { seal, unseal } from '../codes/secret';
import { ok, refuse, type Outcome } from '../outcome';
import { takeTurns } from '../takeTurns';
import { inflateExactly } from '../zip/inflate';
import { snapshotPath, type SnapshotName } from './names';
import { readJson, readRecords } from './readRecords';
import type { Records } from './records';
import { count, fileId } from './recordSchemas';
import { fetchPart, type Backup } from './source';

const formatVersion = 1;
const versionLine = `Home Guide backup ${formatVersion}\n`;

/** No part of a backup may be larger, packed or not, since each is held in memory. */
export const largestPart = 400 * 1024 * 1024;

const summarySchema = v.object({
  items: count,
  rooms: count,
  recordBytes: count,
  /** Each photo or scan that the backup holds: its id, and its size on a device. */
  files: v.array(v.tuple([fileId, count])),
});

export type Summary = v.InferOutput<typeof summarySchema>;

export type Snapshot = {
  summary: Summary;
  /** Apart from the summary, since listing and pruning need none of them. */
  records(): Promise<Outcome<Records, 'damaged' | 'expandsHugely'>>;
};

export type SnapshotProblem = CloudProblem | 'damaged' | 'newerFormat';

const encode = (text: string): Bytes => new TextEncoder().encode(text);

/** Ties a part to its file's name, so that an old snapshot cannot pose as a newer one. */
function binding(name: SnapshotName, part: 'summary' | 'records'): string {
  return `${versionLine}${snapshotPath({ ...name, prefix: '' })}#${part}`;
}

const rowsPerStep = 500;

/** Packs a few rows at a time, so that the app keeps answering taps while a large home is packed. */
async function packRecords(records: Records): Promise<{ packed: Bytes; size: number }> {
  const chunks: Uint8Array[] = [];
  const deflate = new Deflate({ level: 3 }, (chunk) => chunks.push(chunk));
  const letOthersRun = takeTurns();
  let size = 0;
  const write = (text: string, isLast = false): void => {
    const bytes = encode(text);
    size += bytes.length;
    deflate.push(bytes, isLast);
  };
  for (const [index, [table, rows]] of Object.entries(records).entries()) {
    write(`${index === 0 ? '{' : '],'}"${table}":[`);
    for (let at = 0; at < rows.length; at += rowsPerStep) {
      await letOthersRun();
      write((at > 0 ? ',' : '') + JSON.stringify(rows.slice(at, at + rowsPerStep)).slice(1, -1));
    }
  }
  write(']}', true);
  return { packed: concatBytes(...chunks), size };
}

export async function sealSnapshot(
  key: CryptoKey,
  name: SnapshotName,
  records: Records,
  files: Summary['files'],
): Promise<Bytes> {
  const { packed, size } = await packRecords(records);
  const summary: Summary = {
    items: records.items.length,
    rooms: records.rooms.length,
    recordBytes: size,
    files,
  };
  const sealedSummary = await seal(key, encode(JSON.stringify(summary)), binding(name, 'summary'));
  return concatBytes(
    encode(`${versionLine}${sealedSummary.length}\n`),
    sealedSummary,
    await seal(key, packed, binding(name, 'records')),
  );
}

export async function openSnapshot(
  { source, name }: Backup,
  key: CryptoKey,
): Promise<Outcome<Snapshot, SnapshotProblem>> {
  const file = await fetchPart(source, snapshotPath(name), largestPart);
  if (!file.ok) return file;
  const start = String.fromCharCode(...file.value.subarray(0, 40));
  if (Number(/^Home Guide backup (\d+)\n/.exec(start)?.[1]) > formatVersion) {
    return refuse('newerFormat');
  }
  const [header, length] = new RegExp(`^${versionLine}(\\d+)\\n`).exec(start) ?? [];
  if (!header) return refuse('damaged');

  const end = header.length + Number(length);
  const part = (kind: 'summary' | 'records', from: number, to?: number): Promise<Bytes | null> =>
    unseal(key, file.value.subarray(from, to), binding(name, kind));
  const summaryJson = await part('summary', header.length, end);
  const summary = summaryJson && readJson(summarySchema, summaryJson);
  const packed = await part('records', end);
  if (!summary || !packed) return refuse('damaged');
  return ok({
    summary,
    async records() {
      if (summary.recordBytes > largestPart) return refuse('expandsHugely');
      const json = inflateExactly(packed, summary.recordBytes);
      const records = json && readRecords(json);
      return records ? ok(records) : refuse('damaged');
    },
  });
}
