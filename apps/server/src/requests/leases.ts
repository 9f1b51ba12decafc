import { SECOND_MS } from '@aside/contract';
import type { Services } from '../services';
import { tryLockUser } from '../sessions/users';
import { settle, UNAVAILABLE } from './settle';

export const LEASE_MS = 20 * SECOND_MS;

/** Renews the leases of the requests that run here, and fails those that a dead process left. */
export async function sweepLeases({ storage, board, clock, log }: Services): Promise<void> {
  const now = clock.now();
  const ours = board.runningIds;
  if (ours.length > 0) {
    await storage.write(trx =>
      trx
        .updateTable('requests')
        .set({ leaseUntil: now + LEASE_MS })
        .where('id', 'in', ours)
        .where('status', '=', 'running')
        .execute()
    );
  }

  const lapsed = await storage.db
    .selectFrom('requests')
    .select(['id', 'userId'])
    .where('leaseUntil', '<=', now)
    .execute();
  for (const { id, userId } of lapsed) {
    await storage.write(async trx => {
      const user = await tryLockUser(trx, userId);
      if (user) await settle(trx, user, id, UNAVAILABLE, now);
    });
    board.end(id);
    log.warn({ id }, 'Failed a request that its process had abandoned');
  }
}
