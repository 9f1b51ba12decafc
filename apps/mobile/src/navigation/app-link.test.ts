import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAppLink } from './app-link';

const SERVER = 'http://127.0.0.1:8787';
const opening = (url: string) => `aside://open?url=${encodeURIComponent(url)}`;

test.each([
  ['aside://upgrade', 'upgrade'],
  ['ASIDE://Account/', 'account'],
  ['aside://settings?from=extension', 'settings'],
])('%s leads to %s', (link, type) => {
  expect(parseAppLink(link, SERVER)).toEqual({ type });
});

test.each([
  'aside://upgrade-now',
  'other://upgrade',
  'aside://open',
  'aside://open?url=https%3A%2F%2F%E0%A4%A',
  opening('javascript:alert(1)'),
  opening('tel:+15555550100'),
  opening('http://example.com/'),
  opening(`${SERVER}@example.com/`),
])('%s leads nowhere', link => {
  expect(parseAppLink(link, SERVER)).toBeNull();
});

test('an https page or one of our own is opened exactly as it was given', () => {
  const pages = fc.oneof(
    fc.webUrl({ validSchemes: ['https'], withQueryParameters: true, withFragments: true }),
    fc.constant(`${SERVER}/privacy`)
  );
  fc.assert(
    fc.property(pages, url => {
      expect(parseAppLink(opening(url), SERVER)).toEqual({ type: 'open', url });
    })
  );
});
