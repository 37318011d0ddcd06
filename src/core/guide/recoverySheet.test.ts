import { readPdf } from '../../platform/test/readPdf';
import { must, testDevice } from '../../platform/test/testDevice';
import { newExport } from '../home/exports';
import { NoSpaceError } from '../outcome';
import { writeRecoverySheet } from './recoverySheet';

const words =
  'mushroom ability kangaroo about universe absent absorb abstract zoo abuse access wrong'.split(
    ' ',
  );
const wording = {
  language: 'en',
  title: 'Recovery words',
  madeOn: 'Made on 6 January 2027',
  introduction: 'These words open your codes and backups.',
  sections: [{ heading: 'Keep it safe', text: 'Keep it apart from your backup.' }],
};

test('the sheet is one page with every word after its number', async () => {
  const device = testDevice();
  const file = newExport('Recovery words', 'pdf', 'application/pdf');
  must(await writeRecoverySheet(device, file, words, wording));

  const pdf = await readPdf(await device.files.read(file.path));
  expect(pdf.pages).toHaveLength(1);
  expect(pdf.text).toContain(words.map((word, index) => `${index + 1}. ${word}`).join(' '));
  expect((await pdf.pixels(1)).data.includes(0)).toBe(true);
});

test('a full disk is reported, and leaves no file', async () => {
  const device = testDevice();
  device.world.beforeWrite = (what) => {
    if (what.startsWith('append')) throw new NoSpaceError();
  };
  const file = newExport('Recovery words', 'pdf', 'application/pdf');
  expect(await writeRecoverySheet(device, file, words, wording)).toEqual({
    ok: false,
    reason: 'noSpace',
  });
  expect(await device.files.size(file.path)).toBeNull();
});
