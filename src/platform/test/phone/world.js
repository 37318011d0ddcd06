// The state behind the fake libraries. Each fake follows its library's installed source.
const { mkdirSync, mkdtempSync } = require('node:fs');
const { join } = require('node:path');
const { Platform } = require('react-native');

const isAndroid = Platform.OS === 'android';

const world = {};

function resetWorld() {
  // A space and a percent sign, which a careless file address would break on.
  const root = mkdtempSync(join(globalThis.scratchFolder, 'phone 100%-'));
  const [documents, cache, temporary] = ['documents', 'cache', 'tmp'].map((name) => {
    mkdirSync(join(root, name));
    return join(root, name);
  });
  return Object.assign(world, {
    root,
    documents,
    cache,
    temporary,
    freeSpace: 1e10,
    failsWrites: false,
    database: null,
    cameraAllowed: true,
    /** What the person does in the next picker, prompt or sheet. Null is a cancel. */
    answer: null,
    received: [],
    keychain: new Map(),
    keychainMisses: 0,
    keystoreKey: 1,
    hasScreenLock: true,
    hasStore: true,
    iCloud: { files: new Map(), fails: null },
    folder: { isGranted: true, rowsListed: 0, released: [] },
    store: { isConnected: false, visits: 0, unfinished: [], consumed: [], fails: null },
  });
}

const coded = (code) => Object.assign(new Error(code), { code });

module.exports = { world, resetWorld, isAndroid, coded };
