import type { Offer, Purchase, Store } from '@aside/contract';

export type PurchaseOutcome =
  | { type: 'purchased'; purchase: Purchase }
  /** Waiting for a parent or a slow payment. It arrives later through `onPurchase`. */
  | { type: 'pending' }
  | { type: 'cancelled' }
  | { type: 'failed' };

/** The phone's store. Only the container app buys; the extension may read entitlements. */
export interface Billing {
  store: Store;
  /** The store's localized price for one month, or null if it does not answer. */
  getPrice(productId: string): Promise<string | null>;
  purchase(offer: Pick<Offer, 'productId' | 'accountToken'>): Promise<PurchaseOutcome>;
  /** What the store account owns now. Silent. */
  entitlements(): Promise<Purchase[]>;
  /** The same after a sync, which may ask to sign in: only for a tap on Restore. */
  restore(): Promise<Purchase[]>;
  /** Tells the store that it was delivered: only after the server has committed it. */
  finish(purchase: Purchase): Promise<void>;
  /** Opens this store's page for managing subscriptions. */
  manage(): Promise<void>;
  /** Purchases that complete later or elsewhere, and unfinished ones from an earlier launch. */
  onPurchase(listener: (purchase: Purchase) => void): () => void;
}
