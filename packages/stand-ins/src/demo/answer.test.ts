import { tidyText } from '@aside/contract';
import { markdown, toPlainText } from '@aside/contract/markdown';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { demoAnswer } from './answer';

const firstLine = (prompt: string) =>
  toPlainText(demoAnswer({ model: 'gpt', prompt }).text).split('\n')[0];

it.each([
  ['Is a tomato a fruit?', '“tomato” and “fruit”'],
  ['Where should we get dinner nearby tonight?', '“should”, “dinner” and “tonight”'],
  ['東京の天気は？', '“東京” and “天気”'],
  ['هل الطماطم فاكهة؟', '“الطماطم” and “فاكهة”'],
  ['**__init__** <i>', '“__init__”'],
  ['???', 'your question'],
  ['b'.repeat(99), 'your question'],
])('says that it is a demo, and names words of %j without quoting it', (prompt, topic) => {
  expect(firstLine(prompt)).toBe(`This is a demo answer about ${topic}.`);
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
