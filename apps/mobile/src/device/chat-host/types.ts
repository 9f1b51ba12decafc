import type { Card } from '@aside/contract';
import type { Photo } from '../photos/types';

export type Presentation = 'compact' | 'expanded';

/** A link opens on every phone and computer. Only an image can go as a photo. */
export type SendWay = 'card' | 'link' | 'photo';

export interface Outgoing {
  way: SendWay;
  card: Card;
  /** The card's picture, or for a photo the full image. The host downloads it. */
  imageUrl: string;
}

export type HostEvent =
  /** The host changed size. */
  | { type: 'presented'; presentation: Presentation }
  /** The keyboard covers this many points at the bottom. */
  | { type: 'keyboard'; inset: number }
  /** A card in the thread was tapped. The URL is untrusted. */
  | { type: 'cardOpened'; url: string }
  /** Another app handed something over. It only ever fills the field. */
  | { type: 'prefilled'; text?: string; photo?: Photo }
  /** What was staged has left, or has been handed to a chat that cannot tell us more. */
  | { type: 'sent'; model: Card['model'] };

/** The conversation that the ask flow is open in. */
export interface ChatHost {
  /** The first is what "Send to chat" does. */
  ways: readonly SendWay[];
  /** The size to draw until the first `presented` event. */
  initialPresentation: Presentation;
  /** Events that came before the first listener are delivered to it. */
  subscribe(listener: (event: HostEvent) => void): () => void;
  present(presentation: Presentation): void;
  /** Puts it in the message field, or the share sheet. It is the person who sends. */
  stage(outgoing: Outgoing): Promise<void>;
}
