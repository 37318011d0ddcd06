// Every word that the home's text has, and which items have it.
import { Spelling, SpellingList } from './spelling';
import { hasDigit, singular, splitWords } from './words';

/** The fields other than names. A posting is an item's slot times `fieldCount`, plus its field. */
export const [placeField, noteField, earlierField, fieldCount] = [0, 1, 2, 4];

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
  private readonly byChunk = new Map<string, readonly Word[]>();

  readonly wordsIn = (text: string): Word[] => {
    const words: Word[] = [];
    if (text === '') return words;
    const chunks = text.split(' ');
    for (let index = 0; index < chunks.length; index++) {
      const chunk = chunks[index] as string;
      const found = this.byChunk.get(chunk) ?? this.learn(chunk);
      for (let part = 0; part < found.length; part++) words.push(found[part] as Word);
    }
    return words;
  };

  withStem(stem: string): Word[] {
    return this.byStem.get(stem)?.filter((word) => word.isInHome) ?? [];
  }

  startingWith(start: string): Word[] {
    const words = this.byInitial.get(start.charCodeAt(0)) ?? [];
    return words.filter((word) => word.text.startsWith(start) && word.isInHome);
  }

  private learn(chunk: string): readonly Word[] {
    const words = splitWords(chunk).map((text) => this.byText.get(text) ?? this.add(text));
    this.byChunk.set(chunk, words);
    return words;
  }

  private add(text: string): Word {
    const word = new Word(text);
    this.byText.set(text, word);
    append(this.byStem, word.stem, word);
    append(this.byInitial, text.charCodeAt(0), word);
    if (!hasDigit(text)) this.spellings.add(word);
    return word;
  }
}
