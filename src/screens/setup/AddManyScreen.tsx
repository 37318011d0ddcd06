import Camera from 'lucide-react-native/icons/camera';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unnamedPhotosSetting } from '../../core/setup/unnamedPhotos';
import { useSetting } from '../../state/home';
import { Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useNavigator } from '../routes';

export function AddManyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const count = useSetting(unnamedPhotosSetting).length;
  return (
    <Screen title={t('setup.addMany.title')}>
      <Section>
        <Row
          icon={Camera}
          title={t('setup.addMany.photos')}
          detail={
            count > 0 ? t('setup.photos.waiting', { count }) : t('setup.addMany.photosDetail')
          }
          onPress={() => navigation.navigate('PhotosFirst')}
        />
        <Row
          icon={ListChecks}
          title={t('setup.addMany.checklist')}
          detail={t('setup.addMany.checklistDetail')}
          onPress={() => navigation.navigate('Checklist')}
        />
        <Row
          icon={FileSpreadsheet}
          title={t('setup.addMany.list')}
          detail={t('setup.addMany.listDetail')}
          onPress={() => navigation.navigate('ImportList')}
        />
      </Section>
    </Screen>
  );
}
