// Reads the cells that hold something other than free text. Each gives undefined if it cannot.
import { categories, type Category, type Reminder, type Timestamp } from '../home/types';

export function readYesNo(text: string): boolean | undefined {
  if (/^(y|yes|true|1|x|✓|✔)$/i.test(text)) return true;
  return /^(n|no|false|0|-)$/i.test(text) ? false : undefined;
}

export function readCategory(text: string): Category | undefined {
  const word = text.toLowerCase();
  return categories.find((category) => category === word || category === `${word}s`);
}

/** Only `YYYY-MM-DD`, since 01/02/2027 is two different days. */
function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && readMoment(text)?.startsWith(text) === true;
}

export function readMoment(text: string): Timestamp | undefined {
  const isIso = /^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/.test(text);
  return isIso && !Number.isNaN(Date.parse(text)) ? new Date(text).toISOString() : undefined;
}

export function repeatText({ every, unit }: Reminder): string {
  return every === 1 ? `every ${unit}` : `every ${every} ${unit}s`;
}

export function readReminder(
  task: string,
  repeat: string,
  dueDay: string,
  startDay: string,
): Reminder | undefined {
  const [, every = '1', unit] =
    /^(?:every )?([1-9]\d?)? ?(week|month|year)(?:s|ly)?$/.exec(repeat.toLowerCase()) ?? [];
  const start = startDay || dueDay;
  if (!unit || !isDay(dueDay) || !isDay(start)) return undefined;
  return { task, every: Number(every), unit: unit as Reminder['unit'], startDay: start, dueDay };
}

/** What Excel makes of a code such as 12-10-44, or one of more than 11 digits. */
export function looksChangedByExcel(code: string): boolean {
  return /^(\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/\d{4}|\d([.,]\d+)?E\+\d+|#[A-Z/0]+[!?]|#N\/A)$/.test(
    code,
  );
}
