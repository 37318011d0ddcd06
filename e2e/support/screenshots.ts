import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { projectFolder } from './build';

/** For looking at work in progress: saves `.cache/screenshots/NAME-{light,dark,narrow}.png`. */
export async function screenshots(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const save = async (variant: string) => {
    await page.waitForTimeout(200);
    await page.screenshot({
      path: join(projectFolder, `.cache/screenshots/${name}-${variant}.png`),
    });
  };
  await save('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await save('dark');
  await page.emulateMedia({ colorScheme: 'light' });
  // Tall, since the app scrolls inside the page and a full-page picture would show no more.
  await page.setViewportSize({ width: 320, height: 1600 });
  await save('narrow');
  await page.setViewportSize(viewport);
}
