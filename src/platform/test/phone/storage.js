// blob-util, op-sqlite, the keychain and our own file calls, on real files and real SQLite.
const fs = require('node:fs');
const { dirname, join } = require('node:path');
const { fileURLToPath } = require('node:url');
const { openMemoryDatabase } = require('../../node/database');
const { world, isAndroid, coded } = require('./world');

const fonts = join(__dirname, '../../../../assets/fonts');

function write(path, base64, flag) {
  fs.mkdirSync(dirname(path), { recursive: true });
  const bytes = Buffer.from(base64, 'base64');
  const fails = world.failsWrites || bytes.length > world.freeSpace;
  fs.writeFileSync(path, fails ? bytes.subarray(0, 1) : bytes, { flag });
  // There is no code for a full disk.
  if (fails) throw coded('EUNSPECIFIED');
}

const blobUtil = {
  dirs: {
    get DocumentDir() {
      return world.documents;
    },
    get CacheDir() {
      return world.cache;
    },
    MainBundleDir: isAndroid ? '/data/user/0/app.homeguide' : fonts,
  },
  asset: (path) => `bundle-assets://${path}`,
  readFile: async (path) =>
    fs.readFileSync(isAndroid ? path.replace('bundle-assets://fonts', fonts) : path, 'base64'),
  writeFile: async (path, base64) => write(path, base64, 'w'),
  appendFile: async (path, base64) => write(path, base64, 'a'),
  exists: async (path) => fs.existsSync(path),
  isDir: async (path) => fs.existsSync(path) && fs.statSync(path).isDirectory(),
  stat: async (path) => fs.statSync(path),
  ls: async (path) => fs.readdirSync(path),
  lstat: async (path) =>
    fs
      .readdirSync(path, { withFileTypes: true })
      .map((entry) => ({ filename: entry.name, type: entry.isFile() ? 'file' : 'directory' })),
  unlink: async (path) => fs.rmSync(path, { recursive: true, force: !isAndroid }),
  mkdir: async (path) => void fs.mkdirSync(path, { recursive: true }),
  cp: async (from, to) => fs.copyFileSync(from, to),
};

const nativeFiles = {
  freeSpace: async () => world.freeSpace,
  async readRange(uri, start, length) {
    const isProvided = uri.startsWith('content://');
    if (isProvided && world.answer.isStream) throw coded('failed');
    const bytes = isProvided ? world.answer.bytes : fs.readFileSync(fileURLToPath(uri));
    return Buffer.from(bytes.subarray(start, start + length)).toString('base64');
  },
  async replaceFile(from, to) {
    fs.accessSync(from);
    fs.mkdirSync(dirname(to), { recursive: true });
    fs.renameSync(from, to);
  },
};

const database = () => (world.database ??= openMemoryDatabase());

const opSqlite = {
  open: () => ({
    execute: async (sql, parameters) => ({ rows: await (await database()).query(sql, parameters) }),
    async executeBatch(commands) {
      if (commands.length === 0) throw new Error('No SQL commands provided');
      if (world.failsWrites) throw new Error('[op-sqlite] execute: disk I/O error (code 10)');
      await (await database()).transaction(commands);
    },
  }),
};

/** On iOS, synced and local entries are apart. */
const keyOf = ({ service, cloudSync }) =>
  isAndroid ? service : `${service} ${Boolean(cloudSync)}`;

const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  hasGenericPassword: async (options) => world.keychain.has(keyOf(options)),
  async getGenericPassword(options) {
    const entry = world.keychain.get(keyOf(options));
    if (!entry || world.keychainMisses-- > 0) return false;
    if (entry.key !== world.keystoreKey) throw coded('E_CRYPTO_FAILED');
    return entry;
  },
  async setGenericPassword(username, password, options) {
    world.keychain.delete(keyOf(options));
    if (world.failsWrites) return false;
    world.keychain.set(keyOf(options), { username, password, key: world.keystoreKey });
    return { service: options.service };
  },
};

module.exports = { blobUtil, nativeFiles, opSqlite, keychain };
