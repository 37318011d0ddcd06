/** The text of each page of a PDF, with single spaces between words. */
export async function pdfPages(bytes: Uint8Array, password?: string): Promise<string[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), password, verbosity: 0 }).promise;
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const pieces = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    pages.push(pieces.join('').replace(/\s+/g, ' ').trim());
  }
  await pdf.destroy();
  return pages;
}

export async function pdfText(bytes: Uint8Array, password?: string): Promise<string> {
  return (await pdfPages(bytes, password)).join(' ');
}
