import type { Adapter, Call } from '../providers/adapter';
import type { ProviderAccount } from '../types';

/** Where an attempt goes. Once the operator names an address, no call goes to any other. */
export function targetOf(
  adapter: Adapter,
  { key, url, retryUrl }: ProviderAccount,
  model: string,
  isRetry: boolean
): Pick<Call, 'key' | 'url' | 'wantsSecondRegion'> {
  const chosen = isRetry ? (retryUrl ?? url ?? adapter.secondUrl?.(model)) : url;
  return { key, url: chosen ?? adapter.url, wantsSecondRegion: isRetry && !retryUrl };
}
