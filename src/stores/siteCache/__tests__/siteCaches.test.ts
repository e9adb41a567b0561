import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import { hydrateStores } from '@/stores/hydrateStores';
import { NOW } from '@test/factories';
import { createFailingSiteApi, createFakeSiteApi } from '@test/fakes/fakeSiteApi';
import { resetStores } from '@test/resettableZustand';
import { buildPoint, buildReadings, buildWeather } from '@test/siteFactories';

import { weatherCache, weekHistoryCache } from '../siteCaches';

/** Refreshes the gauge's history from a server that holds `points`. Returns the query sent. */
async function refreshHistory(points) {
  const siteApi = createFakeSiteApi({ readings: buildReadings(points) });
  await weekHistoryCache.refreshEntry(siteApi, 'gauge-1', 0);
  return siteApi.fetchReadings.mock.lastCall[0];
}

function getFlowPoints() {
  return weekHistoryCache.getEntry('gauge-1').data?.FLOW;
}

describe('history', () => {
  it('restores the stored points after a relaunch', async () => {
    const points = [buildPoint(-30, 647.081), buildPoint(-2, -0.004), buildPoint(-1, 0)];
    await refreshHistory(points);
    resetStores();

    await weekHistoryCache.loadEntry('gauge-1');

    expect(getFlowPoints()).toEqual(points);
  });

  it('is not loaded at launch', async () => {
    await refreshHistory([buildPoint(-1)]);
    resetStores();

    await hydrateStores();

    expect(getFlowPoints()).toBeUndefined();
  });

  it('requests only the 3 hours before the newest cached point and later', async () => {
    await refreshHistory([buildPoint(-1)]);

    const query = await refreshHistory([buildPoint(-1)]);

    expect(query.startTime).toBe(NOW - 4 * HOUR_MS);
  });

  it('replaces a corrected value and keeps the older points', async () => {
    await refreshHistory([buildPoint(-30, 9), buildPoint(-1, 0.36)]);

    await refreshHistory([buildPoint(-1, 0.9)]);

    expect(getFlowPoints()).toEqual([buildPoint(-30, 9), buildPoint(-1, 0.9)]);
  });

  it('gains an old reading that arrived late at the daily full request', async () => {
    await refreshHistory([buildPoint(-1)]);
    jest.setSystemTime(NOW + DAY_MS);

    await refreshHistory([buildPoint(-50), buildPoint(-1)]);

    expect(getFlowPoints()).toEqual([buildPoint(-50), buildPoint(-1)]);
  });

  it('drops points older than seven days', async () => {
    await refreshHistory([buildPoint(-167), buildPoint(-1)]);
    jest.setSystemTime(NOW + 2 * HOUR_MS);

    await refreshHistory([buildPoint(-1)]);

    expect(getFlowPoints()).toEqual([buildPoint(-1)]);
  });
});

it('sends no request for a stored entry that is recent enough', async () => {
  const siteApi = createFakeSiteApi();
  await weatherCache.refreshEntry(siteApi, 'site-1', HOUR_MS);
  resetStores();

  await weatherCache.refreshEntry(siteApi, 'site-1', HOUR_MS);

  expect(siteApi.fetchWeather).toHaveBeenCalledTimes(1);
});

it('keeps the data and its age when a request fails', async () => {
  await weatherCache.reloadEntry(createFakeSiteApi(), 'site-1');
  jest.setSystemTime(NOW + HOUR_MS);

  await weatherCache.reloadEntry(createFailingSiteApi(), 'site-1');

  expect(weatherCache.getEntry('site-1')).toMatchObject({
    data: buildWeather(),
    fetchedAt: NOW,
    error: 'UNREACHABLE',
  });
});

it('sends no second request that a slow first response could overwrite', () => {
  const siteApi = { fetchWeather: jest.fn(() => new Promise(() => {})) };

  void weatherCache.reloadEntry(siteApi, 'site-1');
  void weatherCache.reloadEntry(siteApi, 'site-1');

  expect(siteApi.fetchWeather).toHaveBeenCalledTimes(1);
});

it('does not let a slow storage read overwrite a response', async () => {
  const storedJson = JSON.stringify({ data: buildWeather({ tempC: 3 }), fetchedAt: NOW - DAY_MS });
  let finishRead;
  AsyncStorage.getItem.mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
  const pendingLoad = weatherCache.loadEntry('site-1');
  await weatherCache.reloadEntry(createFakeSiteApi(), 'site-1');

  finishRead(storedJson);
  await pendingLoad;

  expect(weatherCache.getEntry('site-1').data).toEqual(buildWeather());
});
