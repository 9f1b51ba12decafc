import type { HostEvent } from '@aside/mobile/src/device/chat-host/types';

export interface Mailbox {
  post(event: HostEvent): void;
  subscribe(listener: (event: HostEvent) => void): () => void;
  /** The extension has ended. Only a send is still news to the next one. */
  forgetTaps(): void;
}

/** Holds the conversation's events for an extension that is closed or still loading. */
export function createMailbox(): Mailbox {
  const listeners = new Set<(event: HostEvent) => void>();
  let waiting: HostEvent[] = [];

  function deliver(): void {
    if (listeners.size === 0) return;
    for (const event of waiting.splice(0)) {
      for (const listener of [...listeners]) listener(event);
    }
  }

  return {
    post(event) {
      waiting.push(event);
      deliver();
    },
    subscribe(listener) {
      listeners.add(listener);
      // One render subscribes several listeners, and each wants a different event.
      queueMicrotask(deliver);
      return () => void listeners.delete(listener);
    },
    forgetTaps() {
      waiting = waiting.filter(event => event.type === 'sent');
    },
  };
}
