import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsAtom } from '../../state/home';
import { useSearch } from '../../state/search';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { ItemRow } from '../item/ItemRow';
import type { ItemChooserProps } from './ItemChooser';
import { ResultRow } from './ResultRow';
import { useAnnouncementOnPause, useQuestion } from './useQuestion';

/** Until something is typed, the items that were changed last come first. */
export function ItemChoices({ onChoose, accepts }: ItemChooserProps): ReactNode {
  const { t } = useTranslation();
  const { text, limit, setText, showMore } = useQuestion(10);
  const results = useSearch(text, { limit, accepts });
  const items = useAtomValue(itemsAtom);
  const recent = useMemo(
    () =>
      [...items.values()]
        .filter((item) => accepts?.(item) ?? true)
        .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
    [items, accepts],
  );
  const total = results?.total ?? recent.length;
  const summary = total > 0 ? t('search.found', { count: total }) : t('search.chooser.noMatch');
  useAnnouncementOnPause(text, results && summary);

  if (recent.length === 0) return <Text>{t('search.chooser.nothing')}</Text>;
  return (
    <>
      <Field
        label={t('search.chooser.field')}
        icon={Search}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {total === 0 ? <Text>{summary}</Text> : null}
      {results
        ? results.hits.map((hit) => (
            <ResultRow
              key={hit.item.id}
              hit={hit}
              home={results.home}
              matchedWords={results.matchedWords}
              onPress={() => onChoose(hit.item)}
            />
          ))
        : recent
            .slice(0, limit)
            .map((item) => <ItemRow key={item.id} item={item} onPress={() => onChoose(item)} />)}
      {total > limit ? <Button label={t('search.showMore')} onPress={showMore} /> : null}
    </>
  );
}
