import { PERMISSION_DENIED, toFix } from './position';
import type { Fix, FixLimits, Locator } from './types';

// A status that nothing refers to may be collected, and its listeners with it.
const status = navigator.permissions.query({ name: 'geolocation' });

function fix(limits: FixLimits): Promise<Fix> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      position => resolve(toFix(position)),
      ({ code }) => resolve({ type: code === PERMISSION_DENIED ? 'denied' : 'noFix' }),
      limits
    );
  });
}

export const locator: Locator = {
  fix,
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  // A browser prompts only when asked for a position. The timeout starts after the answer.
  requestPermission: async () =>
    (await fix({ maximumAge: 0, timeout: 1 })).type === 'denied' ? 'denied' : 'granted',
  onPermissionChange(listener) {
    void status.then(watched => watched.addEventListener('change', listener));
  },
};
