import { createAsyncStore } from './async-store';

export const sharedStore = createAsyncStore('shared');
export const cacheStore = createAsyncStore('cache');
