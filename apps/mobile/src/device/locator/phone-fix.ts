import Geolocation, { type GeoError } from 'react-native-geolocation-service';
import { toFix } from './position';
import type { Fix, FixLimits } from './types';

/** Three decimals are about 110 m. Below 'high', Android finds nothing where there is only GPS. */
const ACCURACY = { ios: 'hundredMeters', android: 'high' } as const;

export function phoneFix(limits: FixLimits, explain: (error: GeoError) => Fix): Promise<Fix> {
  // The library checks the age of its cache, but not of a fix that arrives after a suspension.
  const isStale = (takenAt: number): boolean =>
    Date.now() - takenAt > limits.maximumAge + limits.timeout;
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(isStale(position.timestamp) ? { type: 'noFix' } : toFix(position)),
      error => resolve(explain(error)),
      { ...limits, accuracy: ACCURACY, forceRequestLocation: true, showLocationDialog: false }
    );
  });
}
