import { downloadOutgoing } from './download';
import { createListeners } from './listeners';
import type { ChatHost, HostEvent, Outgoing } from './types';

interface FullScreenHostOptions {
  /** Hands it to another app, and tells whether it went, as far as is known. */
  hand(outgoing: Outgoing, imageUri: string | null): Promise<boolean>;
  /** Runs for each new listener, and gives what stops it. */
  watch(emit: (event: HostEvent) => void): () => void;
}

/** A host with one size and no bubbles of our own: a share sheet, or Android's Compose. */
export function createFullScreenHost({ hand, watch }: FullScreenHostOptions): ChatHost {
  const listeners = createListeners();
  return {
    ways: ['link', 'photo'],
    initialPresentation: 'expanded',
    subscribe(listener) {
      const remove = listeners.add(listener);
      const stop = watch(listeners.emit);
      return () => {
        remove();
        stop();
      };
    },
    present() {},
    async stage(outgoing) {
      const imageUri = outgoing.way === 'photo' ? await downloadOutgoing(outgoing.imageUrl) : null;
      if (await hand(outgoing, imageUri)) {
        listeners.emit({ type: 'sent', model: outgoing.card.model });
      }
    },
  };
}
