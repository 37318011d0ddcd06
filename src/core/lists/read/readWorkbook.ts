import { readXlsx, type CellValue, type Sheet as Worksheet } from 'hucre/xlsx';
import { format } from 'numfmt';
import { ok, refuse } from '../../outcome';
import { pacedForEach } from '../../pace';
import type { Reading } from '../problems';
import type { Sheet } from './sheet';

/** Excel keeps this many digits of a number, and turns the rest to zeros. */
const excelDigits = 15;

export async function readWorkbook(bytes: Uint8Array): Promise<Reading<Sheet[]>> {
  const workbook = await readXlsx(bytes, { readStyles: true }).catch(() => null);
  if (!workbook) return refuse('damagedFile');
  const sheets: Sheet[] = [];
  for (const worksheet of workbook.sheets) {
    const hidden = worksheet.hidden || worksheet.veryHidden;
    sheets.push({ name: worksheet.name, hidden, rows: await textRows(worksheet) });
  }
  return ok(sheets);
}

async function textRows({ rows, cells, merges = [] }: Worksheet): Promise<string[][]> {
  const texts: string[][] = [];
  await pacedForEach(rows, undefined, (values) => {
    const row = texts.length;
    const pattern = (column: number): string | undefined =>
      cells?.get(`${row},${column}`)?.style?.numFmt;
    texts.push(
      values.map((value, column) => (value === null ? '' : asText(value, pattern(column)))),
    );
  });
  // A room written once beside several things belongs to each of them.
  for (const { startRow, endRow, startCol, endCol } of merges) {
    if (startCol !== endCol) continue;
    const text = texts[startRow]?.[startCol] ?? '';
    for (const row of texts.slice(startRow + 1, endRow + 1)) {
      if (row.some(Boolean)) row[startCol] = text;
    }
  }
  return texts;
}

/** A cell as Excel shows it, so that 42 formatted as 0000 is "0042". Dates become ISO dates. */
function asText(value: CellValue, pattern = 'General'): string {
  if (value instanceof Date) return dateText(value);
  if (typeof value !== 'number') return String(value);
  if (Math.abs(value) >= 10 ** excelDigits) return value.toExponential().toUpperCase();
  if (/^(general|@)$/i.test(pattern)) return String(Number(value.toPrecision(excelDigits)));
  return format(pattern, value, { throws: false, invalid: String(value) }).trim();
}

function dateText(date: Date): string {
  if (Number.isNaN(date.getTime())) return '#NUM!';
  const [day = '', time = ''] = date.toISOString().slice(0, 19).split('T');
  const clock = time.replace(/:00$/, '');
  // A time of day alone is stored as a moment before 1900.
  if (date.getUTCFullYear() < 1900) return clock;
  return clock === '00:00' ? day : `${day} ${clock}`;
}
