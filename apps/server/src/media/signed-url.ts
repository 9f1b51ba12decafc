import { timingSafeEqual } from 'node:crypto';
import { DAY_MS } from '@aside/contract';
import type { Services } from '../services';

type Signer = Pick<Services, 'sign' | 'clock'>;

/** Good for one to two days, and the same all day so that the phone's cache works. */
export function signedUrl({ sign, clock }: Signer, origin: string, key: string): string {
  const expires = (Math.floor(clock.now() / DAY_MS) + 2) * DAY_MS;
  return `${origin}/media/${key}?expires=${expires}&signature=${sign(`media ${key} ${expires}`)}`;
}

export function isSigned(
  { sign, clock }: Signer,
  key: string,
  { expires = '', signature = '' }: { expires?: string; signature?: string }
): boolean {
  const given = Buffer.from(signature);
  const right = Buffer.from(sign(`media ${key} ${expires}`));
  return (
    given.length === right.length && timingSafeEqual(given, right) && Number(expires) > clock.now()
  );
}
