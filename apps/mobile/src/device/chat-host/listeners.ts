import type { HostEvent } from './types';

type Listener = (event: HostEvent) => void;

export interface Listeners {
  add(listener: Listener): () => void;
  emit(event: HostEvent): void;
  isEmpty(): boolean;
}

/** A listener that comes late is told the size and the keyboard's inset as they last were. */
export function createListeners(): Listeners {
  const listeners = new Set<Listener>();
  const layout = new Map<HostEvent['type'], HostEvent>();
  return {
    add(listener) {
      listeners.add(listener);
      layout.forEach(event => listener(event));
      return () => {
        listeners.delete(listener);
        // The next opening has a size of its own.
        if (listeners.size === 0) layout.clear();
      };
    },
    emit(event) {
      if (event.type === 'presented' || event.type === 'keyboard') layout.set(event.type, event);
      listeners.forEach(listener => listener(event));
    },
    isEmpty: () => listeners.size === 0,
  };
}
