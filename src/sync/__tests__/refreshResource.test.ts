import AsyncStorage from '@react-native-async-storage/async-storage';

import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { getCurrentTime, useClockStore } from '@/stores/clockStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { getConfirmedAt, launchStores } from '@/stores/launchStores';
import { buildAlert, buildSite, NOW } from '@test/factories';
import { createFailingLaunchApi, createFakeLaunchApi } from '@test/fakes/fakeLaunchApi';
import { CACHED_ETAG, cacheLaunchData } from '@test/launchData';

import { refreshResource } from '../refreshResource';

const NOT_MODIFIED = { items: null, etag: CACHED_ETAG, serverTime: null };

function refreshWithResponse(name, overrides = {}) {
  return refreshResource({ fetchResource: async () => ({ ...NOT_MODIFIED, ...overrides }) }, name);
}

/** Starts a refresh of the alerts. Each returned function settles its request and awaits it. */
function startSlowRefresh() {
  let request;
  const fetchResource = () => new Promise((resolve, reject) => (request = { resolve, reject }));
  const refresh = refreshResource({ fetchResource }, 'alerts');
  return {
    resolveRequest(overrides) {
      request.resolve({ ...NOT_MODIFIED, ...overrides });
      return refresh;
    },
    rejectRequest() {
      request.reject(new Error('timeout of 15000ms exceeded'));
      return refresh;
    },
  };
}

function getAlerts() {
  return launchStores.alerts.getState().items;
}

beforeEach(() => cacheLaunchData({}, NOW - HOUR_MS));

it('keeps the list and its age when the request fails', async () => {
  await refreshResource(createFailingLaunchApi(), 'sites');

  expect(launchStores.sites.getState().items).toEqual([buildSite()]);
  expect(getConfirmedAt('sites')).toBe(NOW - HOUR_MS);
});

describe.each([
  ['a 304', null],
  ['a 200 with the cached ETag', [buildSite()]],
])('%s', (_description, items) => {
  it('renews the age of the list', async () => {
    await refreshWithResponse('sites', { items });

    expect(getConfirmedAt('sites')).toBe(NOW);
  });

  it('keeps the same array, so that nothing derived from it is rebuilt', async () => {
    const cachedSites = launchStores.sites.getState().items;

    await refreshWithResponse('sites', { items });

    expect(launchStores.sites.getState().items).toBe(cachedSites);
  });

  it('does not write the list to storage again', async () => {
    AsyncStorage.setItem.mockClear();

    await refreshWithResponse('sites', { items });

    expect(AsyncStorage.setItem).not.toHaveBeenCalledWith('limni.cache.sites', expect.anything());
  });

  it('does not update the shared clock, which would render every rating again', async () => {
    jest.setSystemTime(NOW + 10 * SECOND_MS);

    await refreshWithResponse('sites', { items, serverTime: NOW + 9 * SECOND_MS });

    expect(useClockStore.getState().now).toBe(NOW);
  });
});

it('does not renew the age of a stored list that a failed write left out of date', async () => {
  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    () => refreshWithResponse('alerts', { items: [buildAlert()], etag: 'W/"new"' }),
  );
  await refreshWithResponse('alerts', { etag: 'W/"new"' });

  await launchStores.alerts.persist.rehydrate();

  expect(getConfirmedAt('alerts')).toBe(NOW - HOUR_MS);
});

describe('concurrent requests', () => {
  it('does not let a slow response overwrite a newer one', async () => {
    const { resolveRequest } = startSlowRefresh();
    await refreshResource(createFakeLaunchApi({ alerts: [buildAlert()] }), 'alerts');

    await resolveRequest({ items: [], etag: 'W/"older"' });

    expect(getAlerts()).toEqual([buildAlert()]);
  });

  it('applies a slow response when the newer request failed', async () => {
    const { resolveRequest } = startSlowRefresh();
    await refreshResource(createFailingLaunchApi(), 'alerts');

    await resolveRequest({ items: [buildAlert()], etag: 'W/"new"' });

    expect(getAlerts()).toEqual([buildAlert()]);
  });

  it('restores the list that the newer request confirms with a 304', async () => {
    const [olderRefresh, newerRefresh] = [startSlowRefresh(), startSlowRefresh()];
    await olderRefresh.resolveRequest({ items: [buildAlert()], etag: 'W/"new"' });

    await newerRefresh.resolveRequest(NOT_MODIFIED);

    expect(getAlerts()).toEqual([]);
  });

  it('stays online when an older request times out after a newer one succeeded', async () => {
    const { rejectRequest } = startSlowRefresh();
    await refreshResource(createFakeLaunchApi(), 'alerts');

    await rejectRequest();

    expect(useConnectionStore.getState().failedResources).toEqual([]);
  });
});

describe('Date header', () => {
  it.each([
    ['behind', NOW + 7 * HOUR_MS],
    ['ahead', NOW - 2 * HOUR_MS],
  ])('corrects a device clock that is %s', async (_description, serverTime) => {
    await refreshWithResponse('alerts', { serverTime });

    expect(useClockStore.getState().now).toBeGreaterThanOrEqual(serverTime);
    expect(useClockStore.getState().now).toBeLessThanOrEqual(serverTime + 2 * SECOND_MS);
  });

  describe('of a response that is handled after a 7-hour suspension', () => {
    beforeEach(async () => {
      const { resolveRequest } = startSlowRefresh();
      jest.setSystemTime(NOW + 7 * HOUR_MS);
      await resolveRequest({ serverTime: NOW });
    });

    it('dates the list', () => {
      expect(getConfirmedAt('alerts')).toBe(NOW);
    });

    it('does not set the clock back', () => {
      expect(getCurrentTime()).toBe(NOW + 7 * HOUR_MS);
    });
  });
});
