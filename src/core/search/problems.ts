// Recognises a problem in a question, such as "the power is out", and says what helps.
import { cueOf, negations, troubleWords } from './grammar';
import { conceptAt, idsIn, type Concept } from './lexicon';
import type { Phrase } from './phrases';
import type { Reading } from './question';
import compiled from './vocabulary.generated.json';

type Phrasing = { cues: string[]; problem: number; isAlone: boolean };

export type ProblemMatch = {
  /** Best first. */
  helpers: Concept[];
  /** From 0 to 1: how much of the question this problem accounts for. */
  fit: number;
  isBareWord: boolean;
  /** A bit for each word of the question that it accounts for. */
  mask: number;
};

const helperLines = compiled.problems.split(' ');
/** "Clogged" also stands for "blocked". */
const alikeCues = new Map(
  compiled.alikeCues.split('\n').flatMap((line) => {
    const cues = line.split(' ');
    return cues.map((cue) => [cue, cues] as const);
  }),
);
let phrasingsByCue: Map<string, Phrasing[]> | undefined;

/** A phrasing is listed under its first cue only, since it needs all of them. */
function phrasingsStarting(cue: string): readonly Phrasing[] {
  if (!phrasingsByCue) {
    phrasingsByCue = new Map();
    for (const line of compiled.phrasings.split('\n')) {
      const [cueList = '', problem, alone] = line.split('|');
      const cues = cueList.split(' ');
      const list = phrasingsByCue.get(cues[0] ?? '') ?? [];
      list.push({ cues, problem: Number(problem), isAlone: Boolean(alone) });
      phrasingsByCue.set(cues[0] ?? '', list);
    }
  }
  return phrasingsByCue.get(cue) ?? [];
}

const otherCues = new Map<Concept, readonly string[]>();

/** "Loo" and "puppy" also stand for "toilet" and "dog". */
function otherCuesOf(concept: Concept): readonly string[] {
  let cues = otherCues.get(concept);
  if (!cues) {
    const parents = concept.ancestors.filter((_, at) => concept.steps[at] === 1);
    const names = [...concept.names.slice(0, 4), ...parents.map(({ label }) => label)];
    cues = names.filter((name) => !name.includes(' ')).map(cueOf);
    otherCues.set(concept, cues);
  }
  return cues;
}

export const maskOf = ({ start, end }: Phrase): number => (1 << end) - (1 << start);

/** Each cue in a question, with a bit for each word that it stands for. */
type Cues = Map<string, { mask: number; isOwn: boolean }>;

function cuesIn({ terms, phrases }: Reading): Cues {
  const cues: Cues = new Map();
  for (const phrase of phrases) {
    const sense = phrase.senses[0];
    const others = sense && sense.weight > 0.9 ? otherCuesOf(sense.concept) : [];
    for (const cue of others) cues.set(cue, { mask: maskOf(phrase), isOwn: false });
  }
  const own = terms.map(({ text }) => cueOf(text));
  own.forEach((cue, index) => {
    for (const alike of alikeCues.get(cue) ?? [])
      cues.set(alike, { mask: 1 << index, isOwn: true });
  });
  own.forEach((cue, index) => cues.set(cue, { mask: 1 << index, isOwn: true }));
  return cues;
}

/** Whether the question says that something is happening, rather than only naming a thing. */
export function isSentence({ terms, phrases }: Reading): boolean {
  return phrases.some(({ start, end, senses }) => {
    const text = terms[start]?.text ?? '';
    if (end - start > 1 || !terms[start]?.isNeeded) return false;
    const isVerb = senses.length === 0 && start > 0 && /..(ing|ed)$/.test(text);
    return isVerb || negations.has(text) || troubleWords.has(text);
  });
}

/** The words of the question that a phrasing accounts for, or none if it lacks one of its cues. */
function wordsMatching(
  { cues: wanted }: Phrasing,
  cues: Cues,
): { mask: number; borrowed: number } | null {
  let [mask, borrowed] = [0, 0];
  for (const cue of wanted) {
    const found = cues.get(cue);
    if (!found || mask & found.mask) return null;
    mask |= found.mask;
    if (!found.isOwn) borrowed++;
  }
  return borrowed < wanted.length ? { mask, borrowed } : null;
}

/** The fire in "fire pit" and the rain in "rain chain" are part of a name, and no problem. */
function isPartOfName(
  reading: Reading,
  mask: number,
  unexplained: number,
  isOneWord: boolean,
): boolean {
  const { terms, phrases } = reading;
  const cutsName = phrases.some((phrase) => maskOf(phrase) & mask && maskOf(phrase) & unexplained);
  if (cutsName) return isOneWord || phrases.length === 1;
  const last = phrases.at(-1);
  if (!isOneWord || !last?.senses.length || mask !== (1 << last.start) >> 1) return false;
  return !/(ing|ed|en|y)$/.test(terms[last.start - 1]?.text ?? '') && !isSentence(reading);
}

function weightOf({ terms }: Reading, mask: number): number {
  return terms.reduce((sum, { isNeeded, isPlace, text }, index) => {
    if (!(mask & (1 << index))) return sum;
    if (!isNeeded) return sum + 0.15;
    return sum + (isPlace || negations.has(text) || troubleWords.has(text) ? 0.6 : 1);
  }, 0);
}

export function problemsIn(reading: Reading): ProblemMatch[] {
  const cues = cuesIn(reading);
  const needed = reading.terms.reduce(
    (mask, { isNeeded }, index) => mask | (Number(isNeeded) << index),
    0,
  );
  const best = new Map<number, Omit<ProblemMatch, 'helpers'>>();
  for (const phrasing of [...cues.keys()].flatMap(phrasingsStarting)) {
    const match = wordsMatching(phrasing, cues);
    if (!match || !(match.mask & needed)) continue;
    const { mask, borrowed } = match;
    const unexplained = needed & ~mask;
    const isOneWord = phrasing.cues.length === 1;
    if ((phrasing.isAlone && unexplained) || isPartOfName(reading, mask, unexplained, isOneWord))
      continue;
    const share = weightOf(reading, mask) / weightOf(reading, mask | needed);
    const fit = share * (1 - borrowed * 0.08) * (isOneWord ? 0.92 : 1);
    if (fit > (best.get(phrasing.problem)?.fit ?? 0)) {
      best.set(phrasing.problem, { fit, mask, isBareWord: phrasing.isAlone });
    }
  }
  const top = Math.max(...[...best.values()].map(({ fit }) => fit));
  const hasBareWord = [...best.values()].some(({ isBareWord, fit }) => isBareWord && fit === top);
  return [...best]
    .filter(([, { fit, isBareWord }]) =>
      hasBareWord ? isBareWord : !isBareWord && fit >= top * 0.6,
    )
    .map(([problem, match]) => ({ ...match, helpers: idsIn(helperLines[problem]).map(conceptAt) }));
}
