import { photoFile, pickFiles } from './support/files';
import { button, field, goHome, heading, open, sheet, text } from './support/home';
import { expect, test } from './support/test';

test('photos wait through a restart and are named in turn, keeping the room', async ({ page }) => {
  await open(page, 'photos-first');
  await pickFiles(
    button(page, 'Choose photo'),
    ['red', 'green', 'blue'].map((colour) => photoFile(colour)),
  );
  await expect(text(page, '3 photos to name')).toBeVisible();
  await page.reload();

  await button(page, /^Room,/).click();
  await field(page, 'New room').fill('Shed');
  await button(page, 'Add this room').click();
  await expect(button(page, 'Room, Shed')).toBeVisible();
  await field(page, 'Name').fill('Saw');
  await button(page, 'Save and next').click();
  await button(page, 'Add this photo to “Saw”').click();
  await expect(text(page, '1 photo to name')).toBeVisible();
  await field(page, 'Name').fill('Rake');
  await button(page, 'Save').click();
  await expect(text(page, 'All done. You added 2 items.')).toBeVisible();
  await goHome(page);
  await expect(button(page, 'Shed, 2 items')).toBeVisible();
});

test('a pasted photo waits to be named', async ({ page }) => {
  await open(page, 'photos-first');
  await expect(button(page, 'Choose photo')).toBeVisible();
  await page.evaluate(
    (bytes) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(bytes)], 'a.jpg', { type: 'image/jpeg' }));
      document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    },
    [...photoFile().buffer],
  );
  await expect(text(page, '1 photo to name')).toBeVisible();
});

test('the checklist opens a filled-in editor and ticks itself', async ({ page }) => {
  await open(page, 'checklist');
  await button(page, 'We don’t have this: Gas shutoff').click();
  await button(page, 'Add Water shutoff').click();
  await expect(field(page, 'Name')).toHaveValue('Water shutoff');
  await field(page, 'Name').fill('Stopcock');
  await button(page, 'Save').click();
  await expect(heading(page, 'Stopcock')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '2 of 15 done')).toBeVisible();
  await expect(button(page, 'Water shutoff, Saved as Stopcock')).toBeVisible();
});

test('several items are left out of the guide, moved and deleted together', async ({ page }) => {
  await open(page, 'import');
  await field(page, 'Or paste a list').fill('Saw\nRake\nFoil\nString');
  await button(page, 'Read these lines').click();
  await button(page, 'Bring it in').click();
  await expect(text(page, 'Your list is in.')).toBeVisible();
  await open(page, 'select/none');
  const boxes = page.getByRole('checkbox');

  await button(page, 'Select all 4').click();
  await button(page, 'Change 4 items').click();
  await button(page, 'Leave out of the guide').click();
  await page.getByRole('checkbox', { name: 'Saw, Not in the guide' }).click();
  await page.getByRole('checkbox', { name: /^Rake/ }).click();
  await button(page, 'Change 2 items').click();
  await button(page, 'Move to another room').click();
  await field(page, 'New room').fill('Shed');
  await button(page, 'Add this room').click();
  await expect(boxes).toHaveCount(2);

  await boxes.first().click();
  await button(page, 'Change 1 item').click();
  await button(page, 'Delete').click();
  await expect(sheet(page).getByText('Delete this item?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(boxes).toHaveCount(1);
  await goHome(page);
  await expect(button(page, 'Shed, 2 items')).toBeVisible();
});
