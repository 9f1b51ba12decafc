import { sql, type SelectQueryBuilder } from 'kysely';
import { ApiError } from '../http/api-error';
import type { Db, RequestRow, Tables } from '../storage/schema';

export interface ListedRequest extends RequestRow {
  /** Separated by spaces. */
  shareTokens: string | null;
}

/** Clear all only moves `clearedSeq`, so every read of a request or a card must start here. */
export function undeletedRequests(
  db: Db
): SelectQueryBuilder<Tables, 'requests' | 'users', object> {
  return db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requests.userId')
    .whereRef('requests.seq', '>', 'users.clearedSeq');
}

export function requestsOf(
  db: Db,
  userId: string
): SelectQueryBuilder<Tables, 'requests' | 'users', ListedRequest> {
  return undeletedRequests(db)
    .where('requests.userId', '=', userId)
    .selectAll('requests')
    .select(eb =>
      eb
        .selectFrom('cards')
        .whereRef('cards.requestId', '=', 'requests.id')
        .select(sql<string | null>`string_agg(${sql.ref('shareToken')}, ' ')`.as('tokens'))
        .as('shareTokens')
    );
}

export function findRequest(
  db: Db,
  userId: string,
  id: string
): Promise<ListedRequest | undefined> {
  return requestsOf(db, userId).where('requests.id', '=', id).executeTakeFirst();
}

export function noSuchRequest(): ApiError {
  return new ApiError('not_found', 'This request does not exist.');
}

/** Another user's request does not exist either. */
export async function readRequest(db: Db, userId: string, id: string): Promise<ListedRequest> {
  const request = await findRequest(db, userId, id);
  if (!request) throw noSuchRequest();
  return request;
}

export async function runningIdsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('requests')
    .select('id')
    .where('userId', '=', userId)
    .where('leaseUntil', 'is not', null)
    .execute();
  return rows.map(row => row.id);
}
