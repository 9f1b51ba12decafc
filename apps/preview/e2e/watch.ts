import type { BrowserContext } from 'playwright-core';

const EXPECTED_ERRORS = [
  // Chromium logs every answer that is not a success, and the screens are meant to handle those.
  /^Failed to load resource/,
  // react-native-modal listens for Android's back button on every platform.
  /^BackHandler is not supported on web/,
];

export interface Watch {
  /** What must never happen in a page or frame: an error, or a request to a third party. */
  faults: string[];
  /** The outside address that `tap` opens in a new tab. Nothing is fetched from it. */
  linkOpenedBy(tap: () => Promise<unknown>): Promise<string>;
}

function isOutside({ protocol, hostname }: URL): boolean {
  return /^https?:$/.test(protocol) && !['127.0.0.1', 'localhost'].includes(hostname);
}

export function watch(context: BrowserContext): Watch {
  const faults: string[] = [];
  let isLinkExpected = false;

  context.on('weberror', event => faults.push(event.error().stack || event.error().message));
  context.on('console', message => {
    const isExpected = EXPECTED_ERRORS.some(pattern => pattern.test(message.text()));
    if (message.type() === 'error' && !isExpected) faults.push(message.text());
  });
  context.on('request', request => {
    if (isLinkExpected && request.isNavigationRequest()) return;
    if (isOutside(new URL(request.url()))) faults.push(`A request went to ${request.url()}`);
  });

  return {
    faults,
    async linkOpenedBy(tap) {
      isLinkExpected = true;
      await context.route(isOutside, route =>
        route.fulfill({ contentType: 'text/html', body: '' })
      );
      const [tab] = await Promise.all([context.waitForEvent('page'), tap()]);
      await tab.waitForURL(isOutside);
      const url = tab.url();
      await tab.close();
      await context.unroute(isOutside);
      isLinkExpected = false;
      return url;
    },
  };
}
