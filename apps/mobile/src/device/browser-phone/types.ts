import type { Billing } from '../billing/types';
import type { ChatHost } from '../chat-host/types';

/** What the browser preview's page does in place of a phone's system, for one running frame. */
export interface BrowserPhone {
  /** Whose phone it is. Each person in the conversation has storage of their own. */
  owner: string;
  chatHost: ChatHost;
  shareHost: ChatHost;
  billing: Billing;
  /** The link that the container app was opened with. */
  launchUrl: string | undefined;
  openApp(link: string): void;
  openSettings(): void;
  /** Calls back when the person leaves the container app for the conversation. */
  onReturn(listener: () => void): () => void;
}

export interface PhoneFrame {
  phone: BrowserPhone;
}
