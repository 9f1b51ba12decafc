import { api } from '../api';
import { billing } from '../device/billing';
import { createCheckout } from './checkout';

export const useCheckout = createCheckout(api, billing);
