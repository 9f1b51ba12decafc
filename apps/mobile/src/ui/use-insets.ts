import { useEffect, useState } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import type { ChatHost } from '../device/chat-host/types';

/** What a screen keeps clear of. The keyboard covers the home bar, so the two are not added. */
export function useInsets(host: ChatHost): EdgeInsets {
  const insets = useSafeAreaInsets();
  const [keyboard, setKeyboard] = useState(0);
  useEffect(
    () => host.subscribe(event => event.type === 'keyboard' && setKeyboard(event.inset)),
    [host]
  );
  return { ...insets, bottom: Math.max(keyboard, insets.bottom) };
}
