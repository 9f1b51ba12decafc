import { LIMITS } from '@aside/contract';
import { markdown } from '@aside/contract/markdown';
import type { Page } from '../providers/adapter';
import { CITATION_LINK, LINKED_ADDRESS, TYPED_NUMBER } from './marks';

/** Noncharacters, which no text may hold, wrap the pins that stand for citations by offset. */
export const PIN_CHARACTERS = /[\uFDD0\uFDD1]/g;
const PIN = String.raw`\uFDD0\d+\uFDD1`;

const PINS = new RegExp(PIN, 'g');
const PIN_FIRST = new RegExp(`^${PIN}`);
const MARK = String.raw`${PIN}|(?<!\\)(?:${CITATION_LINK}|${TYPED_NUMBER})`;
const MARKS = new RegExp(MARK, 'g');
/** Marks side by side are one run, so that a source is named once in it. */
const RUNS = new RegExp(`(?:${MARK})(?: ?(?:${MARK}))*`, 'g');
const ADDRESSES = new RegExp(LINKED_ADDRESS, 'g');
/** Without one of these there is no code and no link, and so no need to parse. */
const MAY_HIDE_MARKERS = /[`\t]|~~~| {4}|\]\(/;
/** Brought together by a dropped run, these could form a marker, a link or a fence. */
const JOINS = /[\d\]`~(]/;

export interface Citing {
  /** What each pin stands for. */
  pinned: Page[];
  numbered: Map<number, Page> | undefined;
  /** Gives a page's number in the final list. */
  cite(url: string): number | undefined;
}

export function pin(index: number): string {
  return `\uFDD0${index}\uFDD1`;
}

function indexOfPin(mark: string): number {
  return parseInt(mark.slice(1), 10);
}

export function linkedAddresses(text: string): string[] {
  return Array.from(text.matchAll(ADDRESSES), ([, url = '']) => url);
}

/** Asks the dialect itself which runs would be drawn as citations. Null means all of them. */
function runsInProse(text: string): Set<number> | null {
  let count = 0;
  const probe = text.replace(RUNS, () => `[1]${pin(count++)}`);
  if (count === 0 || !MAY_HIDE_MARKERS.test(probe)) return null;
  const inProse = new Set<number>();
  for (const { children } of markdown.parse(probe, {})) {
    children?.forEach(({ content }, at) => {
      if (children[at - 1]?.type === 'citation' && PIN_FIRST.test(content)) {
        inProse.add(indexOfPin(content));
      }
    });
  }
  return inProse;
}

function addressesOf(mark: string, { pinned, numbered }: Citing): (string | undefined)[] {
  if (mark.startsWith('\uFDD0')) return [pinned[indexOfPin(mark)]?.url];
  if (mark.endsWith(')')) return linkedAddresses(mark);
  return (mark.match(/\d+/g) ?? []).map(digits => numbered?.get(Number(digits))?.url);
}

/** A number that names no result, and is too high to be drawn as a marker, is just text. */
function isPlainNumber(mark: string, { numbered }: Citing): boolean {
  const number = Number(mark.slice(1, -1));
  return mark.startsWith('[') && number > LIMITS.sources && !numbered?.has(number);
}

function rewriteRun(run: string, before: string, citing: Citing): string {
  const marks = run.match(MARKS) ?? [];
  const isIndex = /[\w)\]]/.test(before) && /^(?:\[\d+\])+$/.test(run);
  // This provider does not cite by number, so `row[1]` is kept, and kept from being a marker.
  if (isIndex && !citing.numbered) {
    return marks.map(mark => (isPlainNumber(mark, citing) ? mark : `\\${mark}`)).join('');
  }
  const numbers = new Set<number>();
  let rewritten = '';
  for (const mark of marks) {
    if (isPlainNumber(mark, citing)) rewritten += mark;
    for (const url of addressesOf(mark, citing)) {
      const number = url === undefined ? undefined : citing.cite(url);
      if (number === undefined || numbers.has(number)) continue;
      numbers.add(number);
      rewritten += `[${number}]`;
    }
  }
  return rewritten;
}

/** Turns every style of citation into `[n]`, and drops those that lead to no listed source. */
export function renumber(text: string, citing: Citing): string {
  const inProse = runsInProse(text);
  let result = '';
  let from = 0;
  let count = 0;
  for (const { 0: run, index } of text.matchAll(RUNS)) {
    const lead = text.slice(from, index);
    from = index + run.length;
    if (inProse && !inProse.has(count++)) {
      result += lead + run.replace(PINS, '');
      continue;
    }
    const markers = rewriteRun(run, lead.slice(-1), citing);
    const next = text.charAt(from);
    if (markers) {
      // A backslash before would escape the marker, and an address after would make it a link.
      const isEscaped = lead.endsWith('\\');
      const isLinked = /^\(\s*<?https:/i.test(text.slice(from, from + 12));
      result += `${lead}${isEscaped ? ' ' : ''}${markers}${isLinked ? ' ' : ''}`;
    } else if (JOINS.test(next)) {
      result += lead.endsWith(' ') ? lead : `${lead} `;
    } else {
      result += /[\p{L}\p{N}]/u.test(next) ? lead : lead.replace(/(?<=\S) $/, '');
    }
  }
  return result + text.slice(from);
}

export function withoutMarkers(text: string): string {
  return renumber(text, { pinned: [], numbered: new Map(), cite: () => undefined });
}
