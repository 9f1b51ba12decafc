import type { Adapter } from './adapter';
import { respond, type Extras } from './responses';

/** Neither tool takes a location, so Grok has only the line in the instructions. */
const TOOLS = [{ type: 'x_search' }, { type: 'web_search' }] as Extras['tools'];

export const xai: Adapter = {
  name: 'xAI',
  url: 'https://api.x.ai/v1',
  // The US region serves this model only.
  secondUrl: model => (model === 'grok-4.6' ? 'https://us.api.x.ai/v1' : undefined),
  answer: (call, line) =>
    respond(call, line, { tools: TOOLS, tool_choice: 'required', reasoning: { effort: 'low' } }),
};
