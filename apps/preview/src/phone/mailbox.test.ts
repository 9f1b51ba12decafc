import { expect, test, vi } from 'vitest';
import { createMailbox } from './mailbox';

const opened = { type: 'cardOpened', url: 'https://example.com/c/token' } as const;
const sent = { type: 'sent', model: 'text_a' } as const;

test('an event from before the extension loaded reaches every listener of its first render', async () => {
  const mailbox = createMailbox();
  const listeners = [vi.fn(), vi.fn()];
  mailbox.post(opened);
  for (const listener of listeners) mailbox.subscribe(listener);
  await Promise.resolve();
  for (const listener of listeners) expect(listener.mock.calls).toEqual([[opened]]);
});

test('the next extension hears of a send, but not of a tap meant for the last one', async () => {
  const mailbox = createMailbox();
  const listener = vi.fn();
  mailbox.post(opened);
  mailbox.post(sent);
  mailbox.forgetTaps();
  mailbox.subscribe(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[sent]]);
});
