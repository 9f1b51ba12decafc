import { useEffect } from 'react';
import { api } from '../api';
import type { ChatHost } from '../device/chat-host/types';

/** Counts a send when the host says that it left, as a staged card may still be thrown away. */
export function useSentEvents(host: ChatHost): void {
  useEffect(
    () =>
      host.subscribe(event => {
        if (event.type === 'sent') void api.recordEvent({ type: 'send', model: event.model });
      }),
    [host]
  );
}
