import { markdown } from '@aside/contract/markdown';
import { html, raw, type Html } from '../pages';

type Token = ReturnType<typeof markdown.parse>[number];

/** A cell up to this long stays on one line. */
const SHORT_CELL = 14;

/** The model's name is the page's h1, and a screen reader expects no level to be skipped. */
function nestHeadings(tokens: Token[]): void {
  const open: string[] = [];
  tokens.forEach((token, at) => {
    const [content, close] = [tokens[at + 1], tokens[at + 2]];
    if (token.type !== 'heading_open' || !close) return;
    if (!content?.content) {
      token.tag = close.tag = 'p';
      return;
    }
    while ((open.at(-1) ?? '') >= token.tag) open.pop();
    open.push(token.tag);
    token.tag = close.tag = `h${Math.min(open.length + 1, 6)}`;
  });
}

function dressCells(tokens: Token[]): void {
  tokens.forEach((token, at) => {
    const [content, close] = [tokens[at + 1], tokens[at + 2]];
    if (!close || (token.type !== 'th_open' && token.type !== 'td_open')) return;
    // The content security policy allows no style attribute.
    const alignment = token.attrGet('style')?.replace('text-align:', '');
    const isLong = (content?.content.length ?? 0) > SHORT_CELL;
    const classes = [alignment !== 'left' && alignment, isLong && 'long'].filter(Boolean);
    token.attrs = classes.length > 0 ? [['class', classes.join(' ')]] : null;
    // A header with no words names nothing, as in a comparison's top corner.
    if (!content?.content) token.tag = close.tag = 'td';
  });
}

const renderer: typeof markdown.renderer = Object.create(markdown.renderer);
// What scrolls sideways takes the focus, so that a keyboard can scroll it.
const drawCode = (tokens: Token[], at: number): string =>
  `<pre tabindex="0"><code>${markdown.utils.escapeHtml(tokens[at]?.content ?? '')}</code></pre>`;

renderer.rules = {
  ...markdown.renderer.rules,
  fence: drawCode,
  code_block: drawCode,
  table_open: (tokens, at) =>
    `<div class="table" tabindex="0"${renderer.renderAttrs(tokens[at] as Token)}><table>`,
  table_close: () => '</table></div>',
  link_open(tokens, at, options) {
    tokens[at]?.attrSet('rel', 'nofollow');
    return renderer.renderToken(tokens, at, options);
  },
  text(tokens, at) {
    const words = tokens[at]?.content ?? '';
    // A marker stays on the line of the word that it follows.
    const isCited = tokens[at + 1]?.type === 'citation';
    return markdown.utils.escapeHtml(isCited ? words.replace(/ $/, '\u00A0') : words);
  },
  citation(tokens, at, _options, { sourceCount }: { sourceCount: number }) {
    const { content, meta } = tokens[at] as Token;
    const index: number = meta.index;
    if (index > sourceCount) return content;
    return String(
      html`<a class="cite" href="#s${index}" aria-label="Source ${index}">${index}</a>`
    );
  },
};

export function answerHtml(answer: string, sourceCount: number): Html {
  const tokens = markdown.parse(answer, {});
  nestHeadings(tokens);
  dressCells(tokens);
  return raw(renderer.render(tokens, markdown.options, { sourceCount }));
}
