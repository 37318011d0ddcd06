/** Counts an emoji or a rare Chinese character once, where `length` counts it twice. */
function characterCount(text: string): number {
  return [...text].length;
}

export function isLongerThan(text: string, limit: number): boolean {
  return text.length > limit && characterCount(text) > limit;
}

/** Trims text, evens out line breaks and drops what SQLite or a PDF could not store as typed. */
export function tidyText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .replace(/\p{Cs}/gu, '\uFFFD')
    .trim();
}

/** Tidies text that stands on one line, such as a name. */
export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s*[\n\t]\s*/g, ' ');
}

/** Equal for two names that differ only in case or spacing. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}
