// Finds a code that a row holds outside any column of codes.
import { findCodeInText } from '../codes/codeInText';
import { limits } from '../limits';
import { isLongerThan } from '../text';
import { shortened, type Entry } from './entry';
import { speaksOfCodes } from './headings';

const textFields = ['name', 'whereText', 'note'] as const;
const scrambled = /\d|\p{Ll}\p{Lu}|[!@#$%&*_]/u;

type Moved = { entry: Entry; isCertain: boolean };

/** In "Wi-Fi password: hunter2" the name says what the short text beside it is. */
function withLoneCodeMoved(entry: Entry): Moved | null {
  for (const field of ['whereText', 'note'] as const) {
    const text = entry.fields[field] ?? '';
    if (
      /^[^:\n]{3,40}$|^\S{3,64}$/.test(text) &&
      scrambled.test(text) &&
      speaksOfCodes(entry.fields.name)
    ) {
      const { [field]: _moved, ...fields } = entry.fields;
      return { entry: { ...entry, code: text, fields }, isCertain: /^\S+$|^[\d -]+$/.test(text) };
    }
  }
  return null;
}

/** The entry with such codes moved to its code, or null if it has none. Our own rows stay as they are. */
export function withCodeMoved(entry: Entry): Moved | null {
  if (entry.ownId) return null;
  const lone = entry.code ? null : withLoneCodeMoved(entry);
  if (lone) return lone;

  const fields = { ...entry.fields };
  let code = entry.code;
  for (const field of textFields) {
    for (
      let found = findCodeInText(fields[field] ?? '');
      found;
      found = findCodeInText(found.rest)
    ) {
      const longer = code ? `${code}; ${found.code}` : found.code;
      if (isLongerThan(longer, limits.code)) break;
      [code, fields[field]] = [longer, found.rest];
    }
  }
  return code === entry.code ? null : { entry: { ...entry, code, fields }, isCertain: false };
}

const previewLength = 120;

/** The start of a text for the preview, with whatever seems to be a code masked. */
export function masked(text: string, mask: string): string {
  let shown = text;
  for (let found = findCodeInText(text); found; found = findCodeInText(found.rest)) {
    shown = shown.replaceAll(found.code, mask);
  }
  return isLongerThan(shown, previewLength) ? shortened(shown, previewLength) : shown;
}
