import type {
  ContentBlock,
  ContentBlockParam,
  MessageCreateParamsStreaming,
  MessageDeltaUsage,
  MessageParam,
  RawContentBlockDelta,
  RawMessageStreamEvent,
  StopReason,
} from '@anthropic-ai/sdk/resources/messages';
import { Fault } from '../attempts/faults';
import {
  MAX_OUTPUT_TOKENS,
  type Adapter,
  type Line,
  type Page,
  type Passage,
  type RawAnswer,
  type TextCall,
} from './adapter';
import { anthropicClient } from './clients';
import { approximateLocation } from './location';

const MAX_SEARCHES = 4;
const MAX_CALLS = 5;

/** A tool's input is streamed as pieces of JSON. */
type Block = ContentBlock & { inputJson?: string };

interface Reply {
  blocks: Block[];
  stopReason: StopReason | null;
  usage: Partial<MessageDeltaUsage>;
}

function requestFor(call: TextCall, paused: Block[]): MessageCreateParamsStreaming {
  const question: ContentBlockParam[] = [{ type: 'text', text: call.prompt }];
  if (call.photo) {
    const data = call.photo.toString('base64');
    question.unshift({ type: 'image', source: { type: 'base64', media_type: 'image/jpeg', data } });
  }
  const messages: MessageParam[] = [...call.history, { role: 'user', content: question }];
  if (paused.length > 0) messages.push({ role: 'assistant', content: paused.flatMap(toParam) });
  return {
    model: call.model,
    stream: true,
    max_tokens: MAX_OUTPUT_TOKENS,
    output_config: { effort: 'medium' },
    inference_geo: call.wantsSecondRegion ? 'us' : undefined,
    system: call.instructions,
    messages,
    // Current models reject a forced tool choice, so only the instructions ask for a search.
    tools: [
      {
        type: 'web_search_20250305',
        name: 'web_search',
        max_uses: MAX_SEARCHES,
        user_location: approximateLocation(call),
      },
    ],
  };
}

function toParam({ inputJson, ...block }: Block): ContentBlockParam[] {
  if (block.type === 'text' && block.text === '') return [];
  return [(inputJson ? { ...block, input: JSON.parse(inputJson) } : block) as ContentBlockParam];
}

function applyDelta(block: Block, delta: RawContentBlockDelta, line: Line): void {
  if (block.type === 'text' && delta.type === 'text_delta' && delta.text) {
    block.text += delta.text;
    line.onWords(delta.text);
  } else if (block.type === 'text' && delta.type === 'citations_delta') {
    (block.citations ??= []).push(delta.citation);
  } else if (block.type === 'thinking' && delta.type === 'thinking_delta') {
    block.thinking += delta.thinking ?? '';
  } else if (block.type === 'thinking' && delta.type === 'signature_delta') {
    block.signature = delta.signature;
  } else if (delta.type === 'input_json_delta') {
    block.inputJson = (block.inputJson ?? '') + (delta.partial_json ?? '');
  }
}

async function stream(call: TextCall, paused: Block[], line: Line): Promise<Reply> {
  const reply: Reply = { blocks: [], stopReason: null, usage: {} };
  const byIndex = new Map<number, Block>();

  /** A proxy may skip an index, a block's empty fields or the whole event that starts it. */
  function open(index: number, block: Block = { type: 'text', text: '', citations: null }): Block {
    if (block.type === 'text') line.onWords((block.text ??= ''));
    if (block.type === 'thinking') block.thinking ??= '';
    if (block.type === 'server_tool_use') line.onSearch();
    reply.blocks.push(block);
    byIndex.set(index, block);
    return block;
  }

  const send = line.streamingFetch((event: RawMessageStreamEvent) => {
    switch (event.type) {
      case 'content_block_delta':
        applyDelta(byIndex.get(event.index) ?? open(event.index), event.delta, line);
        break;
      case 'content_block_start':
        open(event.index, event.content_block);
        break;
      case 'message_start':
        reply.usage = event.message?.usage ?? {};
        break;
      case 'message_delta': {
        reply.stopReason = event.delta?.stop_reason ?? reply.stopReason;
        const counts = Object.entries(event.usage ?? {}).filter(([, count]) => count !== null);
        reply.usage = { ...reply.usage, ...Object.fromEntries(counts) };
      }
    }
    return event.type === 'message_stop';
  });
  const client = await anthropicClient(call, send);
  await client.messages.create(requestFor(call, paused)).asResponse();
  return reply;
}

/** Text blocks break mid-sentence, each around the words that its citations support. */
function passagesOf(blocks: Block[]): Passage[] {
  const passages: Passage[] = [];
  let passage: Passage = { text: '', citations: [], isBeforeSearch: false };
  for (const block of blocks) {
    if (block.type === 'server_tool_use') {
      passages.push({ ...passage, isBeforeSearch: true });
      passage = { text: '', citations: [], isBeforeSearch: false };
    } else if (block.type === 'text') {
      passage.text += block.text;
      for (const cited of block.citations ?? []) {
        if (cited.type !== 'web_search_result_location') continue;
        passage.citations.push({ url: cited.url, title: cited.title, end: passage.text.length });
      }
    }
  }
  return [...passages, passage];
}

/** A search that failed has an error where its results would be. */
function resultsOf(block: Block): Page[] {
  return block.type === 'web_search_tool_result' && Array.isArray(block.content)
    ? block.content
    : [];
}

async function answer(call: TextCall, line: Line): Promise<RawAnswer> {
  const blocks: Block[] = [];
  let tokensIn = 0;
  let tokensOut = 0;
  for (let calls = 0; calls < MAX_CALLS; calls++) {
    const { stopReason, usage, ...reply } = await stream(call, blocks, line);
    blocks.push(...reply.blocks);
    tokensIn +=
      (usage.input_tokens ?? 0) +
      (usage.cache_creation_input_tokens ?? 0) +
      (usage.cache_read_input_tokens ?? 0);
    tokensOut += usage.output_tokens ?? 0;

    if (stopReason === 'refusal') throw new Fault('refused');
    // A long search pauses, and goes on when it is sent back what it has so far.
    if (stopReason === 'pause_turn') continue;
    return {
      passages: passagesOf(blocks),
      found: blocks.flatMap(resultsOf),
      isCutShort: stopReason === 'max_tokens' || stopReason === 'model_context_window_exceeded',
      tokensIn,
      tokensOut,
    };
  }
  throw new Fault('too_long');
}

export const anthropic: Adapter = { name: 'Anthropic', url: 'https://api.anthropic.com', answer };
