import fc from 'fast-check';
import { expect, it } from 'vitest';
import { skimEvent } from './skim';

const type = 'response.output_text.delta';

it('takes plain words without parsing', () => {
  const data = JSON.stringify({ type, item_id: 'a', delta: ' 東京' });
  expect(skimEvent({ event: type, data })).toEqual({ type, delta: ' 東京' });
});

it('leaves unnamed and final events to the parser', () => {
  for (const event of [undefined, 'response.completed', 'response.output_item.added', 'error']) {
    expect(skimEvent({ event, data: '{"delta":"a"}' })).toBeUndefined();
  }
});

it('never reads other words than the parser does', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '"', '\\', '\n', '😀', '"delta":"') });
  fc.assert(
    fc.property(text, text, text, fc.nat(1), (before, delta, after, indent) => {
      const data = JSON.stringify({ type, before, delta, after }, null, indent);
      expect(skimEvent({ event: type, data }) ?? JSON.parse(data)).toMatchObject({ type, delta });
    })
  );
});
