import { createParser, type EventSourceMessage } from 'eventsource-parser';
import type { Dispatcher } from 'undici';
import type { Skim } from '../providers/adapter';
import { parseEvent } from './event';
import { asFault, Fault } from './faults';

/** Several draft images fit, and a reply that never stops does not fill the memory. */
const MAX_REPLY_BYTES = 32 * 1024 * 1024;
/** Waiting for the end of a stream after its final event saves the connection for the next call. */
const LINGER_MS = 1000;

export interface Listener {
  /** Unset for a reply that comes whole. Returns true for the final event. */
  onEvent?: ((event: never) => boolean) | undefined;
  skim?: Skim | undefined;
  /** Once for each network read that brought something. */
  onProgress(): void;
  onFault(fault: Fault): void;
}

/** One HTTP call on undici's lowest level: web streams would cost more than all the rest. */
export class Exchange implements Dispatcher.DispatchHandler {
  /** For the SDK. A stream's events have gone to the listener, so its body is empty. */
  readonly response: Promise<Response>;
  private resolve!: (response: Response) => void;
  private reject!: (fault: Fault) => void;
  private controller: Dispatcher.DispatchController | undefined;
  private fault: Fault | undefined;
  private status = 0;
  private type = '';
  private chunks: Buffer[] = [];
  private bytes = 0;
  private events = 0;
  private isAnswered = false;
  private hasEnded = false;
  private linger: NodeJS.Timeout | undefined;
  private readonly decoder = new TextDecoder();
  private readonly parser = createParser({ onEvent: message => this.take(message) });

  constructor(private readonly listener: Listener) {
    this.response = new Promise((resolve, reject) => {
      this.resolve = resolve;
      this.reject = reject;
    });
  }

  /** Closes the connection, unless the reply is already complete. */
  abort(fault: Fault): void {
    if (this.isAnswered || this.fault) return;
    this.fault = fault;
    this.listener.onFault(fault);
    this.reject(fault);
    if (!this.hasEnded) this.controller?.abort(fault);
  }

  onRequestStart(controller: Dispatcher.DispatchController): void {
    this.controller = controller;
    if (this.fault) controller.abort(this.fault);
  }

  onResponseStart(_: unknown, status: number, headers: Record<string, unknown>): void {
    this.status = status;
    this.type = String(headers['content-type']);
  }

  onResponseData(_: unknown, chunk: Buffer): void {
    this.bytes += chunk.length;
    if (this.bytes > MAX_REPLY_BYTES) return this.abort(new Fault('too_long'));
    this.chunks.push(chunk);
    if (!this.isStream) return this.listener.onProgress();
    // All the chunks of one network read arrive before this runs. `queueMicrotask` costs more.
    if (this.chunks.length === 1) void Promise.resolve().then(() => this.drain());
  }

  onResponseEnd(): void {
    this.end();
    if (this.isAnswered) return;
    if (this.isStream) return this.abort(new Fault('cut_off'));
    const body = this.bytes > 0 ? Buffer.concat(this.chunks) : null;
    try {
      this.answer(
        new Response(body, { status: this.status, headers: { 'content-type': this.type } })
      );
    } catch (error) {
      this.abort(asFault(error));
    }
  }

  onResponseError(_: unknown, { code }: NodeJS.ErrnoException): void {
    this.end();
    this.abort(new Fault(this.status ? 'cut_off' : 'unreachable', { code }));
  }

  private get isStream(): boolean {
    return this.status === 200 && this.listener.onEvent !== undefined;
  }

  private end(): void {
    this.hasEnded = true;
    clearTimeout(this.linger);
    if (!this.isStream) return;
    this.drain();
    if (this.isAnswered || this.fault) return;
    try {
      // Some servers leave out the blank line that ends their last event.
      this.parser.feed('\n\n');
    } catch (error) {
      // Anything but a Fault is half an event, and the caller reports the cut.
      if (error instanceof Fault) this.abort(error);
    }
  }

  private drain(): void {
    const { chunks, events } = this;
    this.chunks = [];
    if (chunks.length === 0 || this.isAnswered || this.fault) return;
    try {
      // Joined, they would make one string large enough to cost the garbage collector dearly.
      for (const chunk of chunks) this.parser.feed(this.decoder.decode(chunk, { stream: true }));
      if (this.events > events) this.listener.onProgress();
    } catch (error) {
      this.abort(asFault(error));
    }
  }

  private take(message: EventSourceMessage): void {
    if (this.isAnswered) return;
    const event = this.listener.skim?.(message) ?? parseEvent(message);
    if (!event) return;
    this.events += 1;
    if (this.listener.onEvent?.(event as never)) this.answer(new Response());
  }

  private answer(response: Response): void {
    this.isAnswered = true;
    this.resolve(response);
    if (this.hasEnded) return;
    this.linger = setTimeout(() => this.controller?.abort(new Fault('cut_off')), LINGER_MS).unref();
  }
}

/** Turns what an SDK hands to `fetch` into what undici takes. */
export async function toDispatch(
  address: Parameters<typeof fetch>[0],
  init: RequestInit = {}
): Promise<Dispatcher.DispatchOptions> {
  const { origin, pathname, search } = new URL(String(address));
  const headers = Object.fromEntries(init.headers as Headers);
  let body: string | Buffer;
  if (typeof init.body === 'string') {
    body = init.body;
  } else {
    const form = new Response(init.body);
    body = Buffer.from(await form.arrayBuffer());
    headers['content-type'] = form.headers.get('content-type') ?? '';
  }
  return { origin, path: pathname + search, method: 'POST', headers, body };
}
