import { SECOND_MS, type Offer, type Purchase } from '@aside/contract';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Api } from '../api/client';
import { hasCode } from '../api/error';
import type { Billing, PurchaseOutcome } from '../device/billing/types';
import { canStart, reduceCheckout, type CheckoutEvent, type CheckoutState } from './checkout-state';

const REDELIVERY_MS = 10 * SECOND_MS;

export interface Checkout {
  state: CheckoutState;
  buy(offer: Pick<Offer, 'productId' | 'accountToken'>): Promise<void>;
  restore(): Promise<void>;
  redeliver(): Promise<void>;
  leave(): void;
  /** Takes purchases that complete later, and retries an undelivered one, until it is stopped. */
  watch(): () => void;
}

function verdictOf(error: unknown, purchase: Purchase): CheckoutEvent {
  // The store has told the server that the payment is not through yet.
  if (hasCode(error, 'conflict')) return { type: 'pending' };
  return hasCode(error, 'invalid_receipt', 'invalid_request', 'rate_limited')
    ? { type: 'refused', reason: error.message }
    : { type: 'unanswered', purchase };
}

export function createCheckout(
  api: Pick<Api, 'deliverPurchase'>,
  billing: Billing
): UseBoundStore<StoreApi<Checkout>> {
  return create<Checkout>((set, get, store) => {
    function dispatch(event: CheckoutEvent): void {
      set(({ state }) => ({ state: reduceCheckout(state, event) }));
    }

    async function deliver(purchase: Purchase): Promise<void> {
      dispatch({ type: 'purchased' });
      try {
        const me = await api.deliverPurchase(purchase);
        dispatch({ type: 'delivered', isPro: me.plan === 'pro' });
      } catch (error) {
        dispatch(verdictOf(error, purchase));
      }
    }

    return {
      state: { phase: 'idle' },

      async buy(offer) {
        if (!canStart(get().state)) return;
        dispatch({ type: 'buyPressed' });
        const outcome = await billing
          .purchase(offer)
          .catch((): PurchaseOutcome => ({ type: 'failed' }));
        if (outcome.type === 'purchased') await deliver(outcome.purchase);
        else dispatch(outcome);
      },

      async restore() {
        if (!canStart(get().state)) return;
        dispatch({ type: 'restorePressed' });
        const purchases = await billing.restore().catch(() => null);
        if (!purchases?.length) return dispatch({ type: purchases ? 'nothingOwned' : 'failed' });
        for (const purchase of purchases) {
          await deliver(purchase);
          const { phase } = get().state;
          if (phase === 'granted' || phase === 'undelivered') return;
        }
      },

      async redeliver() {
        const { state } = get();
        if (state.phase === 'undelivered') await deliver(state.purchase);
      },

      leave: () => dispatch({ type: 'screenLeft' }),

      watch() {
        let timer: ReturnType<typeof setTimeout> | undefined;
        const stopRetrying = store.subscribe(({ state, redeliver }) => {
          clearTimeout(timer);
          if (state.phase === 'undelivered') timer = setTimeout(redeliver, REDELIVERY_MS);
        });
        const stopListening = billing.onPurchase(purchase => {
          if (get().state.phase === 'pending') void deliver(purchase);
          // Nobody is waiting on a renewal. If this fails, the next silent restore delivers it.
          else api.deliverPurchase(purchase).catch(() => undefined);
        });
        return () => {
          clearTimeout(timer);
          stopRetrying();
          stopListening();
        };
      },
    };
  });
}
