// Mends a forgotten PIN or a missing secret.
import { groupBy } from '../groupBy';
import type { Edit } from '../home/edit';
import { readSetting, writeSetting, type Setting } from '../home/settings';
import type { HomeStore } from '../home/store';
import { ok, type Outcome, type WriteProblem } from '../outcome';
import { codeCipher } from './codes';
import { gateSetting } from './gate';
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

/** Whoever resets the PIN has shown these words at most, so other secrets need theirs again. */
function forgetPin(edit: Edit): void {
  setSecretsAside(edit);
  if (readSetting(edit.home, gateSetting)?.kind === 'pin') writeSetting(edit, gateSetting, null);
}

/** With the home's own words: puts the secret back and, if asked, lets a new PIN be chosen. */
export function recoverSecret(
  store: HomeStore,
  secret: Secret,
  { resetPin }: { resetPin: boolean },
): Promise<Outcome<void, WriteProblem>> {
  return store.change((edit) => {
    if (resetPin) forgetPin(edit);
    writeSetting(edit, confirmedSecretSetting, secret.id);
    return adoptSecret(store, edit, secret);
  });
}

/** With earlier words: seals their codes again under the home's secret. A newer code wins. */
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
      edit.putCode(await cipher.seal(itemId, code));
      for (const other of codes) if (other !== old) edit.putCode(other);
    }
    return ok();
  });
}

/** "I don't have the words": starts a new secret, and sets the old codes aside for the old words. */
export function startNewSecret(store: HomeStore): Promise<Outcome<void, WriteProblem>> {
  return store.change(async (edit) => {
    forgetPin(edit);
    return adoptSecret(store, edit, await newSecret());
  });
}
