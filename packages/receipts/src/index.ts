export { createAppStore } from './apple/client';
export type { ServiceAccount } from './google/access-token';
export { createGooglePlay } from './google/client';
export * from './types';
