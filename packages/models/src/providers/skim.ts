import type { Skim } from './adapter';

const DELTA = 'response.output_text.delta';
/** A quote inside a JSON string is escaped, so this can only match the field itself. */
const PLAIN_WORDS = /"delta":"([^"\\]*)"/;
/** They repeat the request, or words that other events hold too. */
const REPEATS = /^response\.(created|in_progress|(?!output_item)\w+\.done)$/;

/** A Responses event is some 250 bytes around one word. Parsing each costs a sixth of an answer. */
export const skimEvent: Skim = ({ event: type = '', data }) => {
  if (type !== DELTA) return REPEATS.test(type) ? { type } : undefined;
  const delta = PLAIN_WORDS.exec(data)?.[1];
  return delta === undefined ? undefined : { type, delta };
};
