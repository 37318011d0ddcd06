import { readPdf } from '../../src/platform/test/readPdf';

/** The text of each page of a PDF. */
export async function pdfPages(bytes: Uint8Array, password?: string): Promise<string[]> {
  return (await readPdf(bytes, password)).pages.map(({ text }) => text);
}

export async function pdfText(bytes: Uint8Array, password?: string): Promise<string> {
  return (await readPdf(bytes, password)).text;
}
