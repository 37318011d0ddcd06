// How far a typed word is from a real one, counting the slips that people really make as small.

const code = (letter: string): number => letter.charCodeAt(0) & 31;
const vowels = 'aeiouy';
const swapCosts = new Float32Array(32 * 32).fill(1.15);

function setSwapCost(groups: string, cost: number): void {
  for (const group of groups.split(' ')) {
    for (const a of group) for (const b of group) swapCosts[code(a) * 32 + code(b)] = cost;
  }
}

const keyNeighbours =
  'qwa wes erd rtf tyg yuh uij iok opl asz sdx dfc fgv ghb hjn jkm kl zx xc cv vb bn';
setSwapCost(keyNeighbours, 0.9);
setSwapCost('ckq cs sz gj fv mn bp bd dt uw gk', 0.65);
setSwapCost(vowels, 0.55);
setSwapCost('iy ie ae', 0.45);
setSwapCost([...'abcdefghijklmnopqrstuvwxyz'].join(' '), 0);

const soundRules: readonly (readonly [RegExp, string])[] = [
  [/^[kgp]n|gn$/g, 'n'],
  [/^wr|rh/g, 'r'],
  [/wh/g, 'w'],
  [/mb$/, 'm'],
  [/ph/g, 'f'],
  [/eigh|aigh|ai|ay|ey$/g, 'a'],
  [/igh/g, 'i'],
  [/ght/g, 't'],
  [/(ti|ssi|si|ci)(?=[ao][nlu])|s?sh/g, 'X'],
  [/ture/g, 'Cer'],
  [/ch(?=[rl])/g, 'k'],
  [/t?ch/g, 'C'],
  [/s?c(?=[eiy])|z|^ps|^x/g, 's'],
  [/dg|g(?=[eiy])/g, 'j'],
  [/que$/, 'k'],
  [/qu/g, 'kw'],
  [/x/g, 'ks'],
  [/ck|[cq]/g, 'k'],
  [/([^aeiou])(le|[aiou]l)$/, '$1el'],
  [/(our|re|[aiou]r|ah?)$/, 'er'],
  [/[iu]r/g, 'er'],
  [/ee|ea|ie|y/g, 'i'],
  [/oo|ew|ue|ui/g, 'u'],
  [/oa|ow|oe|ou|au|aw/g, 'o'],
  [/(..[^aeiou])e(s?)$/, '$1$2'],
  [/(.)\1/g, '$1'],
  [/X/g, 'x'],
  [/C/g, 'c'],
];

/** The word as it might be written by ear: "scissors" and "sizzers" come out nearly the same. */
function soundOf(word: string): string {
  return soundRules.reduce((sound, [pattern, heard]) => sound.replace(pattern, heard), word);
}

/** Letters as numbers, with the cost of leaving each one out. */
type Letters = { codes: number[]; gaps: number[] };

function lettersOf(word: string): Letters {
  const letters = [...word];
  const gapCost = (letter: string, index: number): number => {
    if (letter === letters[index - 1]) return 0.3;
    return vowels.includes(letter) || (letter === 'h' && index > 0) ? 0.55 : 0.8;
  };
  return { codes: letters.map((letter) => letter.charCodeAt(0)), gaps: letters.map(gapCost) };
}

export const longestSpelling = 24;
const width = longestSpelling * 2 + 1;
const table = new Float32Array(width * width);
const [addedLetterExtra, swappedPairCost, byEarCost, unfinishedCost] = [0.12, 0.55, 0.3, 0.4];

/** A weighted Damerau-Levenshtein distance, abandoned once it must pass `limit`. */
function distance(typed: Letters, word: Letters, limit: number, isUnfinished = false): number {
  const { codes, gaps } = word;
  const columns = codes.length;
  const typedLength = typed.codes.length;
  for (let column = 0; column < columns; column++) {
    table[column + 1] = (table[column] as number) + (gaps[column] as number);
  }
  let rowBest = 0;
  let before = 0;
  let cell = 0;
  for (let row = 0; row < typedLength; row++) {
    const letter = typed.codes[row] as number;
    const added = (typed.gaps[row] as number) + addedLetterExtra;
    cell = (row + 1) * width;
    let cost = (table[cell] = (table[cell - width] as number) + added);
    const lastRowBest = rowBest;
    rowBest = cost;
    for (let column = 0; column < columns; column++) {
      const wanted = codes[column] as number;
      cell++;
      let swap = table[cell - width - 1] as number;
      if (letter !== wanted) {
        swap +=
          (letter | wanted) > 127 ? 1 : (swapCosts[(letter & 31) * 32 + (wanted & 31)] as number);
        if (before === wanted && column > 0 && letter === codes[column - 1]) {
          swap = Math.min(swap, (table[cell - 2 * width - 2] as number) + swappedPairCost);
        }
      }
      cost += gaps[column] as number;
      if (swap < cost) cost = swap;
      const extra = (table[cell - width] as number) + added;
      if (extra < cost) cost = extra;
      table[cell] = cost;
      if (cost < rowBest) rowBest = cost;
    }
    const maySwap = lastRowBest + swappedPairCost <= limit;
    if (rowBest > limit && !maySwap) return Infinity;
    before = letter;
  }
  return isUnfinished ? rowBest + unfinishedCost : (table[cell] as number);
}

