// A service worker keeps a copy of the whole app. A new version downloads behind the one in use,
// and takes over only at a start, so it never interrupts typing.

const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

/** After this long, the old version starts instead. */
const longestUpdate = 3000;

/** The first screen has the connection to itself for this long. */
const headStart = 1000;

/** A page left on the old version could no longer load the rest of its code. */
export function reloadAfterUpdates(): void {
  let current = workers?.controller;
  workers?.addEventListener('controllerchange', () => {
    if (current) location.reload();
    current = workers.controller;
  });
}

/** Switches to a version that is waiting. Call it once this tab has claimed its home. */
export async function applyUpdate(): Promise<void> {
  const waiting = (await workers?.getRegistration())?.waiting;
  if (!waiting) return;
  // Switching reloads every tab, and someone may be typing in one that has another store open.
  const { held = [] } = await navigator.locks.query();
  if (held.length > 1) return;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => setTimeout(resolve, longestUpdate));
}

export function keepForOffline(): void {
  // Where the browser refuses, the app still works while it can be reached.
  setTimeout(() => workers?.register('sw.js').catch(() => undefined), headStart);
}
