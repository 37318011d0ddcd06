import type { Clipboard } from '../../core/capabilities/secrets';

/** A browser cannot make a copy expire, or keep it off the person's other devices. */
export const clipboard: Clipboard = {
  copyPrivately: (text) =>
    navigator.clipboard.writeText(text).then(
      () => true,
      () => false,
    ),
};
