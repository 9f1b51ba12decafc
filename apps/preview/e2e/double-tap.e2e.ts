import type { Locator } from 'playwright-core';
import { expect } from 'vitest';
import { button, test as base, type PreviewPage } from './harness';

/** Longer than a sheet takes to slide in. */
const GAP_MS = 300;

const test = base.extend({
  async preview({ preview }, use) {
    await preview.page.clock.install();
    await use(preview);
  },
});

/** Taps one control, and then the one that comes up in its place, with the page's clock held. */
async function doubleTap({ page }: PreviewPage, first: Locator, second: Locator) {
  await first.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await first.click({ force: true });
  await second.waitFor({ state: 'attached' });
  await page.clock.runFor(GAP_MS);
  await second.click({ force: true });
  await page.clock.resume();
}

test('a double tap on Ask does not cancel, and one on Cancel does not ask again', async ({
  server,
  preview,
}) => {
  const [ask, cancel] = [button(preview.extension, 'Ask'), button(preview.extension, 'Cancel')];
  await preview.ask('Tell me a story');
  await button(preview.extension, 'Edit prompt').click();
  server.providers.script({ fault: 'silent' });

  await doubleTap(preview, ask, cancel);
  const call = await server.providers.call(1);
  await doubleTap(preview, cancel, ask);

  await call.closed;
  await ask.click({ trial: true });
  expect(server.providers.calls).toHaveLength(2);
});

test('a double tap on Delete account does not confirm it', async ({ preview }) => {
  const { app } = preview;
  const { userId } = await preview.session();
  await preview.openApp('Account');

  await doubleTap(preview, button(app, 'Delete account'), button(app, 'Delete everything'));

  await button(app, 'Cancel').click();
  expect((await preview.me()).id).toBe(userId);
});
