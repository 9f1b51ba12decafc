import { SECOND_MS, type DraftUpdate } from '@aside/contract';
import type { ServerResponse } from 'node:http';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { readRequest, type ListedRequest } from './queries';

/** How long even a poll with no `wait` gives another process to pass its words on. */
const RELAY_MS = 50;

export interface Poll {
  userId: string;
  id: string;
  after: number;
  waitMs: number;
  /** Its closing ends the wait. */
  connection: ServerResponse;
}

export interface PollResult {
  row: ListedRequest;
  draft: DraftUpdate | null;
}

async function poll(
  { storage, board }: Services,
  { userId, id, after, waitMs, connection }: Poll
): Promise<PollResult> {
  const isHere = board.isRunningHere(id, userId);
  // The hold comes before the first read, so that an end between the two cannot be missed.
  const hold = board.hold(id, after, isHere ? waitMs : Math.max(waitMs, RELAY_MS));
  connection.once('close', hold.release);
  if (!isHere) {
    const row = await readRequest(storage.db, userId, id);
    if (row.status !== 'running') return { row, draft: null };
    board.askRunner(id, after, waitMs);
  }
  const draft = await hold.news;
  const row = await readRequest(storage.db, userId, id);
  if (row.status !== 'running' && board.isRunningHere(id, userId)) await storage.synced();
  return { row, draft };
}

/** Gives a function that answers polls, within the limits on how many are held at once. */
export function createPoller(services: Services): (input: Poll) => Promise<PollResult> {
  const { ASIDE_HELD_POLLS, ASIDE_HELD_POLLS_PER_USER = Infinity } = services.settings;
  const heldBy = new Map<string, number>();
  let held = 0;

  function count(userId: string, change: number): void {
    held += change;
    const own = (heldBy.get(userId) ?? 0) + change;
    if (own > 0) heldBy.set(userId, own);
    else heldBy.delete(userId);
  }

  return async input => {
    if (input.waitMs === 0) return poll(services, input);
    if (held >= ASIDE_HELD_POLLS || (heldBy.get(input.userId) ?? 0) >= ASIDE_HELD_POLLS_PER_USER) {
      throw new ApiError('rate_limited', 'Too many polls are waiting.', {
        retryAfterMs: SECOND_MS,
      });
    }
    count(input.userId, 1);
    try {
      return await poll(services, input);
    } finally {
      count(input.userId, -1);
    }
  };
}
