import type MarkdownIt from 'markdown-it';

// No user name before the host, as in https://bank.example@elsewhere.example.
const HTTPS = /^https:\/\/[^/?#@]+(?:[/?#]|$)/i;
const ADDRESS_FOLLOWS = /^\]\(\s*<?https:/i;
const AFTER_ADDRESS = /\s|\[\d+\]|[、。，（）「」！？،]/;

/** Only https addresses become links. Any other stays as it was typed. */
export function httpsLinks(md: MarkdownIt): void {
  md.validateLink = url => HTTPS.test(url);
  // Decoding would show an xn-- host as the site that it imitates.
  md.normalizeLinkText = url => url;

  // An empty address is never validated, so `handlers[0]()` would become a link named 0.
  const { parseLinkLabel } = md.helpers;
  const parseAddressedLabel: typeof parseLinkLabel = (state, start, disableNested) => {
    const end = parseLinkLabel(state, start, disableNested);
    return end >= 0 && ADDRESS_FOLLOWS.test(state.src.slice(end, end + 12)) ? end : -1;
  };
  Object.assign(md.helpers, { parseLinkLabel: parseAddressedLabel });

  // The core rule guesses at names like setup.py. The inline rule needs a scheme.
  md.core.ruler.disable('linkify');
  const matchAtStart = md.linkify.matchAtStart.bind(md.linkify);
  md.linkify.matchAtStart = text => {
    const bounded = text.slice(0, 2048);
    const end = bounded.search(AFTER_ADDRESS);
    if (end === -1 && bounded.length < text.length) return null;
    return matchAtStart(end === -1 ? bounded : bounded.slice(0, end));
  };

  md.core.ruler.push('name_empty_links', state => {
    for (const block of state.tokens) {
      block.children &&= block.children.flatMap((token, at, tokens) => {
        if (token.type !== 'link_open' || tokens[at + 1]?.type !== 'link_close') return token;
        const name = new state.Token('text', '', 0);
        name.content = token.attrGet('href') ?? '';
        return [token, name];
      });
    }
  });
}
