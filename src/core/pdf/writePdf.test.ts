import fc from 'fast-check';
import { readPdf } from '../../platform/test/readPdf';
import { must, testDevice, testPhoto } from '../../platform/test/testDevice';
import { at, group } from './blocks';
import type { Face } from './fonts';
import { isWholeJpeg } from './pictures';
import { codePiecesOf } from './wrap';
import { writePdf } from './writePdf';

const left = 20;
const width = 200;

/** A page for each text. */
async function typeset(texts: readonly string[], face: Face = 'regular') {
  const device = testDevice();
  const options = { title: 'Test', language: 'en', paper: 'a4' } as const;
  const written = await writePdf(device, 'test.pdf', options, async (pdf) => {
    const pages = [];
    for (const text of texts) {
      pages.push(
        group([at(left, 20, await pdf.text(text, { size: 20, face }, width, { role: 'P' }))]),
      );
    }
    return { pages };
  });
  must(written);
  return readPdf(await device.files.read('test.pdf'));
}

/** How much ink each column of a page holds, from its first inked column to its last. */
async function inkOf(pdf: Awaited<ReturnType<typeof typeset>>, page: number) {
  const { data, width } = await pdf.pixels(page);
  const columns = new Array<number>(width).fill(0);
  for (let index = 0; index < width * 100; index++)
    columns[index % width]! += 255 - data[index * 4 + 2]!;
  return columns.slice(columns.findIndex(Boolean), columns.findLastIndex(Boolean) + 1);
}

test('any script can be found and copied as typed', async () => {
  const texts = [
    'Étagère',
    'Тест Ελλάδα',
    'Tiếng Việt',
    '邮箱',
    'صمام الماء',
    'שלום עולם',
    'पानी',
    'Dog 🐶 → (left)',
  ];
  const { pages } = await typeset(texts);
  expect(pages.map(({ text }) => text.replace(/ /g, ''))).toEqual(
    texts.map((text) => text.replace(/ /g, '')),
  );
});

test('different characters look different, so none is a box', async () => {
  const texts = ['邮', '箱', 'ب', 'ك', 'क', 'ก', 'Ж', 'Ω', 'ế', '🐶', '🔑', '→', '\u{10FFFD}'];
  const pdf = await typeset(texts);
  const looks = [];
  for (const index of texts.keys()) looks.push((await inkOf(pdf, index + 1)).join());
  expect(looks).not.toContain('');
  expect(new Set(looks).size).toBe(texts.length);
});

test('the first Hebrew word stands on the right', async () => {
  // A row of tall letters, then a row of small raised ones.
  const ink = await inkOf(await typeset(['םםםם יייייייי']), 1);
  const total = (columns: number[]) => columns.reduce((sum, value) => sum + value);
  expect(total(ink.slice(-30))).toBeGreaterThan(1.5 * total(ink.slice(0, 30)));
});

test('a code never loses a character or leaves its box', async () => {
  const unit = fc.oneof(
    fc.string({ minLength: 1, maxLength: 8 }),
    fc.constantFrom('é', 'ß', 'Ж', '£', '🔑', 'ﬁ', '门'),
  );
  const codes = fc.sample(fc.string({ unit, minLength: 1, maxLength: 25 }), {
    seed: 3,
    numRuns: 40,
  });
  const { pages } = await typeset(codes, 'code');
  const visible = (text: string) => text.normalize('NFKC').replace(/\s/g, '');
  expect(pages.map(({ text }) => visible(text))).toEqual(codes.map(visible));
  for (const run of pages.flatMap(({ runs }) => runs)) {
    expect(run.x + run.width).toBeLessThanOrEqual(left + width + 1);
  }
});

test('a code does not break at a space, where it could not be seen', () => {
  expect(codePiecesOf('ab cd', () => true)).toEqual(['a', 'b c', 'd']);
});

test('a cut JPEG is caught, and garbage never hangs the check', async () => {
  const { bytes } = (await testPhoto().encode([320]))![0]!;
  expect(isWholeJpeg(bytes)).toBe(true);
  const position = fc.nat(bytes.length - 1);
  fc.assert(
    fc.property(position, fc.uint8Array({ minLength: 1 }), (cut, garbage) => {
      expect(isWholeJpeg(bytes.slice(0, cut))).toBe(false);
      expect(isWholeJpeg(Uint8Array.from([...bytes.slice(0, cut), ...garbage, 0]))).toBe(false);
    }),
    { seed: 1 },
  );
});

test('photos reach the file while the pages are still being made', async () => {
  const device = testDevice();
  const { bytes } = (await testPhoto().encode([320]))![0]!;
  const comment = [0xff, 0xfe, 0xff, 0xff, ...new Uint8Array(0xffff - 2)];
  await device.files.write(
    'photo.jpg',
    Uint8Array.from([0xff, 0xd8, ...comment, ...bytes.slice(2)]),
  );
  let storedEarly = 0;
  await writePdf(
    device,
    'test.pdf',
    { title: 'Test', language: 'en', paper: 'a4' },
    async (pdf) => {
      for (let count = 0; count < 50; count++) {
        await pdf.photo('photo.jpg');
        await pdf.pause();
      }
      storedEarly = (await device.files.size('test.pdf'))!;
      return { pages: [group([])] };
    },
  );
  expect(storedEarly).toBeGreaterThan(0.75 * (await device.files.size('test.pdf'))!);
});
