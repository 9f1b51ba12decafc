import { phone } from '../browser-phone';
import type { Billing } from './types';

export const billing: Billing = phone.billing;
