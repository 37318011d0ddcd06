import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { writeBackupFile, type BackupFile } from '../../core/backup/backupFile';
import { isEmptyHome, lastBackupFileSetting, savedBackup } from '../../core/backup/state';
import { removeExport } from '../../core/home/exports';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useGate } from '../codes/useGate';
import { HandOverButtons } from '../guide/HandOverButtons';
import { useBackupProblem } from './useBackupProblem';
import { useJob } from './useJob';

export function BackupFileScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const gate = useGate();
  const toast = useToast();
  const job = useJob();
  const [problem, note] = useBackupProblem();
  const [made, setMade] = useState<BackupFile | null>(null);
  useEffect(() => () => void (made && removeExport(store.device, made.file)), [store, made]);

  async function make(): Promise<void> {
    if (isEmptyHome(store.home)) return note('emptyHome');
    const pass = await gate.pass({ offersWords: false });
    if (!pass || !(await gate.confirmWords(pass))) return;
    const name = t('backup.file.name', {
      day: lightFormat(store.device.clock.now(), 'yyyy-MM-dd'),
    });
    const written = await job.run((watched) => writeBackupFile(store, pass, name, watched));
    note(written.ok ? null : written.reason);
    if (written.ok) setMade(written.value);
  }

  async function noteSaved({ name, revision }: BackupFile): Promise<void> {
    toast(t('backup.file.saved'));
    await store.set(lastBackupFileSetting, savedBackup(name, revision));
  }

  return (
    <Screen title={t('backup.file.title')}>
      <Text>{t('backup.file.why')}</Text>
      {made ? (
        <>
          <Notice kind="done" message={t('backup.file.ready')} />
          <HandOverButtons file={made.file} onHandedOver={() => noteSaved(made)} />
        </>
      ) : job.share === null ? (
        <>
          <Notice message={problem} />
          <Button kind="filled" label={t('backup.file.make')} onPress={make} />
        </>
      ) : (
        <Progress label={t('backup.file.making')} share={job.share} onCancel={job.cancel} />
      )}
    </Screen>
  );
}
