import type { TFunction } from 'i18next';

const mostNames = 8;

export function listNames(t: TFunction, all: readonly string[]): string {
  const names = all.slice(0, mostNames).join(', ');
  const count = all.length - mostNames;
  return count > 0 ? t('guide.check.more', { names, count }) : names;
}
