import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findBackups, type Backup } from '../../core/backup/source';
import { backupOnSetting } from '../../core/backup/state';
import type { Cloud, CloudProblem } from '../../core/capabilities/cloud';
import type { Outcome } from '../../core/outcome';
import { useSetting } from '../../state/home';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { BackupList } from './BackupList';
import { useFolder } from './useFolder';

type Props = { cloud: Cloud; onChoose(backup: Backup): Promise<void> };

export function CloudBackups({ cloud, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const folder = useFolder();
  const isBackupOn = useSetting(backupOnSetting);
  const [found, setFound] = useState<Outcome<Backup[], CloudProblem> | null>(null);
  useEffect(() => {
    if (!found) void findBackups(cloud).then(setFound);
  }, [cloud, found]);

  async function chooseFolder(): Promise<void> {
    const chosen = await folder?.choose();
    if (chosen?.ok) setFound(null);
    else if (chosen?.reason === 'cloudFailed') setFound({ ok: false, reason: chosen.reason });
  }

  async function lookAgain(): Promise<void> {
    await folder?.reconnect?.();
    setFound(null);
  }

  if (!found) return <Text>{t('backup.restore.looking')}</Text>;
  if (!found.ok && found.reason === 'noFolder') {
    return <Button label={t('backup.restore.findFolder')} onPress={chooseFolder} />;
  }
  const needsAllowing = !found.ok && found.reason === 'folderRevoked' && folder?.reconnect;
  return (
    <Section
      title={
        folder
          ? t('backup.restore.inFolder', { name: folder.name ?? '' })
          : t('backup.restore.inICloud')
      }
    >
      {found.ok && found.value.length > 0 ? (
        <BackupList backups={found.value} onChoose={onChoose} />
      ) : (
        <Notice
          kind={found.ok ? 'info' : 'problem'}
          message={found.ok ? t('backup.restore.noneHere') : t(`backup.problems.${found.reason}`)}
        >
          <Button
            label={t(needsAllowing ? 'backup.allowFolder' : 'backup.restore.lookAgain')}
            onPress={lookAgain}
          />
        </Notice>
      )}
      {folder ? (
        <Button kind="quiet" label={t('backup.restore.otherFolder')} onPress={chooseFolder} />
      ) : null}
      {folder && isBackupOn ? (
        <Text kind="small" tone="inkSoft">
          {t('backup.restore.folderAlsoBacksUp')}
        </Text>
      ) : null}
    </Section>
  );
}
