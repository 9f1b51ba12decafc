import { LIMITS } from '@aside/contract';
import { toPlainText } from '@aside/contract/markdown';

const ELLIPSIS = '…';
/** The most that is given up to end on a whole word. */
const WORD_UNITS = 20;
/** A heading, list item or table row, which would otherwise run into the next line. */
const OPEN_ENDED_LINE = /(?<=[\p{L}\p{M}\p{N}])\n(?!•)/gu;

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

function cut(text: string): string {
  const room = LIMITS.previewUnits - ELLIPSIS.length;
  const end = graphemes.segment(text).containing(room)?.index ?? 0;
  const space = text.lastIndexOf(' ', end);
  const isNearWord = space > 0 && end - space <= WORD_UNITS;
  return text.slice(0, isNearWord ? space : end).replace(/[\s,.:;·•]+$/, '') + ELLIPSIS;
}

/** An answer's opening as one line of plain text. It may be empty. */
export function previewOf(answer: string, sourceCount: number): string {
  const text = toPlainText(answer, sourceCount)
    .replace(OPEN_ENDED_LINE, ' · ')
    .replace(/\s+/g, ' ')
    .trim();
  return text.length <= LIMITS.previewUnits ? text : cut(text);
}
