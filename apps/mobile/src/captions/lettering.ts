import { countCharacters, isBlank, LIMITS, tidyText } from '@aside/contract';
import type { Size } from '../device/capture/types';

/** Leaves room for the marks that Thai, Devanagari and Arabic stack on their letters. */
export const LINE_HEIGHT = 1.25;

// Shares of the picture.
const LARGEST_TYPE = 0.1;
const TALLEST_BLOCK = 0.27;
/** Messages crops a card's picture and rounds its corners. */
const MARGIN = 0.06;

const OUTLINE_EM = 0.06;
const OUTLINE_COPIES = 12;

export function isCaptionTooLong(caption: string): boolean {
  return countCharacters(tidyText(caption)) > LIMITS.captionCharacters;
}

/** The words to draw, on one line for the picture to wrap. Empty if nothing would show. */
export function captionWords(caption: string): string {
  const words = tidyText(caption).replace(/\s+/g, ' ');
  return isBlank(words) ? '' : words;
}

export function marginOf({ width, height }: Size): number {
  return Math.min(width, height) * MARGIN;
}

export function largestType({ width, height }: Size): number {
  return Math.min(width, height) * LARGEST_TYPE;
}

/**
 * Measuring works for any script, where counting characters would not. Smaller type makes both
 * shorter lines and fewer of them, so the block shrinks with the square of the size.
 */
export function fittedType(picture: Size, heightAtLargest: number): number {
  const room = picture.height * TALLEST_BLOCK;
  return largestType(picture) * Math.min(1, Math.sqrt(room / heightAtLargest));
}

/** React Native cannot stroke text, so the outline is a ring of dark copies behind it. */
export function outlineOffsets(fontSize: number): { x: number; y: number }[] {
  return Array.from({ length: OUTLINE_COPIES }, (_, n) => {
    const angle = (2 * Math.PI * n) / OUTLINE_COPIES;
    const radius = fontSize * OUTLINE_EM;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
}

// A pictograph, or anything that a selector or skin tone makes one, and then whatever joins it.
const EMOJI =
  /((?:.[\uFE0F\p{Emoji_Modifier}]|\p{Emoji_Presentation})(?:\u200D.|\uFE0F|\u20E3|\p{Emoji_Presentation}|[\u{E0020}-\u{E007F}])*)/u;

/** Words at the even places, and emoji at the odd ones. */
export function splitAtEmoji(words: string): string[] {
  return words.split(EMOJI);
}
