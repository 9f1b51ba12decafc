import type { KeyObject } from 'node:crypto';
import { SECOND_MS } from '@aside/contract';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { call, readReply } from '../http';
import { parseOrRefuse } from '../parse';
import { InvalidReceipt, type Snapshot, type StoreClient } from '../types';
import { APPLE_ROOT_SHA256 } from './chain';
import {
  keyOf,
  notificationSchema,
  purchaseSchema,
  renewalSchema,
  statusesSchema,
  SUBSCRIPTION_TYPE,
  toSnapshot,
  transactionSchema,
  type SignedState,
  type Transaction,
} from './payloads';
import { openSigned } from './signed';

export interface AppStoreOptions {
  productId: string;
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  now(): number;
  /** These three are for a stand-in. */
  url?: string;
  sandboxUrl?: string;
  rootSha256?: string;
}

const FOREIGN = 'It is for another app.';
const UNKNOWN = 'The App Store does not know it. If you have just paid, try Restore in a minute.';
const UNREADABLE = 'It is not in the form that the App Store sends.';

const deliverySchema = z.object({ signedPayload: z.string() });
const unknownTransactionSchema = z.object({ errorCode: z.literal([4040005, 4040010]) });

export function createAppStore(options: AppStoreOptions): StoreClient {
  const { productId, bundleId, now } = options;
  const urls = {
    production: options.url ?? 'https://api.storekit.apple.com',
    sandbox: options.sandboxUrl ?? options.url ?? 'https://api.storekit-sandbox.apple.com',
  };

  function open(jws: string): Promise<unknown> {
    return openSigned(jws, options.rootSha256 ?? APPLE_ROOT_SHA256, now());
  }

  /** Null for something else that this app sells. */
  async function openTransaction(jws: string): Promise<Transaction | null> {
    const payload = await open(jws);
    const purchase = parseOrRefuse(purchaseSchema, payload, UNREADABLE);
    if (purchase.bundleId !== bundleId) throw new InvalidReceipt(FOREIGN);
    if (purchase.productId !== productId || purchase.type !== SUBSCRIPTION_TYPE) return null;
    return parseOrRefuse(transactionSchema, payload, UNREADABLE);
  }

  async function openState(state: SignedState): Promise<Snapshot | null> {
    const { signedTransactionInfo, signedRenewalInfo } = state;
    const transaction = signedTransactionInfo && (await openTransaction(signedTransactionInfo));
    if (!transaction) return null;
    const renewal = signedRenewalInfo
      ? parseOrRefuse(renewalSchema, await open(signedRenewalInfo), UNREADABLE)
      : undefined;
    return toSnapshot(transaction, renewal, state.status);
  }

  function apiToken(): Promise<string> {
    const issuedAt = Math.floor(now() / SECOND_MS);
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + 300)
      .sign(options.privateKey);
  }

  return {
    async openProof(proof) {
      const transaction = await openTransaction(proof);
      if (!transaction) throw new InvalidReceipt('It is for another product.');
      const key = keyOf(transaction);
      if (transaction.revocationDate || transaction.expiresDate <= now()) return { key };
      // A receipt shows only that its period was paid for. Anything else heard of that period,
      // such as a refund, outranks it.
      return { key, snapshot: { ...toSnapshot(transaction), asOf: 0 } };
    },

    async openNotification({ body }) {
      const { signedPayload } = parseOrRefuse(deliverySchema, body, 'It is not signed.');
      const payload = await open(signedPayload);
      const { data, signedDate } = parseOrRefuse(notificationSchema, payload, UNREADABLE);
      if (!data) return null;
      // The sandbox leaves the app's id out.
      const isOurApp = data.environment === 'Sandbox' || data.appAppleId === options.appId;
      if (data.bundleId !== bundleId || !isOurApp) throw new InvalidReceipt(FOREIGN);
      const state = await openState(data);
      return state && { key: state, snapshot: { ...state, asOf: signedDate } };
    },

    async read({ environment, storeId }) {
      // Only the purchase's own environment is asked: production answers 401 until the app's first
      // release. https://github.com/apple/app-store-server-library-node/issues/37
      const url = `${urls[environment]}/inApps/v1/subscriptions/${encodeURIComponent(storeId)}`;
      const headers = { authorization: `Bearer ${await apiToken()}` };
      const askedAt = now();
      const reply = await call('The App Store', url, { headers });
      if (unknownTransactionSchema.safeParse(reply.body).success) throw new InvalidReceipt(UNKNOWN);
      const state = readReply(reply, statusesSchema)
        .data.flatMap(group => group.lastTransactions)
        .find(entry => entry.originalTransactionId === storeId);
      const snapshot = state && (await openState(state));
      if (snapshot?.storeId !== storeId || snapshot.environment !== environment) {
        throw new InvalidReceipt(UNKNOWN);
      }
      return { ...snapshot, asOf: Math.max(snapshot.asOf, askedAt), isReading: true };
    },
  };
}
