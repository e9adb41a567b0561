import { createServerServices } from '../serverServices';
import type { Services } from '../services';
import { nativeMap } from './map/nativeMap';
import { nativeAppearance } from './nativeAppearance';
import { nativeBackgroundTask } from './nativeBackgroundTask';
import { nativeBuildInfo } from './nativeBuildInfo';
import { nativeGazetteer } from './nativeGazetteer';
import { nativeLinks } from './nativeLinks';
import { nativeLocation } from './nativeLocation';
import { nativeNetwork } from './nativeNetwork';
import { createNativeNotifications } from './nativeNotifications';
import { nativeSharing } from './nativeSharing';
import { nativeTokenStorage } from './nativeTokenStorage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

export const nativeServices: Services = {
  ...createServerServices(apiUrl),
  appearance: nativeAppearance,
  backgroundTask: nativeBackgroundTask,
  buildInfo: nativeBuildInfo,
  gazetteer: nativeGazetteer,
  links: nativeLinks,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  notifications: createNativeNotifications(),
  sharing: nativeSharing,
  tokenStorage: nativeTokenStorage,
};