/** A word with what is needed to compare it. The slow parts wait until it is a likely match. */
export class Spelling {
  /** One bit for each different letter. */
  readonly letterSet: number;
  private cachedFirstSound: number | undefined;
  private cachedLetters: Letters | undefined;
  private cachedSound: Letters | undefined;

  constructor(readonly text: string) {
    let letterSet = 0;
    for (let at = text.length - 1; at >= 0; at--) letterSet |= 1 << (text.charCodeAt(at) % 30);
    this.letterSet = letterSet;
  }

  get firstSound(): number {
    const { text } = this;
    return (this.cachedFirstSound ??=
      firstSounds.get(text.slice(0, 2)) ?? firstSounds.get(text.charAt(0)) ?? text.charCodeAt(0));
  }

  get letters(): Letters {
    return (this.cachedLetters ??= lettersOf(this.text));
  }

  get sound(): Letters {
    return (this.cachedSound ??= lettersOf(soundOf(this.text)));
  }
}

const firstSounds = new Map(
  ['a e i o u', 'c k q s z x ps', 'f ph', 'g j', 'n kn gn', 'r wr'].flatMap((group, sound) =>
    group.split(' ').map((start) => [start, sound] as const),
  ),
);

const bitCounts = new Uint8Array(1 << 15);
for (let bits = 1; bits < bitCounts.length; bits++) {
  bitCounts[bits] = (bitCounts[bits >> 1] as number) + (bits & 1);
}

export type Correction = { text: string; cost: number };

export function unfinishedDistance(typed: Spelling, word: Spelling, limit: number): number {
  return distance(typed.letters, word.letters, limit, true);
}

/** Words by length, for finding those that are near a typed one. */
export class SpellingList<Word extends Spelling> {
  private readonly byLength: { words: Word[]; letterSets: number[] }[] = [];

  add(word: Word): void {
    if (word.text.length > longestSpelling) return;
    const row = (this.byLength[word.text.length] ??= { words: [], letterSets: [] });
    row.words.push(word);
    row.letterSets.push(word.letterSet);
  }

  /** `reach` is how many signs of difference a word may show and still be measured. */
  near(
    typed: Spelling,
    limit: number,
    reach: number,
    accepts: (word: Word) => boolean,
  ): Correction[] {
    const found: Correction[] = [];
    const { letterSet, text } = typed;
    for (let length = text.length - 3; length <= text.length + 3; length++) {
      const { words = [], letterSets = [] } = this.byLength[length] ?? {};
      const allowed = reach - Math.max(0, Math.abs(length - text.length) - 1);
      for (let index = 0; index < letterSets.length; index++) {
        const bits = (letterSets[index] as number) ^ letterSet;
        const signs = (bitCounts[bits & 0x7fff] as number) + (bitCounts[bits >> 15] as number);
        if (signs > allowed) continue;
        const word = words[index] as Word;
        const startsAlike = word.firstSound === typed.firstSound;
        if (!startsAlike && (signs > 2 || signs >= allowed || Math.abs(length - text.length) > 1))
          continue;
        if (!accepts(word)) continue;
        const start = word.text[0] === text[0] ? 0 : startsAlike ? 0.15 : 0.35;
        const byEar = startsAlike
          ? distance(typed.sound, word.sound, limit - byEarCost) + byEarCost
          : Infinity;
        const letterLimit = byEar <= limit ? Math.max(limit, byEar + 1.5) : limit - start;
        const byLetter = distance(typed.letters, word.letters, letterLimit) + start;
        const cost = Math.min(byLetter, byEar * 0.7 + Math.min(byLetter, byEar + 1.5) * 0.3);
        if (cost <= limit) found.push({ text: word.text, cost });
      }
    }
    return found;
  }
}
