import { useEffect, useMemo, useState } from 'react';
import type { ChatHost } from '../device/chat-host/types';
import { deliver, dispatch } from './use-ask';

export interface Drawer {
  /** Compact takes the keyboard's place, so nothing can be typed in it. */
  isCompact: boolean;
  expand(): void;
  host: ChatHost;
}

/** Joins the flow to the chat that it is open in. */
export function useDrawer(host: ChatHost): Drawer {
  const [presentation, setPresentation] = useState(host.initialPresentation);

  useEffect(
    () =>
      host.subscribe(event => {
        if (event.type === 'presented') setPresentation(event.presentation);
        if (event.type === 'prefilled' || event.type === 'sent') deliver(event);
      }),
    [host]
  );

  return useMemo(() => {
    const isCompact = presentation === 'compact';
    const stage: ChatHost['stage'] = async outgoing => {
      // A share sheet reports the send before its own call returns.
      dispatch({ type: 'staged', isStaged: true });
      await host.stage(outgoing).catch((error: unknown) => {
        dispatch({ type: 'staged', isStaged: false });
        throw error;
      });
    };
    return {
      isCompact,
      expand: () => isCompact && host.present('expanded'),
      host: { ...host, stage },
    };
  }, [host, presentation]);
}
