import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reminder } from '../../core/home/types';
import { mostRepeats, type Repeat } from '../../core/upkeep/schedule';
import { Choice } from '../../ui/Choice';
import { Field } from '../../ui/Field';

/** The number as it was typed. */
export type TypedRepeat = { every: string; unit: Reminder['unit'] };

const usualRepeats: readonly Repeat[] = [
  { every: 1, unit: 'month' },
  { every: 3, unit: 'month' },
  { every: 6, unit: 'month' },
  { every: 1, unit: 'year' },
];

const units = ['week', 'month', 'year'] as const;

const usualIndexOf = ({ every, unit }: TypedRepeat): number =>
  usualRepeats.findIndex((usual) => String(usual.every) === every && usual.unit === unit);

type Props = { repeat: TypedRepeat; isWrong: boolean; onChange(repeat: TypedRepeat): void };

export function RepeatFields({ repeat, isWrong, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOther, setOther] = useState(usualIndexOf(repeat) < 0);

  function choose(index: number): void {
    const usual = usualRepeats[index];
    setOther(!usual);
    if (usual) onChange({ ...usual, every: String(usual.every) });
  }

  return (
    <>
      <Choice
        label={t('upkeep.reminder.howOften')}
        options={[
          ...usualRepeats.map(({ every, unit }, value) => ({
            value,
            label: t(`upkeep.reminder.every.${unit}`, { count: every }),
          })),
          { value: -1, label: t('upkeep.reminder.otherRepeat') },
        ]}
        value={isOther ? -1 : usualIndexOf(repeat)}
        onChange={choose}
      />
      {isOther ? (
        <>
          <Field
            label={t('upkeep.reminder.number')}
            inputMode="numeric"
            value={repeat.every}
            error={
              isWrong
                ? t('upkeep.reminder.repeatInvalid', { most: mostRepeats[repeat.unit] })
                : null
            }
            onChangeText={(every) => onChange({ ...repeat, every })}
          />
          <Choice
            label={t('upkeep.reminder.unit')}
            labelHidden
            options={units.map((value) => ({ value, label: t(`upkeep.reminder.units.${value}`) }))}
            value={repeat.unit}
            onChange={(unit) => onChange({ ...repeat, unit })}
          />
        </>
      ) : null}
    </>
  );
}
