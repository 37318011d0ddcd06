// Spots a code typed where anyone could read it, such as "PIN 4471" in a note.

const label = String.raw`(?<![\p{L}\d])(?:pin|p\.i\.n\.?|(?:pass|key|door|gate|alarm|access|lock)?code|combination|combo|pass ?(?:word|phrase)|passwd|pwd?|(?:wi-?fi|network|wpa2?|security) key)(?: (?:number|no\.?))?`;

/** Words between the label and the code, as in "the code for the side gate is 1234". */
const filler = String.raw`(?: (?:for|to|of|on)(?: [\p{L}'’-]+){1,4}?(?= is | ?[:=]))?`;

const pattern = new RegExp(
  String.raw`(${label})${filler}(\s*[:=]\s*|\s+is:?\s+|\s+[-–]\s+|\s*#\s*|\s+)` +
    String.raw`(?:["“']([^"”'\n]+)["”']|(\d+(?:[ -]\d+)+(?!\S*\p{L})[#*]?|\S+))`,
  'giu',
);

/** Codes that are no secret. */
const harmlessLead =
  /(?:zip|post|postal|area|country|dial+ing|bar|qr|colou?r|paint|error|fault|product|model|dress|building|tax|sort|discount|rolling|safety|hair|\d[ -]?)\s*$/i;

export type CodeInText = {
  code: string;
  /** The text without the code. */
  rest: string;
};

export function findCodeInText(text: string): CodeInText | null {
  for (const match of text.matchAll(pattern)) {
    const [whole, name = '', separator = '', quoted, bare = ''] = match;
    const code = quoted ?? bare.replace(/[.,;)]+$/, '');
    const before = text.slice(0, match.index);
    const isPassword = /pass|pw|key$/i.test(name);
    if (!isPassword && harmlessLead.test(before.slice(-20)) && /^(?:pin|code)$/i.test(name))
      continue;
    if (!looksLikeCode(code, isPassword, quoted !== undefined || /[:=]/.test(separator))) continue;

    const valueLength = quoted === undefined ? bare.length : quoted.length + 2;
    const lead = whole.slice(0, whole.length - valueLength - separator.length);
    const trailing = quoted === undefined ? bare.slice(code.length) : '';
    return {
      code,
      rest: (before + lead + trailing + text.slice(match.index + whole.length)).trim(),
    };
  }
  return null;
}

const directions = /^(?:see|ask|on|in|under|same|written|printed|behind|inside|unknown|none|the)$/i;

function looksLikeCode(value: string, isPassword: boolean, isSetOff: boolean): boolean {
  if (value.length < 3 || directions.test(value)) return false;
  const digits = value.replace(/\D/g, '').length;
  if (!isPassword) return digits >= 3 || (isSetOff && digits > 0);
  return isSetOff || digits > 0 || /\p{Ll}\p{Lu}|[!@#$%&*_]/u.test(value);
}
