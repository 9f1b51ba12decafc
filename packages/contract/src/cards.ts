export const SHARE_TOKEN = /^[\w-]{22}$/;

export const NO_SOURCES_MESSAGE = 'No web sources used.';

export function sourceCountLabel(count: number): string {
  return count === 1 ? '1 source' : `${count} sources`;
}
