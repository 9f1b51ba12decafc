import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Draft } from './draft';

function appends(reads: string[]): string[] {
  const appended: string[] = [];
  const draft = new Draft({ append: words => appended.push(words), clear() {} });
  for (const read of reads) {
    draft.push(read);
    draft.flush();
  }
  return appended;
}

const MARKS = [
  '[1]',
  ' [12][3]',
  '[web:1, web:2]',
  '[[1]](https://a.example/b_(c))',
  ' ([a.com](https://a.com/?utm_source=openai), [b.org](https://b.org/))',
  '\uE200cite\uE202turn1search0\uE201',
  '【4:0†source】',
  '<grok:render type="x"><argument name="id">3</argument></grok:render>',
];
const WORDS = [
  'Yes',
  ' 👨‍👩‍👧 日本語',
  ' in [2024]',
  ' `a[1]`',
  '\n```\nb[2]\n```\n',
  ' (see [menu](https://a.example/))',
  ' 1 < 2 【注】',
  ' row[0]',
  ' a stray `\n',
];

it('shows the same words however the text is cut into reads', () => {
  const piece = fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom('', ...MARKS));
  fc.assert(
    fc.property(
      fc.array(piece),
      fc.infiniteStream(fc.integer({ min: 1, max: 9 })),
      (pieces, sizes) => {
        const text = pieces.map(([words, mark]) => `${words}.${mark}`).join('') + '!';
        const reads = [];
        for (let at = 0; at < text.length;) reads.push(text.slice(at, (at += sizes.next().value)));
        const appended = appends(reads);
        expect(appended.join('')).toBe(pieces.map(([words]) => `${words}.`).join('') + '!');
        expect(appended.filter(words => !words.isWellFormed())).toEqual([]);
      }
    )
  );
});

it('passes plain words on at once, and holds back only what may be a mark', () => {
  expect(appends(['Yes', ', at 9 (', '[a.com](https://a', '.com)) or', ' (', 'later)'])).toEqual([
    'Yes',
    ', at 9',
    ' or',
    ' (later)',
  ]);
});

it('lets go of something too long to be a mark', () => {
  const reads = ['[[1]](https://', ...Array(300).fill('aaaaaaaaaa'), '.'];
  expect(appends(reads).join('')).toContain('a'.repeat(3000));
});

it('gets through a long hostile text', () => {
  for (const unit of ['[', '([a.b](', '[[1]](https://a', '\uE200', '<grok:render>', '`', '【1']) {
    const reads = Array(200).fill(unit.repeat(500 / unit.length));
    expect(appends([...reads, '\n'.repeat(2000), 'end']).at(-1)).toMatch(/end$/);
  }
});

it('forgets what it held when it is cleared', () => {
  const events = [];
  const draft = new Draft({ append: words => events.push(words), clear: () => events.push(null) });
  draft.clear();
  draft.push('Let me `see [');
  draft.flush();
  draft.clear();
  draft.push('Yes[1].');
  draft.flush();
  expect(events).toEqual(['Let me `see', null, 'Yes.']);
});
