// Everyday steps, taken through the screens as a person takes them.
import type { Page } from '@playwright/test';
import { photoFile, pickFiles } from './files';
import { expect } from './test';

export const pin = '2580';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string | RegExp) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true }).last();

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Visible text; screens further down the stack are still in the page. */
export const text = (page: Page, words: string | RegExp) =>
  page.locator('#root, [role=dialog]').getByText(words).filter({ visible: true }).first();

export const sheet = (page: Page) => page.getByRole('dialog');

/** Opens a screen by its address, such as `settings` or `` for Home, without a reload. */
export async function open(page: Page, path: string) {
  if (page.url() === 'about:blank') await page.goto(`/#/${path}`);
  else await page.evaluate((hash) => (location.hash = hash), `/${path}`);
}

export async function goHome(page: Page) {
  await open(page, '');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
}

/** Chooses the first PIN, and puts the recovery words off. */
export async function choosePin(page: Page) {
  await field(page, 'New PIN').fill(pin);
  await field(page, 'Type it again').fill(pin);
  await button(page, 'Save PIN').click();
  await button(page, 'Not now').click();
}

export async function enterPin(page: Page, digits = pin) {
  await field(page, 'PIN').fill(digits);
  await button(page, 'Unlock').click();
}

/** Reads the recovery words off their sheet, and types two of them back. */
export async function copyRecoveryWords(page: Page) {
  const lines = sheet(page).getByText(/^\d+\. [a-z]+$/);
  await expect(lines).toHaveCount(12);
  const words = (await lines.allTextContents()).map((line) => line.split(' ')[1]!);
  await button(page, 'I have them on paper').click();
  for (const box of await sheet(page).getByRole('textbox').all()) {
    const number = Number((await box.getAttribute('aria-label'))!.replace('Word ', ''));
    await box.fill(words[number - 1]!);
  }
  await button(page, 'Check').click();
  return words;
}

type NewItem = {
  name: string;
  where?: string;
  note?: string;
  code?: string;
  codeInGuide?: boolean;
  /** Added if the home does not have it. */
  room?: string;
  /** A colour. */
  photo?: string;
};

/** Adds an item and ends on its detail. A first code also chooses the PIN. */
export async function addItem(page: Page, item: NewItem) {
  await open(page, 'add');
  await expect(heading(page, 'Add item')).toBeVisible();
  if (item.photo) {
    await pickFiles(button(page, 'Choose photo'), photoFile(item.photo));
    // The form moves when the photo arrives, and again when its progress bar goes.
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
  }
  await field(page, 'Name').fill(item.name);
  if (item.where) await field(page, 'Where is it').fill(item.where);
  if (item.note) await field(page, 'Note').fill(item.note);
  if (item.code) await field(page, 'Code').fill(item.code);
  if (item.codeInGuide) await page.getByRole('switch', { name: /^Include code in guide/ }).click();
  if (item.room) {
    await button(page, /^Room,/).click();
    await field(page, 'New room').fill(item.room);
    await button(page, 'Add this room').click();
    await expect(button(page, `Room, ${item.room}`)).toBeVisible();
  }
  await button(page, 'Save').click();
  const detail = heading(page, item.name);
  await expect(detail.or(heading(page, 'Choose a PIN'))).toBeVisible();
  if (!(await detail.isVisible())) await choosePin(page);
  await expect(detail).toBeVisible();
}
