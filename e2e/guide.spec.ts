import type { Page } from '@playwright/test';
import { exportGuide, pressMakeGuide, saveGuide } from './support/guide';
import { addItem, button, enterPin, field, heading, open, text } from './support/home';
import { pdfPages, pdfText } from './support/pdf';
import { expect, test } from './support/test';

const warning = 'This guide contains codes — store it safely.';

const toggle = (page: Page, name: string | RegExp) => page.getByRole('switch', { name });

async function addTwoCodes(page: Page) {
  await addItem(page, {
    name: 'Alarm panel',
    where: 'By the door',
    code: '4471',
    codeInGuide: true,
  });
  await addItem(page, { name: 'Router', where: 'Behind the TV', code: 'Otter-92' });
}

/** The darkest pixel of the previewed page, from 0 to 255. */
const darkestInPreview = (page: Page) =>
  page.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
    const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
    return data[3] === 0 ? 255 : data.reduce((least, value) => Math.min(least, value));
  });

test('acceptance check 6: guide without codes', async ({ page }) => {
  await addTwoCodes(page);
  const printed = await pdfText(await exportGuide(page));

  expect(printed).toContain('Alarm panel By the door Has a code. Ask the owner.');
  expect(printed).toContain('Router Behind the TV Has a code. Ask the owner.');
  for (const secret of ['4471', 'Otter-92', warning]) expect(printed).not.toContain(secret);
  await expect.poll(() => darkestInPreview(page)).toBeLessThan(50);
  await button(page, 'Next page').click();
  await expect(page.getByRole('img', { name: 'Page 2 of 2' })).toBeVisible();
});

test('acceptance check 7: guide with codes', async ({ page }) => {
  await addTwoCodes(page);
  await open(page, 'guide');
  await toggle(page, 'Include codes').click();
  await pressMakeGuide(page);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Make the guide')).not.toHaveAttribute('aria-busy', 'true');
  await expect(heading(page, 'Your guide')).toBeHidden();
  await button(page, 'Make the guide').click();
  await enterPin(page);
  const pages = await pdfPages(await saveGuide(page));

  expect(pages[0]).toContain(warning);
  expect(pages[0]).not.toContain('4471');
  expect(pages.join(' ')).toContain('Code: 4471');
  expect(pages.join(' ')).not.toContain('Otter-92');

  await page.reload();
  await expect(toggle(page, 'Include codes')).not.toBeChecked();
});

test('the check fixes what it finds, and the tab counts later changes', async ({ page }) => {
  await open(page, 'guide');
  await expect(text(page, 'Nothing is saved yet.')).toBeVisible();
  await addItem(page, { name: 'Spare key', where: 'Under the gnome' });
  await open(page, 'add');
  await field(page, 'Name').fill('邮箱');
  await field(page, 'Note').fill('Stiff lid. PIN 8642');
  await button(page, 'Save').click();
  await button(page, 'Leave it where it is').click();
  await expect(heading(page, '邮箱')).toBeVisible();
  await open(page, 'guide');
  await button(page, 'Make the guide').click();
  for (const fix of [/^Leave these out/, /^Hide the code/, 'This home has no gas']) {
    await button(page, fix).click();
    await expect(button(page, fix)).toBeHidden();
  }
  await button(page, 'Make the guide').click();
  const printed = await pdfText(await saveGuide(page));
  expect(printed).toContain('邮箱 Stiff lid. PIN ••••••');
  expect(printed).not.toMatch(/gnome|Spare key|8642/);

  await button(page, 'Back').click();
  await expect(text(page, 'Nothing has changed since.')).toBeVisible();
  await expect.poll(() => exportedFileCount(page)).toBe(0);
  await button(page, /^Rooms to include/).click();
  await button(page, 'Put back: Spare key').click();
  await button(page, 'Back').click();
  await expect(text(page, '1 thing has changed since.')).toBeVisible();

  await button(page, /^Rooms to include/).click();
  await page.getByRole('checkbox', { name: /^No room/ }).click();
  await button(page, 'Back').click();
  await expect(text(page, 'Nothing is chosen for the guide.')).toBeVisible();
});

test('a locked guide carries the name, address and contacts', async ({ page }) => {
  await addItem(page, { name: 'Stopcock', where: 'Under the sink' });
  await open(page, 'guide');
  await button(page, /^About this home/).click();
  await field(page, 'Name of the home').fill('Rose Cottage');
  await field(page, 'Address').fill('1 Mill Lane');
  await button(page, 'Add someone to call').click();
  await field(page, 'Name').fill('Sam');
  await button(page, 'Save').click();
  await expect(text(page, 'Type a phone number.')).toBeVisible();
  await field(page, 'Phone number').fill('555 0142');
  await button(page, 'Save').click();
  await expect(button(page, 'Call 555 0142, Sam')).toBeVisible();
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Who to call').click();
  await expect(button(page, 'Call 555 0142, Sam')).toBeVisible();
  await button(page, 'Close').click();
  await page.getByRole('tab', { name: 'Guide' }).click();

  await button(page, /^Paper and print/).click();
  await toggle(page, /^Lock with a password/).click();
  await button(page, 'Back').click();
  await pressMakeGuide(page);
  await field(page, 'Password').fill('blue kettle');
  await button(page, 'Use this password').click();
  const bytes = await saveGuide(page);

  await expect(pdfText(bytes)).rejects.toThrow(/password/i);
  const [first] = await pdfPages(bytes, 'blue kettle');
  expect(first).toMatch(/^Rose Cottage 1 Mill Lane .* Stopcock Under the sink .* Sam 555 0142/);
  await expect.poll(() => darkestInPreview(page)).toBeLessThan(50);
});

function exportedFileCount(page: Page) {
  return page.evaluate(async () => {
    const count = async (folder: FileSystemDirectoryHandle): Promise<number> => {
      let total = 0;
      for await (const entry of folder.values()) {
        total +=
          entry.kind === 'directory' ? await count(entry) : Number(entry.name.endsWith('.pdf'));
      }
      return total;
    };
    return count(await navigator.storage.getDirectory()).catch(() => -1);
  });
}
