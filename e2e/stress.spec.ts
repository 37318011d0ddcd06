// The real screens, cut off by a reload or a full disk at the worst moment.
import { catchDownload, photoFile, pickFiles, textFile } from './support/files';
import {
  addItem,
  button,
  copyRecoveryWords,
  enterPin,
  field,
  goHome,
  heading,
  open,
  text,
} from './support/home';
import { limitStorage, onDisk } from './support/storage';
import { expect, test } from './support/test';

/** Reloads the page a moment after it next sends the database a commit that matches. */
function reloadDuringCommit(page, sql: string, milliseconds: number) {
  const armed = page.evaluate(
    ([wanted, delay]) => {
      const send = Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (message, ...rest) {
        send.call(this, message, ...rest);
        if (!JSON.stringify(message).includes(wanted)) return;
        // Blocks the page, so that it never hears how the commit ended.
        for (const end = performance.now() + delay; performance.now() < end;);
        location.reload();
      };
    },
    [sql, milliseconds],
  );
  return { armed, reloaded: page.waitForEvent('load') };
}

async function interrupted(page, milliseconds: number, control) {
  const { armed, reloaded } = reloadDuringCommit(page, 'INSERT INTO items', milliseconds);
  await armed;
  await control.click({ noWaitAfter: true });
  await reloaded;
  await page.goto(`/${new URL(page.url()).search}`);
  await expect(heading(page, 'My home')).toBeVisible();
}

const list = (count: number) =>
  textFile(
    'list.csv',
    `Item,Room\n${Array.from({ length: count }, (_, n) => `Box ${n},Attic\n`).join('')}`,
  );

test('a reload in the middle of a save leaves the item or its draft', async ({ page }) => {
  for (const milliseconds of [0, 30]) {
    await page.goto(`/?store=${milliseconds}#/add`);
    await field(page, 'Name').fill('Ladder');
    await pickFiles(button(page, 'Choose photo'), photoFile('teal'));
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await interrupted(page, milliseconds, button(page, 'Save'));
    await expect(
      button(page, 'No room, 1 item').or(button(page, /^Not saved yet: Ladder/)),
    ).toHaveCount(1);
  }
});

test('a reload in the middle of an import leaves all of it or none', async ({ page }) => {
  for (const milliseconds of [0, 60]) {
    await page.goto(`/?store=${milliseconds}#/import`);
    await pickFiles(button(page, 'Open a file'), list(2000));
    await interrupted(page, milliseconds, button(page, 'Bring it in'));
    await expect(
      button(page, 'Attic, 2,000 items').or(text(page, 'Nothing saved yet')),
    ).toBeVisible();
  }
});

test('a reload in the middle of a restore leaves the old home or the new', async ({ page }) => {
  await addItem(page, { name: 'Stopcock', room: 'Cellar', photo: 'teal', code: '4471' });
  await open(page, 'backup/file');
  await button(page, 'Make the file').click();
  await enterPin(page);
  await copyRecoveryWords(page);
  const backup = await catchDownload(page, () => button(page, 'Save file').click());
  await addItem(page, { name: 'Ladder', room: 'Cellar' });

  await open(page, 'restore');
  await pickFiles(button(page, /^Open a backup file/), backup);
  await enterPin(page);
  await interrupted(page, 0, button(page, 'Restore'));
  await button(page, /^Cellar, (1 item|2 items)$/).click();
  await button(page, /^Stopcock/).click();
  await expect(button(page, /^Photo 1 of/).locator('img')).toHaveJSProperty('complete', true);
  await button(page, 'Show code').click();
  await enterPin(page);
  await expect(text(page, '4471')).toBeVisible();
});

onDisk(test)(
  'full storage is explained, loses nothing, and works again once freed',
  async ({ page }) => {
    await addItem(page, { name: 'Stopcock' });
    await open(page, 'add');
    await field(page, 'Name').fill('Ladder');
    await limitStorage(page, 1);
    await pickFiles(button(page, 'Choose photo'), photoFile('teal'));
    await expect(text(page, 'Not enough space to save this photo.')).toBeVisible();
    await expect(field(page, 'Name')).toHaveValue('Ladder');

    await limitStorage(page, 1e9);
    await pickFiles(button(page, 'Choose photo'), photoFile('teal'));
    await button(page, 'Save').click();
    await expect(button(page, /^Photo 1 of Ladder/)).toBeVisible();
    await page.reload();
    await goHome(page);
    await expect(button(page, 'No room, 2 items')).toBeVisible();
  },
);
