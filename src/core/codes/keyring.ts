// Which secret is this home's, and which others this device may still use.
import type { Edit } from '../home/edit';
import { readSetting, writeSetting, type Setting } from '../home/settings';
import type { HomeStore } from '../home/store';
import { ok, refuse, type Outcome, type WriteProblem } from '../outcome';
import { newSecret, secretFrom, type Secret } from './secret';

export const secretIdSetting: Setting<string | null> = {
  id: 'secretId',
  scope: 'home',
  fallback: null,
};

/**
 * After "I don't have the words", the only secrets that may be used without typing their words.
 * The others stay in the keychain, where using them would be a way round a forgotten PIN.
 */
const allowedSetting: Setting<string[] | null> = {
  id: 'allowedSecrets',
  scope: 'device',
  fallback: null,
};

export type SecretProblem = 'secretMissing' | WriteProblem;

/** A secret that this device may use without its words being typed. */
export async function knownSecret(store: HomeStore, id: string): Promise<Secret | null> {
  if (store.setting(allowedSetting)?.includes(id) === false) return null;
  const bytes = await store.device.secrets.read(id).catch(() => null);
  const secret = bytes && (await secretFrom(bytes));
  return secret?.id === id ? secret : null;
}

/** The home's secret, made at its first use. A missing one is never replaced unasked. */
export async function homeSecret(store: HomeStore): Promise<Outcome<Secret, SecretProblem>> {
  const id = store.setting(secretIdSetting);
  if (id) {
    const secret = await knownSecret(store, id);
    return secret ? ok(secret) : refuse('secretMissing');
  }
  const made = await store.change(async (edit) =>
    readSetting(edit.home, secretIdSetting) ? ok() : adoptSecret(store, edit, await newSecret()),
  );
  return made.ok ? homeSecret(store) : made;
}

/** Makes a secret the home's own, once the keychain holds it. */
export async function adoptSecret(
  store: HomeStore,
  edit: Edit,
  secret: Secret,
): Promise<Outcome<void, 'writeFailed'>> {
  try {
    await store.device.secrets.add(secret.id, secret.bytes);
  } catch {
    return refuse('writeFailed');
  }
  const allowed = readSetting(edit.home, allowedSetting);
  if (allowed) writeSetting(edit, allowedSetting, [...new Set([...allowed, secret.id])]);
  writeSetting(edit, secretIdSetting, secret.id);
  return ok();
}

export function setSecretsAside(edit: Edit): void {
  writeSetting(edit, allowedSetting, []);
}
