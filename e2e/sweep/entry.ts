// The app for the sweep. Flags in the address choose its home, its language and its troubles.
import { fillSampleHome } from '../../demo/sampleHome';
import { startFilled } from '../../demo/startFilled';
import { ok, refuse } from '../../src/core/outcome';
import { browserDevice } from '../../src/platform/browser/device';
import { showNotice } from '../../src/screens/browser/page.web';
import { stackRoutes, tabRoutes } from '../../src/screens/routes';
import { en } from '../../src/strings/en';
import { addLongestTexts } from './longestTexts';
import { makePseudoLocale } from './pseudoLocale';

const flags = new URLSearchParams(location.search);
window.routeNames = Object.keys({ ...tabRoutes, ...stackRoutes });

if (flags.has('pseudo')) makePseudoLocale(en);

// What only a phone has, so that its screens can be seen too.
browserDevice.scanner = { scan: async () => refuse('lostTracking') };
browserDevice.tipStore = {
  products: async (ids) => ok(ids.map((id, index) => ({ id, price: `$${index + 1}.99` }))),
  buy: async () => 'pending',
  finishPending: async () => [],
};
browserDevice.photos.pick = ((pick) => async (source, limit) =>
  source === 'camera' ? refuse('cameraDenied') : pick(source, limit))(browserDevice.photos.pick);

// No test can work the system's folder picker, so it answers with a folder in private storage.
window.showDirectoryPicker = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('My Drive', { create: true });

if (flags.has('crashes')) {
  browserDevice.documents.pick = () => Promise.reject(new Error('A planned crash'));
}
if (flags.has('unopenable')) browserDevice.openDatabase = () => Promise.reject(new Error());

const notice = flags.get('notice');
if (notice)
  showNotice({ languageTag: 'en', notice, onTakeOver: notice === 'otherTab' && (() => {}) });
else {
  void startFilled(async (store) => {
    if (flags.has('empty')) return;
    await fillSampleHome(store);
    await addLongestTexts(store);
  });
}
