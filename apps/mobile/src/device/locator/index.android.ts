import { PermissionsAndroid } from 'react-native';
import { phoneFix } from './phone-fix';
import { PERMISSION_DENIED } from './position';
import type { Fix, Locator } from './types';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

/** The library gives POSITION_UNAVAILABLE only when the phone's location switch is off. */
const FAILURES: Record<number, Exclude<Fix['type'], 'found'>> = {
  [PERMISSION_DENIED]: 'denied',
  2: 'servicesOff',
};

// Allowing a precise location grants the approximate one too, so that one decides.
export const locator: Locator = {
  permission: async () =>
    (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) ? 'granted' : 'undetermined',
  async requestPermission() {
    // Asking again would nag someone who chose "approximate" to go precise.
    if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return 'granted';
    // Android 12 ignores a request for the precise location alone.
    const answers = await PermissionsAndroid.requestMultiple([
      ACCESS_COARSE_LOCATION,
      ACCESS_FINE_LOCATION,
    ]);
    return answers[ACCESS_COARSE_LOCATION] === 'granted' ? 'granted' : 'denied';
  },
  fix: limits => phoneFix(limits, ({ code }) => ({ type: FAILURES[code] ?? 'noFix' })),
};
