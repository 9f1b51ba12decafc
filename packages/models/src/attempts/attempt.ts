import type { Draft } from '../citations/draft';
import type { Line, Skim } from '../providers/adapter';
import { Exchange, toDispatch, type Listener } from './exchange';
import { asFault, Fault } from './faults';
import type { Pool } from './pool';

export interface Conditions {
  pool: Pool;
  draft: Draft;
  signal: AbortSignal;
  timeLeftMs: number;
  /** Unset on the last attempt, which may as well use all the time that is left. */
  silenceMs: number | undefined;
  answerUnits: number;
}

/** Runs an adapter once. It ends at the first fault, whatever the SDK is doing at the time. */
export async function attempt<Result>(
  work: (line: Line) => Promise<Result>,
  { pool, draft, signal, timeLeftMs, silenceMs, answerUnits }: Conditions
): Promise<Result | Fault> {
  let settle!: (result: Result | Fault) => void;
  const settled = new Promise<Result | Fault>(resolve => (settle = resolve));
  let exchange: Exchange | undefined;
  let fault: Fault | undefined;
  let silence: NodeJS.Timeout | undefined;
  let units = 0;

  function fail(cause: Fault): void {
    fault ??= cause;
    settle(fault);
    exchange?.abort(fault);
  }

  function onProgress(): void {
    silence?.refresh();
    draft.flush();
  }

  function fetchFor(onEvent?: Listener['onEvent'], skim?: Skim): typeof fetch {
    return async (address, init) => {
      const request = await toDispatch(address, init);
      const dispatcher = await pool.dispatcher();
      if (fault) throw fault;
      // Counted from here, so that loading an SDK is not held against the provider.
      if (silenceMs) silence ??= setTimeout(() => fail(new Fault('silent')), silenceMs);
      exchange = new Exchange({ onEvent, skim, onProgress, onFault: fail });
      dispatcher.dispatch(request, exchange);
      return exchange.response;
    };
  }

  const cancel = (): void => fail(new Fault('cancelled'));
  if (signal.aborted) return new Fault('cancelled');
  signal.addEventListener('abort', cancel);
  const deadline = setTimeout(() => fail(new Fault('deadline')), timeLeftMs);

  work({
    fetch: fetchFor(),
    streamingFetch: fetchFor,
    onSearch: () => draft.clear(),
    onWords(words) {
      units += words.length;
      if (units > answerUnits) throw new Fault('too_long');
      draft.push(words);
    },
  }).then(settle, (error: unknown) => fail(asFault(error)));

  const result = await settled;
  signal.removeEventListener('abort', cancel);
  clearTimeout(deadline);
  clearTimeout(silence);
  return result;
}
