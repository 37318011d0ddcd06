import type { Outcome } from '../outcome';

export type TipProduct = { id: string; price: string };

export type TipStore = {
  /** The products with the store's own prices. */
  products(ids: readonly string[]): Promise<Outcome<TipProduct[], 'storeUnavailable'>>;
  buy(id: string): Promise<'paid' | 'pending' | 'cancelled' | 'failed'>;
  /** Finishes the tips that were pending and have since been paid. */
  finishPending(): Promise<Outcome<{ paid: string[]; stillPending: boolean }, 'storeUnavailable'>>;
};
