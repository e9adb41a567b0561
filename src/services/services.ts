import type { AppearanceService } from './appearance';
import type { BuildInfo } from './buildInfo';
import type { GazetteerService } from './gazetteer';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { ServerServices } from './serverServices';
import type { SharingService } from './sharing';

/** Everything outside the JavaScript runtime that the app uses. The entry point supplies it. */
export interface Services extends ServerServices {
  appearance: AppearanceService;
  buildInfo: BuildInfo;
  gazetteer: GazetteerService;
  links: LinkService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  sharing: SharingService;
}
