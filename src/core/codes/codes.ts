import { base64 } from '@scure/base';
import type { HomeStore } from '../home/store';
import type { SealedCode } from '../home/types';
import { limits } from '../limits';
import { ok, refuse, type Outcome } from '../outcome';
import { isLongerThan } from '../text';
import type { GatePass } from './gate';
import { homeSecret, knownSecret, type SecretProblem } from './keyring';
import { deriveKey, seal, unseal, type Secret } from './secret';

export type Cipher = {
  secretId: string;
  seal(itemId: string, code: string): Promise<SealedCode>;
  /** Null if the code was sealed under another secret or for another item, or is damaged. */
  open(code: SealedCode): Promise<string | null>;
};

export async function codeCipher(secret: Secret): Promise<Cipher> {
  const key = await deriveKey(secret, 'codes');
  return {
    secretId: secret.id,
    async seal(itemId, code) {
      const sealed = await seal(key, new TextEncoder().encode(code), itemId);
      return { itemId, secretId: secret.id, sealed: base64.encode(sealed) };
    },
    async open({ itemId, sealed }) {
      const plain = await unseal(key, new Uint8Array(base64.decode(sealed)), itemId);
      return plain && new TextDecoder().decode(plain);
    },
  };
}

/** Seals codes, given by item id, for `saveItem`. Call it before the change, not inside it. */
export async function sealCodes(
  store: HomeStore,
  codes: ReadonlyMap<string, string>,
): Promise<Outcome<Map<string, SealedCode>, 'codeTooLong' | SecretProblem>> {
  const sealed = new Map<string, SealedCode>();
  if (codes.size === 0) return ok(sealed);
  if ([...codes.values()].some((code) => isLongerThan(code, limits.code))) {
    return refuse('codeTooLong');
  }
  const secret = await homeSecret(store);
  if (!secret.ok) return secret;
  const cipher = await codeCipher(secret.value);
  for (const [itemId, code] of codes) sealed.set(itemId, await cipher.seal(itemId, code));
  return ok(sealed);
}

/** Opens sealed codes, by item id. One that is set aside or damaged is left out. */
export async function openCodes(
  store: HomeStore,
  _pass: GatePass,
  sealedCodes: readonly SealedCode[],
): Promise<Outcome<Map<string, string>, SecretProblem>> {
  const opened = new Map<string, string>();
  if (sealedCodes.length === 0) return ok(opened);
  const secret = await homeSecret(store);
  if (!secret.ok) return secret;
  const cipher = await codeCipher(secret.value);
  for (const sealed of sealedCodes) {
    const code = await cipher.open(sealed);
    if (code !== null) opened.set(sealed.itemId, code);
  }
  return ok(opened);
}

/** The stored codes of some items, by item id. */
export async function revealCodes(
  store: HomeStore,
  pass: GatePass,
  itemIds: readonly string[],
): Promise<Outcome<Map<string, string>, SecretProblem>> {
  return openCodes(store, pass, await store.readCodes(itemIds));
}

/** Two codes in one field, each once. */
export function joinCodes(first: string, second: string): string {
  return [...new Set(`${first}; ${second}`.split('; '))].filter(Boolean).join('; ');
}

/** A draft's code under the home's present secret, which a restore may have changed. */
export async function resealCode(
  store: HomeStore,
  code: SealedCode,
): Promise<Outcome<SealedCode, 'codeUnreadable' | SecretProblem>> {
  const secret = await homeSecret(store);
  if (!secret.ok) return secret;
  if (code.secretId === secret.value.id) return ok(code);
  const earlier = await knownSecret(store, code.secretId);
  const text = earlier && (await (await codeCipher(earlier)).open(code));
  if (!text) return refuse('codeUnreadable');
  return ok(await (await codeCipher(secret.value)).seal(code.itemId, text));
}
