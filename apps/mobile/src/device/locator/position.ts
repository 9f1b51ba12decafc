import type { Fix } from './types';

/** The library and the browser share the W3C's shapes and error codes. */
export const PERMISSION_DENIED = 1;

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number };
}

export function toFix({ coords: { latitude, longitude, accuracy } }: Position): Fix {
  // Core Location marks coordinates as invalid with a negative accuracy.
  if (accuracy < 0) return { type: 'noFix' };
  return { type: 'found', coordinates: { lat: latitude, lng: longitude, accuracyM: accuracy } };
}
