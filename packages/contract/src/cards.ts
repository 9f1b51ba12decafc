const TOKEN = '[\\w-]{22}';

export const SHARE_TOKEN = new RegExp(`^${TOKEN}$`);
const CARD_URL = new RegExp(`^[a-z]+://[^/?#]+(?:/[^?#]*)?/c/(${TOKEN})/?(?:[?#]|$)`);

/** The token in a card's address. Nothing else of a tapped URL is to be trusted or fetched. */
export function shareTokenOf(url: string): string | null {
  return CARD_URL.exec(url)?.[1] ?? null;
}

export const NO_SOURCES_MESSAGE = 'No web sources used.';

export const NO_RECALL_MESSAGE =
  'A bubble, link preview or photo that was already delivered cannot be recalled.';

export function sourceCountLabel(count: number): string {
  return count === 1 ? '1 source' : `${count} sources`;
}

export const REPORT_TOPICS = [
  'Harmful or offensive',
  'Wrong or misleading',
  'Private information',
  'Something else',
] as const;

/** Leaves room for the topic within a reason's limit. */
export const REPORT_DETAILS_CHARACTERS = 900;

export function reportReason(topic: string, details: string): string {
  return [topic, details.trim()].filter(Boolean).join(': ');
}
