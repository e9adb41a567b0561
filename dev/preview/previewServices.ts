import { runBackgroundCheck } from '@/notifications/runBackgroundCheck';
import { createServerServices } from '@/services/serverServices';
import type { Services } from '@/services/services';

import { PreviewMapSurface } from './map/PreviewMapSurface';
import { createPreviewBackgroundTask } from './previewBackgroundTask';
import { previewGazetteer } from './previewGazetteer';
import { previewLinks } from './previewLinks';
import { previewLocation } from './previewLocation';
import { previewNetwork } from './previewNetwork';
import { previewNotifications } from './previewNotifications';
import { previewSharing } from './previewSharing';
import { previewTokenStorage } from './previewTokenStorage';
import appConfig from '../../app.json';

// `?api=URL` points the preview at another server, such as the stub API.
const apiUrl = new URLSearchParams(location.search).get('api') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL, or add ?api=URL to the address');

export const previewServices: Services = {
  ...createServerServices(apiUrl),
  appearance: {
    applyTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  },
  backgroundTask: createPreviewBackgroundTask(() => runBackgroundCheck(previewServices)),
  buildInfo: {
    appVersion: appConfig.expo.version,
    disclaimerVersion: appConfig.expo.extra.disclaimerVersion,
  },
  gazetteer: previewGazetteer,
  links: previewLinks,
  location: previewLocation,
  map: { Surface: PreviewMapSurface, preloadTiles() {} },
  network: previewNetwork,
  notifications: previewNotifications,
  sharing: previewSharing,
  tokenStorage: previewTokenStorage,
};
