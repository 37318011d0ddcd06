// The Node device with a person to play, a clock to move and writes to break.
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import type { Bytes, ExportedFile, PickedFile } from '../../core/capabilities/files';
import type { PickedPhoto, PickProblem } from '../../core/capabilities/photos';
import type { Device } from '../../core/device';
import { HomeStore } from '../../core/home/store';
import { ok, refuse, valueOf, type Outcome } from '../../core/outcome';
import { openMemoryDatabase } from '../node/database';
import { nodeDevice } from '../node/device';
import { photoFromBytes } from '../node/photos';

declare const scratchFolder: string;

export type TestDevice = ReturnType<typeof testDevice>;

/** A new folder that is removed when the test file ends. */
export function temporaryFolder(): string {
  return mkdtempSync(join(scratchFolder, 'folder-'));
}

export function testPhoto(colour = 'teal', width = 320, height = 240): PickedPhoto {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = colour;
  context.fillRect(0, 0, width, height);
  return photoFromBytes(canvas.encodeSync('png'));
}

/** Opening a store on the same test device again is a restart. */
export function testDevice(overrides: Partial<Device> = {}, databaseFile?: Uint8Array) {
  const folder = temporaryFolder();
  const base = nodeDevice(folder);
  const database = openMemoryDatabase(databaseFile);
  const timers = new Set<{ at: number; run: () => void }>();

  const world = {
    folder,
    database,
    time: Date.parse('2027-01-06T12:00:00Z'),
    online: true,
    hasScreenLock: true,
    lockAnswer: 'passed' as 'passed' | 'cancelled' | 'failed',
    keychainForgets: false,
    /** What the next photo pickers and file pickers answer. */
    photoPicks: [] as Outcome<PickedPhoto[], PickProblem>[],
    filePicks: [] as PickedFile[],
    handedOver: [] as (ExportedFile & { bytes: Bytes })[],
    copied: [] as string[],
    called: [] as string[],
    settingsOpened: 0,
    /** Runs before every write to the database, files or keychain. Throw to make it fail. */
    beforeWrite: (_what: string): void => {},
    advance(milliseconds: number) {
      world.time += milliseconds;
      for (const timer of [...timers]) {
        if (timer.at <= world.time && timers.delete(timer)) timer.run();
      }
    },
  };

  const watched =
    <Args extends unknown[], Result>(what: string, write: (...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      world.beforeWrite(typeof args[0] === 'string' ? `${what} ${args[0]}` : what);
      return write(...args);
    };
  const handOver = async (file: ExportedFile) => {
    world.handedOver.push({ ...file, bytes: await base.files.read(file.path) });
    return ok();
  };

  const device: Device = {
    ...base,
    async openDatabase() {
      const { query, transaction } = await database;
      return { query, transaction: watched('commit', transaction) };
    },
    files: {
      ...base.files,
      write: watched('write', base.files.write),
      move: watched('move', base.files.move),
      remove: watched('remove', base.files.remove),
      openWriter: watched('open', async (path: string) => {
        const writer = await base.files.openWriter(path);
        return { ...writer, write: watched(`append ${path}`, writer.write) };
      }),
    },
    photos: { ...base.photos, pick: async () => world.photoPicks.shift() ?? refuse('cancelled') },
    documents: {
      async pick() {
        const file = world.filePicks.shift();
        return file ? ok(file) : refuse('cancelled');
      },
    },
    share: { send: handOver, save: handOver, print: handOver },
    secrets: {
      read: async (id) => (world.keychainForgets ? null : base.secrets.read(id)),
      add: watched('keychain', base.secrets.add),
    },
    screenLock: { isSet: async () => world.hasScreenLock, check: async () => world.lockAnswer },
    clipboard: { copyPrivately: async (text) => world.copied.push(text) > 0 },
    connection: { isOnline: async () => world.online },
    links: {
      ...base.links,
      call: async (phoneNumber) => world.called.push(phoneNumber) > 0,
      openSettings: async () => void world.settingsOpened++,
    },
    clock: {
      now: () => new Date(world.time),
      after(milliseconds, run) {
        const timer = { at: world.time + milliseconds, run };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
    },
    ...overrides,
  };
  return Object.assign(device, { world });
}

/** The value of an outcome that the test expects to succeed. */
export const must = valueOf;

export async function openStore(device: Device = testDevice()): Promise<HomeStore> {
  return must(await HomeStore.open(device));
}
