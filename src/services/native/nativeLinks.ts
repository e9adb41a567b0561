import * as Linking from 'expo-linking';

import type { LinkService } from '../links';

export const nativeLinks: LinkService = {
  getInitialUrl: Linking.getInitialURL,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: Linking.openSettings,
};
