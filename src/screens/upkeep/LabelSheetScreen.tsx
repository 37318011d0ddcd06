import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { newExport } from '../../core/home/exports';
import { useStore } from '../../state/home';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { HandOverButtons } from '../guide/HandOverButtons';
import { PdfPreview } from '../guide/PdfPreview';
import { useNavigator, type PropsOf } from '../routes';
import { LabelsScreen } from './LabelsScreen';
import type { LabelOrder } from './routes';
import { useMadeFile } from './useMadeFile';

/** A reload or a link brings no order, so it starts again from the choice. */
export function LabelSheetScreen({ route }: PropsOf<'LabelSheet'>): ReactNode {
  const order = route.params;
  return order ? <LabelSheet {...order} /> : <LabelsScreen route={{ params: undefined }} />;
}

function LabelSheet({ itemIds, paper, withPhotos }: LabelOrder): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const title = t('upkeep.labels.fileName');
  const [file] = useState(() => newExport(title, 'pdf', 'application/pdf'));
  const [share, setShare] = useState(0);
  const made = useMadeFile(file, async (signal) => {
    const { writeLabelSheet } = await import('../../core/upkeep/labelSheet');
    const items = itemIds.flatMap((id) => store.home.items.get(id) ?? []);
    return writeLabelSheet(store.device, file, items, {
      title,
      language: t('common.language'),
      paper,
      withPhotos,
      signal,
      onProgress: setShare,
      caption: t('upkeep.labels.caption'),
      describeCode: (name) => t('upkeep.labels.describeCode', { name }),
      describePhoto: (name) => t('upkeep.labels.describePhoto', { name }),
    });
  });

  return (
    <Screen title={t('upkeep.labels.readyTitle')}>
      {made ? null : (
        <Progress label={t('upkeep.labels.making')} share={share} onCancel={navigation.goBack} />
      )}
      {made?.ok ? (
        <>
          <Text>{t('upkeep.labels.ready')}</Text>
          <HandOverButtons file={file} />
          <PdfPreview file={file} pageCount={made.value.pageCount} />
        </>
      ) : null}
      {made && !made.ok && made.reason !== 'cancelled' ? (
        <Notice message={t(`problems.${made.reason}`)} />
      ) : null}
    </Screen>
  );
}
