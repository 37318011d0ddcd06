import type { Bytes } from '../../core/capabilities/files';
import type { Device } from '../../core/device';
import { refuse } from '../../core/outcome';
import { systemClock } from '../../core/systemClock';
import { openMemoryDatabase } from './database';
import { nodeFiles } from './files';
import { photoFromBytes } from './photos';
import { nodeTypesetter } from './typesetter';

/** A device with nobody at it, for commands, benchmarks and tests. Its files live in `folder`. */
export function nodeDevice(folder: string): Device {
  const secrets = new Map<string, Bytes>();
  const installId = crypto.randomUUID();
  return {
    openDatabase: () => openMemoryDatabase(),
    installId: async () => installId,
    files: nodeFiles(folder),
    photos: {
      pick: async () => refuse('cancelled'),
      fromBytes: async (bytes) => photoFromBytes(bytes),
      onDropped: null,
    },
    documents: { pick: async () => refuse('cancelled') },
    share: { send: null, save: async () => refuse('cancelled'), print: null },
    secrets: {
      read: async (id) => secrets.get(id) ?? null,
      async add(id, secret) {
        if (!secrets.has(id)) secrets.set(id, secret);
      },
    },
    // Whoever runs a command already holds the data that they gave it.
    screenLock: { isSet: async () => true, check: async () => 'passed' },
    clipboard: { copyPrivately: async () => false },
    typesetter: nodeTypesetter,
    cloud: null,
    connection: { isOnline: async () => true },
    scanner: null,
    tipStore: null,
    erasableStorage: null,
    links: { toApp: (path) => `homeguide://${path}`, call: async () => false, openSettings: null },
    locale: { languageTag: 'en-US', country: 'US' },
    clock: systemClock,
  };
}
