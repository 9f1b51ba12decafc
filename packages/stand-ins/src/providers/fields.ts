import { z } from 'zod';

export const someText = z.string().regex(/\S/, 'must contain non-whitespace text');
export const countryCode = z.string().regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 country code');

export const approximateLocation = z.strictObject({
  type: z.literal('approximate'),
  city: someText.optional(),
  region: someText.optional(),
  country: countryCode.optional(),
  timezone: someText.optional(),
});

export const base64Bytes = z.base64().transform(data => Buffer.from(data, 'base64'));
export const imageType = z.enum(['image/jpeg', 'image/png', 'image/webp']);
