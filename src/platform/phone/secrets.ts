import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  hasGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Bytes } from '../../core/capabilities/files';
import type { Secrets } from '../../core/capabilities/secrets';
import { fromBase64, toBase64 } from './base64';

/** A call without `cloudSync` looks in another keychain, and finds nothing. */
const entryFor = (id: string): { service: string; cloudSync: true } => ({
  service: `app.homeguide.secret.${id}`,
  cloudSync: true,
});

async function read(id: string): Promise<Bytes | null> {
  const entry = await getGenericPassword(entryFor(id));
  return entry ? fromBase64(entry.password) : null;
}

async function isStored(id: string): Promise<boolean> {
  // Android keeps the entry when it loses the key to it. Recovery words must be able to replace it.
  if (Platform.OS === 'android') return (await read(id).catch(() => null)) !== null;
  return (await read(id)) !== null || hasGenericPassword(entryFor(id));
}

export const secrets: Secrets = {
  read,
  async add(id, secret) {
    // The library deletes an entry before it writes one.
    if (await isStored(id)) return;
    await setGenericPassword('Home Guide', toBase64(secret), {
      ...entryFor(id),
      // Not bound to the screen lock, which can change.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!(await read(id))) throw new Error('The keychain did not keep the secret.');
  },
};
