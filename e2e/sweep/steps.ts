import type { Page } from '@playwright/test';
import { pickFiles } from '../support/files';
import { expect } from '../support/test';
import { named } from './pseudoLocale';

/** Inspects what is on screen. `waitsFor` is a piece of its text, so that the state is certain. */
export type Look = { route: string | null; waitsFor: string };

export type Step = Look | ((page: Page) => Promise<unknown>);

/** A walk that starts at an address, with flags for entry.ts. */
export type Tour = { at: string; flags?: string; steps: Step[] };

const control = (page: Page, name: string, role: string) =>
  page.getByRole(role, { name: named(name) }).last();

/** `route` is null for a screen outside the navigation. */
export const look = (route: string | null, waitsFor: string): Look => ({ route, waitsFor });

export const tap =
  (name: string, role = 'button') =>
  (page: Page) =>
    control(page, name, role).click();

export const fill = (label: string, text: string) => (page: Page) =>
  page
    .getByLabel(named(label))
    .and(page.locator('input:visible, textarea:visible'))
    .last()
    .fill(text);

export const pick = (name: string, file: Parameters<typeof pickFiles>[1]) => (page: Page) =>
  pickFiles(control(page, name, 'button'), file);

/** Types back the two recovery words that are asked for. */
export async function copyWords(page: Page) {
  const lines = page.getByText(/\d+\. [a-z]+/);
  await expect(lines).toHaveCount(12);
  const words = (await lines.allTextContents()).map((line) => line.match(/[a-z]+/)![0]);
  await tap('I have them on paper')(page);
  for (const box of await page.getByRole('dialog').getByRole('textbox').all()) {
    await box.fill(words[Number((await box.getAttribute('aria-label'))!.match(/\d+/)) - 1]);
  }
  await tap('Check')(page);
}

export async function cancel(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}
