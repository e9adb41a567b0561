import { createServerServices } from '../serverServices';
import type { Services } from '../services';
import { nativeAppearance } from './nativeAppearance';
import { nativeBuildInfo } from './nativeBuildInfo';
import { nativeLinks } from './nativeLinks';
import { nativeNetwork } from './nativeNetwork';
import { nativeSharing } from './nativeSharing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

export const nativeServices: Services = {
  ...createServerServices(apiUrl),
  appearance: nativeAppearance,
  buildInfo: nativeBuildInfo,
  links: nativeLinks,
  network: nativeNetwork,
  sharing: nativeSharing,
};
