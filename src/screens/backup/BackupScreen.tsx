import { useAtomValue } from 'jotai';
import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lastBackup } from '../../core/backup/notice';
import { lastBackupFileSetting } from '../../core/backup/state';
import { useScheduler } from '../../state/backup';
import { homeAtom } from '../../state/home';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useGate } from '../codes/useGate';
import { useRecoveryWords } from '../codes/useRecoveryWords';
import { useNavigator } from '../routes';
import { AutomaticBackup } from './AutomaticBackup';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigator();
  const gate = useGate();
  const showWords = useRecoveryWords();
  const scheduler = useScheduler();
  const lastFile = lastBackup(useAtomValue(homeAtom), lastBackupFileSetting);

  async function showSheet(): Promise<void> {
    const pass = await gate.pass({ offersWords: false });
    if (pass) await showWords(pass);
  }

  return (
    <Screen title={t('backup.title')}>
      <Text>{t('backup.why')}</Text>
      {scheduler ? (
        <AutomaticBackup scheduler={scheduler} />
      ) : (
        <Notice kind="info" message={t('backup.noAutomatic')} />
      )}
      <Section>
        <Row
          icon={FileDown}
          title={t('backup.file.title')}
          detail={
            lastFile
              ? t('backup.file.lastDetail', { when: new Date(lastFile.at) })
              : t('backup.file.detail')
          }
          onPress={() => navigate('BackupFile')}
        />
        <Row
          icon={RotateCcw}
          title={t('backup.restore.title')}
          detail={t('backup.restore.detail')}
          onPress={() => navigate('Restore')}
        />
        <Row
          icon={KeyRound}
          title={t('backup.words')}
          detail={t('backup.wordsDetail')}
          onPress={showSheet}
        />
      </Section>
    </Screen>
  );
}
