import { DELETED_MESSAGE, type NewRequest } from '@aside/contract';
import type { Turn } from '@aside/models';
import { ApiError } from '../http/api-error';
import type { Db, RequestRow } from '../storage/schema';
import { sourcesOf } from './describe';
import { findRequest, noSuchRequest, wholeRequests } from './queries';

const MAX_TURNS = 4;
const MAX_ANSWER_CHARACTERS = 6000;

type Link = Pick<NewRequest, 'followUpCard' | 'followUpRequest'>;

export interface FollowUp {
  /** Oldest first. */
  context: Turn[];
  /** The image that was followed up on, which goes along as the photo. */
  imageKey: string | null;
}

/** Through a card, `imageKey` is the image that the card shows. */
async function findEarlier(
  db: Db,
  userId: string,
  { followUpCard, followUpRequest }: Link
): Promise<RequestRow | undefined> {
  if (followUpRequest) return findRequest(db, userId, followUpRequest);
  if (!followUpCard) return undefined;
  const row = await wholeRequests(db)
    .innerJoin('cards', 'cards.requestId', 'requests.id')
    .where('cards.shareToken', '=', followUpCard)
    .select('cards.imageKey as shownKey')
    .executeTakeFirst();
  return row && { ...row, imageKey: row.shownKey };
}

function toTurn(row: RequestRow, isOwn: boolean): Turn {
  return {
    question: isOwn ? row.prompt : null,
    answer: Array.from(row.text ?? '')
      .slice(0, MAX_ANSWER_CHARACTERS)
      .join(''),
    sources: sourcesOf(row),
  };
}

/** The chain is read afresh each time, so whatever has been deleted since drops out of it. */
export async function readFollowUp(db: Db, userId: string, link: Link): Promise<FollowUp> {
  if (link.followUpCard && link.followUpRequest) {
    throw new ApiError('invalid_request', 'followUpCard: cannot go with followUpRequest');
  }
  const parent = await findEarlier(db, userId, link);
  if (!parent && link.followUpCard) throw new ApiError('deleted', DELETED_MESSAGE);
  if (!parent && link.followUpRequest) throw noSuchRequest();
  if (parent && parent.status !== 'done') {
    throw new ApiError('conflict', 'followUpRequest: has no response to follow up on');
  }

  const context: Turn[] = [];
  let row = parent;
  while (row) {
    const isOwn = row.userId === userId;
    context.unshift(toTurn(row, isOwn));
    // What led up to someone else's card is theirs alone.
    row = isOwn && context.length < MAX_TURNS ? await findEarlier(db, userId, row) : undefined;
  }
  return { context, imageKey: parent?.imageKey ?? null };
}
