// The pickers, sheets and prompts that a person answers.
const fs = require('node:fs');
const { join } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { world, isAndroid, coded } = require('./world');

function copyOfPhoto(bytes) {
  const name = `${isAndroid ? 'rn_image_picker_lib_temp_' : ''}${crypto.randomUUID()}.jpg`;
  const path = join(isAndroid ? world.cache : world.temporary, name);
  // A full disk goes unreported: Android leaves a cut-off file, and iOS none.
  if (bytes.length <= world.freeSpace) fs.writeFileSync(path, bytes);
  else if (isAndroid) fs.writeFileSync(path, bytes.subarray(0, world.freeSpace));
  return pathToFileURL(path).href;
}

async function launchPicker({ selectionLimit = 1 }) {
  if (isAndroid && selectionLimit > 100) throw new Error('The app crashed.');
  world.received.push('picker');
  if (!world.answer) return { didCancel: true };
  if (world.answer.errorCode) return world.answer;
  if (isAndroid) world.answer.forEach(copyOfPhoto);
  return { assets: world.answer.map((bytes) => ({ uri: copyOfPhoto(bytes) })) };
}

const imagePicker = { launchCamera: launchPicker, launchImageLibrary: launchPicker };

function answerOrCancel() {
  if (!world.answer) throw coded('OPERATION_CANCELED');
  if (world.answer instanceof Error) throw world.answer;
  return world.answer;
}

const documentPicker = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  async pick() {
    const { name, bytes, size = bytes.length } = answerOrCancel();
    if (isAndroid) return [{ uri: 'content://provider/7', name, size }];
    fs.writeFileSync(join(world.temporary, 'inbox'), bytes);
    return [{ uri: pathToFileURL(join(world.temporary, 'inbox')).href, name, size }];
  },
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    const path = join(world.cache, crypto.randomUUID(), fileName);
    fs.mkdirSync(join(path, '..'));
    fs.writeFileSync(path, world.answer.bytes.subarray(0, world.freeSpace));
    if (world.answer.bytes.length > world.freeSpace)
      return [{ status: 'error', copyError: 'Full' }];
    if (!isAndroid) fs.rmSync(fileURLToPath(uri));
    return [{ status: 'success', localUri: pathToFileURL(path).href }];
  },
  async saveDocuments({ sourceUris: [uri], fileName, copy }) {
    const { error = null } = answerOrCancel();
    world.received.push([fileName, fs.readFileSync(fileURLToPath(uri), 'utf8')]);
    if (!isAndroid && !copy) fs.rmSync(fileURLToPath(uri));
    return [{ error }];
  },
  pickDirectory: async ({ requestLongTermAccess }) => ({
    ...(requestLongTermAccess && { bookmarkStatus: 'success' }),
    ...answerOrCancel(),
  }),
  releaseLongTermAccess: async (uris) => world.folder.released.push(...uris),
};

const shareSheet = {
  async open({ url, failOnCancel = true }) {
    const path = fileURLToPath(url);
    if (isAndroid && !path.startsWith(world.cache)) throw new Error('No file provider has it.');
    world.received.push(path);
    // Android answers as the other app does, and most say "cancelled" whatever they did.
    const success = Boolean(world.answer) && !isAndroid;
    if (!success && failOnCancel) throw new Error('User did not share');
    return { success };
  },
};

const biometrics = {
  isSensorAvailable: async () => ({ available: false, isDeviceSecure: world.hasScreenLock }),
  async authenticateWithOptions({ allowDeviceCredentials }) {
    if (!allowDeviceCredentials || !world.hasScreenLock) throw coded('BIOMETRY_NOT_AVAILABLE');
    if (!world.answer) throw coded(isAndroid ? 'USER_CANCELED' : 'USER_CANCEL');
    return answerOrCancel();
  },
};

module.exports = { imagePicker, documentPicker, shareSheet, biometrics };
