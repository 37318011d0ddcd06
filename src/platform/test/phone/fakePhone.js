// The real phone device over fake libraries. Import this before anything in platform/phone.
const { readdirSync, statSync } = require('node:fs');
const { join } = require('node:path');
const { system, pictures, roomScan, iCloud, folder } = require('./nativePackage');
const { imagePicker, documentPicker, shareSheet, biometrics } = require('./prompts');
const { blobUtil, nativeFiles, opSqlite, keychain } = require('./storage');
const store = require('./store');
const { world, resetWorld, isAndroid, coded } = require('./world');

const byDefault = (value) => ({ __esModule: true, default: value });

const fakes = {
  '@op-engineering/op-sqlite': opSqlite,
  '@react-native-documents/picker': documentPicker,
  '@sbaiahmed1/react-native-biometrics': biometrics,
  'react-native-blob-util': byDefault({ fs: blobUtil }),
  'react-native-iap': store,
  'react-native-image-picker': imagePicker,
  'react-native-keychain': keychain,
  'react-native-localize': { getLocales: () => [{ languageTag: 'en-GB' }], getCountry: () => 'GB' },
  'react-native-quick-base64': {
    fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
    toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
  },
  'react-native-share': byDefault(shareSheet),
  'home-guide-native/src/NativeFiles': byDefault(nativeFiles),
  'home-guide-native/src/NativePictures': byDefault(pictures),
  'home-guide-native/src/NativeSystem': byDefault(system),
  'home-guide-native/src/NativeCloudIOS': byDefault(isAndroid ? null : iCloud),
  'home-guide-native/src/NativeRoomScanIOS': byDefault(isAndroid ? null : roomScan),
  'home-guide-native/src/NativeFolderAndroid': byDefault(isAndroid ? folder : null),
};
for (const [name, fake] of Object.entries(fakes)) jest.doMock(name, () => fake);

const { phoneDevice, eraseLeftovers } = require('../../phone/device');

/** A new phone, with nothing on it. */
function fakePhone() {
  resetWorld();
  return phoneDevice();
}

/** Every file below a folder. */
function filesOn(root = world.root) {
  return readdirSync(root, { recursive: true }).filter((path) =>
    statSync(join(root, path)).isFile(),
  );
}

module.exports = {
  fakePhone,
  phoneDevice,
  eraseLeftovers,
  filesOn,
  world,
  store,
  isAndroid,
  coded,
};
