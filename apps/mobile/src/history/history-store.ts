import { LIMITS, type AskRequest } from '@aside/contract';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Api } from '../api/client';
import { hasCode, messageOf } from '../api/error';
import type { KeyValueStore } from '../device/key-value/types';
import { readSaved, save } from '../user/saved';
import {
  NO_HISTORY,
  reduceHistory,
  visibleItems,
  type HistoryEvent,
  type HistoryState,
} from './history-state';

const CACHE_KEY = 'history';

interface Cache {
  userId: string;
  items: AskRequest[];
}

export interface History {
  state: HistoryState;
  /** Shows this user's history and nobody else's: the cached one at once, then the server's. */
  open(userId: string | null): Promise<void>;
  refresh(): Promise<void>;
  loadOlder(): Promise<void>;
  /** Gets one item again, for its cards and for image addresses that have not expired. */
  reload(id: string): Promise<void>;
  /** Hides the row at once. Rejects after putting it back. */
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

export function createHistory(
  api: Pick<Api, 'getHistory' | 'getRequest' | 'deleteRequest' | 'clearHistory'>,
  cacheStore: KeyValueStore
): UseBoundStore<StoreApi<History>> {
  let owner: string | null = null;
  // Changes with the user and with Clear all. Replies to calls from before that are dropped.
  let era = 0;
  let lastRefresh = 0;
  let shownRefresh = 0;

  return create<History>((set, get) => {
    function dispatch(event: HistoryEvent): void {
      set(({ state }) => ({ state: reduceHistory(state, event) }));
    }

    async function writeCache(): Promise<void> {
      if (owner === null) return;
      const items = visibleItems(get().state).slice(0, LIMITS.historyPage);
      await save(cacheStore, CACHE_KEY, { userId: owner, items } satisfies Cache);
    }

    async function apply(reply: Promise<HistoryEvent | null>): Promise<void> {
      const askedIn = era;
      const event = await reply;
      if (!event || askedIn !== era) return;
      dispatch(event);
      if (get().state.source === 'server') await writeCache();
    }

    async function readCache(): Promise<HistoryEvent | null> {
      const cache = await readSaved<Cache>(cacheStore, CACHE_KEY);
      return cache?.userId === owner ? { type: 'cacheRead', items: cache.items } : null;
    }

    async function fetchNewest(): Promise<HistoryEvent | null> {
      const turn = ++lastRefresh;
      const event = await api.getHistory().then(
        (page): HistoryEvent => ({ type: 'newestLoaded', page }),
        (error): HistoryEvent => ({ type: 'newestFailed', error: messageOf(error) })
      );
      if (turn < shownRefresh) return null;
      shownRefresh = turn;
      return event;
    }

    return {
      state: NO_HISTORY,

      async open(userId) {
        owner = userId;
        era++;
        dispatch({ type: 'reset' });
        await Promise.all([apply(readCache()), get().refresh()]);
      },

      async refresh() {
        if (owner !== null) await apply(fetchNewest());
      },

      async loadOlder() {
        const { nextCursor: cursor, older } = get().state;
        if (cursor === null || older === 'loading') return;
        dispatch({ type: 'olderAsked' });
        await apply(
          api.getHistory(cursor).then(
            page => ({ type: 'olderLoaded', cursor, page }),
            () => ({ type: 'olderFailed' })
          )
        );
      },

      reload: id =>
        apply(
          api.getRequest(id).then(
            item => ({ type: 'itemLoaded', item }),
            error => (hasCode(error, 'not_found') ? { type: 'deleteStarted', id } : null)
          )
        ),

      async remove(id) {
        dispatch({ type: 'deleteStarted', id });
        try {
          await api.deleteRequest(id);
        } catch (error) {
          if (hasCode(error, 'not_found')) return;
          dispatch({ type: 'deleteFailed', id });
          throw error;
        } finally {
          await writeCache();
        }
      },

      async clear() {
        await api.clearHistory();
        era++;
        dispatch({ type: 'cleared' });
        await writeCache();
      },
    };
  });
}
