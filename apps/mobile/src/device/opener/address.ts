import { environment } from '../environment';

/** Gives the address back if it may be opened. Any other scheme could start another app. */
export function openableAddress(url: string): string {
  if (/^https:\/\//i.test(url) || url.startsWith(`${environment.serverUrl}/`)) return url;
  throw new Error('Only https links can be opened.');
}
