import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lastImportSetting } from '../../core/lists/lastImport';
import { undoImport } from '../../core/lists/undoImport';
import { useSetting, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useGate } from '../codes/useGate';
import { useListProblem } from './useListProblem';

/** What the last import did, with the way to take it back. */
export function LastImportCard({ onUndone }: { onUndone?(): void }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useAsk();
  const gate = useGate();
  const toast = useToast();
  const [problem, report] = useListProblem();
  const last = useSetting(lastImportSetting);
  if (!last) return null;

  async function undo(): Promise<void> {
    const sure = await ask({
      title: t('lists.undo.question'),
      message: t('lists.undo.message'),
      answers: [{ value: true, label: t('lists.undo.confirm'), kind: 'danger' }],
    });
    const pass = sure && last?.changedCodes ? await gate.pass({ needsSecret: false }) : undefined;
    if (!sure || pass === null) return;
    const undone = await undoImport(store, pass);
    report(undone.ok ? null : undone);
    if (!undone.ok) return;
    const count = undone.value.kept;
    toast(count > 0 ? t('lists.undo.kept', { count }) : t('lists.undo.done'));
    onUndone?.();
  }

  return (
    <Section title={t('lists.undo.title')}>
      <Card>
        {last.added > 0 ? (
          <Text face="bold">{t('lists.counts.add', { count: last.added })}</Text>
        ) : null}
        {last.changed > 0 ? (
          <Text face="bold">{t('lists.counts.changed', { count: last.changed })}</Text>
        ) : null}
        <Text kind="small" tone="inkSoft">
          {t('lists.undo.summary', { when: new Date(last.at) })}
        </Text>
        <Button label={t('lists.undo.button')} onPress={undo} />
        <Notice message={problem} />
      </Card>
    </Section>
  );
}
