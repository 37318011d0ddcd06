import type { Bytes } from './files';

/** The keychain. A secret is never overwritten or deleted. */
export type Secrets = {
  /** Null can be wrong: a keychain sometimes reports nothing while it holds the secret. */
  read(id: string): Promise<Bytes | null>;
  /** Does nothing if that id is already stored. Rejects if the secret could not be kept. */
  add(id: string, secret: Bytes): Promise<void>;
};

/** The device's own passcode or biometrics. */
export type ScreenLock = {
  isSet(): Promise<boolean>;
  check(prompt: string): Promise<'passed' | 'cancelled' | 'failed'>;
};

export type Clipboard = {
  /** Copies for this device only, expiring where the platform allows. False if it failed. */
  copyPrivately(text: string): Promise<boolean>;
};
