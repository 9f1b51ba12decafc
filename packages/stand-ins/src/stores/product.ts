import { DAY_MS } from '@aside/contract';

export const BUNDLE_ID = 'com.example.aside';
export const APPLE_APP_ID = 1234;
export const PRODUCT_ID = 'aside_pro_monthly';
export const MONTH_MS = 30 * DAY_MS;
