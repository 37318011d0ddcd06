// Only these calls are used. The library's verify functions would contact its vendor.
import { Platform } from 'react-native';
import {
  endConnection,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'react-native-iap';
import type { TipResult, TipStore } from '../../core/capabilities/tipStore';
import { ok, refuse } from '../../core/outcome';
import { errorCode, reasonOf } from './errorCode';

let visit: Promise<unknown> = Promise.resolve();

/** Connects for one piece of work at a time, so that the store is otherwise never in touch. */
function atStore<Value>(work: () => Promise<Value>): Promise<Value> {
  const result = visit.then(async () => {
    try {
      if (!(await initConnection())) throw new Error('There is no store.');
      return await work();
    } finally {
      await endConnection().catch(() => undefined);
    }
  });
  visit = result.catch(() => undefined);
  return result;
}

function resultOf(error: unknown): TipResult {
  if (errorCode(error) === ErrorCode.UserCancelled) return 'cancelled';
  // "Already owned" is an earlier tip that is yet to be finished.
  const waiting = [ErrorCode.DeferredPayment, ErrorCode.Pending, ErrorCode.AlreadyOwned];
  return reasonOf(error, waiting) ? 'pending' : 'failed';
}

/** Unless it is consumed, Google refunds a tip and never sells that amount again. */
async function finish(purchase: Purchase): Promise<boolean> {
  if (purchase.purchaseState !== 'purchased') return false;
  return finishTransaction({ purchase, isConsumable: true }).then(
    () => true,
    () => false,
  );
}

/** The request resolves with nothing. Its result comes to a listener. */
async function purchase(id: string): Promise<TipResult> {
  const listeners: { remove(): void }[] = [];
  try {
    const bought = await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener((update) => update.productId === id && resolve(update)),
        purchaseErrorListener(reject),
      );
      const request = { apple: { sku: id }, google: { skus: [id] } };
      requestPurchase({ type: 'in-app', request }).catch(reject);
    });
    return (await finish(bought)) ? 'paid' : 'pending';
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}

export const tipStore: TipStore = {
  products: (ids) =>
    atStore(() => fetchProducts({ skus: [...ids], type: 'in-app' })).then(
      (products) =>
        ok((products ?? []).map(({ id, displayPrice }) => ({ id, price: displayPrice }))),
      () => refuse('storeUnavailable'),
    ),

  buy: (id) => atStore(() => purchase(id)).catch(resultOf),

  finishPending: () =>
    atStore(async () => {
      const paid: string[] = [];
      const unfinished = Platform.OS === 'ios' ? getPendingTransactionsIOS : getAvailablePurchases;
      for (const tip of await unfinished()) if (await finish(tip)) paid.push(tip.productId);
      return paid;
    }).catch(() => []),
};
