import { phoneSettings } from '../environment/settings';
import { createStoreBilling } from './store-billing';

export const billing = createStoreBilling(
  'google',
  `https://play.google.com/store/account/subscriptions?package=${phoneSettings.bundleId}`
);
