/** Text that stays together on a line. `inked` is its width without the spaces at its end. */
export type Piece = { text: string; width: number; inked: number };

const tail = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]*';
const cluster = new RegExp(`[\\u{1F1E6}-\\u{1F1FF}]{2}|.${tail}(?:\\u200d\\S${tail})*`, 'gsu');

/** What a reader sees as single characters: a letter with its accents, a flag, a family emoji. */
export function clustersOf(text: string): string[] {
  return text.match(cluster) ?? [];
}

/** Words with the spaces after them. One wider than the line breaks at hyphens, or anywhere. */
export function wordsOf(text: string, fits: (word: string) => boolean): string[] {
  const whole = (pieces: string[], split: (piece: string) => string[]): string[] =>
    pieces.flatMap((piece) => (fits(piece) ? [piece] : split(piece)));
  return whole(text.match(/[^ ]* +|[^ ]+/g) ?? [], (word) =>
    whole(word.match(/[^-/]*[-/]+ *|[^-/]+/g) ?? [], clustersOf),
  );
}

/** A code breaks only between two visible characters, since a space at a line's end is lost. */
export function codePiecesOf(code: string, fits: (piece: string) => boolean): string[] {
  const pieces: string[] = [];
  for (const character of clustersOf(code)) {
    const last = pieces.at(-1);
    const joins = last !== undefined && (character === ' ' || last.endsWith(' '));
    if (joins && fits(last + character)) pieces[pieces.length - 1] += character;
    else pieces.push(character);
  }
  return pieces;
}

export function wrap(pieces: readonly Piece[], width: number): Piece[] {
  const lines: Piece[] = [];
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (!line || line.width + piece.inked > width) {
      lines.push({ ...piece });
    } else {
      line.text += piece.text;
      line.inked = line.width + piece.inked;
      line.width += piece.width;
    }
  }
  return lines;
}
