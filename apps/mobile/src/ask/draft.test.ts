import { MODEL_IDS, SLOTS, type ModelId } from '@aside/contract';
import { newRequestSchema } from '@aside/contract/schemas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankDraft, describeModel, isReady, modelOf, requestFields } from './draft';

const serving = (...ids: ModelId[]) =>
  MODEL_IDS.map(id => ({ ...SLOTS[id], id, provider: 'Maker', available: ids.includes(id) }));

test('the first model is one that the server can run, and a choice is never swapped', () => {
  expect(modelOf(blankDraft(null), serving('text_a', 'text_b')).id).toBe('text_b');
  expect(modelOf(blankDraft(null), serving('text_e')).id).toBe('text_e');
  expect(modelOf(blankDraft('text_a'), serving('text_e'))).toMatchObject({
    id: 'text_a',
    available: false,
  });
});

test.each([
  ['4,000 emoji', '😀'.repeat(4000), true],
  ['4,001 letters', 'a'.repeat(4001), false],
  ['4,000 letters and a new line', `${'a'.repeat(4000)}\n`, true],
  ['only spaces, seen and unseen', ' \n\u200B', false],
])('the limit is judged rightly for a prompt of %s', (_, prompt, isExpected) => {
  expect(isReady({ ...blankDraft(null), prompt }, describeModel('text_b', []))).toBe(isExpected);
});

test('a caption left from an image model neither blocks a text model nor reaches it', () => {
  const draft = { ...blankDraft(null), prompt: 'Why?', caption: 'a'.repeat(101) };
  expect(isReady(draft, describeModel('image_a', []))).toBe(false);
  expect(isReady(draft, describeModel('text_a', []))).toBe(true);
  expect(requestFields(draft, 'text_a')).toEqual({ model: 'text_a', prompt: 'Why?' });
});

test('the phone lets through exactly what the server accepts', () => {
  const unit = fc.constantFrom('a', ' ', '\r\n', '\0', '😀', '\uD83D', '\u200B');
  const text = (maxLength: number) => fc.string({ unit, maxLength, size: 'max' });
  fc.assert(
    fc.property(text(4), text(200), fc.constantFrom(...MODEL_IDS), (prompt, caption, model) => {
      const draft = { ...blankDraft(model), prompt, caption };
      expect(isReady(draft, describeModel(model, []))).toBe(
        newRequestSchema.safeParse(requestFields(draft, model)).success
      );
    })
  );
});
