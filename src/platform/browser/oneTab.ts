// The database can be open in one tab only.
import { storeName } from './storeName';

/** A reload waits about this long for its own last page, and should not be told of another tab. */
const patience = 600;

/**
 * Resolves when this tab has the home to itself, which lasts until it closes. If another tab has it,
 * `onWaiting` gets a function that asks that tab to let go.
 */
export function claimHome(onWaiting: (takeOver: () => void) => void): Promise<void> {
  const tabs = new BroadcastChannel(storeName);
  const timer = setTimeout(() => onWaiting(() => tabs.postMessage('letGo')), patience);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(storeName, () => {
        clearTimeout(timer);
        // Reloading is safe at any moment, and leaves this tab waiting in its turn.
        tabs.onmessage = () => location.reload();
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}
