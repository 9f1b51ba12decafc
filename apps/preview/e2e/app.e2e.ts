import {
  DELETED_MESSAGE,
  LIMITS,
  type AskRequest,
  type Card,
  type NewRequest,
} from '@aside/contract';
import type { TestServer } from '@aside/server/testing';
import { createGate } from '@aside/stand-ins';
import { expect } from 'vitest';
import { changeSubscription, openLink, subscribe } from './app-steps';
import { button, eventually, test, violations, type PreviewPage } from './harness';

const EMPTY = 'No requests yet — open a conversation and try one.';

function start(preview: PreviewPage, prompt: string, more?: Partial<NewRequest>) {
  return preview.api<AskRequest>('POST', '/requests', { model: 'text_b', prompt, ...more });
}

/** Fills History behind the screens' back, and gives the last request's card. */
async function ask(preview: PreviewPage, prompts: string[], more?: Partial<NewRequest>) {
  let requestId;
  for (const prompt of prompts) {
    requestId = (await start(preview, prompt, more)).id;
    await preview.api('GET', `/requests/${requestId}?wait=25&after=${Number.MAX_SAFE_INTEGER}`);
  }
  return preview.api<Card>('POST', '/cards', { requestId });
}

function rows({ app }: PreviewPage) {
  return button(app, /^Question /);
}

async function swipeAndDelete({ app, page }: PreviewPage, prompt: string) {
  const { x, y, width } = (await button(app, new RegExp(`^${prompt},`)).boundingBox())!;
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 20, { steps: 8 });
  await page.mouse.up();
  await button(app, 'Delete').click();
}

async function statusOf(server: TestServer, card: Card) {
  return (await server.call('GET', card.url)).status;
}

function storage({ page }: PreviewPage) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a row opens its result, to be copied, unshared and shared again', async ({
  server,
  visit,
}) => {
  const preview = await visit(server.url, { permissions: ['clipboard-read', 'clipboard-write'] });
  const { app, page } = preview;
  server.providers.script({ text: 'High tide is at **six**.' });
  const card = await ask(preview, ['Question of tides']);
  await preview.openApp('History');
  await button(app, /^Question of tides, High tide is at six\., GPT, .*, Shared$/).click();

  await button(app, 'Copy').click();
  await eventually(() => page.evaluate(() => navigator.clipboard.readText())).toContain('six');
  expect(await violations(page)).toEqual([]);

  await button(app, 'Stop sharing').click();
  await button(app.getByRole('dialog'), 'Stop sharing').click();
  await app.getByText('Anyone with its card or link can open it.').waitFor({ state: 'hidden' });
  expect(await statusOf(server, card)).toBe(410);

  await button(app, 'Send to chat').click();
  await page.getByRole('group', { name: 'Staged link' }).waitFor();
  expect((await preview.history())[0]?.shareTokens).toHaveLength(1);
});

test('an image has its thumbnail, and can be deleted with no swipe', async ({
  server,
  preview,
}) => {
  const { app, page } = preview;
  const card = await ask(preview, ['Question in a picture'], { model: 'image_a' });
  await preview.openApp('History');
  const thumbnail = rows(preview).locator('img');
  await eventually(() =>
    thumbnail.evaluate((img: HTMLImageElement) => img.naturalWidth)
  ).toBeGreaterThan(0);
  expect(await violations(page)).toEqual([]);

  await rows(preview).press('Enter');
  await button(app, 'Delete').click();
  await button(app, 'Delete request').click();

  await app.getByText(EMPTY).waitFor();
  await eventually(() => statusOf(server, card)).toBe(410);
});

test('a running request finishes in its row, and deleting one cancels it', async ({
  server,
  preview,
}) => {
  const [first, second] = [createGate(), createGate()];
  server.providers.script({ hold: first.opened, text: 'At last.' }, { hold: second.opened });
  await start(preview, 'Question kept');
  await server.providers.call(0);
  await start(preview, 'Question dropped');
  const dropped = await server.providers.call(1);
  await preview.openApp('History');
  await button(preview.app, /^Question kept, Still working/).waitFor();

  await swipeAndDelete(preview, 'Question dropped');
  await dropped.closed;
  first.open();

  await button(preview.app, /^Question kept, At last\./).waitFor();
  expect(dropped.aborted).toBe(true);
  expect((await preview.me()).quota.used).toBe(1);
});

test('offline, History is what was saved, a delete is put back, and all recovers', async ({
  preview,
}) => {
  const { app, extension, page } = preview;
  await ask(preview, ['Question one', 'Question two']);
  await preview.openApp('History');
  await swipeAndDelete(preview, 'Question one');
  await eventually(() => storage(preview)).not.toContain('Question one');
  await preview.backToChat();
  await ask(preview, ['Question three']);

  // Only the API is cut off, as a phone's screens need no network to start.
  const isApi = ({ pathname }: URL) => !/\.\w+$/.test(pathname);
  await page.route(isApi, route => route.abort());
  await preview.openApp('History');
  await app.getByText('No connection', { exact: true }).waitFor();
  await eventually(() => rows(preview).allInnerTexts()).toEqual([expect.stringContaining('two')]);

  await swipeAndDelete(preview, 'Question two');
  await app.getByText('Not deleted. No connection').waitFor();
  expect(await rows(preview).count()).toBe(1);
  await preview.backToChat();
  await preview.type('Anyone there?');
  await extension.getByText('No connection').waitFor();
  expect(await button(extension, 'Ask').isDisabled()).toBe(true);
  await preview.openApp('History');
  await app.getByText('No connection', { exact: true }).waitFor();

  await page.unroute(isApi);
  await eventually(() => rows(preview).count()).toBe(2);
  expect(await app.getByText('No connection').count()).toBe(0);
  await preview.backToChat();
  await preview.type('Anyone there?');
  await eventually(() => button(extension, 'Ask').isEnabled()).toBe(true);
});

