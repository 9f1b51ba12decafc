import type MarkdownIt from 'markdown-it';

const ESCAPABLE = /[*_`[\]|#~<>$]/;
const ROW_EDGES = /^[\s>]*\|?|\|$/g;
const CELL_BORDER = /(?<!\\)\|/;

/** A backslash escapes markup only, so `\\nas\share` and `C:\Users\.ssh` keep theirs. */
export function literalBackslashes(md: MarkdownIt): void {
  md.inline.ruler.before('escape', 'literal_backslash', (state, isLookahead) => {
    if (state.src[state.pos] !== '\\' || ESCAPABLE.test(state.src.charAt(state.pos + 1))) {
      return false;
    }
    if (!isLookahead) state.pending += '\\';
    state.pos += 1;
    return true;
  });
}

/** A row with more cells than its header would lose them. They join its last cell instead. */
export function spareCells(md: MarkdownIt): void {
  md.core.ruler.after('block', 'spare_cells', state => {
    const lines = state.src.split('\n');
    let cells: string[] = [];
    let drawn = 0;

    state.tokens.forEach((token, at) => {
      if (token.type === 'tr_open') {
        const line = lines[token.map?.[0] ?? -1] ?? '';
        cells = line.trim().replace(ROW_EDGES, '').split(CELL_BORDER);
        drawn = 0;
      } else if (token.type === 'td_open') {
        drawn += 1;
      } else if (token.type === 'tr_close' && drawn > 0 && cells.length > drawn) {
        const lastCell = state.tokens[at - 2];
        if (lastCell)
          lastCell.content = cells
            .slice(drawn - 1)
            .join('|')
            .trim();
      }
    });
  });
}
