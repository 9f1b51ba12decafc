import type { Me } from '@aside/contract';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Api } from '../api/client';
import { messageOf } from '../api/error';
import type { KeyValueStore } from '../device/key-value/types';
import { projectQuota, RECHECK_MS, timeUntilStale } from './freshness';
import { readSaved, save } from './saved';

const ME_KEY = 'me';
/** When an account was last deleted here. A new user id does not tell: a 401 brings one too. */
const ERASED_KEY = 'erased';

interface UserOptions {
  api: Api;
  sharedStore: KeyValueStore;
  /** Removes all that the phone keeps of an account. */
  eraseDevice(): Promise<unknown>;
  timezone(): string | undefined;
  /** The account on this phone is gone, and whatever memory holds of it must go too. */
  onCleared(): void;
}

export interface UserState {
  /** Known from the stored session, so also while offline. */
  userId: string | null;
  me: Me | null;
  /** Why the last refresh failed. */
  error: string | null;
  /** Never rejects. */
  refresh(): Promise<void>;
  /** For a launch, a return and a reconnection: catches up with whatever happened meanwhile. */
  resume(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Keeps `me` current, until the returned function is called. */
  watch(): () => void;
}

export function createUserStore(options: UserOptions): UseBoundStore<StoreApi<UserState>> {
  const { api, sharedStore, eraseDevice, timezone, onCleared } = options;
  // Replies can cross. A read ranks by when it left and a write by when it came back, so a slow
  // read never undoes a purchase.
  let lastRank = 0;
  let shownRank = 0;
  let isWatching = false;
  let knownErasure: number | null | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return create<UserState>((set, get) => {
    function refreshIn(delay: number | null): void {
      clearTimeout(timer);
      if (isWatching && delay !== null) timer = setTimeout(() => void get().refresh(), delay);
    }

    function show(me: Me, rank: number): void {
      if (rank < shownRank) return;
      shownRank = rank;
      set({ userId: me.id, me, error: null });
      refreshIn(timeUntilStale(me, Date.now()));
      void save(sharedStore, ME_KEY, me);
    }

    function clear(): void {
      shownRank = ++lastRank;
      set({ userId: null, me: null, error: null });
      onCleared();
    }

    async function noticeErasure(): Promise<void> {
      const erasure = await readSaved<number>(sharedStore, ERASED_KEY);
      if (knownErasure !== undefined && erasure !== null && erasure !== knownErasure) clear();
      knownErasure = erasure;
    }

    /** The app and the extension may each have changed the session or the plan behind the other. */
    async function loadFromDevice(): Promise<void> {
      const rank = shownRank;
      const [userId, saved] = await Promise.all([
        api.reloadSession(),
        readSaved<Me>(sharedStore, ME_KEY),
      ]);
      if (rank !== shownRank) return;
      const me = [saved, get().me].find(known => known?.id === userId);
      set({ userId, me: me ? projectQuota(me, Date.now()) : null });
    }

    return {
      userId: null,
      me: null,
      error: null,

      async refresh() {
        const rank = ++lastRank;
        try {
          show(await api.getMe(), rank);
        } catch (error) {
          if (rank < shownRank) return;
          set(({ me }) => ({ me: me && projectQuota(me, Date.now()), error: messageOf(error) }));
          refreshIn(RECHECK_MS);
        }
      },

      async resume() {
        await noticeErasure();
        // A locked keychain fails the refresh too, which reports it.
        await loadFromDevice().catch(() => undefined);
        await get().refresh();
        const { me, error } = get();
        if (!me || error) return;
        const zone = timezone();
        // A zone that the server does not know is refused, and it keeps the one that it has.
        if (zone && zone !== me.timezone) await api.updateMe({ timezone: zone }).catch(() => me);
        if (me.plan === 'free') await api.restoreSilently();
      },

      async deleteAccount() {
        await api.deleteMe();
        clear();
        // A fresh anonymous user takes its place, as on a new install.
        await eraseDevice().finally(async () => {
          knownErasure = Date.now();
          await save(sharedStore, ERASED_KEY, knownErasure);
          await get().resume();
        });
      },

      watch() {
        isWatching = true;
        const unsubscribe = api.subscribe(event => {
          if (event.type === 'me') show(event.me, ++lastRank);
          if (event.type === 'usage') void get().refresh();
        });
        return () => {
          isWatching = false;
          clearTimeout(timer);
          unsubscribe();
        };
      },
    };
  });
}
