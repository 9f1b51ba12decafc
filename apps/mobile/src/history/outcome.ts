import { FAILURE_MESSAGES, type AskRequest } from '@aside/contract';

/** What to say of a request that has no response to show. */
export function outcomeOf({ status, errorCode }: AskRequest): string {
  if (status === 'cancelled') return 'Cancelled.';
  if (status === 'failed') return FAILURE_MESSAGES[errorCode ?? 'provider_unavailable'];
  return 'Still working…';
}
