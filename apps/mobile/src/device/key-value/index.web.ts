import { localStore } from './local-store';
import type { KeyValueStore } from './types';

export const sharedStore: KeyValueStore = localStore('shared');
export const cacheStore: KeyValueStore = localStore('cache');
