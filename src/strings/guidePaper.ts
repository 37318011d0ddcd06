import type { TFunction } from 'i18next';
import type { GuideWording, Phrase } from '../core/guide/wording';
import { scanThings } from './scan';

/** The words of the PDF itself. */
export const paper = {
  title: 'Where things are',
  titleWithName: '{{name}}: where things are',
  madeOn: 'Made on {{date, day}}',
  codeWarning: 'This guide contains codes — store it safely.',
  emergency: 'In an emergency',
  water: 'Water',
  electric: 'Electricity',
  gas: 'Gas',
  gasSafety: 'Smell gas? Get out first. Call from outside.',
  electricSafety: 'Never touch the fuse box when you are wet or standing in water.',
  whoToCall: 'Who to call',
  contact: '{{role}}: {{name}}',
  call: 'Call {{name}}',
  contents: 'Contents',
  noRoom: 'Other places',
  onlyChapter: 'Around the home',
  withheld: 'Ask the owner where',
  continued: '{{title}}, continued',
  inRoom: '{{room}}: {{where}}',
  inContainer: 'In {{name}}',
  inOuterContainer: '{{path}}, in {{name}}',
  lentTo: 'Lent to {{name}}',
  pinLabel: 'Pin {{number}}: {{label}}',
  code: 'Code:',
  codeOnOneLine: 'Code, all on one line:',
  codeWithheld: 'Has a code. Ask the owner.',
  codeUnreadable: 'Its code could not be printed. Ask the owner.',
  photoOf: 'Photo of {{name}}',
  photoMissing: 'A photo of {{name}} could not be printed.',
  drawingOf: 'Drawing of {{name}}, seen from above',
  drawingMissing: 'The drawing of {{name}} could not be printed.',
  withPins: '{{picture}}, with numbered pins: {{list}}',
  index: 'A to Z',
  see: '{{other}}, see {{name}}',
  nameInRoom: '{{name}} ({{room}})',
  page: 'Page {{page}}',
  goTo: '{{name}}, page {{page}}',
  pageOf: 'Page {{page}} of {{pages}}',
} as const satisfies Record<Phrase, string>;

export function guideWording(t: TFunction): GuideWording {
  return {
    language: t('common.language'),
    say: (phrase, values) => t(`guide.paper.${phrase}`, { ...values, defaultValue: paper[phrase] }),
    furniture: (kind) => scanThings[kind],
  };
}
