import { APP_SCHEME } from '@aside/contract';
import { phone } from '../browser-phone';
import type { Opener } from './types';

export const opener: Opener = {
  async openUrl(url) {
    const { protocol, origin } = new URL(url);
    if (protocol !== 'https:' && origin !== location.origin) {
      throw new Error('Only https links can be opened.');
    }
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  openSettings: async () => phone.openSettings(),
  openApp: async place => phone.openApp(`${APP_SCHEME}://${place}`),
};
