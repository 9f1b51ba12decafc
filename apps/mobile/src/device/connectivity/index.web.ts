import type { Connectivity } from './types';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};
