import type { TextCall } from './adapter';

interface ApproximateLocation {
  type: 'approximate';
  city?: string | undefined;
  region?: string | undefined;
  country?: string | undefined;
  timezone?: string;
}

/** The shape that Anthropic's and OpenAI's search tools share. It has no coordinates. */
export function approximateLocation({
  place,
  timezone,
}: TextCall): ApproximateLocation | undefined {
  if (!place) return undefined;
  const { city, region, country } = place;
  return { type: 'approximate', city, region, country, timezone };
}
