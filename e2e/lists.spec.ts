import { unzipSync } from 'fflate';
import { catchDownload, pickFiles, textFile } from './support/files';
import {
  addItem,
  button,
  choosePin,
  enterPin,
  field,
  goHome,
  heading,
  open,
  sheet,
  text,
} from './support/home';
import { expect, test } from './support/test';

const household = `Our house\n\nItem;Location;Size;PIN\nKey safe;Porch;Small;0042\nStopcock;Kitchen;;\n;Hall;Large;\n`;

test('a list is checked, brought in with its code locked, and undone after a restart', async ({
  page,
}) => {
  await open(page, 'import');
  await pickFiles(button(page, 'Open a file'), textFile('house.csv', household));
  await expect(text(page, '2 new items')).toBeVisible();
  await expect(text(page, 'Row 6: It has no name, so it is left out.')).toBeVisible();
  await button(page, /^Size, .+, Goes to: Note$/).click();
  await sheet(page).getByRole('radio', { name: 'Where is it' }).click();
  await expect(text(page, 'Small · Porch')).toBeVisible();
  expect(await page.content()).not.toContain('0042');

  await button(page, 'Bring it in').click();
  await choosePin(page);
  await expect(text(page, 'Your list is in.')).toBeVisible();
  await button(page, 'See my home').click();
  await button(page, 'Porch, 1 item').click();
  await button(page, /^Key safe/).click();
  await button(page, 'Show code').click();
  await enterPin(page);
  await expect(text(page, '0042')).toBeVisible();

  await open(page, 'import');
  await page.reload();
  await button(page, 'Undo this list').click();
  await button(page, 'Undo it').click();
  await expect(heading(page, 'Your last list')).toBeHidden();
  await goHome(page);
  await expect(text(page, /^Nothing saved yet/)).toBeVisible();
});

test('pasted lines come in once, however often they are pasted', async ({ page }) => {
  await open(page, 'import');
  for (const result of ['Your list is in.', /was here already/]) {
    await field(page, 'Or paste a list').fill('Spare key, Kitchen, top drawer\nTorch');
    await button(page, 'Read these lines').click();
    await button(page, 'Bring it in').click();
    await expect(text(page, result)).toBeVisible();
    await button(page, 'Bring in another list').click();
  }
});

test('a spreadsheet with photos and codes imports into another home', async ({ page }) => {
  await addItem(page, { name: '=Safe', where: 'Study', code: '007', photo: 'teal' });
  await open(page, 'export');
  await page.getByRole('switch', { name: /^Include photos/ }).click();
  await page.getByRole('switch', { name: 'Include codes' }).click();
  await button(page, 'Make spreadsheet').click();
  await enterPin(page);
  const file = await catchDownload(page, () => button(page, /^Save/).click());
  expect(Object.keys(unzipSync(file.buffer))).toEqual([
    expect.stringMatching(/^Home Guide .*\.xlsx$/),
    'photos/Safe 1.jpg',
  ]);

  await page.goto('/?store=other#/import');
  await pickFiles(button(page, 'Open a file'), file);
  await expect(text(page, '1 code, which will be kept locked')).toBeVisible();
  await button(page, 'Bring it in').click();
  await choosePin(page);
  await button(page, 'See my home').click();
  await button(page, 'No room, 1 item').click();
  await button(page, /^=Safe/).click();
  await expect(page.locator('img').filter({ visible: true }).first()).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('a file that is no list gets a plain refusal', async ({ page }) => {
  await open(page, 'import');
  await pickFiles(button(page, 'Open a file'), textFile('list.csv', 'Item,Room\n"Pipe,Shed\n'));
  await expect(text(page, /^Row 2 has a quote mark/)).toBeVisible();
});
