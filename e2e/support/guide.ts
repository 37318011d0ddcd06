import type { Page } from '@playwright/test';
import { catchDownload } from './files';
import { button, heading, open } from './home';
import { expect } from './test';

/** Presses "Make the guide" on the Guide tab, and again if the check has something to say. */
export async function pressMakeGuide(page: Page) {
  await button(page, 'Make the guide').click();
  const check = heading(page, 'Before you share');
  await expect(check.or(heading(page, 'Your guide')).or(page.getByRole('dialog'))).toBeVisible();
  if (await check.isVisible()) await button(page, 'Make the guide').click();
}

/** Saves the guide that the preview shows. */
export async function saveGuide(page: Page) {
  return (await catchDownload(page, () => button(page, 'Save file').click())).buffer;
}

/** The guide with the remembered choices and no codes. Ends on its preview. */
export async function exportGuide(page: Page) {
  await open(page, 'guide');
  await pressMakeGuide(page);
  return saveGuide(page);
}
