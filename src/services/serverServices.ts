import { createAccountApi, type AccountApi } from '@/api/accountApi';
import { createHttpClient } from '@/api/httpClient';
import { createLaunchApi, type LaunchApi } from '@/api/launchApi';
import { createLiveUpdates, type LiveUpdates } from '@/api/liveUpdates';
import { createRoutingApi } from '@/api/routingApi';
import { createSiteApi, type SiteApi } from '@/api/siteApi';

import type { RoutingService } from './routing';

/** The services that call Limni's API. */
export interface ServerServices {
  /** Has no trailing slash. */
  apiUrl: string;
  accountApi: AccountApi;
  launchApi: LaunchApi;
  liveUpdates: LiveUpdates;
  routing: RoutingService;
  siteApi: SiteApi;
}

export function createServerServices(configuredUrl: string): ServerServices {
  const apiUrl = configuredUrl.replace(/\/$/, '');
  const httpClient = createHttpClient(apiUrl);
  return {
    apiUrl,
    accountApi: createAccountApi(httpClient),
    launchApi: createLaunchApi(httpClient),
    liveUpdates: createLiveUpdates(apiUrl),
    routing: createRoutingApi(httpClient),
    siteApi: createSiteApi(httpClient),
  };
}
