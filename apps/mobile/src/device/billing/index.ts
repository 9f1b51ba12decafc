import { createStoreBilling } from './store-billing';

export const billing = createStoreBilling('apple', 'https://apps.apple.com/account/subscriptions');
