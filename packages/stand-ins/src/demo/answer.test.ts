import { tidyText } from '@aside/contract';
import { markdown, toPlainText } from '@aside/contract/markdown';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { demoAnswer } from './answer';

const firstLine = (prompt: string) =>
  toPlainText(demoAnswer({ model: 'gpt', prompt }).text).split('\n')[0];

const quoting = (quote: string) => `This is a demo answer about your question: “${quote}”`;

it.each([
  'Is a tomato a fruit?',
  'what plant is this',
  '¿A qué hora abre?',
  '東京の天気は？',
  'هل الطماطم فاكهة؟',
  '???',
  '**a[1]** & `b` <i> C:\\*',
])('says that it is a demo, and quotes %j as typed', prompt => {
  expect(firstLine(prompt)).toBe(quoting(prompt));
});

it.each([
  ['lines are joined', 'Two\n\nlines', 'Two lines'],
  ['it is cut between words', 'trains '.repeat(20), `${'trains '.repeat(11).trim()}…`],
  ['one long word is cut', `a ${'b'.repeat(99)}`, `a ${'b'.repeat(78)}…`],
  ['no emoji is split', `a${'👨‍👩‍👧'.repeat(20)}`, `a${'👨‍👩‍👧'.repeat(9)}…`],
])('keeps the quote to one short line: %s', (_, prompt, quote) => {
  expect(firstLine(prompt)).toBe(quoting(quote));
});

it('mentions a photo, an earlier answer and a town only when it is given them', () => {
  const question = { model: 'gpt', prompt: 'dinner' };
  const instructions = 'Be brief.\nThey are near Kehl, Germany (latitude 48.57, longitude 7.81).';
  const { text } = demoAnswer({ ...question, instructions, isFollowUp: true, photo: Buffer.of(1) });
  expect(text).toMatch(/earlier answer.*your photo.*near \*\*Kehl\*\*\./);
  expect(text).not.toContain('48.57');
  expect(demoAnswer(question).text).not.toMatch(/earlier|photo|near/);
});

it('cites three https searches, whatever is asked', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[ a1*_`\\[\]()#\n]+$/));
  fc.assert(
    fc.property(typed, prompt => {
      const { text, sources } = demoAnswer({ model: 'gpt', prompt: tidyText(prompt) });
      const tokens = markdown.parse(text, {}).flatMap(token => token.children ?? []);
      const markers = tokens.filter(({ type }) => type === 'citation');
      expect(markers.map(({ meta }) => meta.index)).toEqual([1, 2, 3]);
      for (const { url } of sources) expect(url).toMatch(/^https:\/\/[^\s()]+$/);
    })
  );
});
