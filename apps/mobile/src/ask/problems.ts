import { DELETED_MESSAGE, FAILURE_MESSAGES, type FailureCode } from '@aside/contract';
import { hasCode, messageOf } from '../api/error';

/** Why the last try gave no answer. */
export interface Problem {
  kind: 'failed' | 'limit' | 'followUpGone';
  title: string;
  detail?: string;
}

const NOT_COUNTED = 'It was not counted.';

export const TIMED_OUT: Problem = {
  kind: 'failed',
  title: 'The model took too long to answer.',
  detail: NOT_COUNTED,
};

/** The request may be done by now, so this one promises nothing about the count. */
export const UNHEARD: Problem = {
  kind: 'failed',
  title: 'The server did not answer.',
  detail: 'Retry will not count it twice.',
};

export function failureProblem(code: FailureCode | null): Problem {
  const title = FAILURE_MESSAGES[code ?? 'provider_unavailable'];
  return { kind: 'failed', title, detail: NOT_COUNTED };
}

export function uploadProblem(error: unknown): Problem {
  return { kind: 'failed', title: 'The photo could not be uploaded.', detail: messageOf(error) };
}

export function submitProblem(error: unknown, isFollowUp: boolean): Problem {
  if (isFollowUp && hasCode(error, 'deleted', 'not_found')) {
    return {
      kind: 'followUpGone',
      title: DELETED_MESSAGE,
      detail: 'Your prompt is kept, and can be asked without it.',
    };
  }
  if (hasCode(error, 'offline')) return UNHEARD;
  return { kind: hasCode(error, 'quota_exceeded') ? 'limit' : 'failed', title: messageOf(error) };
}
