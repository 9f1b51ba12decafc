import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Exchange } from './exchange';

function open() {
  const seen = { words: '', progress: 0, abort: vi.fn() };
  const exchange = new Exchange({
    onEvent({ words = '', isFinal = false }) {
      seen.words += words;
      return isFinal;
    },
    onProgress: () => void seen.progress++,
    onFault() {},
  });
  exchange.onRequestStart({ abort: seen.abort });
  exchange.onResponseStart(null, 200, {});
  const read = async (...chunks: (string | Buffer)[]) =>
    chunks.forEach(chunk => exchange.onResponseData(null, Buffer.from(chunk)));
  return { exchange, seen, read };
}

const event = (fields: object) => `data: ${JSON.stringify(fields)}\r\n\r\n`;
const FINAL = event({ isFinal: true });

it('loses nothing, wherever the network cuts the bytes', async () => {
  const words = fc.array(fc.string({ unit: 'grapheme' }));
  await fc.assert(
    fc.asyncProperty(words, fc.integer({ min: 1, max: 40 }), async (all, size) => {
      const { exchange, seen, read } = open();
      const bytes = Buffer.from(
        `${all.map(words => event({ words })).join('')}${FINAL}data: [DONE]\n\n`
      );
      for (let at = 0; at < bytes.length; at += size) await read(bytes.subarray(at, at + size));
      exchange.onResponseEnd();
      expect((await exchange.response).ok).toBe(true);
      expect(seen.words).toBe(all.join(''));
      expect(seen.abort).not.toHaveBeenCalled();
    })
  );
});

it("reports progress once a read, and not for a proxy's keep-alive comments", async () => {
  const { seen, read } = open();
  await read(event({ words: 'a' }), event({ words: 'b' }));
  await read(': still here\n\n');
  expect(seen).toMatchObject({ words: 'ab', progress: 1 });
});

it('fails on an event that is not JSON, rather than skip its words', async () => {
  const { exchange, seen, read } = open();
  void read('data: {"words":\n\n', FINAL);
  await expect(exchange.response).rejects.toMatchObject({ kind: 'unreadable' });
  expect(seen.abort).toHaveBeenCalled();
});

it.each(['', '\n', '\r\n'])('takes a last event that ends in %j', async ending => {
  const { exchange, read } = open();
  await read(FINAL.trim() + ending);
  exchange.onResponseEnd();
  expect((await exchange.response).ok).toBe(true);
});

it.each([
  ['data: {"isFinal":tr', 'cut_off'],
  ['data: {"words":"a"}', 'cut_off'],
  ['event: error\ndata: {"code":"insufficient_quota"}', 'unpaid'],
])('a stream that ends in %j is %s', async (last, kind) => {
  const { exchange, read } = open();
  await read(last);
  exchange.onResponseEnd();
  await expect(exchange.response).rejects.toMatchObject({ kind });
});

it('refuses a line that never ends', async () => {
  const { exchange, read } = open();
  void read(...Array(33).fill(Buffer.alloc(2 ** 20, 'a')));
  await expect(exchange.response).rejects.toMatchObject({ kind: 'too_long' });
});

it('answers at the final event, and later closes a connection that stays open', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const { exchange, seen, read } = open();
  await read(FINAL);
  expect((await exchange.response).ok).toBe(true);
  expect(seen.abort).not.toHaveBeenCalled();
  vi.runAllTimers();
  expect(seen.abort).toHaveBeenCalled();
});
