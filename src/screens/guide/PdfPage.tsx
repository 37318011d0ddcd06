import { useEffect, useMemo, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfPageProps } from './pdfPageProps';

export function PdfPage({ uri, page, password, onTurned, onFailed }: PdfPageProps): ReactNode {
  const viewer = useRef<ComponentRef<typeof Pdf>>(null);
  const shownPage = useRef(1);
  const source = useMemo(() => ({ uri }), [uri]);
  // Changing a prop makes Android open the file again, so pages are turned by command.
  useEffect(() => {
    if (page !== shownPage.current) viewer.current?.setPage(page);
  }, [page]);
  return (
    <Pdf
      ref={viewer}
      source={source}
      password={password}
      horizontal
      enablePaging
      trustAllCerts={false}
      onPageChanged={(number) => {
        shownPage.current = number;
        onTurned(number);
      }}
      onError={onFailed}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: 'white' } });
