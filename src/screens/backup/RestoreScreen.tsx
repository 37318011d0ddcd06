import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openBackupFile } from '../../core/backup/backupFile';
import { replacedHomes } from '../../core/backup/replacedHomes';
import type { Backup } from '../../core/backup/source';
import type { PickedFile } from '../../core/capabilities/files';
import { daysLeft } from '../../core/home/recentlyDeleted';
import type { Outcome } from '../../core/outcome';
import { homeAtom, useDevice } from '../../state/home';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useNavigator } from '../routes';
import { BackupList } from './BackupList';
import { CloudBackups } from './CloudBackups';
import { homeCounts } from './counts';
import { useBackupProblem, type Reason } from './useBackupProblem';
import { useRestore } from './useRestore';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const toast = useToast();
  const { cloud, documents, clock } = useDevice();
  const replaced = replacedHomes(useAtomValue(homeAtom));
  const { job, restore, undo } = useRestore();
  const [problem, note] = useBackupProblem();
  const [opened, setOpened] = useState<{ file: PickedFile; backups: Backup[] } | null>(null);
  useEffect(() => () => void opened?.file.release(), [opened]);

  function finish(outcome: Outcome<void, Reason>): void {
    note(outcome.ok ? null : outcome.reason);
    if (!outcome.ok) return;
    toast(t('backup.restore.done'));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  const choose = async (backup: Backup): Promise<void> => finish(await restore(backup));

  async function openFile(): Promise<void> {
    const file = await documents.pick('backup');
    if (!file.ok) return note(file.reason);
    const backups = await openBackupFile(file.value);
    note(backups.ok ? null : backups.reason);
    if (!backups.ok) return file.value.release();
    setOpened({ file: file.value, backups: backups.value });
    const [only, another] = backups.value;
    if (only && !another) await choose(only);
  }

  if (job.share !== null) {
    return (
      <Screen title={t('backup.restore.title')}>
        <Progress label={t('backup.restore.checking')} share={job.share} onCancel={job.cancel} />
      </Screen>
    );
  }
  return (
    <Screen title={t('backup.restore.title')} footer={problem && <Notice message={problem} />}>
      <Text>{t('backup.restore.why')}</Text>
      <Button kind="filled" label={t('backup.restore.openFile')} onPress={openFile} />
      {opened ? (
        <Section title={t('backup.restore.inFile')}>
          <BackupList backups={opened.backups} onChoose={choose} />
        </Section>
      ) : null}
      {cloud ? <CloudBackups cloud={cloud} onChoose={choose} /> : null}
      {replaced.length > 0 ? (
        <Section title={t('backup.undo.heading')}>
          {replaced.map((home) => (
            <Row
              key={home.id}
              title={t('backup.undo.home', { when: new Date(home.replacedAt) })}
              detail={t('backup.undo.detail', {
                held: homeCounts(t, home),
                count: Math.max(1, daysLeft(home.replacedAt, clock.now().toISOString())),
              })}
              onPress={async () => finish(await undo(home.id))}
            />
          ))}
        </Section>
      ) : null}
    </Screen>
  );
}
