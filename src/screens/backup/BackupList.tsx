import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { byNewest, snapshotPath } from '../../core/backup/names';
import { readSummary } from '../../core/backup/restore';
import type { Backup } from '../../core/backup/source';
import { knownSecret } from '../../core/codes/keyring';
import { groupBy } from '../../core/groupBy';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { backupCounts } from './counts';

type Props = { backups: readonly Backup[]; onChoose(backup: Backup): Promise<void> };

/** Each device's latest backup first, so that a new phone's few items cannot bury the old home. */
export function BackupList({ backups, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsOlder, setShowsOlder] = useState(false);
  const folders = [...groupBy(backups, ({ name }) => name.prefix).values()];
  const inOrder = (some: Backup[]): Backup[] => some.sort((a, b) => byNewest(a.name, b.name));
  const latest = inOrder(folders.flatMap((folder) => folder.slice(0, 1)));
  const older = inOrder(folders.flatMap((folder) => folder.slice(1)));
  return (
    <>
      {[...latest, ...(showsOlder ? older : [])].map((backup) => (
        <BackupRow key={snapshotPath(backup.name)} backup={backup} onChoose={onChoose} />
      ))}
      {older.length > 0 && !showsOlder ? (
        <Button
          kind="quiet"
          label={t('backup.restore.older', { count: older.length })}
          onPress={() => setShowsOlder(true)}
        />
      ) : null}
    </>
  );
}

function BackupRow({ backup, onChoose }: { backup: Backup } & Pick<Props, 'onChoose'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [detail, setDetail] = useState<string>();
  useEffect(() => {
    void knownSecret(store, backup.name.secretId).then(async (secret) => {
      if (!secret) return setDetail(t('backup.restore.needsWords'));
      const summary = await readSummary(backup, secret);
      if (summary.ok) setDetail(backupCounts(t, summary.value));
    });
  }, [store, backup, t]);
  return (
    <Row
      title={t('backup.restore.moment', { when: new Date(backup.name.madeAt) })}
      detail={detail}
      onPress={() => onChoose(backup)}
    />
  );
}
