import Papa from 'papaparse';
import { ok, refuse } from '../../outcome';
import type { Reading } from '../problems';
import { readLines } from './readLines';
import { filledCells, headingScore, headingSearchRows, type Sheet } from './sheet';

const delimiters = ['\t', ';', ',', '|'];
const otherFormat = /(\0[^\0]{0,300}){3}|^\s*(%PDF|\{\\rtf|<[?!]|<(html|table)|\{\s*"|\[\s*\{)/i;
const sampleLength = 50_000;

/**
 * Reads CSV, TSV or plain lines. Typed text is cut at commas only under a row of headings, since
 * in "Key, top drawer, on the left" they are part of a sentence.
 */
export function readText(
  raw: string,
  source: 'file' | 'typed',
  roomNames: readonly string[],
): Reading<Sheet> {
  if (otherFormat.test(raw)) return refuse('notAList');
  // Excel's "sep=;" line is no row, nor is the fence round text copied from a chat.
  const text = raw
    .replace(/\r+\n?/g, '\n')
    .replace(/^\uFEFF?("?sep=."?\n)?/i, '')
    .replace(/^```\w*$/gm, '');
  const delimiter = findDelimiter(text, source);
  return delimiter ? readDelimited(text, delimiter) : ok(readLines(text, roomNames));
}

/** The delimiter that uncovers the most known headings or, failing that, the most even rows. */
function findDelimiter(text: string, source: 'file' | 'typed'): string | undefined {
  const sample = text.trimStart().slice(0, sampleLength);
  const tries = delimiters.map((delimiter) => {
    const parsed = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data;
    const rows = parsed.filter((row) => filledCells(row).length > 0).slice(0, headingSearchRows);
    const split = rows.filter((row) => row.length > 1);
    const score = Math.max(0, ...split.map(headingScore));
    const even = split.filter((row) => row.length === split[0]?.length).length;
    const isHeaded = headingScore(rows[0] ?? []) > 0;
    const mayBeTable = source === 'file' || delimiter === '\t' || isHeaded;
    const isTable = score >= 2 || (mayBeTable && split.length > rows.length / 2);
    return { delimiter, score, even, isHeaded, isTable };
  });
  const [best] = tries
    .filter(({ isTable }) => isTable)
    .sort((a, b) => b.score - a.score || b.even - a.even);
  // One column under a heading: quotes still count, but nothing is cut.
  return best?.delimiter ?? (tries[0]?.isHeaded ? '\t' : undefined);
}

function readDelimited(text: string, delimiter: string): Reading<Sheet> {
  const parse = (input: string): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(input, { delimiter, newline: '\n' });
  let parsed = parse(text);
  // In `Key, "Hall, by the door"` the space would hide the quote.
  if (parsed.data.some((row) => row.some((cell) => /^ +"/.test(cell)))) {
    const relaxed = parse(text.replace(new RegExp(`(^|[${delimiter}]) +"(?!"[^"])`, 'gm'), '$1"'));
    if (relaxed.errors.length === 0) parsed = relaxed;
  }
  // A quote that is left open swallows the rows after it.
  const [error] = parsed.errors;
  if (error) return { ...refuse('openQuote'), row: (error.row ?? 0) + 1 };
  // ="0042" is how a CSV file keeps Excel from dropping zeros.
  const unwrap = (cell: string): string =>
    cell[0] === '=' ? cell.replace(/^="([^"]*)"$/, '$1') : cell;
  return ok({ name: '', rows: parsed.data.map((row) => row.map(unwrap)) });
}
