import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { gateNeed, importList, type Imported } from '../../core/lists/importList';
import { isLoss, type Problem } from '../../core/lists/problems';
import { planImport, type Plan, type PlanChoices, type PlannedRow } from '../../core/lists/plan';
import type { List } from '../../core/lists/read/openList';
import { itemsAtom, roomsAtom, useStore } from '../../state/home';
import { describeListProblem } from '../../strings/describeListProblem';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Toggle } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { ListScreen, Screen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useGate } from '../codes/useGate';
import { ColumnList } from './ColumnList';
import { PlanCounts, PlannedRowCard } from './PlanParts';
import { useListProblem } from './useListProblem';

type Props = {
  list: List;
  /** With null, the person wants another list. */
  onClose(imported: Imported | null): void;
  lettersButton: ReactNode;
};

const problemsAtFirst = 3;

export function ListPreview({ list, onClose, lettersButton }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useAsk();
  const gate = useGate();
  const items = useAtomValue(itemsAtom);
  const rooms = useAtomValue(roomsAtom);
  const [problem, report] = useListProblem();
  const [choices, setChoices] = useState<PlanChoices>({ columns: {} });
  const [plan, setPlan] = useState<Plan | null>(null);
  const [planning, setPlanning] = useState<number | null>(0);
  const [saving, setSaving] = useState<number | null>(null);
  const [showsProblems, setShowsProblems] = useState(false);
  const isSaving = saving !== null;

  useEffect(() => {
    if (isSaving) return undefined;
    let wanted = true;
    setPlanning(0);
    void planImport(store.home, list, choices, (share) => wanted && setPlanning(share)).then(
      (made) => {
        if (!wanted) return;
        setPlan(made);
        setPlanning(null);
      },
    );
    return () => {
      wanted = false;
    };
  }, [store, items, rooms, list, choices, isSaving]);

  /** The plan to carry out, after asking about codes typed in plain text. Null if cancelled. */
  async function withCodesSettled(shown: Plan): Promise<Plan | null> {
    const count = shown.problems.filter(({ kind }) => kind === 'codeInText').length;
    if (count === 0) return shown;
    const answer = await ask({
      title: t('lists.moveCodes.title', { count }),
      message: t('lists.moveCodes.message'),
      answers: [
        { value: 'move', label: t('lists.moveCodes.move'), kind: 'filled' },
        { value: 'leave', label: t('lists.moveCodes.leave') },
      ],
    });
    return answer === 'move'
      ? planImport(shown.home, list, { ...choices, moveCodes: true })
      : answer && shown;
  }

  async function bringIn(shown: Plan): Promise<void> {
    const settled = await withCodesSettled(shown);
    if (!settled) return;
    const need = gateNeed(settled);
    const pass = need === 'pass' ? await gate.pass() : undefined;
    if (pass === null || (need === 'setUp' && !(await gate.prepare()))) return;
    setSaving(0);
    const imported = await importList(store, settled, { pass, onProgress: setSaving });
    if (imported.ok) return onClose(imported.value);
    report(imported);
    setSaving(null);
  }

  const title = t('lists.preview.title');
  const progress = (
    <Progress
      label={t(isSaving ? 'lists.import.saving' : 'lists.import.reading')}
      share={saving ?? planning ?? 0}
    />
  );
  if (!plan || isSaving) return <Screen title={title}>{progress}</Screen>;

  const { problems, obstacle } = plan;
  const problemLine = (found: Problem, index: number): ReactNode => (
    <Text
      key={index}
      face={isLoss(found) ? 'bold' : 'regular'}
      tone={isLoss(found) ? 'danger' : 'ink'}
    >
      {describeListProblem(t, found)}
    </Text>
  );
  const problemsTitle = t('lists.preview.problems', { count: problems.length });
  if (showsProblems) {
    return (
      <ListScreen
        key="problems"
        title={problemsTitle}
        entries={problems.map((found, index) => ({ found, index }))}
        keyOf={({ index }) => String(index)}
        renderEntry={({ found, index }) => problemLine(found, index)}
        footer={
          <Button
            kind="filled"
            label={t('lists.preview.backToList')}
            onPress={() => setShowsProblems(false)}
          />
        }
      />
    );
  }

  const footer = obstacle ? (
    <Notice message={t(`lists.refusals.${obstacle}`)} />
  ) : (
    <>
      <Notice message={problem} />
      <Button kind="filled" label={t('lists.preview.confirm')} onPress={() => bringIn(plan)} />
    </>
  );
  // Choosing a spelling shows the file's unusual words, and such a code would be among them.
  const hasUnusualCode = plan.rows.some(({ entry }) => /[\u0080-\uFFFF]/.test(entry.code));
  const lossesFirst = [...problems.filter(isLoss), ...problems.filter((found) => !isLoss(found))];
  return (
    <ListScreen<PlannedRow>
      key="list"
      title={title}
      entries={plan.rows}
      keyOf={({ id }) => id}
      renderEntry={(row) => <PlannedRowCard row={row} />}
      footer={planning === null ? footer : progress}
    >
      <PlanCounts plan={plan} />
      <Button kind="quiet" label={t('lists.preview.chooseAnother')} onPress={() => onClose(null)} />
      {problems.length > 0 ? (
        <Section title={problemsTitle}>
          {lossesFirst.slice(0, problemsAtFirst).map(problemLine)}
          {problems.length > problemsAtFirst ? (
            <Button
              label={t('lists.preview.moreProblems', { total: problems.length })}
              onPress={() => setShowsProblems(true)}
            />
          ) : null}
        </Section>
      ) : null}
      {hasUnusualCode ? null : lettersButton}
      <ColumnList
        columns={plan.columns}
        onChange={(changed) =>
          setChoices({ ...choices, columns: { ...choices.columns, ...changed } })
        }
      >
        {plan.hasHeadings === undefined ? null : (
          <Toggle
            label={t('lists.preview.hasHeadings')}
            value={plan.hasHeadings}
            onChange={(hasHeadings) => setChoices({ columns: {}, hasHeadings })}
          />
        )}
      </ColumnList>
      {plan.rows.length > 0 ? <Text kind="heading">{t('lists.preview.items')}</Text> : null}
    </ListScreen>
  );
}
