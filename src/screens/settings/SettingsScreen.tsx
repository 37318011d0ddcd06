import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Heart from 'lucide-react-native/icons/heart';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useSetting } from '../../state/home';
import { textSizeSetting } from '../../state/textSize';
import { Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useNavigator } from '../routes';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigator();
  const { tipStore } = useDevice();
  const textSize = useSetting(textSizeSetting);
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.groups.safe')}>
        <Row
          icon={HardDriveDownload}
          title={t('settings.backup')}
          detail={t('settings.backupDetail')}
          onPress={() => navigate('Backup')}
        />
        <Row
          icon={Lock}
          title={t('codes.settings.title')}
          onPress={() => navigate('CodeSettings')}
        />
        <Row
          icon={ArchiveRestore}
          title={t('settings.deleted.title')}
          onPress={() => navigate('RecentlyDeleted')}
        />
      </Section>
      <Section title={t('settings.groups.home')}>
        <Row
          icon={House}
          title={t('settings.aboutHome')}
          detail={t('settings.aboutHomeDetail')}
          onPress={() => navigate('AboutHome')}
        />
        <Row
          icon={Wrench}
          title={t('settings.more')}
          detail={t('settings.moreDetail')}
          onPress={() => navigate('MoreTools')}
        />
      </Section>
      <Section title={t('settings.groups.app')}>
        <Row
          icon={ALargeSmall}
          title={t('settings.textSize.title')}
          detail={t(`settings.textSize.sizes.${textSize}`)}
          onPress={() => navigate('TextSize')}
        />
        <Row
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        {tipStore ? (
          <Row
            icon={Heart}
            title={t('settings.tips')}
            detail={t('settings.tipsDetail')}
            onPress={() => navigate('Tips')}
          />
        ) : null}
      </Section>
    </Screen>
  );
}
