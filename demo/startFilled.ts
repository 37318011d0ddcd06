import { HomeStore } from '../src/core/home/store';
import { browserDevice } from '../src/platform/browser/device';

/** Starts the real app, first filling its home if that is empty. */
export async function startFilled(fill: (store: HomeStore) => Promise<void>): Promise<void> {
  const opened = await HomeStore.open(browserDevice);
  if (opened.ok && opened.value.home.items.size + opened.value.home.deleted.size === 0) {
    await fill(opened.value);
  }
  await import('../index.web');
}
