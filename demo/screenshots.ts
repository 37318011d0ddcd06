// `npm run screenshots`: draws the README's picture from the sample home.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { chromium, type Page } from '@playwright/test';
import { serve } from '../cli/serve';
import { findChromium } from '../scripts/findChromium.mjs';
import { buildWithEntry } from './buildWithEntry';

const phone = { width: 390, height: 760 };
const sharpness = 1.25;
const gap = 20;

const tap = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

const shots: { at: string; shows: string; steps?(page: Page): Promise<unknown> }[] = [
  { at: '', shows: 'Quick finds' },
  {
    at: 'search',
    shows: 'Breaker box',
    steps: (page) => page.getByRole('textbox').fill('the power is out'),
  },
  { at: 'item/water-shutoff', shows: 'Where it is' },
  { at: 'room/kitchen', shows: 'Fridge' },
  {
    at: 'guide',
    shows: 'Ready:',
    async steps(page) {
      await tap(page, 'Make the guide');
      await page.getByRole('heading', { name: 'Before you share' }).waitFor();
      await tap(page, 'Make the guide');
    },
  },
];

async function main(): Promise<void> {
  const server = await serve(await buildWithEntry(join(__dirname, 'main.ts'), 'demo'), 0);
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: phone,
    deviceScaleFactor: sharpness,
    locale: 'en-US',
  });
  const [width, height] = [phone.width * sharpness, phone.height * sharpness];
  const canvas = createCanvas(shots.length * (width + gap) - gap, height);
  const context = canvas.getContext('2d');

  for (const [index, { at, shows, steps }] of shots.entries()) {
    await page.goto(`${server.address}?shot=${index}#/${at}`);
    await steps?.(page);
    await page.getByText(shows).filter({ visible: true }).first().waitFor();
    // Photos and the guide's page are drawn a moment after their text.
    await page.waitForTimeout(2500);
    const left = index * (width + gap);
    context.save();
    context.beginPath();
    context.roundRect(left, 0, width, height, 28);
    context.clip();
    context.drawImage(await loadImage(await page.screenshot()), left, 0);
    context.strokeStyle = '#857358';
    context.lineWidth = 4;
    context.stroke();
    context.restore();
  }
  await writeFile(join(__dirname, '../docs/screenshots.png'), await canvas.encode('png'));
  await browser.close();
  await server.stop();
}

void main();
