import { expect, test, vi } from 'vitest';
import { createFakeBilling, type CheckoutChoice, type FakeStoreAccount } from './fake';

const offer = { productId: 'pro', accountToken: 'token' };

function billingThat(choice: CheckoutChoice, account?: FakeStoreAccount) {
  return createFakeBilling({ checkout: async () => choice, account });
}

test.each([
  ['fail', 'failed'],
  ['cancel', 'cancelled'],
  ['pend', 'pending'],
] as const)('a checkout told to %s owns nothing', async (choice, type) => {
  const billing = billingThat(choice);
  expect(await billing.purchase(offer)).toEqual({ type });
  expect(await billing.restore()).toEqual([]);
});

test('a pending purchase arrives once, when it is approved', async () => {
  const billing = billingThat('pend');
  const listener = vi.fn();
  billing.onPurchase(listener);
  await billing.purchase(offer);
  expect(listener).not.toHaveBeenCalled();

  billing.approve();
  billing.approve();
  expect(listener.mock.calls).toEqual([await billing.entitlements()]);
});

test('a purchase is offered at each launch until it is finished, and stays owned', async () => {
  const account: FakeStoreAccount = { subscription: null };
  await billingThat('succeed', account).purchase(offer);
  const listener = vi.fn();

  const secondLaunch = billingThat('cancel', account);
  secondLaunch.onPurchase(listener);
  const [purchase] = listener.mock.calls[0]!;
  await secondLaunch.finish(purchase);

  const thirdLaunch = billingThat('cancel', account);
  thirdLaunch.onPurchase(listener);
  expect(listener).toHaveBeenCalledOnce();
  expect(await thirdLaunch.restore()).toEqual([purchase]);
});
