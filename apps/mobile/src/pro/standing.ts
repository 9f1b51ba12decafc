import type { Me, Store } from '@aside/contract';

/** Where a subscription stands, as its holder needs to know it. */
export type Standing =
  | { type: 'renews' | 'ends'; at: string }
  /** `proUntil` is null once the days of grace are over. */
  | { type: 'paymentProblem'; proUntil: string | null };

/** Null when there is nothing to manage. */
export function standingOf({ plan, proUntil, subscription }: Me): Standing | null {
  if (subscription?.status === 'past_due') {
    return { type: 'paymentProblem', proUntil: plan === 'pro' ? proUntil : null };
  }
  if (!subscription || plan !== 'pro') return null;
  return { type: subscription.autoRenew ? 'renews' : 'ends', at: subscription.currentPeriodEnd };
}

/** The store that will try to charge again unless someone cancels, if any will. */
export function chargingStore({ subscription }: Me): Store | null {
  return subscription?.autoRenew && subscription.status !== 'canceled' ? subscription.store : null;
}
