import {
  isImageModel,
  LIMITS,
  SECOND_MS,
  type AskRequest,
  type Coordinates,
  type ModelId,
} from '@aside/contract';
import { hasEnded, type Api } from '../api/client';
import { hasCode } from '../api/error';
import type { Photo } from '../device/photos/types';
import { requestFields, type Draft } from './draft';
import { submitProblem, TIMED_OUT, UNHEARD, uploadProblem } from './problems';
import type { AskEvent } from './state';

const BLIP_PAUSE_MS = SECOND_MS;

export interface RunnerOptions {
  api: Pick<Api, 'createRequest' | 'getRequest' | 'cancelRequest'>;
  newId(): string;
  timezone(): string | undefined;
  uploadPhoto(photo: Photo, signal: AbortSignal): Promise<string>;
  locate(signal: AbortSignal): Promise<Coordinates | undefined>;
}

/** The network's side of the flow. It runs one job at a time, and reports only through events. */
interface Runner {
  submit(draft: Draft, model: ModelId, pendingId: string | null): void;
  /** Follows a request from an earlier opening. `ifGone` is sent if the server has none. */
  reopen(id: string, model: ModelId, ifGone: AskEvent): void;
  /** Stops listening. The server carries on. */
  leave(): void;
  /** Cancels on the server, and gives the final state. */
  cancel(id: string): Promise<AskRequest | null>;
  find(id: string): Promise<AskRequest | null>;
}

function nullIfUnknown(error: unknown): null {
  if (hasCode(error, 'not_found')) return null;
  throw error;
}

export function createRunner(options: RunnerOptions, dispatch: (event: AskEvent) => void): Runner {
  const { api } = options;
  let job = new AbortController();
  let deadline: ReturnType<typeof setTimeout> | undefined;
  /** The last submit or cancel. What follows waits for it, so that neither overtakes the other. */
  let lastWrite: Promise<unknown> = Promise.resolve();

  function inTurn<T>(call: () => Promise<T>): Promise<T> {
    const result = lastWrite.then(call);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  const cancel: Runner['cancel'] = id => inTurn(() => api.cancelRequest(id).catch(nullIfUnknown));
  const find: Runner['find'] = id => inTurn(() => api.getRequest(id).catch(nullIfUnknown));

  function leave(): void {
    job.abort();
    clearTimeout(deadline);
  }

  /** A job gives the event that ends it. One that was left has no more say. */
  function run(work: (signal: AbortSignal) => Promise<AskEvent | undefined>): void {
    leave();
    const { signal } = (job = new AbortController());
    void work(signal).then(event => event && !signal.aborted && dispatch(event));
  }

  async function timeOut(id: string): Promise<AskEvent> {
    try {
      const request = await cancel(id);
      if (request?.status === 'done') return { type: 'ended', request };
      return { type: 'failed', problem: TIMED_OUT, isOutcomeKnown: true };
    } catch {
      return { type: 'failed', problem: UNHEARD, isOutcomeKnown: false };
    }
  }

  function startClock(id: string): void {
    deadline = setTimeout(() => run(() => timeOut(id)), LIMITS.deadlineMs);
  }

  async function poll(
    id: string,
    signal: AbortSignal,
    ifGone: AskEvent = { type: 'cancelled' },
    wait: number = LIMITS.waitSeconds
  ): Promise<AskEvent | undefined> {
    let after = 0;
    while (!signal.aborted) {
      try {
        const request = await api.getRequest(id, { wait, after, signal });
        if (hasEnded(request)) return { type: 'ended', request };
        if (!signal.aborted) dispatch({ type: 'heard', update: request.draft });
        after = request.draft?.cursor ?? after;
        wait = LIMITS.waitSeconds;
      } catch (error) {
        if (hasCode(error, 'not_found')) return ifGone;
        await new Promise<void>(resolve => setTimeout(resolve, BLIP_PAUSE_MS));
      }
    }
    return undefined;
  }

  async function send(
    draft: Draft,
    model: ModelId,
    id: string,
    signal: AbortSignal
  ): Promise<AskEvent | undefined> {
    const body = { ...requestFields(draft, model), id, timezone: options.timezone() };
    if (draft.photo) {
      dispatch({ type: 'started', id, model, step: 'uploading' });
      try {
        body.inputImageKey = await options.uploadPhoto(draft.photo, signal);
      } catch (error) {
        return { type: 'failed', problem: uploadProblem(error), isOutcomeKnown: false };
      }
    }
    if (!isImageModel(model) && !signal.aborted) {
      dispatch({ type: 'started', id, model, step: 'locating' });
      body.location = await options.locate(signal);
    }
    if (signal.aborted) return undefined;

    dispatch({ type: 'started', id, model, step: 'asking' });
    startClock(id);
    // Never aborted: a cancel has to reach the server after the request that it names.
    const request = await inTurn(() => api.createRequest(body));
    return hasEnded(request) ? { type: 'ended', request } : poll(id, signal);
  }

  /** Asks what became of the last try first, as it may have been answered and counted. */
  async function resend(
    draft: Draft,
    model: ModelId,
    id: string,
    signal: AbortSignal
  ): Promise<AskEvent | undefined> {
    dispatch({ type: 'started', id, model, step: 'asking' });
    const earlier = await find(id);
    if (signal.aborted) return undefined;
    if (earlier?.status === 'done') return { type: 'ended', request: earlier };
    if (!earlier) return send(draft, model, id, signal);
    if (hasEnded(earlier)) return send(draft, model, options.newId(), signal);
    startClock(id);
    return poll(id, signal);
  }

  return {
    submit: (draft, model, pendingId) =>
      run(signal =>
        (pendingId
          ? resend(draft, model, pendingId, signal)
          : send(draft, model, options.newId(), signal)
        ).catch((error: unknown) => ({
          type: 'failed',
          problem: submitProblem(error, draft.followUp !== null),
          isOutcomeKnown: !hasCode(error, 'offline', 'unavailable'),
        }))
      ),
    reopen: (id, model, ifGone) =>
      run(signal => {
        dispatch({ type: 'started', id, model, step: 'reopening' });
        startClock(id);
        // The first look is not held, so that the screen soon knows that it is still running.
        return poll(id, signal, ifGone, 0);
      }),
    leave,
    cancel,
    find,
  };
}
