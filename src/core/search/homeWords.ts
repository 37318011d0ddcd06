// Every word that the home's text has, and which items have it.
import { Spelling, SpellingList } from './spelling';
import { hasDigit, singular, splitWords } from './words';

/** The fields other than names. A posting is an item's slot times `fieldCount`, plus its field. */
export const [placeField, earlierField, fieldCount] = [0, 2, 4];

export const slotOf = (posting: number): number => posting >> 2;

export class Word extends Spelling {
  readonly stem = singular(this.text);
  /** The slots of the items that have it in a name. */
  inNames: number[] = [];
  elsewhere: number[] = [];

  get isInHome(): boolean {
    return this.inNames.length > 0 || this.elsewhere.length > 0;
  }
}

const noWords: readonly Word[] = [];

function append<Key>(lists: Map<Key, Word[]>, key: Key, word: Word): void {
  const list = lists.get(key);
  if (list) list.push(word);
  else lists.set(key, [word]);
}

export class HomeWords {
  readonly spellings = new SpellingList<Word>();
  private readonly byText = new Map<string, Word>();
  private readonly byStem = new Map<string, Word[]>();
  private readonly byInitial = new Map<number, Word[]>();
  /** Homes repeat their words, so what stands between two spaces is taken apart only once. */
  private readonly byChunk = new Map<string, Word | readonly Word[]>();
  /** Many items share a room or a shelf. */
  private readonly byPlace = new Map<string, readonly Word[]>();

  readonly wordsIn = (text: string): readonly Word[] => {
    if (text === '') return noWords;
    // Nearly every chunk is one word, which takes its place in the same list.
    const parts: (string | Word | readonly Word[])[] = text.split(' ');
    let isFlat = true;
    for (let index = 0; index < parts.length; index++) {
      const chunk = parts[index] as string;
      const found = this.byChunk.get(chunk) ?? this.learn(chunk);
      parts[index] = found;
      if (!(found instanceof Word)) isFlat = false;
    }
    return isFlat ? (parts as Word[]) : noWords.concat(...(parts as (Word | Word[])[]));
  };

  wordsInPlace(place: string): readonly Word[] {
    let words = this.byPlace.get(place);
    if (!words) this.byPlace.set(place, (words = this.wordsIn(place)));
    return words;
  }

  withStem(stem: string): Word[] {
    return this.byStem.get(stem)?.filter((word) => word.isInHome) ?? [];
  }

  startingWith(start: string): Word[] {
    const words = this.byInitial.get(start.charCodeAt(0)) ?? [];
    return words.filter((word) => word.text.startsWith(start) && word.isInHome);
  }

  private learn(chunk: string): Word | readonly Word[] {
    const texts = splitWords(chunk);
    const found =
      texts.length === 1 ? this.wordFor(texts[0] as string) : texts.map(this.wordFor, this);
    this.byChunk.set(chunk, found);
    return found;
  }

  private wordFor(text: string): Word {
    const known = this.byText.get(text);
    if (known) return known;
    const word = new Word(text);
    this.byText.set(text, word);
    append(this.byStem, word.stem, word);
    append(this.byInitial, text.charCodeAt(0), word);
    if (!hasDigit(text)) this.spellings.add(word);
    return word;
  }
}
