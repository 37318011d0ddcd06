import { pressMakeGuide } from './support/guide';
import {
  addItem,
  button,
  choosePin,
  copyRecoveryWords,
  enterPin,
  field,
  heading,
  open,
  pin,
  sheet,
  text,
} from './support/home';
import { expect, test } from './support/test';

/** Every stored file, the database among them, and the browser's other stores, as one text. */
function everythingStored(page) {
  return page.evaluate(async () => {
    const parts = [JSON.stringify([localStorage, sessionStorage, history.state, location.href])];
    const read = async (folder) => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await read(entry);
        else parts.push(await (await entry.getFile()).text());
      }
    };
    // A file that is being written cannot be read, so look again until all of them can.
    const readAll = async () => read(await navigator.storage.getDirectory()).catch(readAll);
    await readAll();
    return parts.join('\n');
  });
}

test('acceptance check 5: code reveal', async ({ page, context }) => {
  await addItem(page, { name: 'Alarm', code: '4471' });
  await button(page, 'Show code').click();
  await button(page, 'Cancel').click();
  await expect(text(page, '••••••')).toBeVisible();
  expect(await page.content()).not.toMatch(/>4471</);

  await button(page, 'Show code').click();
  await enterPin(page, '0000');
  await expect(text(page, 'That PIN is not right')).toBeVisible();
  await enterPin(page);
  await expect(text(page, '4471')).toBeVisible();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy code').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('4471');

  await button(page, 'Edit').click();
  await button(page, 'Show code').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Show code')).toBeFocused();
  await button(page, 'Back').click();
  await expect(text(page, '••••••')).toBeVisible();
  expect(await page.content()).not.toMatch(/>4471</);
});

test('no code is stored in plain text: not saved, in a draft, or moved from a note', async ({
  page,
}) => {
  await open(page, 'add');
  await field(page, 'Name').fill('Router');
  await field(page, 'Note').fill('Password: maple!Otter42. Reset is on the back');
  await expect.poll(() => everythingStored(page)).toContain('Reset is on the back');
  await button(page, 'Save').click();
  await button(page, 'Move it to the code field').click();
  await choosePin(page);
  await expect(text(page, 'Password. Reset is on the back')).toBeVisible();

  await open(page, 'add');
  await field(page, 'Code').fill('heron-Quartz-77');
  await field(page, 'Name').fill('Unfinished safe');
  await expect.poll(() => everythingStored(page)).toContain('Unfinished safe');
  expect(await everythingStored(page)).not.toMatch(/maple!|heron-/);

  await page.reload();
  await button(page, 'Show code').click();
  await enterPin(page);
  await expect(field(page, 'Code')).toHaveValue('heron-Quartz-77');
});

test('a forgotten PIN is reset with the words, and without them old codes wait', async ({
  page,
}) => {
  const newPin = async (digits) => {
    await field(page, 'New PIN').fill(digits);
    await field(page, 'Type it again').fill(digits);
    await button(page, 'Save PIN').click();
  };
  await open(page, 'add');
  await field(page, 'Name').fill('Alarm');
  await field(page, 'Code').fill('4471');
  await button(page, 'Save').click();
  await newPin(pin);
  await button(page, 'Show my recovery words').click();
  const words = await copyRecoveryWords(page);
  await expect(heading(page, 'Alarm')).toBeVisible();

  // A reset that is given up half way leaves the old PIN standing.
  await button(page, 'Show code').click();
  await button(page, 'I forgot my PIN').click();
  await field(page, 'Recovery words').fill(words.join(' '));
  await button(page, 'Use these words').click();
  await expect(heading(page, 'Choose a PIN')).toBeVisible();
  await button(page, 'Cancel').click();

  await button(page, 'Show code').click();
  await button(page, 'I forgot my PIN').click();
  await field(page, 'Recovery words').fill(words.with(3, 'nonsense').join(' '));
  await button(page, 'Use these words').click();
  await expect(sheet(page).getByText('Word 4, “nonsense”')).toBeVisible();
  await field(page, 'Recovery words').fill(words.join('\n').toUpperCase());
  await button(page, 'Use these words').click();
  await newPin('1357');
  await button(page, 'Hide code').click();

  await button(page, 'Show code').click();
  await button(page, 'I forgot my PIN').click();
  await button(page, 'I don’t have the words').click();
  await button(page, 'Set my old codes aside').click();
  await choosePin(page);
  await button(page, 'Type the earlier words').click();
  await field(page, 'Recovery words').fill(words.join(' '));
  await button(page, 'Use these words').click();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Show code').click();
  await enterPin(page);
  await expect(text(page, '4471')).toBeVisible();
});

test('a guide with codes needs the PIN again after the app is left', async ({ page }) => {
  await addItem(page, { name: 'Alarm', code: '4471', codeInGuide: true });
  await open(page, 'guide');
  await page.getByRole('switch', { name: /^Include codes/ }).click();
  await pressMakeGuide(page);
  await enterPin(page);
  await expect(button(page, 'Save file')).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(button(page, 'Save file')).toBeHidden();
  await button(page, 'Show it again').click();
  await enterPin(page);
  await expect(button(page, 'Save file')).toBeVisible();
});
