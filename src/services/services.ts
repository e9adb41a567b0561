import type { AppearanceService } from './appearance';
import type { BackgroundTaskService } from './backgroundTask';
import type { BuildInfo } from './buildInfo';
import type { GazetteerService } from './gazetteer';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { ServerServices } from './serverServices';
import type { SharingService } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** Everything outside the JavaScript runtime that the app uses. The entry point supplies it. */
export interface Services extends ServerServices {
  appearance: AppearanceService;
  backgroundTask: BackgroundTaskService;
  buildInfo: BuildInfo;
  gazetteer: GazetteerService;
  links: LinkService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  sharing: SharingService;
  tokenStorage: TokenStorage;
}
