// Our own native package, as its specs describe it. Its Swift and Kotlin cannot run in a test.
const fs = require('node:fs');
const { basename, dirname, join } = require('node:path');
const { photoFromBytes } = require('../../node/photos');
const { nodeTypesetter } = require('../../node/typesetter');
const { world, coded } = require('./world');

const base64 = (bytes) => Buffer.from(bytes).toString('base64');

function orReject(value) {
  if (!value) throw coded('notAPicture');
  return value;
}

const system = {
  installId: async () => crypto.randomUUID(),
  isOnline: async () => world.answer !== 'offline',
  hasStore: async () => world.hasStore,
  askForCamera: async () => world.cameraAllowed,
  async copyPrivately(...copy) {
    if (world.failsWrites) throw coded('failed');
    world.received.push(copy);
  },
  async printPdf(path) {
    if (!fs.readFileSync(path, 'utf8').startsWith('%PDF')) throw coded('failed');
    return Boolean(world.answer);
  },
};

const pictures = {
  measurePhoto: async (path) => orReject(await photoFromBytes(fs.readFileSync(path)).measure()),
  encodePhoto: async (path, longSides) =>
    orReject(await photoFromBytes(fs.readFileSync(path)).encode(longSides)).map(
      ({ bytes, ...size }) => ({ ...size, base64: base64(bytes) }),
    ),
  drawParagraph: async (text, fontSize, bold, width) =>
    (await nodeTypesetter.drawParagraph({ text, fontSize, bold, width })).map(
      ({ png, ...line }) => ({ ...line, base64: base64(png) }),
    ),
};

const roomScan = {
  isSupported: () => true,
  async scan(modelPath) {
    if (/^\d/.test(basename(modelPath))) throw coded('failed');
    fs.mkdirSync(dirname(modelPath), { recursive: true });
    fs.writeFileSync(modelPath, 'usdz');
    if (!world.answer?.walls) throw coded(world.answer ?? 'cancelled');
    return JSON.stringify(world.answer);
  },
};

function container(name) {
  const { files, fails } = world.iCloud;
  if (fails) throw coded(fails);
  if (name !== undefined && !files.has(name)) throw coded('missing');
  return files;
}

function atMost(bytes, maxBytes) {
  if (bytes.length > maxBytes) throw coded('tooLarge');
  return base64(bytes);
}

const iCloud = {
  isAvailable: async () => void container(),
  upload: async (name, data) => void container().set(name, Buffer.from(data, 'base64')),
  listBackups: async (folder) =>
    [...container().keys()].filter((name) => !folder || name.startsWith(`${folder}/`)),
  download: async (name, maxBytes) => atMost(container(name).get(name), maxBytes),
  status: async () => container() && (world.answer ?? 'stored'),
  remove: async (name) => void container(name).delete(name),
};

/** Addresses are paths on the disk. */
function granted(uri) {
  if (!world.folder.isGranted) throw coded('folderRevoked');
  if (!fs.existsSync(uri)) throw coded('missing');
  return uri;
}

const entryAt = (uri) => ({ uri, name: basename(uri), isFolder: fs.statSync(uri).isDirectory() });

/** A provider never replaces a document: it numbers the new one. */
const freeName = (path) => (fs.existsSync(path) ? `${path} (1)` : path);

const folder = {
  open: async (uri) => entryAt(granted(uri)),
  async children(uri) {
    const names = fs.readdirSync(granted(uri));
    world.folder.rowsListed += names.length;
    return names.map((name) => entryAt(join(uri, name)));
  },
  async create(parent, name, isFolder) {
    const uri = freeName(join(granted(parent), name));
    if (isFolder) fs.mkdirSync(uri);
    else fs.writeFileSync(uri, '');
    return uri;
  },
  async write(uri, data) {
    const bytes = Buffer.from(data, 'base64');
    fs.writeFileSync(granted(uri), bytes.subarray(0, world.freeSpace));
    if (bytes.length > world.freeSpace) throw coded('noSpace');
  },
  read: async (uri, maxBytes) => atMost(fs.readFileSync(granted(uri)), maxBytes),
  async rename(uri, name) {
    const renamed = freeName(join(dirname(granted(uri)), name));
    fs.renameSync(uri, renamed);
    return renamed;
  },
  remove: async (uri) => fs.rmSync(granted(uri)),
};

module.exports = { system, pictures, roomScan, iCloud, folder };
