import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../core/limits';
import { nameAskedFor } from '../../core/search/question';
import { isLongerThan } from '../../core/text';
import { useSearch } from '../../state/search';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useNavigator } from '../routes';
import { ResultRow } from './ResultRow';
import { useAnnouncementOnPause, useIsTyping, useQuestion } from './useQuestion';

/** A key press draws only the rows that fit above a keyboard. The rest follow when typing stops. */
const screenful = 4;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { text, limit, setText, showMore } = useQuestion(20);
  const results = useSearch(text, { limit });
  const isTyping = useIsTyping(text);
  const summary =
    results &&
    (results.total > 0 ? t('search.found', { count: results.total }) : t('search.noMatch'));
  useAnnouncementOnPause(text, useIsFocused() ? summary : null);

  return (
    <ListScreen
      title={t('search.title')}
      keepsFocus
      entries={results?.hits.slice(0, isTyping ? screenful : limit) ?? []}
      keyOf={({ item }) => item.id}
      renderEntry={(hit) =>
        results && <ResultRow hit={hit} home={results.home} matchedWords={results.matchedWords} />
      }
      after={
        results && !isTyping && results.total > limit ? (
          <Button label={t('search.showMore')} onPress={showMore} />
        ) : null
      }
    >
      <Field
        label={t('search.field')}
        labelHidden
        placeholder={t('search.field')}
        icon={Search}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={setText}
      />
      {!results ? (
        <Text tone="inkSoft">{t('search.help')}</Text>
      ) : results.total > 0 ? (
        <Text kind="small" tone="inkSoft">
          {summary}
        </Text>
      ) : (
        <NoMatch question={text} />
      )}
    </ListScreen>
  );
}

function NoMatch({ question }: { question: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const asked = nameAskedFor(question);
  const name = isLongerThan(asked, limits.itemName) ? '' : asked;
  return (
    <>
      <Text>{t('search.noMatch')}</Text>
      <Button
        kind="filled"
        icon={Plus}
        label={name ? t('search.add', { name }) : t('search.addUnnamed')}
        onPress={() => navigation.navigate('ItemEditor', { name })}
      />
    </>
  );
}
