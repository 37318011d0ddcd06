// The app at the largest text size, and without a pointer.
import { addItem, button, field, heading, pin, sheet, text } from './support/home';
import { expect, test } from './support/test';
import { faultsInLayout } from './sweep/inspect';

test('acceptance check 12: larger text', async ({ page }) => {
  await addItem(page, {
    name: 'Water shutoff',
    where: 'Basement, behind furnace',
    note: `Turn the red handle. ${'Unbreakable'.repeat(8)}`,
    photo: 'teal',
    code: '4471',
  });
  await page.goto(`/?textScale=3.571${new URL(page.url()).hash}`);
  await expect(text(page, 'Turn the red handle')).toHaveCSS('font-size', '54px');
  await expect(text(page, 'Basement, behind furnace')).toBeInViewport({ ratio: 1 });
  expect(await faultsInLayout(page)).toEqual([]);
});

/** Presses Tab until the control has focus, which must show, and then presses a key on it. */
async function reach(page, control, key = 'Enter') {
  await expect(control).toBeVisible();
  for (let stops = 0; !(await control.evaluate((one) => one === document.activeElement)); stops++) {
    expect(stops, 'presses of Tab').toBeLessThan(40);
    await page.keyboard.press('Tab');
  }
  await expect(control).toHaveCSS('outline-width', '3px');
  if (key) await page.keyboard.press(key);
}

async function typeInto(page, label: string, words: string) {
  await reach(page, field(page, label), '');
  await page.keyboard.type(words);
}

test('recording, finding, unlocking and printing work by keyboard alone', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page, 'My home')).toBeFocused();
  await reach(page, button(page, 'Add item'));
  await expect(heading(page, 'Add item')).toBeFocused();
  await typeInto(page, 'Name', 'Stopcock');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Where is it')).toBeFocused();
  await page.keyboard.type('Under the sink');
  await reach(page, button(page, 'Room, No room'));
  await reach(page, button(page, 'Add Kitchen'));
  await expect(button(page, 'Room, Kitchen')).toBeFocused();
  await typeInto(page, 'Code', '4471');
  await reach(page, page.getByRole('switch', { name: /^Include code in guide/ }), 'Space');
  await reach(page, button(page, 'Save'));
  await typeInto(page, 'New PIN', pin);
  await typeInto(page, 'Type it again', `${pin}\n`);
  await reach(page, button(page, 'Not now'));
  await expect(heading(page, 'Stopcock')).toBeFocused();
  await reach(page, button(page, 'Back'));

  await reach(page, button(page, 'Search your home'));
  await expect(field(page, 'Search your home').and(page.getByRole('textbox'))).toBeFocused();
  await page.keyboard.type('leak');
  await reach(page, button(page, /^Stopcock/));
  await reach(page, button(page, 'Show code'));
  await expect(field(page, 'PIN')).toBeFocused();
  await page.keyboard.type(`${pin}\n`);
  await expect(page.getByRole('img', { name: 'Code: 4, 4, 7, 1' })).toBeVisible();
  await reach(page, button(page, 'Back'));
  await expect(button(page, /^Stopcock/)).toBeFocused();
  await reach(page, button(page, 'Back'));

  await reach(page, page.getByRole('tab', { name: 'Guide' }));
  await reach(page, button(page, 'Make the guide'));
  await expect(heading(page, 'Before you share')).toBeFocused();
  await reach(page, button(page, 'Make the guide'));
  const download = page.waitForEvent('download');
  await reach(page, button(page, 'Save file'));
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});

test('focus moves into a sheet, stays in it, and comes back', async ({ page }) => {
  await addItem(page, { name: 'Ladder' });
  await reach(page, button(page, 'Delete'));
  await expect(sheet(page).getByRole('heading')).toBeFocused();
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    await expect(sheet(page).locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Delete')).toBeFocused();
});
