import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TabView } from 'react-native-tab-view';

import { MINUTE_MS } from '@/domain/time';
import { updateClock } from '@/stores/clockStore';
import {
  buildAlert,
  buildBand,
  buildReading,
  buildSite,
  buildThreshold,
  buildTimestamp,
  NOW,
} from '@test/factories';
import {
  createFailingSiteApi,
  createFakeSiteApi,
  createStalledSiteApi,
} from '@test/fakes/fakeSiteApi';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressControl } from '@test/render';
import { buildPoint, buildReadings } from '@test/siteFactories';
import { disconnectNetwork, openSiteTab, pullToRefresh } from '@test/siteScreen';

const READINGS = [
  ...buildReadings([buildPoint(-400, 210), buildPoint(-100, 48)]),
  ...buildReadings([buildPoint(-23, 26.9), buildPoint(-22, 8.8)]),
  ...buildReadings([buildPoint(-1, 0.44)], 'LEVEL'),
];

function openHistoryTab(launchData = {}, siteApi = createFakeSiteApi({ readings: READINGS })) {
  cacheLaunchData(launchData);
  return openSiteTab('History', { siteApi });
}

function touchChartStart() {
  act(() => getByGestureTestId('history-scrub').handlers.onBegin({ x: 0 }));
}

function endChartTouch() {
  act(() => getByGestureTestId('history-scrub').handlers.onFinalize());
}

it('summarises 24 hours, up to the latest reading, for a screen reader', async () => {
  await openHistoryTab();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Flow over the last 24 hours. Lowest 8.8 m³/s, yesterday 11:41. ' +
      'Highest 26.9 m³/s, yesterday 10:41. Latest 12.3 m³/s, today 09:11. 1 gap in the readings.',
  );
});

it.each([
  ['7 d', '48.0 m³/s'],
  ['30 d', '210.0 m³/s'],
])('shows the highest value of %s', async (period, expectedText) => {
  await openHistoryTab();

  await pressControl('radio', period);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not draw flow thresholds on the level chart', async () => {
  await openHistoryTab();

  await pressControl('radio', 'Level');

  expect(screen.getByRole('img', { name: /^Level/ })).toBeOnTheScreen();
  expect(screen.queryByTestId('threshold-line')).toBeNull();
});

it('opens a level-only gauge on level and does not offer flow', async () => {
  await openHistoryTab({ sites: [buildSite({ flowGaugeId: null })] });

  expect(screen.getByRole('radio', { name: /^(Level|Flow)$/ })).toHaveAccessibleName('Level');
  expect(screen.getByRole('img', { name: /^Level/ })).toBeOnTheScreen();
});

it('reads the point under the finger', async () => {
  await openHistoryTab();

  touchChartStart();

  expect(screen.getByText('Yesterday 10:41 · 23 h ago')).toBeOnTheScreen();
});

it('names the band of the point under the finger', async () => {
  const bands = [buildBand(), buildBand({ min: 26.8, max: 27, label: 'Standing wave' })];
  await openHistoryTab({ thresholds: [buildThreshold({ bands })] });

  touchChartStart();

  expect(screen.getByText('Standing wave')).toBeOnTheScreen();
});

it('locks the tab pager while a finger is on the chart', async () => {
  await openHistoryTab();

  touchChartStart();

  expect(screen.UNSAFE_getByType(TabView).props.swipeEnabled).toBe(false);
});

it('unlocks the tab pager when the touch ends', async () => {
  await openHistoryTab();
  touchChartStart();

  endChartTouch();

  expect(screen.UNSAFE_getByType(TabView).props.swipeEnabled).toBe(true);
});

it('says that an alert overrides the bands', async () => {
  await openHistoryTab({ alerts: [buildAlert({ type: 'RELEASE' })] });

  expect(screen.getByText('Caution')).toBeOnTheScreen();
  expect(screen.getByText('Alert in force')).toBeOnTheScreen();
});

it('gives an expired latest reading no verdict', async () => {
  await openHistoryTab({ latestReadings: [buildReading({ observedAt: buildTimestamp(-7) })] });

  expect(screen.getByText('No recent data')).toBeOnTheScreen();
});

it('falls back to the saved week when 30 days cannot be fetched', async () => {
  const services = await openHistoryTab();
  services.siteApi.fetchReadings.mockRejectedValue(new Error('Network Error'));
  await disconnectNetwork(services);

  await pressControl('radio', '30 d');

  expect(screen.getByText(/^Only 7 days are saved/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Flow over the last 7 days/ })).toBeOnTheScreen();
});

it('refreshes a history that is 5 minutes old', async () => {
  const { siteApi } = await openHistoryTab();

  jest.setSystemTime(NOW + 5 * MINUTE_MS);
  act(updateClock);
  await advanceTime();

  expect(siteApi.fetchReadings).toHaveBeenCalledTimes(2);
});

it('keeps the chart and offers a retry when a refresh fails', async () => {
  const { siteApi } = await openHistoryTab();
  siteApi.fetchReadings.mockRejectedValue(new Error('Network Error'));

  await pullToRefresh(screen.getByRole('img'));

  expect(screen.getByRole('img')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says that a period has no readings', async () => {
  await openHistoryTab({ latestReadings: [] }, createFakeSiteApi());

  expect(screen.getByText('No readings in the last 24 hours')).toBeOnTheScreen();
});

it('shows a placeholder while loading', async () => {
  await openHistoryTab({}, createStalledSiteApi());

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('reports a failure when nothing is cached', async () => {
  await openHistoryTab({}, createFailingSiteApi());

  expect(screen.getByText('History couldn’t be loaded')).toBeOnTheScreen();
});
