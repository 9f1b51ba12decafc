import type { DraftSink } from '../types';
import { CITATION_LINK, CONTROL_MARK, TYPED_NUMBER, UNFINISHED } from './marks';

/** Longer than any real mark. It bounds what is scanned twice, so hostile text stays linear. */
const MAX_HELD_UNITS = 1500;
const FENCE_TICKS = 3;

const OPENING = /[`[(<【\uE200-\uE206\n]/g;
const TICKS = /`+/y;
const LINK = new RegExp(CITATION_LINK, 'y');
const NUMBER = new RegExp(String.raw`\[[1-9]\d?\]|(?=\[w)(?:${TYPED_NUMBER})`, 'y');
const CONTROL = new RegExp(CONTROL_MARK, 'y');
const PARTIAL = new RegExp(UNFINISHED, 'y');

function lengthAt(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex - at : 0;
}

/** A space may be the one before a citation, and half a surrogate pair cannot be shown. */
function isUndecided(unit: number): boolean {
  return unit === 0x20 || (unit >= 0xd800 && unit <= 0xdbff);
}

/**
 * Passes words on without their citation marks, whose numbers are not known until the end. It only
 * ever appends, so whatever might turn out to be a mark waits for the next read.
 */
export class Draft {
  private pending = '';
  /** How many backticks opened the code that the text is in, or 0 in prose. */
  private openTicks = 0;
  private isShowing = false;

  constructor(private readonly sink: DraftSink) {}

  push(words: string): void {
    this.pending += words;
  }

  flush(): void {
    const text = this.pending;
    let shown = '';
    let from = 0;
    let until = text.length;

    OPENING.lastIndex = 0;
    while (OPENING.test(text)) {
      const at = OPENING.lastIndex - 1;
      const link = this.openTicks ? 0 : lengthAt(LINK, text, at);
      if (!link && text.length - at < MAX_HELD_UNITS && lengthAt(PARTIAL, text, at)) {
        until = at;
        break;
      }
      const mark =
        link || lengthAt(CONTROL, text, at) || (this.openTicks ? 0 : lengthAt(NUMBER, text, at));
      if (mark) {
        shown += text.slice(from, at > from && text[at - 1] === ' ' ? at - 1 : at);
        from = OPENING.lastIndex = at + mark;
      } else {
        OPENING.lastIndex = at + this.trackCode(text, at);
      }
    }

    if (until > from && isUndecided(text.charCodeAt(until - 1))) until -= 1;
    shown += text.slice(from, until);
    this.pending = text.slice(until);
    if (!shown) return;
    this.isShowing = true;
    this.sink.append(shown);
  }

  clear(): void {
    if (this.isShowing) this.sink.clear();
    this.pending = '';
    this.openTicks = 0;
    this.isShowing = false;
  }

  /** Notes where code opens and closes, and gives the number of units to step over. */
  private trackCode(text: string, at: number): number {
    // A stray backtick must not turn the rest of the answer into code.
    if (text[at] === '\n' && this.openTicks < FENCE_TICKS) this.openTicks = 0;
    const ticks = lengthAt(TICKS, text, at);
    if (ticks === 0) return 1;
    if (this.openTicks === 0) this.openTicks = ticks;
    else if (this.openTicks === ticks) this.openTicks = 0;
    return ticks;
  }
}
