import { expect } from 'vitest';
import { button, test, violations } from './harness';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, isMobile: true, hasTouch: true };

test('says where a key goes only while answers are a demo', async ({ serve, visit }) => {
  const demo = await visit((await serve({ demo: true })).url);
  await demo.page.getByText('ASIDE_OPENAI_KEY').waitFor();

  const keyed = await visit((await serve()).url);
  await keyed.extension.getByText('50 left today').waitFor();
  expect(await keyed.page.getByText('ASIDE_OPENAI_KEY').isVisible()).toBe(false);
});

test('starts the extension and the app with no connection, as a phone does', async ({
  preview,
}) => {
  const { page, extension, app } = preview;
  await extension.getByText('50 left today').waitFor();
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/assets/app-'))
  );
  await page.context().setOffline(true);

  await preview.reopenExtension();
  await extension.getByText('No connection').waitFor();
  await preview.openApp();
  await app.getByText('No connection').first().waitFor();
});

test.for([
  ['a desktop, light', { colorScheme: 'light' }],
  ['a small phone, dark', { colorScheme: 'dark', ...SMALL_PHONE }],
] as const)('fits and has no axe-core violations on %s', async ([, options], { server, visit }) => {
  const preview = await visit(server.url, options);
  const { page } = preview;
  async function check() {
    expect(await violations(page)).toEqual([]);
    const { width, height } = page.viewportSize()!;
    const size = await page.locator('html').evaluate(root => [root.scrollWidth, root.scrollHeight]);
    expect(size).toEqual([width, height]);
  }

  await preview.extension.getByText('50 left today').waitFor();
  await check();
  await preview.ask('Which is larger?');
  await preview.stage();
  await check();
  await button(page, 'Send message').click();
  await preview.viewAs('guest');
  await check();
  await button(page, 'Start over').click();
  await check();
});

test("a card keeps the thread's margin on a small phone", async ({ server, visit }) => {
  const preview = await visit(server.url, SMALL_PHONE);
  await preview.ask('Which is larger?');
  await preview.send();
  const { x, width } = (await preview.bubbles.boundingBox())!;
  expect(x + width).toBe(SMALL_PHONE.viewport.width - 12);
});
