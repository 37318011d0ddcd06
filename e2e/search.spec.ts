import type { Page } from '@playwright/test';
import { addItem, button, field, goHome, heading, open, text } from './support/home';
import { expect, test } from './support/test';

const noMatch = "No match. Try 'water', 'power' or 'keys'";

async function searchFor(page: Page, question: string) {
  await goHome(page);
  await button(page, 'Search your home').click();
  await expect(page.getByRole('textbox', { name: 'Search your home' })).toBeFocused();
  await page.keyboard.type(question);
}

test('Acceptance check 3: synonym search', async ({ page }) => {
  await addItem(page, { name: 'Stopcock', where: 'Under the sink' });
  await searchFor(page, 'water');
  await expect(page.locator('[aria-live]', { hasText: '1 item found' })).toBeAttached();
  await button(page, /^Stopcock, Under the sink/).click();
  await expect(heading(page, 'Stopcock')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Search your home' })).toHaveValue('water');
});

test('Acceptance check 4: codes are not searchable', async ({ page }) => {
  await addItem(page, { name: 'Alarm panel', code: '4471' });
  await searchFor(page, 'alarm');
  await expect(button(page, /^Alarm panel/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Search your home' }).fill('4471');
  await expect(text(page, noMatch)).toBeVisible();
  await expect(button(page, /^Alarm panel/)).toBeHidden();
});

test('a thing that is not found can be added, and is then found', async ({ page }) => {
  await open(page, 'search');
  await field(page, 'Search your home').fill('where is my torch?');
  await button(page, 'Add “Torch”').click();
  await expect(field(page, 'Name')).toHaveValue('Torch');
  await button(page, 'Save').click();
  await expect(heading(page, 'Torch')).toBeVisible();
  await searchFor(page, 'flashlight');
  await expect(button(page, /^Torch.*Another name for “flashlight”/)).toBeVisible();
});

test('a quick find offers to add, opens one match, and answers with the shutoff', async ({
  page,
}) => {
  await open(page, 'find/water');
  await button(page, 'Add the water shutoff').click();
  await field(page, 'Where is it').fill('Behind the furnace');
  await button(page, 'Save').click();
  await expect(heading(page, 'Water shutoff')).toBeVisible();

  await open(page, 'find/water');
  await page.reload();
  await expect(heading(page, 'Water shutoff')).toBeVisible();

  await addItem(page, { name: 'Plunger' });
  await goHome(page);
  await button(page, 'Water').click();
  await expect(page.getByRole('heading')).toHaveText(['Water', 'Water shutoff', 'Other items']);
  await expect(text(page, 'Behind the furnace')).toBeInViewport();
  await expect(button(page, /^Plunger/)).toBeVisible();
  await button(page, 'Open this item: Water shutoff').click();
  await expect(button(page, 'Edit')).toBeVisible();

  await open(page, 'find/nonsense');
  await expect(heading(page, 'Not found')).toBeVisible();
});
