import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { earlierWhereTextsAtom } from '../../state/home';
import { Button } from '../../ui/Button';

const mostSuggestions = 2;

type Props = { typed: string; onChoose(text: string): void };

/** Earlier where texts with a word that starts as the typing does. */
export function WhereSuggestions({ typed, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const start = ` ${typed.trim().toLowerCase()}`;
  const suggestions: string[] = [];
  for (const { text, words } of useAtomValue(earlierWhereTextsAtom)) {
    if (words === start) return null;
    if (words.includes(start) && suggestions.push(text) === mostSuggestions) break;
  }
  return suggestions.map((text) => (
    <Button
      key={text}
      kind="quiet"
      label={t('item.editor.useWhere', { text })}
      onPress={() => onChoose(text)}
    />
  ));
}
