export { startAppStore, type AppStoreStandIn } from './app-store';
export type { AppleSubscription } from './apple-subscription';
export { mintAuthority, type Authority } from './authority';
export { startGooglePlay, type GooglePlayStandIn, type Push } from './google-play';
export type { GoogleSubscription } from './google-subscription';
export { BUNDLE_ID, MONTH_MS, PRODUCT_ID } from './product';
