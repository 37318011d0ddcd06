import type { Page } from '@playwright/test';
import { button, field, goHome, heading, open, sheet, text } from './home';
import { expect } from './test';

/** Picks one of the choices behind More on an item's detail. */
export async function more(page: Page, choice: string) {
  await expect(button(page, 'More')).not.toHaveAttribute('aria-busy', 'true');
  await button(page, 'More').click();
  await sheet(page).getByRole('button', { name: choice }).click();
}

export const pickItem = (page: Page, name: string) =>
  sheet(page)
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();

/** Searches, and opens the result with that name. */
export async function findItem(page: Page, name: string, query = name) {
  await goHome(page);
  await open(page, 'search');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill(query);
  await button(page, new RegExp(`^${name}`)).click();
  await expect(heading(page, name)).toBeVisible();
}

/** From the detail of an item without photos or pins, and back to it. */
export async function moveTo(page: Page, where: string) {
  await button(page, 'I moved it').click();
  await field(page, 'Where is it now').fill(where);
  await button(page, 'Save').click();
  await expect(text(page, 'It used to be…')).toBeVisible();
}

export async function lendTo(page: Page, name: string) {
  await more(page, 'I lent it to someone');
  await field(page, 'Lent to').fill(name);
  await button(page, 'Save').last().click();
  await expect(button(page, 'I got it back')).toBeVisible();
}

/** Every 3 months from today. */
export async function addReminder(page: Page, task: string) {
  await more(page, 'Add a reminder');
  await field(page, 'What to do').fill(task);
  await button(page, 'Save').click();
  await expect(heading(page, 'Reminder')).toBeVisible();
}
