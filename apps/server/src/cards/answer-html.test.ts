import { describe, expect, it } from 'vitest';
import { answerHtml } from './answer-html';

const draw = (answer: string, sourceCount = 1) => String(answerHtml(answer, sourceCount));

describe('an answer on the page', () => {
  it('links a marker to its source, and leaves one that has none', () => {
    expect(draw('A[1] b[2]')).toContain('href="#s1" aria-label="Source 1">1</a> b[2]');
  });

  it("starts its headings below the page's own, and skips no level", () => {
    const tags = draw('### a\n\n###### b\n\n# c\n\n## d\n\n#').match(/<(h\d|p)/g);
    expect(tags).toEqual(['<h2', '<h3', '<h2', '<h3', '<p']);
  });

  it('aligns cells with no style attribute', () => {
    const table = draw('| | Price |\n|:-|-:|\n| Tea | 3 |');
    expect(table).toContain('<td></td>\n<th class="right">Price</th>');
    expect(table).not.toContain('style');
  });

  it('keeps HTML as text, in code too', () => {
    const page = draw('<img src=x>\n\n```"><script>\n</code><script>\n```');
    expect(page).not.toMatch(/<(img|script)/);
    expect(page).toContain('&lt;/code&gt;&lt;script&gt;');
  });
});
