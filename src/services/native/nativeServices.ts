import { createServerServices } from '../serverServices';
import type { Services } from '../services';
import { NativeMapSurface } from './map/NativeMapSurface';
import { nativeAppearance } from './nativeAppearance';
import { nativeBuildInfo } from './nativeBuildInfo';
import { nativeGazetteer } from './nativeGazetteer';
import { nativeLinks } from './nativeLinks';
import { nativeLocation } from './nativeLocation';
import { nativeNetwork } from './nativeNetwork';
import { nativeSharing } from './nativeSharing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

export const nativeServices: Services = {
  ...createServerServices(apiUrl),
  appearance: nativeAppearance,
  buildInfo: nativeBuildInfo,
  gazetteer: nativeGazetteer,
  links: nativeLinks,
  location: nativeLocation,
  map: { Surface: NativeMapSurface },
  network: nativeNetwork,
  sharing: nativeSharing,
};
