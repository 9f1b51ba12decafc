import type { Insertable } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Db, UsageEventRow } from '../storage/schema';

export async function recordUsage(
  trx: Db,
  event: Omit<Insertable<UsageEventRow>, 'id'>
): Promise<void> {
  await trx
    .insertInto('usageEvents')
    .values({ id: uuid(), ...event })
    .execute();
}
