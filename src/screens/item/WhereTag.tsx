import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../core/home/types';
import { nameKey } from '../../core/text';
import { belowHole, clearOfHole, Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useBorrower, usePlace } from './usePlace';

/** The answer to "where is it?": the most exact line first, in the largest type. */
export function WhereTag({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const place = usePlace(item).join(', ');
  const borrower = useBorrower(item);
  const lines = borrower ? [t('item.lentTo', { name: borrower })] : [item.whereText, place];
  const [answer = t('item.noWhere'), more = ''] = lines.filter(Boolean);
  const repeats = nameKey(answer).includes(nameKey(more));
  return <AnswerTag answer={answer} more={repeats ? undefined : more} />;
}

export function AnswerTag({ answer, more }: { answer: string; more?: string }): ReactNode {
  const { t } = useTranslation();
  const { colours, scale } = useTheme();
  const colour = colours.onTag;
  // At the largest sizes the label would push the answer off the first screen.
  const isLabelled = scale < 2.5;
  return (
    <Tag>
      {isLabelled ? (
        <Text kind="small" colour={colour} style={clearOfHole}>
          {t('item.whereItIs')}
        </Text>
      ) : null}
      <Text kind="answer" colour={colour} style={!isLabelled && belowHole}>
        {answer}
      </Text>
      {more ? <Text colour={colour}>{more}</Text> : null}
    </Tag>
  );
}
