import type MarkdownIt from 'markdown-it';

type Run = ReturnType<InstanceType<MarkdownIt['inline']['State']>['scanDelims']>;

/** Digits, and the Latin, Greek and Cyrillic letters: scripts that put spaces around a word. */
const SPACED = /[0-9A-Za-z²³\u00C0-\u052F]/;
const LETTER = /[0-9A-Za-z²³\u00C0-\u1FFF\u3041-\uD7FF]/;
const SPACE = /\s/;

function judgeSingleStar(run: Run, before: string, after: string): Run {
  const isProduct =
    (LETTER.test(before) || before === ')') && (LETTER.test(after) || after === '(');
  return isProduct ? { ...run, can_open: false, can_close: false } : run;
}

/**
 * CommonMark wants a space outside a `**` that has punctuation inside it, and Chinese and Japanese
 * have no spaces: https://github.com/commonmark/commonmark-spec/issues/650
 */
function judgeStars(run: Run, before: string, after: string): Run {
  const isPower = (SPACED.test(before) || before === ')') && (SPACED.test(after) || after === '(');
  return {
    ...run,
    can_open: !SPACE.test(after) && !isPower,
    can_close: !SPACE.test(before) && !(/\d/.test(before) && /\d/.test(after)),
  };
}

/** Keeps `2*3*4`, `2**8` and `__init__` as typed, and makes `**営業時間：**11時` bold. */
export function carefulEmphasis(md: MarkdownIt): void {
  md.inline.State = class extends md.inline.State {
    override scanDelims(start: number, canSplitWord: boolean): Run {
      const run = super.scanDelims(start, canSplitWord);
      const end = start + run.length;
      const before = this.src[start - 1] ?? ' ';
      const after = end < this.posMax ? this.src.charAt(end) : ' ';

      if (this.src[start] === '*') {
        return (run.length === 1 ? judgeSingleStar : judgeStars)(run, before, after);
      }
      const isDunder = this.src[start] === '_' && run.length > 1;
      return isDunder ? { ...run, can_open: false, can_close: false } : run;
    }
  };
}
