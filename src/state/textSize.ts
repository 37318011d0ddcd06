import type { Setting } from '../core/home/settings';

/** How much Settings enlarges text, on top of the system's own scale. */
export const textSizes = { standard: 1, large: 1.2, larger: 1.5, largest: 2 } as const;

export type TextSize = keyof typeof textSizes;

export const textSizeSetting: Setting<TextSize> = {
  id: 'textSize',
  scope: 'device',
  fallback: 'standard',
};
