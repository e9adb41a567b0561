import { launchStores } from '@/stores/launchStores';
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbarStore';
import { buildAlert } from '@test/factories';
import { createFailingLaunchApi, createFakeLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';

import { refreshLaunchData, retryLaunchData } from '../refreshLaunchData';

function getSnackbarMessage() {
  return useSnackbarStore.getState().snackbar?.message;
}

beforeEach(() => cacheLaunchData());

it('applies the other responses when one request fails', async () => {
  const api = createFakeLaunchApi({ alerts: [buildAlert()] });
  api.fetchResource.mockRejectedValueOnce(new Error('HTTP 500'));

  await refreshLaunchData(api, ['sites', 'alerts']);

  expect(launchStores.alerts.getState().items).toEqual([buildAlert()]);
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
