import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { InvalidReceipt } from '../types';
import { CLOCK_SKEW_MS, verifyChain } from './chain';

const certificateField = z
  .string()
  .transform(der => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateField, certificateField, certificateField]);
const payloadSchema = z.looseObject({ signedDate: z.number().optional() });

/** The payload of a JWS, provided that the App Store signed it. */
export async function openSigned(jws: string, rootSha256: string, now: number): Promise<unknown> {
  try {
    const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const payload = payloadSchema.parse(decodeJwt(jws));
    const signedAt = payload.signedDate ?? now;
    verifyChain(chain, rootSha256, signedAt);
    await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    if (signedAt > now + CLOCK_SKEW_MS) throw new InvalidReceipt('It is dated in the future.');
    return payload;
  } catch (error) {
    if (error instanceof InvalidReceipt) throw error;
    throw new InvalidReceipt('It was not signed by the App Store, or was altered.');
  }
}
