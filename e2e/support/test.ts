// Import `test` from here: it serves the app, and fails on a console error or an outside request.
import { test as base, expect, type BrowserContext } from '@playwright/test';
import { serve, type Server } from '../../cli/serve';
import { builtApp } from './build';

export { expect };

/** Collects what no test may cause. `origin` is the only place that requests may go. */
export function watchForFaults(context: BrowserContext, origin: string): string[] {
  const faults: string[] = [];
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    faults.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) faults.push(`Request to ${url}`);
  });
  return faults;
}

export const test = base.extend<{ faults: string[] }, { server: Server }>({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await serve(builtApp, 0);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.address),
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults = watchForFaults(context, new URL(baseURL!).origin);
      await provide(faults);
      expect(faults, 'console errors and requests to other origins').toEqual([]);
    },
    { auto: true },
  ],
});
