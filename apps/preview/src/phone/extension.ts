import type { Presentation } from '@aside/mobile/src/device/chat-host/types';
import { createMailbox, type Mailbox } from './mailbox';
import { dispatch, useScreen } from './use-screen';
import { VIEWS, type Person } from './views';

export const mailboxes: Record<Person, Mailbox> = { you: createMailbox(), friend: createMailbox() };

useScreen.subscribe(({ view, drawer }, before) => {
  if (drawer === 'closed' || drawer === before.drawer) return;
  mailboxes[VIEWS[view].person].post({ type: 'presented', presentation: drawer });
});

export function present(presentation: Presentation): void {
  dispatch({ type: 'drawerOpened', presentation });
}

export function openCard(person: Person, url: string): void {
  present('expanded');
  mailboxes[person].post({ type: 'cardOpened', url });
}
