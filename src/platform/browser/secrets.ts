import { get } from 'idb-keyval';
import type { Bytes } from '../../core/capabilities/files';
import type { Secrets } from '../../core/capabilities/secrets';
import { keepFirst, keyValues } from './keyValues';

type WrappedSecret = { key: CryptoKey; iv: Bytes; sealed: ArrayBuffer };

/** Each secret is wrapped by a key that the browser will use but never hand over. */
export const secrets: Secrets = {
  async read(id) {
    const wrapped = await get<WrappedSecret>(`secret/${id}`, keyValues);
    if (!wrapped) return null;
    const { key, iv, sealed } = wrapped;
    return new Uint8Array(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, sealed));
  },
  async add(id, secret) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, secret);
    await keepFirst<WrappedSecret>(`secret/${id}`, { key, iv, sealed });
  },
};
