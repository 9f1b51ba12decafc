import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAppLink } from './app-link';

const opening = (url: string) => `aside://open?url=${encodeURIComponent(url)}`;

test.each([
  ['aside://upgrade', 'upgrade'],
  ['ASIDE://Account/', 'account'],
  ['aside://settings?from=extension', 'settings'],
])('%s leads to %s', (link, type) => {
  expect(parseAppLink(link)).toEqual({ type });
});

test.each([
  'aside://upgrade-now',
  'other://upgrade',
  'aside://open',
  'aside://open?url=https%3A%2F%2F%E0%A4%A',
])('%s leads nowhere', link => {
  expect(parseAppLink(link)).toBeNull();
});

test('an address is passed on exactly as it was given', () => {
  const pages = fc.webUrl({ withQueryParameters: true, withFragments: true });
  fc.assert(
    fc.property(pages, url => {
      expect(parseAppLink(opening(url))).toEqual({ type: 'open', url });
    })
  );
});
