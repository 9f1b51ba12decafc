import type { Snapshot } from '@aside/receipts';
import type { SubscriptionRow } from './tables';

/** The columns that hold the store's word. */
export type State = Pick<
  SubscriptionRow,
  'status' | 'autoRenew' | 'periodStart' | 'periodEnd' | 'paymentId' | 'asOf'
>;

/** Of a subscription that has been named to us and no more. Any snapshot outranks it. */
export function unheardState(now: number): State {
  return {
    status: 'pending',
    autoRenew: 0,
    periodStart: 0,
    periodEnd: now,
    paymentId: null,
    asOf: 0,
  };
}

/**
 * The merge rule, for every store: the latest word on the latest period wins. That is a maximum,
 * so neither the order in which snapshots arrive nor their repetition can change the result.
 */
export function merge<Held extends State>(held: Held, seen: Snapshot): Held {
  const lead = seen.periodStart - held.periodStart || seen.asOf - held.asOf;
  if (lead < 0) return held;

  const { status, periodStart, paymentId, asOf } = seen;
  const isSamePayment =
    held.status !== 'pending' && (paymentId ?? held.paymentId) === held.paymentId;
  const periodEnd = seen.isEndEstimated && isSamePayment ? held.periodEnd : seen.periodEnd;
  return {
    ...held,
    status,
    autoRenew: Number(seen.autoRenew),
    periodStart,
    periodEnd,
    paymentId,
    asOf,
  };
}
