import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { otherNames } from '../../core/search/meaning';
import { nameKey } from '../../core/text';
import { useSearch } from '../../state/search';
import { Notice } from '../../ui/Notice';
import { ItemRow } from './ItemRow';

const leastLetters = 3;

/** Either name holds the other, or one is a common other name for the same thing. */
function mayBeSame(typed: string, saved: string): boolean {
  const [a, b] = [nameKey(typed), nameKey(saved)];
  const holds = (whole: string, part: string): boolean => ` ${whole} `.includes(` ${part} `);
  return (
    b.startsWith(a) ||
    holds(b, a) ||
    otherNames(typed).some((name) => holds(b, name)) ||
    otherNames(saved).includes(a)
  );
}

/** Shows a saved item that the name being typed may mean. */
export function SameThingHint({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const typed = useDeferredValue(name.trim());
  const results = useSearch(typed.length < leastLetters ? '' : typed, { limit: 5 });
  const same = results?.hits.find(({ item }) => mayBeSame(typed, item.name));
  if (!same) return null;
  return (
    <Notice kind="info" message={t('item.editor.maybeSame')}>
      <ItemRow item={same.item} />
    </Notice>
  );
}
