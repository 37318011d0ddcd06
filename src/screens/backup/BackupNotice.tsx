import { useAtomValue } from 'jotai';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { backupNotice, type Storage } from '../../core/backup/notice';
import { useBackupStatus } from '../../state/backup';
import { homeAtom, useDevice } from '../../state/home';
import { Button } from '../../ui/Button';
import { useNavigator } from '../routes';

/** Home's one quiet line. It is drawn only when backups need attention. */
export function BackupNotice(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigator();
  const { erasableStorage, clock } = useDevice();
  const [storage, setStorage] = useState<Storage>(erasableStorage ? 'erasable' : 'lasting');
  useEffect(() => {
    void erasableStorage?.isKept().then((isKept) => isKept || setStorage('erasableUnasked'));
  }, [erasableStorage]);

  const notice = backupNotice(useAtomValue(homeAtom), useBackupStatus(), storage, clock.now());
  if (!notice) return null;
  return (
    <Button
      kind="quiet"
      icon={ShieldAlert}
      label={t(`backup.notice.${notice}`)}
      onPress={() => navigate('Backup')}
    />
  );
}
