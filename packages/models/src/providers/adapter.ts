import type { EventSourceMessage } from 'eventsource-parser';
import type { Place, Usage } from '../types';

export interface Message {
  role: 'user' | 'assistant';
  content: string;
}

/** Gives as much of an event as its adapter reads, or undefined to have all of it parsed. */
export type Skim = (message: EventSourceMessage) => object | undefined;

/** One attempt's way to the provider, and back to the asker. */
export interface Line {
  /** For an SDK, when the reply comes whole. */
  fetch: typeof fetch;
  /**
   * For an SDK, when the reply is streamed. The SDK sees an empty reply once `onEvent` has
   * returned true for the final event, which is several times cheaper than its own iterator.
   */
  streamingFetch<Event>(onEvent: (event: Event) => boolean, skim?: Skim): typeof fetch;
  onWords(words: string): void;
  onSearch(): void;
}

export interface Call {
  key: string;
  url: string;
  /** A retry for which the operator has named no address of its own. */
  wantsSecondRegion: boolean;
  model: string;
  prompt: string;
  photo: Buffer | undefined;
}

export interface TextCall extends Call {
  instructions: string;
  history: Message[];
  timezone: string;
  /** For the search tool. The instructions name it already. */
  place: Place | undefined;
}

export interface Page {
  url: string;
  title?: string | null | undefined;
}

export interface Citation extends Page {
  /** Where the cited words end, in UTF-16 units. Some providers do not say. */
  end?: number | undefined;
}

/** What the model said between two searches. */
export interface Passage {
  text: string;
  citations: Citation[];
  isBeforeSearch: boolean;
}

export interface RawAnswer extends Usage {
  passages: Passage[];
  /** What the searches turned up, cited or not. */
  found: Page[];
  /** Set where the model cites by typing a result's number. */
  numbered?: Map<number, Page> | undefined;
  /** The model ran out of tokens. */
  isCutShort: boolean;
}

export interface RawImage extends Usage {
  base64: string | undefined;
}

/** An adapter only translates. It throws the SDK's error, or a Fault for one inside a 200. */
export interface Adapter {
  name: string;
  url: string;
  /** Set where a second region has its own host. */
  secondUrl?(model: string): string | undefined;
  answer?(call: TextCall, line: Line): Promise<RawAnswer>;
  draw?(call: Call, line: Line): Promise<RawImage>;
}

/** Room for a long answer and the reasoning before it. */
export const MAX_OUTPUT_TOKENS = 8192;
