// Small, so that the database starts opening while the screens are still downloading.
import { browserDevice } from './src/platform/browser/device';
import { applyUpdate, keepForOffline, reloadAfterUpdates } from './src/platform/browser/offline';
import { claimHome } from './src/platform/browser/oneTab';
import { stayOnDrop } from './src/platform/browser/photos';
import { findBrowserProblem } from './src/platform/browser/support';

const page = import('./src/screens/browser/page.web');

async function start(): Promise<void> {
  const { languageTag } = browserDevice.locale;
  const problem = await findBrowserProblem();
  if (problem) return (await page).showNotice({ languageTag, notice: problem });

  stayOnDrop();
  reloadAfterUpdates();
  await claimHome(async (onTakeOver) => {
    (await page).showNotice({ languageTag, notice: 'otherTab', onTakeOver });
  });
  await applyUpdate();
  // The app opens it again, and explains a failure then.
  browserDevice.openDatabase().catch(() => undefined);
  (await page).showApp(browserDevice);
  keepForOffline();
}

void start();
