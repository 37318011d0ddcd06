import type { CDPSession, Page } from '@playwright/test';
import type { test as appTest } from './test';

/** Tests normally run in a private window, which stores in memory. These use a real profile. */
export function onDisk(test: typeof appTest) {
  return test.extend({
    context: async ({ playwright, launchOptions }, provide, testInfo) => {
      const profile = testInfo.outputPath('profile');
      const context = await playwright.chromium.launchPersistentContext(profile, launchOptions);
      await provide(context);
      await context.close();
    },
  });
}

const sessions = new WeakMap<Page, CDPSession>();

/** Sets how many bytes the browser lets the app store in all. Use it in an `onDisk` test. */
export async function limitStorage(page: Page, bytes: number) {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: bytes });
}
