// The one gate in front of every code and the recovery words.
import { base64 } from '@scure/base';
import type { Bytes } from '../capabilities/files';
import { readSetting, writeSetting, type Setting } from '../home/settings';
import type { HomeStore, Rule } from '../home/store';
import type { Timestamp } from '../home/types';
import { ok, refuse, type Outcome, type WriteProblem } from '../outcome';

declare const passed: unique symbol;

/** Proof that the gate was passed. Only this file makes one, so the compiler catches a way round. */
export type GatePass = { readonly [passed]: true };

const pass = {} as GatePass;

type PinGate = {
  kind: 'pin';
  salt: string;
  hash: string;
  wrongTries: number;
  lastTryAt: Timestamp | null;
};

export const gateSetting: Setting<PinGate | { kind: 'screenLock' } | null> = {
  id: 'gate',
  scope: 'device',
  fallback: null,
};

export const pinLength = { least: 4, most: 12 } as const;

const freeTries = 3;
const firstDelaySeconds = 15;
const longestDelaySeconds = 60 * 60;

/** What stands in the way now. A missing lock never means an open gate. */
export async function gateKind(
  store: HomeStore,
): Promise<'screenLock' | 'pin' | 'choosePin' | 'lockRemoved'> {
  const kind = store.setting(gateSetting)?.kind;
  if (kind === 'pin') return 'pin';
  if (await store.device.screenLock?.isSet()) return 'screenLock';
  return kind === 'screenLock' ? 'lockRemoved' : 'choosePin';
}

/** Notes that the screen lock is the gate, so that removing the lock cannot open it. */
export async function relyOnScreenLock(store: HomeStore): Promise<Outcome<void, WriteProblem>> {
  if (store.setting(gateSetting)?.kind === 'screenLock') return ok();
  return store.set(gateSetting, { kind: 'screenLock' });
}

export async function passScreenLock(
  store: HomeStore,
  prompt: string,
): Promise<Outcome<GatePass, 'cancelled' | 'lockFailed' | WriteProblem>> {
  if ((await gateKind(store)) !== 'screenLock') return refuse('lockFailed');
  const answer = await store.device.screenLock?.check(prompt);
  if (answer !== 'passed') return refuse(answer === 'cancelled' ? 'cancelled' : 'lockFailed');
  const noted = await relyOnScreenLock(store);
  return noted.ok ? ok(pass) : noted;
}

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= pinLength.least && pin.length <= pinLength.most;
}

export type PinProblem = 'pinInvalid' | 'gateClosed' | WriteProblem;

/** Chooses the first PIN or, with a pass, replaces the gate by a new PIN. */
export async function choosePin(
  store: HomeStore,
  pin: string,
  earlierPass?: GatePass,
): Promise<Outcome<GatePass, PinProblem>> {
  const mayChoose = earlierPass !== undefined || (await gateKind(store)) === 'choosePin';
  return setPin(store, pin, () => (mayChoose ? ok() : refuse('gateClosed')));
}

/** Makes a PIN the gate, in one commit with the rule that earns it. */
export async function setPin(
  store: HomeStore,
  pin: string,
  earn: Rule<void, PinProblem>,
): Promise<Outcome<GatePass, PinProblem>> {
  if (!isValidPin(pin)) return refuse('pinInvalid');
  const salt = crypto.getRandomValues(new Uint8Array(16));
  const hashed = { salt: base64.encode(salt), hash: await hashPin(pin, salt) };
  const saved = await store.change((edit) => {
    writeSetting(edit, gateSetting, { kind: 'pin', ...hashed, wrongTries: 0, lastTryAt: null });
    return earn(edit);
  });
  return saved.ok ? ok(pass) : saved;
}

/** Hands the gate back to the screen lock. */
export async function removePin(
  store: HomeStore,
  _pass: GatePass,
): Promise<Outcome<void, 'noScreenLock' | WriteProblem>> {
  if (!(await store.device.screenLock?.isSet())) return refuse('noScreenLock');
  return relyOnScreenLock(store);
}

/** The wait before the next try, which doubles with each wrong one after the third. */
export function secondsUntilNextTry(store: HomeStore): number {
  const gate = store.setting(gateSetting);
  if (gate?.kind !== 'pin' || !gate.lastTryAt || gate.wrongTries < freeTries) return 0;
  const delay = Math.min(
    longestDelaySeconds,
    firstDelaySeconds * 2 ** (gate.wrongTries - freeTries),
  );
  // A clock that was set back must not lock the owner out for longer.
  const waited = Math.abs(store.device.clock.now().getTime() - Date.parse(gate.lastTryAt)) / 1000;
  return Math.max(0, Math.ceil(delay - waited));
}

export async function passPin(
  store: HomeStore,
  pin: string,
): Promise<Outcome<GatePass, 'wrongPin' | 'mustWait' | WriteProblem>> {
  // The try is stored before it is judged, so that closing the app does not take it back.
  const counted = await store.change<PinGate, 'wrongPin' | 'mustWait'>((edit) => {
    const gate = readSetting(edit.home, gateSetting);
    if (gate?.kind !== 'pin') return refuse('wrongPin');
    if (secondsUntilNextTry(store) > 0) return refuse('mustWait');
    const wrongTries = gate.wrongTries + 1;
    writeSetting(edit, gateSetting, { ...gate, wrongTries, lastTryAt: edit.now });
    return ok(gate);
  });
  if (!counted.ok) return counted;
  const gate = counted.value;
  const salt = new Uint8Array(base64.decode(gate.salt));
  if ((await hashPin(pin, salt)) !== gate.hash) return refuse('wrongPin');
  await store.set(gateSetting, { ...gate, wrongTries: 0, lastTryAt: null });
  return ok(pass);
}

async function hashPin(pin: string, salt: Bytes): Promise<string> {
  const typed = new TextEncoder().encode(pin);
  const key = await crypto.subtle.importKey('raw', typed, 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: 100_000 };
  return base64.encode(new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256)));
}
