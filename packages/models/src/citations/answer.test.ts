import { markdown } from '@aside/contract/markdown';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { finishAnswer, relistSources } from './answer';

const page = (n: number | string) => ({ url: `https://site${n}.example/`, title: `Page ${n}` });
const pages = (count: number) => Array.from({ length: count }, (_, at) => page(at + 1));

function finish(text: string, { citations = [], found = [], numbered = undefined } = {}) {
  const passages = [{ text, citations, isBeforeSearch: false }];
  return finishAnswer({ passages, found, numbered, isCutShort: false, tokensIn: 0, tokensOut: 0 });
}

/** As Perplexity answers: `[n]` is the nth result. */
const byNumber = (text: string, found) =>
  finish(text, { found, numbered: new Map(found.map((each, at) => [at + 1, each])) });

const inlineTokens = (text: string) =>
  markdown.parse(text, {}).flatMap(token => token.children ?? []);

describe('numbers that the model typed', () => {
  it('keeps one that has a source, and drops one that has none', () => {
    const { text, sources } = byNumber('Opened in 1932 [2]. See [7].', pages(2));
    expect(text).toBe('Opened in 1932 [1]. See.');
    expect(sources.map(({ title }) => title)).toEqual(['Page 2', 'Page 1']);
  });

  it('follow their sources through the https filter, de-duplication and the cap', () => {
    const found = pages(13)
      .with(1, { url: 'http://plain.example/', title: 'Plain' })
      .with(2, page(1));
    const { text, sources } = byNumber('A[3] B[2] C[13]', found);
    expect(text).toBe('A[1] B C[2]');
    expect(sources).toHaveLength(10);
    expect(sources.slice(0, 3).map(({ title }) => title)).toEqual(['Page 1', 'Page 13', 'Page 4']);
  });

  it.each([
    'Use `a[1]` as of [2024].',
    '```js\nrow[2][7] ([a.com](https://a.com))\n```',
    '~~~\nrow[2]\n~~~',
    'Code:\n\n    row[2]',
    'Unclosed:\n```\nrow[2]',
    '``a`[2]``',
    'See [note [2]](https://a.example/).',
    'From row[0] to [42], in [1, 2], as \\[2].',
    'See the [menu](https://a.example/) ([map](https://b.example/)).',
  ])('leaves %j as typed', text => {
    expect(byNumber(text, pages(2)).text).toBe(text);
  });

  it('names a source once in a run', () => {
    expect(byNumber('A [2] [2][1].', pages(2)).text).toBe('A [1][2].');
  });

  it('drops markers past the tenth source', () => {
    const text = pages(12).map((_, at) => `x[${at + 1}]`);
    expect(byNumber(text.join(' '), pages(12)).text).toMatch(/ x\[9\] x\[10\] x x$/);
  });

  it('does not guess at them for a provider that does not cite by number', () => {
    const { text } = finish('Take grid[1][2] first [1].', { found: pages(2) });
    expect(markdown.renderInline(text)).toBe('Take grid[1][2] first.');
    expect(inlineTokens(text).filter(({ type }) => type === 'citation')).toEqual([]);
  });

  it('does not form a new marker by dropping one', () => {
    expect(byNumber('[[7]2]', pages(2)).text).toBe('[ 2]');
  });
});

describe('citations by link or offset', () => {
  const cite = (text: string, end: number) =>
    finish(text, { citations: [{ ...page(1), end }] }).text;

  it('turns each link of a group into a marker', () => {
    const text = 'Yes. ([a.com](https://a.com/x?utm_source=openai), [b.org](https://b.org/y_(z)))';
    expect(finish(text)).toMatchObject({
      text: 'Yes. [1][2]',
      sources: [{ url: 'https://a.com/x' }, { url: 'https://b.org/y_(z)' }],
    });
  });

  it('keeps a marker beside its words', () => {
    expect(cite('One.\n\nTwo.', 6)).toBe('One.[1]\n\nTwo.');
    expect(cite('| a |\n|---|\n| b |\n', 18)).toBe('| a |\n|---|\n| b[1] |');
    expect(cite('One.', 99)).toBe('One.[1]');
  });

  it('replaces a typed number that the citation covers', () => {
    expect(cite('In 1932[4].', 10)).toBe('In 1932[1].');
  });

  it('puts no marker in code, on a fence or inside a link', () => {
    expect(cite('Run `npm ci` now', 8)).toBe('Run `npm ci` now');
    expect(cite('```\nls\n```\nDone', 11)).toBe('```\nls\n```\nDone');
    expect(cite('[The menu](https://a.example/)', 4)).toBe('[The menu](https://a.example/)');
    expect(cite('[The menu](https://a.example/)', 22)).toBe('[The menu](https://a.example/)');
  });

  it('cannot be forged by the text', () => {
    expect(cite('Fake\uFDD00\uFDD1 real', 12)).toBe('Fake0 real[1]');
  });
});

