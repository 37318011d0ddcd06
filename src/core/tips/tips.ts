import type { TipResult, TipStore } from '../capabilities/tipStore';
import { readSetting, writeSetting, type Setting } from '../home/settings';
import type { HomeStore } from '../home/store';
import { ok } from '../outcome';

export const tipSizes = ['small', 'medium', 'large'] as const;

export type TipSize = (typeof tipSizes)[number];

/** The consumable product that both stores sell for an amount. */
export const productIdOf = (size: TipSize): string => `app.homeguide.tip.${size}`;

export type TipRecord = {
  paid: readonly { productId: string; purchasedAt: string }[];
  /** When each tip that may yet be paid was begun. */
  waitingSince: readonly string[];
};

/** Kept on this device only, and read by nothing but the tip jar. */
export const tipsSetting: Setting<TipRecord> = {
  id: 'tips',
  scope: 'device',
  fallback: { paid: [], waitingSince: [] },
};

/** A store never says that a pending tip was declined, so we stop asking after this long. */
const longestWait = 14 * 24 * 60 * 60 * 1000;

type Update = (waitingSince: readonly string[]) => readonly string[];

async function record(store: HomeStore, paidIds: string[], update: Update): Promise<void> {
  // A record that cannot be written takes nothing away from a tip that was paid.
  await store.change((edit) => {
    const { paid, waitingSince } = readSetting(edit.home, tipsSetting);
    const added = paidIds.map((productId) => ({ productId, purchasedAt: edit.now }));
    const next = { paid: [...paid, ...added], waitingSince: update(waitingSince) };
    return ok(writeSetting(edit, tipsSetting, next));
  });
}

export async function giveTip(
  store: HomeStore,
  tipStore: TipStore,
  size: TipSize,
): Promise<TipResult> {
  // Noted first, in case the app is closed while the store's sheet is up.
  const begun = store.device.clock.now().toISOString();
  await record(store, [], (waiting) => [...waiting, begun]);
  const result = await tipStore.buy(productIdOf(size));
  if (result !== 'pending') {
    await record(store, result === 'paid' ? [productIdOf(size)] : [], (waiting) =>
      waiting.filter((_, index) => index !== waiting.lastIndexOf(begun)),
    );
  }
  return result;
}

/** Finishes tips that have been paid since. The store is contacted only if one is waiting. */
export async function finishPendingTips(store: HomeStore): Promise<void> {
  const { tipStore, clock } = store.device;
  if (!tipStore || store.setting(tipsSetting).waitingSince.length === 0) return;
  const paidIds = await tipStore.finishPending();
  const isRecent = (since: string): boolean =>
    Math.abs(clock.now().getTime() - Date.parse(since)) < longestWait;
  await record(store, paidIds, (waiting) => waiting.slice(paidIds.length).filter(isRecent));
}
