import type { Insertable } from 'kysely';
import { v7 as uuid } from 'uuid';
import { prepare } from '../storage/prepare';
import type { Db, UsageEventRow } from '../storage/schema';

const insertEvent = prepare((db, row: UsageEventRow) => db.insertInto('usageEvents').values(row));

export async function recordUsage(
  trx: Db,
  event: Omit<Insertable<UsageEventRow>, 'id'>
): Promise<void> {
  const { model = null, status = null, tokensIn = null, tokensOut = null } = event;
  await insertEvent(trx, { ...event, id: uuid(), model, status, tokensIn, tokensOut });
}
