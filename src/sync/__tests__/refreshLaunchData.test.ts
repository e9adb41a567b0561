import { HOUR_MS } from '@/domain/time';
import { getCurrentTime } from '@/stores/clockStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { launchStores } from '@/stores/launchStores';
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbarStore';
import { buildAlert, buildSite, NOW } from '@test/factories';
import { createFailingLaunchApi, createFakeLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';

import { refreshLaunchData, retryLaunchData } from '../refreshLaunchData';

/** Returns an API whose request stays pending until the test settles it. */
function createPendingLaunchApi() {
  const api = {
    fetchResource: () => new Promise((resolve, reject) => Object.assign(api, { resolve, reject })),
  };
  return api;
}

function getSnackbarMessage() {
  return useSnackbarStore.getState().snackbar?.message;
}

beforeEach(() => cacheLaunchData({}, NOW - HOUR_MS));

it('renews the fetch time and keeps the list when it is not modified', async () => {
  await refreshLaunchData(createFakeLaunchApi());

  expect(launchStores.sites.getState()).toMatchObject({ items: [buildSite()], fetchedAt: NOW });
});

it('keeps the list and its fetch time when the request fails', async () => {
  await refreshLaunchData(createFailingLaunchApi());

  expect(launchStores.sites.getState()).toMatchObject({
    items: [buildSite()],
    fetchedAt: NOW - HOUR_MS,
  });
});

it('applies the other responses when one request fails', async () => {
  const api = createFakeLaunchApi({ alerts: [buildAlert()] });
  api.fetchResource.mockRejectedValueOnce(new Error('HTTP 500'));

  await refreshLaunchData(api, ['sites', 'alerts']);

  expect(launchStores.alerts.getState().items).toEqual([buildAlert()]);
});

it('does not let a slow response overwrite a newer one', async () => {
  const slowApi = createPendingLaunchApi();
  const slowRefresh = refreshLaunchData(slowApi, ['alerts']);
  await refreshLaunchData(createFakeLaunchApi({ alerts: [buildAlert()] }), ['alerts']);

  slowApi.resolve({ items: [], etag: null, serverTime: null });
  await slowRefresh;

  expect(launchStores.alerts.getState().items).toEqual([buildAlert()]);
});

it('stays online when an older request times out after a newer one succeeded', async () => {
  const slowApi = createPendingLaunchApi();
  const slowRefresh = refreshLaunchData(slowApi, ['alerts']);
  await refreshLaunchData(createFakeLaunchApi(), ['alerts']);

  slowApi.reject(new Error('timeout of 15000ms exceeded'));
  await slowRefresh;

  expect(useConnectionStore.getState().failedResources).toEqual([]);
});

it('moves a device clock that is behind to the Date header', async () => {
  const serverTime = NOW + 7 * HOUR_MS;

  await refreshLaunchData({ fetchResource: async () => ({ items: null, etag: null, serverTime }) });

  expect(getCurrentTime()).toBe(serverTime);
});

describe('retry snackbar', () => {
  beforeEach(() => refreshLaunchData(createFailingLaunchApi()));

  it('appears on the first failure', () => {
    expect(getSnackbarMessage()).toBe('Couldn’t refresh the water data');
  });

  it('does not reappear when an automatic refresh fails again', async () => {
    hideSnackbar();

    await refreshLaunchData(createFailingLaunchApi());

    expect(getSnackbarMessage()).toBeUndefined();
  });

  it('reappears when a retry by the user fails', async () => {
    hideSnackbar();

    await retryLaunchData(createFailingLaunchApi());

    expect(getSnackbarMessage()).toBe('Couldn’t refresh the water data');
  });

  it('disappears when a refresh succeeds', async () => {
    await refreshLaunchData(createFakeLaunchApi());

    expect(getSnackbarMessage()).toBeUndefined();
  });
});
