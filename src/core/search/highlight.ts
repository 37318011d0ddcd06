// Shows where in an item's own text a search found its words.
import { containersOf } from '../home/places';
import type { Home, Item } from '../home/types';
import { splitWords, splitAroundWords } from './words';

export type Piece = { text: string; isMatch: boolean };

/** The text in order, unchanged, cut where the matched words start and end. */
export function piecesOf(text: string, matchedWords: ReadonlySet<string>): Piece[] {
  const pieces: Piece[] = [];
  for (const part of splitAroundWords(text)) {
    const isMatch = splitWords(part).some((word) => matchedWords.has(word));
    const last = pieces.at(-1);
    if (last?.isMatch === isMatch) last.text += part;
    else pieces.push({ text: part, isMatch });
  }
  return pieces;
}

export type HiddenMatch = {
  field: 'alsoCalled' | 'pin' | 'note' | 'reminder' | 'earlierPlace';
  excerpt: string;
};

const excerptReach = 22;

function excerptOf(text: string, matchedWords: ReadonlySet<string>): string | null {
  const pieces = piecesOf(text.replace(/\s+/g, ' '), matchedWords);
  const at = pieces.findIndex(({ isMatch }) => isMatch);
  if (at < 0) return null;
  const before = [...(pieces[at - 1]?.text ?? '')];
  const rest = [
    ...pieces
      .slice(at)
      .map((piece) => piece.text)
      .join(''),
  ];
  const start =
    before.length > excerptReach
      ? `…${before.slice(-excerptReach).join('').replace(/^\S* /, '')}`
      : before.join('');
  const end =
    rest.length > excerptReach * 2
      ? `${rest
          .slice(0, excerptReach * 2)
          .join('')
          .replace(/ \S*$/, '')}…`
      : rest.join('');
  return start + end;
}

/** The match in text that a list does not show, unless what it shows has one. */
export function hiddenMatchIn(
  home: Home,
  item: Item,
  matchedWords: ReadonlySet<string>,
): HiddenMatch | null {
  const shown = [item, ...containersOf(home, item), home.rooms.get(item.roomId ?? '')].map(
    (each) => each?.name ?? '',
  );
  if (excerptOf([...shown, item.whereText, item.lentTo].join(' '), matchedWords)) return null;
  const pins = [...home.pins.values()].filter(({ itemId }) => itemId === item.id);
  const texts: [HiddenMatch['field'], string[]][] = [
    ['alsoCalled', [item.alsoCalled]],
    ['pin', pins.map(({ label }) => label)],
    ['note', [item.note]],
    ['reminder', [item.reminder?.task ?? '']],
    [
      'earlierPlace',
      item.earlierPlaces.flatMap((was) => [
        was.whereText,
        was.containerName,
        was.roomName,
        was.lentTo,
      ]),
    ],
  ];
  for (const [field, candidates] of texts) {
    for (const text of candidates) {
      const excerpt = excerptOf(text, matchedWords);
      if (excerpt) return { field, excerpt };
    }
  }
  return null;
}
