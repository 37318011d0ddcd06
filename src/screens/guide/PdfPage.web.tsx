import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerAddress from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { PdfPageProps } from './pdfPageProps';

GlobalWorkerOptions.workerSrc = workerAddress;

/** Twice the screen's pixels stays sharp on zooming in. More turns small text jagged. */
const oversampling = 2;
const mostPixelsAcross = 1800;

export function PdfPage({ uri, page, password, onFailed }: PdfPageProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const fail = useEffectEvent(onFailed);

  useEffect(() => {
    const loading = getDocument({ url: uri, password, verbosity: 0 });
    loading.promise.then(setPdf, () => loading.destroyed || fail());
    return () => void loading.destroy();
  }, [uri, password]);

  useEffect(() => {
    if (!pdf) return undefined;
    let wanted = true;
    const shown = (canvas.current?.clientWidth || innerWidth) * devicePixelRatio;
    drawPage(pdf, page, Math.min(mostPixelsAcross, shown * oversampling)).then(
      (drawn) => {
        if (!wanted || !canvas.current) return;
        Object.assign(canvas.current, { width: drawn.width, height: drawn.height });
        canvas.current.getContext('2d')?.drawImage(drawn, 0, 0);
      },
      () => wanted && fail(),
    );
    return () => {
      wanted = false;
    };
  }, [pdf, page]);

  return (
    <canvas
      ref={canvas}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

/** Off screen, so that the last page stays in view until the next is whole. */
async function drawPage(
  pdf: PDFDocumentProxy,
  number: number,
  across: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: across / page.getViewport({ scale: 1 }).width });
  const { width, height } = viewport;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas;
}
