import type { Locator, Page } from '@playwright/test';
import { photoFile, pickFiles } from './support/files';
import { addItem, button, field, goHome, heading, open, sheet, text } from './support/home';
import { addRoom, chooseItem, picture, tapPicture } from './support/rooms';
import { expect, test } from './support/test';

const pinFor = (page: Page, item: string) => button(page, new RegExp(`^Pin \\d+.*, ${item},`));

async function openRoom(page: Page, name: string) {
  await goHome(page);
  await button(page, new RegExp(`^${name},`)).click();
  await expect(heading(page, name)).toBeVisible();
}

async function startPlacing(page: Page) {
  await button(page, 'Place a pin').click();
  await expect(heading(page, 'Place a pin')).toBeVisible();
}

/** Where the tip of a pin's tag stands, as shares of the photo itself. */
async function expectPinAt(page: Page, pin: Locator, x: number, y: number) {
  const photo = picture(page).locator('xpath=..').locator('img');
  await expect(async () => {
    const [box, tag] = [(await photo.boundingBox())!, (await pin.boundingBox())!];
    expect((tag.x + tag.width / 2 - box.x) / box.width).toBeCloseTo(x, 2);
    expect((tag.y + tag.height - box.y) / box.height).toBeCloseTo(y, 2);
  }).toPass({ timeout: 10_000 });
}

test('8. No depth sensor', async ({ page }) => {
  await open(page, 'add-room');
  await expect(page.getByRole('radio')).toHaveText([/^Plain room/, /^Photo room/]);
});

test('9. Pin placement', async ({ page }) => {
  await addItem(page, { name: 'Water shutoff' });
  await addRoom(page, 'Basement', ['teal']);
  await startPlacing(page);
  await tapPicture(page, 0.3, 0.6);
  await chooseItem(page, 'Water shutoff');

  await page.reload();
  await openRoom(page, 'Basement');
  const pin = pinFor(page, 'Water shutoff');
  await expectPinAt(page, pin, 0.3, 0.6);
  await page.setViewportSize({ width: 900, height: 600 });
  await expectPinAt(page, pin, 0.3, 0.6);
  await pin.click();
  await expect(heading(page, 'Water shutoff')).toBeVisible();

  await button(page, 'Show pin').click();
  await expect(text(page, 'Left of the photo')).toBeVisible();
  await expectPinAt(page, pin, 0.3, 0.6);
});

test('10. Room deletion', async ({ page }) => {
  const names = ['Fuse box', 'Ladder', 'Spare key'];
  await addRoom(page, 'Garage', ['teal']);
  await startPlacing(page);
  for (const name of names) {
    // All on one spot, where their tags must make way for each other.
    await tapPicture(page, 0.5, 0.5);
    await button(page, 'New item').click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(text(page, `now marks ${name}`)).toBeVisible();
  }
  await button(page, 'Done').click();
  for (const name of names) await pinFor(page, name).click({ trial: true });

  await button(page, 'Delete room').click();
  await expect(sheet(page)).toContainText('3 pins are removed');
  await button(page, 'Move items').click();
  await button(page, 'No room, 3 items').click();
  for (const name of names) await expect(button(page, name)).toBeVisible();
  await button(page, 'Ladder').click();
  await expect(heading(page, 'Ladder')).toBeVisible();
  await expect(button(page, 'Show pin')).toBeHidden();
});

test('rooms are renamed, reordered, and deleted with their items', async ({ page }) => {
  await addRoom(page, 'Hall');
  await addItem(page, { name: 'Ladder', room: 'Shed' });
  await openRoom(page, 'Shed');
  await button(page, 'Rename').click();
  await field(page, 'Room name').fill('hall');
  await button(page, 'Save').click();
  await expect(text(page, 'You already have a room with that name')).toBeVisible();
  await field(page, 'Room name').fill('Workshop');
  await button(page, 'Save').click();
  await expect(heading(page, 'Workshop')).toBeVisible();

  await open(page, 'reorder-rooms');
  await button(page, 'Move up, Workshop').click();
  await goHome(page);
  const rooms = button(page, /, \d+ items?$/);
  await expect(rooms).toHaveText([/^Workshop/, /^Hall/]);

  await openRoom(page, 'Workshop');
  await button(page, 'Delete room').click();
  await button(page, 'Delete items too').click();
  await expect(rooms).toHaveText([/^Hall/]);
});

test('a pin is placed without pointing, keeps to its photo, and goes with it', async ({ page }) => {
  await addItem(page, { name: 'Meter' });
  await addRoom(page, 'Cellar', ['teal', 'olive']);
  await startPlacing(page);
  await button(page, 'Place it with buttons').press('Enter');
  await expect(text(page, 'Middle of the photo')).toBeFocused();
  await chooseItem(page, 'Meter');
  await button(page, 'Done').click();

  await button(page, 'Move or remove a pin').click();
  await button(page, 'Move pin left').click();
  await field(page, 'Label').fill('Red dial');
  await button(page, 'Save').click();
  await expect(button(page, 'Meter, Pin 1: Red dial')).toBeVisible();

  await button(page, 'Add or change photos').click();
  await button(page, 'Move down, Photo 1').click();
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'Photo 2, 1 pin' }).click();
  await expectPinAt(page, pinFor(page, 'Meter'), 0.486, 0.5);

  await button(page, 'Add or change photos').click();
  await button(page, 'Remove photo 2').click();
  await expect(sheet(page)).toContainText('1 pin goes with it');
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove photo 2')).toBeHidden();
  await button(page, 'Done').click();
  await expect(button(page, 'Meter')).toBeVisible();
});

test('a room takes 12 photos and no more, and shows them on the whole screen', async ({ page }) => {
  await addRoom(page, 'Attic');
  await button(page, 'Add photo').click();
  await pickFiles(button(page, 'Choose photo'), Array(13).fill(photoFile('teal', 80, 60)));
  await expect(text(page, 'A room can have 12 photos')).toBeVisible();
  await expect(button(page, /^Remove photo/)).toHaveCount(12);
  await button(page, 'Done').click();

  await button(page, 'Enlarge').click();
  await button(page, 'Previous').click();
  await expect(heading(page, 'Photo 12 of 12')).toBeVisible();
  await button(page, 'Close').click();
  await expect(heading(page, 'Attic')).toBeVisible();
});
