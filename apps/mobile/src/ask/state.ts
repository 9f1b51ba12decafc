import type { AskRequest, DraftUpdate, ModelId } from '@aside/contract';
import type { FollowUp } from '../cards/follow-up';
import type { Photo } from '../device/photos/types';
import { blankDraft, type Draft } from './draft';
import { failureProblem, type Problem } from './problems';

export type Step = 'uploading' | 'locating' | 'asking' | 'reopening';

export interface Job {
  step: Step;
  words: string;
}

/** Generating shows while there is a job, else Result while there is an answer, else Compose. */
export interface AskState {
  draft: Draft;
  job: Job | null;
  /**
   * The request whose outcome is not known. It outlives its job when the server was not heard
   * from, so that asking the same thing again cannot count twice.
   */
  pendingId: string | null;
  /** It stays through a Regenerate, so that one which fails takes nothing away. */
  answer: AskRequest | null;
  /** The answer has been put in the chat's message field. */
  isStaged: boolean;
  problem: Problem | null;
  isAskingConsent: boolean;
  /** The prompt takes the focus as soon as it can be typed in. */
  wantsKeyboard: boolean;
}

export type AskEvent =
  | { type: 'restored'; draft: Draft }
  | { type: 'edited'; change: Partial<Draft> }
  | { type: 'captioned'; change: Pick<Draft, 'caption' | 'captionPosition'> }
  | { type: 'prefilled'; text?: string; photo?: Photo }
  | { type: 'followedUp'; followUp: FollowUp }
  | { type: 'keyboardWanted' }
  | { type: 'keyboardOpened' }
  | { type: 'consentAsked' }
  | { type: 'consentClosed' }
  | { type: 'started'; id: string; step: Step; model: ModelId }
  | { type: 'heard'; update: DraftUpdate | null }
  | { type: 'ended'; request: AskRequest }
  | { type: 'failed'; problem: Problem; isOutcomeKnown: boolean }
  | { type: 'cancelled' }
  /** Word of a request that no job is following. Null means that the server has none. */
  | { type: 'learned'; id: string; request: AskRequest | null }
  | { type: 'problemDismissed' }
  | { type: 'promptReopened' }
  | { type: 'staged'; isStaged: boolean }
  | { type: 'sent' }
  | { type: 'cleared' };

export function composing(draft: Draft): AskState {
  return {
    draft,
    job: null,
    pendingId: null,
    answer: null,
    isStaged: false,
    problem: null,
    isAskingConsent: false,
    wantsKeyboard: false,
  };
}

export function isComposing({ job, answer }: AskState): boolean {
  return !job && !answer;
}

/** What is still being written is kept. What has been asked is not asked again. */
function nextDraft(state: AskState): Draft {
  return isComposing(state) ? state.draft : blankDraft(state.draft.model);
}

function withText(prompt: string, text = ''): string {
  return prompt.includes(text) ? prompt : [prompt.trimEnd(), text].filter(Boolean).join('\n');
}

function answered(state: AskState, answer: AskRequest): AskState {
  return { ...composing(state.draft), answer };
}

function whileWorking(state: AskState, job: Job, event: AskEvent): AskState {
  switch (event.type) {
    case 'heard': {
      const { update } = event;
      const words = update ? job.words.slice(0, update.from) + update.text : job.words;
      return { ...state, job: { step: 'asking', words } };
    }
    case 'ended': {
      const { status, errorCode } = event.request;
      if (status === 'done') return answered(state, event.request);
      const problem = status === 'failed' ? failureProblem(errorCode) : null;
      return { ...state, job: null, pendingId: null, problem };
    }
    case 'failed': {
      const { problem, isOutcomeKnown } = event;
      const draft =
        problem.kind === 'followUpGone' ? { ...state.draft, followUp: null } : state.draft;
      const pendingId = isOutcomeKnown ? null : state.pendingId;
      return { ...state, draft, job: null, pendingId, problem };
    }
    case 'cancelled':
      return { ...state, job: null };
    default:
      return state;
  }
}

function whileIdle(state: AskState, event: AskEvent): AskState {
  const { draft, answer } = state;
  switch (event.type) {
    case 'edited':
      return answer ? state : composing({ ...draft, ...event.change });
    case 'captioned':
      return { ...state, draft: { ...draft, ...event.change } };
    case 'keyboardWanted':
    case 'keyboardOpened':
      return { ...state, wantsKeyboard: event.type === 'keyboardWanted' };
    case 'consentAsked':
    case 'consentClosed':
      return { ...state, isAskingConsent: event.type === 'consentAsked' };
    case 'learned': {
      const { id, request } = event;
      if (id === answer?.id) {
        return request ? { ...state, answer: request } : composing(blankDraft(draft.model));
      }
      // With no such request yet, the id is kept: its submit may still be on its way.
      if (id !== state.pendingId || !request) return state;
      return request.status === 'done' ? answered(state, request) : { ...state, pendingId: null };
    }
    case 'problemDismissed':
      return { ...state, problem: null };
    case 'promptReopened':
      return { ...composing(draft), wantsKeyboard: true };
    case 'staged':
      return { ...state, isStaged: event.isStaged && answer !== null };
    case 'sent':
      // An earlier card may leave the message field after the next question has begun.
      return state.isStaged ? composing(blankDraft(draft.model)) : state;
    default:
      return state;
  }
}

export function reduce(state: AskState, event: AskEvent): AskState {
  switch (event.type) {
    case 'restored':
      return composing(event.draft);
    case 'cleared':
      return composing(blankDraft(state.draft.model));
    case 'prefilled': {
      const draft = nextDraft(state);
      const photo = event.photo ?? draft.photo;
      return composing({ ...draft, prompt: withText(draft.prompt, event.text), photo });
    }
    case 'followedUp': {
      const { followUp } = event;
      const draft = nextDraft(state);
      return { ...composing({ ...draft, followUp, model: followUp.model }), wantsKeyboard: true };
    }
    case 'started':
      return {
        ...composing({ ...state.draft, model: event.model }),
        answer: state.answer,
        job: { step: event.step, words: '' },
        pendingId: event.id,
      };
    default:
      return state.job ? whileWorking(state, state.job, event) : whileIdle(state, event);
  }
}
