// Lines as people type them: "Spare key - Kitchen - top drawer".
import { nameKey } from '../../text';
import { ownHeadings } from '../headings';
import { isRoomWord } from '../roomWords';
import type { Sheet } from './sheet';

const bullet = /^\s*(?:[-*•·▪◦‣–—☐☑✓✔]\s+|[•▪◦☐☑]|\d{1,3}[.)]\s+)?(?:\[[ xX]?\]\s*)?/u;
const separator = /\s[-–—=|>→]\s|—|[:;,]\s|[,;](?=\p{L})/u;

/** The text before and after the first separator that is not inside brackets. */
function splitOnce(text: string): [string, string] {
  const match = separator.exec(text.replace(/\([^()]*\)/g, (aside) => '_'.repeat(aside.length)));
  if (!match) return [text.trim(), ''];
  return [text.slice(0, match.index).trim(), text.slice(match.index + match[0].length).trim()];
}

export function readLines(text: string, roomNames: readonly string[]): Sheet {
  const rooms = new Set(roomNames.map(nameKey));
  const rows = text.split('\n').map((line) => {
    if (!/[^\s\p{P}=]/u.test(line)) return [];
    const [name, rest] = splitOnce(
      line
        .replace(bullet, '')
        .replace(/^#+\s+(.*)/, '$1:')
        .trimEnd(),
    );
    const [room, where] = splitOnce(rest);
    return isRoomWord(room) || rooms.has(nameKey(room)) ? [name, room, where] : [name, '', rest];
  });
  return { name: '', rows, headings: [ownHeadings.name, ownHeadings.room, ownHeadings.where] };
}
