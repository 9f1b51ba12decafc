import { isBlank, tidyText, type Source } from '@aside/contract';
import type { Citation, Passage, RawAnswer } from '../providers/adapter';
import { linkedAddresses, pin, PIN_CHARACTERS, renumber } from './markers';
import { CITATION_LINK, CONTROL_MARK, TYPED_NUMBER } from './marks';
import { SourceList } from './source-list';

const CONTROL_MARKS = new RegExp(CONTROL_MARK, 'g');
const CITATION_LINKS = new RegExp(CITATION_LINK, 'g');
const CITES_BY_NUMBER = new RegExp(TYPED_NUMBER);
/** Stands in for a pin's own characters until the offsets have been used. */
const STRAY_CONTROL = '\uE203';
const FENCES = ['```', '~~~'];

interface CitedText {
  text: string;
  sources: Source[];
}

/** "Let me look that up" comes before a search, and cites nothing. */
function isNarration({ isBeforeSearch, citations, text }: Passage): boolean {
  return isBeforeSearch && citations.length === 0 && !CITES_BY_NUMBER.test(text);
}

/** Beside the last cited word: not on the next line, and not outside a table's last cell. */
function pinPosition(text: string, from: number, end: number): number {
  let at = Math.min(end, text.length);
  while (at > from && /[\s|]/.test(text.charAt(at - 1))) at -= 1;
  return at;
}

/** Pins each citation that the text does not already hold as a link. */
function withPins(passage: Passage, pinned: Citation[]): string {
  const text = passage.text.replace(PIN_CHARACTERS, STRAY_CONTROL);
  const linked = new Set(linkedAddresses(text.match(CITATION_LINKS)?.join('') ?? ''));
  const placed = passage.citations
    .flatMap(({ end, url }) => (end === undefined || linked.has(url) ? [] : { end, url }))
    .sort((a, b) => a.end - b.end);
  let result = '';
  let from = 0;
  for (const citation of placed) {
    const at = pinPosition(text, from, citation.end);
    // Anything after a fence would stop it from closing its code.
    if (FENCES.some(fence => text.endsWith(fence, at))) continue;
    result += text.slice(from, at) + pin(pinned.push(citation) - 1);
    from = at;
  }
  return result + text.slice(from);
}

/** The one way from any provider's reply to text whose `[n]` is source n. Null if it says nothing. */
export function finishAnswer({
  passages,
  found,
  numbered,
  isCutShort,
}: RawAnswer): CitedText | null {
  const kept = passages.filter(passage => !isNarration(passage));
  const citations = kept.flatMap(passage => passage.citations);
  const list = new SourceList([...citations, ...found]);
  const pinned: Citation[] = [];

  const marked = kept.map(passage => withPins(passage, pinned)).join('\n\n');
  const tidy = tidyText(marked.replace(CONTROL_MARKS, ''));
  const text = renumber(tidy, { pinned, numbered, cite: url => list.cite(url) }).trim();
  if (isBlank(text)) return null;

  citations.forEach(({ url }) => list.cite(url));
  return { text: isCutShort ? `${text}…` : text, sources: list.finish() };
}

/** For a finished answer whose sources were then edited, so that two may be the same page. */
export function relistSources(text: string, sources: Source[]): CitedText {
  const list = new SourceList(sources);
  const numbered = new Map(sources.map(source => [source.index, source]));
  return {
    text: renumber(text, { pinned: [], numbered, cite: url => list.cite(url) }),
    sources: list.finish(),
  };
}
