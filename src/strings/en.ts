import { backup } from './backup';
import { browser } from './browser';
import { codes } from './codes';
import { categories, common, problems } from './common';
import { guide } from './guide';
import { home } from './home';
import { item } from './item';
import { lists } from './lists';
import { room } from './room';
import { search } from './search';
import { settings } from './settings';
import { setup } from './setup';
import { tips } from './tips';
import { upkeep } from './upkeep';

export const en = {
  backup,
  browser,
  categories,
  codes,
  common,
  guide,
  home,
  item,
  lists,
  problems,
  room,
  search,
  settings,
  setup,
  tips,
  upkeep,
} as const;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { day: Date; moment: Date };
  }
}
