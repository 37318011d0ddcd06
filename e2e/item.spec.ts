import { photoFile, pickFiles, textFile } from './support/files';
import { addItem, button, field, goHome, heading, open, text } from './support/home';
import { expect, test } from './support/test';

test('acceptance check 1: empty start', async ({ page }) => {
  await page.goto('/');
  await expect(
    text(page, 'Nothing saved yet — add your first item, like the water shutoff'),
  ).toBeVisible();
  await expect(button(page, 'Add item')).toBeVisible();
  await expect(page.getByText(/sign.?(in|up)|log.?in/i)).toHaveCount(0);
});

test('acceptance check 2: create an item', async ({ page }) => {
  await addItem(page, { name: 'Water shutoff', where: 'Basement, behind furnace', photo: 'teal' });
  await page.goto('about:blank');
  await page.goto('/');
  await button(page, 'No room, 1 item').click();
  await button(page, /^Water shutoff/).click();

  await expect(text(page, 'Basement, behind furnace')).toBeInViewport();
  const photo = button(page, /^Photo 1 of Water shutoff/).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a thing with a photo, name and where text takes four taps', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await button(page, 'Add item').click();
  await pickFiles(button(page, 'Take photo'), photoFile('teal'));
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Gas meter');
  await field(page, 'Where is it').click();
  await page.keyboard.type('Left of the back door');
  await button(page, 'Save').click();

  await expect(heading(page, 'Gas meter')).toBeVisible();
  await expect(text(page, 'Left of the back door')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(4);
});

test('"Save and add another" keeps the room, and offers what was typed before', async ({
  page,
}) => {
  await open(page, 'add');
  await field(page, 'Name').fill('Flashlight');
  await field(page, 'Where is it').fill('Drawer left of the stove');
  await button(page, 'Room, No room').click();
  await button(page, 'Add Kitchen').click();
  await expect(button(page, 'Room, Kitchen')).toBeVisible();
  await button(page, 'Save and add another').click();

  await expect(field(page, 'Name')).toHaveValue('');
  await expect(button(page, 'Room, Kitchen')).toBeVisible();
  await field(page, 'Name').fill('Torch');
  await expect(button(page, /^Flashlight, Drawer left of the stove/)).toBeVisible();
  await field(page, 'Name').fill('Matches');
  await field(page, 'Where is it').fill('dra');
  await button(page, 'Use “Drawer left of the stove”').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Matches')).toBeVisible();
  await goHome(page);
  await expect(button(page, 'Kitchen, 2 items')).toBeVisible();
});

test('an item takes five photos, and a file that is no picture loses nothing', async ({ page }) => {
  await open(page, 'add');
  await field(page, 'Name').fill('Boiler');
  await pickFiles(button(page, 'Choose photo'), textFile('notes.jpg', 'not a picture'));
  await expect(text(page, 'That file is not a picture')).toBeVisible();
  const six = ['red', 'blue', 'green', 'black', 'pink', 'gray'].map((colour) => photoFile(colour));
  await pickFiles(button(page, 'Choose photo'), six);
  await expect(text(page, 'An item can have 5 photos')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^Photo \d of Boiler/)).toHaveCount(5);
});

test('a missing name or over-long text is pointed out, and nothing is cut', async ({ page }) => {
  await open(page, 'add');
  await button(page, 'Save').click();
  await expect(text(page, 'Type a name')).toBeVisible();
  await field(page, 'Name').fill('x'.repeat(83));
  await button(page, 'Save').click();
  await expect(text(page, 'This is 3 letters too long')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('x'.repeat(83));
});

test("leaving with changes asks first, by the browser's Back too", async ({ page }) => {
  await page.goto('/');
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Ladder');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Ladder');
  await expect(page).toHaveURL(/#\/add$/);

  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(text(page, 'Nothing saved yet')).toBeVisible();
  await button(page, 'Add item').click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test('a draft survives closing, with its photo', async ({ page }) => {
  await open(page, 'add');
  await field(page, 'Name').fill('Ladder');
  await pickFiles(button(page, 'Choose photo'), photoFile('teal'));
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.goto('about:blank');
  await page.goto('/');

  await button(page, /^Not saved yet: Ladder/).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Photo 1 of Ladder/)).toBeVisible();
  await goHome(page);
  await expect(button(page, /^Not saved yet/)).toBeHidden();
});

test('a deleted item waits in Recently deleted', async ({ page }) => {
  await addItem(page, { name: 'Ladder', room: 'Shed' });
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Shed, 0 items')).toBeVisible();

  await open(page, 'settings/deleted');
  await button(page, 'Put back Ladder').click();
  await expect(text(page, 'Nothing is here')).toBeVisible();
  await goHome(page);
  await expect(button(page, 'Shed, 1 item')).toBeVisible();
});

test('tapping twice makes one thing, and goes one step', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Add item').dblclick();
  await field(page, 'Name').fill('Ladder');
  await page.getByRole('switch', { name: 'Include in guide' }).dblclick();
  await expect(page.getByRole('switch', { name: 'Include in guide' })).not.toBeChecked();
  await button(page, 'Save').dblclick({ delay: 60 });
  await expect(heading(page, 'Ladder')).toBeVisible();
  await button(page, 'Edit').dblclick({ delay: 60 });
  await button(page, 'Back').dblclick({ delay: 60 });
  await expect(heading(page, 'Ladder')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'No room, 1 item')).toBeVisible();
});

test("the browser's Back, Forward and reload follow the screens", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Text size/).click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await expect(heading(page, 'Text size')).toHaveCSS('font-size', '60px');
  await page.reload();
  await expect(heading(page, 'Text size')).toHaveCSS('font-size', '60px');

  await page.goBack();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Text size')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/#\/settings$/);
  await page.goBack();
  await expect(heading(page, 'My home')).toBeVisible();
});

test('the first save asks the browser to keep the data', async ({ page }) => {
  await page.addInitScript(() => {
    window.asked = 0;
    navigator.storage.persist = async () => ++window.asked > 0;
  });
  await open(page, 'add');
  await field(page, 'Name').fill('Ladder');
  expect(await page.evaluate(() => window.asked)).toBe(0);
  await button(page, 'Save').click();
  await expect.poll(() => page.evaluate(() => window.asked)).toBe(1);
});
