export type BrowserProblem = 'notSecure' | 'tooOld' | 'cannotStore';

/** Why this browser could not keep a home, found before the person has typed anything. */
export async function findBrowserProblem(): Promise<BrowserProblem | null> {
  if (!isSecureContext) return 'notSecure';
  const needed = [
    globalThis.WebAssembly,
    globalThis.OffscreenCanvas,
    globalThis.BroadcastChannel,
    globalThis.FileSystemFileHandle,
    Intl.Segmenter,
    navigator.locks,
    navigator.storage?.estimate,
  ];
  if (!needed.every(Boolean)) return 'tooOld';
  // Some private windows refuse here, as does a browser that is set to block site data.
  return navigator.storage.getDirectory().then(
    () => null,
    () => 'cannotStore',
  );
}
