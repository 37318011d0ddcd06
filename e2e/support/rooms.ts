import type { Page } from '@playwright/test';
import type { ScanFile } from '../../src/core/scan/readScan';
import { photoFile, pickFiles, textFile } from './files';
import { button, field, heading, open, sheet, text } from './home';
import { expect } from './test';

/** Adds a room, with a photo of each colour, and ends on its detail. */
export async function addRoom(page: Page, name: string, photos: string[] = []) {
  await open(page, 'add-room');
  await field(page, 'Room name').fill(name);
  if (photos.length > 0) {
    await page.getByRole('radio', { name: /^Photo room/ }).click();
    await pickFiles(
      button(page, 'Choose photo'),
      photos.map((colour) => photoFile(colour)),
    );
    await expect(button(page, `Remove photo ${photos.length}`)).toBeVisible();
  }
  await button(page, 'Save').click();
  await expect(heading(page, name)).toBeVisible();
}

export const scanFile = (scan: ScanFile) => textFile('room.json', JSON.stringify(scan));

/** Makes a 3D room from a scan or the path of one, and ends on its detail. */
export async function openScan(page: Page, name: string, scan: ScanFile | string) {
  await open(page, 'open-scan');
  await pickFiles(button(page, 'Choose file'), typeof scan === 'string' ? scan : scanFile(scan));
  await field(page, 'Room name').fill(name);
  await button(page, 'Save').click();
  await expect(picture(page)).toBeVisible();
}

/** The photo or model on show. */
export const picture = (page: Page) => page.getByRole('img', { name: /^(Photo \d+|3D model) of / });

/** Taps the picture at shares of its width and height. */
export async function tapPicture(page: Page, x: number, y: number) {
  const { width, height } = (await picture(page).boundingBox())!;
  await picture(page).tap({ position: { x: x * width, y: y * height } });
}

/** In the Pin placer, gives the chosen spot to an item that the home has. */
export async function chooseItem(page: Page, name: string) {
  await button(page, 'Choose item').click();
  await sheet(page).getByRole('button', { name }).click();
  await expect(text(page, `now marks ${name}`)).toBeVisible();
}
