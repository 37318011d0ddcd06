// Remembers what the last guide said, to count what has changed on paper since.
import { readSetting, type Setting } from '../home/settings';
import type { Home, Timestamp } from '../home/types';
import { aboutHomeSetting } from './aboutHome';
import { selectChapters } from './selection';

export type LastGuide = {
  madeAt: Timestamp;
  hadCodes: boolean;
  /** A short hash of what was printed, by a short hash of each thing's id. */
  prints: Record<string, string>;
};

export const lastGuideSetting: Setting<LastGuide | null> = {
  id: 'lastGuide',
  scope: 'device',
  fallback: null,
};

/** FNV-1a: quick enough on a phone for the largest home, and nothing here is a secret. */
function hash(text: string): string {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return (value >>> 0).toString(36);
}

function printsOf(home: Home, hasCodes: boolean): LastGuide['prints'] {
  const prints = { about: hash(JSON.stringify(readSetting(home, aboutHomeSetting))) };
  const entries = selectChapters(home).flatMap((chapter) => chapter.entries);
  const things = entries.map(({ codeInGuide, ...entry }) => {
    // Codes are sealed, so any edit of a thing whose code was printed may have changed it.
    const edited = hasCodes && codeInGuide && home.items.get(entry.id)?.updatedAt;
    return [hash(entry.id), hash(JSON.stringify([entry, edited]))];
  });
  return { ...prints, ...Object.fromEntries(things) };
}

export function recordOfGuide(home: Home, hadCodes: boolean, now: Date): LastGuide {
  return { madeAt: now.toISOString(), hadCodes, prints: printsOf(home, hadCodes) };
}

/** Things added, changed or gone. "About this home" counts as one. */
export function changesSince(home: Home, { hadCodes, prints }: LastGuide): number {
  const now = printsOf(home, hadCodes);
  return Object.keys({ ...prints, ...now }).filter((key) => prints[key] !== now[key]).length;
}
