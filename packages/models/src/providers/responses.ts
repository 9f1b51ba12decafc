import type {
  Response as Reply,
  ResponseCreateParamsStreaming,
  ResponseInputContent,
  ResponseStreamEvent,
} from 'openai/resources/responses/responses';
import { Fault, faultFrom } from '../attempts/faults';
import { MAX_OUTPUT_TOKENS, type Line, type RawAnswer, type TextCall } from './adapter';
import { openaiClient } from './clients';
import { isCommentary, isSearch, readOutput, type Result } from './output';
import { skimEvent } from './skim';
import { Transcript } from './transcript';

/** Perplexity may leave the reply out of it. */
interface FinalEvent {
  type: `response.${'completed' | 'incomplete' | 'cancelled' | 'failed'}`;
  response?: Partial<Reply>;
}

type StreamEvent =
  | ResponseStreamEvent
  | FinalEvent
  | { type: 'response.reasoning.search_results'; results?: Result[] };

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

function answerOf(event: FinalEvent, transcript: Transcript): RawAnswer {
  const { status, error, incomplete_details, output, usage } = event.response ?? {};
  const endedAs = (name: Reply['status']): boolean =>
    status === name || event.type === `response.${name}`;
  if (incomplete_details?.reason === 'content_filter') throw new Fault('refused');
  // Perplexity puts the error on the event itself.
  if (endedAs('failed') || endedAs('cancelled')) throw faultFrom(error ?? event);
  return {
    ...readOutput([output ?? [], ...transcript.take()]),
    isCutShort: endedAs('incomplete'),
    tokensIn: usage?.input_tokens ?? null,
    tokensOut: usage?.output_tokens ?? null,
  };
}

/** The Responses protocol, which OpenAI, Perplexity and xAI all speak. */
export async function respond(call: TextCall, line: Line, extras: Extras): Promise<RawAnswer> {
  const transcript = new Transcript();
  let final: FinalEvent | undefined;
  let isMuted = false;
  const send = line.streamingFetch((event: StreamEvent) => {
    switch (event.type) {
      case 'response.output_text.delta':
        if (isMuted || !event.delta) break;
        line.onWords(event.delta);
        transcript.addWords(event.delta);
        break;
      case 'response.output_item.added':
        isMuted = isCommentary(event.item);
        if (isSearch(event.item)) line.onSearch();
        transcript.openItem(event.item, event.output_index);
        break;
      case 'response.content_part.added':
        transcript.openPart();
        break;
      case 'response.output_text.annotation.added':
        transcript.addAnnotation(event.annotation ?? {}, event.output_index, event.content_index);
        break;
      case 'response.reasoning.search_results':
        transcript.addResults(event.results);
        break;
      case 'response.output_item.done':
        if (event.item) transcript.closeItem(event.item);
        break;
      case 'response.refusal.delta':
      case 'response.refusal.done':
        throw new Fault('refused');
      case 'response.completed':
      case 'response.incomplete':
      case 'response.cancelled':
      case 'response.failed':
        final = event;
    }
    return final !== undefined;
  }, skimEvent);
  const client = await openaiClient(call, send);
  await client.responses.create(requestFor(call, extras)).asResponse();
  if (!final) throw new Fault('cut_off');
  return answerOf(final, transcript);
}
