export interface Coordinates {
  lat: number;
  lng: number;
  accuracyM: number;
}

function toThreeDecimals(degrees: number): number {
  // Adding zero turns -0 into 0.
  return Number(degrees.toFixed(3)) + 0;
}

/** About 110 m. The phone rounds before sending, and the server rounds again. */
export function roundLocation({ lat, lng, accuracyM }: Coordinates): Coordinates {
  return { lat: toThreeDecimals(lat), lng: toThreeDecimals(lng), accuracyM: Math.round(accuracyM) };
}
