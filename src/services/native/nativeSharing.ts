import { Platform, Share } from 'react-native';

import type { SharingService } from '../sharing';

export const nativeSharing: SharingService = {
  async shareLink({ title, url }) {
    // Android ignores `url`, so the link goes in its message.
    const content =
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
    await Share.share(content, { subject: title });
  },
};
