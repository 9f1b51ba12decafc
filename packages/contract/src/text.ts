const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
// eslint-disable-next-line no-control-regex -- control characters are what it removes
const CONTROL = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F]/g;
const VISIBLE = /[^\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

/** Prompt and caption limits count code points. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/**
 * Typed or pasted text as it is counted, stored and sent on. PostgreSQL refuses a NUL and the
 * providers refuse half a surrogate pair, and a clipboard can hold both.
 */
export function tidyText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL, '').replace(LONE_SURROGATE, '\uFFFD').trim();
}

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}
