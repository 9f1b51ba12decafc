import type { PhoneFrame } from '@aside/mobile/src/device/browser-phone/types';
import type { TestServer } from '@aside/server/testing';
import { button, type PreviewPage } from './harness';

/** Opens the container app with a link, as a phone's system does. */
export async function openLink({ extension }: PreviewPage, link: string): Promise<void> {
  await extension
    .locator('body')
    .evaluate((_body, url) => (frameElement as unknown as PhoneFrame).phone.openApp(url), link);
}

export async function openUpgrade(preview: PreviewPage): Promise<void> {
  await preview.openApp('Account');
  await button(preview.app, /^Upgrade to Pro/).click();
  await button(preview.app, 'Subscribe').waitFor();
}

/** Ends on Account, with Pro. */
export async function subscribe(preview: PreviewPage): Promise<void> {
  await openUpgrade(preview);
  await button(preview.app, 'Subscribe').click();
  await preview.checkout('Pay');
  await button(preview.app, 'Done').click();
}

/** What a store's notification would have left in the database. */
export async function changeSubscription(server: TestServer, change: object): Promise<void> {
  await server.services.storage.write(trx =>
    trx.updateTable('subscriptions').set(change).execute()
  );
}
