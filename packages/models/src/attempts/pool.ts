import type { Dispatcher } from 'undici';
import { lazy } from '../lazy';

export interface Pool {
  dispatcher(): Promise<Dispatcher>;
  close(): Promise<void>;
}

/** The connections that all providers' calls share. */
export function createPool(): Pool {
  let agent: Dispatcher | undefined;
  return {
    dispatcher: lazy(async () => {
      // Once bundled, a CommonJS package that is imported this way has only a default export.
      const { Agent } = (await import('undici')).default;
      // An attempt keeps its own time.
      return (agent = new Agent({ headersTimeout: 0, bodyTimeout: 0, keepAliveTimeout: 30_000 }));
    }),
    close: async () => agent?.destroy(),
  };
}
