// Spots a code typed where anyone could read it, such as "PIN 4471" in a note.

const label = String.raw`(?<![\p{L}\d])(?:pin|(?:pass|key)?code|combination|combo|pass ?(?:word|phrase)|passwd|pwd?|(?:wi-?fi|network|wpa2?|security) key)(?: (?:number|no\.?))?`;

/** Words between the label and the code, as in "the code for the side gate is 1234". */
const filler = String.raw`(?: (?:for|to|of|on)(?: [\p{L}'’-]+){1,4}?(?= is | ?[:=]))?`;

const separator = String.raw` ?[:=#]\s*| is:? | [-–] | |(?=\d)`;

const value = String.raw`["“]([^"”\n]+)["”]|(\d+(?:[ -]\d+)+(?!\S*\p{L})[#*]?|\S+)`;

const pattern = new RegExp(`(${label})${filler}(${separator})(?=(${value}))`, 'giu');

/** What stands before a code or pin that is no secret. */
const harmless =
  /\b(?:(?:zip|post|postal|area|country|bar|qr|colou?r|paint|error|fault|product|model|tax|discount) code|(?:rolling|safety|\d)[ -]pin)$/i;

/** Words that say where a password is kept, or what it is like, and not what it is. */
const directions =
  /^(?:see|ask|on|in|at|under|same|written|printed|behind|inside|unknown|none|the|not|with|kept|saved|stored|taped|needed|required|changed|also|still|your|our|his|her)$/i;

export type CodeInText = {
  code: string;
  /** The text without the code. */
  rest: string;
};

/** The first code, passing over any that the person has chosen to leave. */
export function findCodeInText(text: string, left?: ReadonlySet<string>): CodeInText | null {
  for (const match of text.matchAll(pattern)) {
    const [lead, name = '', between = '', written = '', quoted, bare = ''] = match;
    const code = quoted ?? bare.replace(/[.,;)]+$/, '');
    if (left?.has(code)) continue;
    const labelEnd = match.index + name.length;
    if (harmless.test(text.slice(Math.max(0, match.index - 12), labelEnd))) continue;
    const isSetOff = quoted !== undefined || /[:=]|is/.test(between);
    if (!looksLikeCode(code, /pass|pw|key$/i.test(name), isSetOff)) continue;

    const start = match.index + lead.length;
    const end = start + (quoted === undefined ? code : written).length;
    return { code, rest: (text.slice(0, start - between.length) + text.slice(end)).trim() };
  }
  return null;
}

function looksLikeCode(code: string, isPassword: boolean, isSetOff: boolean): boolean {
  if (code.length < 3 || directions.test(code)) return false;
  const digits = code.replace(/\D/g, '').length;
  if (!isPassword) return digits >= (isSetOff ? 1 : 3);
  return isSetOff || digits > 0 || /\p{Ll}\p{Lu}|[!@#$%&*_]/u.test(code);
}
