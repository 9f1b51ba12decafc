import type MarkdownIt from 'markdown-it';
import { LIMITS } from '../limits';

const MARKER = /\[([1-9]\d?)\]/y;

/**
 * Makes `[n]` a `citation` token with `meta.index` n. Its `content` is the marker as typed, which
 * is what to draw when the answer has no such source.
 */
export function citations(md: MarkdownIt): void {
  md.inline.ruler.after('link', 'citation', (state, isLookahead) => {
    // `linkLevel` is missing from markdown-it's published types.
    const { linkLevel } = state as unknown as { linkLevel: number };
    if (isLookahead || linkLevel > 0) return false;

    MARKER.lastIndex = state.pos;
    const match = MARKER.exec(state.src);
    if (!match || Number(match[1]) > LIMITS.sources) return false;

    const token = state.push('citation', '', 0);
    token.content = match[0];
    token.meta = { index: Number(match[1]) };
    state.pos += match[0].length;
    return true;
  });
  md.renderer.rules.citation = (tokens, at) => tokens[at]?.content ?? '';
}
