import type { Page } from '@playwright/test';
import { kitchenPlan, syntheticScan } from '../src/core/scan/syntheticScan';
import { pickFiles, textFile } from './support/files';
import { addItem, button, goHome, heading, open, text } from './support/home';
import { chooseItem, openScan, picture, scanFile, tapPicture } from './support/rooms';
import { expect, test } from './support/test';

const elsewhere = { turn: 2, x: 3, y: -1.3, z: -4 };
const square = {
  corners: [
    [0, 0],
    [4, 0],
    [4, 4],
    [0, 4],
  ],
} as const;

async function openNewerScan(page: Page, plan: Parameters<typeof syntheticScan>[0]) {
  await button(page, 'Open a newer scan').click();
  await pickFiles(button(page, 'Choose file'), scanFile(syntheticScan(plan, elsewhere)));
  await button(page, 'Save').click();
}

test('the model turns and zooms by mouse, fingers, keys and buttons', async ({ page, context }) => {
  await openScan(page, 'Kitchen', syntheticScan(kitchenPlan));
  await expect(text(page, /^Fridge$/)).toBeVisible();
  const floor = picture(page).locator('xpath=..').locator('path').first();
  const start = (await floor.getAttribute('d'))!;
  const { x, y } = (await picture(page).boundingBox())!;
  const touchscreen = await context.newCDPSession(page);
  const swipe = async (...steps: number[][]) => {
    for (const [index, fingers] of steps.entries()) {
      await touchscreen.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map((across, id) => ({ id, x: x + across, y: y + 150 })),
      });
    }
    await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
  const ways = [
    async () => {
      await picture(page).hover();
      await page.mouse.down();
      await page.mouse.move(x + 40, y + 40, { steps: 3 });
      await page.mouse.up();
    },
    () =>
      picture(page)
        .hover()
        .then(() => page.mouse.wheel(0, -100)),
    () => swipe([100], [140], [180]),
    () => swipe([160, 200], [140, 220], [110, 250], [80, 280]),
    () => picture(page).press('ArrowLeft'),
    () => picture(page).press('+'),
    ...['Turn left', 'Tilt up', 'Zoom in', 'Top view'].map(
      (name) => () => button(page, name).click(),
    ),
  ];
  for (const move of ways) {
    await move();
    await expect(floor).not.toHaveAttribute('d', start);
    await button(page, 'Reset').press('Enter');
    await expect(floor).toHaveAttribute('d', start);
  }
});

test('a pin on a scan is described, reachable behind a wall, and kept by a rescan', async ({
  page,
}) => {
  await addItem(page, { name: 'Stopcock' });
  await openScan(page, 'Kitchen', syntheticScan(kitchenPlan));
  await button(page, 'Place a pin').click();
  await button(page, 'Place it with buttons').click();
  await button(page, /^On the window, .* the sink$/).click();
  for (let step = 0; step < 6; step++) await button(page, 'Move pin down').click();
  await chooseItem(page, 'Stopcock');
  await button(page, 'Done').click();
  const pin = button(page, 'Pin 1, Stopcock, Halfway up the wall, under the window');
  await expect(pin).toBeVisible();

  await openNewerScan(page, kitchenPlan);
  await expect(text(page, 'Your pin was kept')).toBeVisible();
  for (let step = 0; step < 6; step++) await button(page, 'Turn left').click();
  await pin.click();
  await button(page, 'Show pin').click();
  await expect(text(page, /^Halfway up the wall, under the window$/)).toBeVisible();
});

test('after a rescan of a bare square room, a pin waits to be placed again', async ({ page }) => {
  await addItem(page, { name: 'Floor safe' });
  await openScan(page, 'Spare room', syntheticScan(square));
  await button(page, 'Place a pin').click();
  await expect(heading(page, 'Place a pin')).toBeVisible();
  await tapPicture(page, 0.5, 0.7);
  await chooseItem(page, 'Floor safe');
  await button(page, 'Done').click();

  await openNewerScan(page, square);
  const oldScan = page.getByRole('radio', { name: 'Old scan, 1 pin' });
  await expect(oldScan).toBeVisible();
  await button(page, 'Place pin 1 again').first().click();
  await button(page, 'Save').click();
  await expect(text(page, 'Tap the spot for this pin first')).toBeVisible();
  await tapPicture(page, 0.5, 0.7);
  await button(page, 'Save').click();
  await expect(button(page, 'Pin 1, Floor safe, On the floor')).toBeVisible();
  await expect(oldScan).toBeHidden();
});

test('a bad scan file gets a plain message and changes nothing', async ({ page }) => {
  const whole = JSON.stringify(syntheticScan(kitchenPlan));
  await open(page, 'open-scan');
  for (const [contents, message] of [
    [whole.slice(0, 500), 'cut off'],
    ['{"name":"package"}', 'not a room scan'],
    [whole.replace('2.45', '1e999'), 'make no sense'],
    ['{"walls":[]}', 'has no walls'],
  ] as const) {
    await pickFiles(button(page, 'Choose file'), textFile('room.json', contents));
    await expect(text(page, message)).toBeVisible();
  }
  await goHome(page);
  await expect(text(page, 'Nothing saved yet')).toBeVisible();
});
