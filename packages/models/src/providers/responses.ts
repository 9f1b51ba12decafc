import type {
  Response as Reply,
  ResponseCreateParamsStreaming,
  ResponseInputContent,
  ResponseOutputItem,
  ResponseOutputText,
  ResponseStreamEvent,
} from 'openai/resources/responses/responses';
import { Fault, faultFrom } from '../attempts/faults';
import {
  MAX_OUTPUT_TOKENS,
  type Citation,
  type Line,
  type Page,
  type Passage,
  type RawAnswer,
  type TextCall,
} from './adapter';
import { openaiClient } from './clients';
import { skimEvent } from './skim';

/** Perplexity's own item and final event. */
type Item = ResponseOutputItem | { type: 'search_results'; results?: (Page & { id: number })[] };
type StreamEvent = ResponseStreamEvent | { type: 'response.cancelled'; response: Reply };

/** The search tools and options, which differ between the providers that speak this protocol. */
export type Extras = Partial<ResponseCreateParamsStreaming>;

function requestFor(call: TextCall, extras: Extras): ResponseCreateParamsStreaming {
  const question = [{ type: 'input_text', text: call.prompt }] as ResponseInputContent[];
  if (call.photo) {
    const image_url = `data:image/jpeg;base64,${call.photo.toString('base64')}`;
    // The SDK's type wants a `detail`, which OpenAI does not need and Perplexity rejects.
    question.push({ type: 'input_image', image_url } as ResponseInputContent);
  }
  const messages = [...call.history, { role: 'user' as const, content: question }];
  return {
    model: call.model,
    stream: true,
    store: false,
    max_output_tokens: MAX_OUTPUT_TOKENS,
    instructions: call.instructions,
    input: messages.map(message => ({ type: 'message', ...message })),
    ...extras,
  };
}

function isSearch(item: Item): boolean {
  return item.type.endsWith('_call') || item.type === 'search_results';
}

function isCommentary(item: Item): boolean {
  return item.type === 'message' && item.phase === 'commentary';
}

/** The offsets count code points. xAI sometimes gives none, or an empty range at the start. */
function citationsOf({ text, annotations }: ResponseOutputText): Citation[] {
  const astral = Array.from(
    text.matchAll(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g),
    (pair, before) => pair.index - before
  );
  return (annotations ?? [])
    .filter(annotation => annotation.type === 'url_citation')
    .map(({ url, title, end_index }) => ({
      url,
      title,
      end: end_index ? end_index + astral.filter(at => at < end_index).length : undefined,
    }));
}

function passagesOf(items: Item[]): Passage[] {
  // Results that are listed after the last message do not make narration of it.
  const lastMessage = items.findLastIndex(item => item.type === 'message');
  const lastSearch = items.findLastIndex((item, at) => at < lastMessage && isSearch(item));
  return items.flatMap((item, at) => {
    if (item.type !== 'message' || isCommentary(item)) return [];
    if (item.content.some(part => part.type === 'refusal')) throw new Fault('refused');
    return item.content
      .filter(part => part.type === 'output_text')
      .map(part => ({
        text: part.text,
        citations: citationsOf(part),
        isBeforeSearch: at < lastSearch,
      }));
  });
}

/** A number that two searches gave to different pages cannot be trusted for either. */
function byNumber(results: (Page & { id: number })[]): Map<number, Page> {
  const pages = new Map(results.map(result => [result.id, result]));
  for (const { id, url } of results) {
    if (pages.get(id)?.url !== url) pages.delete(id);
  }
  return pages;
}

function answerOf({ status, error, incomplete_details, output, usage }: Reply): RawAnswer {
  if (incomplete_details?.reason === 'content_filter') throw new Fault('refused');
  if (status === 'failed' || status === 'cancelled') throw faultFrom(error ?? {});
  const items: Item[] = output;
  const results = items.flatMap(item => (item.type === 'search_results' && item.results) || []);
  const consulted = items.flatMap(
    item =>
      (item.type === 'web_search_call' && item.action?.type === 'search' && item.action.sources) ||
      []
  );
  return {
    passages: passagesOf(items),
    found: [...results, ...consulted],
    numbered: results.length > 0 ? byNumber(results) : undefined,
    isCutShort: status === 'incomplete',
    tokensIn: usage?.input_tokens ?? null,
    tokensOut: usage?.output_tokens ?? null,
  };
}

/** The Responses protocol. Deltas only feed the draft, as the final event holds the whole reply. */
export async function respond(call: TextCall, line: Line, extras: Extras): Promise<RawAnswer> {
  let reply: Reply | undefined;
  let isMuted = false;
  const send = line.streamingFetch((event: StreamEvent) => {
    switch (event.type) {
      case 'response.output_text.delta':
        if (!isMuted) line.onWords(event.delta);
        return false;
      case 'response.output_item.added':
        isMuted = isCommentary(event.item);
        if (isSearch(event.item)) line.onSearch();
        return false;
      case 'response.completed':
      case 'response.incomplete':
      case 'response.cancelled':
        reply = event.response;
        return true;
      case 'response.failed':
        // Perplexity puts the error on the event itself.
        throw faultFrom(event.response?.error ?? event);
      case 'error':
        throw faultFrom(event);
      default:
        return false;
    }
  }, skimEvent);
  const client = await openaiClient(call, send);
  await client.responses.create(requestFor(call, extras)).asResponse();
  if (!reply) throw new Fault('cut_off');
  return answerOf(reply);
}
