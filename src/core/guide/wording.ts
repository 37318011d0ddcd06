import type { FurnitureKind } from '../scan/elements';

export type Phrase =
  | 'title'
  | 'titleWithName'
  | 'madeOn'
  | 'codeWarning'
  | 'emergency'
  | 'water'
  | 'electric'
  | 'gas'
  | 'gasSafety'
  | 'electricSafety'
  | 'whoToCall'
  | 'contact'
  | 'call'
  | 'contents'
  | 'noRoom'
  | 'onlyChapter'
  | 'withheld'
  | 'continued'
  | 'inRoom'
  | 'inContainer'
  | 'inOuterContainer'
  | 'lentTo'
  | 'pinLabel'
  | 'code'
  | 'codeOnOneLine'
  | 'codeWithheld'
  | 'codeUnreadable'
  | 'photoOf'
  | 'photoMissing'
  | 'drawingOf'
  | 'drawingMissing'
  | 'withPins'
  | 'index'
  | 'see'
  | 'nameInRoom'
  | 'page'
  | 'goTo'
  | 'pageOf';

/** The guide's own words, which core is given. */
export type GuideWording = {
  /** A BCP 47 tag. */
  language: string;
  say(phrase: Phrase, values?: Record<string, string | number | Date>): string;
  furniture(kind: FurnitureKind): string;
};
