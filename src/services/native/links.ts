import { Linking } from 'react-native';
import type { LinkSource } from '../links';

export function createNativeLinks(): LinkSource {
  return {
    subscribeToLinks(listener) {
      void Linking.getInitialURL().then(url => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
