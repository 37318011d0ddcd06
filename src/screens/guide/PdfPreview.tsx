import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExportedFile } from '../../core/capabilities/files';
import { useShownFile } from '../../state/shownFile';
import { announce } from '../../ui/announce';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { PdfPage } from './PdfPage';

type Props = { file: ExportedFile; pageCount: number; password?: string };

/** The file itself, a page at a time. */
export function PdfPreview({ file, pageCount, password }: Props): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const uri = useShownFile(file.path);
  const [page, setPage] = useState(1);
  const [hasFailed, setFailed] = useState(false);
  if (uri === null || hasFailed) return <Notice message={t('guide.preview.failed')} />;

  const nameOf = (number: number): string =>
    t('guide.preview.page', { page: number, pages: pageCount });
  const turn = (step: number): void => {
    const next = ((page - 1 + step + pageCount) % pageCount) + 1;
    setPage(next);
    announce(nameOf(next));
  };
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={nameOf(page)}
        style={[styles.paper, { borderColor: colours.edge }]}
      >
        {uri ? (
          <PdfPage
            uri={uri}
            page={page}
            password={password}
            onTurned={setPage}
            onFailed={() => setFailed(true)}
          />
        ) : null}
      </View>
      {pageCount > 1 ? (
        <>
          <Text style={styles.centred}>{nameOf(page)}</Text>
          <ButtonRow>
            <Button
              label={t('guide.preview.previous')}
              spoken={t('guide.preview.previousPage')}
              onPress={() => turn(-1)}
            />
            <Button
              label={t('guide.preview.next')}
              spoken={t('guide.preview.nextPage')}
              onPress={() => turn(1)}
            />
          </ButtonRow>
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  // Between the shapes of A4 and Letter.
  paper: { width: '100%', aspectRatio: 0.74, borderWidth: 1, backgroundColor: 'white' },
  centred: { textAlign: 'center' },
});
