// A home's secret, and the encryption that codes and backups derive from it.
import { hex } from '@scure/base';
import type { Bytes } from '../capabilities/files';

/** 128 random bits. The id is derived from them, so it names the secret without revealing it. */
export type Secret = { id: string; bytes: Bytes };

const nonceLength = 12;

export async function secretFrom(bytes: Bytes): Promise<Secret> {
  return { id: hex.encode(await deriveBytes(bytes, 'id', 8)), bytes };
}

export function newSecret(): Promise<Secret> {
  return secretFrom(crypto.getRandomValues(new Uint8Array(16)));
}

/** HKDF-SHA-256 with an empty salt, and `home-guide/PURPOSE` as its info. */
export async function deriveBytes(secret: Bytes, purpose: string, length: number): Promise<Bytes> {
  const key = await crypto.subtle.importKey('raw', secret, 'HKDF', false, ['deriveBits']);
  const info = new TextEncoder().encode(`home-guide/${purpose}`);
  const algorithm = { name: 'HKDF', hash: 'SHA-256', salt: new Uint8Array(), info };
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, length * 8));
}

export async function deriveKey(secret: Secret, purpose: string): Promise<CryptoKey> {
  const bytes = await deriveBytes(secret.bytes, purpose, 32);
  return crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

function gcm(iv: Bytes, boundTo: string): { name: string; iv: Bytes; additionalData: Bytes } {
  return { name: 'AES-GCM', iv, additionalData: new TextEncoder().encode(boundTo) };
}

/** AES-256-GCM: a random nonce, the ciphertext, then the tag. It opens only for `boundTo`. */
export async function seal(key: CryptoKey, plain: Bytes, boundTo: string): Promise<Bytes> {
  const nonce = crypto.getRandomValues(new Uint8Array(nonceLength));
  const cipher = new Uint8Array(await crypto.subtle.encrypt(gcm(nonce, boundTo), key, plain));
  const sealed = new Uint8Array(nonceLength + cipher.length);
  sealed.set(nonce);
  sealed.set(cipher, nonceLength);
  return sealed;
}

/** Null if the key or binding is wrong, or a byte was changed. */
export async function unseal(
  key: CryptoKey,
  sealed: Bytes,
  boundTo: string,
): Promise<Bytes | null> {
  try {
    const algorithm = gcm(sealed.slice(0, nonceLength), boundTo);
    return new Uint8Array(
      await crypto.subtle.decrypt(algorithm, key, sealed.subarray(nonceLength)),
    );
  } catch {
    return null;
  }
}
