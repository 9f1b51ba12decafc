import {
  LIMITS,
  SECOND_MS,
  type AskRequest,
  type Card,
  type HistoryPage,
  type Me,
  type MeChange,
  type ModelList,
  type NewCard,
  type NewReport,
  type NewRequest,
  type Offer,
  type OpenedCard,
  type Purchase,
  type Session,
  type UsageEvent,
} from '@aside/contract';
import type { SecureStore } from '../device/secure-store/types';
import { hasCode } from './error';
import { deliver, deliverOwned, type Ledger } from './purchases';
import { createSessionKeeper } from './session';
import { CALL_TIMEOUT_MS, createTransport, type Call, type Fetch } from './transport';

const HEALTH_TIMEOUT_MS = 5 * SECOND_MS;
/** A store that never answers must not keep a new session from being used. */
const RESTORE_PATIENCE_MS = 10 * SECOND_MS;

interface ApiOptions {
  serverUrl: string;
  fetch: Fetch;
  secureStore: SecureStore;
  billing: Ledger;
}

type ApiEvent =
  /** After every call: whether the server answered. */
  | { type: 'reach'; reached: boolean }
  /** A call changed the user. */
  | { type: 'me'; me: Me }
  /** A request ended or was refused for quota, so the count may have changed. */
  | { type: 'usage' };

interface PollOptions {
  /** Seconds for which the server may hold the reply. */
  wait?: number;
  after?: number;
  signal?: AbortSignal;
}

export interface Api {
  subscribe(listener: (event: ApiEvent) => void): () => void;
  /** The stored session's user, read afresh and with no network. */
  reloadSession(): Promise<string | null>;
  checkHealth(): Promise<void>;
  getMe(): Promise<Me>;
  updateMe(change: MeChange): Promise<Me>;
  deleteMe(): Promise<void>;
  listModels(): Promise<ModelList>;
  /** Gives the key. */
  upload(jpeg: ArrayBuffer, signal?: AbortSignal): Promise<string>;
  createRequest(request: NewRequest, signal?: AbortSignal): Promise<AskRequest>;
  getRequest(id: string, options?: PollOptions): Promise<AskRequest>;
  cancelRequest(id: string): Promise<AskRequest>;
  deleteRequest(id: string): Promise<void>;
  getHistory(cursor?: string | null): Promise<HistoryPage>;
  clearHistory(): Promise<void>;
  createCard(card: NewCard): Promise<Card>;
  getCard(shareToken: string): Promise<OpenedCard>;
  deleteCard(shareToken: string): Promise<void>;
  report(report: NewReport): Promise<void>;
  /** Never rejects: a lost count is not worth an error on screen. */
  recordEvent(event: UsageEvent): Promise<void>;
  getOffer(): Promise<Offer>;
  /** Hands it to the server, and only then finishes it with the store. */
  deliverPurchase(purchase: Purchase): Promise<Me>;
  /** Delivers whatever the store account owns. Silent, and never rejects. */
  restoreSilently(): Promise<void>;
}

export function hasEnded({ status }: AskRequest): boolean {
  return status !== 'queued' && status !== 'running';
}

export function createApi({ serverUrl, fetch, secureStore, billing }: ApiOptions): Api {
  const listeners = new Set<(event: ApiEvent) => void>();
  const emit = (event: ApiEvent): void => listeners.forEach(listener => listener(event));

  const send = createTransport({
    serverUrl,
    fetch,
    onReach: reached => emit({ type: 'reach', reached }),
  });

  const sessions = createSessionKeeper({
    secureStore,
    create: () => send<Session>({ method: 'POST', path: '/session' }),
    prepare: ({ token }) =>
      new Promise(resolve => {
        const timer = setTimeout(resolve, RESTORE_PATIENCE_MS);
        void deliverOwned(billing, call => send<Me>(call, token).then(announce)).then(() => {
          clearTimeout(timer);
          resolve();
        });
      }),
  });

  async function signedIn<T>(call: Call): Promise<T> {
    const session = await sessions.current();
    try {
      return await send<T>(call, session.token);
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
      return send<T>(call, (await sessions.replace(session)).token);
    }
  }

  function announce(me: Me): Me {
    emit({ type: 'me', me });
    return me;
  }

  const changeMe = (call: Call): Promise<Me> => signedIn<Me>(call).then(announce);

  async function followRequest(call: Call): Promise<AskRequest> {
    try {
      const request = await signedIn<AskRequest>(call);
      if (hasEnded(request)) emit({ type: 'usage' });
      return request;
    } catch (error) {
      if (hasCode(error, 'quota_exceeded')) emit({ type: 'usage' });
      throw error;
    }
  }

  const requestPath = (id: string): string => `/requests/${encodeURIComponent(id)}`;
  const cardPath = (shareToken: string): string => `/cards/${encodeURIComponent(shareToken)}`;

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reloadSession: async () => (await sessions.reload())?.userId ?? null,
    checkHealth: () => send({ method: 'GET', path: '/healthz', timeoutMs: HEALTH_TIMEOUT_MS }),

    getMe: () => signedIn({ method: 'GET', path: '/me' }),
    updateMe: json => changeMe({ method: 'PATCH', path: '/me', json }),
    async deleteMe() {
      const session = await sessions.current();
      // Never replayed, as that would delete another account. A 401 says that this one is gone.
      await send({ method: 'DELETE', path: '/me' }, session.token).catch((error: unknown) => {
        if (!hasCode(error, 'unauthorized')) throw error;
      });
      await sessions.forget(session);
    },

    listModels: () => send({ method: 'GET', path: '/models' }),
    async upload(jpeg, signal) {
      const timeoutMs = LIMITS.deadlineMs;
      const call: Call = { method: 'POST', path: '/media', jpeg, timeoutMs, signal };
      return (await signedIn<{ key: string }>(call)).key;
    },
    createRequest: (json, signal) =>
      followRequest({ method: 'POST', path: '/requests', json, signal }),
    getRequest: (id, { wait, after, signal } = {}) =>
      followRequest({
        method: 'GET',
        path: requestPath(id),
        query: { wait, after },
        timeoutMs: CALL_TIMEOUT_MS + (wait ?? 0) * SECOND_MS,
        signal,
      }),
    cancelRequest: id => followRequest({ method: 'POST', path: `${requestPath(id)}/cancel` }),
    deleteRequest: id => signedIn({ method: 'DELETE', path: requestPath(id) }),
    getHistory: cursor => signedIn({ method: 'GET', path: '/history', query: { cursor } }),
    clearHistory: () => signedIn({ method: 'DELETE', path: '/history' }),

    createCard: json => signedIn({ method: 'POST', path: '/cards', json }),
    getCard: shareToken => send({ method: 'GET', path: cardPath(shareToken) }),
    deleteCard: shareToken => signedIn({ method: 'DELETE', path: cardPath(shareToken) }),
    report: json => signedIn({ method: 'POST', path: '/reports', json }),
    recordEvent: json =>
      signedIn<void>({ method: 'POST', path: '/events', json }).catch(() => undefined),

    getOffer: () => signedIn({ method: 'GET', path: '/billing/offer' }),
    deliverPurchase: purchase => deliver(billing, changeMe, purchase),
    restoreSilently: () => deliverOwned(billing, changeMe),
  };
}
