import { SECOND_MS } from '@aside/contract';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Api } from '../api/client';
import type { Connectivity } from '../device/connectivity/types';

const LONGEST_PAUSE_MS = 8 * SECOND_MS;

interface ConnectionState {
  online: boolean;
  /** Follows the network and the server's answers, until the returned function is called. */
  watch(): () => void;
}

/** Offline means no network or no answer. Only an answer ends it, so the server is asked until it gives one. */
export function createConnectionStore(
  api: Pick<Api, 'subscribe' | 'checkHealth'>,
  connectivity: Connectivity
): UseBoundStore<StoreApi<ConnectionState>> {
  return create<ConnectionState>((set, get) => ({
    online: true,

    watch() {
      let pauseMs = SECOND_MS;
      let timer: ReturnType<typeof setTimeout> | undefined;

      function cancelProbe(): void {
        clearTimeout(timer);
        timer = undefined;
      }

      function probe(): void {
        cancelProbe();
        // The outcome comes back as a `reach` event, like that of any other call.
        api.checkHealth().catch(() => undefined);
      }

      function lose(): void {
        set({ online: false });
        if (timer !== undefined) return;
        timer = setTimeout(probe, pauseMs);
        pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
      }

      function regain(): void {
        cancelProbe();
        pauseMs = SECOND_MS;
        if (!get().online) set({ online: true });
      }

      const stopCalls = api.subscribe(event => {
        if (event.type === 'reach') (event.reached ? regain : lose)();
      });
      const stopNetwork = connectivity.subscribe(connected => {
        if (!connected) lose();
        else if (!get().online) probe();
      });
      return () => {
        stopCalls();
        stopNetwork();
        cancelProbe();
      };
    },
  }));
}
