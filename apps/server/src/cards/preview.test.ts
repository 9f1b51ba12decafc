import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { previewOf } from './preview';

const FAMILY = '👨‍👩‍👧';

describe('a preview', () => {
  it.each([139, 135])('is cut before an emoji that follows %i letters', count => {
    expect(previewOf(`${'a'.repeat(count)}${FAMILY} and more`, 0)).toBe(`${'a'.repeat(count)}…`);
  });

  it('keeps an answer of exactly 140 units whole', () => {
    const answer = 'a'.repeat(140 - FAMILY.length) + FAMILY;
    expect(previewOf(answer, 0)).toBe(answer);
  });

  it('ends on a whole word', () => {
    expect(previewOf('Perseverance, '.repeat(20), 0)).toBe(
      `${'Perseverance, '.repeat(9)}Perseverance,`.replace(/,$/, '…')
    );
  });

  it('keeps every typed character', () => {
    const answer = 'Mains $12–$18 ($$), 2*3*4, 401(c)';
    expect(previewOf(answer, 0)).toBe(answer);
  });

  it('drops markup and markers, and keeps a heading apart from what follows', () => {
    const answer = '## Verdict\n\n**Go** to [Nobu](https://a.example) [1].\n\n- Tea\n- Cake';
    expect(previewOf(answer, 1)).toBe('Verdict · Go to Nobu. • Tea • Cake');
  });

  it('never passes 140 units or splits a character', () => {
    const piece = fc.constantFrom('a', 'word ', '営', 'é́', '🇯🇵', '👍🏽', 'क्षि', FAMILY);
    const segmenter = new Intl.Segmenter();
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 120, size: 'max' }), pieces => {
        const answer = pieces.join('');
        const preview = previewOf(answer, 0);
        const kept = preview.replace(/…$/, '');
        const starts = [...segmenter.segment(answer)].map(segment => segment.index);
        expect(preview.length).toBeLessThanOrEqual(140);
        expect(answer.startsWith(kept)).toBe(true);
        expect([...starts, answer.length]).toContain(kept.length);
      })
    );
  });
});
