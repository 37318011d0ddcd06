// Mends a forgotten PIN or a missing secret.
import { groupBy } from '../groupBy';
import type { Edit } from '../home/edit';
import { writeSetting, type Setting } from '../home/settings';
import type { HomeStore } from '../home/store';
import { ok, type Outcome, type WriteProblem } from '../outcome';
import { codeCipher, joinCodes } from './codes';
import { setPin, type GatePass, type PinProblem } from './gate';
import {
  adoptSecret,
  homeSecret,
  secretIdSetting,
  setSecretsAside,
  type SecretProblem,
} from './keyring';
import { newSecret, type Secret } from './secret';

/** The secret whose words the person has written down and typed back. */
export const confirmedSecretSetting: Setting<string | null> = {
  id: 'confirmedSecretId',
  scope: 'home',
  fallback: null,
};

export function areWordsConfirmed(store: HomeStore): boolean {
  const secretId = store.setting(secretIdSetting);
  return secretId !== null && store.setting(confirmedSecretSetting) === secretId;
}

/** The earlier secrets that some codes are still sealed under. */
export async function setAsideSecretIds(store: HomeStore): Promise<string[]> {
  const ids = new Set((await store.readCodes()).map((code) => code.secretId));
  return [...ids].filter((id) => id !== store.setting(secretIdSetting));
}

/** With the home's own words: puts a missing secret back. */
export function recoverSecret(
  store: HomeStore,
  secret: Secret,
): Promise<Outcome<void, WriteProblem>> {
  return store.change((edit) => adoptFromWords(store, edit, secret));
}

function adoptFromWords(
  store: HomeStore,
  edit: Edit,
  secret: Secret,
): Promise<Outcome<void, WriteProblem>> {
  writeSetting(edit, confirmedSecretSetting, secret.id);
  return adoptSecret(store, edit, secret);
}

/**
 * Replaces a forgotten PIN, with the secret that the words spell or, with null, by starting a new
 * one. The old PIN stands until then. Whoever does this has shown these words at most, so every
 * other secret needs its own words again.
 */
export function resetPin(
  store: HomeStore,
  pin: string,
  secret: Secret | null,
): Promise<Outcome<GatePass, PinProblem>> {
  return setPin(store, pin, async (edit) => {
    setSecretsAside(edit);
    return secret
      ? adoptFromWords(store, edit, secret)
      : adoptSecret(store, edit, await newSecret());
  });
}

/** With earlier words: seals their codes again under the home's secret. One joins a newer code. */
export async function recoverOldCodes(
  store: HomeStore,
  oldSecret: Secret,
): Promise<Outcome<void, SecretProblem>> {
  const secret = await homeSecret(store);
  if (!secret.ok) return secret;
  const [oldCipher, cipher] = await Promise.all([codeCipher(oldSecret), codeCipher(secret.value)]);
  return store.change(async (edit) => {
    for (const [itemId, codes] of groupBy(await store.readCodes(), (code) => code.itemId)) {
      const old = codes.find((code) => code.secretId === oldSecret.id);
      const code = old && (await oldCipher.open(old));
      if (!code) continue;
      edit.clearCodes(itemId);
      const present = codes.find((each) => each.secretId === secret.value.id);
      const newer = (present && (await cipher.open(present))) ?? '';
      for (const other of codes) if (other !== old && other !== present) edit.putCode(other);
      edit.putCode(await cipher.seal(itemId, joinCodes(newer, code)));
    }
    return ok();
  });
}

/** "I don't have the words": starts a new secret, and sets the old codes aside for the old words. */
export function startNewSecret(store: HomeStore): Promise<Outcome<void, WriteProblem>> {
  return store.change(async (edit) => {
    setSecretsAside(edit);
    return adoptSecret(store, edit, await newSecret());
  });
}
