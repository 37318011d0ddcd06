import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { readLabels } from '../src/platform/test/readLabels';
import { readPdf } from '../src/platform/test/readPdf';
import { catchDownload, photoFile, pickFiles } from './support/files';
import { exportGuide } from './support/guide';
import {
  addItem,
  button,
  choosePin,
  copyRecoveryWords,
  enterPin,
  field,
  goHome,
  heading,
  open,
  pin,
  sheet,
  text,
} from './support/home';
import { pdfText } from './support/pdf';
import { addRoom, chooseItem, tapPicture } from './support/rooms';
import { expect, test } from './support/test';
import { addReminder, findItem, lendTo, more, moveTo, pickItem } from './support/upkeep';

test.use({ timezoneId: 'Pacific/Auckland', locale: 'en-US' });

/** Opens the app afresh at a time in Auckland, where the day is often ahead of UTC's. */
async function comeBack(page: Page, localTime: string) {
  await page.clock.setSystemTime(`${localTime}+13:00`);
  await page.goto('about:blank');
  await goHome(page);
}

test('a move clears the old pin and photo after asking, and is remembered @upkeep', async ({
  page,
}) => {
  await comeBack(page, '2027-01-06T09:00');
  await addItem(page, { name: 'Spare key', where: 'Blue teapot', photo: 'blue' });
  await addRoom(page, 'Kitchen', ['tan']);
  await button(page, 'Place a pin').click();
  await tapPicture(page, 0.5, 0.5);
  await chooseItem(page, 'Spare key');
  await findItem(page, 'Spare key');
  await expect(button(page, 'Show pin')).toBeVisible();

  await button(page, 'I moved it').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Say where it is now')).toBeVisible();
  await pickFiles(button(page, 'Choose photo'), photoFile('red'));
  await field(page, 'Where is it now').fill('Hook by the door');
  await button(page, 'Save').click();
  await expect(text(page, 'The pin that marks the old spot will be removed.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await button(page, 'Save and remove 1 photo').click();

  await expect(button(page, 'Blue teapot, Kitchen, Until January 6, 2027')).toBeVisible();
  await expect(text(page, 'Hook by the door')).toBeVisible();
  await expect(button(page, 'Show pin')).toHaveCount(0);
  await expect(button(page, /^Photo \d of Spare key/)).toHaveCount(1);
  await findItem(page, 'Spare key', 'teapot');
});

test('a code typed in a move, or left in the old place, is kept only as a code @upkeep', async ({
  page,
}) => {
  await addItem(page, { name: 'Key box', where: 'Porch, behind 4471' });
  await button(page, 'I moved it').click();
  await field(page, 'Where is it now').fill('Side gate, code 4471');
  await button(page, 'Save').click();
  await button(page, 'Move it to the code field').click();
  await choosePin(page);

  await expect(button(page, /^Porch, behind …/)).toBeVisible();
  await expect(page.locator('#root')).not.toContainText('4471');
  await button(page, /^Show code/).click();
  await enterPin(page);
  await expect(text(page, '4471')).toBeVisible();
});

test('a lent thing says who has it, and then where it was @upkeep', async ({ page }) => {
  await addItem(page, { name: 'Ladder', where: 'On the hooks' });
  await lendTo(page, 'Sam');
  await findItem(page, 'Ladder', 'sam');
  await expect(text(page, 'it goes here: On the hooks')).toBeVisible();
  await button(page, 'I got it back').click();
  await button(page, /^Lent to Sam, Until/).click();

  await button(page, 'Forget earlier places').click();
  await button(page, 'Forget them').click();
  await expect(button(page, 'Still there')).toBeVisible();
  await expect(heading(page, 'It used to be…')).toHaveCount(0);
});

test('the walk-through asks only about what was not checked for a year @upkeep', async ({
  page,
}) => {
  await comeBack(page, '2027-01-06T09:00');
  await addItem(page, { name: 'Torch', room: 'Hall' });
  await addItem(page, { name: 'Will', where: 'Desk' });
  await addItem(page, { name: 'Candles' });
  await comeBack(page, '2027-12-01T09:00');
  await findItem(page, 'Candles');
  await button(page, 'Still there').click();
  await expect(text(page, 'Checked today')).toBeVisible();

  await comeBack(page, '2028-01-07T09:00');
  await open(page, 'walk');
  await expect(button(page, 'No room, 1 to check')).toBeVisible();
  await button(page, 'Hall, 1 to check').click();
  await button(page, 'Still there: Torch').click();
  await button(page, 'Next room: No room').click();
  await button(page, 'I moved it: Will').click();
  await field(page, 'Where is it now').fill('Bank');
  await button(page, 'Save').click();
  await button(page, 'Finish').click();
  await expect(text(page, 'There is nothing to check.')).toBeVisible();
});

test('a container takes its contents along, and leaves them when deleted @upkeep', async ({
  page,
}) => {
  await addItem(page, { name: 'Passports' });
  await addItem(page, { name: 'Strongbox', where: 'Behind the desk', room: 'Study' });
  await more(page, 'Put something in it');
  await pickItem(page, 'Passports');
  await expect(heading(page, 'What is in it')).toBeVisible();

  await button(page, 'I moved it').click();
  await button(page, /^Kept in/).click();
  // Neither itself nor what it holds is offered.
  await expect(text(page, 'There is nothing to choose yet.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, /^Room,/).click();
  await button(page, 'Add Basement').click();
  await expect(button(page, 'Room, Basement')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, /^Passports/).click();
  await expect(text(page, 'In Strongbox, Basement')).toBeVisible();
  await button(page, 'Back').click();

  await lendTo(page, 'Lee');
  await findItem(page, 'Passports');
  await expect(text(page, 'Lent to Lee')).toBeVisible();

  await findItem(page, 'Strongbox');
  await button(page, 'Delete').click();
  await sheet(page).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByTestId('toast')).toHaveText('Deleted');
  await findItem(page, 'Passports');
  await expect(button(page, 'Room, Basement')).toBeVisible();
});

test('the guide shows a path, but never through a container that is left out @upkeep', async ({
  page,
}) => {
  await addItem(page, { name: 'Tin', where: 'Top shelf', room: 'Pantry' });
  await addItem(page, { name: 'Matches' });
  await button(page, 'I moved it').click();
  await button(page, /^Kept in/).click();
  await pickItem(page, 'Tin');
  await expect(button(page, 'Room, Pantry')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'In Tin, Pantry')).toBeVisible();
  expect(await pdfText(await exportGuide(page))).toMatch(/Matches.*Tin/);

  await findItem(page, 'Tin');
  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Include in guide' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await pdfText(await exportGuide(page))).not.toMatch(/\bTin\b|Top shelf|Pantry/);
});

test('six favorites join Quick finds, and a seventh takes the place of one @upkeep', async ({
  page,
}) => {
  for (const name of ['Cane', 'Diary', 'Glasses', 'Pills', 'Purse', 'Remote']) {
    await addItem(page, { name });
    await more(page, 'Add to favorites');
    await expect(page.getByTestId('toast')).toHaveText('Added to Quick finds');
  }
  await addItem(page, { name: 'Scarf' });
  await more(page, 'Add to favorites');
  await button(page, 'Replace Diary').click();
  await expect(page.getByTestId('toast')).toHaveText('Added to Quick finds');

  await goHome(page);
  await expect(button(page, /^(Cane|Glasses|Pills|Purse|Remote|Scarf)$/)).toHaveCount(6);
  await expect(button(page, 'Diary')).toHaveCount(0);
});

test('a reminder comes due on Home, is done, and goes to a calendar @upkeep', async ({ page }) => {
  await comeBack(page, '2026-11-30T00:30');
  await addItem(page, { name: 'Furnace', where: 'Under the stairs' });
  await addReminder(page, 'Change the filter');
  await expect(text(page, 'Next on February 28, 2027')).toBeVisible();

  await comeBack(page, '2027-02-27T23:50');
  await expect(button(page, 'Add item')).toBeVisible();
  await expect(button(page, /^Due/)).toHaveCount(0);
  await page.clock.fastForward('15:00');
  await button(page, 'Due: Furnace').click();
  await button(page, 'Done: Furnace').click();
  await expect(text(page, /^Next on May 30, 2027/)).toBeVisible();

  await button(page, 'Add to my calendar: Furnace').click();
  const file = await catchDownload(page, () => button(page, 'Save file').click());
  expect(file.name).toBe('Reminder Furnace.ics');
  expect(String(file.buffer)).not.toContain('stairs');
  const events = new ICAL.Component(ICAL.parse(String(file.buffer)))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
  expect(events.map(({ summary, startDate }) => `${startDate} ${summary}`)).toEqual([
    '2027-05-30 Furnace: Change the filter',
    '2028-02-29 Furnace: Change the filter',
  ]);
  await findItem(page, 'Furnace', 'change filter');
});

test('a reminder takes any interval and day, and says what is wrong @upkeep', async ({ page }) => {
  await addItem(page, { name: 'Bins' });
  await open(page, 'reminders');
  await button(page, 'Add a reminder').click();
  await pickItem(page, 'Bins');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await page.getByRole('radio', { name: 'Weeks' }).click();
  await field(page, 'Every how many').fill('0');
  await page.getByRole('radio', { name: 'Another day' }).click();
  await field(page, /^Month,/).fill('2');
  await field(page, 'Day').fill('29');
  await field(page, 'Year').fill('2099');
  await button(page, 'Save').click();
  await expect(text(page, 'Type a whole number from 1 to 52.')).toBeVisible();
  await expect(text(page, 'That day is not on the calendar.')).toBeVisible();

  await field(page, 'Every how many').fill('2');
  await field(page, 'Year').fill('2096');
  await button(page, 'Save').click();
  await expect(text(page, 'Every 2 weeks')).toBeVisible();
  await expect(text(page, 'Next on February 29, 2096')).toBeVisible();

  await button(page, 'Change reminder: Bins').click();
  await button(page, 'Remove reminder').click();
  await sheet(page).getByRole('button', { name: 'Remove reminder' }).click();
  await expect(text(page, 'No reminders yet.')).toBeVisible();
});

test('the code on a printed label opens its item @upkeep', async ({ page }) => {
  await addItem(page, { name: 'Stopcock', where: 'Behind the boiler', photo: 'teal' });
  const address = page.url();
  await more(page, 'Print a label');
  await page.getByRole('switch', { name: 'Put photos on the labels' }).click();
  await button(page, 'Make 1 label').click();
  const { buffer } = await catchDownload(page, () => button(page, 'Save file').click());
  const labels = await readLabels(await readPdf(buffer));
  expect(labels.map(({ link }) => link)).toEqual([address]);

  await page.goto('about:blank');
  await page.goto(labels[0]!.link!);
  await expect(text(page, 'Behind the boiler')).toBeVisible();
  await open(page, `item/${crypto.randomUUID()}`);
  await expect(text(page, 'This is not in your home.')).toBeVisible();
});

test('all of it comes back from Recently deleted, and from a backup @upkeep', async ({ page }) => {
  async function expectEverything() {
    await goHome(page);
    await button(page, 'Drill case').click();
    for (const words of ['Lent to Sam', 'Bench', 'Bits', 'Charge it', 'Checked today']) {
      await expect(text(page, words)).toBeVisible();
    }
  }
  async function typeNewPin() {
    await field(page, 'New PIN').fill(pin);
    await field(page, 'Type it again').fill(pin);
    await button(page, 'Save PIN').click();
  }

  await addItem(page, { name: 'Bits' });
  await addItem(page, { name: 'Drill case', where: 'Bench' });
  await moveTo(page, 'Top shelf');
  await more(page, 'Put something in it');
  await pickItem(page, 'Bits');
  await expect(heading(page, 'What is in it')).toBeVisible();
  await more(page, 'Add to favorites');
  await addReminder(page, 'Charge it');
  await lendTo(page, 'Sam');
  await button(page, 'Delete').click();
  await sheet(page).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByTestId('toast')).toHaveText('Deleted');

  await open(page, 'settings');
  await button(page, /^Recently deleted/).click();
  await button(page, 'Put back Drill case').click();
  await expectEverything();

  await open(page, 'backup/file');
  await button(page, 'Make the file').click();
  await typeNewPin();
  const recoveryWords = await copyRecoveryWords(page);
  const file = await catchDownload(page, () => button(page, 'Save file').click());

  await page.goto('/?store=other#/restore');
  await pickFiles(button(page, 'Open a backup file'), file);
  await typeNewPin();
  await expect(heading(page, 'Type your recovery words')).toBeVisible();
  await sheet(page).getByRole('textbox').fill(recoveryWords.join(' '));
  await button(page, 'Use these words').click();
  await button(page, 'Restore').click();
  await expect(page.getByTestId('toast')).toHaveText('Your home is back');
  await expectEverything();
});
