import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Home } from '../../core/home/types';
import { hiddenMatchIn, piecesOf } from '../../core/search/highlight';
import type { Hit } from '../../core/search/search';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { OnPress } from '../../ui/Touchable';
import { ItemRow } from '../item/ItemRow';

type Props = { hit: Hit; home: Home; matchedWords: ReadonlySet<string>; onPress?: OnPress };

/** A found item, with the typed words marked, or a few words on why it was found. */
export function ResultRow({
  hit: { item, reason },
  home,
  matchedWords,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();

  function why(): string | undefined {
    if (reason?.kind === 'category') {
      return t('search.reason.category', { term: t(`categories.${item.category}`) });
    }
    if (reason) return t(`search.reason.${reason.kind}`, { term: reason.term });
    const hidden = hiddenMatchIn(home, item, matchedWords);
    return hidden ? t(`search.foundIn.${hidden.field}`, { excerpt: hidden.excerpt }) : undefined;
  }

  const mark = (text: string): ReactNode =>
    piecesOf(text, matchedWords).map((piece, index) =>
      piece.isMatch ? (
        <Text
          key={index}
          face="bold"
          colour={colours.onTag}
          style={{ backgroundColor: colours.tag }}
        >
          {piece.text}
        </Text>
      ) : (
        piece.text
      ),
    );

  return <ItemRow item={item} remark={why()} mark={mark} onPress={onPress} />;
}
