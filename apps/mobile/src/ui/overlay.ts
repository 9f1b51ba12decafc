import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';

export interface Insets {
  top: number;
  /** The home bar, or the keyboard while it is up. */
  bottom: number;
}

export interface Frame extends Insets {
  width: number;
  height: number;
}

/** The root's own measured size: `Dimensions` gives the whole screen inside an iOS extension. */
export const FrameContext = createContext<Frame>({ top: 0, bottom: 0, width: 0, height: 0 });

export const OverlayContext = createContext<((id: string, node: ReactNode) => void) | null>(null);

/** Draws the node over the whole of the nearest `UiRoot`, however deep its owner sits. */
export function useOverlay(node: ReactNode): void {
  const id = useId();
  const place = useContext(OverlayContext);
  if (!place) throw new Error('A sheet needs a UiRoot above it');
  useLayoutEffect(() => place(id, node), [place, id, node]);
  useLayoutEffect(() => () => place(id, null), [place, id]);
}
