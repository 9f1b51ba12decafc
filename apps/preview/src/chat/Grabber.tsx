import { APP_NAME } from '@aside/contract';
import type { Presentation } from '@aside/mobile/src/device/chat-host/types';
import { useRef, type PointerEvent, type ReactElement } from 'react';
import { present } from '../phone/extension';
import { dispatch } from '../phone/use-screen';

const SWIPE_PX = 24;

/** A tap switches the drawer's size, and a swipe moves it one step. */
export function Grabber({ presentation }: { presentation: Presentation }): ReactElement {
  const isCompact = presentation === 'compact';
  const gesture = useRef({ startY: 0, wasSwipe: false });

  function grab(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    gesture.current = { startY: event.clientY, wasSwipe: false };
  }

  function release(event: PointerEvent): void {
    const distance = event.clientY - gesture.current.startY;
    if (Math.abs(distance) < SWIPE_PX) return;
    gesture.current.wasSwipe = true;
    if (distance > 0 && isCompact) dispatch({ type: 'drawerClosed' });
    else present(distance < 0 ? 'expanded' : 'compact');
  }

  return (
    <button
      className="grabber"
      aria-label={`${isCompact ? 'Expand' : 'Collapse'} ${APP_NAME}`}
      onPointerDown={grab}
      onPointerUp={release}
      onClick={event => {
        // A mouse ends a swipe with a click. A keyboard's click has no count.
        if (event.detail > 0 && gesture.current.wasSwipe) return;
        present(isCompact ? 'expanded' : 'compact');
      }}
    />
  );
}
