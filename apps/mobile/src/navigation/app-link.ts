import { APP_SCHEME } from '@aside/contract';

type AppLink =
  | { type: 'upgrade' | 'account' | 'settings' }
  /** A page that the iOS extension cannot open by itself. The opener refuses an unsafe one. */
  | { type: 'open'; url: string };

const PLACE = new RegExp(`^${APP_SCHEME}://(upgrade|account|settings)/?(?:[?#]|$)`, 'i');
const OPEN = new RegExp(`^${APP_SCHEME}://open/?\\?url=([^&#]+)`, 'i');

function decode(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return '';
  }
}

/** Any app can send one of these, so none of them buys, asks or deletes anything. */
export function parseAppLink(link: string): AppLink | null {
  const place = PLACE.exec(link)?.[1]?.toLowerCase();
  if (place === 'upgrade' || place === 'account' || place === 'settings') return { type: place };
  const url = decode(OPEN.exec(link)?.[1] ?? '');
  return url ? { type: 'open', url } : null;
}
