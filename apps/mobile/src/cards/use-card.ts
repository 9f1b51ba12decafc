import type { OpenedCard } from '@aside/contract';
import { useCallback, useEffect, useState } from 'react';
import { api, hasCode, messageOf } from '../api';
import { environment } from '../device/environment';
import { onReconnect } from '../user';

export type CardState =
  | { status: 'loading' | 'deleted' | 'offline' }
  | { status: 'failed'; message: string }
  | { status: 'open'; card: OpenedCard };

function stateAfter(error: unknown, before: CardState): CardState {
  if (hasCode(error, 'deleted')) return { status: 'deleted' };
  // Someone who is reading is not interrupted by a look that failed in the background.
  if (before.status === 'open') return before;
  if (hasCode(error, 'offline')) return { status: 'offline' };
  return { status: 'failed', message: messageOf(error) };
}

/**
 * Reads a card, and again whenever the connection or the person comes back. It is never stored,
 * so that its sender's deletion reaches every phone.
 */
export function useCard(shareToken: string): { state: CardState; retry: () => void } {
  const [state, setState] = useState<CardState>({ status: 'loading' });
  const [looks, setLooks] = useState(0);
  const lookAgain = useCallback(() => setLooks(count => count + 1), []);

  useEffect(() => {
    let isWanted = true;
    api.getCard(shareToken).then(
      card => isWanted && setState({ status: 'open', card }),
      (error: unknown) => isWanted && setState(before => stateAfter(error, before))
    );
    return () => {
      isWanted = false;
    };
  }, [shareToken, looks]);

  useEffect(() => environment.onForeground(lookAgain), [lookAgain]);
  useEffect(() => onReconnect(lookAgain), [lookAgain]);

  return {
    state,
    retry() {
      setState({ status: 'loading' });
      lookAgain();
    },
  };
}
