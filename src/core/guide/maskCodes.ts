import { findCodeInText } from '../codes/codeInText';

const mask = '••••••';

/** Text with dots in place of whatever looks like a code. */
export function maskCodes(text: string): string {
  const codes: string[] = [];
  for (let found = findCodeInText(text); found; found = findCodeInText(found.rest)) {
    codes.push(found.code);
  }
  return codes
    .sort((a, b) => b.length - a.length)
    .reduce((masked, code) => masked.replaceAll(code, mask), text);
}
