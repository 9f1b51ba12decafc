export { startAppStore, type AppStoreStandIn } from './app-store';
export type { AppleSubscription } from './apple-subscription';
export { mintAuthority, type Authority } from './authority';
export { startGooglePlay, type GooglePlayStandIn } from './google-play';
export type { GoogleSubscription } from './google-subscription';
export { MONTH_MS } from './product';
