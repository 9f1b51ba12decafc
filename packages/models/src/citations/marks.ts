/** How providers mark up citations in the text itself. The draft and the answer read the same. */

const ADDRESS = String.raw`https?://(?:[^\s()\x60]|\([^\s()\x60]*\))+`;
const DOMAIN_LINK = String.raw`\[[\w-]+(?:\.[\w-]+)+\]\(${ADDRESS}\)`;

/** OpenAI's `([site.com](url), [other.org](url))`, and xAI's `[[1]](url)` or `[1](url)`. */
export const CITATION_LINK = String.raw`\(${DOMAIN_LINK}(?:[,;] ?${DOMAIN_LINK})*\)|\[(?:\[\d{1,3}\]|\d{1,2})\]\(${ADDRESS}\)`;

/** Finds the addresses inside citation links. */
export const LINKED_ADDRESS = String.raw`\]\((${ADDRESS})\)`;

/** A search result's number: `[7]`, `[web:7]` or `[web:7, web:8]`. */
export const TYPED_NUMBER = String.raw`\[[1-9]\d{0,2}\]|\[web:\d{1,3}(?:, ?(?:web:)?\d{1,3})*\]`;

/**
 * Markup that a provider meant to take out itself, such as U+E200 cite U+E202 turn1search0 U+E201:
 * https://github.com/openai/openai-agents-python/issues/2051
 */
export const CONTROL_MARK = String.raw`\uE200[^\uE200\uE201\n]{0,300}\uE201|\uE200[\w\uE202]*|[\uE201-\uE206]|【\d[\d:]*†[^【】\n]{0,200}】|<grok:render\b[^<>]{0,300}>(?:[^<]|<\/?argument\b){0,300}<\/grok:render>`;

/** The start of any of the above, or of a run of backticks, when the text ends inside it. */
export const UNFINISHED = String.raw`(?:${[
  String.raw`\x60+`,
  String.raw`\[\[?\d{0,3}(?:\]\]?(?:\(\S*)?)?`,
  String.raw`\[w(?:e(?:b(?::[\dweb:, ]*)?)?)?`,
  String.raw`\((?:\[[\w.-]*(?:\](?:\((?:\S|(?<=[,;]) )*)?)?)?`,
  String.raw`\uE200[^\uE200\uE201\n]*`,
  String.raw`【(?:\d[\d:]*(?:†[^【】\n]*)?)?`,
  String.raw`<(?:g(?:r(?:o(?:k(?::(?:(?!<\/grok:render>)[^])*)?)?)?)?)?`,
].join('|')})$`;
