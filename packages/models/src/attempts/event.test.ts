import { expect, it } from 'vitest';
import { parseEvent } from './event';

it.each([
  ['error', '{"error":{"type":"rate_limit_error"}}'],
  ['error', '{"code":"rate_limit_exceeded"}'],
  ['error', '{"type":"rate_limit_error"}'],
  ['error', 'rate_limit_exceeded'],
  [undefined, '{"type":"error","error":{"type":"rate_limit_error"}}'],
  [undefined, '{"error":{"code":"rate_limit_exceeded"}}'],
])('finds the error in an event named %s that holds %s', (event, data) => {
  expect(() => parseEvent({ event, data })).toThrow('rate_limited');
});

it("keeps the error's own type as evidence", () => {
  const data = '{"type":"error","error":{"type":"overloaded_error"}}';
  expect(() => parseEvent({ data })).toThrow(
    expect.objectContaining({ evidence: { code: 'overloaded_error' } })
  );
});

it('takes the type from the name when the data has none', () => {
  expect(parseEvent({ event: 'message_stop', data: '{}' })).toEqual({ type: 'message_stop' });
  expect(parseEvent({ event: 'message', data: '{"type":"ping"}' })).toEqual({ type: 'ping' });
});

it('passes on a failed search, which the answer outlives', () => {
  const event = { type: 'response.web_search_call.failed', error: { code: 'timeout' } };
  expect(parseEvent({ data: JSON.stringify(event) })).toEqual(event);
});
