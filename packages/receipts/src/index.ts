export { createAppStore, type AppStoreOptions } from './apple/client';
export type { ServiceAccount } from './google/access-token';
export { createGooglePlay, type GooglePlayOptions } from './google/client';
export * from './types';
