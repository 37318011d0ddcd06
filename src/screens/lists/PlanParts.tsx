import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { masked } from '../../core/lists/codesInRows';
import { countPlan, rowEffect, type Plan, type PlannedRow } from '../../core/lists/plan';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';

const counted = ['add', 'rooms', 'change', 'same', 'codes', 'replacedCodes', 'photos'] as const;

export function PlanCounts({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const counts = useMemo(() => countPlan(plan), [plan]);
  const shown = counted.filter((kind) => counts[kind] > 0);
  if (shown.length === 0) return null;
  return (
    <Card>
      {shown.map((kind, index) => (
        <Text key={kind} face={index === 0 ? 'bold' : 'regular'}>
          {t(`lists.counts.${kind}`, { count: counts[kind] })}
        </Text>
      ))}
    </Card>
  );
}

/** One row of the list as it was understood. Its code is never drawn. */
export function PlannedRowCard({ row }: { row: PlannedRow }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { fields, room, code } = row.entry;
  const show = (text = ''): string => masked(text, t('lists.preview.mask'));
  const place = [show(fields.whereText), room].filter(Boolean).join(' · ');
  const remarks = [
    t(`lists.preview.effects.${rowEffect(row)}`),
    code && t('lists.preview.hasCode'),
  ];
  return (
    <View accessible style={[styles.row, { borderColor: colours.hairline }]}>
      <Text face="bold">{show(fields.name)}</Text>
      {place ? <Text>{place}</Text> : null}
      {fields.note ? (
        <Text kind="small" tone="inkSoft">
          {show(fields.note)}
        </Text>
      ) : null}
      <Text kind="small" tone="primary">
        {remarks.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { borderTopWidth: 1, paddingTop: space.snug } });
