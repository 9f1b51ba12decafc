import type { Presentation } from '@aside/mobile/src/device/chat-host/types';
import type { ViewId } from './views';

/** What is on the phone's screen. The container app lies over the conversation and its drawer. */
export interface Screen {
  view: ViewId;
  drawer: Presentation | 'closed';
  app: { link: string | undefined } | null;
}

export type ScreenEvent =
  | { type: 'viewChosen'; view: ViewId }
  | { type: 'drawerOpened'; presentation: Presentation }
  | { type: 'drawerClosed' }
  | { type: 'appOpened'; link?: string }
  | { type: 'appLeft' }
  | { type: 'staged' };

/** The sender starts with the extension at hand, and a recipient with the thread. */
export function firstScreen(view: ViewId): Screen {
  return { view, drawer: view === 'you' ? 'compact' : 'closed', app: null };
}

export function nextScreen(screen: Screen, event: ScreenEvent): Screen {
  switch (event.type) {
    case 'viewChosen':
      return firstScreen(event.view);
    case 'drawerOpened':
      return { ...screen, drawer: event.presentation };
    case 'drawerClosed':
      return { ...screen, drawer: 'closed' };
    case 'appOpened':
      return { ...screen, app: { link: event.link } };
    case 'appLeft':
      return { ...screen, app: null };
    case 'staged':
      return { ...screen, app: null, drawer: screen.drawer === 'closed' ? 'closed' : 'compact' };
  }
}
