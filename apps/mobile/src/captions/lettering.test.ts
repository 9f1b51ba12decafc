import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { captionWords, fittedType, isCaptionTooLong, largestType, splitAtEmoji } from './lettering';

const SQUARE = { width: 1000, height: 1000 };

describe('a caption', () => {
  it('is limited in code points, not counting the spaces around it', () => {
    expect(isCaptionTooLong(` ${'🌊'.repeat(100)} `)).toBe(false);
    expect(isCaptionTooLong('a'.repeat(101))).toBe(true);
  });

  it('is drawn as one run of words, however it was pasted', () => {
    expect(captionWords('  Monday\r\n\r\n\tmood ')).toBe('Monday mood');
  });

  it('is not drawn when nothing in it would show', () => {
    expect(captionWords(' \u200B\u200F ')).toBe('');
  });

  it('keeps the largest type while it fits, and shrinks when it does not', () => {
    expect(fittedType(SQUARE, 0)).toBe(largestType(SQUARE));
    expect(fittedType(SQUARE, 250)).toBe(largestType(SQUARE));
    expect(fittedType(SQUARE, 1080)).toBe(largestType(SQUARE) / 2);
  });

  it.each(['🌊', '👨‍👩‍👧', '👍🏽', '☝🏽', '❤️', '🏳️‍🌈', '🇯🇵', '1️⃣'])(
    'keeps %s whole and out of the outline',
    emoji => {
      expect(splitAtEmoji(`No. 1 © ${emoji} 海`)).toEqual(['No. 1 © ', emoji, ' 海']);
    }
  );

  it('loses no character to its outline', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), words => {
        expect(splitAtEmoji(words).join('')).toBe(words);
      })
    );
  });
});
