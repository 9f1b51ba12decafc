import { z } from 'zod';
import { linkedReply, questionOf, responsesEndpoint, responsesRequest } from './responses';
import type { Answer, Protocol } from './types';

const ERROR_CODES: Record<number, string> = {
  400: 'invalid-argument',
  403: 'permission-denied',
  404: 'not-found',
  429: 'resource-exhausted',
};

const requestSchema = responsesRequest.extend({
  tools: z.array(z.strictObject({ type: z.enum(['web_search', 'x_search']) })),
  tool_choice: z.enum(['auto', 'required']).optional(),
});

function error(status: number, message: string): object {
  return { code: ERROR_CODES[status] ?? 'internal', error: message };
}

export const xai: Protocol = {
  basePath: '/v1',
  badKey: { status: 400, body: error(400, 'Incorrect API key provided.') },
  error,
  endpoints: [
    {
      ...responsesEndpoint,
      read: ({ body }) => questionOf(requestSchema.parse(body)),
      // xAI gives a citation's number as its title.
      reply: (answer: Answer) =>
        linkedReply(answer, ({ url, number }) => ({
          link: `[[${number}]](${url})`,
          url,
          title: String(number),
        })),
      refusal: { status: 403, body: error(403, 'Content violates usage guidelines.') },
    },
  ],
};
