import { LIMITS } from '@aside/contract';

/** Only a photo that is nearly all grain needs more than the first. */
const QUALITIES = [LIMITS.photoQuality, 0.6, 0.4];

/** The best encoding that the server will take. */
export async function encodeWithinLimit<Jpeg extends { size: number }>(
  encode: (quality: number) => Promise<Jpeg>,
  discard?: (tooLarge: Jpeg) => void
): Promise<Jpeg> {
  for (const quality of QUALITIES) {
    const jpeg = await encode(quality);
    if (jpeg.size <= LIMITS.photoBytes) return jpeg;
    discard?.(jpeg);
  }
  throw new Error('The photo is too large at every quality.');
}