test('Clear all asks first, and then stops every card', async ({ server, preview }) => {
  const { app } = preview;
  const card = await ask(preview, ['Question one', 'Question two']);
  await preview.openApp('History');
  await button(app, 'Clear all').click();
  await app.getByText(/the cards you sent will stop working/).waitFor();
  await button(app, 'Cancel').click();
  await eventually(() => rows(preview).count()).toBe(2);

  await button(app, 'Clear all').click();
  await button(app, 'Clear history').click();

  await app.getByText(EMPTY).waitFor();
  expect(await statusOf(server, card)).toBe(410);
  expect(await storage(preview)).not.toContain('Question');
});

test('scrolling to the end brings the older requests', async ({ preview }) => {
  const { app, page } = preview;
  await subscribe(preview);
  await ask(
    preview,
    Array.from({ length: LIMITS.historyPage + 5 }, (_, n) => `Question ${n}`)
  );
  await app.getByRole('tab', { name: 'History' }).click();
  await button(app, /^Question 54,/).hover();

  await eventually(async () => {
    await page.mouse.wheel(0, 2000);
    return button(app, /^Question 0,/).count();
  }).toBe(1);
});

test('withdrawing consent makes the next question ask again', async ({ preview }) => {
  const { app } = preview;
  await preview.api('PATCH', '/me', { aiConsent: true });
  await preview.openApp('Account');
  await button(app, /^AI consent, Given/).click();
  await button(app, 'Withdraw consent').click();
  await app.getByText('Not given').waitFor();
  await preview.backToChat();

  await preview.type('Still private?');
  await button(preview.extension, 'Ask').click();
  await button(preview.extension, 'Agree and ask').waitFor();
});

test('deleting the account kills its token and cards, and clears the phone', async ({
  server,
  preview,
}) => {
  const { app, extension } = preview;
  const card = await ask(preview, ['Question of health']);
  const { userId, token } = await preview.session();
  await preview.type('Question half typed');
  await preview.openApp('Account');
  await eventually(() => storage(preview)).toContain('Question of health');

  await button(app, 'Delete account').click();
  await button(app, 'Delete everything').click();

  await app.getByText('Account deleted').waitFor();
  const me = await server.call('GET', '/me', undefined, { authorization: `Bearer ${token}` });
  expect([me.status, await statusOf(server, card)]).toEqual([401, 410]);
  await app.getByRole('tab', { name: 'History' }).click();
  await app.getByText(EMPTY).waitFor();
  await preview.backToChat();
  await extension.getByText('50 left today').waitFor();
  expect(await extension.getByText('Question half typed').count()).toBe(0);
  expect(await storage(preview)).not.toMatch(new RegExp(`Question|${userId}|${token}`));
});

test('with an Apple subscription, deletion explains first and opens Manage', async ({
  server,
  preview,
}) => {
  const { app } = preview;
  await subscribe(preview);
  await changeSubscription(server, { store: 'apple' });
  await button(app, 'Delete account').click();
  await app.getByText('Cancel your subscription first').waitFor();

  expect(await preview.linkOpenedBy(() => button(app, 'Delete everything').click())).toBe(
    'https://apps.apple.com/account/subscriptions'
  );
});

test("a card's link opens it in the app, where a follow-up can be asked", async ({
  server,
  preview,
}) => {
  const { app, page } = preview;
  const friend = await server.newUser();
  server.providers.script({ text: 'The ferry leaves at nine.' }, { text: 'The last is at five.' });
  const { body: card } = await friend.call<Card>('POST', '/cards', {
    requestId: (await friend.ask()).id,
  });

  await openLink(preview, card.url);
  await app.getByText('The ferry leaves at nine.').waitFor();
  await button(app, 'Ask follow-up').click();
  await app.getByRole('textbox', { name: 'Prompt' }).fill('And the last one back?');
  await button(app, 'Ask').click();
  await button(app, 'Agree and ask').click();
  await button(app, 'Send to chat').click();

  await page.getByRole('group', { name: 'Staged link' }).waitFor();
  expect(JSON.stringify(server.providers.calls[1]?.body)).toContain('The ferry leaves at nine.');
  await openLink(preview, `${server.url}/c/${'x'.repeat(22)}`);
  await app.getByText(DELETED_MESSAGE).waitFor();
});

test('the app opens pages, Settings and Account for the extension', async ({ preview }) => {
  const source = 'https://example.com/tides?day=6&port=Brest';
  const link = `aside://open?url=${encodeURIComponent(source)}`;
  expect(await preview.linkOpenedBy(() => openLink(preview, link))).toBe(source);

  await openLink(preview, 'aside://settings');
  await button(preview.page.getByRole('dialog', { name: 'Settings' }), 'Done').click();

  await openLink(preview, 'aside://account');
  await preview.app.getByText('0 of 50').waitFor();
  expect(await violations(preview.page)).toEqual([]);
});

test('a screen that cannot be drawn offers a way back', async ({ server, visit }) => {
  const preview = await visit(server.url);
  const { app, page } = preview;
  // React logs the error that it caught, which would otherwise fail the test.
  await page.addInitScript('console.error = () => {}');
  await page.route('**/billing/offer', route => route.fulfill({ json: {} }));
  await openLink(preview, 'aside://upgrade');

  await button(app, 'Start again').click();

  await app.getByText(EMPTY).waitFor();
});
