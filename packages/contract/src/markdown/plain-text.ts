import { LIMITS } from '../limits';
import { markdown } from './dialect';

type Token = ReturnType<typeof markdown.parse>[number];

function inlineText(tokens: Token[], sourceCount: number): string {
  const pieces: string[] = [];
  for (const token of tokens) {
    if (token.type === 'citation' && token.meta.index <= sourceCount) {
      pieces.push(pieces.pop()?.trimEnd() ?? '');
    } else if (token.type.endsWith('break')) {
      pieces.push('\n');
    } else if (token.content) {
      pieces.push(token.content);
    }
  }
  return pieces.join('').trim();
}

/**
 * An answer's words with no markup, a line to each block. The markers of its `sourceCount` sources
 * are dropped; with 0 they all stay.
 */
export function toPlainText(source: string, sourceCount: number = LIMITS.sources): string {
  const lines: string[] = [];
  let bullet = '';
  let row: string[] | null = null;

  for (const token of markdown.parse(source, {})) {
    if (token.type === 'list_item_open') {
      bullet += token.info ? `${token.info}${token.markup} ` : '• ';
    } else if (token.type === 'tr_open') {
      row = [];
    } else if (row && token.type === 'inline') {
      row.push(inlineText(token.children ?? [], sourceCount));
    } else if (
      token.nesting === 0 ||
      token.type === 'tr_close' ||
      token.type === 'list_item_close'
    ) {
      const words = token.children
        ? inlineText(token.children, sourceCount)
        : (row?.filter(Boolean).join(' · ') ?? token.content);
      lines.push((bullet + words).trimEnd());
      bullet = '';
      row = null;
    }
  }
  return lines.filter(Boolean).join('\n');
}
