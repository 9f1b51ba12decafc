import type { Adapter, Line, RawAnswer, TextCall } from './adapter';
import { respond, type Extras } from './responses';

const CITING = 'Cite a search result by its id, one id to a bracket, as in [1][2].';

function answer(call: TextCall, line: Line): Promise<RawAnswer> {
  const { place } = call;
  // Perplexity's own SDK takes the address without /v1, and OpenAI's needs it.
  const url = call.url.replace(/(?:\/v1)?\/*$/, '/v1');
  const user_location = place && {
    latitude: place.lat,
    longitude: place.lng,
    city: place.city,
    region: place.region,
    country: place.country,
  };
  const extras = {
    instructions: `${call.instructions}\n${CITING}`,
    tools: [{ type: 'web_search', user_location }],
    // A search that is only offered is often skipped: https://github.com/theopenco/llmgateway/pull/4146
    tool_choice: { type: 'web_search' },
  };
  // Perplexity documents OpenAI's SDK for its Agent API, but its tool has fields of its own.
  return respond({ ...call, url }, line, extras as unknown as Extras);
}

export const perplexity: Adapter = {
  name: 'Perplexity',
  url: 'https://api.perplexity.ai/v1',
  answer,
};
