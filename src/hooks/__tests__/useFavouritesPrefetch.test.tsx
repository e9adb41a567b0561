import { act } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { addFavourite } from '@/stores/favouritesStore';
import { buildSite } from '@test/factories';
import { createFailingSiteApi, createFakeSiteApi } from '@test/fakes/fakeSiteApi';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, renderComponent } from '@test/render';
import { buildApiError } from '@test/siteFactories';

import { useFavouritesPrefetch } from '../useFavouritesPrefetch';

const PREFETCH_DURATION_MS = 5000;
const PLAN_URL = 'https://limni.example.org/media/plan.jpg';

function Prefetcher() {
  useFavouritesPrefetch();
  return null;
}

async function prefetchFavourites(siteIds: string[], siteApi = createFakeSiteApi()) {
  cacheLaunchData({
    sites: [
      buildSite({ id: 'a', gaugeIds: ['shared-gauge'] }),
      buildSite({ id: 'b', gaugeIds: ['shared-gauge'] }),
      buildSite({ id: 'c', gaugeIds: ['other-gauge'] }),
      buildSite({ id: 'with-plan', accessPlanUrl: PLAN_URL }),
    ],
  });
  siteIds.forEach((id) => addFavourite(id));
  await renderComponent(<Prefetcher />, { siteApi });
  await advanceTime(PREFETCH_DURATION_MS);
  return siteApi;
}

function listRequestedGaugeIds(siteApi) {
  return siteApi.fetchReadings.mock.calls.map(([{ gaugeId }]) => gaugeId);
}

it('requests a gauge that two favourites share once', async () => {
  const siteApi = await prefetchFavourites(['a', 'b']);

  expect(listRequestedGaugeIds(siteApi)).toEqual(['shared-gauge']);
});

it('requests the weather of favourites only', async () => {
  const siteApi = await prefetchFavourites(['c']);

  expect(siteApi.fetchWeather.mock.calls).toEqual([['c']]);
});

it('stores the access plan on disk', async () => {
  const prefetchImage = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

  await prefetchFavourites(['with-plan']);

  expect(prefetchImage).toHaveBeenCalledWith(PLAN_URL, 'disk');
});

it('requests only the new site when a favourite is added', async () => {
  const siteApi = await prefetchFavourites(['a']);

  await act(async () => addFavourite('c'));
  await advanceTime(PREFETCH_DURATION_MS);

  expect(listRequestedGaugeIds(siteApi)).toEqual(['shared-gauge', 'other-gauge']);
});

it('sends one request at a time', async () => {
  const siteApi = { ...createFakeSiteApi(), fetchReadings: jest.fn(() => new Promise(() => {})) };

  await prefetchFavourites(['a', 'c'], siteApi);

  expect(siteApi.fetchReadings).toHaveBeenCalledTimes(1);
});

it('stops at the first request that gets no response', async () => {
  const siteApi = await prefetchFavourites(['a', 'c'], createFailingSiteApi());

  expect(siteApi.fetchReadings).toHaveBeenCalledTimes(1);
});

it('continues after the API refuses one gauge', async () => {
  const siteApi = createFakeSiteApi();
  siteApi.fetchReadings.mockRejectedValueOnce(buildApiError('NOT_FOUND'));

  await prefetchFavourites(['a', 'c'], siteApi);

  expect(siteApi.fetchReadings).toHaveBeenCalledTimes(2);
});

it('asks a server without weather only once', async () => {
  const siteApi = createFakeSiteApi();
  siteApi.fetchWeather.mockRejectedValue(buildApiError('FEATURE_DISABLED'));

  await prefetchFavourites(['a', 'c'], siteApi);

  expect(siteApi.fetchWeather).toHaveBeenCalledTimes(1);
});
