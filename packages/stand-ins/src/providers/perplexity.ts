import { z } from 'zod';
import { countryCode, someText } from './fields';
import {
  messageItem,
  questionOf,
  responseOf,
  responsesEndpoint,
  responsesRequest,
} from './responses';
import type { Answer, Protocol } from './types';

const ERROR_TYPES: Record<number, string> = {
  400: 'invalid_request',
  401: 'invalid_api_key',
  429: 'request_rate_limit_exceeded',
};

const locationSchema = z.strictObject({
  latitude: z.number().optional(),
  longitude: z.number().optional(),
  city: someText.optional(),
  region: someText.optional(),
  country: countryCode.optional(),
});

/** The Agent API refuses an unknown field at any depth, even one that OpenAI takes. */
const requestSchema = responsesRequest
  .extend({
    model: z.string().regex(/^[\w-]+\/./, 'must be maker/model'),
    tools: z.array(
      z.strictObject({ type: z.literal('web_search'), user_location: locationSchema.optional() })
    ),
    tool_choice: z.strictObject({ type: z.literal('web_search') }).optional(),
  })
  .refine(
    ({ input }) => !input.some(({ content }) => content.some(part => 'detail' in part)),
    'unknown field "detail"'
  );

function error(status: number, message: string): object {
  return { error: { message, type: ERROR_TYPES[status] ?? 'internal_error', code: status } };
}

export const perplexity: Protocol = {
  basePath: '/v1',
  badKey: { status: 401, body: error(401, 'Invalid API key provided.') },
  error,
  endpoints: [
    {
      ...responsesEndpoint,
      read: ({ body }) => questionOf(requestSchema.parse(body)),
      reply: ({ text, sources, narration }: Answer) =>
        responseOf([
          ...(narration ? [messageItem(narration)] : []),
          { type: 'search_results', results: sources.map((page, i) => ({ id: i + 1, ...page })) },
          messageItem(text),
        ]),
      refusal: {
        status: 200,
        body: {
          ...responseOf([]),
          status: 'incomplete',
          incomplete_details: { reason: 'content_filter' },
        },
      },
    },
  ],
};
