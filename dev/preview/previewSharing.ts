import type { SharingService } from '@/services/sharing';

export const previewSharing: SharingService = {
  async shareLink({ url }) {
    window.prompt('On a phone, the share sheet opens with this link.', url);
  },
};
