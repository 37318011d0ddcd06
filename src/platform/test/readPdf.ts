// Reads a PDF back with pdf.js, which shares no code with our writer.
import { spawnSync } from 'node:child_process';
import type { Canvas } from '@napi-rs/canvas';

declare const importOutsideJest: ((name: string) => Promise<unknown>) | undefined;

type PdfJs = typeof import('pdfjs-dist');

const pdfJsPath = 'pdfjs-dist/legacy/build/pdf.mjs';

export type ReadPdf = Awaited<ReturnType<typeof readPdf>>;

/** Pages count from 1, except in `pages`. Sizes are in points, from the top left. */
export async function readPdf(bytes: Uint8Array, password?: string) {
  const loading = typeof importOutsideJest === 'function' ? importOutsideJest : null;
  const pdfJs = (await (loading?.(pdfJsPath) ?? import(pdfJsPath))) as PdfJs;
  const document = await pdfJs.getDocument({ data: new Uint8Array(bytes), password, verbosity: 0 })
    .promise;

  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const runs = (await page.getTextContent()).items
      .flatMap((item) => ('str' in item && item.str.trim() ? [item] : []))
      .map(({ str, transform, width }) => ({
        text: str,
        x: transform[4] as number,
        y: height - transform[5],
        width,
        size: Math.abs(transform[3]),
      }));
    pages.push({ width, height, runs, text: runs.map((run) => run.text.trim()).join(' ') });
  }

  return {
    document,
    pages,
    /** All the text, with one space for each line break. */
    text: pages.map((page) => page.text).join(' '),
    /** A page's RGBA pixels. */
    async pixels(number: number, pixelsPerPoint = 1) {
      const page = await document.getPage(number);
      const viewport = page.getViewport({ scale: pixelsPerPoint });
      // pdf.js draws only on a canvas from the copy of the library that it loaded.
      const factory = document.canvasFactory as { create(...size: number[]): { canvas: Canvas } };
      const { canvas } = factory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
      await page.render({ canvas: canvas as never, viewport }).promise;
      return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    },
  };
}

/** The PDF/UA-1 rules that veraPDF finds broken, or null where it is not installed. */
export function pdfUaFailures(paths: readonly string[]): string[] | null {
  const run = spawnSync('verapdf', ['--flavour', 'ua1', '--format', 'text', '-v', ...paths], {
    encoding: 'utf8',
  });
  if (run.error) {
    if (process.env.CI === 'true') throw new Error('veraPDF is not on PATH.');
    console.warn('veraPDF is not on PATH, so PDF/UA was not checked.');
    return null;
  }
  const lines = run.stdout.trim().split('\n');
  if (lines.filter((line) => line.startsWith('PASS')).length === paths.length) return [];
  return [...lines, run.stderr];
}
