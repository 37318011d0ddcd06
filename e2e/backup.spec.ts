import type { Page } from '@playwright/test';
import { catchDownload, pickFiles, textFile } from './support/files';
import { exportGuide } from './support/guide';
import {
  addItem,
  button,
  copyRecoveryWords,
  enterPin,
  field,
  goHome,
  heading,
  open,
  pin,
  text,
} from './support/home';
import { pdfText } from './support/pdf';
import { expect, test } from './support/test';

// No test can work the system's folder picker, so it answers with a real folder in private storage.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    const showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('My Drive', { create: true });
    Object.assign(window, { showDirectoryPicker });
  }),
);

const stopcock = { name: 'Stopcock', where: 'Under the sink', code: '4471', photo: 'teal' };

async function turnBackupOn(page: Page) {
  await open(page, 'backup');
  await page.getByRole('switch', { name: /^Back up automatically/ }).click();
  await enterPin(page);
  const words = await copyRecoveryWords(page);
  await button(page, 'Choose a folder').click();
  await expect(text(page, 'Everything is backed up.')).toBeVisible();
  await expect(text(page, 'To the folder “My Drive”')).toBeVisible();
  return words;
}

async function choosePinOnly(page: Page) {
  await field(page, 'New PIN').fill(pin);
  await field(page, 'Type it again').fill(pin);
  await button(page, 'Save PIN').click();
}

async function typeWords(page: Page, words: string[]) {
  await field(page, 'Recovery words').fill(words.join(' '));
  await button(page, 'Use these words').click();
}

async function expectStopcockBack(page: Page) {
  await button(page, /^No room/).click();
  await button(page, /^Stopcock/).click();
  await expect(page.locator('img[src^="blob:"]').last()).not.toHaveJSProperty('naturalWidth', 0);
  await button(page, 'Show code').click();
  await enterPin(page);
  await expect(text(page, '4471')).toBeVisible();
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('11. Offline use: create, search and export succeed, and backup shows a failure', async ({
    page,
    context,
  }) => {
    await addItem(page, stopcock);
    await turnBackupOn(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);

    await addItem(page, { name: 'Fuse box', where: 'Hall closet' });
    await open(page, 'search');
    await field(page, 'Search your home').fill('power');
    await expect(button(page, /^Fuse box/)).toBeVisible();
    expect(await pdfText(await exportGuide(page))).toContain('Fuse box');

    await goHome(page);
    await button(page, 'Backup is not working. See why').click();
    await expect(text(page, 'Backup failed. There is no internet connection.')).toBeVisible();
    await context.setOffline(false);
    await button(page, 'Back up now').click();
    await expect(text(page, 'Everything is backed up.')).toBeVisible();
  });
});

test('a backup file restores into a fresh profile, and its code is revealed', async ({
  page,
  browser,
  baseURL,
}) => {
  await addItem(page, stopcock);
  await open(page, 'backup/file');
  await button(page, 'Make the file').click();
  await enterPin(page);
  const words = await copyRecoveryWords(page);
  const file = await catchDownload(page, () => button(page, 'Save file').click());
  expect(file.name).toMatch(/^Home Guide backup \d{4}-\d\d-\d\d\.zip$/);

  const profile = await browser.newContext({ baseURL });
  const fresh = await profile.newPage();
  await fresh.goto('/');
  await button(fresh, 'Restore a backup').click();
  await pickFiles(button(fresh, 'Open a backup file'), textFile('notes.zip', 'Not a zip'));
  await expect(text(fresh, 'That is not a Home Guide backup.')).toBeVisible();
  await pickFiles(button(fresh, 'Open a backup file'), file);
  await choosePinOnly(fresh);
  await typeWords(fresh, words.with(4, 'zzz'));
  await expect(text(fresh, 'Word 5, “zzz”')).toBeVisible();
  await typeWords(fresh, words);
  await expect(text(fresh, '1 item, 0 rooms, 1 picture')).toBeVisible();
  await button(fresh, 'Restore').click();
  await expectStopcockBack(fresh);
  await profile.close();
});

test("another device's folder backup replaces a home, and undo brings it back", async ({
  page,
}) => {
  await addItem(page, stopcock);
  const words = await turnBackupOn(page);

  await page.goto('/?store=other');
  await addItem(page, { name: 'Spare key' });
  await open(page, 'restore');
  await button(page, 'Choose the backup folder').click();
  await button(page, /Opens with its recovery words$/).click();
  await choosePinOnly(page);
  await typeWords(page, words);
  await expect(text(page, 'It will replace the home on this device')).toBeVisible();
  await button(page, 'Restore').click();
  await expectStopcockBack(page);

  await open(page, 'restore');
  await button(page, /^The home from before/).click();
  await button(page, 'Bring it back').click();
  await enterPin(page);
  await button(page, /^No room/).click();
  await expect(heading(page, 'No room')).toBeVisible();
  await expect(button(page, /^Spare key/)).toBeVisible();
  await expect(button(page, /^Stopcock/)).toBeHidden();
});
