import type { Outcome } from '../outcome';

export type TipProduct = { id: string; price: string };

/** A tip is `pending` while it waits for a parent's approval or a slow way of paying. */
export type TipResult = 'paid' | 'pending' | 'cancelled' | 'failed';

export type TipStore = {
  /** The products that the store knows, with its own prices, in any order. */
  products(ids: readonly string[]): Promise<Outcome<TipProduct[], 'storeUnavailable'>>;
  buy(id: string): Promise<TipResult>;
  /** Finishes the tips that were pending and have since been paid, and gives their ids. */
  finishPending(): Promise<string[]>;
};
