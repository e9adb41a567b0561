import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { addFavourite } from '@/stores/favouritesStore';
import { updateSettings } from '@/stores/settingsStore';
import { updateProfile } from '@/sync/account/accountActions';
import { signInAndSync } from '@test/account';
import { buildAlert, buildReading, buildSite, buildTimestamp, NOW } from '@test/factories';
import { createFakeAccountApi } from '@test/fakes/fakeAccountApi';
import { createFakeLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { restartProcess } from '@test/restartProcess';
import { buildApiError } from '@test/siteFactories';

import { startWatchReconciliation } from '../watches';

const sites = [buildSite({ name: 'Argentat' }), buildSite({ id: 'site-2', name: 'Beaulieu' })];

let services;
let stopWatchReconciliation;

beforeEach(async () => {
  cacheLaunchData({ sites, latestReadings: [buildReading({ value: 2 })] });
  stopWatchReconciliation = startWatchReconciliation();
  services = await signInAndSync({ accountApi: createFakeAccountApi({ siteIds: ['site-1'] }) });
});

afterEach(() => stopWatchReconciliation());

/** Runs the check as the system does with the app closed: new modules, and only device storage. */
function runCheck(data = {}, launchApi = createFakeLaunchApi(data)) {
  restartProcess();
  const { runBackgroundCheck } = jest.requireActual('../runBackgroundCheck');
  return runBackgroundCheck({ ...services, launchApi });
}

/** Serves `data`, except that `handleRequest` answers the requests for `resourceName`. */
function createPartialLaunchApi(data, resourceName, handleRequest) {
  const { fetchResource } = createFakeLaunchApi(data);
  return {
    fetchResource: (name, etag) =>
      name === resourceName ? handleRequest() : fetchResource(name, etag),
  };
}

const failRequest = () => Promise.reject(new Error('Network Error'));
const stallRequest = () => new Promise(() => {});

function listNotifications() {
  return services.notifications.showNotification.mock.calls.flat();
}

it('sends no request while notifications are off', async () => {
  const launchApi = createFakeLaunchApi();

  await runCheck({}, launchApi);

  expect(launchApi.fetchResource).not.toHaveBeenCalled();
});

it('does not notify an alert that existed when notifications were switched on', async () => {
  cacheLaunchData({ alerts: [buildAlert()] });
  await updateProfile(services, { notifyFavourites: true });

  await runCheck({ alerts: [buildAlert()] });

  expect(listNotifications()).toEqual([]);
});

describe('with alert notifications on', () => {
  beforeEach(() => updateProfile(services, { notifyFavourites: true }));

  it('notifies once over three checks, although the end is edited', async () => {
    for (const endHour of [2, 2, 5]) {
      await runCheck({ alerts: [buildAlert({ endsAt: buildTimestamp(endHour) })] });
    }

    expect(listNotifications()).toMatchObject([
      { title: 'Works: Work on the weir', link: 'limni://sites/site-1' },
    ]);
  });

  it('gives the start time of an alert that starts tomorrow', async () => {
    await runCheck({ alerts: [buildAlert({ startsAt: buildTimestamp(24) })] });

    expect(listNotifications()).toMatchObject([
      { body: 'Argentat\nFrom tomorrow 09:41, until further notice' },
    ]);
  });

  it('names both favourites of one alert', async () => {
    addFavourite('site-2');

    await runCheck({ alerts: [buildAlert({ siteIds: ['site-1', 'site-2'] })] });

    expect(listNotifications()).toMatchObject([
      { body: expect.stringContaining('Argentat · Beaulieu') },
    ]);
  });

  it('does not notify an alert that existed when its site was starred', async () => {
    const alerts = [buildAlert({ siteIds: ['site-2'] })];
    cacheLaunchData({ sites, alerts });
    addFavourite('site-2');

    await runCheck({ alerts });

    expect(listNotifications()).toEqual([]);
  });

  it('covers a site that was starred on another device', async () => {
    services.accountApi.server.siteIds.push('site-2');

    await runCheck({ alerts: [buildAlert({ siteIds: ['site-2'] })] });

    expect(listNotifications()).toMatchObject([{ link: 'limni://sites/site-2' }]);
  });

  it('notifies an alert that was cached before the star from another device arrived', async () => {
    const alerts = [buildAlert({ siteIds: ['site-2'], publishedAt: buildTimestamp(0.5) })];
    services.accountApi.server.siteIds.push('site-2');
    services.accountApi.fetchFavourites.mockImplementationOnce(failRequest);
    jest.setSystemTime(NOW + HOUR_MS);
    await runCheck({ alerts });

    await runCheck({ alerts });

    expect(listNotifications()).toMatchObject([{ link: 'limni://sites/site-2' }]);
  });

  it('notifies within 10 seconds when the account and the sites do not answer', async () => {
    services.accountApi.fetchFavourites.mockImplementation(stallRequest);

    void runCheck({}, createPartialLaunchApi({ alerts: [buildAlert()] }, 'sites', stallRequest));
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(listNotifications()).toMatchObject([{ link: 'limni://sites/site-1' }]);
  });

  it('uses the stored language', async () => {
    updateSettings({ language: 'fr' });

    await runCheck({ alerts: [buildAlert()] });

    expect(listNotifications()).toMatchObject([{ title: expect.stringMatching(/^Travaux/) }]);
  });

  it('does not notify a change to GOOD', async () => {
    await runCheck({ latestReadings: [buildReading()] });

    expect(listNotifications()).toEqual([]);
  });

  it('says once that notifications have stopped when the session has ended', async () => {
    services.accountApi.fetchFavourites.mockRejectedValue(buildApiError('UNAUTHORIZED'));

    await runCheck();
    await runCheck();

    expect(listNotifications()).toMatchObject([{ title: 'Notifications have stopped' }]);
  });
});

describe('with GOOD notifications on', () => {
  const goodData = { latestReadings: [buildReading()] };

  beforeEach(() => updateProfile(services, { notifyPracticable: true }));

  it('notifies once when a favourite becomes GOOD', async () => {
    await runCheck(goodData);
    await runCheck(goodData);

    expect(listNotifications()).toMatchObject([
      {
        title: 'Argentat',
        body: 'Canoe-kayak: Good, 12.3 m³/s at 09:11. Check again before you set out.',
      },
    ]);
  });

  it('does not notify when the alerts could not be refreshed', async () => {
    await runCheck({}, createPartialLaunchApi(goodData, 'alerts', failRequest));

    expect(listNotifications()).toEqual([]);
  });

  it('cancels the notification once the site is no longer GOOD', async () => {
    await runCheck(goodData);

    await runCheck({ alerts: [buildAlert({ type: 'CLOSURE' })] });

    expect(services.notifications.cancelNotification).toHaveBeenCalledWith(
      listNotifications()[0].id,
    );
  });

  it('cancels the notification for a closure although another request fails', async () => {
    const alerts = [buildAlert({ type: 'CLOSURE' })];
    await runCheck(goodData);

    await runCheck({}, createPartialLaunchApi({ alerts }, 'sites', failRequest));

    expect(services.notifications.cancelNotification).toHaveBeenCalledWith(
      listNotifications()[0].id,
    );
  });
});
