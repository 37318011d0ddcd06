import { useTranslation } from 'react-i18next';
import { readSummary, stageRestore, type StagedRestore } from '../../core/backup/restore';
import type { Summary } from '../../core/backup/snapshot';
import type { Backup } from '../../core/backup/source';
import { isEmptyHome } from '../../core/backup/state';
import { undoRestore } from '../../core/backup/swap';
import type { GatePass } from '../../core/codes/gate';
import { knownSecret } from '../../core/codes/keyring';
import type { Secret } from '../../core/codes/secret';
import { refuse, type Outcome } from '../../core/outcome';
import { useScheduler } from '../../state/backup';
import { useStore } from '../../state/home';
import { useAsk, useSheet } from '../../ui/sheets';
import { useGate } from '../codes/useGate';
import { WordsForm } from '../codes/WordsForm';
import { backupCounts, homeCounts } from './counts';
import type { Reason } from './useBackupProblem';
import { useJob } from './useJob';

type Restoring = {
  job: ReturnType<typeof useJob>;
  restore(backup: Backup): Promise<Outcome<void, Reason>>;
  undo(replacedHomeId: string): Promise<Outcome<void, Reason>>;
};

const lossesNamed = 100;

/** The questions on the way to replacing the home. */
export function useRestore(): Restoring {
  const { t } = useTranslation();
  const store = useStore();
  const scheduler = useScheduler();
  const gate = useGate();
  const show = useSheet();
  const ask = useAsk();
  const job = useJob();

  const passGate = (): Promise<GatePass | null> =>
    gate.pass({ needsSecret: false, offersWords: false });
  const agrees = (title: string, lines: string[], label: string): Promise<true | null> =>
    ask({ title, message: lines.join('\n'), answers: [{ value: true, label, kind: 'filled' }] });
  const paused = <Result,>(work: () => Promise<Result>): Promise<Result> =>
    scheduler ? scheduler.whilePaused(work) : work();

  async function secretOf({ name: { secretId } }: Backup): Promise<Secret | null> {
    return (
      (await knownSecret(store, secretId)) ??
      show<Secret>({
        title: t('codes.words.typeTitle'),
        content: (close) => <WordsForm secretIds={[secretId]} onSecret={close} />,
      })
    );
  }

  function confirm({ name }: Backup, summary: Summary): Promise<true | null> {
    const { home } = store;
    const held = homeCounts(t, { items: home.items.size, rooms: home.rooms.size });
    const holds = backupCounts(t, summary);
    const lines: string[] = [t('backup.restore.confirm', { when: new Date(name.madeAt), holds })];
    if (!isEmptyHome(home)) lines.push('', t('backup.restore.replaces', { held }));
    return agrees(t('backup.restore.confirmTitle'), lines, t('backup.restore.yes'));
  }

  function acceptLosses({ lostFiles, losses }: StagedRestore): Promise<true | null> {
    const lines = losses.slice(0, lossesNamed).map(({ name, files: count }): string => {
      return t('backup.restore.loss', { name, photos: t('backup.restore.photoCount', { count }) });
    });
    const unnamed = losses.length - lines.length;
    if (unnamed > 0) lines.push(t('backup.restore.moreLosses', { count: unnamed }));
    return agrees(
      t('backup.restore.lostTitle', { count: lostFiles }),
      [t('backup.restore.lost'), '', ...lines],
      t('backup.restore.restoreRest'),
    );
  }

  return {
    job,
    async restore(backup) {
      const pass = await passGate();
      const secret = pass && (await secretOf(backup));
      if (!pass || !secret) return refuse('cancelled');
      const summary = await readSummary(backup, secret);
      if (!summary.ok) return summary;
      if (!(await confirm(backup, summary.value))) return refuse('cancelled');
      return job.run((watched) =>
        paused(async (): Promise<Outcome<void, Reason>> => {
          const staged = await stageRestore(store, backup, secret, watched);
          if (!staged.ok) return staged;
          if (staged.value.lostFiles === 0 || (await acceptLosses(staged.value))) {
            return staged.value.swapIn(pass);
          }
          await staged.value.discard();
          return refuse('cancelled');
        }),
      );
    },
    async undo(id) {
      const lines = [t('backup.undo.confirm')];
      const wanted = await agrees(t('backup.undo.confirmTitle'), lines, t('backup.undo.yes'));
      const pass = wanted && (await passGate());
      return pass ? paused(() => undoRestore(store, pass, id)) : refuse('cancelled');
    },
  };
}
