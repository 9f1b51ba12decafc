import { useEffect } from 'react';
import { environment } from '../device/environment';
import { onReconnect, refreshModels, useConnection, useUser } from './stores';

function resume(): void {
  void useUser.getState().resume();
  void refreshModels();
}

function watch(): (() => void)[] {
  return [
    useConnection.getState().watch(),
    useUser.getState().watch(),
    environment.onForeground(resume),
    onReconnect(resume),
  ];
}

// On Android the app and the ask flow are two roots in one runtime.
let roots = 0;
let stops: (() => void)[] = [];

/** Signs in, and keeps the user, the models and the connection current. Each root calls it once. */
export function useSession(): void {
  useEffect(() => {
    if (++roots === 1) stops = watch();
    resume();
    return () => {
      if (--roots === 0) stops.forEach(stop => stop());
    };
  }, []);
}
