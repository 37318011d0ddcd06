import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { noonOf, typedDay, type Day, type TypedDay } from '../../core/upkeep/days';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

export function partsOf(whole: Day): TypedDay {
  const [year = '', month = '', day = ''] = whole.split('-').map((part) => String(Number(part)));
  return { month, day, year };
}

type Props = { typed: TypedDay; isWrong: boolean; onChange(typed: TypedDay): void };

/** Three numbers, which are easier for a shaky hand than a wheel, and the day that they name. */
export function DayFields({ typed, isWrong, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const day = typedDay(typed);
  return (
    <>
      {(['month', 'day', 'year'] as const).map((part) => (
        <Field
          key={part}
          label={t(`upkeep.reminder.${part}`)}
          inputMode="numeric"
          selectTextOnFocus
          value={typed[part]}
          onChangeText={(text) => onChange({ ...typed, [part]: text })}
        />
      ))}
      {day ? <Text face="bold">{t('upkeep.reminder.date', { when: noonOf(day) })}</Text> : null}
      <Notice message={isWrong ? t('upkeep.reminder.dayInvalid') : null} />
    </>
  );
}