it('removes leaked control marks', () => {
  const text =
    'A\uE200cite\uE202turn1search0\uE201 b【4:0†source】 c<grok:render type="x">\n' +
    '<argument name="id">3</argument>\n</grok:render>\0 【d】\uE200cite\uE202turn2';
  expect(finish(text).text).toBe('A b c 【d】');
});

it('merges sources that have become the same page, and their markers', () => {
  const { text, sources } = byNumber('A[1] B[2] C[3]', pages(4));
  expect(relistSources(text, sources)).toEqual({ text, sources });
  expect(relistSources(text, sources.with(1, { ...sources[0], index: 2 }))).toMatchObject({
    text: 'A[1] B[1] C[2]',
    sources: [{ title: 'Page 1' }, { index: 2, title: 'Page 3' }, { index: 3, title: 'Page 4' }],
  });
});

it('is no answer when only marks are left', () => {
  expect(byNumber(' [7] \uE201', pages(1))).toBeNull();
});

it('gets through a long hostile text', () => {
  for (const unit of ['[', '[1]', '([a.b](https://', '[[1]](https://a', '\uE200', '`[1]', ' ']) {
    expect(byNumber(`x${unit.repeat(200_000 / unit.length)}`, pages(1)).text).toMatch(/^x/);
  }
});

describe('whatever the provider sends', () => {
  const SITES = 14;
  const site = fc.integer({ min: 1, max: SITES });
  const urlOf = (n: number, variant: number) =>
    [
      `https://site${n}.example/`,
      `https://www.site${n}.example/?utm_source=openai`,
      `https://site${n}.example/#top`,
      `http://site${n}.example/`,
    ][variant];
  const noise = fc.constantFrom(
    ...[
      ' ',
      '\n',
      '\n\n',
      '\n- ',
      '\n> ',
      '😀',
      '日本',
      '**',
      '[2024]',
      '(',
      ')',
      '[',
      ']',
      '\\',
      '|',
    ],
    ...['`', '`a[1]`', '\n```\nb[2]\n```\n', '\n\n    ', '\uE200cite\uE202x\uE201', '!', '1']
  );
  const claim = fc.record({
    noise: fc.array(noise, { maxLength: 3 }),
    style: fc.constantFrom('offset', 'openai', 'xai', 'number', 'invented'),
    n: site,
    variant: fc.nat(3),
  });

  it('no marker points at the wrong source', () => {
    fc.assert(
      fc.property(
        fc.array(claim, { minLength: 1, maxLength: 25 }),
        fc.boolean(),
        (claims, isNumbered) => {
          const citations = [];
          const numbered = new Map();
          let raw = '';
          // Each claim says which site it is about, so that its marker can be checked.
          for (const { noise, style, n, variant } of claims) {
            const url = urlOf(n, variant);
            raw += `${noise.join('')} about${n}x`;
            if (style === 'offset') citations.push({ url, end: raw.length });
            if (style === 'openai') raw += ` ([site.example](${url}))`;
            if (style === 'xai') raw += `[[3]](${url})`;
            if (style === 'invented') raw += isNumbered ? '[99]' : ' [1]';
            if (style === 'number') raw += `[${numbered.set(numbered.size + 1, { url }).size}]`;
            raw += '.';
          }
          // A provider that cites by number may take an index that is not in code for a citation.
          fc.pre(!isNumbered || !/[ab]\[\d\]|\[1\]/.test(claims.flatMap(c => c.noise).join('')));

          const { text, sources } = finish(raw, {
            citations,
            found: pages(SITES),
            numbered: isNumbered ? numbered : undefined,
          });

          const tokens = inlineTokens(text);
          for (const [at, token] of tokens.entries()) {
            if (token.type !== 'citation') continue;
            const about = /about(\d+)x ?$/.exec(tokens[at - 1]?.content)?.[1];
            expect(sources[token.meta.index - 1].domain).toBe(`site${about}.example`);
          }
          expect(sources.map(({ index }) => index)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
          expect(new Set(sources.map(({ domain }) => domain)).size).toBe(10);
          expect(sources.filter(({ url }) => !/^https:(?!.*utm_)/.test(url))).toEqual([]);
        }
      ),
      { numRuns: 500 }
    );
  });

  it('text with no marks in it is kept whole', () => {
    const words = fc.stringMatching(/^[a-z]([ \n`*()<>|a-z0-9$\\]*[a-z])?$/);
    fc.assert(fc.property(words, text => void expect(finish(text).text).toBe(text)));
  });
});
