import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { parseOrRefuse } from '../parse';
import { InvalidReceipt, StoreUnavailable, type Delivery } from '../types';

const UNSIGNED = 'It does not carry a valid push token.';

const envelopeSchema = z.object({ message: z.object({ data: z.string() }) });

/** Gives a function that opens a Pub/Sub push, provided that our own push account sent it. */
export function createPushOpener(
  pushEmail: string,
  keysUrl: string,
  now: () => number
): (delivery: Delivery) => Promise<unknown> {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const findKey: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      throw new StoreUnavailable("Google's signing keys could not be fetched.");
    });

  return async ({ authorization = '', body, url }) => {
    try {
      const { payload } = await jwtVerify(authorization.replace(/^Bearer /i, ''), findKey, {
        algorithms: ['RS256'],
        issuer: ['accounts.google.com', 'https://accounts.google.com'],
        audience: url,
        requiredClaims: ['exp'],
        currentDate: new Date(now()),
      });
      // Google signs such a token for any of its customers, with any audience.
      if (payload.email !== pushEmail || payload.email_verified !== true) {
        throw new InvalidReceipt('It was pushed by another account.');
      }
    } catch (error) {
      throw error instanceof InvalidReceipt || error instanceof StoreUnavailable
        ? error
        : new InvalidReceipt(UNSIGNED);
    }
    const { message } = parseOrRefuse(envelopeSchema, body, 'It is not a Pub/Sub message.');
    return new Response(Buffer.from(message.data, 'base64')).json().catch(() => undefined);
  };
}
