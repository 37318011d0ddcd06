// Apart from the checklist itself, so that Home can read these without loading the vocabulary.
import type { Setting } from '../home/settings';

/** The checklist's entries that were marked "We don't have this". */
export const notHereSetting: Setting<readonly string[]> = {
  id: 'checklistNotHere',
  scope: 'home',
  fallback: [],
};

export const checklistPutAwaySetting: Setting<boolean> = {
  id: 'checklistPutAway',
  scope: 'home',
  fallback: false,
};
