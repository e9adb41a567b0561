import type { LaunchApi } from '@/api/launchApi';
import type { LaunchResource } from '@/api/launchSchemas';
import { i18n } from '@/locales/i18n';
import { selectIsOffline, useConnectionStore } from '@/stores/connectionStore';
import { LAUNCH_RESOURCES, launchStores } from '@/stores/launchStores';
import { hideSnackbar, showSnackbar } from '@/stores/snackbarStore';

import { refreshResource } from './refreshResource';

const RETRY_SNACKBAR_ID = 'retryLaunchData';

/** Automatic refresh: only the first failure of an outage shows the retry snackbar. */
export async function refreshLaunchData(
  launchApi: LaunchApi,
  resources: readonly LaunchResource[] = LAUNCH_RESOURCES,
): Promise<void> {
  const wasOffline = isOffline();
  await Promise.all(resources.map((name) => refreshResource(launchApi, name)));

  if (!isOffline()) hideSnackbar(RETRY_SNACKBAR_ID);
  else if (!wasOffline) showRetrySnackbar(launchApi);
}

/** Refresh that the user requested: every failure shows the retry snackbar. */
export async function retryLaunchData(launchApi: LaunchApi): Promise<void> {
  await refreshLaunchData(launchApi);
  if (isOffline()) showRetrySnackbar(launchApi);
}

function isOffline(): boolean {
  return selectIsOffline(useConnectionStore.getState());
}

function showRetrySnackbar(launchApi: LaunchApi): void {
  // Without cached sites, the screen itself shows the failure and a retry button.
  if (launchStores.sites.getState().fetchedAt === null) return;
  showSnackbar({
    id: RETRY_SNACKBAR_ID,
    message: i18n.t('connection.refreshFailed'),
    action: { label: i18n.t('common.retry'), onPress: () => void retryLaunchData(launchApi) },
  });
}
