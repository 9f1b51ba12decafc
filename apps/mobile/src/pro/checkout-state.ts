import type { Purchase } from '@aside/contract';

export type CheckoutState =
  | { phase: 'idle' }
  /** The store's payment sheet is up. */
  | { phase: 'paying' }
  | { phase: 'restoring' }
  /** Paid, and on its way to the server. */
  | { phase: 'delivering' }
  /** Paid, but the server could not take it yet. It stays unfinished with the store. */
  | { phase: 'undelivered'; purchase: Purchase }
  | { phase: 'refused'; reason: string }
  | { phase: 'granted' }
  | { phase: 'pending' | 'cancelled' | 'failed' | 'nothingActive' | 'restoreFailed' };

export type CheckoutEvent =
  | { type: 'buyPressed' | 'restorePressed' | 'screenLeft' }
  /** What the store said. */
  | { type: 'purchased' | 'pending' | 'cancelled' | 'failed' | 'nothingOwned' }
  /** What the server said. */
  | { type: 'delivered'; isPro: boolean }
  | { type: 'refused'; reason: string }
  | { type: 'unanswered'; purchase: Purchase };

function isBusy({ phase }: CheckoutState): boolean {
  return phase === 'paying' || phase === 'restoring' || phase === 'delivering';
}

/** Someone who has paid and is waiting for Pro is never offered a second payment. */
export function canStart(state: CheckoutState): boolean {
  return !isBusy(state) && state.phase !== 'undelivered';
}

export function reduceCheckout(state: CheckoutState, event: CheckoutEvent): CheckoutState {
  switch (event.type) {
    case 'buyPressed':
      return canStart(state) ? { phase: 'paying' } : state;
    case 'restorePressed':
      return canStart(state) ? { phase: 'restoring' } : state;
    case 'screenLeft':
      return canStart(state) && state.phase !== 'pending' ? { phase: 'idle' } : state;
    case 'pending':
      return isBusy(state) ? { phase: 'pending' } : state;
    case 'cancelled':
      return state.phase === 'paying' ? { phase: 'cancelled' } : state;
    case 'failed':
      if (state.phase === 'restoring') return { phase: 'restoreFailed' };
      return state.phase === 'paying' ? { phase: 'failed' } : state;
    case 'nothingOwned':
      return state.phase === 'restoring' ? { phase: 'nothingActive' } : state;
    case 'purchased':
      return { phase: 'delivering' };
    case 'delivered':
      if (state.phase !== 'delivering') return state;
      return { phase: event.isPro ? 'granted' : 'nothingActive' };
    case 'refused':
      return state.phase === 'delivering' ? { phase: 'refused', reason: event.reason } : state;
    case 'unanswered':
      if (state.phase !== 'delivering') return state;
      return { phase: 'undelivered', purchase: event.purchase };
  }
}
