import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { weatherCache } from '@/stores/siteCache/siteCaches';
import { buildTimestamp, NOW } from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import {
  createFailingSiteApi,
  createFakeSiteApi,
  createStalledSiteApi,
} from '@test/fakes/fakeSiteApi';
import { cacheLaunchData } from '@test/launchData';
import { pressControl } from '@test/render';
import { buildApiError, buildForecast, buildWeather } from '@test/siteFactories';
import { openSiteTab } from '@test/siteScreen';

beforeEach(() => cacheLaunchData());

function openWeatherTab(weatherOverrides = {}) {
  const siteApi = createFakeSiteApi({ weather: buildWeather(weatherOverrides) });
  return openSiteTab('Weather', { siteApi });
}

function listForecastLabels() {
  return screen.getAllByRole('listitem').map((row) => row.props['aria-label']);
}

it('shows the current conditions with their age', async () => {
  await openWeatherTab();

  for (const text of ['Weather from 09:26 · 15 min ago', '18°', 'Partly cloudy', '12 km/h']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows three days of forecast', async () => {
  await openWeatherTab();

  expect(listForecastLabels()).toEqual([
    'Today, Clear, from 11° to 24°, 0.0 mm',
    'Tomorrow, Rain, from 13° to 19°, 8.5 mm',
    'Monday, Cloudy, from 9° to 21°, 0.0 mm',
  ]);
});

it('shows a missing value as a dash, not as zero', async () => {
  await openWeatherTab({ tempC: null, windKmh: null, precipMm: null });

  expect(screen.getAllByText('–')).toHaveLength(3);
});

it('tags an old snapshot as out of date', async () => {
  await openWeatherTab({ fetchedAt: buildTimestamp(-26) });

  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

it('leaves out forecast days that have passed', async () => {
  await openWeatherTab({ daily: [buildForecast({ date: '2027-06-04' }), buildForecast()] });

  expect(listForecastLabels()).toEqual([expect.stringMatching(/^Today/)]);
});

it('shows the saved weather offline, with its own cache age', async () => {
  await weatherCache.reloadEntry(createFakeSiteApi(), 'site-1');
  jest.setSystemTime(NOW + 2 * HOUR_MS);
  cacheLaunchData({}, NOW + 2 * HOUR_MS);

  await openSiteTab('Weather', {
    launchApi: createFailingLaunchApi(),
    siteApi: createFailingSiteApi(),
  });

  expect(screen.getByText('18°')).toBeOnTheScreen();
  expect(screen.getByText('Offline – data from 09:41')).toBeOnTheScreen();
});

it('shows a placeholder while loading', async () => {
  await openSiteTab('Weather', { siteApi: createStalledSiteApi() });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it.each([
  ['FEATURE_DISABLED', /^No forecast for this region/],
  ['UPSTREAM_UNAVAILABLE', /^The weather service isn’t answering/],
])('explains the error %s', async (code, expectedText) => {
  await openSiteTab('Weather', { siteApi: createFailingSiteApi(buildApiError(code)) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('loads the weather on Retry after a failure', async () => {
  const { siteApi } = await openSiteTab('Weather', { siteApi: createFailingSiteApi() });
  siteApi.fetchWeather.mockResolvedValue(buildWeather());

  await pressControl('button', 'Retry');

  expect(screen.getByText('18°')).toBeOnTheScreen();
});
