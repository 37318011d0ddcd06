// Turns text into the words that search compares.

const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ё: 'е',
  ς: 'σ',
};

// Thai, Lao, Burmese, Khmer, Japanese and Chinese, which put no spaces between words.
const unspaced =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff';
const unspacedRun = new RegExp(`([${unspaced}]+)`);
const plainWord = /^[a-z0-9]+$/;
const plainText = /^[ -~]*$/;

export function isUnspaced(word: string): boolean {
  return word > '~' && unspacedRun.test(word);
}

/** Drops case and accents. Marks that make a different letter, as in й, が or कि, stay. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/([a-z\u0370-\u03ff])[\u0300-\u036f]+/g, '$1')
    .replace(/[\u0591-\u05bd]|[\u064b-\u0652]|[\ufe00-\ufe0f]|['’‘`ʼ\u00ad]/g, '')
    .normalize('NFC')
    .replace(/[ßæœøłđıёς]/g, (letter) => plainLetters[letter] ?? letter);
}

/** Overlapping pairs and the last character, so that any part of the run can be found. */
function pairsOf(run: string): string[] {
  return Array.from(run, (_, index) => run.slice(index, index + 2));
}

export function splitWords(text: string): string[] {
  const lower = text.toLowerCase();
  if (plainWord.test(lower)) return [lower];
  if (plainText.test(lower)) return lower.replace(/['`]/g, '').match(/[a-z0-9]+/g) ?? [];
  const words = fold(text).match(/[\p{L}\p{N}\p{M}]+|\p{Extended_Pictographic}/gu) ?? [];
  return words.flatMap((word) =>
    word.split(unspacedRun).flatMap((part, index) => (index % 2 ? pairsOf(part) : part || [])),
  );
}

const aroundWords = new RegExp(`([${unspaced}]|(?:(?![${unspaced}])[\\p{L}\\p{N}\\p{M}'’])+)`, 'u');

/** Cuts text before and after each word, and loses nothing. */
export function splitAroundWords(text: string): string[] {
  return text.split(aroundWords).filter(Boolean);
}

const digit = /\d/;

export function hasDigit(word: string): boolean {
  return digit.test(word);
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

function wordMap(pairs: string): ReadonlyMap<string, string> {
  return new Map([...wordSet(pairs)].map((pair) => pair.split(':') as [string, string]));
}

const onlyLookPlural = wordSet(`
  lens canvas thermos atlas christmas xmas news cactus octopus walrus iris tennis asparagus hummus
  citrus this plus does always yes its his has was gas bus ups gps sos nhs irs vhs hws pps cos nas`);

const oddPlurals = wordMap(`
  mice:mouse teeth:tooth feet:foot geese:goose men:man women:woman children:child cacti:cactus
  lenses:lens gases:gas buses:bus canvases:canvas thermoses:thermos atlases:atlas irises:iris
  cactuses:cactus octopuses:octopus axes:axe pickaxes:pickaxe quiches:quiche mousses:mousse
  chillies:chilli chilies:chili`);

/** The same for a word and its plural. "Cookie" and "cookies" both give "cooky". */
export function singular(word: string): string {
  const odd = oddPlurals.get(word);
  if (odd) return odd;
  const last = word[word.length - 1];
  if (last === 'e' && word.length > 4 && word.endsWith('ie')) return `${word.slice(0, -2)}y`;
  if (last !== 's' || (word.length < 3 && !hasDigit(word))) return word;
  if (word.endsWith('ss') || onlyLookPlural.has(word)) return word;
  if (!word.endsWith('es')) return word.slice(0, -1);
  if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  if (/(kni|wi)ves$/.test(word)) return `${word.slice(0, -3)}fe`;
  if (/(el|al|ol|ar|oa|ea|oo)ves$/.test(word) && word !== 'valves' && word !== 'eaves') {
    return `${word.slice(0, -3)}f`;
  }
  const addsEs = /(ss|x|sh|zz|[^a]ch|[eo]ach|[tgdr]o|ino)es$/.test(word) && word.length > 4;
  return word.slice(0, addsEs ? -2 : -1);
}

const oddVerbs = wordMap(`
  broke:break broken:break froze:freeze frozen:freeze blew:blow blown:blow burnt:burn spilt:spill
  fell:fall fallen:fall bit:bite bitten:bite stung:sting lost:lose forgot:forget forgotten:forget
  went:go gone:go going:go goes:go ran:run tore:tear torn:tear stole:steal stolen:steal fed:feed
  threw:throw thrown:throw dying:die died:die hung:hang dug:dig ate:eat eaten:eat made:make
  took:take taken:take came:come got:get caught:catch bled:bleed smelt:smell woke:wake
  has:have had:have having:have`);

/** What "leak", "leaks", "leaking", "leaked" and "leaky" share. It need not be a word. */
export function root(word: string): string {
  const base = oddVerbs.get(word) ?? singular(word);
  const stem = /^(.*[aeiouy].*?)(?:ing|([^e])ed)$/.exec(base);
  const cut = stem ? `${stem[1]}${stem[2] ?? ''}` : base.replace(/^(.{3,}[^aeiou])y$/, '$1');
  return (cut.length < 3 ? base : cut).replace(/(...)e$/, '$1').replace(/(..)(.)\2$/, '$1$2');
}

/** The same for "Shut-offs", "shut off" and "shutoff". */
export function phraseKey(words: readonly string[]): string {
  return words.map(singular).join('');
}
