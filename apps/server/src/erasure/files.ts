import type { Services } from '../services';

const BATCH = 25;

/** Removes some expired images. False means that there are no more, or that the store refused. */
export async function removeExpiredFiles({
  storage,
  files,
  clock,
  log,
}: Services): Promise<boolean> {
  const now = clock.now();
  const expired = await storage.db
    .selectFrom('media')
    .select('key')
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt')
    .limit(BATCH)
    .execute();
  if (expired.length === 0) return false;

  const removals = await Promise.allSettled(expired.map(({ key }) => files.remove(key)));
  await storage.write(async trx => {
    for (const [at, { key }] of expired.entries()) {
      // One that the store refuses goes to the back of the line, so that it holds up no other.
      await (removals[at]?.status === 'fulfilled'
        ? trx.deleteFrom('media').where('key', '=', key).execute()
        : trx.updateTable('media').set({ expiresAt: now }).where('key', '=', key).execute());
    }
  });
  const refusal = removals.find(removal => removal.status === 'rejected');
  if (refusal) log.error({ err: refusal.reason }, 'Could not remove an image');
  return !refusal;
}
