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
};

const helperLines = compiled.problems.split(' ');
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
    const parents = [...concept.ancestors].filter(([, steps]) => steps === 1);
    const names = [...concept.names.slice(0, 4), ...parents.map(([{ label }]) => label)];
    cues = names.filter((name) => !name.includes(' ')).map(cueOf);
    otherCues.set(concept, cues);
  }
  return cues;
}

const maskOf = ({ start, end }: Phrase): number => (1 << end) - (1 << start);

/** Each cue in the question, with a bit for each word that it stands for. */
function cuesIn({ terms, phrases }: Reading): Map<string, { mask: number; isOwn: boolean }> {
  const cues = new Map<string, { mask: number; isOwn: boolean }>();
  for (const phrase of phrases) {
    const sense = phrase.senses[0];
    const others = sense && sense.weight > 0.9 ? otherCuesOf(sense.concept) : [];
    for (const cue of others) cues.set(cue, { mask: maskOf(phrase), isOwn: false });
  }
  terms.forEach(({ text }, index) => cues.set(cueOf(text), { mask: 1 << index, isOwn: true }));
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

export function problemsIn(reading: Reading): ProblemMatch[] {
  const { terms, phrases } = reading;
  const cues = cuesIn(reading);
  const weightOf = (mask: number): number =>
    terms.reduce((sum, { isNeeded, text }, index) => {
      if (!(mask & (1 << index))) return sum;
      return sum + (!isNeeded ? 0.15 : negations.has(text) || troubleWords.has(text) ? 0.6 : 1);
    }, 0);
  const needed = terms.reduce((mask, { isNeeded }, index) => mask | (Number(isNeeded) << index), 0);
  const last = phrases.filter((phrase) => maskOf(phrase) & needed).at(-1);

  const fitOf = ({ cues: wanted, isAlone }: Phrasing): number => {
    let mask = 0;
    let borrowed = 0;
    for (const cue of wanted) {
      const found = cues.get(cue);
      if (!found || mask & found.mask) return 0;
      mask |= found.mask;
      if (!found.isOwn) borrowed++;
    }
    const unexplained = needed & ~mask;
    if (borrowed === wanted.length || !(mask & needed) || (isAlone && unexplained)) return 0;
    // The fire in "fire pit" and the snow in "snow globe" are not problems.
    const splitsName = phrases.some(
      (phrase) => maskOf(phrase) & mask && maskOf(phrase) & unexplained,
    );
    const describesThing =
      wanted.length === 1 &&
      last !== undefined &&
      last.senses.length > 0 &&
      mask === (1 << last.start) >> 1 &&
      !/(ing|ed|en|y)$/.test(terms[last.start - 1]?.text ?? '') &&
      !isSentence(reading);
    if ((splitsName && wanted.length < 2) || describesThing) return 0;
    if (splitsName && phrases.length === 1) return 0;
    const share = weightOf(mask) / weightOf(mask | needed);
    return share * (1 - borrowed * 0.08) * (wanted.length > 1 ? 1 : 0.92);
  };

  const best = new Map<number, { fit: number; isBareWord: boolean }>();
  for (const cue of cues.keys()) {
    for (const phrasing of phrasingsStarting(cue)) {
      const fit = fitOf(phrasing);
      if (fit > (best.get(phrasing.problem)?.fit ?? 0)) {
        best.set(phrasing.problem, { fit, isBareWord: phrasing.isAlone });
      }
    }
  }
  const top = Math.max(...[...best.values()].map(({ fit }) => fit));
  return [...best]
    .filter(([, { fit }]) => fit >= top * 0.6)
    .map(([problem, match]) => ({ ...match, helpers: idsIn(helperLines[problem]).map(conceptAt) }));
}
