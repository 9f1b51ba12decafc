import { Linking } from 'react-native';
import type { Links } from './types';

export const links: Links = {
  subscribe(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
