// Turns a picked file into sheets of text. Each library is loaded only for its own kind of file.
import type { Bytes, PickedFile } from '../../capabilities/files';
import { limits } from '../../limits';
import { ok, refuse } from '../../outcome';
import type { Problem, Reading } from '../problems';
import type { Encoding } from './encodings';
import { filledCells, maxColumns, type Sheet } from './sheet';

export type List = {
  sheets: readonly Sheet[];
  problems: readonly Problem[];
  /** Set if the file did not say how its letters are stored, so that the guess can be changed. */
  guessedEncoding?: Encoding;
  /** The photos beside the spreadsheet, in a zip of our own. */
  photos?: { has(name: string): boolean; read(name: string): Promise<Bytes | null> };
};

export type ReadOptions = {
  /** The home's own rooms, to know them in typed lines. */
  roomNames?: readonly string[];
  encoding?: Encoding;
};

/** A workbook is a zip, so a small file can unpack to more than a phone's memory. */
const maxUnpackedBytes = 8 * limits.listBytes;
/** Leaves room for titles, and for rows that are no items. */
const maxRows = 2 * limits.items;

export async function openList(
  file: PickedFile,
  options: ReadOptions = {},
): Promise<Reading<List>> {
  const start = await file.read(0, Math.min(4, file.size)).catch(() => null);
  if (!start) return refuse('damagedFile');
  const signature = String.fromCharCode(...start);
  if (signature === '\xD0\xCF\x11\xE0') return refuse('lockedOrOldExcel');
  if (signature === 'PK\x03\x04') return openZip(file, options);
  return openTextFile(file, options);
}

export function openTypedList(text: string, options: ReadOptions = {}): Promise<Reading<List>> {
  if (text.length > limits.listBytes) return Promise.resolve(refuse('listTooLarge'));
  return openText(text, 'typed', options);
}

async function readAll(file: PickedFile): Promise<Reading<Bytes>> {
  if (file.size > limits.listBytes) return refuse('listTooLarge');
  return file.read(0, file.size).then(
    (bytes) => ok(bytes),
    () => refuse('damagedFile'),
  );
}

async function openTextFile(file: PickedFile, options: ReadOptions): Promise<Reading<List>> {
  if (file.size === 0) return refuse('listEmpty');
  const bytes = await readAll(file);
  if (!bytes.ok) return bytes;
  const { decodeText } = await import('./decodeText');
  const { text, encoding } = decodeText(bytes.value, options.encoding);
  const list = await openText(text, 'file', options);
  if (!list.ok) return list;

  const isGuess = !encoding.startsWith('utf') && /[\u0080-\uFFFF]/.test(text);
  const damagedRow =
    list.value.sheets[0]?.rows.findIndex((row) => row.join().includes('\uFFFD')) ?? -1;
  const problems: Problem[] = [];
  if (damagedRow >= 0) problems.push({ kind: 'lettersDamaged', row: damagedRow + 1 });
  else if (isGuess && !options.encoding) problems.push({ kind: 'lettersGuessed' });
  const canChange = isGuess || damagedRow >= 0 || options.encoding;
  return ok({ ...list.value, problems, guessedEncoding: canChange ? encoding : undefined });
}

async function openText(
  text: string,
  source: 'file' | 'typed',
  { roomNames = [] }: ReadOptions,
): Promise<Reading<List>> {
  const { readText } = await import('./readText');
  const sheet = readText(text, source, roomNames);
  return sheet.ok ? listOf([sheet.value]) : sheet;
}

async function openZip(file: PickedFile, options: ReadOptions): Promise<Reading<List>> {
  const { listZip, readZipEntry } = await import('../../zip/readZip');
  const listed = await listZip(file);
  if (!listed.ok) return refuse('damagedFile');
  const entries = listed.value;
  const names = [...entries.keys()].filter((name) => !name.startsWith('__MACOSX/'));

  if (names.some((name) => /^xl\/workbook\d*\.xml$/i.test(name))) {
    const unpacked = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
    const bytes = unpacked > maxUnpackedBytes ? refuse('listTooLarge') : await readAll(file);
    if (!bytes.ok) return bytes;
    const sheets = await (await import('./readWorkbook')).readWorkbook(bytes.value);
    return sheets.ok ? listOf(sheets.value) : sheets;
  }
  if (names.some((name) => /^(content\.xml|Index\/|xl\/)/.test(name))) {
    return refuse('otherSpreadsheet');
  }

  const [listName, ...others] = names.filter((name) => /\.(xlsx|csv|tsv)$/i.test(name));
  const entry = entries.get(listName ?? '');
  if (!listName || !entry || others.length > 0 || 'isInZip' in file) return refuse('notAList');
  if (entry.size > limits.listBytes) return refuse('listTooLarge');
  const bytes = await readZipEntry(file, entry);
  if (!bytes) return refuse('damagedFile');
  const inner = { ...fileOf(listName, bytes), isInZip: true };
  const list = await openList(inner, options);
  if (!list.ok) return list;

  const folder = listName.slice(0, listName.lastIndexOf('/') + 1);
  const photos: List['photos'] = {
    has: (name) => (entries.get(folder + name)?.size ?? Infinity) <= limits.photoBytes,
    async read(name) {
      const photo = entries.get(folder + name);
      return photo ? readZipEntry(file, photo) : null;
    },
  };
  return ok({ ...list.value, photos });
}

export function fileOf(name: string, bytes: Bytes): PickedFile {
  return {
    name,
    size: bytes.length,
    read: async (start, end) => bytes.slice(start, end),
    async release() {},
  };
}

function listOf(sheets: readonly Sheet[]): Reading<List> {
  let filledRows = 0;
  for (const { rows } of sheets) {
    for (const [index, cells] of rows.entries()) {
      if (filledCells(cells.slice(maxColumns)).length > 0) {
        return { ...refuse('tooManyColumns'), row: index + 1 };
      }
      if (cells.some((cell) => cell.trim())) filledRows++;
    }
  }
  if (filledRows === 0) return refuse('listEmpty');
  return filledRows > maxRows ? refuse('tooManyRows') : ok({ sheets, problems: [] });
}
