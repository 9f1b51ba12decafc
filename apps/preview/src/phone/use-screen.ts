import { create } from 'zustand';
import { firstScreen, nextScreen, type Screen, type ScreenEvent } from './screen';
import { VIEW_IDS } from './views';

// The view is in the address, so that a reload keeps it and two tabs can be the two sides.
const viewInAddress = VIEW_IDS.find(view => location.hash === `#${view}`);

export const useScreen = create<Screen>(() => firstScreen(viewInAddress ?? 'you'));

export function dispatch(event: ScreenEvent): void {
  useScreen.setState(screen => nextScreen(screen, event));
  if (event.type === 'viewChosen') history.replaceState(null, '', `#${event.view}`);
}
