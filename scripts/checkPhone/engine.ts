// There is no Hermes to run here, and tests have all of Node. So this runs Metro's own output in a
// bare JavaScript context that has only the globals of Hermes and React Native.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { nodeDevice } from '../../src/platform/node/device';
import { bundle } from './bundles';

const lacking = [
  'WebAssembly',
  'SharedArrayBuffer',
  'Atomics',
  'Intl.Segmenter',
  'Intl.PluralRules',
  'Intl.ListFormat',
  'Intl.RelativeTimeFormat',
  'Array.prototype.toSorted',
];

export async function checkOnBareEngine(entry: string): Promise<string[]> {
  // The native cryptography cannot load, so Node's WebCrypto takes its place.
  const { code } = await bundle(entry, 'ios', {
    'react-native-quick-crypto': 'scripts/checkPhone/hostCrypto.js',
  });
  const engine = createContext({
    ...{ console, performance, queueMicrotask, atob, btoa, TextEncoder, AbortController },
    ...{ setTimeout, clearTimeout, setImmediate, clearImmediate },
    // Shared, so that the device's bytes pass `instanceof`.
    ...{ Uint8Array, ArrayBuffer },
    hostCrypto: crypto,
    navigator: { product: 'ReactNative' },
  });
  runInContext(lacking.map((name) => `delete ${name};`).join(''), engine);
  runInContext('var window = globalThis, self = globalThis;', engine);
  runInContext(code, engine, { displayErrors: false });

  const folder = mkdtempSync(join(tmpdir(), 'check-phone-'));
  try {
    await engine.runJobs(nodeDevice(folder));
    return [];
  } finally {
    rmSync(folder, { recursive: true });
  }
}
