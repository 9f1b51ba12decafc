import type { FailureCode } from '@aside/contract';
import { countEnding } from '../quota/quota';
import { changeUser } from '../sessions/users';
import type { Db, RequestRow, UserRow } from '../storage/schema';
import { recordUsage } from '../usage/events';

type Response = Pick<
  RequestRow,
  | 'text'
  | 'sources'
  | 'imageKey'
  | 'thumbnailKey'
  | 'imageWidth'
  | 'imageHeight'
  | 'tokensIn'
  | 'tokensOut'
>;

export type Ending =
  | ({ status: 'done' } & Partial<Response>)
  | { status: 'failed'; errorCode: FailureCode }
  | { status: 'cancelled' };

export const UNAVAILABLE: Ending = { status: 'failed', errorCode: 'provider_unavailable' };

/**
 * The one way out of `running`: it frees the reserved unit, and counts it if the request is done.
 * False means that the request had ended already. `user` is from `lockUser`, and is kept current.
 */
export async function settle(
  trx: Db,
  user: UserRow,
  id: string,
  ending: Ending,
  now: number
): Promise<boolean> {
  const ended = await trx
    .updateTable('requests')
    .set({ ...ending, finishedAt: now, leaseUntil: null })
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .where('status', '=', 'running')
    .returning(['model', 'status', 'tokensIn', 'tokensOut'])
    .executeTakeFirst();
  if (!ended) return false;
  const counts = countEnding(user, ending.status === 'done', now);
  Object.assign(user, counts);
  await changeUser(trx, user.id, counts);
  await recordUsage(trx, { ...ended, userId: user.id, type: 'request', at: now });
  return true;
}
