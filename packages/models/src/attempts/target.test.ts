import { expect, it } from 'vitest';
import { ADAPTERS } from '../providers';
import { targetOf } from './target';

const urls = (provider, account, model = 'grok-4.6') =>
  [false, true].map(
    isRetry => targetOf(ADAPTERS[provider], { key: 'key', ...account }, model, isRetry).url
  );

it("retries in xAI's US region only for the model that it serves", () => {
  expect(urls('xai', {})).toEqual(['https://api.x.ai/v1', 'https://us.api.x.ai/v1']);
  expect(urls('xai', {}, 'grok-4.7')).toEqual(['https://api.x.ai/v1', 'https://api.x.ai/v1']);
});

it('retries at the same host where there is no second region', () => {
  expect(new Set(urls('perplexity', {}))).toEqual(new Set(['https://api.perplexity.ai/v1']));
});

it("never leaves the operator's address for the provider's own", () => {
  const [url, retryUrl] = ['https://one.example', 'https://two.example'];
  expect(urls('xai', { url })).toEqual([url, url]);
  expect(urls('xai', { url, retryUrl })).toEqual([url, retryUrl]);
});
