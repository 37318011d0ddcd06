import { join } from 'node:path';
import { readLabels } from '../../platform/test/readLabels';
import { pdfUaFailures, readPdf } from '../../platform/test/readPdf';
import { must, openStore, testDevice, testPhoto } from '../../platform/test/testDevice';
import { newExport } from '../home/exports';
import { saveItems, type ItemFields } from '../home/items';
import { storePhoto } from '../home/photos';
import { photoPath } from '../home/storedFiles';
import { writeLabelSheet, type LabelOptions } from './labelSheet';

const caption = 'Scan to open in Home Guide';

async function homeOf(things: Partial<ItemFields>[]) {
  const device = testDevice();
  const store = await openStore(device);
  const photo = must(await storePhoto(store, testPhoto('red')));
  const inputs = things.map((thing) => ({ id: crypto.randomUUID(), photos: [photo], ...thing }));
  must(await store.change((edit) => saveItems(edit, inputs)));
  const items = [...store.home.items.values()];

  async function print(options: Partial<LabelOptions> = {}) {
    const file = newExport('Labels', 'pdf', 'application/pdf');
    const made = await writeLabelSheet(device, file, items, {
      title: 'Labels',
      language: 'en',
      paper: 'letter',
      withPhotos: true,
      caption,
      describeCode: (name) => `QR code for ${name}`,
      describePhoto: (name) => `Photo of ${name}`,
      ...options,
    });
    must(made);
    const pdf = await readPdf(await device.files.read(file.path));
    return { pdf, path: join(device.world.folder, file.path) };
  }
  return { device, photo, items, print };
}

const names = [
  'Gas',
  'Main water shutoff',
  'Dishwasher valve',
  'Winter coats, spare blankets and the good tablecloths that Grandma Eileen left us',
  'W'.repeat(80),
  '总水阀'.repeat(26),
  'مفتاح الكهرباء الرئيسي',
  'Кран 🚰',
  'Étagère (haute)',
].map((name) => ({ name: name.slice(0, 80) }));

test.each([
  ['a4', 595],
  ['letter', 612],
] as const)('on %s, each code holds only its link and each name fits', async (paper, width) => {
  const { items, print } = await homeOf(names);
  const { pdf } = await print({ paper });
  const labels = await readLabels(pdf);

  expect(pdf.pages.map((page) => Math.round(page.width))).toEqual([width, width]);
  expect(labels.map(({ link }) => link)).toEqual(items.map(({ id }) => `homeguide://item/${id}`));
  const letters = (text: string) => [...text.normalize('NFKC').replace(/\s/g, '')].sort();
  for (const [index, label] of labels.entries()) {
    const nameRuns = label.runs.filter(({ y }) => y < label.height - 90);
    expect(letters(nameRuns.map(({ text }) => text).join(''))).toEqual(letters(items[index]!.name));
    for (const run of label.runs) expect(run.x + run.width).toBeLessThan(label.width - 10);
  }
  expect(labels[1]!.runs[0]!.size).toBeGreaterThanOrEqual(30);
  expect(labels[2]!.runs[0]!.text).toMatch(/^Dishwasher/);
});

test('a label tells no place, note or code, and the sheet passes PDF/UA', async () => {
  const { print } = await homeOf([
    { name: 'Key safe PIN 4471', whereText: 'Under the porch', note: 'Push hard' },
  ]);
  const { pdf, path } = await print();
  expect(pdf.text).toBe(`Key safe PIN •••••• ${caption}`);
  expect(pdfUaFailures([path]) ?? []).toEqual([]);
});

test('a photo prints only when asked for, and a missing one is left out', async () => {
  const { device, photo, print } = await homeOf([{ name: 'Boiler' }]);
  const showsRed = async (withPhotos: boolean) => {
    const { data: pixels } = await (await print({ withPhotos })).pdf.pixels(1, 0.2);
    return pixels.some((red, at) => at % 4 === 0 && red > 200 && pixels[at + 1]! < 50);
  };
  expect([await showsRed(true), await showsRed(false)]).toEqual([true, false]);
  await device.files.remove(photoPath(photo.id, 'guide'));
  expect(await showsRed(true)).toBe(false);
});
